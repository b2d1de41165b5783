import type { SchoolData, TimetableVersion } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PAPER } from '../../../repositories/printing';
import { Surface } from '../../components/Surface';
import { printedLookOf, PrintedWeekGrid } from '../../components/WeekGrid';
import { fitText } from '../../components/WeekGrid/fitText';
import { Words } from '../../components/Words';
import { PAPER_THEME, ThemeScope } from '../../styles/theme';

/** One class's or teacher's week. */
export type PageContent = {
  data: SchoolData;
  version: TimetableVersion;
  owner: { type: 'class' | 'teacher'; id: string; name: string };
};

/** In points. Most printers cannot reach the outer 6 mm. */
const EDGE = 26;
const HEAD_HEIGHT = 46;
const INNER_WIDTH = PAPER.width - 2 * EDGE;
const HALF_WIDTH = INNER_WIDTH / 2 - 8;

/** A sheet of A4, at `scale` points of the screen to one of paper. */
export const PaperPage = ({ data, version, owner, scale }: PageContent & { scale: number }): ReactElement => {
  const { t } = useTranslation();
  const line = (text: string, largest: number, height: number, textAlign: 'left' | 'right'): ReactElement => {
    const { fontSize } = fitText(text, { width: HALF_WIDTH, height, largest, smallest: 4 });
    const type = { fontSize: fontSize * scale, lineHeight: 1.25 * fontSize * scale, textAlign };
    return (
      <Words bold={textAlign === 'left'} allowFontScaling={false} style={type}>
        {text}
      </Words>
    );
  };
  const half = { width: HALF_WIDTH * scale };
  return (
    <ThemeScope value={PAPER_THEME}>
      <Surface style={{ width: PAPER.width * scale, height: PAPER.height * scale, padding: EDGE * scale }}>
        <View style={[styles.head, { height: HEAD_HEIGHT * scale, paddingBottom: 6 * scale }]}>
          <View style={half}>{line(owner.name, 24, 38, 'left')}</View>
          <View style={half}>
            {line(data.school.name, 13, 22, 'right')}
            {line(version.name, 10, 16, 'right')}
          </View>
        </View>
        <PrintedWeekGrid
          week={data.school}
          lookOf={printedLookOf(t, data, version.lessons, owner)}
          width={INNER_WIDTH * scale}
          height={(PAPER.height - 2 * EDGE - HEAD_HEIGHT) * scale}
          scale={scale}
        />
      </Surface>
    </ThemeScope>
  );
};

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
