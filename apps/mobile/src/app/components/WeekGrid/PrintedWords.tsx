import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '../Words';
import { fitTexts, LINE_HEIGHT, type SizedText } from './fitTexts';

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
    {fitTexts(texts, { width, height }).map(({ size }, i) => (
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

const styles = StyleSheet.create({ box: { marginVertical: 'auto', alignSelf: 'center', justifyContent: 'center' } });
