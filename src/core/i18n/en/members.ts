export const members = {
  you: 'You',
  unknown: 'Someone',
  handle: {
    member: '@{{username}}',
    host: '@{{username}} · Host',
  },
} as const;
