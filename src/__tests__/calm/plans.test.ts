import { beginBreathing, pauseBreathing, poseAt } from '@/services/calm/breathing';
import { begin, pause, resume, timeLeft } from '@/services/calm/countdown';

test('a countdown is told by its timestamps, and stays between its ends', () => {
  const running = begin(60_000, 1000);
  expect([0, 1000, 21_000, 61_000, 1e9].map((now) => timeLeft(running, now))).toEqual([
    60_000, 60_000, 40_000, 0, 0,
  ]);
  const paused = pause(running, 21_000);
  expect(timeLeft(paused, 1e9)).toBe(40_000);
  expect(timeLeft(resume(paused, 500_000), 510_000)).toBe(30_000);
});

test.each([
  [0, 0, 1, 0],
  [2, 0, 0.5, 0.5],
  [4, 0, 0, 1],
  [6, 0.5, 0, 1],
  [8, 1, 0, 1],
  [10, 1, 0.5, 0.5],
  [12, 1, 1, 0],
  [14, 0.5, 1, 0],
  [16, 0, 1, 0],
])(
  '%i s into breathing the guide is at %d, %d and the lungs %d full',
  (seconds, x, y, fullness) => {
    expect(poseAt(seconds * 1000)).toEqual({ x, y, fullness: expect.closeTo(fullness) });
  },
);

test('a pause goes back to the start of its breath', () => {
  expect(pauseBreathing(beginBreathing(3, 0), 22_000)).toEqual({
    totalMs: 48_000,
    leftMs: 32_000,
    since: null,
  });
});
