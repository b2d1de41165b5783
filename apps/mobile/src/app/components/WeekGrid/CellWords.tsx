import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { inkOn } from '../../styles/contrast';
import { useTheme } from '../../styles/theme';
import { Icon } from '../Icon';
import { Words } from '../Words';
import type { CellLook, GridMetrics } from './cellLook';
import { fitText } from './fitText';

type Props = { look: CellLook; metrics: GridMetrics; isPrinted: boolean };

/** The platform sets the words, because SVG text neither wraps nor joins Arabic letters on phones. */
export const CellWords = ({ look, metrics: { columnWidth, rowHeight, scale }, isPrinted }: Props): ReactElement => {
  const theme = useTheme();
  const { title, detail, note, icon, marks } = look;
  const color = look.color && !look.dimmed ? inkOn(look.color) : theme.ink[look.ink ?? look.wash ?? 'plain'];
  const room = rowHeight - (icon ? 20 : 4) * scale;
  const shares = (title ? 2 : 0) + (detail ? 1 : 0) + (note ? 1 : 0);
  const line = (text: string, size: number, share: number, fontWeight: '500' | '700'): ReactElement => {
    const { lines, ...type } = fitText(text, {
      width: columnWidth - 4 * scale,
      height: room * share,
      largest: size * scale,
      // On paper a name shrinks until it is whole. On a screen it is cut, and a tap shows the rest.
      smallest: (isPrinted ? 3 : 8.5) * scale,
    });
    return (
      <Words centered allowFontScaling={false} numberOfLines={lines} style={[styles.line, type, { color, fontWeight }]}>
        {text}
      </Words>
    );
  };
  return (
    <View style={[styles.middle, { paddingHorizontal: scale, gap: scale }]}>
      {icon && <Icon name={icon} size={15 * scale} color={color} />}
      {!!title && line(title, 11, 2 / shares, '500')}
      {!!detail && line(detail, 10, 1 / shares, '700')}
      {!!note && line(note, 9, 1 / shares, '500')}
      {marks && (
        <View style={[styles.marks, { top: 2 * scale, right: 2 * scale }]}>
          {marks.map((mark) => (
            <Icon key={mark} name={mark} size={10 * scale} color={color} />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  line: { maxWidth: '100%' },
  marks: { position: 'absolute', flexDirection: 'row' },
});
