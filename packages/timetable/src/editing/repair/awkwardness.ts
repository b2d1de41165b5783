import { comfortTargets } from '../../numbering/comfortTargets';
import { FREE_BETWEEN, LESSONS_IN } from '../../numbering/dayMasks';
import { NONE } from '../../numbering/slots';
import { discomfortOf } from '../../numbering/formerRules/findDiscomfort';
import { isRoomTooSmall } from '../../numbering/formerRules/lessonRules';
import { type Step, takeSteps, type Workbench } from '../search/workbench';

const SMALL_ROOM = 10;

/** The discomfort that a lesson adds to the day on which it stands. */
const addedBy = (bench: Workbench, { lesson, slot, room }: Step): number => {
  const { school, board, grid, classDays, requirementOf } = bench;
  const { count, dayCount, dayOf, bitOf, firstOfDay, dayLength } = school.slots;
  const { courseOf, fairShare, level } = comfortTargets(school);
  const requirement = requirementOf[lesson]!;
  const schoolClass = school.classOf[requirement]!;
  if (schoolClass === NONE) return 0;
  const teacher = school.teacherOf[requirement]!;
  const course = courseOf[requirement]!;
  const day = dayOf[slot]!;

  let sameCourse = 0;
  let taught = 0;
  for (let each = firstOfDay[day]!, end = each + dayLength[day]!; each < end; each++) {
    const attended = grid[schoolClass * count + each]!;
    if (attended !== NONE && courseOf[requirementOf[attended]!] === course) sameCourse++;
    if (grid[(board.firstTeacher + teacher) * count + each] !== NONE) taught |= bitOf[each]!;
  }
  const available = ~school.unavailable[teacher * dayCount + day]!;
  const teacherGaps =
    LESSONS_IN[FREE_BETWEEN[taught]! & available]! - LESSONS_IN[FREE_BETWEEN[taught ^ bitOf[slot]!]! & available]!;
  const isLongDay = LESSONS_IN[classDays[schoolClass * dayCount + day]!]! > level[schoolClass]!;
  const cramped = room !== NONE && isRoomTooSmall(school, requirement, room) ? SMALL_ROOM : 0;
  return discomfortOf(Number(sameCourse > fairShare[course]!), Number(isLongDay), teacherGaps) + cramped;
};

/** A quick guess at how uncomfortable a chain's lessons would be, for choosing between chains of one length. */
export const awkwardnessOf = (bench: Workbench, steps: readonly Step[]): number => {
  const back = takeSteps(bench, steps);
  const awkwardness = steps.reduce((sum, step) => sum + addedBy(bench, step), 0);
  takeSteps(bench, back);
  return awkwardness;
};
