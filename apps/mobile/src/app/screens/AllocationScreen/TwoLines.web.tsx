import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { cssOf } from '../../../web/styles';
import type { TwoLinesProps } from './TwoLines';

/** A browser centres a button's lines by itself, and the first needs no element of its own. */
export const TwoLines = ({ label, kinds, first, second, onPress }: TwoLinesProps): ReactElement => (
  <button aria-label={label} className={`spot ${cssOf([styles.box$raw, kinds.box, kinds.first])[0]}`} onClick={onPress}>
    {first}
    {!!second && <div className={cssOf([styles.second$raw, kinds.second])[0]}>{second}</div>}
  </button>
);

const styles = StyleSheet.create({
  box$raw: {
    flex: 'none',
    margin: 0,
    padding: 0,
    border: '0 solid',
    background: 'none',
    font: '14px System',
    whiteSpace: 'nowrap',
    cursor: 'pointer',
    touchAction: 'manipulation',
  },
  second$raw: { fontWeight: 'normal', overflow: 'clip', textOverflow: 'ellipsis', unicodeBidi: 'plaintext' },
} as Record<string, object>);
