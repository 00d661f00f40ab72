import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { MomentPicker } from '@/services/device/phone/MomentPicker';

import { isAndroid } from './doubles/app';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));

const CHOSEN = new Date(2027, 2, 1, 7, 30);
const open = DateTimePickerAndroid.open as jest.Mock;
const onChange = jest.fn();
const onClose = jest.fn();

const picker = () => (
  <MomentPicker mode="time" label="Time" value={new Date()} onChange={onChange} onClose={onClose} />
);

beforeEach(() => jest.clearAllMocks());

test('a chosen time is reported, and only Android’s dialog closes on it', () => {
  render(picker());
  if (isAndroid) open.mock.lastCall[0].onValueChange({}, CHOSEN);
  else fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, CHOSEN);
  expect(onChange.mock.calls).toEqual([[CHOSEN]]);
  expect(onClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

if (isAndroid) {
  test('the dialog opens once, and does not stay over Kid mode when the lock falls', () => {
    render(picker());
    screen.rerender(picker());
    expect(open.mock.calls).toMatchObject([[{ mode: 'time', is24Hour: true }]]);
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });

  test.each(['onDismiss', 'onError'])('%s closes it with no change', (event) => {
    render(picker());
    open.mock.lastCall[0][event]();
    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });
}
