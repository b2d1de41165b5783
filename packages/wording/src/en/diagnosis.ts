export const blocker = {
  noClass: 'The school has no class yet.',
  noClassAdvice: 'Add a class, then give it subjects and weekly hours.',
  noRequirement: 'There is no lesson to place yet.',
  noRequirementAdvice: 'Open a class and give it subjects and weekly hours.',
  classOverCapacity: '{{className}} has {{hours}}, but the week has only {{periods}}.',
  classOverCapacityAdvice: 'Take {{excess}} off its curriculum, or lengthen the week.',
  teacherOverMaximum: '{{teacher}} has {{hours}} to teach, but a weekly maximum of {{maximum}}.',
  teacherOverMaximumAdvice: 'Raise the maximum, or give {{excess}} to another teacher.',
  teacherOverAvailability: '{{teacher}} has {{hours}} to teach, but is available in {{periods}}.',
  teacherOverAvailabilityAdvice: 'Widen their availability, or give {{excess}} to another teacher.',
};

export const proof = {
  unplaced_one: 'At least {{count}} lesson cannot be placed.',
  unplaced_other: 'At least {{count}} lessons cannot be placed.',
  unplacedWithoutGaps_one: 'At least {{count}} lesson cannot be placed without a gap.',
  unplacedWithoutGaps_other: 'At least {{count}} lessons cannot be placed without a gap.',
  onlyWithinReach: 'This counts only periods that the classes can reach without a gap.',
  besideCommon_one: 'A common course takes up {{count}} period.',
  besideCommon_other: 'Common courses take up {{count}} periods.',
  cover: 'Common courses can fill only {{hours}} of the {{count}} periods like this: {{cells}}.',
  cuts: 'A class has no teacher available on {{cells}}.',

  noRoomOfType_one: '{{subjects}} needs a room of type {{roomType}}, but the school has none.',
  noRoomOfType_other: '{{subjects}} need a room of type {{roomType}}, but the school has none.',
  noRoomOfTypeAdvice: 'Add a room of this type, or change the type that the subject needs.',
  roomOfWrongType: '{{subject}} needs a room of type {{roomType}}, but is set in {{room}}, which is not one.',
  roomOfWrongTypeAdvice: 'Choose another room in the curriculum, or change this room’s type.',
  roomsOverbooked_one: '{{rooms}} is needed for {{hours}}, but can hold {{available}}.',
  roomsOverbooked_other:
    'The {{count}} rooms of type {{roomType}} are needed for {{hours}}, but can hold {{available}}.',
  roomsOverbookedAdvice: 'Move {{excess}} to another room, or add a room of the same type.',
  roomsAndTeachers_one:
    '{{teachers}} need {{rooms}} for {{hours}}, but it can hold {{available}} at the times when they are available.',
  roomsAndTeachers_other:
    '{{teachers}} need a room of type {{roomType}} for {{hours}}, but the {{count}} rooms can hold {{available}} at the times when they are available.',
  roomsAndTeachersAdvice: 'Widen their availability to periods such as {{cells}}, or move {{excess}} to another room.',
  commonShortOfSlots_one: 'The common course {{subjects}} has {{hours}}, but {{periods}} to go in.',
  commonShortOfSlots_other: 'The common courses {{subjects}} have {{hours}}, but {{periods}} to go in.',
  commonShortOfSlotsAdvice: 'Widen the availability of {{teachers}}, or take off {{excess}}.',
  teacherBesideCommon: '{{teacher}} has {{hours}} with single classes, but is left with {{periods}} for them.',
  teacherBesideCommonAdvice: 'Widen their availability, or give {{excess}} to another teacher.',
  teachersShareSlots:
    '{{teachers}} have {{hours}} with {{className}}, but between them are available in only {{periods}}.',
  teachersShareSlotsAdvice:
    'Widen their availability to periods such as {{cells}}, or give {{excess}} to another teacher.',
  daysCutShort:
    '{{className}} has {{hours}}, but its days can hold {{available}}, because none of its teachers is available on {{cells}}.',
  daysCutShortAdvice: 'Make one of its teachers available on {{cell}}.',
  teachersOutOfReach_one:
    '{{teachers}} has {{hours}} with {{classes}}, but is available in {{periods}} that can be reached without a gap.',
  teachersOutOfReach_other:
    '{{teachers}} have {{hours}} with {{classes}}, but are available in {{periods}} that can be reached without a gap.',
  teachersOutOfReachAdvice: 'Make {{teachers}} available earlier in the day.',
  periodsShortOfHours_one:
    'To have no gap, {{className}} needs a lesson on {{cells}}. Only {{teachers}} is available then, with {{hours}} in this class.',
  periodsShortOfHours_other:
    'To have no gap, {{className}} needs a lesson on {{cells}}. Only {{teachers}} are available then, with {{hours}} in this class.',
  periodsShortOfHoursAdvice: 'Make another of its teachers available in {{excess}} of these periods.',
  periodWithoutTeacher:
    'To have no gap, {{classes}} must have a lesson on {{cell}}, but no teacher is available for it.',
  periodShortOfTeachers_one:
    '{{cellTitle}} needs a teacher for {{needed}} classes ({{classes}}), but only 1 of their teachers is available: {{teachers}}.',
  periodShortOfTeachers_other:
    '{{cellTitle}} needs a teacher for {{needed}} classes ({{classes}}), but only {{count}} of their teachers are available: {{teachers}}.',
  periodShortOfTeachersAdvice_one: 'Make {{count}} more teacher of these classes available then.',
  periodShortOfTeachersAdvice_other: 'Make {{count}} more teachers of these classes available then.',
  periodShortOfRooms:
    '{{cellTitle}} needs a room for {{needed}} classes ({{classes}}), but the lessons that can be held then use only {{rooms}}.',
  periodShortOfRoomsAdvice: 'Add a room, or make a teacher who needs none of these available then.',
  periodShortOfClasses:
    '{{teachers}} must teach whenever they are available, but on {{cell}} the {{needed}} of them have only {{classes}} to teach.',
  periodShortOfClassesAdvice:
    'Make one of them available at other times, or give some of their hours to another teacher.',
  weekTooThin:
    '{{cellTitle}} has a teacher for {{staffed}} of {{total}} classes ({{classes}}), and any later lesson that day leaves the others a gap.',
  weekHolds: 'So the week holds {{available}} of their {{hours}}.',
  weekHoldsWithOthers_one: 'With {{count}} other such period, the week holds {{available}} of their {{hours}}.',
  weekHoldsWithOthers_other: 'With {{count}} other such periods, the week holds {{available}} of their {{hours}}.',
  weekTooThinAdvice: 'Make more teachers available on {{cells}}. Unavailable on {{cell}}: {{teachers}}.',
  tooFewTeachersAdvice: 'Share these classes’ hours among more teachers.',
};

