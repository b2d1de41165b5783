export const common = {
  appName: 'School Timetable',
  menu: 'Menu',
  closeMenu: 'Close menu',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  delete: 'Delete',
  retry: 'Retry',
  loading: 'Loading…',
  search: 'Search',
  clearSearch: 'Clear search',
  noMatch: 'Nothing found',
  noMatchHint: 'Try fewer letters, or another spelling.',
  discardTitle: 'Discard your changes?',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  crashed: 'Something went wrong',
  crashedHint: 'Everything that you saved is still on this device.',
  hours: '{{count}} h',
  hoursOf: '{{hours}} of {{limit}} h',
};

export const sections = {
  Dashboard: 'Dashboard',
  Timetable: 'Timetable',
  Generate: 'Generate',
  Records: 'Manage data',
  Setup: 'Setup',
  Versions: 'Versions',
  Export: 'Export',
  Import: 'Import and backup',
  Schools: 'Schools',
  Settings: 'Settings',
};

export const grid = {
  cell: '{{day}}, period {{period}}:',
  periodHeading: 'Period {{period}}, {{start}} to {{end}}',
  lunch: 'Lunch',
  usable: 'Free',
  pastHalfDay: 'No school',
};

export const startup = {
  unreadable: 'Your data could not be read',
  unreadableHint: 'Nothing was changed or erased. Try again, or restart the device.',
  needsNewerApp: 'Update the app',
  needsNewerAppHint: 'The data on this device was saved by a newer version. It is safe, and opens after the update.',
};
