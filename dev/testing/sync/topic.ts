import type { Conversation, Message } from '@porchlight/contract';
import type { Phone } from './Phone';
import type { World } from './World';

/** One step of a seed. */
export interface Turn {
  world: World;
  phone: Phone;
  /** A text that no other step uses. It starts with the phone's name and a colon. */
  text: string;
  /** The seed's next choice among these. An action takes all its randomness from here. */
  pick: <Item>(items: readonly Item[]) => Item | undefined;
}

export interface Action {
  /** How often it is chosen, against the other actions' weights. */
  weight: number;
  /** It must not wait for an answer from the server, which the proxy may be holding. */
  run: (turn: Turn) => unknown;
}

/** What one member gets from the server at the end. */
export interface FreshFetch {
  conversations: Conversation[];
  /** Each conversation's whole history, oldest first. */
  messages: Message[];
}

/** Something that members or their networks do, and what must be true of it at the end. */
export interface Topic {
  actions: Record<string, Action>;
  /** Runs for each phone, once all have come to rest. */
  verify?: (phone: Phone, fresh: FreshFetch) => void;
}
