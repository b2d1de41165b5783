import { type Cell, cellKind, lengthOf } from '@school-timetable/timetable';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { UnderlinedTabs } from '../../components/UnderlinedTabs';
import { type LookOf, WeekGrid } from '../../components/WeekGrid';
import { Words } from '../../components/Words';
import { FaultLine } from '../../forms/FaultLine';
import { useSchoolData } from '../../stores';
import { MARGIN, TOUCH } from '../../styles/metrics';
import { useTranslation } from '../../translations/useTranslation';
import { findById } from '../findById';
import { includesCell } from '../toggleCells';
import type { CourseFieldsProps } from './courseDraft';
import { boundBy, cellsOf, fits, lengthsLeft, setBefore, whoIsAway } from './setTimes';

export const SetTimesGrid = ({ draft, onChange, faultAt }: CourseFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const { course, hours, partners, fixed } = draft;
  const [wanted, setWanted] = useState('');
  const [refusal, setRefusal] = useState<string>();
  const lengths = [...new Set(lengthsLeft({ ...course, weeklyHours: hours }, fixed))];
  const length = lengths.find((each) => String(each) === wanted) ?? lengths[0];
  const set = [course, ...partners];
  const bound = [...setBefore(data, set), ...boundBy(data, set)];
  const color = findById(data.subjects, course.subjectId)?.color;

  const place = (cell: Cell): string | undefined => {
    const others = fixed.filter((time) => !includesCell(cellsOf(time), cell));
    if (others.length < fixed.length) return void onChange({ fixed: others });
    if (length === undefined) return t('course.allSet');
    const time = length > 1 ? { ...cell, length } : cell;
    if (!fits(data, time, fixed)) return t('course.doesNotFit', { count: length });
    const away = whoIsAway(bound, cellsOf(time));
    if (away)
      return away.name ? t(away.isSet ? 'course.taken' : 'course.away', { name: away.name }) : t('course.avoided');
    onChange({ fixed: [...fixed, time] });
  };
  const lookOf: LookOf = (cell) => {
    const away = cellKind(data.school, cell) === 'usable' && whoIsAway(bound, [cell]);
    if (!away) return undefined;
    return away.isSet
      ? { wash: 'muted', ink: 'muted', title: away.name }
      : { wash: 'muted', icon: 'minus', description: t('teacher.unavailable') };
  };
  const clear = (): void => {
    setRefusal(undefined);
    onChange({ fixed: [] });
  };

  return (
    <>
      <Words size="small" tone="muted">
        {t('course.setTimesHint')}
      </Words>
      {lengths.length > 1 && (
        <UnderlinedTabs
          tabs={lengths.map((count) => ({ value: String(count), label: t('records.periodCount', { count }) }))}
          value={String(length)}
          onChange={setWanted}
        />
      )}
      <View style={styles.edgeToEdge}>
        <WeekGrid
          week={data.school}
          rowHeight={TOUCH}
          lookOf={lookOf}
          blocks={fixed.map((time) => ({
            ...time,
            length: lengthOf(time),
            parts: [{ color, wash: 'accent', icon: 'lock' }],
            description: t('course.setTime'),
          }))}
          onPressCell={({ day, period }) => setRefusal(place({ day, period }))}
        />
      </View>
      <FaultLine fault={refusal ?? faultAt('fixed')} />
      {fixed.length > 0 && <ActionButton kind="bare" tone="muted" label={t('course.clearTimes')} onPress={clear} />}
    </>
  );
};

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -MARGIN } });
