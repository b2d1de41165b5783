// Texts and controls are most of a screen, and react-native-web gives each a dozen hooks or more that go unused here.
import { type MouseEvent, type ReactElement, type ReactNode, useState } from 'react';
import { type AccessibilityProps, StyleSheet } from 'react-native';

import { cssOf } from '../../web/styles';

const BOX = { boxSizing: 'border-box', margin: 0, padding: 0, border: '0 solid', position: 'relative' };

const base = StyleSheet.create({
  text$raw: { ...BOX, font: '14px System', whiteSpace: 'pre-wrap', wordWrap: 'break-word' },
  oneLine: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap', wordWrap: 'normal' },
  clamped: { maxWidth: '100%', overflow: 'clip', display: '-webkit-box', WebkitBoxOrient: 'vertical' },
  control$raw: {
    ...BOX,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignItems: 'stretch',
    zIndex: 0,
    backgroundColor: 'transparent',
    cursor: 'pointer',
    touchAction: 'manipulation',
  },
  disabled: { pointerEvents: 'none' },
} as Record<string, object>);

type Shared = Pick<AccessibilityProps, 'role' | 'aria-live'> & { children?: ReactNode };

type TextProps = Shared & { style: unknown; numberOfLines?: number };

export const LightText = ({ style, numberOfLines: lines, role, children, ...aria }: TextProps): ReactElement => {
  const cut = lines === 1 ? base.oneLine : !!lines && [base.clamped, { WebkitLineClamp: lines }];
  const [className, css] = cssOf([base.text$raw, cut, style]);
  const Tag = role === 'heading' ? 'h1' : 'div';
  return (
    <Tag dir="auto" role={role} aria-live={aria['aria-live'] as 'polite'} className={className} style={css}>
      {children}
    </Tag>
  );
};

type PressableProps = Shared & {
  style: (state: { pressed: boolean }) => unknown;
  disabled?: boolean;
  onPress: () => void;
};

export const LightPressable = ({ style, disabled, onPress, ...rest }: PressableProps): ReactElement => {
  const [pressed, setPressed] = useState(false);
  const [className, css] = cssOf([base.control$raw, disabled && base.disabled, style({ pressed })]);
  const release = (): void => setPressed(false);
  const press = (event: MouseEvent): void => {
    event.stopPropagation();
    onPress();
  };
  return (
    <button
      {...(rest as object)}
      type="button"
      disabled={disabled}
      aria-disabled={disabled || undefined}
      className={className}
      style={css}
      onClick={press}
      onPointerDown={() => setPressed(true)}
      onPointerUp={release}
      onPointerLeave={release}
    />
  );
};
