import { strToU8, zipSync } from 'fflate';

import type { PickedDocument } from '@/services/device/Device';

export const bytesOf = (content: unknown): Uint8Array =>
  ArrayBuffer.isView(content)
    ? new Uint8Array(content as Uint8Array)
    : strToU8(typeof content === 'string' ? content : JSON.stringify(content));

export const zipOf = (files: Record<string, unknown>, level: 0 | 6 = 6) =>
  zipSync(
    Object.fromEntries(Object.entries(files).map(([name, content]) => [name, bytesOf(content)])),
    { level },
  );

export function documentOf(content: unknown, name = 'picked'): PickedDocument {
  const bytes = bytesOf(content);
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
    close: async () => {},
  };
}

export const dataUri = (content: unknown, type = 'image/png') =>
  `data:${type};base64,${Buffer.from(bytesOf(content)).toString('base64')}`;

export const svgOf = (inside: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 10 10">${inside}</svg>`;

export const dot = (color: string) =>
  svgOf(`<style>.dot{fill:${color}}</style><circle class="dot" cx="5" cy="5" r="4"/>`);

type Cell = string | object | null;

/** A board in Open Board Format. A cell is a label, a button's fields, or null for a gap. */
export function obf(name: string, rows: Cell[][], more: object = {}) {
  const buttons: object[] = [];
  const order = rows.map((row) =>
    row.map((cell) => {
      if (cell === null) return null;
      const id = `b${buttons.length}`;
      buttons.push({ id, ...(typeof cell === 'string' ? { label: cell } : cell) });
      return id;
    }),
  );
  const grid = { rows: rows.length, columns: rows[0]?.length, order };
  return { format: 'open-board-0.1', id: name, name, buttons, grid, ...more };
}

export const linkTo = (label: string, path: string) => ({ label, load_board: { path } });

/** Two linked boards, with a drawing, a gap, a spelling key, a web picture and a broken link. */
export const picnicSet = (name = 'Picnic') =>
  zipOf({
    'boards/fruit.obf': obf('Fruit', [[{ label: 'cherry', image_id: 'red' }, 'pear']]),
    'boards/top.obf': obf(
      name,
      [
        ['we', { label: 'like', background_color: 'rgb(200, 255, 200)' }, null],
        [
          { ...linkTo('fruit', 'boards/fruit.obf'), image_id: 'red' },
          { label: 's', action: '+s' },
          null,
        ],
        [{ label: 'cake', image_id: 'web' }, linkTo('games', 'boards/gone.obf'), 'water'],
      ],
      { images: [{ id: 'web', url: 'https://pictures.invalid/cake.png' }] },
    ),
    'images/red.svg': dot('#CC0000'),
    'manifest.json': { root: 'boards/top.obf', paths: { images: { red: 'images/red.svg' } } },
  });

/** Boards of 14 pictures each, where each board links to the next. */
export function chainOfBoards(count: number, pictureFor: (index: number) => unknown) {
  const files: Record<string, unknown> = { 'manifest.json': { root: '0.obf' } };
  for (let board = 0; board < count; board++) {
    const ids = Array.from({ length: 14 }, (_, place) => board * 14 + place);
    const cells = ids.map((id) => ({ label: `word ${id}`, image_id: id }));
    const next = linkTo('next', `${(board + 1) % count}.obf`);
    const images = ids.map((id) => ({ id, path: `images/${id}` }));
    const rows = [cells.slice(0, 5), cells.slice(5, 10), [...cells.slice(10), next]];
    files[`${board}.obf`] = obf(`Page ${board + 1}`, rows, { images });
    for (const id of ids) files[`images/${id}`] = pictureFor(id);
  }
  return zipOf(files);
}
