import * as z from 'zod';

import { findDanglingReferences, findRepeatedNames, findRepeats, findTogetherMismatches } from './integrity';
import {
  classSchema,
  LIST_OF,
  requirementSchema,
  roomSchema,
  type SchoolData,
  schoolSchema,
  subjectSchema,
  teacherSchema,
} from './records';

/** Found in the `params.fault` of a validation issue, for wording in the user's language. */
export type SchoolDataFault = 'idRepeated' | 'nameRepeated' | 'unknownId' | 'partnersDiffer';

export const refineSchoolData = (data: SchoolData, context: z.RefinementCtx): void => {
  const refuse = (fault: SchoolDataFault, path: (string | number)[], message: string): void =>
    context.addIssue({ code: 'custom', path, message, params: { fault } });

  for (const list of Object.values(LIST_OF)) {
    for (const { position, firstPosition } of findRepeats(data[list].map((record) => record.id))) {
      refuse('idRepeated', [list, position, 'id'], `repeats the id of ${list}[${firstPosition}]`);
    }
    if (list === 'requirements') continue;
    for (const { position, firstPosition } of findRepeatedNames(data[list])) {
      refuse('nameRepeated', [list, position, 'name'], `repeats the name of ${list}[${firstPosition}]`);
    }
  }
  for (const { position, field, type, id } of findDanglingReferences(data)) {
    refuse('unknownId', ['requirements', position, field], `no ${type} has the id ${JSON.stringify(id)}`);
  }
  for (const { position, firstPosition, field } of findTogetherMismatches(data.requirements)) {
    const partner = `requirements[${firstPosition}], which runs together with it`;
    const message =
      field === 'fixed'
        ? `sets a time that no lesson matches, counting the times set for ${partner}`
        : `differs from ${partner}`;
    refuse('partnersDiffer', ['requirements', position, field], message);
  }
};

/** A whole school at once, as in a school file: each record, then unique ids and names, then references. */
export const schoolDataSchema = z
  .object({
    school: schoolSchema,
    classes: z.array(classSchema),
    teachers: z.array(teacherSchema),
    subjects: z.array(subjectSchema),
    rooms: z.array(roomSchema).default([]),
    requirements: z.array(requirementSchema),
  })
  .superRefine(refineSchoolData);
