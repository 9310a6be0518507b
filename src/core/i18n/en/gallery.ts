export const gallery = {
  title: 'Media',
  where: 'Show media from',
  everywhere: 'Everywhere',
  types: { all: 'All', photo: 'Photos', video: 'Videos', file: 'Files', voice: 'Voice' },
  empty: {
    all: 'Nothing shared yet',
    photo: 'No photos yet',
    video: 'No videos yet',
    file: 'No files yet',
    voice: 'No voice messages yet',
    body: 'What you and your friends share in a conversation gathers here.',
    showAll: 'Show everything',
  },
  offline: 'Offline. This is what your phone has kept.',
  notOnThisPhone: {
    title: 'Not on this phone yet',
    body: 'This will load when you’re back online.',
  },
  viewer: {
    openInConversation: 'Open in conversation',
    next: 'Next',
    previous: 'Previous',
    gone: 'That is no longer here.',
  },
} as const;
