import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { afflict, copyOf } from '../../../test/faults/bench';
import { fromNewerVersion, harm, HARMS } from '../../../test/faults/damage';
import { createHousehold } from '../../../test/faults/household';
import { enterPin, hasControl, launchApp, tap, unlock } from '../../../test/launchApp';

const OWN_CLIP = 'clip:clip of juice';
const STAND_IN = 'juice';
const MENDED = /mended from its spare copy/;
const LOST = /could not be mended/;

const keysOf = ({ disk }) => [...disk.values.keys()];
const firstTiles = (phone) =>
  keysOf(phone)
    .filter((key) => key.startsWith('tiles.'))
    .slice(0, 1);
const inBoth = (keys, how) => (phone) =>
  keys(phone).forEach((key) => harm(phone, key, 'both copies', how));

async function launchAfter(before) {
  return launchApp({ phone: copyOf(await createHousehold(), Platform.OS), before });
}

test.each([
  ['an emptied store', ({ disk }) => disk.values.clear(), OWN_CLIP, MENDED],
  ['a lost profile', inBoth(() => ['profile'], HARMS.emptied), OWN_CLIP, LOST],
  ['a lost list of boards', inBoth(() => ['boards'], HARMS.emptied), OWN_CLIP, LOST],
  ['the first board’s tiles gone', inBoth(firstTiles, HARMS.gone), STAND_IN, LOST],
  ['every record lost', inBoth(keysOf, HARMS['filled with zeros']), STAND_IN, LOST],
  ['every record newer', inBoth(keysOf, fromNewerVersion), STAND_IN, /newer Dayburrow/],
])('with %s, the child can talk and the parent is told', async (_, damage, heard, told) => {
  // The launch that finds the damage is seldom the one at which the parent unlocks.
  const phone = await launchApp({ phone: await launchAfter(damage) });
  await tap('Talk', 'juice');
  expect(phone.heard()).toEqual([heard]);
  expect(screen.queryByRole('alert')).toBeNull();
  await tap('Home');
  await unlock();
  expect(screen.getByRole('alert')).toHaveTextContent(told);
});

test('with a key-value store that always throws, the child has their own words', async () => {
  const phone = await launchAfter((ill) => afflict(ill, 'a key-value store that always throws'));
  await tap('Talk', 'Toys', 'teddy');
  expect(phone.heard()).toEqual(['clip:clip of teddy']);
});

test('with a lost profile, a calm timer still runs on while the child talks', async () => {
  const phone = await launchAfter(inBoth(() => ['profile'], HARMS.emptied));
  await tap('Calm Down', 'Timer', '1 minute', 'Home', 'Talk', 'Toys');
  expect(phone.world.keptAwake).toBe(1);
});

test('with no copy of anything left, the PIN still guards the way to a backup', async () => {
  await launchAfter(inBoth(keysOf, HARMS.gone));
  await enterPin('1234');
  expect(hasControl('Restore a backup')).toBe(true);
});
