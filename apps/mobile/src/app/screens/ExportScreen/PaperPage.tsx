import type { SchoolData, TimetableVersion } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PAPER } from '../../../repositories/printing';
import { Surface } from '../../components/Surface';
import { printedBlocksOf, PrintedWeekGrid, PrintedWords } from '../../components/WeekGrid';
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
  const half = { width: HALF_WIDTH, height: HEAD_HEIGHT - 6, scale };
  const source = [
    { text: data.school.name, size: 13 },
    { text: version.name, size: 10 },
  ];
  return (
    <ThemeScope value={PAPER_THEME}>
      <Surface style={{ width: PAPER.width * scale, height: PAPER.height * scale, padding: EDGE * scale }}>
        <View style={[styles.head, { height: HEAD_HEIGHT * scale }]}>
          <PrintedWords {...half} align="left" texts={[{ text: owner.name, size: 24, bold: true }]} />
          <PrintedWords {...half} align="right" texts={source} />
        </View>
        <PrintedWeekGrid
          week={data.school}
          blocks={printedBlocksOf(t, data, version.lessons, owner)}
          width={INNER_WIDTH * scale}
          height={(PAPER.height - 2 * EDGE - HEAD_HEIGHT) * scale}
          scale={scale}
        />
      </Surface>
    </ThemeScope>
  );
};

const styles = StyleSheet.create({
  head: { flexDirection: 'row', justifyContent: 'space-between' },
});
