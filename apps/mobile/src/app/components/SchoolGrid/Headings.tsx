import { type Cell, periodTimes, type Week } from '@school-timetable/timetable';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TOUCH } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { dayName } from '../../translations/days';
import { Icon } from '../Icon';
import { GridSpot } from '../WeekGrid/GridSpot';
import { Words } from '../Words';
import { type DayColumns, ROW_HEIGHT } from './schoolLayout';

export const DAY_NAME_HEIGHT = 22;

type DayProps = DayColumns & { week: Week; isNamed: boolean; asked: number | null; onPress: (cell: Cell) => void };

const PeriodsOfDay = ({ week, day, x, width, columns, isNamed, asked, onPress }: DayProps): ReactElement => {
  const { t } = useTranslation();
  const { line, wash } = useTheme();
  const name = dayName(t, day);
  return (
    <View style={[styles.day, { left: x, width, borderColor: line.strong }]}>
      {isNamed && (
        <Words size="small" bold allowFontScaling={false} style={styles.dayName}>
          {name}
        </Words>
      )}
      {columns.map(
        (column) =>
          !column.isLunch && (
            <GridSpot
              key={column.period}
              label={t('wholeSchool.whoIsFree', { day: name, period: column.period })}
              onPress={() => onPress({ day, period: column.period })}
              style={[
                styles.period,
                { left: column.x - x, width: column.width },
                column.period === asked && { backgroundColor: wash.accent },
              ]}
            >
              <Words tone="accent" centered allowFontScaling={false} style={styles.periodName}>
                {`${column.period}\n${periodTimes(week, column.period, day).start}`}
              </Words>
            </GridSpot>
          ),
      )}
    </View>
  );
};

export const DayHeading = memo(PeriodsOfDay);

type RowProps = { id: string; name: string; trouble: string; row: number; onPress: (id: string) => void };

const NameOfRow = ({ id, name, trouble, row, onPress }: RowProps): ReactElement => {
  const { t } = useTranslation();
  const { line } = useTheme();
  return (
    <GridSpot
      label={[t('wholeSchool.weekOf', { name }), trouble].filter(Boolean).join(', ')}
      onPress={() => onPress(id)}
      style={[styles.row, { top: row * ROW_HEIGHT, borderBottomColor: line.hairline, borderRightColor: line.strong }]}
    >
      <Words
        size="hint"
        bold
        tone={trouble ? 'danger' : 'plain'}
        numberOfLines={2}
        allowFontScaling={false}
        style={styles.name}
      >
        {name}
      </Words>
      {!!trouble && <Icon name="warning" size={12} tone="danger" />}
    </GridSpot>
  );
};

export const RowHeading = memo(NameOfRow);

const EDGE_WIDTHS = { day: 1, break: 3, period: 1 };

const LinesOfDay = ({ columns }: DayColumns): ReactElement[] => {
  const { line, wash } = useTheme();
  return columns.map(({ period, x, width, isLunch, edge }) => {
    const borderColor = edge === 'day' ? line.strong : line.hairline;
    const paint = {
      borderColor,
      borderRightWidth: EDGE_WIDTHS[edge],
      backgroundColor: isLunch ? wash.muted : undefined,
    };
    return <View key={period} style={[styles.column, { left: x, width, ...paint }]} />;
  });
};

/** Views, because an SVG as tall as a large school would be one huge picture on a phone. */
export const DayLines = memo(LinesOfDay);

const styles = StyleSheet.create({
  day: { position: 'absolute', top: 0, bottom: 0, borderRightWidth: 1, borderBottomWidth: 1 },
  dayName: { paddingLeft: 8, paddingTop: 6 },
  period: { position: 'absolute', bottom: 0, height: TOUCH, justifyContent: 'center' },
  periodName: { fontSize: 11, lineHeight: 15 },
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingRight: 2,
    borderBottomWidth: 1,
    borderRightWidth: 1,
  },
  name: { flex: 1 },
  column: { position: 'absolute', top: 0, bottom: 0 },
});
