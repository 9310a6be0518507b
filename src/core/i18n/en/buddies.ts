export const buddies = {
  title: 'Buddies',
  offline: 'Offline. Can’t tell who is around.',
  groups: {
    voice: 'In voice',
    around: 'Around',
    away: 'Away',
    offline: 'Offline',
    unknown: 'Everyone',
  },
  profile: {
    open: '{{name}}’s profile',
    message: 'Message',
    gone: '{{name}} is no longer on this server.',
  },
  status: {
    title: 'My status',
    none: 'Set a status',
    mode: 'Availability',
    modes: {
      auto: 'Automatic',
      away: 'Away',
    },
    hints: {
      auto: 'You show as around while the app is open or you’re in voice.',
      away: 'You show as away, even with the app open.',
    },
    text: 'Status',
    placeholder: 'What are you up to?',
    chooseEmoji: 'Choose an emoji',
    changeEmoji: 'Change the emoji, {{emoji}}',
    clear: 'Clear',
    offline: 'Offline. Saving needs a connection.',
  },
} as const;
