import { act, fireEvent, screen } from '@testing-library/react-native';

import { REPEATS } from '@/services/touch/aids';

import { saveSettings } from '../../../test/arrange';
import { control, launchApp, sentence, tap, touch, wait } from '../../../test/launchApp';

const FINGER = { identifier: 0, pageX: 0, pageY: 0 };
const press = (name) => act(() => touch(control(name), 'onTouchStart', [FINGER], [FINGER]));
const lift = (name, how = 'onTouchEnd') => act(() => touch(control(name), how, [FINGER], []));
const fill = () => screen.queryByTestId('hold-fill');

async function talkWith(aids) {
  const phone = await launchApp({ family: 'demo', before: (phone) => saveSettings(phone, aids) });
  await tap('Talk');
  return phone;
}

async function drum(name, taps, everyMs) {
  for (let done = 0; done < taps; done++) {
    await tap(name);
    await wait(everyMs);
  }
}

test('with no aid, a tile speaks on release and every repeat counts', async () => {
  await talkWith({});
  press('more');
  expect(sentence()).toEqual([]);
  expect(fill()).toBeNull();
  lift('more');
  await drum('more', 2, 100);
  expect(sentence()).toEqual(['more', 'more', 'more']);
});

describe('ignoring repeats', () => {
  test('five taps in a second are one word, and another tile answers at once', async () => {
    const phone = await talkWith({ ignoreRepeatsMs: REPEATS.min });
    await drum('more', 5, 199);
    await tap('juice');
    expect(sentence()).toEqual(['more', 'juice']);
    expect(phone.heard()).toEqual(['more', 'juice']);
  });

  test('a child who taps without pause is heard again after each rest', async () => {
    const phone = await talkWith({ ignoreRepeatsMs: 1000 });
    await drum('help', 12, 250);
    expect(phone.heard()).toEqual(['help', 'help', 'help']);
  });

  test('a word just deleted can be said again, and the buttons take every tap', async () => {
    await talkWith({ ignoreRepeatsMs: REPEATS.max });
    await tap('I', 'want', 'juice', 'Delete last', 'Delete last', 'juice');
    expect(sentence()).toEqual(['I', 'juice']);
  });

  test('a clock set back silences no tile', async () => {
    await talkWith({ ignoreRepeatsMs: 1000 });
    await tap('help');
    jest.setSystemTime(Date.now() - 3_600_000);
    await tap('help');
    expect(sentence()).toEqual(['help', 'help']);
  });
});

describe('holding to select', () => {
  test('a held tile fills, speaks when the time is up, and speaks only once', async () => {
    const phone = await talkWith({ holdMs: 800 });
    press('want');
    await wait(799);
    expect(fill()).not.toBeNull();
    expect(phone.heard()).toEqual([]);
    await wait(1);
    expect(phone.heard()).toEqual(['want']);
    await wait(3000);
    lift('want');
    expect(fill()).toBeNull();
    expect(sentence()).toEqual(['want']);
  });

  test.each(['onTouchEnd', 'onTouchCancel'])('a hold cut short by %s says nothing', async (how) => {
    const phone = await talkWith({ holdMs: 800 });
    press('no');
    await wait(700);
    lift('no', how);
    await wait(2000);
    expect(phone.heard()).toEqual([]);
    expect(fill()).toBeNull();
  });

  test('a screen reader and the buttons need no hold', async () => {
    await talkWith({ holdMs: 2000 });
    fireEvent(control('go'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
    expect(sentence()).toEqual(['go']);
    await tap('Clear');
    expect(sentence()).toEqual([]);
  });
});

describe('selecting on touch', () => {
  test('a tile speaks as the finger lands, and not again as it lifts', async () => {
    const phone = await talkWith({ selectOnTouch: true });
    press('stop');
    expect(phone.heard()).toEqual(['stop']);
    await wait(1500);
    lift('stop');
    expect(sentence()).toEqual(['stop']);
  });

  test('repeats can be ignored too', async () => {
    await talkWith({ selectOnTouch: true, ignoreRepeatsMs: REPEATS.usual });
    await drum('more', 5, 250);
    expect(sentence()).toEqual(['more']);
  });
});
