export const outbox = {
  expired: {
    send: 'Not sent after 24 hours',
    edit: 'Edit not saved after 24 hours',
    delete: 'Not deleted after 24 hours',
    react: 'Your reaction wasn’t sent after 24 hours.',
    vote: 'Your vote wasn’t sent after 24 hours.',
  },
  fileGone: 'Not sent. The file is no longer on this phone.',
  refused: {
    send: 'Not sent. {{reason}}',
    edit: 'Edit not saved. {{reason}}',
    delete: 'Not deleted. {{reason}}',
    react: 'Your reaction wasn’t saved. {{reason}}',
    vote: 'Your vote wasn’t counted. {{reason}}',
  },
} as const;
