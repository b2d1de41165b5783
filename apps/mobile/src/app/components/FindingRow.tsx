import type { Finding } from '@school-timetable/wording';
import type { ReactElement } from 'react';

import type { Follow } from '../navigation/useFollow';
import { ListRow } from './ListRow';

type Props = { finding: Finding; onFollow?: Follow };

/** What is wrong, why, and what to change. A tap leads to its place. */
export const FindingRow = ({ finding, onFollow }: Props): ReactElement => {
  const { text, cause, advice, leadsTo } = finding;
  return (
    <ListRow
      title={text}
      detail={cause}
      remark={advice ? { text: advice, tone: 'accent', icon: 'edit' } : undefined}
      leadsOn={!!leadsTo && !!onFollow}
      onPress={leadsTo && onFollow ? () => onFollow(leadsTo, finding) : undefined}
    />
  );
};
