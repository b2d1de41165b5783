import type { ReactElement } from 'react';

import { takesPress } from '../doubleTap';
import { BareButton, BareView } from './bare';
import type { BareProps } from './bareProps';

type Props = BareProps & { label: string; onPress?: () => void };

/** A cell or a heading: named for screen readers, and a button that takes quick taps when it has something to do. */
export const GridSpot = ({ onPress, ...spot }: Props): ReactElement =>
  onPress ? <BareButton {...spot} onPress={() => takesPress('grid') && onPress()} /> : <BareView {...spot} />;
