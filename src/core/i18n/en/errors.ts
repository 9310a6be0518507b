export const errors = {
  noAnswer: 'Can’t reach the server. Check your connection and try again.',
  serverDown: 'The server isn’t answering right now. Try again in a moment.',
  tooLarge: 'That is too large for this server.',
  onThisPhone: 'This phone couldn’t do that. Check that it has free space, and try again.',
} as const;
