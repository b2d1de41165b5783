import { type Follow, useFollow } from '../../../navigation/useFollow';
import { useEditor } from '../editorContext';

/** Leads to a finding's cell in the version on screen, or to its record. */
export const useFollowInEditor = (): Follow => {
  const { jump } = useEditor();
  const followElsewhere = useFollow();
  return (destination, finding) =>
    destination.to === 'timetable'
      ? jump(destination.view, destination.cell, finding.text)
      : followElsewhere(destination, finding);
};
