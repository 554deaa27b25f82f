import type { ScreenFlow } from './screenFlow';

const CSV_TEXT = [
  'Date;State;Amount;Note;Mood',
  '2025-03-01;kept;;First day;good',
  '2025-03-02;spent;14,99;Headphones;',
  '2027-01-19;spent;8;Coffee beans;',
  '2025-02-30;kept;;;',
].join('\r\n');

export const dataFlows: Record<string, ScreenFlow> = {
  async transfer(preview, inspect) {
    await preview.open('free');
    await preview.press('Settings');
    const backupText = await preview.downloadFile(/^Back up/);
    await inspect('backup-dialog');
    await preview.press('Yes, it’s saved');
    await preview.press('Restore or import');
    await inspect('choices');
    await preview.chooseFile(/^Restore a backup/, 'backup.json', backupText.slice(0, 500));
    await inspect('file-error');
    await preview.chooseFile(/^Restore a backup/, 'backup.json', backupText);
    await inspect('backup-preview');
    await preview.press('Restore');
    await inspect('restore-dialog');
    await preview.press('Cancel');
    await preview.press('Not now');
    await preview.chooseFile(/^Import a CSV/, 'days.csv', CSV_TEXT);
    await preview.press('1 conflicting', 'radio');
    await inspect('csv-conflicts');
    await preview.press('1 rejected', 'radio');
    await inspect('csv-rejected');
    await preview.press('Import 2 days');
    await preview.press('Delete all data');
    await inspect('delete-all');
  },

  async 'new-phone'(preview, inspect) {
    await preview.open('fresh');
    await preview.press('Restore from a backup');
    await inspect('restore');
    await preview.page.evaluate(() => {
      Blob.prototype.arrayBuffer = () => new Promise(() => undefined);
    });
    await preview.chooseFile('Choose a backup', 'backup.json', '{}');
    await preview.findText('Reading the file').waitFor();
    await inspect('progress');
  },

  async 'launch-failure'(preview, inspect) {
    await preview.open('free');
    await preview.page.evaluate(() =>
      localStorage.setItem('unspent:activeGeneration', '{"formatVersion":2,"generation":1}'),
    );
    await preview.page.reload();
    await preview.findByRole('button', 'Retry').waitFor();
    await inspect('newer-format');
    await preview.page.evaluate(() => {
      Storage.prototype.getItem = (key) => {
        throw new Error(`getItem failed for key=${key}`);
      };
    });
    await preview.press('Retry');
    await inspect('unreadable');
  },

  async recovery(preview, inspect) {
    await preview.open('free');
    await preview.page.evaluate(() => localStorage.setItem('unspent:g1:days:2026', '[{"date":'));
    await preview.page.reload();
    await preview.findByRole('button', 'Retry').waitFor();
    await inspect('damaged');
    await preview.press('Go on with what is readable');
    await inspect('continue-dialog');
    await preview.press('Go on');
    await preview.findByRole('button', 'No').waitFor();
    await preview.page.evaluate(() => {
      Storage.prototype.setItem = (key) => {
        if (key.startsWith('unspent:')) throw new Error(`Quota exceeded for key=${key}`);
      };
    });
    await preview.press('No');
    await inspect('save-error');
  },
};
