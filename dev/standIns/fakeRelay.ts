import type { CallRole } from '@porchlight/contract';
import type { Relay, RelayCommand, RelayEvent } from '../../backend/src/relay/relay';

export interface FakeRelay extends Relay {
  /** The roles of the open connections, by id. An offer's `sdp` is its connection's id. */
  connections: Map<string, CallRole>;
  emit: (event: RelayEvent) => void;
  /** Loses every connection. */
  crash: () => void;
}

/** A relay that carries nothing: it offers at once, and connects whatever is answered. */
export function createFakeRelay(): FakeRelay {
  const connections = new Map<string, CallRole>();
  let listener: ((event: RelayEvent) => void) | null = null;

  function emit(event: RelayEvent): void {
    if (event.type === 'lost') connections.delete(event.connectionId);
    listener?.(event);
  }

  function send(command: RelayCommand): void {
    const { connectionId } = command;
    if (command.type === 'open') {
      connections.set(connectionId, command.role);
      queueMicrotask(() => emit({ type: 'offer', connectionId, sdp: connectionId }));
    }
    if (command.type === 'answer') queueMicrotask(() => emit({ type: 'connected', connectionId }));
    if (command.type === 'close') connections.delete(connectionId);
  }

  return {
    connections,
    emit,
    send,
    listen: (given) => (listener = given),
    stop: () => Promise.resolve(connections.clear()),
    crash: () => {
      for (const connectionId of [...connections.keys()]) emit({ type: 'lost', connectionId });
    },
  };
}
