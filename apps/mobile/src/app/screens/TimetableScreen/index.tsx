import { useFocusEffect } from '@react-navigation/native';
import type { TimetableVersion } from '@school-timetable/timetable';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { createEditor, type Editor } from '../../../usecases/editor/createEditor';
import { Page } from '../../components/Page';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useActiveVersion, useServices, useVersions } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import { NoTimetable } from '../VersionsScreen/NoTimetable';
import { EditorScope } from './editorContext';
import { LostVersions } from './Notices';
import { Workspace } from './Workspace';

type Params = Routes['Timetable'];

const arrive = (editor: Editor, { view, cell, note, sheet }: Params = {}): Editor => {
  if (view) editor.jump(view, cell, note);
  if (sheet) editor.open({ name: sheet });
  return editor;
};

/** Mounted only when it is needed, since even a guard that guards nothing redraws the navigator as it mounts. */
const AskBeforeLeaving = (): null => {
  useLeaveGuard(true);
  return null;
};

const VersionPage = ({ version, params }: { version: TimetableVersion; params: Params }): ReactElement => {
  const services = useServices();
  const [editor] = useState(() => arrive(createEditor(services, version), params));
  // Under another screen it draws nothing, however much changes there.
  useFocusEffect(editor.follow);
  const isUnsaved = useStore(editor.store, ({ failure }) => !!failure?.canRetry);
  const arrivedWith = useRef(params);
  useEffect(() => {
    if (arrivedWith.current !== params) arrive(editor, params);
    arrivedWith.current = params;
  }, [editor, params]);
  return (
    <EditorScope value={editor}>
      <Workspace />
      {isUnsaved && <AskBeforeLeaving />}
    </EditorScope>
  );
};

export const TimetableScreen = ({ route: { params } }: ScreenProps<'Timetable'>): ReactElement => {
  const { t } = useTranslation();
  const active = useActiveVersion();
  const version = useVersions().find(({ id }) => id === params?.versionId) ?? active;
  if (version) return <VersionPage key={version.id} version={version} params={params} />;
  return (
    <Page title={t('sections.Timetable')}>
      <LostVersions />
      <NoTimetable icon="timetable" hint={t('timetable.noVersionHint')} />
    </Page>
  );
};
