export const conversations = {
  removedMember: '{{name}} (removed)',
  deletedAccount: 'Deleted account',
  summary: {
    deleted: 'Message deleted',
    poll: 'Poll: {{question}}',
    photo_one: 'Photo',
    photo_other: '{{count}} photos',
    video_one: 'Video',
    video_other: '{{count}} videos',
    file_one: 'File',
    file_other: '{{count}} files',
    voice_one: 'Voice message',
    voice_other: '{{count}} voice messages',
  },
} as const;
