import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { keepTimersInOrder } from './orderTimers';

setUpTests();
// Reanimated follows a scroll view by its native tag, which the preset's stand-in lacks.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

// A Monday morning, wherever the tests are run.
beforeEach(() => void jest.useFakeTimers({ now: new Date(2027, 2, 1, 8) }));
beforeEach(keepTimersInOrder);
