import type { Requirement, Teacher } from '@school-timetable/timetable';
import { type ReactElement, useState } from 'react';

import { courseChange, handedOver, teaches } from '../../../usecases/records/courses';
import { Sheet } from '../../components/Sheet';
import { useAttempt } from '../../forms/useAttempt';
import { classesText, subjectText } from '../../records/courseTexts';
import { detailLine } from '../../records/detailLine';
import { findById } from '../../records/findById';
import { nameFault, type Picked, startNaming, twoPlacesFault } from '../../records/naming';
import { PickOrName } from '../../records/PickOrName';
import { teacherLoad } from '../../records/workload';
import { useSchoolData, useServices } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';

const AS_ABOVE = 'asAbove';

type Props = { teacher: Teacher; courses: readonly Requirement[]; onClose: () => void };

export const HandOverSheet = ({ teacher, courses, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { records } = useServices();
  const data = useSchoolData();
  const { attempt, busy, error } = useAttempt();
  const [forAll, setForAll] = useState<Picked>({ id: '', name: '' });
  const [byCourse, setByCourse] = useState<Record<string, Picked | undefined>>({});
  const [isTried, setIsTried] = useState(false);
  const [clash, setClash] = useState<string>();
  const successorOf = (course: Requirement): Picked => byCourse[course.id] ?? forAll;
  const moved = courses.filter((course) => !['', teacher.id].includes(successorOf(course).id));

  const save = async (): Promise<void> => {
    setIsTried(true);
    if (moved.map(successorOf).some(nameFault)) return;
    const naming = startNaming(data, records.newId);
    const handed = moved.map((course) =>
      handedOver(course, new Map([[teacher.id, naming.teacherId(successorOf(course))]])),
    );
    const fault = twoPlacesFault(data, handed, naming);
    setClash(fault);
    if (fault) return;
    const changes = moved.map((course, i) => courseChange(course, handed[i]!));
    if (await attempt(() => records.saveMany([...naming.added, ...changes]))) onClose();
  };
  const loadAfter = ({ id }: Picked): string | undefined => {
    if (id === teacher.id || !findById(data.teachers, id)) return undefined;
    const { hours, limit } = teacherLoad(data, id);
    const gained = moved.filter((course) => successorOf(course).id === id && !teaches(course, id));
    return t('teacher.wouldHave', { hours: gained.reduce((sum, course) => sum + course.weeklyHours, hours), limit });
  };

  return (
    <Sheet
      title={t('teacher.handOverTitle')}
      onSave={save}
      hasChanges={moved.length > 0}
      error={clash ?? error}
      {...{ onClose, busy }}
    >
      <PickOrName
        type="teacher"
        label={t('teacher.allTo')}
        hint={loadAfter(forAll)}
        value={forAll}
        onChange={setForAll}
        nameFault={isTried ? nameFault(forAll) : undefined}
      />
      {courses.length > 1 &&
        courses.map((course) => {
          const own = byCourse[course.id];
          return (
            <PickOrName
              key={course.id}
              type="teacher"
              label={detailLine(
                subjectText(t, data, course),
                classesText(t, data, course),
                t('common.hours', { count: course.weeklyHours }),
              )}
              hint={own && loadAfter(own)}
              firstChoices={[{ value: AS_ABOVE, label: t('teacher.asAbove') }]}
              value={own ?? { id: AS_ABOVE, name: '' }}
              onChange={(picked) =>
                setByCourse({ ...byCourse, [course.id]: picked.id === AS_ABOVE ? undefined : picked })
              }
              nameFault={isTried && own ? nameFault(own) : undefined}
            />
          );
        })}
    </Sheet>
  );
};
