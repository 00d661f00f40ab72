import { screen } from '@testing-library/react-native';

import { mediaFile, saveSettings, saveTileChanges } from '../../../test/arrange';
import { control, hasControl, launchApp, tap, type, unlock, wait } from '../../../test/launchApp';

const recordJuice = (phone) =>
  saveTileChanges(phone, 'juice', { audioPath: mediaFile(phone, 'juice') });

async function openSound(before) {
  const phone = await launchApp({ family: 'demo', before });
  await unlock();
  await tap('Settings', 'Voice and sound');
  return phone;
}

const goToTalk = () => tap('Back', 'Back', 'Back to Kid mode', 'Talk');
const lastHeard = (phone) => phone.speaker.log.at(-1);

test('each voice mode is previewed on a recorded tile, and then rules Talk', async () => {
  const phone = await openSound(recordJuice);
  expect(control('Recorded voice')).toBeChecked();
  await tap('Recorded voice', 'Text-to-speech');
  await goToTalk();
  await tap('juice');
  expect(phone.heard()).toEqual(['clip:juice', 'juice', 'juice']);
});

test('a voice and a rate are heard as they are chosen, and then in Talk', async () => {
  const phone = await openSound();
  await tap('Voice', 'Reed');
  expect(lastHeard(phone)).toMatchObject({ voiceId: 'en-us-b', rate: 0.9 });
  await tap('Back', 'Speech rate: less', 'Speech rate: less');
  expect(lastHeard(phone).rate).toBe(0.8);
  await goToTalk();
  await tap('more');
  expect(lastHeard(phone)).toMatchObject({ what: 'more', voiceId: 'en-us-b', rate: 0.8 });
});

test.each([
  [null, 0.6],
  [0.8, 0.75],
  [0.5, 1],
])('at system level %s, a cap of 60 gives every sound a gain of %s', async (level, gain) => {
  const phone = await openSound(recordJuice);
  phone.speaker.systemVolume = level;
  await tap(...Array(4).fill('Volume cap: less'), 'Back', 'Guide');
  phone.speaker.log.length = 0;
  await tap('Play the test');
  await wait(1000);
  await goToTalk();
  await tap('more', 'juice');
  await wait(1000);
  expect(phone.heard().slice(1)).toEqual(['chime', 'more', 'clip:juice']);
  for (const { volume } of phone.speaker.log) expect(volume).toBeCloseTo(gain);
});

test('a cap of 0 warns that the child will not be heard, on Parent Home too', async () => {
  await openSound((phone) => saveSettings(phone, { volumeCap: 10 }));
  await tap('Volume cap: less');
  expect(screen.getByRole('alert')).toHaveTextContent(/will not be heard/);
  await tap('Back', 'Back');
  expect(screen.getByRole('alert')).toHaveTextContent(/will not be heard/);
  await tap('Change the cap', 'Volume cap: more', 'Back');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('with no speech engine the parent is told wherever they might look', async () => {
  await openSound(({ speaker }) => (speaker.voices = []));
  for (const next of [['Back', 'Guide'], ['Back', 'Back'], []]) {
    expect(screen.getByRole('alert')).toHaveTextContent(/no offline voice/);
    await tap(...next);
  }
});

test('of 150 voices, the English come first and any is found by name or language', async () => {
  const phone = await openSound(({ speaker }) =>
    speaker.voices.unshift(
      { id: 'fr', name: 'Amélie', language: 'fr-CA' },
      ...Array.from({ length: 147 }, (_, index) => {
        const id = `de-de-x-${index}-local`;
        return { id, name: id, language: 'de_DE' };
      }),
    ),
  );
  await tap('Voice');
  const drawn = screen.getAllByRole('radio');
  expect(drawn.length).toBeLessThan(50);
  ['Automatic', 'Fern', 'Reed', 'Amélie', 'Voice 4'].forEach((name, index) =>
    expect(drawn[index]).toHaveAccessibleName(name),
  );
  await type('Find a voice', ' FRENCH amelie');
  expect(hasControl('Fern')).toBe(false);
  await tap('Amélie');
  expect(lastHeard(phone).voiceId).toBe('fr');
});

test('a voice that the device no longer has shows as Automatic', async () => {
  await openSound((phone) => saveSettings(phone, { voiceId: 'gone' }));
  await tap('Voice');
  expect(control('Automatic')).toBeChecked();
});

test('the sound test names the causes that it can see', async () => {
  const phone = await openSound((phone) => saveSettings(phone, { volumeCap: 20 }));
  phone.speaker.systemVolume = 0;
  await tap('Back', 'Guide', 'Play the test');
  expect(screen.getByRole('alert')).toHaveTextContent(/turned right down/);
  expect(screen.getByText(/volume cap is at 20%/)).toBeVisible();
});
