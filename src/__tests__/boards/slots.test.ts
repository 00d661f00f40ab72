import * as fc from 'fast-check';

import { editorPage, pageOf } from '@/services/boards/editorPages';
import { addBoards, addTiles } from '@/services/boards/edits';
import { placeOf, refit, swapSlots } from '@/services/boards/slots';
import { newTile } from '@/services/talk/blanks';
import { MAX_COLUMNS, MAX_SLOTS, tilesRecord } from '@/services/talk/records';

import { numberedBoard } from '../../../test/bigBoards';
import { createFakePhone } from '../../../test/fakePhone';

const anyColumns = fc.integer({ min: 1, max: MAX_COLUMNS });
const tilesUpTo = (max: number) =>
  fc
    .uniqueArray(fc.nat(max), { maxLength: 30 })
    .map((slots) => slots.map((position) => newTile({ boardId: 'b', label: 'word', position })));

test('any change of columns loses no word, and moves only those that it reports', () => {
  const full = numberedBoard('Full', MAX_SLOTS).tiles;
  const anyTiles = fc.oneof({ weight: 20, arbitrary: tilesUpTo(MAX_SLOTS - 1) }, fc.constant(full));
  fc.assert(
    fc.property(anyTiles, anyColumns, anyColumns, (before, from, to) => {
      const { tiles, moved } = refit(before, from, to);
      const slots = new Map(tiles.map(({ id, position }) => [id, position]));
      expect(new Set(slots.values()).size).toBe(before.length);
      expect(Math.max(...slots.values())).toBeLessThan(MAX_SLOTS);
      const shifted = before.filter(
        ({ id, position }) =>
          JSON.stringify(placeOf(position, from)) !== JSON.stringify(placeOf(slots.get(id)!, to)),
      );
      expect(moved.map(({ id }) => id).sort()).toEqual(shifted.map(({ id }) => id).sort());
    }),
  );
});

test('a move exchanges two slots and touches no other', () => {
  fc.assert(
    fc.property(tilesUpTo(40), fc.nat(40), fc.nat(40), (tiles, one, other) => {
      const slots = new Map(swapSlots(tiles, one, other).map(({ id, position }) => [id, position]));
      for (const { id, position } of tiles) {
        expect(slots.get(id)).toBe(
          [one, other].includes(position) ? one + other - position : position,
        );
      }
    }),
  );
});

test('every tile is on the editor’s page that is turned to for it', () => {
  fc.assert(
    fc.property(tilesUpTo(MAX_SLOTS - 1), anyColumns, (tiles, columns) => {
      for (const tile of tiles) {
        const { slots } = editorPage({ columns, rows: 3 }, tiles, pageOf(tile.position, columns));
        expect(slots.map(({ key }) => key)).toContain(tile.id);
        expect(slots.length).toBeLessThan(100);
      }
    }),
  );
});

test('added tiles fill the gaps in order and claim their files, or are all refused', async () => {
  const phone = createFakePhone();
  const { board, tiles } = numberedBoard('Nearly full', MAX_SLOTS);
  await phone.save(
    addBoards([{ board, tiles: tiles.filter(({ position }) => ![5, 900].includes(position)) }]),
  );
  phone.disk.files.set('inbox/new.jpg', 'a photo');
  const [one, two, three] = numberedBoard('Other', 3).tiles;

  await expect(phone.save(addTiles(board.id, [one, two, three]))).rejects.toThrow(
    'no room on “Nearly full”',
  );
  await phone.save(addTiles(board.id, [{ ...one, imagePath: 'inbox/new.jpg' }, two]));
  const saved = await phone.saved(tilesRecord(board.id));
  expect(saved[5]).toMatchObject({ id: one.id, boardId: board.id, imagePath: 'media/new.jpg' });
  expect(saved[900]).toMatchObject({ id: two.id, position: 900 });
});
