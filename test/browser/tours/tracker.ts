import { localDate, monthOf } from '@/services/calendar';
import { encode } from '@/services/records/SavedRecord';
import { monthsEnding } from '@/services/tracker/dates';
import { checkInsRecord } from '@/services/tracker/records';

import type { Tour } from '.';
import type { App } from '../app';

const PREMIUM = 'family=premium';

async function openTracker(app: App) {
  await app.open(PREMIUM);
  await app.unlock();
  await app.tap('Tracker');
}

const scrollTo = (app: App, name: string) =>
  app.page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());

export const trackerLivedIn: Tour = async (app, scene) => {
  await openTracker(app);
  await app.control('Charts').waitFor();
  await scene('tracker');
  await scrollTo(app, 'Yesterday');
  await scene('tracker-list');
  await app.tap('Charts');
  await scene('tracker-charts');
  await app.tap('90 days');
  await app.page.getByText('Last 90 days').waitFor();
  await app.page.getByRole('img', { name: /^Stress chart/ }).scrollIntoViewIfNeeded();
  await scene('tracker-charts-90');
  await app.tap('Back', 'Patterns');
  await scene('tracker-patterns');
  await scrollTo(app, 'Sleep');
  await scene('tracker-patterns-compared');
  await app.tap('Back', 'Search and filter', 'school');
  await app.type('Search check-ins', 'noise');
  await scene('tracker-search');
  await app.type('Search check-ins', 'trampoline');
  await app.control('Clear search').scrollIntoViewIfNeeded();
  await scene('tracker-search-nothing');
};

export const trackerFirstCheckIn: Tour = async (app, scene) => {
  await app.open(PREMIUM);
  for (const record of monthsEnding(localDate(), 100).map(checkInsRecord)) {
    await app.storeValue(PREMIUM, record.key, encode(record, []));
  }
  await openTracker(app);
  await app.page.getByText('No check-ins yet').waitFor();
  await scene('tracker-empty');
  await app.tap('Add check-in', 'Mood 4, good', 'Stress 2, settled', '10 hours', 'And a half');
  await app.control('Today').scrollIntoViewIfNeeded();
  await scene('check-in');
  await app
    .control('0 hours')
    .evaluate((step) => step.parentElement.parentElement.scrollIntoView());
  await scene('check-in-sleep');
  await app.type(
    'New challenge',
    'Waiting for the replacement bus in the rain with nowhere to sit and no snacks',
  );
  await app.tap('Add challenge', 'school', 'a cuddle');
  await app.type('New tag', 'swimming with Gran and Grandad');
  await app.tap('Add tag');
  await scrollTo(app, 'Tags');
  await scene('check-in-tags');
  await app.type('New tag', 'a birthday party at the sports centre');
  await app.tap('Save');
  await scene('check-in-too-long');
  await app.type('New tag', 'a birthday party at the centre');
  await app.type('Notes', 'A long day, with a calm end to it. '.repeat(55));
  await scene('check-in-notes');
  await app.tap('Save');
  await app.control('Charts').waitFor();
  await scene('tracker-one');
  await app.tap('Patterns');
  await scene('tracker-patterns-one');
  await app.tap('Back', 'Charts');
  await scene('tracker-charts-one');
  await app.tap('Back', /^Today, /, 'Earlier');
  await app.page.getByLabel('Date', { exact: true }).fill('2025-09-24');
  await scene('check-in-backdated');
  await app.tap('Delete check-in');
  await scene('check-in-delete');
  await app.tap('Cancel', 'Save', 'Charts');
  await scene('tracker-charts-empty');
};

export const trackerLapsed: Tour = async (app, scene) => {
  const query = `${PREMIUM}&billing=lapsed`;
  await app.open(query);
  await app.storeValue(query, checkInsRecord(monthOf(localDate())).key, '{"version":99}');
  await app.open(query);
  await app.unlock();
  await app.page.getByText('Free demo', { exact: true }).waitFor();
  await app.tap('Tracker');
  await app.control('See Subscription').waitFor();
  await scene('tracker-lapsed');
  await app
    .control(/^Delete check-in/)
    .first()
    .evaluate((button) => button.scrollIntoView());
  await scene('tracker-lapsed-list');
};
