import { screen } from '@testing-library/react-native';

import { IDLE_MS, OUTING_GRACE_MS } from '@/services/lock/unlockWatch';

import { hearInTalk, openMyWords, photosAndClips, savedTile } from '../../../test/boardEditor';
import { phoneWith, type FakePhone } from '../../../test/fakePhone';
import {
  control,
  hasControl,
  launchApp,
  setPresence,
  tap,
  type,
  unlock,
  wait,
} from '../../../test/launchApp';

const isLocked = () => hasControl('Grown-ups');

async function leaveAndReturn(phone: FakePhone) {
  await setPresence(phone, 'background');
  await setPresence(phone, 'active');
}

const onAndroid = async () => openMyWords({ phone: await phoneWith('demo', 'android') });

test.each([
  ['five idle minutes', () => wait(IDLE_MS)],
  ['the background', leaveAndReturn],
  ['the app’s end', (phone: FakePhone) => leaveAndReturn(phone).then(() => launchApp({ phone }))],
])('a half-filled tile is waiting after %s, and only once', async (_, interrupt) => {
  const phone = await openMyWords();
  await tap('Gap in row 4, column 2');
  await type('Label', 'Bobo');
  await tap('Take photo', 'Record', 'Stop');
  await interrupt(phone);
  expect(isLocked()).toBe(true);

  await unlock();
  await tap('Save');
  expect(hasControl('Add tile')).toBe(true);
  expect(await savedTile(phone, 'Bobo')).toMatchObject({ position: 13 });
  expect(photosAndClips(phone)).toEqual(['media: a photo, squared', 'media: a recording']);

  await interrupt(phone);
  await unlock();
  expect(hasControl('Back to Kid mode')).toBe(true);
});

test('a resumed form still asks before its changes are dropped', async () => {
  const phone = await openMyWords();
  await tap('juice');
  await type('Label', 'squash');
  await leaveAndReturn(phone);
  await unlock();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('squash');
  await tap('Back', 'Discard changes', 'want');
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('want');
  expect(phone.disk.everything()).not.toContain('squash');
});

test('after the lock, a suggested picture still follows the label and a refused one stays away', async () => {
  const phone = await openMyWords();
  await tap('Add tile');
  await type('Label', 'car');
  await leaveAndReturn(phone);
  await unlock();
  await type('Label', 'carrot');
  expect(control('Picture: carrot')).toBeChecked();

  await tap('Picture: none');
  await leaveAndReturn(phone);
  await unlock();
  expect(control('Picture: none')).toBeChecked();
});

test('a form that was only looked at is not reopened', async () => {
  const phone = await openMyWords();
  await tap('juice');
  await leaveAndReturn(phone);
  await unlock();
  expect(hasControl('Back to Kid mode')).toBe(true);
});

test('a recording that the background cuts short reaches the waiting form', async () => {
  const phone = await openMyWords();
  await tap('juice', 'Record');
  await setPresence(phone, 'background');
  expect(photosAndClips(phone)).toEqual(['inbox: a recording']);
  await launchApp({ phone });
  await unlock();
  await tap('Save');
  expect(await hearInTalk(phone, 'juice')).toEqual(['clip:a recording']);
});

describe('Android’s camera', () => {
  test('leaves the parent unlocked within a minute', async () => {
    const phone = await onAndroid();
    phone.world.outingMs = OUTING_GRACE_MS - 1000;
    await tap('juice', 'Take photo');
    await wait(phone.world.outingMs);
    expect(control('Picture: your photo')).toBeChecked();
  });

  test('locks after a minute, and the new photo waits in place of the last', async () => {
    const phone = await onAndroid();
    await tap('Add tile', 'Take photo');
    await type('Label', 'Bobo');
    Object.assign(phone.world, { photo: 'a slow photo', outingMs: OUTING_GRACE_MS + 1000 });
    await tap('Take photo');
    await wait(phone.world.outingMs);
    expect(isLocked()).toBe(true);

    await launchApp({ phone });
    await unlock();
    await tap('Save');
    expect(hasControl('Bobo')).toBe(true);
    expect(photosAndClips(phone)).toEqual(['media: a slow photo, squared']);
  });

  test('may end the app, and the photo still reaches even an untouched form', async () => {
    const phone = await onAndroid();
    Object.assign(phone.world, { interruptedPhoto: 'a rescued photo', outingMs: 10 * IDLE_MS });
    await tap('juice', 'Take photo');

    await launchApp({ phone });
    await unlock();
    await tap('Save');
    expect((await savedTile(phone, 'juice'))?.imagePath).toMatch(/^media\//);
    expect(photosAndClips(phone)).toEqual(['media: a rescued photo, squared']);
  });
});
