import type { SchoolClass } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { SearchList } from '../../components/SearchList';
import { Sheet } from '../../components/Sheet';
import { useAttempt } from '../../forms/useAttempt';
import { copyCurriculum } from '../../records/copyCurriculum';
import { workloadOf } from '../../records/workload';
import { useSchoolData, useServices } from '../../stores';

type Props = { classId: string; models: readonly SchoolClass[]; onClose: () => void };

const nameOf = ({ name }: SchoolClass): string => name;

export const CopySheet = ({ classId, models, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { records } = useServices();
  const { requirements } = useSchoolData();
  const { attempt, error } = useAttempt();
  const copy = async (from: string): Promise<void> => {
    const copies = copyCurriculum(requirements, { from, to: classId, newId: records.newId });
    if (await attempt(() => records.saveMany(copies))) onClose();
  };
  return (
    <Sheet title={t('curriculum.copyFrom')} layout="tall" error={error} onClose={onClose}>
      <SearchList
        items={models}
        textOf={nameOf}
        renderRow={({ id, name }) => (
          <ListRow
            title={name}
            value={t('common.hours', { count: workloadOf(requirements).ofClass(id) })}
            onPress={() => copy(id)}
          />
        )}
      />
    </Sheet>
  );
};
