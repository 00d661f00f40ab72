import { screen } from '@testing-library/react-native';

import { IDLE_MS } from '@/services/lock/unlockWatch';

import { saveSettings } from '../../../test/arrange';
import { hearInTalk, openMyWords, photosAndClips, savedTile } from '../../../test/boardEditor';
import { hasControl, tap, type, wait } from '../../../test/launchApp';

async function startTile(options?: Parameters<typeof openMyWords>[0]) {
  const phone = await openMyWords(options);
  await tap('Add tile');
  await type('Label', 'Bobo');
  return phone;
}

test('a photo and a clip outlive the cache being cleared, before and after saving', async () => {
  const phone = await startTile();
  await tap('Take photo', 'Record', 'Stop');
  phone.disk.temporary.clear();
  await tap('Save');
  phone.disk.temporary.clear();
  expect(await hearInTalk(phone, 'Bobo')).toEqual(['clip:a recording']);
  expect(phone.speaker.log[0].volume).toBe(1);
  expect(photosAndClips(phone)).toEqual(['media: a photo, squared', 'media: a recording']);
});

test('a photo or clip that is replaced or removed is deleted', async () => {
  const phone = await startTile();
  await tap('Take photo', 'Record', 'Stop');
  Object.assign(phone.world, { photo: 'a better photo', recording: 'a better take' });
  await tap('Choose photo', 'Record again', 'Stop', 'Save');
  expect(photosAndClips(phone)).toEqual(['media: a better photo, squared', 'media: a better take']);
  await tap('Bobo', 'Picture: none', 'Remove recording', 'Save');
  expect(photosAndClips(phone)).toEqual([]);
});

test('a stray tap on another picture does not lose the photo just taken', async () => {
  const phone = await startTile();
  await tap('Take photo', 'Picture: none', 'Picture: your photo', 'Save');
  expect(photosAndClips(phone)).toEqual(['media: a photo, squared']);
  phone.world.photo = 'a worse photo';
  await tap('Bobo', 'Take photo', 'Picture: as saved', 'Save');
  expect(photosAndClips(phone)).toEqual(['media: a photo, squared']);
});

test.each([
  ['camera', 'Take photo'],
  ['microphone', 'Record'],
])('a denied %s is explained, and the label alone still saves', async (part, button) => {
  const phone = await startTile();
  Object.assign(phone.world, { allowsCamera: false, allowsMicrophone: false });
  await tap(button);
  expect(screen.getByText(new RegExp(`not allowed to use the ${part}`))).toBeOnTheScreen();
  await tap('Open Settings', 'Save');
  expect(phone.world.opened).toEqual(['settings']);
  expect(await savedTile(phone, 'Bobo')).toMatchObject({ imagePath: null, audioPath: null });
});

test('a full disk gives a message, keeps the form and leaves no partial file', async () => {
  const phone = await startTile();
  await tap('Record', 'Stop');
  phone.disk.full = true;
  await tap('Take photo');
  expect(screen.getByText(/That photo could not be added/)).toBeOnTheScreen();
  await tap('Save');
  expect(screen.getByText(/storage on this device may be full/)).toBeOnTheScreen();
  expect(await savedTile(phone, 'Bobo')).toBeUndefined();
  expect(photosAndClips(phone)).toEqual(['inbox: a recording']);

  phone.disk.full = false;
  await tap('Save');
  expect(await hearInTalk(phone, 'Bobo')).toEqual(['clip:a recording']);
});

test('a photo that failed says so until another is added', async () => {
  const phone = await startTile();
  phone.disk.full = true;
  await tap('Take photo');
  await wait(30_000);
  expect(screen.getByRole('alert')).toHaveTextContent(/That photo could not be added/);
  phone.disk.full = false;
  await tap('Take photo');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('recording silences the voice, ends at 10 seconds, and plays in either voice mode', async () => {
  const phone = await startTile({ before: (phone) => saveSettings(phone, { voiceMode: 'tts' }) });
  await tap('Play', 'Record');
  expect(phone.speaker.log).toMatchObject([{ what: 'Bobo', fate: 'cut off' }]);
  await wait(9900);
  expect(hasControl('Stop')).toBe(true);
  await wait(100);
  await tap('Play');
  expect(phone.heard()).toEqual(['Bobo', 'clip:a recording']);
  expect(screen.getByText(/choose Recorded voice in Settings/)).toBeOnTheScreen();
});

test('an empty recording is refused, and the one before it stays', async () => {
  const phone = await startTile();
  await tap('Record', 'Stop');
  phone.world.recording = '';
  await tap('Record again', 'Stop');
  expect(screen.getByText(/Nothing was recorded/)).toBeOnTheScreen();
  expect(photosAndClips(phone)).toEqual(['inbox: a recording']);
});

test('Save in the middle of a recording keeps the clip', async () => {
  const phone = await startTile();
  await tap('Record', 'Save');
  expect(await hearInTalk(phone, 'Bobo')).toEqual(['clip:a recording']);
});

test('leaving in the middle of a recording keeps nothing of it', async () => {
  const phone = await startTile();
  await tap('Record', 'Back', 'Discard changes');
  await wait(10_000);
  expect(phone.disk.everything()).not.toMatch(/a recording|Bobo/);
});

test('a recording counts as activity', async () => {
  await startTile();
  await wait(IDLE_MS - 5000);
  await tap('Record');
  await wait(60_000);
  expect(hasControl('Record again')).toBe(true);
});
