import type { TimetableVersion } from '@school-timetable/timetable';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { confirm } from '../../components/confirm';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useAttempt } from '../../forms/useAttempt';
import { useRoutes } from '../../navigation/routes';
import { SyncNotice } from '../../records/SyncNotice';
import { useActiveVersion, useServices, useVersions } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import { RenameSheet } from './RenameSheet';

export const VersionMenu = ({ version, onClose }: { version: TimetableVersion; onClose: () => void }): ReactElement => {
  const { t } = useTranslation();
  const { versions } = useServices();
  const { attempt, error } = useAttempt();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, name, status } = version;
  const navigation = useRoutes();
  const active = useActiveVersion();
  const isActive = active?.id === id;
  const other = useVersions().find((each) => (isActive ? each.id !== id : each.id === active?.id));
  const isLocked = status === 'locked';

  const run = async (action: (id: string) => Promise<unknown>): Promise<void> => {
    if (await attempt(() => action(id))) onClose();
  };
  const show = (): void => {
    onClose();
    navigation.navigate('Timetable', { versionId: id });
  };
  /** What changes on the way to the active version. */
  const compareWith = (otherId: string): void => {
    onClose();
    navigation.navigate('Compare', { versionIds: isActive ? [otherId, id] : [id, otherId] });
  };
  const remove = async (): Promise<void> => {
    const question = { title: t('versions.deleteTitle', { name }), message: t('versions.deleteHint') };
    if (await confirm({ ...question, action: t('common.delete'), destructive: true })) await run(versions.remove);
  };

  return (
    <Sheet title={name} layout="rows" error={error} onClose={onClose}>
      <SyncNotice type="version" id={id} />
      {isLocked && <Banner icon="lock" message={t('versions.lockedHint')} />}
      <ListRow icon="timetable" title={t('versions.open')} onPress={show} />
      {other && (
        <ListRow
          icon="swap"
          title={t('versions.compareWith', { name: other.name })}
          onPress={() => compareWith(other.id)}
        />
      )}
      <ListRow
        icon="check"
        title={t('versions.setActive')}
        disabled={isActive}
        onPress={() => run(versions.setActive)}
      />
      <ListRow icon="copy" title={t('versions.duplicate')} onPress={() => run(versions.duplicate)} />
      <ListRow icon="edit" title={t('versions.rename')} disabled={isLocked} onPress={() => setIsRenaming(true)} />
      <ListRow icon="delete" tone="danger" title={t('common.delete')} disabled={isLocked} onPress={remove} />
      {isRenaming && <RenameSheet version={version} onClose={onClose} />}
    </Sheet>
  );
};
