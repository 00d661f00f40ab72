import { MB, textOf } from '@/services/transfer/bytes';

import { SHAPES } from './allowed';
import { inlineRules } from './inlineRules';
import { parseSvg, type Drawing, type SvgElement } from './parseSvg';

const LARGEST_FILE = 2 * MB;
const MOST_ELEMENTS = 5000;
const MOST_RULES = 1000;
const MOST_MATCHES = 500_000;
const DEEPEST = 50;

type ById = Map<string | undefined, SvgElement>;

/** Follows each reference, since a few that loop or multiply can stall or crash a phone. */
function isQuickToDraw({ root, rules, elements }: Drawing, byId: ById): boolean {
  let drawn = 0;

  function visit(element: SvgElement | string | undefined, depth: number): boolean {
    if (typeof element !== 'object') return true;
    if (++drawn > MOST_ELEMENTS || depth > DEEPEST) return false;
    const { attributes, children } = element;
    const urls = [...attributes.values()].join().matchAll(/url\(#([^)]+)/g);
    const ids = [attributes.get('href')?.slice(1), ...[...urls].map(([, id]) => id)];
    return [...children, ...ids.map((id) => byId.get(id))].every((next) => visit(next, depth + 1));
  }

  return (
    rules.length <= MOST_RULES && rules.length * elements.length <= MOST_MATCHES && visit(root, 0)
  );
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

function write({ name, attributes, children }: SvgElement, byId: ById): string {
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
  return `<${opening}>${content.join('')}</${name}>`;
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
  inlineRules(drawing);
  // The rules may have added references of their own.
  if (!isQuickToDraw(drawing, byId)) return null;

  const { root } = drawing;
  makeScalable(root);
  root.attributes.set('xmlns', 'http://www.w3.org/2000/svg');
  const cleaned = write(root, byId);
  return cleaned.length <= LARGEST_FILE ? cleaned : null;
}
