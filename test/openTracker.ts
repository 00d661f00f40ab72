import { screen } from '@testing-library/react-native';

import { CHECK_INS_PREFIX, checkInsRecord } from '@/services/tracker/records';
import type { StepCompletion } from '@/types/routine';
import type { CheckIn } from '@/types/tracker';

import { ACCOUNTS } from '../dev/FakeBillingService';
import { saveHistory } from './checkIns';
import type { FakePhone } from './fakePhone';
import { launchApp, tap, unlock } from './launchApp';

/** Opens the Tracker of a family that has just subscribed, and has this history. */
export async function openTracker(checkIns: CheckIn[] = [], ticks: StepCompletion[] = []) {
  const phone = await launchApp({
    family: 'demo',
    before(phone) {
      phone.billing.account = ACCOUNTS.subscribed;
      return saveHistory(phone, checkIns, ticks);
    },
  });
  await unlock();
  await tap('Tracker');
  return phone;
}

export const savedCheckIns = (phone: FakePhone, month = '2027-03') =>
  phone.saved(checkInsRecord(month));

/** Each month once, although both of its copies are read. */
export const monthsRead = ({ disk }: FakePhone) => [
  ...new Set(disk.reads.flatMap((read) => read.split(CHECK_INS_PREFIX)[1] ?? [])),
];

/** The names of the check-ins in the list, from the top. */
export const listed = () =>
  screen
    .queryAllByLabelText(/^[^:]+, (\d\d:\d\d|Added on another day)\. /)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
