import { cachedByIdentity, type Requirement, type SchoolData, teacherIdsOf } from '@school-timetable/timetable';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { takesPress } from '../../components/doubleTap';
import { findById } from '../../records/findById';
import { hoursOf, teacherLoad } from '../../records/workload';
import { type Theme, useTheme } from '../../styles/theme';
import { COLUMN_WIDTH, ROW_HEIGHT } from './allocation';
import { TwoLines } from './TwoLines';

type Content = { hours: number; codes: string; names: string; isOver: boolean; isJoint: boolean };

export const contentOf = (data: SchoolData, courses: readonly Requirement[] = []): Content => {
  const teachers = [...new Set(courses.flatMap(teacherIdsOf))].map((id) => findById(data.teachers, id)!);
  return {
    hours: hoursOf(courses),
    codes: teachers.map(({ shortCode }) => shortCode).join(' '),
    names: teachers.map(({ name }) => name).join(', '),
    isOver: teachers.some(({ id, maxWeeklyHours }) => teacherLoad(data, id).hours > maxWeeklyHours),
    isJoint: courses.some(({ togetherId }) => togetherId),
  };
};

type Props = Content & {
  t: TFunction;
  place: string;
  classId: string;
  subjectId: string;
  onPress: (classId: string, subjectId: string) => void;
};

const Cell = (props: Props): ReactElement => {
  const { hours, codes, names, isOver, isJoint, place, classId, subjectId, onPress, t } = props;
  const kinds = kindsIn(useTheme());
  const hoursText = hours > 0 ? t('common.hours', { count: hours }) : undefined;
  const spoken = hoursText
    ? [hoursText, names || t('course.noTeacher'), isJoint && t('course.atOnce'), isOver && t('allocation.teacherOver')]
    : [t('allocation.none')];
  return (
    <TwoLines
      label={`${place}: ${spoken.filter(Boolean).join(', ')}`}
      kinds={{
        box: isOver ? kinds.over : isJoint ? kinds.joint : kinds.plain,
        first: kinds.hours,
        second: isOver ? kinds.codesOver : kinds.codes,
      }}
      first={hoursText && (isJoint ? `${hoursText} ||` : hoursText)}
      second={hoursText && (isOver ? `! ${codes}` : codes || '–')}
      onPress={() => takesPress() && onPress(classId, subjectId)}
    />
  );
};

/** Scrolling and saving draw only the cells that are new or changed. */
export const AllocationCell = memo(Cell);

/** With the colours in the style sheet, a browser has no style to set on each of a hundred texts. */
const kindsIn = cachedByIdentity(({ ink, line, wash }: Theme) => {
  const cell = {
    width: COLUMN_WIDTH,
    height: ROW_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: line.hairline,
  } as const;
  return StyleSheet.create({
    plain: cell,
    joint: { ...cell, backgroundColor: wash.accent },
    over: { ...cell, backgroundColor: wash.danger },
    hours: { fontSize: 13, fontWeight: '600', textAlign: 'center', color: ink.plain },
    codes: { fontSize: 12, textAlign: 'center', color: ink.muted },
    codesOver: { fontSize: 12, textAlign: 'center', color: ink.danger },
  });
});
