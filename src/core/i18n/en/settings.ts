export const settings = {
  title: 'Settings',
  handle: {
    member: '@{{username}}',
    host: '@{{username}} · Host',
  },
  server: {
    title: 'Server',
    address: 'Address',
    version: 'Version',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out of {{name}}?',
    body: 'This phone’s copy of everything is erased. Your account and messages stay on the server.',
    unsent_one: 'One message hasn’t been sent yet. If you sign out now, it is lost.',
    unsent_other: '{{count}} messages haven’t been sent yet. If you sign out now, they are lost.',
    unsaved: 'Your latest changes haven’t reached the server. If you sign out now, they are lost.',
    anyway: 'Sign out anyway',
  },
} as const;
