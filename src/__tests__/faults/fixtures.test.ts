import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { lastBackupRecord } from '@/services/backup/records';
import { lapseRecord } from '@/services/billing/cache';
import { diagnosticsRecord } from '@/services/diagnostics/log';
import { draftRecord, entitlementRecord } from '@/services/family/records';
import { readSecurity, tryPin } from '@/services/lock/pin';

import { createFakePhone } from '../../../test/fakePhone';
import { contentIn, untidiness } from '../../../test/faults/audit';
import { start } from '../../../test/faults/bench';
import { CONTENT, MEDIA, OF_THE_DEVICE, PIN } from '../../../test/faults/firstVersion';
import { read } from '../../../test/faults/household';
import { restore } from '../../../test/transfers';

const fixture = (name) => readFileSync(join(__dirname, '../../../test/fixtures/version-1', name));

/** With each file's content in place of its path, since a restore renames them. */
const withFiles = (content, files) =>
  JSON.parse(JSON.stringify(content), (_, value) =>
    /^media\//.test(value) ? Buffer.from(files[value]).toString() : value,
  );

async function expectContent(app, expected) {
  const files = Object.fromEntries(app.phone.disk.files);
  expect(withFiles(await contentIn(app), files)).toEqual(withFiles(expected, MEDIA));
  expect(app.store.getState().stage).toBe('ready');
  expect(untidiness(app.phone)).toEqual([]);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-02T12:00:00Z') }));

test('a store of the first version opens whole, down to the tick still in its journal', async () => {
  const phone = createFakePhone();
  for (const [shelf, stored] of Object.entries(JSON.parse(fixture('store.json')))) {
    for (const [name, text] of Object.entries(stored)) phone.disk[shelf].set(name, text);
  }
  const app = await start(phone);

  await expectContent(app, CONTENT);
  for (const record of [
    entitlementRecord,
    lapseRecord,
    draftRecord,
    diagnosticsRecord,
    lastBackupRecord,
  ]) {
    expect(await read(app, record)).toEqual(OF_THE_DEVICE[record.key]);
  }
  expect(await readSecurity(phone.device)).toMatchObject({
    biometricEnabled: true,
    lockedUntil: '2027-03-01T08:01:00.000Z',
  });
  expect((await tryPin(phone.device, '24680')).passed).toBe(false);
  expect((await tryPin(phone.device, PIN)).passed).toBe(true);
});

test('a backup of the first version restores whole, but for the consent to a log', async () => {
  const phone = createFakePhone();
  expect(await restore(phone, fixture('backup.zip'))).toMatchObject({
    ...{ savedAt: '2027-03-01T08:00:00.000Z', childName: 'Zoë 🦊', boards: 2, tiles: 4 },
    ...{ steps: 2, checkIns: 2, files: 6, missingFiles: 0 },
  });
  const settings = { ...CONTENT.settings, diagnosticsOptIn: false };
  await expectContent(await start(phone), { ...CONTENT, settings });
});
