import type { ErrorCode } from '@school-timetable/api';

/** Why an action failed on the device. */
export const problems = {
  storage: 'Could not save on this device. Free some space and try again.',
  needsNewerApp: 'The data on this device was saved by a newer version. Update the app.',
  limit: 'The free plan has no room for more.',
  versionsFull: 'This school has as many versions as it can hold. Delete one first.',
  nameTaken: 'This name is already in use.',
  invalid: 'Some of the values are not allowed.',
  wouldReplace: 'The new timetable was not saved, so that the current one is kept.',
  locked: 'This version is locked.',
  missing: 'This was deleted, perhaps on another device.',
  offline: 'The server cannot be reached. Check your connection and try again.',
  unexpected: 'Something went wrong. Try again.',
};

/** Why the server refused. */
export const refusals: Record<ErrorCode, string> = {
  invalid: 'The server did not accept these values.',
  linkInvalid: 'This link has expired or was already used. Ask for a new one.',
  linkOtherDevice: 'Open the link on the device that asked for it, or ask for a new one here.',
  receiptInvalid: 'The store did not confirm this purchase.',
  purchasePending: 'The store is still waiting for the payment.',
  unauthenticated: 'Your session has ended. Sign in again.',
  wrongCredentials: 'Wrong e-mail or password.',
  freeLimit: 'It is beyond the free plan’s limit.',
  versionLimit: 'The school has too many versions.',
  testReceiptRefused: 'This server does not take test purchases.',
  notFound: 'The server does not know it.',
  schoolNotFound: 'Its school is not on the server.',
  staleWrite: 'It was changed later on another device.',
  movedOn: 'It was changed on another device.',
  schoolDeleted: 'Its school was deleted on another device.',
  groupRefused: 'A change that goes with it was refused.',
  historyLost: 'The server lost recent changes. They will be sent again.',
  allowanceUsed: 'This account’s space on the server is used up. Delete what you no longer need.',
  storageFull: 'The server is out of space. Try again later.',
  versionLocked: 'The version was locked on another device.',
  emailTaken: 'This e-mail already has an account. Sign in instead.',
  purchaseTaken: 'This purchase belongs to another account.',
  tooLarge: 'It is too large to send.',
  rateLimited: 'Too many attempts. Wait a few minutes and try again.',
  internal: 'The server had a problem. Try again later.',
  notConfigured: 'This server is not set up for that.',
  mailFailed: 'The e-mail could not be sent. Try again later.',
  storeUnreachable: 'The store cannot be reached. Try again later.',
};

/** Why a field's value is not accepted. */
export const faults = {
  required: 'Fill this in.',
  choose: 'Choose one.',
  tooShort: 'Use at least {{count}} characters.',
  tooLong: 'Use at most {{count}} characters.',
  wholeNumber: 'Enter a whole number.',
  tooSmall: 'Enter {{limit}} or more.',
  tooBig: 'Enter {{limit}} or less.',
  email: 'Enter an e-mail address, such as name@example.org.',
  startTime: 'Enter a time, such as 8:00.',
  lunchOutsideDay: 'Lunch must be within the day.',
  halfDayTooLong: 'A half day must end within the day.',
  halfDayRepeated: 'A day is listed twice.',
  pastMidnight: 'The day would pass midnight.',
  noUsableSlot: 'This leaves no period for lessons.',
  timesOutOfOrder: 'Each period must end after it starts, and before the next one starts.',
  bellsRepeated: 'A day has two sets of bells.',
};
