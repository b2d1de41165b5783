import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Words } from '../Words';
import type { ChooserProps } from './choices';

type Props = ChooserProps & { children: (fold: () => void) => ReactNode };

/** A row that shows the choice, and unfolds a chooser too tall to stay in sight. */
export const Unfolding = ({ label, choices, value, children }: Props): ReactElement => {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const chosen = choices.find((choice) => choice.value === value)?.label;
  const toggle = (): void => {
    Keyboard.dismiss();
    setIsUnfolded(!isUnfolded);
  };
  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={chosen}
        aria-expanded={isUnfolded}
        onPress={toggle}
        style={styles.row}
      >
        <Words style={styles.chosen}>{chosen}</Words>
        <Icon name={isUnfolded ? 'up' : 'down'} size={16} tone="muted" />
      </Tappable>
      {isUnfolded && children(toggle)}
    </>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, chosen: { flex: 1 } });
