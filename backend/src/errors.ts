import type { ErrorCode } from '@porchlight/contract';

/** A request that the server turns down, with a message that a person can act on. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: { field?: string; retryAfterSeconds?: number } = {},
  ) {
    super(message);
  }
}

/** Something that the host must put right. It is shown as one sentence, with no stack trace. */
export class HostError extends Error {}
