// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- saxen has no types, and our importers need them too
/// <reference path="./saxen.d.ts" />
import type { Work } from '@school-timetable/timetable';
import { decode, Parser } from 'saxen';

import type { OnProgress } from '../progress';
import { quoted, refuse } from '../remark';

const PIECE_LENGTH = 8192;

/** Names come without their namespace prefix. `text` is all that came since the tag before. */
export type XmlVisitor = {
  open?: (name: string, attributes: () => Record<string, string>) => void;
  close?: (name: string, text: string) => void;
};

const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

/** saxen cuts a character reference to 16 bits, so those beyond are decoded first. */
export const decodeXml = (text: string): string =>
  text.includes('&')
    ? decode(
        text.replace(/&#(x[\da-f]{5}|\d{5,6});/gi, (whole, code: string) =>
          Number(`0${code}`) > 0xffff ? String.fromCodePoint(Number(`0${code}`)) : whole,
        ),
      )
    : text;

export function* walkXml(xml: string, { open, close }: XmlVisitor, onProgress?: OnProgress): Work<void> {
  let text = '';
  const parser = new Parser()
    .on('error', ({ message }) => refuse({ kind: 'badXml', values: { cause: quoted(message) } }))
    .on('attention', (declaration) => declaration.includes('<!ENTITY') && refuse({ kind: 'xmlEntities' }))
    .on('text', (piece) => (text += decodeXml(piece)))
    .on('cdata', (piece) => (text += piece))
    .on('openTag', (name, attributes) => {
      text = '';
      open?.(localName(name), attributes);
    })
    .on('closeTag', (name) => {
      close?.(localName(name), text);
      text = '';
    });
  // A piece ends with a tag, or the parser would go over a long text once for each piece of it.
  for (let start = 0, end = 0; start < xml.length; start = end) {
    end = xml.indexOf('>', start + PIECE_LENGTH) + 1 || xml.length;
    parser.write(xml.slice(start, end));
    onProgress?.(end / xml.length);
    yield;
  }
  if (xml) parser.end();
}