export const reason = {
  notFound: 'No way was found in time, though there may be one.',
  bottlenecks: 'The tightest were {{names}}.',
  notFoundAdvice: 'Generate again, or give {{name}} fewer hours or more freedom.',
  generateAgainAdvice: 'Generate again.',
  inConflictAdvice: 'Move or remove the lesson in conflict, or repair the timetable.',
  placeable: 'It can be placed by hand on {{cell}}.',
  placeableWithGap: 'It can be placed by hand on {{cell}}, though that opens a gap.',
  neverFree: '{{className}} has no free period.',
  neverAllFree: 'There is no period in which all classes are free.',
  noFreeSlot_one: 'It is blocked in the only free period: {{refusals}}.',
  noFreeSlot_other: 'It is blocked in all {{count}} free periods: {{refusals}}.',
  refusalAt: '{{refusal}} ({{cell}})',
  makeRoomAdvice: 'Make room by moving other lessons, or repair the timetable.',
  fillable: '{{lesson}} can be placed there by hand.',
  closable: '{{lesson}} can move there from {{cell}}.',
  nothingFits: 'No lesson can simply go there: {{refusals}}.',
  nothingToMove: 'No lesson can simply go there.',
};

export const report = {
  promiseHolds: 'No empty hours: every lesson is placed, and no class has a gap.',
  promiseBroken: 'There are empty hours: {{faults}}.',
  nothingToPlace: 'There is no lesson to place yet.',
  unplacedCount_one: '{{count}} lesson is not placed',
  unplacedCount_other: '{{count}} lessons are not placed',
  gapCount_one: 'a class has {{count}} gap',
  gapCount_other: 'classes have {{count}} gaps',
  unplaced_one: '{{lesson}}, with {{teacher}}: {{count}} hour is not placed.',
  unplaced_other: '{{lesson}}, with {{teacher}}: {{count}} hours are not placed.',
  gap: '{{name}} has a gap on {{cell}}.',
  bunchedSubject: '{{className}} has {{hours}} of {{subject}} on {{day}}, where {{fairShare}} would do.',
  unevenDay: '{{className}} has {{hours}} on {{day}}, against {{levelHours}} in a level week.',
  smallRoom: '{{room}} seats {{capacity}}, but {{lesson}} has {{students}} students.',
};
