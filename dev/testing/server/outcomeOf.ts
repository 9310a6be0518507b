import { refusalSchema } from '@porchlight/contract';
import type { Test } from 'supertest';

/** An answer in a few words: its status, then a refusal's code and field, as in "409 taken name". */
export async function outcomeOf(request: Test): Promise<string> {
  const response = await request;
  const error = refusalSchema.safeParse(response.body).data?.error;
  return [response.status, error?.code, error?.field].filter(Boolean).join(' ');
}
