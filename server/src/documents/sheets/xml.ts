import { SaxesParser } from 'saxes';

import { damagedWorkbook } from './cells';

export type Attributes = Record<string, string | undefined>;

interface Visitor {
  open?: (tag: string, attributes: Attributes) => void;
  close?: (tag: string) => void;
  /** `within` holds the open tags, the innermost last. */
  text?: (text: string, within: readonly string[]) => void;
}

/** Walks a part of a workbook. Tags are named without their namespaces. */
export function walkXml(xml: string, { open, close, text }: Visitor): void {
  const parser = new SaxesParser();
  const within: string[] = [];
  parser.on('error', () => {
    throw damagedWorkbook();
  });
  parser.on('opentag', ({ name, attributes }) => {
    const tag = name.slice(name.indexOf(':') + 1);
    within.push(tag);
    open?.(tag, attributes);
  });
  parser.on('closetag', () => {
    const tag = within.pop()!;
    close?.(tag);
  });
  for (const event of ['text', 'cdata'] as const) parser.on(event, (content) => text?.(content, within));
  if (xml) parser.write(xml).close();
}

export const isOn = (flag: string | undefined): boolean => flag === '1' || flag === 'true';

/** A workbook writes what XML cannot hold as `_x000D_`. */
export const unescaped = (text: string): string =>
  text.replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

/** A string's own text, and not the reading aid that may stand beside it. */
export const isStringText = (within: readonly string[]): boolean => within.at(-1) === 't' && within.at(-2) !== 'rPh';
