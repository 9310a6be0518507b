export const members = {
  you: 'You',
  unknown: 'Someone',
} as const;
