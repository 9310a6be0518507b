export const notifications = {
  title: 'Notifications',
  on: 'On',
  off: 'Off',
  allow: 'Allow notifications',
  tellMeAbout: 'Tell me about',
  kinds: {
    dm: 'Direct messages',
    mention: 'Mentions',
    room: 'Room messages',
    knock: 'Knocks',
    voiceStarted: 'Voice started',
    pollClosed: 'Poll closed',
  },
  privacy: 'A notification says who and what kind. It never holds the message.',
  notSaved: 'That wasn’t changed. {{cause}}',
  permission: {
    unasked: 'This phone needs your permission to show notifications.',
    ask: 'Give permission',
    blocked: 'Notifications from Porchlight are blocked in this phone’s settings.',
    openSettings: 'Open Settings',
  },
  stayConnected: {
    title: 'Stay connected',
    about: 'Hear from your server while the app is closed.',
    running: 'Listening for your friends on {{server}}',
    refused: 'This phone didn’t let Porchlight stay connected. Check its battery settings.',
    unavailable:
      'On iPhone, notifications arrive only while Porchlight is open or you’re in voice. iOS doesn’t let a closed app stay connected to your server.',
  },
  offer: {
    title: 'Hear from your friends?',
    body: 'Porchlight can tell you about direct messages, mentions, knocks and voice. You can choose which in Settings.',
    stayConnected:
      'To do that while the app is closed, it stays connected to your server. This shows a quiet notification and uses some battery.',
    decline: 'No thanks',
  },
  push: {
    channel: 'Messages, knocks and voice',
    dm: 'Sent you a direct message',
    mention: 'Mentioned you',
    room: 'Posted in a room',
    knock: 'Knocked. Are you around?',
    voiceStarted: 'Started voice',
    pollClosed: 'Poll closed',
  },
} as const;
