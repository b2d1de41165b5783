import { nameKey, type Room, type Subject } from '@school-timetable/timetable';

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
