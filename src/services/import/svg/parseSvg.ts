import { SaxesParser } from 'saxes';

import { allowedAttribute, allowedRules, ELEMENTS, type StyleRule } from './allowed';

export interface SvgElement {
  name: string;
  attributes: Map<string, string>;
  children: (SvgElement | string)[];
}

export interface Drawing {
  root: SvgElement;
  /** Every element that was kept, the root among them. */
  elements: SvgElement[];
  rules: StyleRule[];
}

/** What these hold is drawn, and what they do is not. */
const AS_GROUP = new Set(['a', 'switch']);

/** Illustrator names its namespaces and styles this way. One entity can never hold another. */
const SHORT_ENTITY = /<!ENTITY\s+(\w+)\s+"([^"&]{0,200})"/g;

function allowedAttributes(written: Record<string, string>): Map<string, string> {
  const kept = new Map<string, string>();
  for (const [fullName, value] of Object.entries(written)) {
    const name = fullName === 'xlink:href' ? 'href' : fullName;
    const allowed = allowedAttribute(name, value);
    if (allowed) kept.set(name, allowed);
  }
  return kept;
}

/** Keeps only what the allow-lists name. Null for anything but a well-formed SVG. */
export function parseSvg(text: string): Drawing | null {
  const parser = new SaxesParser();
  const elements: SvgElement[] = [];
  // Null stands for an element that is left out, with all that it holds.
  const open: (SvgElement | 'style' | null)[] = [];
  let sheet = '';

  function onText(content: string): void {
    const parent = open.at(-1);
    if (parent === 'style') sheet += content;
    else if (parent?.name === 'text' || parent?.name === 'tspan') parent.children.push(content);
  }

  parser.on('doctype', (doctype) => {
    for (const [, name = '', value = ''] of doctype.matchAll(SHORT_ENTITY)) {
      parser.ENTITIES[name] = value;
    }
  });
  parser.on('opentag', (tag) => {
    const parent = open.at(-1);
    const written = tag.name.replace(/^svg:/, '');
    const name = AS_GROUP.has(written) ? 'g' : written;
    if (parent === null || parent === 'style' || !ELEMENTS.has(name)) {
      open.push(parent && name === 'style' ? 'style' : null);
      return;
    }
    const element: SvgElement = {
      name,
      attributes: allowedAttributes(tag.attributes),
      children: [],
    };
    parent?.children.push(element);
    elements.push(element);
    open.push(element);
  });
  parser.on('closetag', () => open.pop());
  parser.on('text', onText);
  parser.on('cdata', onText);

  try {
    parser.write(text).close();
  } catch {
    return null;
  }
  const [root] = elements;
  return root?.name === 'svg' ? { root, elements, rules: allowedRules(sheet) } : null;
}
