import type { CallRole } from '@porchlight/contract';

export type RelayCommand =
  /** Answered by `offer`, or by `lost`. Connections with the same `callId` reach each other. */
  | { type: 'open'; connectionId: string; callId: string; role: CallRole }
  | { type: 'answer'; connectionId: string; sdp: string }
  | { type: 'close'; connectionId: string };

export type RelayEvent =
  | { type: 'offer'; connectionId: string; sdp: string }
  | { type: 'connected'; connectionId: string }
  /** The connection is gone without a `close`. A silent one is noticed within 30 seconds. */
  | { type: 'lost'; connectionId: string }
  | { type: 'speaking'; connectionId: string; speaking: boolean };

/** Forwards sound and pictures between connections. It knows nothing of members or their rights. */
export interface Relay {
  send: (command: RelayCommand) => void;
  /** Sets the one listener. It is never called during `send`. */
  listen: (listener: (event: RelayEvent) => void) => void;
  stop: () => Promise<void>;
}

/** Where clients reach the relay, over UDP or TCP. */
export interface RelayAddress {
  domain: string;
  port: number;
}

/** The exit code of a relay that could not open its port. */
export const PORT_UNAVAILABLE = 69;
