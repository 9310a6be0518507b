import type { ErrorCode } from '@porchlight/contract';
import { Refusal } from '../../../backend/src/errors';

/** Inside a fake server's `answer`, turns the request down as the real server would. */
export function refuse(code: ErrorCode, message = 'No.', details?: Refusal['details']): never {
  throw new Refusal(code, message, details);
}
