import type { Tour } from '.';
import { picnicSet } from '../../boardFiles';
import { downloadBackup, fileOf, openBackup, pickBoards } from '../files';

const SET = fileOf(picnicSet('Wednesday afternoon picnic words'));

export const importBoards: Tour = async (app, scene) => {
  await pickBoards(app, 'demo', fileOf('%PDF-1.7'));
  await app.page.getByRole('alert').waitFor();
  await scene('import-wrong-file');
  await app.choose('Choose a file', SET);
  await app.control('Add these boards').waitFor();
  await scene('import-preview');
  await app.control('Choose another file').scrollIntoViewIfNeeded();
  await scene('import-summary');

  // A file that never finishes being read keeps the progress in view.
  await app.page.evaluate(() => void (Blob.prototype.arrayBuffer = () => new Promise(() => {})));
  await app.choose('Choose another file', SET);
  await app.control('Cancel').waitFor();
  await scene('import-progress');

  await pickBoards(app, 'premium', SET);
  await app.tap('Add these boards');
  await app.control('Add tile').waitFor();
  await scene('import-added');
  await app.tap('Back');
  await app.choose('Import boards', SET);
  await app.control('Add these boards').waitFor();
  await scene('import-again');
};

export const backup: Tour = async (app, scene) => {
  const profile = {
    id: 'child',
    name: 'Maximiliana Wilhelmina Featherstonehaugh',
    photoPath: 'media/gone.jpg',
    createdAt: '2027-01-01T09:00:00Z',
  };
  await app.open('family=premium');
  await app.storeValue('family=premium', 'profile', JSON.stringify({ version: 1, data: profile }));
  await app.open('family=premium');
  await app.unlock();
  await openBackup(app);
  await app.control('Choose a folder').waitFor();
  await scene('backup');
  await app.tap('Include check-ins');
  await app.page.getByText(/cloud folder/).scrollIntoViewIfNeeded();
  await scene('backup-lower');
  const file = await downloadBackup(app);
  await scene('backup-saved');

  await app.open('family=demo');
  await app.unlock();
  await app.tap('Settings', 'Restore a backup');
  await scene('restore-pin');
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.enterPin()]);
  await chooser.setFiles(fileOf(file.buffer.subarray(0, 500)));
  await app.control('Choose a file').waitFor();
  await app.page.getByText(/cut short/).waitFor();
  await scene('restore-cut-short');
  await app.choose('Choose a file', file);
  await app.control('Restore this backup').waitFor();
  await scene('restore');
  await app.control('Choose another file').scrollIntoViewIfNeeded();
  await scene('restore-lower');
  await app.tap('Restore this backup');
  await scene('restore-question');
};
