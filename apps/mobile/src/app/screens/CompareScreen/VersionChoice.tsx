import type { TimetableVersion } from '@school-timetable/timetable';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useVersions } from '../../stores';
import { MARGIN } from '../../styles/metrics';
import { VersionRow } from '../VersionsScreen/VersionRow';

type Props = { label: string; version: TimetableVersion; onChoose: (id: string) => void };

export const VersionChoice = ({ label, version, onChoose }: Props): ReactElement => {
  const versions = useVersions();
  const [isChoosing, setChoosing] = useState(false);
  const choose = (id: string): void => {
    setChoosing(false);
    onChoose(id);
  };
  return (
    <>
      <Tappable aria-label={`${label}: ${version.name}`} onPress={() => setChoosing(true)} style={styles.choice}>
        <Words size="hint" tone="muted">
          {label}
        </Words>
        <View style={styles.name}>
          <Words bold numberOfLines={1} style={styles.shrinks}>
            {version.name}
          </Words>
          <Icon name="down" size={16} tone="muted" />
        </View>
      </Tappable>
      {isChoosing && (
        <Sheet title={label} layout="rows" onClose={() => setChoosing(false)}>
          {versions.map((each) => (
            <VersionRow key={each.id} version={each} onPress={() => choose(each.id)} />
          ))}
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  choice: { flex: 1, paddingLeft: MARGIN, paddingRight: 8, paddingVertical: 8 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinks: { flexShrink: 1 },
});
