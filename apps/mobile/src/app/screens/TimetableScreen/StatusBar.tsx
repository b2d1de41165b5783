import { canRedo, canUndo, inspect } from '@school-timetable/timetable';
import type { Wording } from '@school-timetable/wording';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import type { Note } from '../../../usecases/editor/editorState';
import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { useTranslation } from '../../translations/useTranslation';
import { Bar, BarGap } from './Bar';
import { useData, useEditor, useEditorState, useIsLocked, useLessons, useWords } from './editorContext';

const sentenceOf = (t: TFunction, words: Wording, note: Note): string => {
  if (note.kind === 'said') return note.text;
  if (note.kind === 'notApplied') return words.notApplied(note.refusal);
  if (note.kind !== 'edit') return t(`timetable.done.${note.kind}`, { change: words.summary(note.moves) });
  const effect = note.edit.moves[0]?.kind !== 'remove' && words.effect(note.edit);
  return [words.summary(note.edit.moves), effect && `${effect}.`].filter(Boolean).join(' ');
};

export const StatusBar = (): ReactElement => {
  const { t } = useTranslation();
  const { open, undo, redo } = useEditor();
  const words = useWords();
  const { placed, required, missing, conflicts, classGaps } = inspect(useData(), useLessons());
  const name = useEditorState(({ version }) => version.name);
  const note = useEditorState((state) => state.note);
  const mayUndo = useEditorState(({ history, version }) => canUndo(history, version));
  const mayRedo = useEditorState(({ history, version }) => canRedo(history, version));
  const isWholeSchool = useEditorState((state) => state.isWholeSchool);
  const isLocked = useIsLocked();
  const hint = isWholeSchool ? t('wholeSchool.hint') : isLocked ? '' : t('timetable.hint');
  const trouble =
    (conflicts.length > 0 && t('timetable.conflicts', { count: conflicts.length })) ||
    (classGaps.length > 0 && t('timetable.gaps', { count: classGaps.length }));
  const standing = `${t('timetable.standing', { name, placed, required })} ${hint}`.trim();
  return (
    <Bar sentence={note ? sentenceOf(t, words, note) : standing} tone={note ? 'plain' : 'muted'}>
      {trouble && <ActionButton kind="bare" tone="danger" label={trouble} onPress={() => open({ name: 'problems' })} />}
      {missing > 0 && (
        <ActionButton
          kind="bare"
          tone="danger"
          label={t('timetable.unplaced', { count: missing })}
          onPress={() => open({ name: 'unplaced' })}
        />
      )}
      {!trouble && missing === 0 && (
        <ActionButton kind="bare" icon="check" label={t('timetable.sound')} onPress={() => open({ name: 'report' })} />
      )}
      <BarGap />
      <IconButton icon="undo" label={t('timetable.undo')} disabled={!mayUndo} onPress={undo} />
      <IconButton icon="redo" label={t('timetable.redo')} disabled={!mayRedo} onPress={redo} />
    </Bar>
  );
};
