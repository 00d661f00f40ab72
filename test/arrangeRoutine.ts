import { screen } from '@testing-library/react-native';

import { entitlementRecord } from '@/services/family/records';
import { newStep } from '@/services/routine/blanks';
import { routineRecord } from '@/services/routine/records';
import type { RoutineStep } from '@/types/routine';

import { ACCOUNTS, FakeBillingService } from '../dev/FakeBillingService';
import type { FakePhone } from './fakePhone';

/** Puts these steps in place of the family's own. */
export const saveSteps = (phone: FakePhone, steps: Partial<RoutineStep>[]) =>
  phone.save((saved) =>
    saved.update(routineRecord, (routine) => ({
      ...routine,
      steps: steps.map((step, position) => newStep({ ...step, position })),
    })),
  );

export const saveStepChanges = (phone: FakePhone, label: string, changes: Partial<RoutineStep>) =>
  phone.save((saved) =>
    saved.update(routineRecord, ({ categories, steps }) => ({
      categories,
      steps: steps.map((step) => (step.label === label ? { ...step, ...changes } : step)),
    })),
  );

/** Starts or ends the subscription, at the store and in the app's cache. */
export async function setSubscribed(phone: FakePhone, subscribed: boolean) {
  phone.billing.account = subscribed ? ACCOUNTS.subscribed : new FakeBillingService().account;
  const status = await new FakeBillingService(phone.billing.account).getStatus();
  await phone.save((saved) => saved.write(entitlementRecord, status));
}

export const savedLabels = async (phone: FakePhone) =>
  (await phone.saved(routineRecord)).steps.map(({ label }) => label);

/** The steps on the child's screen. */
export const stepsInView = () =>
  screen.queryAllByRole('checkbox').map(({ props }) => props['aria-label']);
