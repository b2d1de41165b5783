export const lesson = {
  everyClass: 'All classes',
  deletedCourse: 'Deleted course',
  common: 'common course',
  byHand: 'placed by hand',
  inConflict: 'in conflict',
  emptySlot: 'Empty slot',
  unavailable: 'Unavailable',
  teacherGap: 'Gap',
};
