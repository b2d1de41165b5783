import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../components/ActionButton';
import { useSchoolData } from '../stores';
import { roomTypesOf } from './roomTypes';

/** The room types in use, to tap, since a room and a subject only match when they spell theirs alike. */
export const RoomTypeHints = ({ onChoose }: { onChoose: (type: string) => void }): ReactElement | null => {
  const { rooms, subjects } = useSchoolData();
  const types = roomTypesOf(rooms, subjects);
  if (types.length === 0) return null;
  return (
    <View style={styles.types}>
      {types.map((type) => (
        <ActionButton key={type} tone="muted" label={type} onPress={() => onChoose(type)} style={styles.type} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  types: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: -6 },
  type: { maxWidth: '100%' },
});
