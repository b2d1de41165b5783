import { type Cell, periodTimes, type Week } from '@school-timetable/timetable';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { dayName } from '../../translations/days';
import { useTranslation } from '../../translations/useTranslation';
import { Icon } from '../Icon';
import { BareText, BareView } from '../WeekGrid/bare';
import { fitTexts, LINE_HEIGHT } from '../WeekGrid/fitTexts';
import { GridSpot } from '../WeekGrid/GridSpot';
import { type DayColumns, ROW_HEIGHT } from './schoolLayout';

export const DAY_NAME_HEIGHT = 22;

/** With an allowance for bold type. */
const NAME_MARGINS = 12;

type DayProps = DayColumns & { week: Week; isNamed: boolean; asked: number | null; onPress: (cell: Cell) => void };

const PeriodsOfDay = ({ week, day, x, width, columns, isNamed, asked, onPress }: DayProps): ReactElement => {
  const { t } = useTranslation();
  const { ink, line, wash } = useTheme();
  const name = dayName(t, day);
  return (
    <BareView kind={styles.day} style={{ left: x, width, borderColor: line.strong }}>
      {isNamed && (
        <BareText kind={styles.dayName} style={{ color: ink.plain }}>
          {name}
        </BareText>
      )}
      {columns.map(
        (column) =>
          !column.isLunch && (
            <GridSpot
              key={column.period}
              label={t('wholeSchool.whoIsFree', { day: name, period: column.period })}
              onPress={() => onPress({ day, period: column.period })}
              kind={styles.period}
              style={{
                left: column.x - x,
                width: column.width,
                backgroundColor: column.period === asked ? wash.accent : undefined,
              }}
            >
              <BareText kind={styles.periodName} style={{ color: ink.accent }}>
                {`${column.period}\n${periodTimes(week, column.period, day).start}`}
              </BareText>
            </GridSpot>
          ),
      )}
    </BareView>
  );
};

export const DayHeading = memo(PeriodsOfDay);

type RowProps = {
  id: string;
  name: string;
  /** Goes before a name that may be cut short. */
  shortCode?: string;
  trouble: string;
  row: number;
  width: number;
  t: TFunction;
  onPress: (id: string) => void;
};

const NameOfRow = ({ id, name, shortCode, trouble, row, width, t, onPress }: RowProps): ReactElement => {
  const { ink, line } = useTheme();
  const room = { width: width - NAME_MARGINS, height: ROW_HEIGHT - 4 };
  const fit = (text: string) => ({ text, ...fitTexts([{ text, size: 12 }], room, 9)[0]! });
  const alone = fit(name);
  const { text, size, lines, isWhole } = shortCode && !alone.isWhole ? fit(`${shortCode} · ${name}`) : alone;
  return (
    <GridSpot
      label={[t('wholeSchool.weekOf', { name }), trouble].filter(Boolean).join(', ')}
      onPress={() => onPress(id)}
      kind={styles.row}
      style={{ top: row * ROW_HEIGHT, borderColor: line.hairline }}
    >
      <BareText
        kind={styles.name}
        style={{ color: trouble ? ink.danger : ink.plain, fontSize: size, lineHeight: size * LINE_HEIGHT }}
        lines={lines}
        isWhole={isWhole}
      >
        {text}
      </BareText>
      {!!trouble && (
        <BareView kind={styles.warning}>
          <Icon name="warning" size={11} tone="danger" />
        </BareView>
      )}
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
    return <BareView key={period} kind={styles.column} style={{ left: x, width, ...paint }} />;
  });
};

/** Views, because an SVG as tall as a large school would be one huge picture on a phone. */
export const DayLines = memo(LinesOfDay);

const styles = StyleSheet.create({
  day: { position: 'absolute', top: 0, bottom: 0, borderRightWidth: 1, borderBottomWidth: 1 },
  dayName: { paddingLeft: 8, paddingTop: 6, fontSize: 13, fontWeight: '600' },
  period: { position: 'absolute', bottom: 0, height: TOUCH, justifyContent: 'center' },
  periodName: { fontSize: 11, lineHeight: 15, textAlign: 'center' },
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
  name: { flex: 1, minWidth: 0, fontWeight: '600', textAlign: 'left' },
  warning: { position: 'absolute', right: 2, bottom: 2 },
  column: { position: 'absolute', top: 0, bottom: 0 },
});
