import type { Device } from '@/services/device/Device';
import { welcomeChild } from '@/services/family/profile';
import { entitlementRecord, profileRecord } from '@/services/family/records';
import { setPin } from '@/services/lock/pin';
import { createRecords } from '@/services/records/records';

import { ACCOUNTS, FakeBillingService } from '../FakeBillingService';
import { growBoards } from './boards';
import { growCheckIns } from './checkIns';
import { FAMILY_PIN, type FamilyName } from './names';
import { growRoutine } from './routine';

/** Saves a sample family through the app's own records, as if it had set the app up itself. */
export async function seedFamily(device: Device, family: FamilyName): Promise<void> {
  await setPin(device, FAMILY_PIN);
  await createRecords(device).commit(async (transaction) => {
    if (await transaction.read(profileRecord)) return;
    await welcomeChild({ name: 'Sam', photoPath: null }, true)(transaction);
    if (family === 'demo') return;
    await transaction.write(
      entitlementRecord,
      await new FakeBillingService(ACCOUNTS.subscribed).getStatus(),
    );
    for (const grow of [growBoards, growRoutine, growCheckIns]) await grow(family)(transaction);
  });
}
