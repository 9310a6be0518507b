import { useEffect, useState } from 'react';
import { useClient } from '../../../shared/services';
import { useHistory } from '../../history';
import { showMessage, useOutboxEntries, type ShownMessage } from '../../outbox';

/** A sheet keeps the message that it was opened with. This follows what happens to it since. */
export function useLiveMessage(opened: ShownMessage): ShownMessage {
  const history = useHistory();
  const [message, setMessage] = useState(opened);

  useEffect(
    () =>
      history.onReceive((received) =>
        setMessage((known) => received.find(({ id }) => id === known.id) ?? known),
      ),
    [history],
  );

  return showMessage(message, useOutboxEntries(message.conversationId), useClient().userId);
}
