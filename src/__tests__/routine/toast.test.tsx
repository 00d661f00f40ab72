import { fireEvent, screen } from '@testing-library/react-native';

import { control, launchApp, tap, unlock } from '../../../test/launchApp';

const toast = () => screen.queryByText(/^Bedtime is added/);

test('a toast goes back with its action, and stays behind when the parent moves on', async () => {
  await launchApp({ family: 'demo' });
  await unlock();
  await tap('Routine', 'Ready-made', 'Add Bedtime', 'Replace');
  await fireEvent(control('Categories'), 'touchStart');
  expect(toast()).toBeVisible();
  await tap('Categories');
  expect(toast()).toBeNull();
});
