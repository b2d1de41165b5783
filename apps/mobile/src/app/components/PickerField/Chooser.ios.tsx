import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Words } from '../Words';
import type { ChooserProps } from './choices';
import { PlatformPicker } from './PlatformPicker';

/** The wheel is as tall as five fields, so it unfolds from a row. */
export const Chooser = (props: ChooserProps): ReactElement => {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const chosen = props.choices.find((choice) => choice.value === props.value)?.label;
  const toggle = (): void => {
    Keyboard.dismiss();
    setIsUnfolded(!isUnfolded);
  };
  return (
    <>
      <Tappable
        aria-label={props.label}
        aria-valuetext={chosen}
        aria-expanded={isUnfolded}
        onPress={toggle}
        style={styles.row}
      >
        <Words style={styles.chosen}>{chosen}</Words>
        <Icon name={isUnfolded ? 'up' : 'down'} size={16} tone="muted" />
      </Tappable>
      {isUnfolded && <PlatformPicker {...props} />}
    </>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, chosen: { flex: 1 } });
