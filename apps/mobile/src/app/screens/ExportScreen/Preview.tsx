import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PAPER } from '../../../repositories/printing';
import { IconButton } from '../../components/IconButton';
import { Words } from '../../components/Words';
import { useTheme } from '../../styles/theme';
import { type PageContent, PaperPage } from './PaperPage';

const SteadyPage = memo(PaperPage);

/** Leafs through the pages. Each is laid out at the size of paper and then shrunk, so that its lines break alike. */
export const Preview = ({ pages }: { pages: readonly PageContent[] }): ReactElement => {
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
        aria-label={t('pdf.preview', { name: page.owner.name })}
        style={{ borderWidth: 1, borderColor }}
      >
        <View style={styles.window} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <View aria-hidden style={[styles.paper, { transform: [{ scale: width / PAPER.width }] }]}>
            {width > 0 && <SteadyPage {...page} scale={1} />}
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
  paper: { position: 'absolute', ...PAPER, transformOrigin: 'top left' },
  pager: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1 },
});
