import { MISHAPS } from '../FaultyProxy';
import type { Topic, Turn } from '../topic';

function spoilRequest({ phone, pick }: Turn): void {
  const mishap = pick(MISHAPS);
  if (mishap) phone.proxy.mishaps.push(mishap);
}

function reconnect({ phone }: Turn): void {
  phone.proxy.heal();
  phone.device.changeNetwork();
}

export const networkFaults: Topic = {
  actions: {
    'has a request spoiled': { weight: 12, run: spoilRequest },
    'loses its socket': { weight: 2, run: ({ phone }) => phone.proxy.sockets.drop() },
    'is left half open': { weight: 1, run: ({ phone }) => phone.proxy.sockets.leaveHalfOpen() },
    'has frames held': { weight: 2, run: ({ phone }) => phone.proxy.sockets.holdFrames() },
    'goes offline': { weight: 2, run: ({ phone }) => phone.proxy.goOffline() },
    'has its network heal': { weight: 5, run: ({ phone }) => phone.proxy.heal() },
    'changes network': { weight: 2, run: reconnect },
  },
};
