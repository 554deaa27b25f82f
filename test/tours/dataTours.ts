import type { Tour } from './tour';

const CSV_TEXT = [
  'Date;State;Amount;Note;Mood',
  '2025-03-01;kept;;First day;good',
  '2025-03-02;spent;14,99;Headphones;',
  '2027-01-19;spent;8;Coffee beans;',
  '2025-02-30;kept;;;',
].join('\r\n');

export const dataTours: Record<string, Tour> = {
  async transfer(preview, inspect) {
    await preview.open('free');
    await preview.press('Settings');
    const backupText = await preview.downloadFile(/^Back up/);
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
