import { screen } from '@testing-library/react-native';

import { hasControl, launchApp, tap, unlock } from '../../../test/launchApp';

test('mended data is reported at the next unlock, however much later, until dismissed', async () => {
  const phone = await launchApp({
    family: 'demo',
    before: ({ disk }) => disk.values.set('boards', '{'),
  });
  expect(screen.queryByRole('alert')).toBeNull();
  await launchApp({ phone });
  await unlock();
  expect(screen.getByRole('alert')).toHaveTextContent(/mended from its spare copy/);
  await tap('Dismiss', 'Back to Kid mode');
  await unlock();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('lost data is reported, with the way to a backup', async () => {
  await launchApp({
    family: 'demo',
    before({ disk }) {
      disk.values.set('boards', '{');
      disk.files.set('records/boards', '{');
    },
  });
  await unlock();
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be mended/);
  expect(hasControl('Restore a backup')).toBe(true);
});

test('data that could not be read is reported, and can be tried again', async () => {
  const phone = await launchApp({
    family: 'demo',
    before({ disk }) {
      disk.beforeRead = (target) => target.endsWith('boards') && Promise.reject(new Error('EIO'));
    },
  });
  await unlock();
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be read/);
  phone.disk.beforeRead = () => {};
  await tap('Try again');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('data from a newer version asks for an update', async () => {
  await launchApp({
    family: 'demo',
    before: ({ disk }) => disk.values.set('boards', '{"version":99,"data":[]}'),
  });
  await unlock();
  expect(screen.getByRole('alert')).toHaveTextContent(/Update the app/);
});
