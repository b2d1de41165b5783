export const signIn = {
  promise: 'A whole timetable in minutes, with no clash and no empty hour.',
  emailField: 'E-mail',
  passwordField: 'Password',
  password: 'Sign in',
  newAccount: 'Create account',
  link: 'E-mail me a sign-in link',
  linkHint: 'The link needs no password, so it also helps if you forgot yours.',
  linkSent: 'We sent a link to {{email}}. Open it on this device within {{minutes}} minutes.',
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
