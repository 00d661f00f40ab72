import { fireEvent, screen } from '@testing-library/react-native';

import { ACCOUNTS } from '../../../dev/FakeBillingService';
import { checkIn, ticksOn } from '../../../test/checkIns';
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
import { listed, monthsRead, openTracker, savedCheckIns } from '../../../test/openTracker';

test('with five years, Kid mode reads no check-in and the Tracker opens on two months', async () => {
  const phone = await launchApp({ family: 'large' });
  await tap('Talk', 'Home', 'Routine', 'Home', 'Calm Down', 'Home');
  await unlock();
  expect(monthsRead(phone)).toEqual([]);

  await tap('Tracker');
  const stored = () => monthsRead(phone).filter((month) => month !== '2027-03');
  expect(stored()).toEqual(['2027-02', '2027-01']);
  expect(listed().length).toBeLessThan(12);
  expect(listed()[0]).toMatch(/^Yesterday/);

  fireEvent(control('Charts'), 'endReached');
  await wait();
  expect(stored()).toEqual(['2027-02', '2027-01', '2026-12', '2026-11']);
  expect(await savedCheckIns(phone, '2022-03')).not.toEqual([]);
});

test('the list runs newest first, back to the first check-in', async () => {
  const moments = ['2025-06-01', '2027-01-31', '2027-02-28T08:00', '2027-02-28T20:00'];
  await openTracker(moments.map((when) => checkIn(when, { notes: 'Fine' })));
  await tap('Show earlier check-ins');
  expect(listed()).toEqual([
    'Yesterday, 20:00. Fine',
    'Yesterday, 08:00. Fine',
    'Sunday 31 January, 19:00. Fine',
    'Sunday 1 June 2025, 19:00. Fine',
  ]);
  expect(hasControl('Show earlier check-ins')).toBe(false);
});

test('at midnight today becomes yesterday, and the week moves on', async () => {
  jest.setSystemTime(new Date(2027, 2, 1, 23, 59));
  await openTracker([checkIn('2027-02-23', { mood: 1 }), checkIn('2027-03-01', { mood: 5 })]);
  expect(screen.getByLabelText(/^Mood: average 3 /)).toBeVisible();
  await wait(61_000);
  expect(listed()[0]).toMatch(/^Yesterday/);
  expect(screen.getByLabelText(/^Mood: average 5 .* Up 4 on the week before/)).toBeVisible();
});

test('search and the tag filter reach the oldest check-in, and follow an edit', async () => {
  const since = Array.from({ length: 9 }, (_, month) =>
    checkIn(`2026-0${month + 1}-10`, { tags: ['school'] }),
  );
  await openTracker([checkIn('2022-03-04', { tags: ['Zoo'], notes: 'Ate in the Café' }), ...since]);
  await tap('Search and filter');
  expect(screen.getByText('10 check-ins')).toBeVisible();

  await type('Search check-ins', 'CAFE ');
  expect(listed()).toEqual(['Friday 4 March 2022, 19:00. Tags: Zoo. Ate in the Café']);
  await tap('school');
  expect(screen.getByText('Nothing found')).toBeVisible();

  await tap('Clear search', 'Zoo', /^Friday 4 March 2022/, 'Mood 4, good', 'Save');
  expect(listed()).toEqual([
    'Friday 4 March 2022, 19:00. Mood 4 out of 5. Tags: Zoo. Ate in the Café',
  ]);
});

test('the charts load when asked for, and cover 7, 30 and 90 days with their text', async () => {
  await openTracker([
    checkIn('2026-10-01', { mood: 1 }),
    checkIn('2027-01-01', { mood: 1 }),
    checkIn('2027-01-31', { mood: 3 }),
    checkIn('2027-02-28', { mood: 5 }),
  ]);
  const chartsHaveRun = () => Object.keys(require.cache).some((path) => /gifted-charts/.test(path));
  expect(chartsHaveRun()).toBe(false);
  await tap('Charts');
  expect(chartsHaveRun()).toBe(true);

  const week = screen.getByLabelText(
    /^Mood chart, 1 of 7 .* Sunday: 5 out of 5. Monday: not logged$/,
  );
  fireEvent(week, 'layout', { nativeEvent: { layout: { width: 320 } } });
  await wait(2000);
  expect(week).toHaveTextContent(/TueWedThuFriSatSunMon$/);
  expect(screen.getAllByText('Not logged in these days')).toHaveLength(3);

  await tap('30 days');
  await wait();
  expect(screen.getByLabelText(/^Mood: average 4 .* Up 3 on the 30 days before/)).toBeVisible();
  await tap('90 days');
  await wait();
  expect(screen.getByLabelText(/^Mood: average 3 .* Up 2 on the 90 days before/)).toBeVisible();
  expect(screen.getByLabelText(/^Mood chart, 3 of 90 days logged. 1 January: 1 /)).toBeVisible();
});

