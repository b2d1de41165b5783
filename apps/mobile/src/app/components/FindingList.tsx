import type { Finding } from '@school-timetable/wording';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Follow } from '../navigation/useFollow';
import { MARGIN } from '../styles/metrics';
import { type Tone, useTheme } from '../styles/theme';
import { FindingRow } from './FindingRow';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

export type FindingGroup = {
  title: string;
  tone: Tone;
  /** Each is put into words only when it scrolls into sight. */
  findings: (() => Finding)[];
  /** Shown in place of the number of findings. */
  count?: number;
  startsOpen?: boolean;
};

export const findingsOf = <Item,>(items: readonly Item[], word: (item: Item) => Finding): FindingGroup['findings'] =>
  items.map((item) => () => word(item));

type HeadingProps = { group: FindingGroup; isOpen: boolean; onPress: () => void };

const GroupHeading = ({ group, isOpen, onPress }: HeadingProps): ReactElement => {
  const { title, findings, count = findings.length } = group;
  const isEmpty = findings.length === 0;
  const tone = isEmpty ? 'muted' : group.tone;
  const frame = {
    'aria-label': `${title}: ${count}`,
    style: [styles.heading, { borderColor: useTheme().line.hairline }],
  };
  const content = (
    <>
      <Words bold={!isEmpty} tone={tone} style={styles.title}>
        {title}
      </Words>
      <Words bold={!isEmpty} tone={tone}>
        {count}
      </Words>
      <Icon name={isEmpty ? 'check' : isOpen ? 'up' : 'down'} size={16} tone={isEmpty ? 'accent' : 'muted'} />
    </>
  );
  return isEmpty ? (
    <View accessible {...frame}>
      {content}
    </View>
  ) : (
    <Tappable aria-expanded={isOpen} onPress={onPress} {...frame}>
      {content}
    </Tappable>
  );
};

type Props = { groups: FindingGroup[]; header?: ReactElement; onFollow: Follow };

/** Findings under headings that fold. Give it a parent of bounded height. */
export const FindingList = ({ groups, header, onFollow }: Props): ReactElement => {
  const [opened, setOpened] = useState<Record<string, boolean>>({});
  const isOpen = ({ title, startsOpen = false }: FindingGroup): boolean => opened[title] ?? startsOpen;
  const rows = groups.flatMap((group) =>
    [null, ...(isOpen(group) ? group.findings : [])].map((word, i) => ({ key: `${group.title} ${i}`, group, word })),
  );
  return (
    <FlatList
      data={rows}
      ListHeaderComponent={header}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={3}
      renderItem={({ item: { group, word } }) =>
        word ? (
          <FindingRow finding={word()} onFollow={onFollow} />
        ) : (
          <GroupHeading
            group={group}
            isOpen={isOpen(group)}
            onPress={() => setOpened({ ...opened, [group.title]: !isOpen(group) })}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 50,
    paddingHorizontal: MARGIN,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1 },
});
