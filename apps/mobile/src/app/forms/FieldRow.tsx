import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Short fields side by side, in equal parts. */
export const FieldRow = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={styles.row}>
    {Children.toArray(children).map((field, i) => (
      <View key={i} style={styles.part}>
        {field}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 16 }, part: { flex: 1 } });
