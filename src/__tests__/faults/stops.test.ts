import {
  during,
  expectOneOf,
  imageOf,
  oncePerDisk,
  stateOf,
  untidiness,
} from '../../../test/faults/audit';
import { copyOf, createTally, start, stopsIn } from '../../../test/faults/bench';
import { OPERATIONS, prepareOperations, readyFor, rehearse } from '../../../test/faults/operations';

const count = createTally();
beforeAll(prepareOperations);

test.each(OPERATIONS)('$name is whole or undone, wherever the app stops', async (operation) => {
  const states = await rehearse(operation);
  const recoveryOf = oncePerDisk(async (phone) => imageOf((await start(phone)).phone));
  const app = await readyFor(operation);

  async function check(stop, step) {
    const phone = copyOf(stop);
    const secondStops = await stopsIn(phone, () => start(phone));
    const recovery = imageOf(phone);
    expect(untidiness(phone)).toEqual([]);
    expectOneOf(await stateOf(await start(phone)), states[step], states[step + 1]);

    for (const secondStop of secondStops) {
      count('second stops during recovery');
      expect(await recoveryOf(secondStop)).toBe(recovery);
    }
  }

  for (const [step, run] of operation.steps.entries()) {
    const stops = await stopsIn(app.phone, () => run(app));
    for (const [write, stop] of stops.entries()) {
      count('stop points');
      await during(`Stopped at write ${write} of step ${step}`, () => check(stop, step));
    }
  }
  expect(untidiness(app.phone)).toEqual([]);
});
