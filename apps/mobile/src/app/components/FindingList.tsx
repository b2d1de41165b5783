import type { Finding } from '@school-timetable/wording';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Follow } from '../navigation/useFollow';
import { MARGIN } from '../styles/metrics';
import { type Tone, useTheme } from '../styles/theme';
import { useTranslation } from '../translations/useTranslation';
import { FindingRow } from './FindingRow';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { LongList } from './LongList';
import { SectionTitle } from './SectionTitle';
import { Tappable } from './Tappable';
import { Words } from './Words';

export type FindingGroup = {
  title: string;
  tone: Tone;
  /** Each is put into words only when it scrolls into sight. */
  findings: (() => Finding)[];
  /** Shown in place of the number of findings. */
  count?: number;
  /** How many show until the user asks for more. Without it, the group starts folded. */
  shownAtFirst?: number;
  /** Sets this group and those after it apart. */
  section?: string;
  /** Under the section's title. */
  lead?: ReactElement;
  /** Its findings are no faults, so having none earns no tick. */
  isList?: boolean;
};

export const findingsOf = <Item,>(items: readonly Item[], word: (item: Item) => Finding): FindingGroup['findings'] =>
  items.map((item) => () => word(item));

type HeadingProps = { group: FindingGroup; isOpen: boolean; onPress: () => void };

const GroupHeading = ({ group, isOpen, onPress }: HeadingProps): ReactElement => {
  const { title, findings, isList } = group;
  const count = group.count ?? findings.length;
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
      <Icon
        name={isEmpty ? (isList ? 'minus' : 'check') : isOpen ? 'up' : 'down'}
        size={16}
        tone={isEmpty && !isList ? 'accent' : 'muted'}
      />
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

type Props = { groups: FindingGroup[]; header?: ReactElement; onFollow?: Follow };

type Row = {
  key: string;
  group: FindingGroup;
  kind: 'heading' | 'finding' | 'more';
  shown?: number;
  word?: () => Finding;
};

const rowsOf = (group: FindingGroup, isOpen: boolean | undefined): Row[] => {
  const { title, findings, shownAtFirst = 0 } = group;
  const limit = isOpen === undefined ? shownAtFirst : isOpen ? Infinity : 0;
  // A button for one more finding would take the room of that finding.
  const shown = limit > 0 && findings.length <= limit + 1 ? findings.length : limit;
  return [
    { key: title, group, kind: 'heading', shown },
    ...findings.slice(0, shown).map((word, i): Row => ({ key: `${title} ${i}`, group, kind: 'finding', word })),
    ...(shown > 0 && shown < findings.length ? [{ key: `${title} more`, group, kind: 'more', shown } as const] : []),
  ];
};

type LineProps = Omit<Row, 'key'> & { onFollow?: Follow; onFold: (title: string, isOpen: boolean) => void };

const LineOfRow = ({ group, kind, shown = 0, word, onFollow, onFold }: LineProps): ReactElement => {
  const { t } = useTranslation();
  if (word) return <FindingRow finding={word()} onFollow={onFollow} />;
  if (kind === 'more') {
    const title = t('report.more', { count: group.findings.length - shown });
    return <ListRow tone="accent" title={title} onPress={() => onFold(group.title, true)} />;
  }
  return (
    <>
      {!!group.section && <SectionTitle>{group.section}</SectionTitle>}
      {group.lead}
      <GroupHeading group={group} isOpen={shown > 0} onPress={() => onFold(group.title, shown === 0)} />
    </>
  );
};

const Line = memo(LineOfRow);

/** Findings under headings that fold. Give it a parent of bounded height. */
export const FindingList = ({ groups, header, onFollow }: Props): ReactElement => {
  const [opened, setOpened] = useState<Record<string, boolean>>({});
  const fold = (title: string, isOpen: boolean): void => setOpened((were) => ({ ...were, [title]: isOpen }));
  return (
    <LongList
      items={groups.flatMap((group) => rowsOf(group, opened[group.title]))}
      header={header}
      keyOf={({ key }) => key}
      renderRow={({ group, kind, shown, word }) => <Line {...{ group, kind, shown, word, onFollow }} onFold={fold} />}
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
