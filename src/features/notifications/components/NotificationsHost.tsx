import { useOffer } from '../hooks/useOffer';
import { useOpenTapped } from '../hooks/useOpenTapped';

/** Draws nothing. It stands after the navigator, which is then ready by the time this acts. */
export function NotificationsHost(): null {
  useOpenTapped();
  useOffer();
  return null;
}
