import { screen } from '@testing-library/react-native';

import { launchApp, sentence, tap } from '../../test/launchApp';

test('a screen that throws leads back home, where the sentence is still waiting', async () => {
  const { device } = await launchApp({ family: 'demo' });
  await tap('Talk', 'help', 'Home');
  const report = jest.spyOn(console, 'error').mockImplementation(() => {});
  device.system.uses24HourClock = () => {
    throw new Error('The system would not answer');
  };

  await tap('Routine');
  expect(screen.getByText('Something went wrong')).toBeVisible();
  report.mockRestore();

  await tap('Home', 'Talk', 'more');
  expect(sentence()).toEqual(['help', 'more']);
});
