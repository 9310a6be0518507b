export const conversations = {
  onlyYou: 'Only you',
} as const;
