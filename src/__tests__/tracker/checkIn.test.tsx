import { fireEvent, screen } from '@testing-library/react-native';

import { checkIn } from '../../../test/checkIns';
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
import { listed, openTracker, savedCheckIns } from '../../../test/openTracker';

async function openForm(history = []) {
  const phone = await openTracker(history);
  await tap('Add check-in');
  return phone;
}

describe('a new check-in', () => {
  test('mood 4, sleep 8.5 and “school” are listed under today, and the summary updates', async () => {
    const phone = await openTracker([checkIn('2027-02-28', { mood: 1, sleepHours: 7.5 })]);
    expect(screen.getByLabelText('Mood: average 1 out of 5 over 1 day')).toBeVisible();

    await tap('Add check-in', 'Mood 4, good', '8 hours', 'And a half', 'school', 'Save');
    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
    expect(listed()[0]).toBe('Today, 08:00. Mood 4 out of 5. Sleep 8.5 hours. Tags: school');
    expect(screen.getByLabelText(/^Mood: average 2.5 /)).toHaveTextContent('Mood2.52 days');
    expect(screen.getByLabelText('Sleep: average 8 hours over 2 days')).toBeVisible();
    expect(screen.getByLabelText('Stress: not logged')).toBeVisible();
    expect(await savedCheckIns(phone)).toMatchObject([
      {
        date: '2027-03-01',
        mood: 4,
        energy: null,
        stress: null,
        sleepHours: 8.5,
        tags: ['school'],
      },
    ]);
  });

  test('the very first takes eight taps and no typing', async () => {
    const phone = await openTracker();
    expect(screen.getByText('No check-ins yet')).toBeVisible();
    await tap('Add check-in', 'Mood 5, very good', 'Energy 3, steady', 'Stress 1, calm');
    await tap('10 hours', 'And a half', 'outdoors', 'Save');
    expect(await savedCheckIns(phone)).toMatchObject([
      { mood: 5, energy: 3, stress: 1, sleepHours: 10.5, tags: ['outdoors'] },
    ]);
  });

  test('is refused with nothing in it, as when each choice was tapped off again', async () => {
    const phone = await openForm();
    await tap('Mood 2, low', 'Mood 2, low', '9 hours', '9 hours', 'music', 'music');
    await type('Notes', ' \n ');
    await type('New tag', ' , ');
    await tap('Save');
    expect(screen.getByText(/This check-in is empty/)).toBeVisible();
    expect(await savedCheckIns(phone)).toEqual([]);
  });

  test('sleep runs from none to 16 hours', async () => {
    const phone = await openForm();
    await tap('16 hours');
    expect(control('And a half')).toBeDisabled();
    await tap('0 hours', 'Save');
    expect(await savedCheckIns(phone)).toMatchObject([{ sleepHours: 0, mood: null }]);
  });

  test('starts from its day’s sleep, which is not enough to save and follows the day', async () => {
    const phone = await openForm([checkIn('2027-03-01T07:00', { sleepHours: 9.5 })]);
    expect(control('9 hours')).toBeChecked();
    expect(control('And a half')).toBeChecked();
    await tap('Save');
    expect(screen.getByText(/This check-in is empty/)).toBeVisible();

    await tap('Mood 3, okay', 'Save', 'Add check-in', 'Yesterday', 'Mood 2, low', 'Save');
    expect((await savedCheckIns(phone))[1]).toMatchObject({ mood: 3, sleepHours: 9.5 });
    expect(await savedCheckIns(phone, '2027-02')).toMatchObject([
      { date: '2027-02-28', mood: 2, sleepHours: null },
    ]);
  });

  test('is saved once however fast Save is tapped', async () => {
    const phone = await openForm();
    await tap('Mood 3, okay');
    fireEvent.press(control('Save'));
    await tap('Save');
    expect(await savedCheckIns(phone)).toHaveLength(1);
  });

  test('stays in the form when the storage is full', async () => {
    const phone = await openForm();
    await type('New help', 'the swing');
    phone.disk.full = true;
    await tap('Save');
    expect(screen.getByText(/That was not saved/)).toBeVisible();
    phone.disk.full = false;
    await tap('Save');
    expect(await savedCheckIns(phone)).toMatchObject([{ helps: ['the swing'] }]);
  });

  test('cannot be for a day that has not come', async () => {
    const phone = await openForm();
    await tap('Mood 3, okay', 'Earlier');
    await type('Date', '2027-03-02T12:00');
    await tap('Save');
    expect(screen.getByText(/That day hasn’t come yet/)).toBeVisible();
    expect(await savedCheckIns(phone)).toEqual([]);
  });
});

