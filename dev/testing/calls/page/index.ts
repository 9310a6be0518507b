import { Caller, type CallerOptions } from './Caller';
import { createScreenTrack } from './picture';

const audio = new AudioContext({ sampleRate: 48_000 });

const callTools = {
  createScreenTrack,
  createCaller: async (options: CallerOptions): Promise<Caller> => {
    const caller = new Caller(options, audio);
    await caller.ready;
    return caller;
  },
};

declare global {
  interface Window {
    callTools: typeof callTools;
  }
}

window.callTools = callTools;
