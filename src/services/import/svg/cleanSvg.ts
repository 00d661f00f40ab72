import { MB, textOf } from '@/services/transfer/bytes';

import { SHAPES } from './allowed';
import { parseSvg, type Drawing, type SvgElement } from './parseSvg';

const LARGEST_FILE = 2 * MB;
const MOST_ELEMENTS = 5000;
const MOST_RULES = 1000;
const DEEPEST = 50;

type ById = Map<string | undefined, SvgElement>;

/** True wherever the last part of a selector could mean this element. */
function mayMatch(selector: string, { name, attributes }: SvgElement): boolean {
  const [last] = /[.#]?[\w-]+$/.exec(selector) ?? [];
  const classes = attributes.get('class')?.split(' ') ?? [];
  return [name, `#${attributes.get('id')}`, ...classes.map((one) => `.${one}`)].includes(
    last ?? '',
  );
}

/** Follows each reference, since a few that loop or multiply can stall or crash a phone. */
function isQuickToDraw({ root, rules }: Drawing, byId: ById): boolean {
  const referring = rules.filter(({ style }) => style.includes('url('));
  let drawn = 0;

  function visit(element: SvgElement | string | undefined, depth: number): boolean {
    if (typeof element !== 'object') return true;
    if (++drawn > MOST_ELEMENTS || depth > DEEPEST) return false;
    const { attributes, children } = element;
    const styles = referring
      .filter((rule) => mayMatch(rule.selector, element))
      .map(({ style }) => style);
    const urls = [...attributes.values(), ...styles].join().matchAll(/url\(#([^)]+)/g);
    const ids = [attributes.get('href')?.slice(1), ...[...urls].map(([, id]) => id)];
    return [...children, ...ids.map((id) => byId.get(id))].every((next) => visit(next, depth + 1));
  }

  return rules.length <= MOST_RULES && visit(root, 0);
}

/** An id that is used twice stays with its first element, so that every renderer agrees. */
function indexById(elements: SvgElement[]): ById {
  const byId: ById = new Map();
  for (const element of elements) {
    const id = element.attributes.get('id');
    if (byId.has(id)) element.attributes.delete('id');
    else if (id) byId.set(id, element);
  }
  return byId;
}

/** A tile decides the size, so the drawing needs a view box and no size of its own. */
function makeScalable({ attributes }: SvgElement): void {
  const [width, height] = ['width', 'height'].map((side) => parseFloat(attributes.get(side) ?? ''));
  if (!attributes.has('viewBox') && width && height)
    attributes.set('viewBox', `0 0 ${width} ${height}`);
  for (const name of ['x', 'y', 'width', 'height', 'transform']) attributes.delete(name);
}

/** react-native-svg reads no entities, so markup characters become their full-width twins. */
const asText = (text: string): string =>
  text.replace(/[&<>]/g, (mark) => String.fromCharCode(mark.charCodeAt(0) + 0xfee0));

function write({ name, attributes, children }: SvgElement, byId: ById, first = ''): string {
  // Inkscape's gradients borrow their stops from one another, which only a browser follows.
  const borrows = name.endsWith('Gradient') && children.length === 0;
  const lender = borrows ? byId.get(attributes.get('href')?.slice(1)) : undefined;
  const stops = lender?.children.filter(
    (child) => typeof child === 'object' && child.name === 'stop',
  );
  const content = (stops ?? children).map((child) =>
    typeof child === 'string' ? asText(child) : write(child, byId),
  );
  const opening = [name, ...[...attributes].map(([key, value]) => `${key}="${value}"`)].join(' ');
  return `<${opening}>${first}${content.join('')}</${name}>`;
}

/**
 * Writes an SVG again with only its shapes, colours and references to itself, so that it can run
 * nothing and load nothing. Null where it is no SVG, or nothing safe to draw is left.
 */
export function cleanSvg(bytes: Uint8Array): string | null {
  const drawing = bytes.length <= LARGEST_FILE ? parseSvg(textOf(bytes)) : null;
  if (!drawing?.elements.some(({ name }) => SHAPES.has(name))) return null;
  const byId = indexById(drawing.elements);
  if (!isQuickToDraw(drawing, byId)) return null;

  const { root, rules } = drawing;
  makeScalable(root);
  root.attributes.set('xmlns', 'http://www.w3.org/2000/svg');
  if (rules.reduce((sum, { style }) => sum + style.length, 0) > LARGEST_FILE) return null;
  const sheet = rules.map(({ selector, style }) => `${selector}{${style}}`).join('');
  return write(root, byId, sheet && `<style>${sheet}</style>`);
}
