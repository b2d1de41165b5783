import type { Outcome, Plan, Remark } from '@school-timetable/exchange';
import { LIST_OF, type RecordType } from '@school-timetable/timetable';
import { isolateName } from '@school-timetable/wording';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { Exchange } from '../../../repositories/files';
import { ListRow } from '../../components/ListRow';
import { LongList } from '../../components/LongList';
import { SectionTitle } from '../../components/SectionTitle';
import { currentLanguage } from '../../translations/i18n';
import { useTranslation } from '../../translations/useTranslation';
import { ChangesSheet } from './ChangesSheet';

type Props = { exchange: Exchange; plan: Plan; schoolName: string; children: ReactNode };

/** A line is worded only when it is in sight, since every row of a sheet may be bad. */
type Line = () => ReactElement;

const MOST_BLOCKERS = 20;

/** The faults, or else what will be added and changed. `children` stand above. */
export const Preview = ({ exchange, plan: { faults, notes, outcome }, schoolName, children }: Props): ReactElement => {
  const { t } = useTranslation();
  const language = currentLanguage();
  const [opened, setOpened] = useState<RecordType>();

  const section = (title: string, lines: Line[]): Line[] =>
    lines.length > 0 ? [() => <SectionTitle>{title}</SectionTitle>, ...lines] : [];
  const remarks = (list: Remark[], isFault: boolean): Line[] =>
    list.map((remark) => () => (
      <ListRow icon={isFault ? 'warning' : 'info'} title={exchange.describeRemark(language, remark)} />
    ));

  const changeLines = ({ school, changes, newVersions }: Outcome): Line[] => {
    const lines: Line[] = [];
    if (school && school.name !== schoolName) {
      lines.push(() => <ListRow icon="edit" title={t('importing.renamed', { name: isolateName(school.name) })} />);
    }
    if (school)
      lines.push(() => (
        <ListRow
          icon="week"
          title={t('importing.week', { name: school.name })}
          detail={exchange.describeWeek(language, school)}
        />
      ));
    for (const type of Object.keys(LIST_OF) as RecordType[]) {
      const changed = changes[type].filter(({ before }) => before).length;
      const added = changes[type].length - changed;
      const counts = [
        added > 0 && t('importing.added', { number: added }),
        changed > 0 && t('importing.changed', { number: changed }),
      ];
      if (added + changed === 0) continue;
      lines.push(() => (
        <ListRow
          icon={type === 'requirement' ? 'timetable' : type}
          title={t(`importing.types.${type}`)}
          value={counts.filter(Boolean).join(', ')}
          leadsOn
          onPress={() => setOpened(type)}
        />
      ));
    }
    if (newVersions.length > 0) {
      const names = newVersions.map(({ name }) => name).join(', ');
      lines.push(() => (
        <ListRow
          icon="versions"
          title={t('sections.Versions')}
          detail={names}
          value={t('importing.added', { number: newVersions.length })}
        />
      ));
    }
    return lines;
  };
  const blockers = outcome ? exchange.describeBlockers(language, outcome, MOST_BLOCKERS) : [];

  const lines = [
    ...section(t('importing.toPutRight'), remarks(faults, true)),
    ...section(t(faults.length > 0 ? 'importing.otherRows' : 'importing.changes'), outcome ? changeLines(outcome) : []),
    ...section(
      t('importing.blockers'),
      blockers.map((text) => () => <ListRow icon="warning" title={text} />),
    ),
    ...section(t('importing.notes'), remarks(notes, false)),
  ];
  return (
    <>
      <LongList
        items={lines}
        keyOf={(_, place) => String(place)}
        renderRow={(line) => line()}
        header={<>{children}</>}
      />
      {outcome && opened && (
        <ChangesSheet exchange={exchange} outcome={outcome} type={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
};
