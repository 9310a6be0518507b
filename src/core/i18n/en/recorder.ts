export const recorder = {
  record: 'Record a voice message',
  stop: 'Stop recording',
  discard: 'Discard recording',
  slideToCancel: 'Slide to cancel',
  notices: {
    hold: 'Hold the microphone to record, and let go to send.',
    inCall: 'You can’t record while you’re in voice. Leave the call first.',
    failed: 'This phone couldn’t record. Another app may be using the microphone.',
    stopped: 'Your recording is ready. Send it or discard it.',
    interrupted: 'The recording was interrupted. Send what there is, or discard it.',
    limit: 'That’s 5 minutes, the longest a voice message can be. Send it or discard it.',
  },
} as const;
