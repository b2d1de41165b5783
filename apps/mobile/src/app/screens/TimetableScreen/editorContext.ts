import type { Wording } from '@school-timetable/wording';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Editor } from '../../../usecases/editor/createEditor';
import type { EditorState } from '../../../usecases/editor/editorState';
import { useWording } from '../../translations/useWording';

export const EditorScope = createContext<Editor | null>(null);

export const useEditor = (): Editor => useContext(EditorScope)!;

/** A part of the screen is redrawn only when what it selects has changed. */
export const useEditorState = <Part>(select: (state: EditorState) => Part): Part => useStore(useEditor().store, select);

export const useData = (): EditorState['data'] => useEditorState(({ data }) => data);

export const useLessons = (): EditorState['version']['lessons'] => useEditorState(({ version }) => version.lessons);

export const useIsLocked = (): boolean => useEditorState(({ version }) => version.status === 'locked');

export const useWords = (): Wording => useWording(useLessons(), useData());
