import { screen } from '@testing-library/react-native';

import { DELETIONS } from '@/services/settings/deletions';

import { FAMILY_PIN } from '../../../dev/families/names';
import { checkIn } from '../../../test/checkIns';
import {
  enterPin,
  hasControl,
  launchApp,
  setPresence,
  tap,
  type,
  unlock,
} from '../../../test/launchApp';
import { openTracker } from '../../../test/openTracker';

test('deleting all tracker data leaves no check-in, suggestion, draft or damaged copy', async () => {
  const phone = await openTracker([
    checkIn('2022-03-04', { notes: 'private and old' }),
    checkIn('2027-02-28', { challenges: ['private challenge'], helps: ['private help'] }),
  ]);
  await tap('Add check-in');
  await type('New tag', 'private tag');
  await tap('Save', 'Add check-in');
  expect(hasControl('private tag')).toBe(true);
  await type('Notes', 'private draft');
  await setPresence(phone, 'background');

  phone.disk.values.set('check-ins.2027-02', '{"private and damaged');
  await launchApp({ phone });
  await unlock();
  // With no room to note that it was discarded, the draft stays on the disk.
  phone.disk.full = true;
  await tap('Back', 'Discard changes');
  phone.disk.full = false;
  for (const trace of ['and old', 'challenge', 'help', 'tag', 'draft', 'and damaged']) {
    expect(phone.disk.everything()).toContain(`private ${trace}`);
  }

  await tap('Back', 'Settings', 'Privacy', DELETIONS.checkIns.label);
  await enterPin(FAMILY_PIN);
  await tap(DELETIONS.checkIns.confirmLabel);
  expect(phone.disk.everything()).not.toMatch(/private|check-?in|draft/i);
  expect(phone.disk.everything()).toContain('juice');

  await tap('Back', 'Back', 'Tracker');
  expect(screen.getByText('No check-ins yet')).toBeVisible();
  await tap('Add check-in');
  expect(hasControl(/private/)).toBe(false);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
});
