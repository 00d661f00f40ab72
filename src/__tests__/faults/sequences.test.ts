import fc from 'fast-check';

import { Refusal } from '@/services/records/saveFailure';
import { RecordUnavailable } from '@/services/records/troubles';
import { deleteAllContent, deleteTrackerData } from '@/services/settings/deletions';

import { ACCOUNTS } from '../../../dev/FakeBillingService';
import { createFakePhone } from '../../../test/fakePhone';
import { contentIn, untidiness } from '../../../test/faults/audit';
import { afflict, AILMENTS, createTally, SEED, seedIds, start } from '../../../test/faults/bench';
import { MONDAY } from '../../../test/faults/household';
import { Model, noContent } from '../../../test/faults/model';
import { MOVES } from '../../../test/faults/moves';

const HOURS = [-24 * 40, -1, 17, 24 * 7, 24 * 7 + 1, 24 * 23, 24 * 30, 24 * 30 + 1];

const count = createTally();

/** What the app holds, in the model's terms. */
async function observe(app) {
  const saved = await contentIn(app);
  const all = (prefix) =>
    Object.keys(saved).flatMap((key) => (key.startsWith(prefix) ? saved[key] : []));
  const { files } = app.phone.disk;
  // While a commit is held up, its new clip waits in the inbox.
  const clipAt = (path) => files.get(path) ?? files.get(path.replace('media', 'inbox'));
  const seen = noContent();
  const boards = new Map(all('boards').map(({ id, name }) => [id, { name, slots: {} }]));
  for (const { boardId, position, label, audioPath } of all('tiles.')) {
    boards.get(boardId).slots[position] = audioPath ? `${label} ${clipAt(audioPath)}` : label;
  }
  for (const { date } of all('ticks.')) seen.ticks[date] = (seen.ticks[date] ?? 0) + 1;
  for (const { notes, date } of all('check-ins.')) {
    seen.checkIns[notes] = notes in seen.checkIns ? 'saved twice' : date;
  }
  const steps = saved.routine?.steps.map(({ label }) => label) ?? [];
  return { ...seen, steps, boards: [...boards.values()] };
}

async function purge({ app, ailment }, deletion, traces) {
  const isDone = await deletion(app.device.files, app.records).then(
    () => true,
    () => false,
  );
  if (isDone) expect(app.phone.disk.everything()).not.toMatch(traces);
  else expect(ailment).toMatch(/rename|key-value/);
}

async function unlock({ app, model }) {
  model.askStore();
  await app.store.getState().refreshEntitlement();
}

function setSubscription(life, isSubscribed) {
  life.model.isSubscribed = isSubscribed;
  life.app.phone.billing.account = ACCOUNTS[isSubscribed ? 'subscribed' : 'unsubscribed'];
}

function setAilment(life, ailment) {
  life.cure?.();
  Object.assign(life, { ailment, cure: ailment && afflict(life.app.phone, ailment) });
  life.model.isFull = ailment === 'a full disk';
}

const EVENTS = {
  unlock,
  subscribe(life) {
    setSubscription(life, true);
    return unlock(life);
  },
  lapse: (life) => setSubscription(life, false),
  loseOrFindTheNetwork({ app, model }) {
    model.isOnline = !model.isOnline;
    app.phone.billing.outcome = model.isOnline ? 'success' : 'unreachable';
  },
  changeTheClock: (_, { first }) =>
    jest.setSystemTime(Date.now() + HOURS[first % HOURS.length] * 3_600_000),
  async restart(life) {
    life.model.restart();
    life.app = await start(life.app.phone);
    await jest.advanceTimersByTimeAsync(0);
  },
  fallIll: (life, { first }) => setAilment(life, Object.keys(AILMENTS)[first % 4]),
  recover: (life) => setAilment(life, undefined),
  deleteTrackerData(life) {
    life.model.content.checkIns = {};
    return purge(life, deleteTrackerData, /Private/);
  },
  async deleteAllContent(life, { first }) {
    if (first % 3) return;
    life.model.content = noContent();
    await purge(life, deleteAllContent, /word|Sam"/);
  },
};

async function makeMove({ app, model, ailment }, name, dice) {
  const isExcused = (error) =>
    model.isFull || (error instanceof RecordUnavailable && /throws/.test(ailment));
  let move;
  try {
    move = await MOVES[name](app, model, dice);
    if (!move) return;
    await app.records.commit(move.edit);
  } catch (error) {
    if (isExcused(error) || (error instanceof Refusal && move.isAllowed === false)) return;
    throw error;
  }
  expect(move.isAllowed).not.toBe(false);
  move.effect();
}

const turn = fc.record({
  name: fc.constantFrom(...Object.keys({ ...MOVES, ...EVENTS }), 'addTile', 'restart', 'recover'),
  first: fc.nat(59),
  second: fc.nat(23),
});

async function live(turns) {
  jest.useFakeTimers({ now: MONDAY });
  seedIds(0);
  const life = { app: await start(createFakePhone()), model: new Model() };
  await makeMove(life, 'welcome');
  // One tile short of the demo's limit, so that short sequences meet it.
  for (let second = 12; second < 19; second++) {
    await makeMove(life, 'addTile', { first: 0, second, word: `word_${second}` });
  }

  for (const [index, { name, ...rolls }] of [
    ...turns,
    { name: 'recover' },
    { name: 'restart' },
  ].entries()) {
    count('steps checked against the model');
    const dice = { ...rolls, word: `word${index}` };
    await (name in MOVES ? makeMove(life, name, dice) : EVENTS[name](life, dice));
    expect(await observe(life.app)).toEqual(life.model.content);
    expect(life.app.store.getState().plan.premium).toBe(life.model.isPremium);
  }
  expect(untidiness(life.app.phone)).toEqual([]);
}

// MODEL_RUNS=2000 searches for longer.
test(
  'edits, lapses, clock changes, failing storage and restarts agree with a simple model',
  () =>
    fc.assert(fc.asyncProperty(fc.noBias(fc.array(turn, { maxLength: 80, size: 'max' })), live), {
      seed: SEED,
      numRuns: Number(process.env.MODEL_RUNS ?? 60),
    }),
  3_600_000,
);
