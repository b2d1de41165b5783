import type { ReactElement } from 'react';

import { useTheme } from '../../styles/theme';
import { takesPress } from '../doubleTap';
import { BareButton, BareView } from './bare';
import type { BareProps } from './bareProps';

type Props = BareProps & { label: string; onPress?: () => void };

/** A cell or a heading: named for screen readers, and a button that takes quick taps when it has something to do. */
export const GridSpot = ({ onPress, ...spot }: Props): ReactElement => {
  const veil = `${useTheme().ink.plain}22`;
  return onPress ? (
    <BareButton {...spot} pressedColor={veil} onPress={() => takesPress('grid') && onPress()} />
  ) : (
    <BareView {...spot} />
  );
};
