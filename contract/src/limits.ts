export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Lengths of text count code points, as `textLength` does. */
export const LIMITS = {
  username: { min: 3, max: 24 },
  displayName: { min: 1, max: 40 },
  password: { min: 10, max: 1024 },
  roomName: { min: 1, max: 40 },
  inviteDays: { min: 1, max: 30 },
  inviteUses: { min: 1, max: 50 },
  dmBuddies: { min: 1, max: 8 },
  messageBody: 4000,
  reactionsPerMessage: 20,
  attachmentsPerMessage: 10,
  page: { default: 50, max: 100 },
} as const;

export const MEGABYTE = 1024 * 1024;

export const MEDIA_LIMITS = {
  fileBytes: 100 * MEGABYTE,
  photoEdge: 2048,
  voiceSeconds: 300,
  waveformBars: 256,
} as const;

/** A recorder that is stopped at the limit runs a little past it. */
export const LONGEST_VOICE_SECONDS = MEDIA_LIMITS.voiceSeconds + 5;
