import { type ReactElement, useState } from 'react';

import { NEW_RECORD } from '../navigation/routes';
import { useKeptForForm, useRecords } from '../stores';
import { CourseForm, type Preset } from './CourseForm';

type CourseSheet = {
  /** Takes a course's id, or `NEW_RECORD`. */
  openCourse: (id: string, preset?: Preset) => void;
  courseSheet: ReactElement | null;
};

/** The course form of a screen. `first` is open from the start, and `usual` is the preset unless another is given. */
export const useCourseSheet = (usual: Preset, first?: string): CourseSheet => {
  const [form, setForm] = useState(first ? { id: first, preset: usual } : undefined);
  const edited = useKeptForForm(
    useRecords('requirement').find(({ id }) => id === form?.id),
    form,
  );
  return {
    openCourse: (id, preset = usual) => setForm({ id, preset }),
    courseSheet:
      form && (edited || form.id === NEW_RECORD) ? (
        <CourseForm key={form.id} record={edited} preset={form.preset} onClose={() => setForm(undefined)} />
      ) : null,
  };
};
