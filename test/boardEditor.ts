import { savedTiles } from './arrange';
import type { FakePhone } from './fakePhone';
import { launchApp, tap, unlock } from './launchApp';

type Options = Parameters<typeof launchApp>[0];

/** Launches the demo family, unless told otherwise, and goes to the list of boards. */
export async function openBoards(options: Options = {}) {
  const phone = await launchApp({ family: 'demo', ...options });
  await unlock();
  await tap('Boards');
  return phone;
}

export async function openMyWords(options: Options = {}) {
  const phone = await openBoards(options);
  await tap('My words');
  return phone;
}

/** Restarts the app and taps in Talk. Gives what was heard. */
export async function hearInTalk(phone: FakePhone, ...names: string[]) {
  await launchApp({ phone });
  phone.speaker.log.length = 0;
  await tap('Talk', ...names);
  return phone.heard();
}

export const savedTile = async (phone: FakePhone, label: string, boardName?: string) =>
  (await savedTiles(phone, boardName)).find((tile) => tile.label === label);

/** The slot of each saved tile, by its label. */
export const savedSlots = async (phone: FakePhone, boardName?: string) =>
  Object.fromEntries(
    (await savedTiles(phone, boardName)).map((tile) => [tile.label, tile.position]),
  );

/** Every photo and clip anywhere on the phone, as "<folder>: <content>". */
export const photosAndClips = ({ disk }: FakePhone) =>
  [
    ...[...disk.files]
      .filter(([path]) => /^(media|inbox)\//.test(path))
      .map(([path, content]) => `${path.split('/')[0]}: ${content}`),
    ...[...disk.temporary.values()].map((content) => `cache: ${content}`),
  ].sort();
