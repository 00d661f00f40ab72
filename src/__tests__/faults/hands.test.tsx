import fc from 'fast-check';
import { Platform } from 'react-native';

import { SCREEN_GROUPS } from '@/navigation/screens';

import { ACCOUNTS } from '../../../dev/FakeBillingService';
import { saveSettings } from '../../../test/arrange';
import { copyOf, createTally, SEED, start } from '../../../test/faults/bench';
import { createHand, glance, nameOf } from '../../../test/faults/hands';
import { createHousehold } from '../../../test/faults/household';
import { control, launchApp, pressAndroidBack, setPresence, wait } from '../../../test/launchApp';

// CHILD_ACTIONS=10000 gives the long run.
const ACTIONS = Number(process.env.CHILD_ACTIONS ?? 500);
const VOICE_CHECK_EVERY = 50;
/** Ticks, on their way through the journal, and the count of wrong PINs. */
const A_CHILD_MAY_WRITE = /ticks\.\d{4}-\d\d$|^journal\/\d+(\/seal|\/played)?$|^parent-security$/;

const count = createTally();

const GESTURES = {
  tap: [12, ({ hand, target }) => hand.press(target)],
  hold: [3, ({ hand, target }) => hand.press(target, nameOf(target) === 'Grown-ups' ? 2000 : 750)],
  'rest a finger': [2, ({ hand, target }) => hand.rest(target)],
  'lift every finger': [1, ({ hand }) => hand.liftAll()],
  'press Back': [1, pressAndroidBack],
  'leave the app': [
    1,
    async ({ hand, phone }) => {
      hand.liftAll('onTouchCancel');
      await setPresence(phone, 'background');
      jest.setSystemTime(Date.now() + 50 * 60_000);
      await setPresence(phone, 'active');
    },
  ],
};

const action = fc.record({
  gesture: fc.constantFrom(
    ...Object.entries(GESTURES).flatMap(([name, [weight]]) => Array(weight).fill(name)),
  ),
  aim: fc.nat(9999),
  pauseMs: fc.constantFrom(0, 0, 40, 150, 450),
});

async function expectAVoice(phone, hand) {
  hand.liftAll('onTouchCancel');
  const pressIfThere = async (name, ms) => {
    const found = glance().controls.find((each) => nameOf(each) === name);
    if (found) await hand.press(found, ms);
    await wait();
  };
  for (const name of ['Home', 'Back', 'Talk', 'My words']) await pressIfThere(name);
  await wait(60_000);
  const before = phone.heard().length;
  await pressIfThere('want', 750);
  await wait(5000);
  expect(phone.heard().slice(before)).toContain('want');
}

async function withoutPremium(phone) {
  phone.billing.account = ACCOUNTS.unsubscribed;
  await (await start(phone)).store.getState().refreshEntitlement();
  await saveSettings(phone, {
    routineView: 'firstThen',
    ignoreRepeatsMs: 1000,
    selectOnTouch: true,
  });
  phone.speaker.callsBack = false;
}

test.each([
  ['with Premium', 0.6, () => {}],
  ['after a lapse, with touch aids and a voice that never calls back', 0.4, withoutPremium],
])(
  'a child’s hands can do no harm %s',
  async (name, share, arrange) => {
    const phone = copyOf(await createHousehold(), Platform.OS);
    await saveSettings(phone, { diagnosticsOptIn: false });
    await launchApp({ phone, before: arrange });
    const billingCalls = [...phone.billing.calls];
    const hand = createHand();
    const visited = new Set();
    const actions = fc.sample(fc.noBias(action), {
      seed: SEED + name.length + Platform.OS.length,
      numRuns: ACTIONS * share,
    });

    for (const [index, { gesture, aim, pauseMs }] of actions.entries()) {
      count(`random actions on ${Platform.OS}`);
      const { routes, controls } = glance();
      // A crash takes every screen down, and so does the way into parent mode.
      expect(routes[0]).toBe('KidHome');
      routes.forEach((route) => visited.add(route));
      await GESTURES[gesture][1]({ hand, phone, target: controls[aim % controls.length] });
      await wait(pauseMs);
      if ((actions.length - 1 - index) % VOICE_CHECK_EVERY > 0) continue;
      await expectAVoice(phone, hand);
      await hand.press(control('Home'));
      // The preset's mocks keep every call, which adds up over a long run.
      jest.clearAllMocks();
    }

    expect(Object.keys(SCREEN_GROUPS.kid)).toEqual(expect.arrayContaining([...visited]));
    expect([...visited]).toEqual(expect.arrayContaining(['Talk', 'KidRoutine', 'CalmDown']));
    visited.forEach((route) => count(`runs on ${Platform.OS} that reached ${route}`));
    expect(phone.billing.calls).toEqual(billingCalls);
    expect(phone.world.opened).toEqual([]);
    expect(phone.disk.writes.filter(({ target }) => !A_CHILD_MAY_WRITE.test(target))).toEqual([]);
    expect(phone.speaker.log.filter(({ overlapped }) => overlapped)).toEqual([]);
  },
  120_000 + ACTIONS * 200,
);
