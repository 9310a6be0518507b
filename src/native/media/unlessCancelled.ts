import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The document picker rejects when the member backs out. This gives null instead. */
export async function unlessCancelled<Result>(picking: Promise<Result>): Promise<Result | null> {
  try {
    return await picking;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
