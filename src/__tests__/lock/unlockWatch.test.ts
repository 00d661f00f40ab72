import { createUnlockWatch, IDLE_MS, OUTING_GRACE_MS } from '@/services/lock/unlockWatch';

beforeEach(() => void jest.useFakeTimers());

const lasting = (ms) => () => new Promise((resolve) => setTimeout(resolve, ms));

function watching(promptsLeaveApp = false) {
  const lock = jest.fn();
  const watch = createUnlockWatch(promptsLeaveApp, lock);
  watch.start();
  return { watch, lock };
}

test('long work holds off the idle lock, and the five minutes start at its end', async () => {
  const { watch, lock } = watching();
  void watch.whileBusy(lasting(2.5 * IDLE_MS));
  await jest.advanceTimersByTimeAsync(3.5 * IDLE_MS - 1);
  expect(lock).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(lock).toHaveBeenCalled();
});

test('long work does not hold off the background', () => {
  const { watch, lock } = watching(true);
  void watch.whileBusy(lasting(1000));
  watch.notePresence('background');
  expect(lock).toHaveBeenCalled();
});

test('the return from a picker counts as activity', async () => {
  const { watch, lock } = watching();
  void watch.duringOuting(lasting(IDLE_MS - 1000));
  await jest.advanceTimersByTimeAsync(1.5 * IDLE_MS);
  expect(lock).not.toHaveBeenCalled();
});

test('an outing that failed gives no grace to the next background', async () => {
  const { watch, lock } = watching(true);
  await watch.duringOuting(() => Promise.reject(new Error())).catch(() => {});
  watch.notePresence('background');
  expect(lock).toHaveBeenCalled();
});

test.each([
  [OUTING_GRACE_MS, 0],
  [OUTING_GRACE_MS + 1, 1],
  [-1, 1],
])('with timers stopped, an outing of %i ms by the clock locks %i times', (ms, locks) => {
  const { watch, lock } = watching(true);
  void watch.duringOuting(lasting(1000));
  watch.notePresence('background');
  jest.setSystemTime(Date.now() + ms);
  watch.notePresence('active');
  expect(lock).toHaveBeenCalledTimes(locks);
});
