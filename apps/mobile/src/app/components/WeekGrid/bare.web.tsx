// A grid has hundreds of boxes and texts, and react-native-web takes longer over each than the browser does to draw it.
import { cachedByIdentity } from '@school-timetable/timetable';
import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { cssOf } from '../../../web/styles';
import type { BareButtonProps, BareTextProps, BareTileProps, BareViewProps, Clamp } from './bareProps';
import { LINE_HEIGHT } from './fitTexts';

const BOX = { boxSizing: 'border-box', margin: 0, padding: 0, border: '0 solid', background: 'none' };
const VIEW = { ...BOX, display: 'flex', flexDirection: 'column' };
const TEXT = { ...BOX, font: '14px System', whiteSpace: 'pre-wrap', wordWrap: 'break-word', alignContent: 'center' };
const CUT = { overflow: 'clip', textOverflow: 'ellipsis' };

/** A raw style is one class, where any other is a class for each of its entries. */
const base = StyleSheet.create({
  view$raw: VIEW,
  button$raw: { ...VIEW, cursor: 'pointer', touchAction: 'manipulation', userSelect: 'none' },
  text$raw: TEXT,
  tile$raw: {
    ...TEXT,
    font: `500 14px/${LINE_HEIGHT} System`,
    position: 'absolute',
    padding: '0 1px',
    textAlign: 'center',
  },
  sealed: { contain: 'strict' },
  turned: { transform: 'rotate(-90deg)' },
  plain: {},
  bold: { fontWeight: '700' },
  whole: { unicodeBidi: 'plaintext' },
  clamped: { ...CUT, display: '-webkit-box', WebkitBoxOrient: 'vertical' },
  oneLine: { ...CUT, whiteSpace: 'nowrap' },
} as Record<string, object>);

const classWith = (...styles: (object | undefined)[]): ((kind: object) => string) =>
  cachedByIdentity((kind: object) => cssOf([...styles, kind])[0]);

type Cut = 'whole' | 'oneLine' | 'clamped';

const cutOf = ({ lines, isWhole }: Clamp): Cut => (isWhole || !lines ? 'whole' : lines === 1 ? 'oneLine' : 'clamped');

const classesByCut = (...styles: (object | undefined)[]): Record<Cut, (kind: object) => string> => ({
  whole: classWith(...styles, base.whole),
  oneLine: classWith(...styles, base.oneLine),
  clamped: classWith(...styles, base.clamped),
});

const viewClass = classWith(base.view$raw);
const sealedClass = classWith(base.view$raw, base.sealed);
const buttonClass = classWith(base.button$raw);
const textClass = classesByCut(base.text$raw);
const tileClass = classWith(base.tile$raw);
const tileTextClass = classesByCut();

export const BareView = ({ kind, style, label, isHidden, isSealed, children }: BareViewProps): ReactElement => (
  <div
    role={label && 'img'}
    aria-label={label}
    aria-hidden={isHidden}
    className={(isSealed ? sealedClass : viewClass)(kind)}
    style={style}
  >
    {children}
  </div>
);

export const BareText = (props: BareTextProps): ReactElement => {
  const { kind, style, label, lines, children } = props;
  const cut = cutOf(props);
  const css: CSSProperties = { ...style };
  if (style?.lineHeight) css.lineHeight = `${style.lineHeight}px`;
  if (cut === 'clamped') css.WebkitLineClamp = lines;
  return (
    <div
      dir={cut === 'whole' ? undefined : 'auto'}
      role={label && 'img'}
      aria-label={label}
      className={textClass[cut](kind)}
      style={css}
    >
      {children}
    </div>
  );
};

/** index.html veils it while it is pressed. */
export const BareButton = ({ kind, style, label, onPress, children }: BareButtonProps): ReactElement => (
  <button type="button" aria-label={label} className={`spot ${buttonClass(kind)}`} style={style} onClick={onPress}>
    {children}
  </button>
);

/** The texts inherit all that they can from the tile, since a style of its own doubles the cost of each. */
export const BareTile = ({ style, ink, texts, isTurned, children }: BareTileProps): ReactElement => {
  const fontSize = texts[0]?.size;
  return (
    <div className={tileClass(isTurned ? base.turned! : base.plain!)} style={{ ...style, color: ink, fontSize }}>
      {children}
      {texts.map((line, i) => {
        const cut = cutOf(line);
        const css: CSSProperties = {};
        if (line.size !== fontSize) css.fontSize = line.size;
        if (cut === 'clamped') css.WebkitLineClamp = line.lines;
        const className = tileTextClass[cut](line.isBold ? base.bold! : base.plain!);
        return (
          <div key={i} dir={cut === 'whole' ? undefined : 'auto'} className={className} style={css}>
            {line.text}
          </div>
        );
      })}
    </div>
  );
};
