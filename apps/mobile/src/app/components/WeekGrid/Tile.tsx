import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { inkOn } from '../../styles/contrast';
import { type Theme, useTheme } from '../../styles/theme';
import { Icon, type IconName } from '../Icon';
import { BareTile, BareView } from './bare';
import type { BareStyle, TileText } from './bareProps';
import { fitsOnLine, fitTexts } from './fitTexts';
import type { Box, Look, Scale } from './look';

const LINES = [
  { part: 'title', onScreen: 11, onPaper: 13 },
  { part: 'detail', onScreen: 10, onPaper: 11 },
  { part: 'note', onScreen: 9, onPaper: 10 },
  { part: 'time', onScreen: 9, onPaper: 9 },
] as const;

/** A longer name is cut, and a tap shows the rest. */
const SMALLEST_TYPE = 8.5;
const CORNER_ICON = 10;
const MIDDLE_ICON = 15;
/** A lower tile has one line, beside its icons. */
const TWO_LINES = 27;
/** A lower tile has no room for icons above two lines. */
const ICONS_ABOVE = TWO_LINES + CORNER_ICON;

export const paintOf = (theme: Theme, { color, wash, ink }: Look): { ground: string | undefined; ink: string } => ({
  ground: color ?? (wash && theme.wash[wash]),
  ink: color ? inkOn(color) : theme.ink[ink ?? wash ?? 'plain'],
});

const onOneLine = ({ title, detail, icon }: Look, width: number): Look => {
  const both = [title, detail].filter(Boolean).join(' · ');
  return { icon, title: fitsOnLine(both, SMALLEST_TYPE, width) ? both : title };
};

type Props = {
  look: Look & { time?: string };
  box: Box;
  scale: Scale;
  icons?: readonly IconName[];
  /** Its words run upwards, as on a book's spine. */
  isTurned?: boolean;
};

/** A look in its box. The platform sets the words, because SVG text neither wraps nor joins Arabic letters on phones. */
export const Tile = ({ look: whole, box, scale, icons = [], isTurned }: Props): ReactElement => {
  const { ground, ink } = paintOf(useTheme(), whole);
  const { isPrinted, line, text: zoom } = scale;
  const [across, down] = isTurned ? [box.height, box.width] : [box.width, box.height];
  const isLow = !isPrinted && down < TWO_LINES * zoom;
  const areIconsBeside = isTurned || (!isPrinted && down < ICONS_ABOVE * zoom);
  const paddingRight = (areIconsBeside ? icons.length * CORNER_ICON * zoom : 0) + 1;
  const paddingTop = !areIconsBeside && icons.length > 0 ? CORNER_ICON : 0;
  const width = across / line - paddingRight - 2;
  const look: Props['look'] = isLow ? onOneLine(whole, width) : whole;
  const parts = LINES.filter(({ part }) => look[part] && !(isTurned && part === 'note'));
  const fitted = fitTexts(
    parts.map(({ part, onScreen, onPaper }) => ({
      text: look[part]!,
      size: isPrinted ? (look.color ? onPaper : Math.min(onPaper, 11)) : onScreen * zoom,
    })),
    { width, height: down / line - paddingTop - (look.icon ? MIDDLE_ICON : 0) - 2 },
    isPrinted ? 0 : SMALLEST_TYPE,
  );
  const boldPart = isPrinted ? look.color && 'title' : 'detail';
  const texts: TileText[] = [];
  fitted.forEach(({ size, lines, isWhole }, i) => {
    const { part } = parts[i]!;
    const text = { text: look[part]!, size: size * line, isBold: part === boldPart, isWhole };
    if (lines > 0) texts.push(isPrinted ? text : { ...text, lines });
  });
  const [left, top] = [box.x + (box.width - across) / 2, box.y + (box.height - down) / 2];
  const style: BareStyle = { left, top, width: across, height: down, backgroundColor: ground };
  if (icons.length > 0) Object.assign(style, { paddingTop, paddingRight });
  return (
    <BareTile style={style} ink={ink} texts={texts} isTurned={isTurned}>
      {look.icon && (
        <BareView kind={styles.middleIcon}>
          <Icon name={look.icon} size={MIDDLE_ICON} color={ink} />
        </BareView>
      )}
      {icons.length > 0 && (
        <BareView kind={styles.icons}>
          {icons.map((name) => (
            <Icon key={name} name={name} size={CORNER_ICON * zoom} color={ink} />
          ))}
        </BareView>
      )}
    </BareTile>
  );
};

const styles = StyleSheet.create({
  middleIcon: { alignItems: 'center' },
  icons: { position: 'absolute', top: 2, right: 2, flexDirection: 'row' },
});
