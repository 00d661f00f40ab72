import { cleanSvg } from '@/services/import/svg/cleanSvg';
import { soundPath } from '@/services/import/svg/pathData';

import { bytesOf, svgOf } from '../../../test/boardFiles';

const DOT = '<circle r="4"></circle>';
const AWAY = 'https://pictures.invalid/a';

const clean = (text: string) => cleanSvg(bytesOf(text));
const inside = (content: string) => clean(svgOf(content))?.replace(/^<svg[^>]*>|<\/svg>$/g, '');

test.each(
  [
    [`<script>alert(1)</script>${DOT}`],
    ['<circle r="4" onload="alert(1)" onPress="x"/>'],
    [`<a href="javascript:alert(1)">${DOT}</a>`, `<g>${DOT}</g>`],
    [`<image href="${AWAY}"/><filter><feImage href="${AWAY}"/></filter>${DOT}`],
    [`<foreignObject><iframe src="${AWAY}"/><rect/></foreignObject>${DOT}`],
    [`<use xlink:href="${AWAY}#b"/>${DOT}`, `<use></use>${DOT}`],
    [`<circle r="4" fill="url(${AWAY})" style="mask:url(//a.invalid);cursor:url(a)"/>`],
    ['<circle r="4" fill="&#117;rl(a.svg#b)" stroke="\\75rl(a.svg)"/>'],
    [`<circle r="4"><set attributeName="href" to="${AWAY}"/></circle>`],
    [`<style>@import "${AWAY}";@font-face{src:url(${AWAY})}</style>${DOT}`],
    [`<style><![CDATA[</style><image href="${AWAY}"/>{fill:red}]]></style>${DOT}`],
    ['<text>&lt;image/&gt; &amp;</text>', '<text>＜image/＞ ＆</text>'],
    [`stray words<title>A dot</title><!-- note -->${DOT}`],
    ['<circle r="4" cx="auto" stroke-width="calc(1px)"/>'],
  ].map(([content, left = DOT]) => [content, left]),
)('%s leaves only the drawing', (content, left) => {
  expect(inside(content)).toBe(left);
});

test('a style sheet keeps its plain rules and the colours in them', () => {
  const sheet = `/* a */ .a, #b { fill: #FFF !important; position: fixed } @media print { .a{fill:red} .c{fill:red} }
    .d{clip-path:url("#c")}`;
  const shapes = '<rect class="a c"/><rect id="b" class="d" style="fill:blue"/>';
  expect(inside(`<style type="text/css">${sheet} rect{fill:red}</style>${shapes}`)).toBe(
    '<rect class="a c" style="fill:#FFF"></rect>' +
      '<rect id="b" class="d" style="fill:blue;clip-path:url(#c)"></rect>',
  );
});

test('a file from a drawing program scales to its tile, and cleaning it again changes nothing', () => {
  const cleaned = clean(`\uFEFF<?xml version="1.0" encoding="iso-8859-1"?>
    <!DOCTYPE svg [<!ENTITY ns_svg "http://www.w3.org/2000/svg"><!ENTITY st0 "fill:red;">]>
    <svg xmlns="&ns_svg;" x="0px" width="80px" height="60px"><circle style="&st0;" r="4"/></svg>`);
  expect(cleaned).toBe(
    '<svg viewBox="0 0 80 60" xmlns="http://www.w3.org/2000/svg"><circle style="fill:red" r="4"></circle></svg>',
  );
  expect(clean(cleaned)).toBe(cleaned);
});

test('a gradient gets the stops that it borrows', () => {
  const stop = '<stop offset="1" stop-color="red"></stop>';
  expect(
    inside(
      `<linearGradient id="a">${stop}</linearGradient><radialGradient xlink:href="#a"/>${DOT}`,
    ),
  ).toContain(`<radialGradient href="#a">${stop}</radialGradient>`);
});

const doubling = Array.from(
  { length: 20 },
  (_, at) => `<g id="g${at}">${`<use href="#g${at + 1}"/>`.repeat(2)}</g>`,
).join('');

test.each([
  ['is cut short', svgOf(DOT).slice(0, -3)],
  ['is a web page', `<html>${svgOf(DOT)}</html>`],
  ['has nothing left to draw', svgOf(`<image href="${AWAY}"/>`)],
  [
    'needs an outside entity',
    `<!DOCTYPE svg [<!ENTITY x SYSTEM "${AWAY}">]>${svgOf('<text>&x;</text>')}`,
  ],
  ['uses itself', svgOf(`<g id="a">${DOT}<use href="#a"/></g>`)],
  [
    'clips itself through a class',
    svgOf('<style>.c{clip-path:url(#a)}</style><clipPath id="a"><rect class="c"/></clipPath>'),
  ],
  ['multiplies itself', svgOf(doubling + DOT)],
  ['is nested without end', svgOf(`${'<g>'.repeat(20_000)}${DOT}${'</g>'.repeat(20_000)}`)],
])('one that %s is left out', (_, text) => {
  expect(clean(text)).toBeNull();
});

test.each([
  ['M1,2 L3-4.5.5.5z', 'M1 2L3 -4.5 .5 .5z'],
  ['m0 0a1 1 0 011e1 1', 'm0 0a1 1 0 0 1 1e1 1'],
  ['M0 0L1 1L2', 'M0 0L1 1'],
  ['M0 0L1 1LNaN 2', 'M0 0L1 1'],
  ['L1 1', ''],
])('the path %s is written as "%s"', (written, sound) => {
  expect(soundPath(written)).toBe(sound);
});
