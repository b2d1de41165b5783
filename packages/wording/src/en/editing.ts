export const effect = {
  gapsClosed_one: 'Closes a gap',
  gapsClosed_other: 'Closes {{count}} gaps',
  gapsOpened_one: 'Opens a gap',
  gapsOpened_other: 'Opens {{count}} gaps',
  pinsMoved_one: 'Moves a pinned lesson',
  pinsMoved_other: 'Moves {{count}} pinned lessons',
  roomTooSmall: 'The room is too small',
  secondThatDay: 'Second {{subject}} lesson that day',
  manyThatDay: '{{total}} {{subject}} lessons that day',
};

export const move = {
  added: '{{lesson}} is placed on {{to}}.',
  moved: '{{lesson}} moves from {{from}} to {{to}}.',
  updated: '{{lesson}} stays on {{to}}.',
  removed: '{{lesson}} is removed from {{from}}.',
  pinned: '{{lesson}} is pinned on {{to}}.',
  unpinned: '{{lesson}} is no longer pinned on {{to}}.',
  newTeacher_one: 'Teacher: {{teacher}}.',
  newTeacher_other: 'Teachers: {{teacher}}.',
  newRoom_one: 'Room: {{room}}.',
  newRoom_other: 'Rooms: {{room}}.',
  noRoom: 'It has no room now.',
};

export const edit = {
  moves_one: '{{count}} move',
  moves_other: '{{count}} moves',
  others_one: '{{count}} other lesson changes too.',
  others_other: '{{count}} other lessons change too.',
  current: 'It is here now',
  free: 'Free',
  swap: 'Swap with {{lessons}}',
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
  pinned_one: '{{count}} lesson is pinned',
  pinned_other: '{{count}} lessons are pinned',
  unpinned_one: '{{count}} lesson is unpinned',
  unpinned_other: '{{count}} lessons are unpinned',
};

export const changed = {
  nobody: 'No class or teacher needs a new sheet.',
  classes_one: '{{count}} class needs a new sheet: {{names}}.',
  classes_other: '{{count}} classes need a new sheet: {{names}}.',
  teachers_one: '{{count}} teacher needs a new sheet: {{names}}.',
  teachers_other: '{{count}} teachers need a new sheet: {{names}}.',
};
