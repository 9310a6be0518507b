import { HOUR } from '@porchlight/contract';
import type { Topic, Turn } from '../topic';

/** Leaving the foreground starts a save, so the kill can fall between any two of its writes. */
async function kill({ world, phone, pick }: Turn): Promise<void> {
  phone.disk.stopAfter(Number(pick([0, 1, 2, 3])));
  if (pick([true, false])) phone.device.goToBackground();
  if (pick([true, true, false])) await world.traffic.roundTrip();
  await world.restartApp(phone);
}

function switchApps({ phone: { device } }: Turn): void {
  if (device.lifecycle.isForeground()) device.goToBackground();
  else device.comeToForeground();
}

export const phoneFaults: Topic = {
  actions: {
    waits: { weight: 8, run: ({ phone, pick }) => phone.wait(Number(pick([1, 2, 4, 10, 40]))) },
    'is killed': { weight: 4, run: kill },
    'switches apps': { weight: 2, run: switchApps },
    'fills or frees its disk': {
      weight: 1,
      run: ({ phone: { disk } }) => (disk.isFull = !disk.isFull),
    },
    'has its clock set back': { weight: 1, run: ({ phone }) => phone.device.clock.shift(-HOUR) },
  },
};
