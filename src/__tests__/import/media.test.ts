import sharp from 'sharp';

import { dataUri, dot, obf, zipOf } from '../../../test/boardFiles';
import { createFakePhone } from '../../../test/fakePhone';
import { filesIn, importBoards } from '../../../test/transfers';

const WAV = 'RIFF\0\0\0\0WAVEfmt ';

const blank = (width = 8, height = 6) =>
  sharp({ create: { width, height, channels: 4, background: '#C008' } });
const pictured = (image: object, label = 'zzz') =>
  obf('Board', [[{ label, image_id: 1 }]], { images: [{ id: 1, ...image }] });

describe('finding a picture', () => {
  test.each([
    ['Base64', dataUri(dot('red'))],
    ['Base64 in lines', dataUri(dot('red')).replace(/.{60}/g, '$&\r\n')],
    ['bare Base64', dataUri(dot('red')).split(',')[1]],
    ['escaped text', `data:image/svg+xml,${encodeURIComponent(dot('red'))}`],
    ['plain text', `data:image/svg+xml;utf8,${dot('red').replace('r="4"', 'r="40%"')}`],
  ])('as %s', async (_, data) => {
    const { tiles, stored } = await importBoards(pictured({ data }));
    expect(tiles[0].imagePath).toMatch(/^media\/\w+\.svg$/);
    expect(String(stored(tiles[0].imagePath))).toContain('style="fill:red"');
  });

  test.each([
    ['its path', { path: 'images/a.svg' }, 'images/a.svg', {}],
    ['the manifest alone', {}, 'images/a.svg', { 1: 'images/a.svg' }],
    [
      'Cboard’s two spellings',
      { path: '/custom/a.svg' },
      'images//custom/a.svg',
      { 1: 'images//custom/a.svg' },
    ],
    ['a name in another Unicode form', { path: 'caf\u00e9.svg' }, 'cafe\u0301.svg', {}],
    ['its path, after bad data', { data: dataUri('nonsense'), path: 'a.svg' }, 'a.svg', {}],
    ['a path that climbs out', { path: '../../records/boards' }, '../../records/boards', {}],
  ])('by %s', async (_, image, entry, images) => {
    const { phone, tiles } = await importBoards(
      zipOf({
        'a.obf': pictured(image),
        [entry]: dot('red'),
        'manifest.json': { paths: { images } },
      }),
    );
    expect(tiles[0].imagePath).toMatch(/^media\/\w+\.svg$/);
    const drawings = [...phone.disk.files].filter(([, content]) =>
      String(content).includes('<svg'),
    );
    expect(drawings.map(([path]) => path)).toEqual([tiles[0].imagePath]);
  });

  test.each([
    ['webPictures', { url: 'https://pictures.invalid/apple.png' }],
    ['absentPictures', { symbol: { set: 'other', filename: 'apple.png' } }],
    ['unusablePictures', { data: dataUri('<html><p>Not found</p></html>') }],
  ])('%s give way to the library’s sure match, or to none', async (kind, image) => {
    const known = await importBoards(pictured(image, 'Apple'));
    expect(known.tiles[0].imagePath).toBe('library/apple');
    expect(known.tally).toMatchObject({ [kind]: 1, libraryPictures: 1, pictures: 0 });
    expect((await importBoards(pictured(image))).tiles[0].imagePath).toBeNull();
  });

  test('buttons that share a picture or a sound each get a file of their own', async () => {
    const shared = { label: 'a', image_id: 1, sound_id: 1 };
    const media = { images: [{ id: 1, path: 'a.svg' }], sounds: [{ id: 1, data: dataUri(WAV) }] };
    const { phone, tiles, stored } = await importBoards(
      zipOf({ 'a.obf': obf('Board', [[shared, shared]], media), 'a.svg': dot('red') }),
    );
    expect(filesIn(phone, 'media')).toHaveLength(4);
    expect(stored(tiles[1].imagePath)).toEqual(stored(tiles[0].imagePath));
    expect(String(stored(tiles[1].audioPath))).toBe(WAV);
  });

  test('a picture with no words keeps its place, hidden, and a sound with none still plays', async () => {
    const { tiles, tally } = await importBoards(
      obf('Board', [[{ image_id: 1 }, { sound_id: 1 }]], {
        images: [{ id: 1, data: dataUri(dot('red')) }],
        sounds: [{ id: 1, data: dataUri(WAV) }],
      }),
    );
    expect(tiles).toMatchObject([
      { label: 'No label', hidden: true, imagePath: expect.stringMatching(/svg$/) },
      { label: 'Sound', hidden: false },
    ]);
    expect(tally).toMatchObject({ wordlessTiles: 1, unnamedSounds: 1 });
  });
});

