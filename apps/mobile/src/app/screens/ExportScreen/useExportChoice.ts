import type { TimetableVersion } from '@school-timetable/timetable';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fileNameOf, splitIntoFiles } from '../../../usecases/exportFiles';
import type { PickerFieldProps } from '../../components/PickerField';
import { useSchoolData } from '../../stores';
import type { PageContent } from './PaperPage';

export type OwnerType = PageContent['owner']['type'];

const ALL = 'all';

type ExportChoice = {
  type: OwnerType;
  chooseType: (type: OwnerType) => void;
  scopeField: PickerFieldProps;
  /** Null while everything fits one file. */
  fileField: PickerFieldProps | null;
  /** The chosen file. It has no pages when the school has no class, or no teacher. */
  file: { name: string; pages: readonly PageContent[] };
  chooseNextFile: () => void;
};

/** What to export: classes or teachers, all or one, and which file of several. */
export const useExportChoice = (version: TimetableVersion): ExportChoice => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const [{ type, scope, fileIndex }, choose] = useState({ type: 'class' as OwnerType, scope: ALL, fileIndex: 0 });
  const owners = type === 'class' ? data.classes : data.teachers;
  const only = owners.find(({ id }) => id === scope);
  const files = useMemo(
    () =>
      splitIntoFiles((only ? [only] : owners).map(({ id, name }) => ({ data, version, owner: { type, id, name } }))),
    [data, version, type, owners, only],
  );
  const index = fileIndex < files.length ? fileIndex : 0;
  const placeOf = (file: number): string => t('pdf.fileOf', { file: file + 1, files: files.length });
  const everyone = t(`pdf.all.${type}`);
  const contents = only?.name ?? (files.length > 1 ? `${everyone} (${placeOf(index)})` : everyone);

  const fileField: PickerFieldProps = {
    label: t('pdf.file'),
    hint: t('pdf.severalFiles', { files: files.length }),
    choices: files.map((pages, file) => ({
      value: String(file),
      label: t('pdf.fileRange', { place: placeOf(file), first: pages[0]!.owner.name, last: pages.at(-1)!.owner.name }),
    })),
    value: String(index),
    onChange: (file) => choose({ type, scope, fileIndex: Number(file) }),
  };

  return {
    type,
    chooseType: (chosen) => choose({ type: chosen, scope: ALL, fileIndex: 0 }),
    scopeField: {
      label: t('pdf.scope'),
      choices: [{ value: ALL, label: everyone }, ...owners.map(({ id, name }) => ({ value: id, label: name }))],
      value: only?.id ?? ALL,
      onChange: (chosen) => choose({ type, scope: chosen, fileIndex: 0 }),
    },
    fileField: files.length > 1 ? fileField : null,
    file: { name: fileNameOf([data.school.name, contents, version.name]), pages: files[index] ?? [] },
    chooseNextFile: () => choose((now) => ({ ...now, fileIndex: Math.min(index + 1, files.length - 1) })),
  };
};
