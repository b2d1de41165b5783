import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAPER } from '../../../repositories/printing';
import { useServices } from '../../stores';
import type { PageContent, Source } from './paper/pages';
import { PaperPage } from './paper/PaperPage';

/** 205 dots an inch on A4. */
const PIXELS_ACROSS = 2400;

export type Staged = { source: Source; page: PageContent; onMounted: (view: View) => void };

/** Holds one page out of sight, at the size whose picture is `PIXELS_ACROSS` wide on any screen. */
export const CaptureStage = ({ source, page, onMounted }: Staged): ReactElement => {
  const { capture } = useServices().printing;
  const view = useRef<View>(null);
  useEffect(() => onMounted(view.current!), [onMounted]);
  const scale = PIXELS_ACROSS / PAPER.width / capture.pixelsPerPoint();
  // Rounded down, because a clear pixel beyond the paper would turn black in a JPEG.
  const size = { width: PAPER.width * scale, height: Math.floor(PAPER.height * scale) };
  return (
    <View aria-hidden style={styles.wings}>
      <View ref={view} collapsable={false} style={[styles.page, size]}>
        <PaperPage source={source} page={page} scale={scale} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  wings: { position: 'absolute', width: 1, height: 1, left: -1, top: 0, overflow: 'hidden', pointerEvents: 'none' },
  page: { position: 'absolute' },
});
