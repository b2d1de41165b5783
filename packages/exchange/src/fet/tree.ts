import type { Work } from '@school-timetable/timetable';

import { walkXml } from '../files/walkXml';
import type { OnProgress } from '../progress';
import { quoted, refuse } from '../remark';

/** `text` isn't trimmed, because FET tells names apart by their spaces. */
export type Tag = { name: string; text: string; children: Tag[] };

export const tagsIn = (parent: Tag | undefined, name: string): Tag[] =>
  parent?.children.filter((child) => child.name === name) ?? [];

export const tagIn = (parent: Tag, name: string): Tag | undefined =>
  parent.children.find((child) => child.name === name);

/** The text of the first child with one of these names, which differ from one version or rule to the next. */
export const textIn = (parent: Tag, ...names: string[]): string =>
  parent.children.find((child) => names.includes(child.name))?.text ?? '';

export const textsIn = (parent: Tag, name: string): string[] => tagsIn(parent, name).map(({ text }) => text);

/** NaN where there is none. */
export const numberIn = (parent: Tag, ...names: string[]): number => Number(textIn(parent, ...names).trim() || NaN);

export const isActive = (tag: Tag): boolean => !/^(false|no|0)$/.test(textIn(tag, 'Active').trim());

export type FetFile = { root: Tag; version: string };

/** Such as each Teacher in Teachers_List. */
export const listIn = ({ root }: FetFile, list: string, name: string): Tag[] =>
  tagsIn(tagIn(root, `${list}_List`), name);

/** Early versions list days and hours as bare names. */
export const namesIn = (file: FetFile, list: string, name: string): string[] => [
  ...listIn(file, list, name).map((tag) => textIn(tag, 'Name')),
  ...listIn(file, list, 'Name').map(({ text }) => text),
];

export function* readTree(xml: string, onProgress: OnProgress): Work<FetFile> {
  const top: Tag = { name: '', text: '', children: [] };
  const path = [top];
  let version = '';
  yield* walkXml(
    xml,
    {
      open: (name, attributes) => {
        if (path.length === 1) {
          if (name.toLowerCase() !== 'fet') refuse({ kind: 'otherXml' });
          version = attributes().version ?? '';
          if (!/^[56]\./.test(version)) refuse({ kind: 'fetVersion', values: { version: quoted(version) || '?' } });
        }
        const tag = { name, text: '', children: [] };
        path[path.length - 1]!.children.push(tag);
        path.push(tag);
      },
      close: (_, text) => (path.pop()!.text = text),
    },
    onProgress,
  );
  return { root: top.children[0] ?? refuse({ kind: 'otherXml' }), version };
}
