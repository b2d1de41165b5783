import { lookAlikeKey, nameKey, type Room, type SchoolData, type Subject } from '@school-timetable/timetable';

export const roomsFor = (
  subject: Pick<Subject, 'requiresRoomType'> | undefined,
  rooms: readonly Room[],
): readonly Room[] => {
  if (!subject?.requiresRoomType) return rooms;
  const wanted = nameKey(subject.requiresRoomType);
  return rooms.filter(({ roomType }) => roomType && nameKey(roomType) === wanted);
};

/** Each type that a room has or a subject needs, once. */
export const roomTypesOf = (rooms: readonly Room[], subjects: readonly Subject[]): string[] => {
  const types = [...subjects.map((subject) => subject.requiresRoomType), ...rooms.map((room) => room.roomType)];
  return [...new Map(types.flatMap((type) => (type ? [[nameKey(type), type] as const] : []))).values()];
};

/** Null for none. A type that only looks like one in use takes its spelling, so that the two match. */
export const readRoomType = (typed: string, { rooms, subjects }: SchoolData): string | null => {
  const key = lookAlikeKey(typed);
  const twins = roomTypesOf(rooms, subjects).filter((type) => lookAlikeKey(type) === key);
  const isSpeltAlike = twins.some((type) => nameKey(type) === nameKey(typed));
  return key === '' ? null : isSpeltAlike ? typed : (twins[0] ?? typed);
};

/** The subjects that need the type of this room, which no other room has. */
export const subjectsRelyingOn = (room: Room, { rooms, subjects }: SchoolData): Subject[] =>
  subjects.filter((subject) => {
    const fitting = subject.requiresRoomType ? roomsFor(subject, rooms) : [];
    return fitting.length === 1 && fitting[0]!.id === room.id;
  });
