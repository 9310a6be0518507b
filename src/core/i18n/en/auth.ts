import { REMOVED_MESSAGE } from '@porchlight/contract';

export const auth = {
  address: 'Server address',
  addressPlaceholder: 'chat.example.com',
  username: 'Username',
  displayName: 'Display name',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least {{min}} characters.',
  passwordChanged: 'Your password was changed.',
  removed: {
    title: REMOVED_MESSAGE,
    body: 'This phone’s copy of the group has been erased. If that was a mistake, ask a host for a new invite.',
    leave: 'Back to the start',
  },
  welcome: {
    tagline: 'A quiet place for your friends.\nCome in when the light is on.',
    invite: 'Invite link or code',
    invitePlaceholder: 'What your friend sent',
    paste: 'Paste',
    addressHint: 'It came with the code.',
    continue: 'Continue',
    haveAccount: 'I already have an account',
  },
  createAccount: {
    title: 'Join {{name}}',
    intro: 'No email, no phone number. Your account lives on {{address}}.',
    submit: 'Create account',
  },
  signIn: {
    title: 'Welcome back',
    intro: 'Sign in to your group’s server.',
    expired:
      'Your session on {{name}} has ended. Sign in again as @{{username}}, and anything unsent will go out.',
    submit: 'Sign in',
  },
  forgotten: {
    title: 'Forgot your password?',
    ask: 'There’s no email here, so ask the friend who runs the server for a reset link.',
    next: 'Open the link on this phone within 24 hours, or paste it here.',
    paste: 'Paste reset link',
    noLink: 'There’s no reset link to paste. Copy the whole link first.',
  },
  reset: {
    title: 'Choose a new password',
    intro: 'For @{{username}} on {{address}}. Your other phones will be signed out.',
    submit: 'Save and sign in',
  },
  switchAccount: {
    title: 'Use another account?',
    body: 'This erases the phone’s copy of {{name}}, with anything that @{{username}} hasn’t sent yet.',
    confirm: 'Erase and continue',
  },
  problems: {
    nothingToPaste: 'There’s nothing to paste. Copy your friend’s invite first.',
    noInvite: 'Paste the invite that your friend sent.',
    notAnInvite: 'There’s no invite in that. Look for a link, or a code of 12 letters and digits.',
    brokenLink: 'That link isn’t complete. Copy the whole link and try again.',
    lookAlike: 'Check the code: it never has a 0, O, 1, I or L.',
    noAddress: 'Enter the server’s address.',
    notAnAddress: 'That isn’t a server address. One looks like chat.example.com.',
  },
  connection: {
    noServer: 'No server answers at {{address}}. Check the address and your connection.',
    notPorchlight: '{{address}} isn’t a Porchlight server. Check the address.',
    notSecure: '{{address}} can’t be reached securely. Ask your host to check its HTTPS setup.',
  },
  alreadySignedIn: {
    title: 'You’re already in {{name}}',
    sameServer: 'You don’t need this invite, and opening it hasn’t used it up.',
    otherServer:
      'This invite is for {{address}}. Porchlight holds one server at a time, so sign out in Settings first, then open the invite again.',
  },
  failedStart: {
    title: 'Porchlight couldn’t start',
    body: 'It couldn’t read what it saved on this phone. Check that the phone has free space, and try again.',
    startOver: 'Start over',
    confirmTitle: 'Start over?',
    confirmBody:
      'This signs you out and erases what Porchlight saved on this phone, unsent messages too. Everything on the server stays.',
    confirm: 'Erase and start over',
  },
} as const;