describe('typed text', () => {
  test('is saved whether or not it was added first, and comes back as a suggestion', async () => {
    const phone = await openForm();
    await type('New tag', 'Grandma’s');
    await tap('Add tag');
    await type('New tag', ' SCHOOL ');
    fireEvent(screen.getByLabelText('New tag'), 'submitEditing');
    await wait();
    expect(control('school')).toBeChecked();
    expect(screen.getByLabelText('New tag')).toHaveDisplayValue('');

    await type('New tag', 'swimming, School');
    await type('New challenge', ' wet  socks ');
    await type('New help', 'a big towel');
    await type('Notes', 'One\r\nTwo\n');
    await tap('Save');
    expect(await savedCheckIns(phone)).toMatchObject([
      {
        tags: ['Grandma’s', 'school', 'swimming'],
        challenges: ['wet socks'],
        helps: ['a big towel'],
        notes: 'One\nTwo',
      },
    ]);

    await tap('Add check-in');
    for (const entry of ['swimming', 'wet socks', 'a big towel'])
      expect(control(entry)).not.toBeChecked();
  });

  test('that is too long is refused beside its box, and is not cut', async () => {
    const phone = await openForm();
    await type('New tag', 'x'.repeat(31));
    await type('Notes', '👍🏽'.repeat(2001));
    await tap('Save');
    expect(screen.getByText(/Use 30 characters or fewer/)).toBeVisible();
    expect(screen.getByText(/Use 2,000 characters or fewer/)).toBeVisible();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('👍🏽'.repeat(2001));

    await type('New tag', 'x'.repeat(30));
    await type('Notes', '👍🏽'.repeat(2000));
    await tap('Save');
    expect(await savedCheckIns(phone)).toMatchObject([
      { tags: ['x'.repeat(30)], notes: '👍🏽'.repeat(2000) },
    ]);
  });

  test('from before a long break is still suggested', async () => {
    await openForm([checkIn('2024-05-01', { tags: [...'abcdefgh'] })]);
    expect(hasControl('h')).toBe(false);
    await tap('More tags');
    expect(control('h')).not.toBeChecked();
  });
});

describe('a saved check-in', () => {
  const saved = checkIn('2027-03-01T07:00', { mood: 2, stress: 4, tags: ['bus'], notes: 'Early' });

  test('is edited in place', async () => {
    const phone = await openTracker([saved]);
    await tap(/^Today, /, 'Mood 5, very good', 'Stress 4, tense', 'bus', 'Save');
    expect(listed()).toEqual(['Today, 07:00. Mood 5 out of 5. Early']);
    expect(await savedCheckIns(phone)).toEqual([
      { ...saved, mood: 5, stress: null, tags: [], updatedAt: new Date().toISOString() },
    ]);
  });

  test('moves to another month’s record when it is backdated', async () => {
    const phone = await openTracker([saved, checkIn('2027-02-28', { mood: 4 })]);
    await tap(/^Today, /, 'Earlier');
    await type('Date', '2026-12-31T12:00');
    await tap('Save');
    expect(screen.getByText('Saved under Thursday 31 December 2026.')).toBeVisible();
    expect(listed().map((name) => name.split(',')[0])).toEqual([
      'Yesterday',
      'Thursday 31 December 2026',
    ]);
    expect(screen.getByLabelText('Mood: average 4 out of 5 over 1 day')).toBeVisible();
    expect(await savedCheckIns(phone, '2026-12')).toMatchObject([
      { id: saved.id, date: '2026-12-31', notes: 'Early' },
    ]);
    expect(phone.disk.everything()).not.toContain('check-ins.2027-03');
  });

  test('is deleted only once the parent agrees, and leaves nothing behind', async () => {
    const phone = await openTracker([saved]);
    await tap(/^Today, /, 'Mood 3, okay', 'Delete check-in', 'Cancel');
    expect(await savedCheckIns(phone)).toEqual([saved]);
    await tap('Delete check-in', 'Delete');
    expect(screen.getByText('No check-ins yet')).toBeVisible();
    expect(phone.disk.everything()).not.toMatch(/check-ins|Early/);
  });
});

describe('a half-filled form', () => {
  test('asks before it is left', async () => {
    await openForm();
    await type('New help', 'bubbles');
    await tap('Back', 'Keep editing');
    expect(screen.getByLabelText('New help')).toHaveDisplayValue('bubbles');
    await tap('Back', 'Discard changes', 'Add check-in');
    expect(screen.getByLabelText('New help')).toHaveDisplayValue('');
  });

  test.each([
    ['the lock falls', (phone) => setPresence(phone, 'active')],
    ['the app ends', (phone) => launchApp({ phone })],
  ])('is waiting after %s', async (_, comeBack) => {
    const phone = await openForm();
    await tap('Yesterday', 'Mood 4, good', 'school');
    await type('New challenge', 'new shoes');
    await setPresence(phone, 'background');
    await comeBack(phone);
    expect(hasControl('Save')).toBe(false);

    await unlock();
    expect(control('Mood 4, good')).toBeChecked();
    expect(screen.getByLabelText('New challenge')).toHaveDisplayValue('new shoes');
    await tap('Save');
    expect(listed()).toEqual([
      'Yesterday, Added on another day. Mood 4 out of 5. Tags: school. Challenges: new shoes',
    ]);
  });

  test('that edits a check-in still edits that one after the app ends', async () => {
    const phone = await openTracker([checkIn('2027-02-28', { mood: 1 })]);
    await tap(/^Yesterday, /, 'Mood 3, okay');
    await setPresence(phone, 'background');
    await launchApp({ phone });
    await unlock();
    await tap('Save');
    expect(listed()).toEqual(['Yesterday, 19:00. Mood 3 out of 5']);
  });
});
