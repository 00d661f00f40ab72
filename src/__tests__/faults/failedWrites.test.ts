import {
  contentIn,
  during,
  expectOneOf,
  oncePerDisk,
  stateOf,
  untidiness,
} from '../../../test/faults/audit';
import { createTally, failAt, FAILURES, start } from '../../../test/faults/bench';
import { OPERATIONS, prepareOperations, readyFor, rehearse } from '../../../test/faults/operations';

const count = createTally();
beforeAll(prepareOperations);

async function stepsDone(app, { steps }) {
  for (const [done, step] of steps.entries()) {
    try {
      await step(app);
    } catch {
      return done;
    }
  }
  return steps.length;
}

test.each(OPERATIONS)('$name does what it reports, whichever write fails', async (operation) => {
  const { traces, isFirstRun } = operation;
  const states = await rehearse(operation);
  const outcomeOf = oncePerDisk(async (phone) => {
    const app = await start(phone);
    expect(untidiness(phone)).toEqual([]);
    return stateOf(app);
  });
  const outcomeWhileFull = oncePerDisk(async (phone) => {
    phone.disk.full = true;
    return stateOf(await start(phone));
  });

  async function check(app, done) {
    const { phone } = app;
    const outcome = await outcomeOf(phone);
    // A deletion that owns up to being unfinished, or a PIN typed twice, may still come about.
    const mayFollow = traces || (isFirstRun && done === 0);
    expectOneOf(outcome, ...states.slice(done, done + (mayFollow ? 2 : 1)));
    if (traces && done > 0) expect(phone.disk.everything()).not.toMatch(traces);
    expectOneOf(await contentIn(app), outcome.content);

    if (!phone.disk.full) return;
    if (traces) expect(done).toBe(1);
    expectOneOf(await outcomeWhileFull(phone), outcome);
  }

  for (const failure of Object.keys(FAILURES)) {
    for (let write = 0; ; write++) {
      const app = await readyFor(operation);
      const wasReached = failAt(write, app.phone, failure);
      const done = await stepsDone(app, operation);
      if (!wasReached()) break;
      count(`failed writes with ${failure}`);
      await during(`Write ${write}, with ${failure}`, () => check(app, done));
    }
  }
});
