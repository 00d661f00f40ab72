import type { Drawing, SvgElement } from './parseSvg';

const namesIn = (selector: string): string[] => selector.match(/[.#]?[\w-]+/g) ?? [];

const weightOf = (selector: string): number =>
  namesIn(selector).reduce(
    (sum, name) => sum + (name.startsWith('#') ? 10_000 : name.startsWith('.') ? 100 : 1),
    0,
  );

/** Each declaration, under its property's name. */
const declarationsIn = (style = ''): [string, string][] =>
  (style.match(/[^;]+/g) ?? []).map((one) => [one.slice(0, one.indexOf(':')), one]);

/** Writes the style sheet into its elements, so that the app need not carry a CSS engine. */
export function inlineRules({ root, rules }: Drawing): void {
  const weakestFirst = [...rules]
    .sort((one, other) => weightOf(one.selector) - weightOf(other.selector))
    .map(({ selector, style }) => {
      const [own = [], outer] = selector.split(' ').reverse().map(namesIn);
      return { own, outer, declarations: [...new Map(declarationsIn(style))] };
    });

  function visit({ name, attributes, children }: SvgElement, ancestors: Set<string>[]): void {
    const classes = attributes.get('class')?.split(' ') ?? [];
    const names = new Set([name, `#${attributes.get('id')}`, ...classes.map((one) => `.${one}`)]);
    const ruled = weakestFirst
      .filter(({ own }) => own.every((one) => names.has(one)))
      .filter(({ outer }) => !outer || ancestors.some((its) => outer.every((one) => its.has(one))))
      .flatMap(({ declarations }) => declarations);
    const style = new Map([...ruled, ...declarationsIn(attributes.get('style'))]);
    if (style.size > 0) attributes.set('style', [...style.values()].join(';'));
    for (const child of children) {
      if (typeof child === 'object') visit(child, [...ancestors, names]);
    }
  }

  visit(root, []);
}