test('the patterns give both counts, and take the steps done from the routine’s ticks', async () => {
  const better = ['2026-12-30', '2026-12-31', '2027-01-01'];
  const worse = ['2027-01-31', '2027-02-01', '2027-02-28'];
  await openTracker(
    [
      ...better.map((date) => checkIn(date, { mood: 5, helps: ['music'] })),
      ...worse.map((date) => checkIn(date, { mood: 2 })),
    ],
    better.flatMap((date) => ticksOn(date, 4)),
  );
  await tap('Patterns');
  expect(screen.getByLabelText('music: 3 days')).toBeVisible();
  expect(screen.getByText('On days with more steps done, mood was higher.')).toBeVisible();
  expect(screen.getByLabelText('Mood, 4 steps or more: 5 out of 5 over 3 days')).toBeVisible();
  expect(screen.getByLabelText('Mood, under 4 steps: 2 out of 5 over 3 days')).toBeVisible();

  await tap('30 days');
  expect(screen.queryByText(/mood was/)).toBeNull();
  expect(screen.getByText(/more and fewer steps done, once 3 of each/)).toBeVisible();
});

test('a month that cannot be read is said to be left out, and is not saved over', async () => {
  const history = [checkIn('2027-03-01T07:00', { mood: 1 }), checkIn('2027-02-28', { mood: 4 })];
  const phone = await openTracker(history);
  phone.disk.beforeRead = (target) => {
    if (target.endsWith('check-ins.2027-03')) throw new Error('EIO');
  };
  await launchApp({ phone });
  await unlock();
  await tap('Tracker');
  expect(screen.getByText(/Some days could not be read/)).toBeVisible();
  expect(listed()).toEqual(['Yesterday, 19:00. Mood 4 out of 5']);

  await tap('Add check-in', 'Mood 3, okay', 'Save');
  expect(screen.getByText(/That was not saved/)).toBeVisible();
  phone.disk.beforeRead = () => {};
  await tap('Save');
  expect(listed()).toHaveLength(3);
});

describe('without premium', () => {
  async function lapse(phone) {
    phone.billing.account = ACCOUNTS.unsubscribed;
    await setPresence(phone, 'background');
    await launchApp({ phone });
    await unlock();
  }
  const subscription = () => screen.getByRole('heading', { name: 'Subscription' });

  test('the demo’s Tracker row opens Subscription', async () => {
    await launchApp({ family: 'demo' });
    await unlock();
    await tap('Tracker');
    expect(subscription()).toBeVisible();
  });

  test('what was logged can be read and deleted, and not changed', async () => {
    const phone = await openTracker([checkIn('2027-02-28', { mood: 4, notes: 'Kept' })]);
    await lapse(phone);
    expect(monthsRead(phone)).toEqual([]);

    await tap('Tracker');
    expect(listed()).toEqual(['Yesterday, 19:00. Mood 4 out of 5. Kept']);
    expect(['Add check-in', /^Yesterday/, 'Charts'].map(hasControl)).toEqual([false, false, true]);

    await tap('Delete check-in: Yesterday, 19:00', 'Delete');
    expect(await savedCheckIns(phone, '2027-02')).toEqual([]);
    await tap('Back', 'Tracker');
    expect(subscription()).toBeVisible();
  });

  test('deleting the latest check-ins brings up the earlier ones', async () => {
    const dates = ['2027-03-01T07:00', '2027-02-28', '2026-06-01'];
    await lapse(await openTracker(dates.map((date) => checkIn(date, { mood: 4 }))));
    await tap('Tracker', /^Delete check-in: Today/, 'Delete', /^Delete check-in: Yest/, 'Delete');
    expect(listed()).toEqual(['Monday 1 June 2026, 19:00. Mood 4 out of 5']);
  });

  test('a half-filled form is kept, and leads to Subscription in place of saving', async () => {
    const phone = await openTracker();
    await tap('Add check-in', 'Mood 4, good');
    await lapse(phone);
    expect(control('Mood 4, good')).toBeChecked();
    expect(hasControl('Save')).toBe(false);
    await tap('See Subscription');
    expect(subscription()).toBeVisible();
  });
});
