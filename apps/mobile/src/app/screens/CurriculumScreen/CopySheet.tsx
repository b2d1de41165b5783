import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { coursesToCopy } from '../../../usecases/records/copyCurriculum';
import { PickerField } from '../../components/PickerField';
import { Sheet } from '../../components/Sheet';
import { Words } from '../../components/Words';
import { Fold } from '../../forms/Fold';
import { useAttempt } from '../../forms/useAttempt';
import { planCopies, type Successors } from '../../records/copying';
import { findById } from '../../records/findById';
import { choicesOf } from '../../records/PickOrName';
import { RecordChips } from '../../records/RecordChips';
import { SuccessorFields } from '../../records/SuccessorFields';
import { classesToCopy } from '../../records/workload';
import { useSchoolData, useServices } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';

/** Starts on a copy from this class or, if it has nothing of its own, to it. */
export const CopySheet = ({ classId, onClose }: { classId: string; onClose: () => void }): ReactElement => {
  const { t } = useTranslation();
  const { records } = useServices();
  const data = useSchoolData();
  const { attempt, busy, error } = useAttempt();
  const models = classesToCopy(data);
  const [from, setFrom] = useState((findById(models, classId) ?? models[0])?.id ?? '');
  const [chosen, setChosen] = useState(from === classId ? [] : [classId]);
  const [successors, setSuccessors] = useState<Record<string, Successors>>({});
  const [isRefused, setIsRefused] = useState(false);

  const others = data.classes.filter(({ id }) => id !== from);
  const targets = others
    .filter(({ id }) => chosen.includes(id))
    .map(({ id, name }) => ({
      id,
      name,
      courses: coursesToCopy(data.requirements, from, id),
      successors: successors[id],
    }));
  const faults = isRefused ? planCopies(data, from, targets, records.newId).faults : undefined;

  const copy = async (): Promise<void> => {
    const copying = planCopies(data, from, targets, records.newId);
    if (targets.length === 0 || copying.faults.size > 0) setIsRefused(true);
    else if (await attempt(() => records.saveMany(copying.changes))) onClose();
  };

  return (
    <Sheet
      title={t('curriculum.copyTitle')}
      onSave={copy}
      saveLabel={t('curriculum.copyAction')}
      hasChanges={Object.keys(successors).length > 0}
      {...{ onClose, busy, error }}
    >
      <PickerField searches label={t('curriculum.from')} choices={choicesOf(models)} value={from} onChange={setFrom} />
      <RecordChips
        label={t('curriculum.to')}
        hint={t('curriculum.copyHint')}
        records={others}
        chosen={chosen}
        onChange={setChosen}
        error={isRefused && targets.length === 0 ? t('faults.choose') : undefined}
      />
      {targets.map((target) => (
        <View key={target.id} role="group" aria-label={target.name}>
          <Fold
            title={t('curriculum.teachersOf', { name: target.name })}
            summary={t('curriculum.courseCount', { count: target.courses.length })}
            needsAttention={faults ? faults.has(target.id) : target.id === chosen[0]}
          >
            {target.courses.length === 0 && <Words tone="muted">{t('curriculum.nothingToCopy')}</Words>}
            <SuccessorFields
              courses={target.courses}
              value={target.successors ?? {}}
              onChange={(next) => setSuccessors({ ...successors, [target.id]: next })}
              fault={faults?.get(target.id)}
            />
          </Fold>
        </View>
      ))}
    </Sheet>
  );
};
