import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../styles/theme';
import { Tappable } from './Tappable';
import { Words } from './Words';

type Props<Value> = {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export const UnderlinedTabs = <Value extends string>({ tabs, value, onChange }: Props<Value>): ReactElement => {
  const { line } = useTheme();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => {
        const isChosen = tab.value === value;
        return (
          <Tappable
            key={tab.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, { borderColor: isChosen ? line.focus : line.hairline }]}
          >
            <Words tone={isChosen ? 'plain' : 'muted'} centered numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {tab.label}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4, borderBottomWidth: 2 },
});
