export const signIn = {
  promise: 'A whole timetable in minutes, with no clash and no empty hour.',
  emailField: 'E-mail',
  passwordField: 'Password',
  password: 'Sign in',
  newAccount: 'Create account',
  link: 'E-mail me a sign-in link',
  linkHint: 'The link needs no password, so it also helps if you forgot yours.',
  linkSent: 'We sent a link to {{email}}. Open it on this device within {{minutes}} minutes.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  linkTitle: 'Sign-in link',
  useLink: 'Use link',
  alreadySignedIn:
    'You are already signed in as {{email}}. If this link is for another address, using it signs that account in instead. Changes that have not synced stay on this device.',
  passwordDropped:
    'This link proved that the address is yours. To keep out anyone who used it before you, the old password was removed and other devices were signed out. Choose a new password, or keep signing in by link.',
  checkingLink: 'Checking your link…',
  expired: 'Your session has ended. Sign in again: your changes are still on this device.',
};

export const schools = {
  first: 'Create your first school',
  firstHint: 'Start with its name. The week comes next.',
  name: 'School name',
  create: 'Create school',
  add: 'Add school',
  new: 'New school',
  week_one: '{{count}} day · {{slots}} slots per class',
  week_other: '{{count}} days · {{slots}} slots per class',
};
