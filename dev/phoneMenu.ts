import { DevSettings } from 'react-native';

import { phone } from '@/services/device/phone';

import { BILLING_CHOICES, type DevChoices } from './devDevice';
import { FAMILY_NAMES } from './families/names';

function offer(title: string, choice: keyof DevChoices, value: string): void {
  DevSettings.addMenuItem(title, () =>
    phone.keyValues.set(choice, value).then(() => DevSettings.reload()),
  );
}

/** Puts in the developer menu what a browser takes from its address, and gives the last choices. */
export async function menuChoices(): Promise<DevChoices> {
  offer('Family: your own', 'family', '');
  for (const name of FAMILY_NAMES) offer(`Family: ${name}`, 'family', name);
  for (const name of BILLING_CHOICES) offer(`Billing: ${name}`, 'billing', name);
  return {
    family: await phone.keyValues.get('family'),
    billing: await phone.keyValues.get('billing'),
  };
}
