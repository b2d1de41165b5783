import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAPER } from '../../../repositories/printing';
import { IconButton } from '../../components/IconButton';
import { Words } from '../../components/Words';
import { useTheme } from '../../styles/theme';
import { useTranslation } from '../../translations/useTranslation';
import type { PageContent, Source } from './paper/pages';
import { PaperPage } from './paper/PaperPage';

/** Browsers set no type below a least size, which a wall sheet's would be at the size of paper. */
const SCALE = 2;

/** Leafs through the pages. Each is laid out large and then shrunk, so that its lines break alike. */
export const Preview = ({ source, pages }: { source: Source; pages: readonly PageContent[] }): ReactElement => {
  const { t } = useTranslation();
  const borderColor = useTheme().line.strong;
  const [width, setWidth] = useState(0);
  const [wanted, turnTo] = useState(0);
  const index = Math.min(wanted, pages.length - 1);
  const page = pages[index]!;
  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={t('pdf.preview', { name: page.title })}
        style={{ borderWidth: 1, borderColor }}
      >
        <View style={styles.window} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <View aria-hidden style={[styles.paper, { transform: [{ scale: width / PAPER.width / SCALE }] }]}>
            {width > 0 && <PaperPage source={source} page={page} scale={SCALE} />}
          </View>
        </View>
      </View>
      <View style={styles.pager}>
        <IconButton icon="back" label={t('pdf.previous')} disabled={index === 0} onPress={() => turnTo(index - 1)} />
        <Words size="small" tone="muted" centered style={styles.place}>
          {t('pdf.page', { page: index + 1, pages: pages.length })}
        </Words>
        <IconButton
          icon="forward"
          label={t('pdf.next')}
          disabled={index === pages.length - 1}
          onPress={() => turnTo(index + 1)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  window: { aspectRatio: PAPER.width / PAPER.height, overflow: 'hidden' },
  paper: {
    position: 'absolute',
    width: PAPER.width * SCALE,
    height: PAPER.height * SCALE,
    transformOrigin: 'top left',
  },
  pager: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1 },
});
