import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAPER } from '../../../../repositories/printing';
import { Surface } from '../../../components/Surface';
import { printedBlocksOf, PrintedWeekGrid, PrintedWords } from '../../../components/WeekGrid';
import { PAPER_THEME, ThemeScope } from '../../../styles/theme';
import { useTranslation } from '../../../translations/useTranslation';
import { BODY, EDGE, HEAD_HEIGHT, type PageContent, type Source } from './pages';
import { WallGrid } from './WallGrid';

type Props = { source: Source; page: PageContent; scale: number };

/** A sheet of A4, at `scale` points of the screen to one of paper. */
export const PaperPage = ({ source: { data, version, type, validFrom }, page, scale }: Props): ReactElement => {
  const { t } = useTranslation();
  const half = { width: BODY.width / 2 - 8, height: HEAD_HEIGHT - 6, scale };
  const origin = [
    { text: data.school.name, size: 13 },
    { text: version.name, size: 10 },
    ...(validFrom ? [{ text: t('pdf.validFromDate', { date: validFrom }), size: 10, bold: true }] : []),
  ];
  return (
    <ThemeScope value={PAPER_THEME}>
      <Surface style={{ width: PAPER.width * scale, height: PAPER.height * scale, padding: EDGE * scale }}>
        <View style={[styles.head, { height: HEAD_HEIGHT * scale }]}>
          <PrintedWords {...half} align="left" texts={[{ text: page.title, size: 24, bold: true }]} />
          <PrintedWords {...half} align="right" texts={origin} />
        </View>
        {'wall' in page ? (
          <WallGrid wall={page.wall} scale={scale} />
        ) : (
          <PrintedWeekGrid
            week={data.school}
            blocks={printedBlocksOf(t, data, version.lessons, { type, id: page.holderId })}
            width={BODY.width * scale}
            height={BODY.height * scale}
            scale={scale}
          />
        )}
      </Surface>
    </ThemeScope>
  );
};

const styles = StyleSheet.create({ head: { flexDirection: 'row', justifyContent: 'space-between' } });
