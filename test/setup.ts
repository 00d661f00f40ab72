import { setUpTests } from 'react-native-reanimated';

setUpTests();

// A Monday morning, wherever the tests are run.
beforeEach(() => void jest.useFakeTimers({ now: new Date(2027, 2, 1, 8) }));
