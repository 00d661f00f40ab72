import { diagnosticsRecord } from '@/services/diagnostics/log';
import { entitlementRecord } from '@/services/family/records';
import { encode } from '@/services/records/SavedRecord';

import type { Tour } from '.';
import type { App } from '../app';

const scrollTo = (app: App, text: string | RegExp) =>
  app.page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate((element) => element.scrollIntoView());

export const parentLock: Tour = async (app, scene) => {
  await app.open('family=demo');
  await app.unlock();
  await app.control('Boards').waitFor();
  await scene('parent-home');
  await app.page.setViewportSize({ width: 320, height: 568 });
  await scrollTo(app, 'Subscription');
  await scene('parent-home-lower');
  app.page.once('dialog', (prompt) => prompt.accept());
  await app.tap('Settings', 'Biometric unlock', 'Change PIN');
  await scene('change-pin');
  app.page.once('dialog', (prompt) => prompt.dismiss());
  await app.tap('Back', 'Back', 'Back to Kid mode');
  await app.control('Grown-ups').press('Enter');
  await app.enterPin('0000');
  await scene('unlock');
  for (let tries = 0; tries < 4; tries++) await app.enterPin('0000');
  await scene('unlock-locked-out');
  await app.page.evaluate(() => localStorage.removeItem('demo.parent-security'));
  await app.tap('Back');
  await app.control('Grown-ups').press('Enter');
  await app.tap('Choose a new PIN');
  await scene('unlock-lost-pin');
};

export const parentNotices: Tour = async (app, scene) => {
  const query = 'family=premium&billing=lapsed';
  await app.open(query);
  await app.storeValue(query, 'profile', 'damaged');
  await app.open(query);
  await app.unlock();
  await app.control('Not now').waitFor();
  await scene('parent-home-notices');
};

export const settings: Tour = async (app, scene) => {
  await app.open('family=premium');
  await app.page.evaluate(() => {
    const voices = ['en-GB', 'en-US', 'fr-FR', 'pl-PL'].flatMap((lang) =>
      ['Fern', 'Reed', 'Moss (Enhanced)'].map((name) => ({ name, lang, voiceURI: name + lang })),
    );
    window.speechSynthesis.getVoices = () => voices;
  });
  await app.unlock();
  await app.tap('Settings');
  await scene('settings');
  await scrollTo(app, 'Save a backup');
  await scene('settings-lower');
  await app.tap('Child’s profile');
  await app.type('Child’s name', 'Maximiliana Wilhelmina Featherstonehaughs');
  await app.tap('Save');
  await scene('settings-profile');
  await app.tap('Back', 'Discard changes', 'Display');
  await scene('settings-display');
  await scrollTo(app, /^Font$/);
  await scene('settings-display-lower');
  await app.tap('Back', 'Voice and sound');
  await scene('settings-sound');
  await app.tap('Voice');
  await scene('settings-voices');
  await app.type('Find a voice', 'Elvish');
  await scene('settings-voices-none');
  await app.tap('Back', ...Array(10).fill('Volume cap: less'));
  await scrollTo(app, /^Volume cap$/);
  await scene('settings-sound-silent');
  await app.tap('Back', 'Back');
  await scene('parent-home-silent');
};

export const settingsReading: Tour = async (app, scene) => {
  await app.open('family=demo');
  await app.unlock();
  await app.tap('Settings', 'Guide', 'Play the test');
  await scene('guide');
  await scrollTo(app, 'Teach by tapping');
  await scene('guide-lower');
  await app.tap('Back', 'Privacy policy');
  await scene('privacy-policy');
  await app.tap('Back', 'Terms of use');
  await scene('terms');
  await app.tap('Back', 'About');
  await scene('about');
};

export const settingsPrivacy: Tour = async (app, scene) => {
  const query = 'family=premium';
  await app.open(query);
  const at = new Date().toISOString();
  const faults = encode(diagnosticsRecord, [
    { at, area: 'store', kind: 'BillingError' },
    { at, area: 'save', kind: 'RecordUnavailable' },
  ]);
  await app.storeValue(query, diagnosticsRecord.key, faults);
  await app.unlock();
  await app.tap('Settings', 'Privacy', 'Diagnostics');
  await scene('privacy');
  await app.tap('Error log');
  await scene('error-log');
  await app.tap('Back', 'Diagnostics', 'Diagnostics', 'Error log');
  await scene('error-log-empty');
  await app.tap('Back', 'Delete all tracker data');
  await scene('delete-pin');
  await app.enterPin();
  await scene('delete-check-ins');
  await app.tap('Cancel', 'Delete all content');
  await app.enterPin();
  await scene('delete-all');
  await app.tap('Delete everything');
  await app.control('Continue').waitFor();
  await scene('delete-all-done');
};

export const subscription: Tour = async (app, scene) => {
  await app.open('family=demo&billing=slow');
  await app.unlock();
  await app.tap('Subscription');
  await scene('subscription-waiting');
  await app.control('Subscribe').waitFor();
  await scene('subscription');
  await scrollTo(app, /^Restore$/);
  await scene('subscription-lower');
  await app.tap('Subscribe');
  await scrollTo(app, /^Paid until/);
  await app.tap('Back', 'Subscription');
  await scene('subscription-premium');

  const offline = 'family=premium&billing=unreachable';
  const stale = encode(entitlementRecord, {
    isPremium: true,
    productId: 'premium.monthly',
    expiresAt: null,
    lastCheckedAt: new Date(0).toISOString(),
  });
  await app.open(offline);
  await app.storeValue(offline, entitlementRecord.key, stale);
  await app.open(offline);
  await app.unlock();
  await app.tap('See Subscription', 'Try again');
  await scene('subscription-unreachable');
};
