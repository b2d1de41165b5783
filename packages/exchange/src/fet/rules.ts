import { groupBy } from '@school-timetable/timetable';

import type { Remark } from '../remark';
import { type FetFile, isActive, numberIn, type Tag, tagIn } from './tree';

export type Rules = {
  /** The rules of these kinds that have a weight of 100%. */
  hard: (...kinds: string[]) => Tag[];
  /** Says that a rule holds in the school. */
  carry: (rule: Tag) => void;
  /** Says that a part of it doesn't after all. */
  drop: (rule: Tag) => void;
  leftBehind: () => Remark[];
};

export const kindOf = (rule: Tag): string => rule.name.replace(/^Constraint/, '');

const isHard = (rule: Tag): boolean => !(numberIn(rule, 'Weight_Percentage') < 100);

/** FET's own name for it, as words. */
const labelOf = (kind: string): string =>
  kind.slice(0, 100).replace(/([a-z])([A-Z])/g, (_, last: string, first: string) => `${last} ${first.toLowerCase()}`);

export const readRules = ({ root }: FetFile): Rules => {
  const all = ['Time_Constraints_List', 'Space_Constraints_List']
    .flatMap((list) => tagIn(root, list)?.children ?? [])
    .filter(isActive);
  const hard = groupBy(all.filter(isHard), kindOf);
  const carried = new Set(all.filter((rule) => kindOf(rule).startsWith('BasicCompulsory')));
  const dropped = new Set<Tag>();
  return {
    hard: (...kinds) => kinds.flatMap((kind) => hard.get(kind) ?? []),
    carry: (rule) => carried.add(rule),
    drop: (rule) => dropped.add(rule),
    leftBehind: () => {
      const left = all.filter((rule) => !carried.has(rule) || dropped.has(rule));
      const counted = (kind: Remark['kind'], rules: Tag[]): Remark[] =>
        [...groupBy(rules, kindOf)]
          .sort(([, a], [, b]) => b.length - a.length)
          .map(([rule, { length }]) => ({ kind, values: { rule: labelOf(rule), count: length } }));
      return [
        ...counted('fetRuleLeft', left.filter(isHard)),
        ...counted(
          'fetWishLeft',
          left.filter((rule) => !isHard(rule)),
        ),
      ];
    },
  };
};
