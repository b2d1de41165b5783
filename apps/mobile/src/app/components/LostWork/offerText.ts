import type { Requirement, SchoolData } from '@school-timetable/timetable';
import type { TFunction } from 'i18next';

import type { Step } from '../../../repositories/deviceData';
import { EXISTENCE, fieldOfPart } from '../../../usecases/copy/parts';
import type { Offer } from '../../stores';
import { lostFields } from '../../translations/en';

const nameOf = (t: TFunction, { named }: Offer, data: SchoolData): string => {
  if ('name' in named) return named.name;
  const { subjectId, classId } = named as Requirement;
  const names = [data.subjects.find(({ id }) => id === subjectId), data.classes.find(({ id }) => id === classId)];
  return names.flatMap((record) => record?.name ?? []).join(', ') || t('lostWork.aCourse');
};

/** "weekly maximum: 18", with the value where it can be read as it is. */
const partText = (t: TFunction, { record }: Step, part: string): string => {
  const field = fieldOfPart(part);
  if (!(field in lostFields)) return t('lostWork.otherField');
  const label = t(`lostFields.${field as keyof typeof lostFields}`);
  const value = (record as Record<string, unknown> | null)?.[field];
  const isReadable = (typeof value === 'string' || typeof value === 'number') && !/Id$|^firstDay$|^color$/.test(field);
  return isReadable ? t('lostWork.withValue', { label, value }) : label;
};

/** What was lost, in a sentence. */
export const offerText = (t: TFunction, offer: Offer, data: SchoolData): string => {
  const { kind, steps } = offer;
  const first = steps[0]!;
  const name = nameOf(t, offer, data);
  if (kind === 'deleted' || kind === 'undeleted') return t(`lostWork.${kind}`, { name });
  if (first.parts.includes(EXISTENCE)) return t('lostWork.deletedOverEdit', { name });
  const fields = [...new Set(first.parts.map((part) => partText(t, first, part)))].join(', ');
  return t(`lostWork.${kind}`, { name, fields });
};
