import { act, fireEvent, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { SentenceStrip } from '@/components/talk/SentenceStrip';

import { control, launchApp, tap, touch, unlock, wait } from '../../../test/launchApp';

type View = ReturnType<typeof control>;

const views = () => screen.root.findAll(({ type }) => typeof type === 'string');

/** The strip, or else the name of the control that a view belongs to. */
function partOf(view: View | null): string | undefined {
  if (!view) return undefined;
  if (view.type === SentenceStrip.type) return 'the strip';
  return partOf(view.parent) ?? view.props['aria-label'];
}

/** Which parts of the screen rendered. Each render hands its views new props. */
async function renderedBy(action: () => unknown) {
  const before = new Set(views().map(({ props }) => props));
  await action();
  // Long enough for the word to be spoken to its end.
  await wait(5000);
  const rendered = views().filter(({ props }) => !before.has(props));
  return [...new Set(rendered.map((view) => partOf(view) ?? 'the screen'))].sort();
}

describe.each(['premium', 'large'] as const)('in Talk, for the %s family', (family) => {
  beforeEach(async () => {
    await launchApp({ family });
    await tap('Talk', 'I');
    await wait(5000);
  });

  test('a finger on a tile renders that tile alone', async () => {
    const finger = { identifier: 0, pageX: 0, pageY: 0 };
    const press = () => act(() => touch(control('juice'), 'onTouchStart', [finger], [finger]));
    expect(await renderedBy(press)).toEqual(['juice']);
  });

  test('a tap renders that tile and the strip, and nothing else', async () => {
    expect(await renderedBy(() => tap('juice'))).toEqual(['juice', 'the strip']);
  });
});

describe('in the Tracker', () => {
  beforeEach(async () => {
    await launchApp({ family: 'premium' });
    await unlock();
    await tap('Tracker');
  });

  test('the first rating of a check-in renders no other scale', async () => {
    await tap('Add check-in');
    const rendered = await renderedBy(() => tap('Mood 4, good'));
    expect(rendered.filter((part) => /^(Mood|Energy|Stress|Sleep)$/.test(part))).toEqual(['Mood']);
  });

  test('a chart of 90 days is one drawing, with a bar for each day', async () => {
    await tap('Charts', '90 days');
    const chart = screen.getByLabelText(/^Mood chart/);
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
    await wait(1000);
    const shapesInEach = chart.findAllByType(Path).map(({ props }) => props.d.match(/M/g).length);
    expect(shapesInEach).toContain(90);
  });
});