describe('bitmaps', () => {
  test.each(['png', 'jpg', 'gif', 'webp'] as const)(
    'a %s is known by its bytes',
    async (format) => {
      const bytes = await blank().toFormat(format).toBuffer();
      const { tiles, stored } = await importBoards(
        pictured({ data: dataUri(bytes, 'text/plain') }),
      );
      expect(tiles[0].imagePath.split('.')[1]).toBe(format);
      expect(await sharp(stored(tiles[0].imagePath)).raw().toBuffer()).toEqual(
        await sharp(bytes).raw().toBuffer(),
      );
    },
  );

  test.each(['png', 'webp'] as const)(
    'a %s loses its EXIF and stays see-through',
    async (format) => {
      const bytes = await blank()
        .withExif({ IFD0: { Artist: 'at home' } })
        .toFormat(format)
        .toBuffer();
      expect((await sharp(bytes).metadata()).exif).toBeDefined();
      const { tiles, stored } = await importBoards(pictured({ data: dataUri(bytes) }));
      const { exif, hasAlpha, width } = await sharp(stored(tiles[0].imagePath)).metadata();
      expect({ exif, hasAlpha, width }).toEqual({ exif: undefined, hasAlpha: true, width: 8 });
    },
  );

  test.each([
    [
      'a photo with EXIF',
      'jpg',
      () =>
        blank()
          .withExif({ IFD0: { Artist: 'at home' } })
          .jpeg(),
    ],
    ['a large photo', 'jpg', () => blank(1600, 1200).jpeg()],
    ['a large symbol', 'png', () => blank(2000, 600).png()],
    ['a large WebP', 'png', () => blank(2000, 600).webp({ lossless: true, effort: 0 })],
  ])('%s becomes a small %s, and the original is not kept', async (_, extension, picture) => {
    const { phone, tiles, stored } = await importBoards(
      pictured({ data: dataUri(await picture().toBuffer()) }),
    );
    expect(tiles[0].imagePath.split('.')[1]).toBe(extension);
    expect(String(stored(tiles[0].imagePath))).toBe(`a small ${extension}`);
    expect([...filesIn(phone, 'media'), ...filesIn(phone, 'inbox')]).toEqual([tiles[0].imagePath]);
  });

  test('one that would fill the memory, or is cut short, is never decoded', async () => {
    const whole = await blank().png().toBuffer();
    const huge = Buffer.from(whole);
    huge.writeUInt32BE(30_000, 16);
    huge.writeUInt32BE(30_000, 20);
    const phone = createFakePhone();
    const decode = jest.spyOn(phone.device.camera, 'shrink');
    for (const bytes of [huge, whole.subarray(0, -20)]) {
      const { tally } = await importBoards(pictured({ data: dataUri(bytes) }), phone);
      expect(tally).toMatchObject({ unusablePictures: 1, pictures: 0 });
    }
    expect(decode).not.toHaveBeenCalled();
  });
});

test.each([
  [WAV, 'wav'],
  ['ID3\x04', 'mp3'],
  ['\xff\xfb\x90d', 'mp3'],
  ['\0\0\0\x20ftypM4A ', 'm4a'],
  ['OggS\0', 'ogg'],
  ['#EXTM3U', undefined],
])('a sound that starts %j is kept as %s, whatever its type says', async (start, extension) => {
  const sounds = [{ id: 1, data: dataUri(Buffer.from(start, 'latin1'), 'audio/mp3') }];
  const { tiles, tally } = await importBoards(
    obf('Board', [[{ label: 'a', sound_id: 1 }]], { sounds }),
  );
  expect(tiles[0].audioPath?.split('.')[1]).toBe(extension);
  expect(tally.lostSounds).toBe(extension ? 0 : 1);
});
