import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { newTile } from '@/services/talk/blanks';
import { boardsRecord } from '@/services/talk/records';

import { mediaFile, saveFirstBoard, saveSettings, saveTileChanges } from '../../../test/arrange';
import {
  control,
  hasControl,
  launchApp,
  newFinger,
  sentence,
  tap,
  touch,
  wait,
} from '../../../test/launchApp';

const SAMPLES = 'I,want,more,juice,yes,go,help,toilet,no,stop,all done,hurt'.split(',');

async function openTalk(options = {}) {
  const phone = await launchApp({ family: 'demo', ...options });
  await tap('Talk');
  return phone;
}

function placeOf(label) {
  const { left, top, width, height } = StyleSheet.flatten(control(label).props.style);
  return { left, top, width, height };
}

const withClip = (phone) => saveTileChanges(phone, 'want', { audioPath: mediaFile(phone, 'want') });

const withMoreTiles = (count) => (phone) =>
  saveFirstBoard(phone, (tiles) => [
    ...tiles,
    ...Array.from({ length: count }, (_, index) =>
      newTile({ boardId: tiles[0].boardId, label: `extra ${index}`, position: 12 + index }),
    ),
  ]);

describe('the voice', () => {
  test('taps 150 ms apart all reach the strip and are spoken whole, in order', async () => {
    const phone = await openTalk();
    for (const label of ['I', 'want', 'juice']) {
      await tap(label);
      await wait(150);
    }
    await wait(2000);
    expect(sentence()).toEqual(['I', 'want', 'juice']);
    expect(phone.speaker.log).toMatchObject([
      { what: 'i', fate: 'whole' },
      { what: 'want juice', fate: 'whole', overlapped: false },
    ]);
  });

  test('speech starts inside the handler of the tap, with the audio mode set and nothing written', async () => {
    const phone = await openTalk();
    const finger = newFinger();
    const tile = control('help');
    act(() => {
      touch(tile, 'onTouchStart', [finger], [finger]);
      touch(tile, 'onTouchEnd', [finger], []);
      expect(phone.heard()).toEqual(['help']);
    });
    await wait(1000);
    expect(phone.speaker.prepared).toBe(true);
    expect(phone.disk.writes).toEqual([]);
  });

  test('repeats of a waiting word reach the strip but are spoken once', async () => {
    const phone = await openTalk();
    await tap('go', 'more', 'more', 'more');
    await wait(2000);
    expect(sentence()).toHaveLength(4);
    expect(phone.heard()).toEqual(['go', 'more']);
  });

  test('Speak all starts again, and Clear silences it at once', async () => {
    const phone = await openTalk();
    await tap('I', 'want', 'more', 'more', 'Speak all', 'Speak all', 'Clear');
    expect(phone.speaker.log.map(({ fate }) => fate)).toEqual(['cut off', 'cut off', 'cut off']);
    await wait(10_000);
    expect(phone.heard()).toEqual(['i', 'I want more more', 'I want more more']);
    expect(sentence()).toEqual([]);
  });

  test('a word, a clip and a word play one after the other', async () => {
    const phone = await openTalk({ before: withClip });
    await tap('I', 'want', 'juice');
    await wait(3000);
    await tap('Speak all');
    await wait(3000);
    expect(phone.speaker.log.slice(3)).toMatchObject(
      ['i', 'clip:want', 'juice'].map((what) => ({ what, fate: 'whole', overlapped: false })),
    );
  });

  test('a clip that is missing falls back to speech', async () => {
    const phone = await openTalk({
      before: (phone) => saveTileChanges(phone, 'want', { audioPath: 'media/gone.m4a' }),
    });
    await tap('want');
    await wait(100);
    expect(phone.heard()).toEqual(['want']);
  });

  test('the device voice, when chosen, speaks a tile that has a clip', async () => {
    const phone = await openTalk({
      before: (phone) => withClip(phone).then(() => saveSettings(phone, { voiceMode: 'tts' })),
    });
    await tap('want');
    expect(phone.heard()).toEqual(['want']);
  });

  test('an engine that never calls back does not leave the voice stuck', async () => {
    const phone = await openTalk();
    phone.speaker.callsBack = false;
    await tap('yes', 'no');
    await wait(5000);
    expect(phone.heard()).toEqual(['yes', 'no']);
  });

  test('the late callback of an abandoned utterance does not cut into the next', async () => {
    const phone = await openTalk();
    await tap('yes');
    act(() => {
      for (const name of ['Speak all', 'no']) control(name).props.onAccessibilityTap();
    });
    await wait(2000);
    expect(phone.speaker.log.slice(1)).toMatchObject([
      { what: 'yes', fate: 'whole' },
      { what: 'no', overlapped: false },
    ]);
  });
});

