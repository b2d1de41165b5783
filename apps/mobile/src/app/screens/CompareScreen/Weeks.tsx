import { type Lesson, LIST_OF, type View, weekView } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View as Box } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { NameStepper } from '../../components/NameStepper';
import { type GridMark, weekContentOf, WeekGrid } from '../../components/WeekGrid';
import { Words } from '../../components/Words';
import { useRoutes } from '../../navigation/routes';
import { findById } from '../../records/findById';
import { useOncePainted } from '../../stores';
import { MARGIN } from '../../styles/metrics';
import { useIsWide } from '../../styles/useIsWide';
import { useTranslation } from '../../translations/useTranslation';
import type { Comparison, Side } from './comparison';

/** Low enough for most of both weeks to show on a phone. */
const STACKED_ROW = 32;

type WeekProps = { side: Side; view: View; changed: ReadonlySet<Lesson>; isWide: boolean };

const WeekOfSide = ({ side, view, changed, isWide }: WeekProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const { id, name, data, lessons } = side;
  const marks = weekView(data, lessons, view)
    .blocks.filter(({ parts }) => parts.some(({ lesson }) => changed.has(lesson)))
    .map(({ day, period, length }): GridMark => ({
      day,
      period,
      length,
      kind: 'changed',
      description: t('compare.differs'),
    }));
  return (
    <Box role="group" aria-label={name} style={isWide && styles.fill}>
      <Box style={styles.heading}>
        <Words bold numberOfLines={1} style={styles.fill}>
          {name}
        </Words>
        <ActionButton
          kind="bare"
          label={t('compare.open')}
          onPress={() => navigation.push('Timetable', { versionId: id, view })}
        />
      </Box>
      <WeekGrid
        week={data.school}
        {...weekContentOf(t, side, view, 'shortCode')}
        marks={marks}
        rowHeight={isWide ? undefined : STACKED_ROW}
      />
    </Box>
  );
};

/** The weeks that differ: the classes', then the teachers'. */
export const viewsThatDiffer = ({ changes: { classIds, teacherIds } }: Comparison): View[] => [
  ...classIds.map((id): View => ({ type: 'class', id })),
  ...teacherIds.map((id): View => ({ type: 'teacher', id })),
];

type Props = { comparison: Comparison; view: View; onShow: (view: View) => void; onChoose: () => void };

/** One class's or teacher's week in both versions. The lessons that differ are outlined. */
export const Weeks = ({ comparison, view, onShow, onChoose }: Props): ReactElement => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { sides, changed } = comparison;
  const views = viewsThatDiffer(comparison);
  const { name = '' } =
    sides.map(({ data }) => findById<{ id: string; name: string }>(data[LIST_OF[view.type]], view.id)).find(Boolean) ??
    {};
  // The second week follows a frame later, so that the tab answers at once.
  const showsBoth = useOncePainted(true, false);
  const weeks = sides.map((side, place) =>
    place === 0 || showsBoth ? (
      <WeekOfSide key={place} side={side} view={view} changed={changed[place]!} isWide={isWide} />
    ) : (
      <Box key={place} style={styles.fill} />
    ),
  );
  return (
    <>
      <NameStepper
        items={views}
        place={views.findIndex(({ id }) => id === view.id)}
        name={name}
        label={t(`timetable.chosen.${view.type}`, { name })}
        onStep={onShow}
        onPress={onChoose}
      />
      {isWide ? <Box style={styles.pair}>{weeks}</Box> : <ScrollView>{weeks}</ScrollView>}
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pair: { flex: 1, flexDirection: 'row', gap: MARGIN },
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: MARGIN, paddingRight: 8 },
});
