// A grid has hundreds of boxes and texts, and react-native-web takes longer over each than the browser does to draw it.
import { cachedByIdentity } from '@school-timetable/timetable';
import { type CSSProperties, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { cssOf } from '../../../web/styles';
import type { BareButtonProps, BareProps, BareTextProps } from './bareProps';

const base = StyleSheet.create({
  any$raw: { boxSizing: 'border-box', margin: 0, padding: 0, border: '0 solid', background: 'none' },
  view$raw: { display: 'flex', flexDirection: 'column', contain: 'layout size', cursor: 'inherit' },
  button: { cursor: 'pointer', touchAction: 'manipulation', userSelect: 'none' },
  text$raw: { font: '14px System', whiteSpace: 'pre-wrap', wordWrap: 'break-word' },
  clamped: { display: '-webkit-box', WebkitBoxOrient: 'vertical', overflow: 'clip', textOverflow: 'ellipsis' },
  oneLine: { whiteSpace: 'nowrap', overflow: 'clip', textOverflow: 'ellipsis' },
} as Record<string, object>);

const classWith = (...styles: (object | undefined)[]): ((kind: object) => string) =>
  cachedByIdentity((kind: object) => cssOf([base.any$raw!, ...(styles as object[]), kind])[0]);

const viewClass = classWith(base.view$raw);
const buttonClass = classWith(base.view$raw, base.button);
const wholeTextClass = classWith(base.text$raw);
const oneLineClass = classWith(base.text$raw, base.oneLine);
const clampedClass = classWith(base.text$raw, base.clamped);

export const BareView = ({ kind, style, label, children }: BareProps): ReactElement => (
  <div role={label && 'img'} aria-label={label} className={viewClass(kind)} style={style}>
    {children}
  </div>
);

export const BareText = ({ kind, style, label, lines, children }: BareTextProps): ReactElement => {
  const classOf = !lines ? wholeTextClass : lines === 1 ? oneLineClass : clampedClass;
  const css: CSSProperties = { ...style, lineHeight: style.lineHeight && `${style.lineHeight}px` };
  if (classOf === clampedClass) css.WebkitLineClamp = lines;
  return (
    <div dir="auto" role={label && 'img'} aria-label={label} className={classOf(kind)} style={css}>
      {children}
    </div>
  );
};

export const BareButton = ({ kind, style, label, pressedColor, onPress, children }: BareButtonProps): ReactElement => {
  const [isPressed, setPressed] = useState(false);
  const release = (): void => setPressed(false);
  return (
    <button
      type="button"
      aria-label={label}
      className={buttonClass(kind)}
      style={isPressed ? { ...style, backgroundColor: pressedColor } : style}
      onClick={onPress}
      onPointerDown={() => setPressed(true)}
      onPointerUp={release}
      onPointerLeave={release}
    >
      {children}
    </button>
  );
};
