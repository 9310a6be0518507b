import {
  parseJson,
  refusalSchema,
  SECOND,
  type ErrorCode,
  type RefusalBody,
} from '@porchlight/contract';

/** A request that did not succeed. Only one with a `refusal` is our server's own word. */
export class RequestError extends Error {
  constructor(
    /** Null if nothing answered. */
    readonly status: number | null,
    /** Null if something else answered, such as a proxy or a captive portal. */
    readonly refusal: RefusalBody['error'] | null = null,
    /** In milliseconds. */
    readonly retryAfter = 0,
    /** Why nothing answered, in the words of the phone's own network library. */
    readonly networkFailure = '',
  ) {
    super(refusal?.message ?? (status ? `Unexpected answer with status ${status}` : 'No answer'));
  }

  /** For `contract/`, which knows no `RequestError` and tells a refusal by its code. */
  get code(): string | undefined {
    return this.refusal?.code;
  }
}

/** The server's refusal, if that is what this error is. */
export function refusalOf(error: unknown): RefusalBody['error'] | null {
  return error instanceof RequestError ? error.refusal : null;
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): boolean {
  return codes.some((code) => code === refusalOf(error)?.code);
}

export interface Answer {
  status: number;
  text: string;
  retryAfterSeconds?: number;
}

/** The body of a successful answer from our server. A web page with status 200 is not one. */
export function readAnswer<Body>({ status, text, retryAfterSeconds }: Answer): Body {
  const body = parseJson(text);
  if (status === 204 || (status < 300 && typeof body === 'object')) return body as Body;
  const refusal = refusalSchema.safeParse(body).data?.error;
  throw new RequestError(status, refusal, (retryAfterSeconds || 0) * SECOND);
}
