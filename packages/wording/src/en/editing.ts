export const effect = {
  gapsClosed_one: 'Closes a gap',
  gapsClosed_other: 'Closes {{count}} gaps',
  gapsOpened_one: 'Opens a gap',
  gapsOpened_other: 'Opens {{count}} gaps',
  roomTooSmall: 'The room is too small',
  secondThatDay: 'Second {{subject}} lesson that day',
  manyThatDay: '{{total}} {{subject}} lessons that day',
  moreBunched: 'Bunches subjects',
  lessBunched: 'Spreads subjects better',
  moreUneven: 'Makes days less even',
  lessUneven: 'Evens out the days',
  moreTeacherGaps_one: 'Adds a teacher gap',
  moreTeacherGaps_other: 'Adds {{count}} teacher gaps',
  fewerTeacherGaps_one: 'Removes a teacher gap',
  fewerTeacherGaps_other: 'Removes {{count}} teacher gaps',
};

export const move = {
  add: '{{lesson}} is placed on {{to}}.',
  move: '{{lesson}} moves from {{from}} to {{to}}.',
  stay: '{{lesson}} stays on {{to}}.',
  remove: '{{lesson}} is removed from {{from}}.',
  newTeacher: 'Teacher: {{teacher}}.',
  newRoom: 'Room: {{room}}.',
  noRoom: 'It has no room now.',
};

export const edit = {
  moves_one: '{{count}} move',
  moves_other: '{{count}} moves',
  current: 'It is here now',
  free: 'Free',
  swap: 'Swap with {{lesson}}',
  noSwap: '{{lesson}} cannot take its place: {{refusal}}',
  locked: 'This version is locked. Unlock it to change it.',
  outdated: 'The timetable or the school has just changed. Try again.',
};

export const repair = {
  nothing: 'No lesson changes.',
  summary: '{{changes}}.',
  moved_one: '{{count}} lesson moves',
  moved_other: '{{count}} lessons move',
  updated_one: '{{count}} lesson is updated where it is',
  updated_other: '{{count}} lessons are updated where they are',
  added_one: '{{count}} lesson is placed',
  added_other: '{{count}} lessons are placed',
  removed_one: '{{count}} lesson is removed',
  removed_other: '{{count}} lessons are removed',
};
