import { nameKey } from '../entities/names';
import { NONE } from '../numbering/slots';
import type { Work } from '../work';
import { figuresOf, findCrowds } from './crowding';
import { groupsOf } from './lists';
import type { Proof } from './proof';
import { cellsWithTooFew, hoursOfAll, idsOf, type Survey, teachersOfAll } from './survey';

/** By room: the rooms of its type, or itself alone when it has none. */
export const roomPools = ({ data, roomsOfType }: Survey): (readonly number[])[] => {
  const pools = data.rooms.map((_, room): readonly number[] => [room]);
  for (const rooms of roomsOfType.values()) for (const room of rooms) pools[room] = rooms;
  return pools;
};

const proveNoRoom = (survey: Survey, roomless: readonly number[]): Proof[] => {
  const { data, subjectOf } = survey;
  const subjectFor = (requirement: number) => data.subjects[subjectOf[requirement]!]!;
  const typeKeys = data.subjects.map(({ requiresRoomType }) => nameKey(requiresRoomType ?? ''));
  const causeOf = (requirement: number): string => {
    const { subjectId, roomId } = data.requirements[requirement]!;
    return JSON.stringify(roomId === null ? typeKeys[subjectOf[requirement]!] : [subjectId, roomId]);
  };

  return [...groupsOf(roomless, causeOf).values()].map((requirements) => {
    const { subjectId, roomId } = data.requirements[requirements[0]!]!;
    const needed = hoursOfAll(survey, requirements);
    const facts = {
      roomType: subjectFor(requirements[0]!).requiresRoomType!,
      needed,
      available: 0,
      unplaced: needed,
      unplacedWithoutGaps: needed,
      requirementIds: idsOf(data.requirements, requirements),
    };
    if (roomId !== null) return { kind: 'roomOfWrongType', subjectId, roomId, ...facts };
    const subjects = requirements.map((requirement) => subjectOf[requirement]!);
    return { kind: 'noRoomOfType', subjectIds: idsOf(data.subjects, subjects), ...facts };
  });
};

function* proveOverbooked(survey: Survey, rooms: readonly number[], requirements: readonly number[]): Work<Proof[]> {
  const { data, slots } = survey;
  const loads = [...groupsOf(requirements, (requirement) => survey.teacherOf[requirement]).values()];
  if (survey.pace(5 * requirements.length)) yield;
  if (loads.length <= rooms.length) return [];

  return (yield* findCrowds(survey, loads, rooms.length)).flatMap((crowd): Proof | [] => {
    const teachers = teachersOfAll(survey, crowd.own);
    if (teachers.length <= rooms.length) return [];
    const figures = figuresOf(survey, crowd, crowd.own);
    const commonHours = hoursOfAll(survey, crowd.common);
    const isFullAllWeek = figures.available >= rooms.length * (slots.count - commonHours);
    return {
      kind: 'roomsOverbooked',
      roomType: rooms.length > 1 ? data.rooms[rooms[0]!]!.roomType : null,
      roomIds: idsOf(data.rooms, rooms),
      teacherIds: isFullAllWeek ? [] : idsOf(data.teachers, teachers),
      unused: isFullAllWeek ? [] : cellsWithTooFew(survey, teachers, rooms.length),
      commonHours,
      ...figures,
    };
  });
}

export function* proveRooms(survey: Survey): Work<Proof[]> {
  const pools = roomPools(survey);
  const roomless: number[] = [];
  const tiedToRoom = pools.map((): number[] => []);
  const tiedToPool = pools.map((): number[] => []);
  for (let requirement = 0; requirement < survey.roomChoices.length; requirement++) {
    const rooms = survey.roomChoices[requirement]!;
    if (survey.pace(3)) yield;
    if (rooms === null) continue;
    if (rooms.length === 0) roomless.push(requirement);
    else if (survey.classOf[requirement] !== NONE) {
      const pool = pools[rooms[0]!]!;
      if (rooms.length === 1) tiedToRoom[rooms[0]!]!.push(requirement);
      if (pool.length > 1) tiedToPool[pool[0]!]!.push(requirement);
    }
  }

  const proofs = roomless.length > 0 ? proveNoRoom(survey, roomless) : [];
  for (let room = 0; room < pools.length; room++) {
    proofs.push(
      ...(yield* proveOverbooked(survey, [room], tiedToRoom[room]!)),
      ...(yield* proveOverbooked(survey, pools[room]!, tiedToPool[room]!)),
    );
  }
  return proofs;
}
