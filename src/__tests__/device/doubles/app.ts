import { AppState, Platform, type AppStateStatus } from 'react-native';

export const isAndroid = Platform.OS === 'android';

const listeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  listeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export async function setAppState(state: AppStateStatus) {
  [...listeners].forEach((listener) => listener(state));
  await pass();
}

/** Loads an adapter as a new launch would, with no memory, beside the same React Native. */
export function afresh<T>(load: () => T, doubles: Record<string, unknown>): T {
  const kept = { ...doubles, 'react-native': { AppState, Platform } };
  let adapter!: T;
  jest.resetModules();
  for (const [name, double] of Object.entries(kept)) jest.doMock(name, () => double);
  jest.isolateModules(() => void (adapter = load()));
  return adapter;
}
