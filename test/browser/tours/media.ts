import type { Tour } from '.';

export const mediaTroubles: Tour = async (app, scene) => {
  await app.open('family=demo');
  await app.unlock();
  await app.tap('Boards', 'My words', 'Add tile');
  await app.type('Label', 'blankie');
  const buffer = Buffer.from('cut short');
  await app.choose('Choose photo', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await app.page.getByRole('alert').scrollIntoViewIfNeeded();
  await scene('tile-photo-failed');

  await app.page.evaluate(() => {
    navigator.permissions.query = async () => ({ state: 'denied' });
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await app.tap('Take photo');
  await app.control('Open Settings').scrollIntoViewIfNeeded();
  await scene('tile-camera-denied');
  await app.tap('Record');
  await app.control('Open Settings').nth(1).scrollIntoViewIfNeeded();
  await scene('tile-microphone-denied');
};
