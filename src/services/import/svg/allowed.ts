import { NUMBER, soundPath, soundPoints } from './pathData';

/** Gives the value to keep, or nothing. None lets through a quote, a bracket or an outside URL. */
type Check = (value: string) => string;

const words = (list: string): string[] => list.split(' ');

export const SHAPES = new Set(words('path rect circle ellipse line polyline polygon text'));

export const ELEMENTS = new Set([
  ...SHAPES,
  ...words('svg g defs symbol use tspan clipPath mask linearGradient radialGradient stop'),
]);

function matching(pattern: string): Check {
  const whole = new RegExp(`^(?:${pattern})$`);
  return (value) => (value.length <= 500 && whole.test(value) ? value : '');
}

const checks = (byNames: Record<string, Check>): [string, Check][] =>
  Object.entries(byNames).flatMap(([names, check]) =>
    words(names).map((name): [string, Check] => [name, check]),
  );

const LENGTH = `${NUMBER}(?:px|pt|pc|mm|cm|in|em|ex|%)?`;
const ID = String.raw`[\w.-]+`;
const OWN_URL = String.raw`url\(#${ID}\)`;
const COLOR = String.raw`#[0-9a-fA-F]{3,8}|[a-zA-Z]+|(?:rgb|hsl)a?\([\d.,% ]+\)`;

/** What may stand in a style, as well as in an attribute. */
const PROPERTIES = new Map(
  checks({
    'fill stroke': matching(`${COLOR}|${OWN_URL}`),
    'color stop-color': matching(COLOR),
    'opacity fill-opacity stroke-opacity stop-opacity': matching(`${NUMBER}%?`),
    'stroke-miterlimit': matching(NUMBER),
    'stroke-width stroke-dashoffset font-size': matching(LENGTH),
    'stroke-dasharray': matching(`none|${LENGTH}(?:[ ,]+${LENGTH})*`),
    'stroke-linecap': matching('butt|round|square'),
    'stroke-linejoin': matching('miter|round|bevel'),
    'fill-rule clip-rule': matching('nonzero|evenodd'),
    'clip-path mask': matching(OWN_URL),
    'font-weight': matching('normal|bold|[1-9]00'),
    'font-style': matching('normal|italic'),
    'text-anchor': matching('start|middle|end'),
    display: matching('none'),
  }),
);

const ATTRIBUTES = new Map([
  ...PROPERTIES,
  ...checks({
    'x y x1 y1 x2 y2 cx cy fx fy dx dy r rx ry width height offset': matching(LENGTH),
    'transform gradientTransform': matching(
      String.raw`(?:(?:matrix|translate|scale|rotate|skewX|skewY) ?\([-+\deE., ]+\)[ ,]*)+`,
    ),
    'gradientUnits maskUnits maskContentUnits': matching('userSpaceOnUse|objectBoundingBox'),
    viewBox: matching(`${NUMBER}(?:[ ,]+${NUMBER}){3}`),
    id: matching(ID),
    class: matching(String.raw`[\w -]+`),
    href: matching(`#${ID}`),
    d: soundPath,
    points: soundPoints,
  }),
]);

const plain = (value: string): string => value.replace(/["']/g, '').replace(/\s+/g, ' ').trim();

function allowedStyle(declarations: string): string {
  return declarations
    .split(';')
    .flatMap((declaration) => {
      const [name = '', value = ''] = declaration.replace('!important', '').split(':').map(plain);
      const kept = PROPERTIES.get(name)?.(value);
      return kept ? [`${name}:${kept}`] : [];
    })
    .join(';');
}

export function allowedAttribute(name: string, value: string): string {
  return name === 'style' ? allowedStyle(value) : (ATTRIBUTES.get(name)?.(plain(value)) ?? '');
}

export interface StyleRule {
  selector: string;
  style: string;
}

const SIMPLE_SELECTOR = /^[.#]?[a-z_][\w-]*(\.[a-z_][\w-]*)*( [.#]?[a-z_][\w-]*)?$/i;

/** The plain rules of a style sheet. Whatever begins with an at sign is left out. */
export function allowedRules(sheet: string): StyleRule[] {
  const rules: StyleRule[] = [];
  let depth = 0;
  for (const block of sheet.replace(/\/\*[^]*?(\*\/|$)/g, '').split('}')) {
    const [before = '', ...inside] = block.split('{');
    const style = depth === 0 && inside.length === 1 ? allowedStyle(inside.join('')) : '';
    depth = Math.max(0, depth + inside.length - 1);
    for (const selector of before
      .slice(before.lastIndexOf(';') + 1)
      .split(',')
      .map(plain)) {
      if (style && SIMPLE_SELECTOR.test(selector)) rules.push({ selector, style });
    }
  }
  return rules;
}