describe('the strip', () => {
  test('Delete last takes one word, and the rest survives other boards and screens', async () => {
    await openTalk({ family: 'premium' });
    await tap('I', 'go', 'Delete last', 'Feelings', 'happy', 'Speak all', 'Home', 'Talk');
    expect(sentence()).toEqual(['I', 'happy']);
    expect(control('Feelings')).toBeSelected();
  });

  test('a 21st tile is spoken, and the strip stays as it is with a quiet cue', async () => {
    const phone = await openTalk();
    await tap(...Array(20).fill(control('more')));
    await wait(2000);
    expect(screen.queryByRole('img', { name: 'The sentence is full' })).toBeNull();
    await tap('stop');
    expect(phone.heard().at(-1)).toBe('stop');
    expect(sentence()).toEqual(Array(20).fill('more'));
    expect(screen.getByRole('img', { name: 'The sentence is full' })).toBeVisible();
  });

  test('a screen reader can speak a tile', async () => {
    const phone = await openTalk();
    fireEvent(control('toilet'), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
    expect(phone.heard()).toEqual(['toilet']);
    expect(sentence()).toEqual(['toilet']);
  });
});

describe('the grid', () => {
  test('no word moves when others are hidden, deleted or added, or the text grows', async () => {
    const phone = await openTalk();
    const kept = ['I', 'more', 'juice', 'yes', 'go', 'help', 'toilet'];
    const places = kept.map(placeOf);

    await saveTileChanges(phone, 'want', { hidden: true });
    await saveFirstBoard(phone, (tiles) => tiles.slice(0, 8));
    await openTalk({ phone });
    expect(hasControl('want')).toBe(false);
    expect(kept.map(placeOf)).toEqual(places);

    await withMoreTiles(200)(phone);
    await saveSettings(phone, { fontScale: 1.6, highContrast: true });
    await openTalk({ phone });
    expect(kept.map(placeOf)).toEqual(places);
  });

  test.each([
    [320, 568],
    [568, 320],
    [390, 844],
    [1180, 820],
  ])(
    'at %i by %i, all 20 tiles are large enough and reached by taps alone',
    async (width, height) => {
      await openTalk({ size: { width, height }, before: withMoreTiles(8) });
      const labels = [...SAMPLES, ...Array.from({ length: 8 }, (_, index) => `extra ${index}`)];
      for (const label of labels) {
        if (!hasControl(label)) await tap('Page down');
        expect(Math.min(placeOf(label).width, placeOf(label).height)).toBeGreaterThanOrEqual(56);
        await tap(label);
      }
      expect(sentence()).toEqual(labels);
    },
  );

  test('a board with no tiles shows a friendly empty state', async () => {
    await openTalk({ before: (phone) => saveFirstBoard(phone, () => []) });
    expect(screen.getByText('No words yet — ask a grown-up to add some.')).toBeVisible();
  });
});

describe('a tile that links to a board', () => {
  const linkGoToPlay = async (phone) => {
    const play = (await phone.saved(boardsRecord)).find(({ name }) => name === 'Play');
    await saveTileChanges(phone, 'go', { linkBoardId: play.id });
  };

  test('opens it, with a way back', async () => {
    await openTalk({ family: 'premium', before: linkGoToPlay });
    await tap('want', 'go', 'bubbles', 'Back', 'more');
    expect(sentence()).toEqual(['want', 'bubbles', 'more']);
    expect(hasControl('Back')).toBe(false);
  });

  test('also speaks where it has something of its own to say', async () => {
    const phone = await openTalk({
      family: 'premium',
      before: (phone) =>
        linkGoToPlay(phone).then(() => saveTileChanges(phone, 'go', { spokenAs: 'let us go' })),
    });
    await tap('go', 'bubbles');
    await wait(1000);
    expect(phone.heard()).toEqual(['let us go', 'bubbles']);
    expect(sentence()).toEqual(['go', 'bubbles']);
  });

  test('speaks like any other once the board is out of reach', async () => {
    const phone = await openTalk({
      family: 'premium',
      before: (phone) => {
        phone.billing.outcome = 'unreachable';
        jest.setSystemTime(Date.now() + 40 * 24 * 3600_000);
        return linkGoToPlay(phone);
      },
    });
    await tap('go');
    expect(phone.heard()).toEqual(['go']);
  });
});

test('the second half of a double tap on Talk says nothing, and a later tap there does', async () => {
  await launchApp({ family: 'demo' });
  const finger = newFinger();
  async function tapSamePlace(name, thenWait) {
    const element = control(name);
    act(() => touch(element, 'onTouchStart', [finger], [finger]));
    act(() => touch(element, 'onTouchEnd', [finger], []));
    await wait(thenWait);
  }
  await tapSamePlace('Talk', 150);
  await tapSamePlace('want', 600);
  expect(sentence()).toEqual([]);
  await tapSamePlace('want', 0);
  expect(sentence()).toEqual(['want']);
});
