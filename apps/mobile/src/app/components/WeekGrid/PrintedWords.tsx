import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '../Words';
import type { CellLook, GridMetrics } from './cellLook';
import { LINE_HEIGHT } from './fitText';
import { fitWhole, type SizedText } from './fitWhole';

type Props = {
  texts: readonly (SizedText & { bold?: boolean })[];
  /** The box and the texts' sizes are in points of paper, which `scale` multiplies. */
  width: number;
  height: number;
  scale: number;
  align: 'left' | 'center' | 'right';
};

/** Texts one above another, shrunk until all are whole: on paper, no tap can show the rest. */
export const PrintedWords = ({ texts, width, height, scale, align }: Props): ReactElement => (
  <View style={[styles.box, { width: width * scale, height: height * scale }]}>
    {fitWhole(texts, { width, height }).map((size, i) => (
      <Words
        key={i}
        bold={texts[i]!.bold}
        allowFontScaling={false}
        style={{ fontSize: size * scale, lineHeight: size * scale * LINE_HEIGHT, textAlign: align }}
      >
        {texts[i]!.text}
      </Words>
    ))}
  </View>
);

export const PrintedCellWords = ({ look, metrics }: { look: CellLook; metrics: GridMetrics }): ReactElement => {
  const { columnWidth, rowHeight, scale } = metrics;
  const { title = '', detail = '', note = '' } = look;
  const texts = [
    { text: title, size: detail ? 13 : 11, bold: !!detail },
    { text: detail, size: 11 },
    { text: note, size: 10 },
  ];
  return (
    <PrintedWords
      texts={texts.filter(({ text }) => text)}
      width={columnWidth / scale - 4}
      height={rowHeight / scale - 4}
      scale={scale}
      align="center"
    />
  );
};

const styles = StyleSheet.create({ box: { marginVertical: 'auto', alignSelf: 'center', justifyContent: 'center' } });
