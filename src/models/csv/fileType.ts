import { hasBackupSignature } from '../backup';
import { CsvInputError } from './csvError';
import { BYTE_ORDER_MARK } from './csvRow';

/** Excel, Numbers and OpenDocument files are ZIP archives, and so is Loop's export. */
const ZIP_SIGNATURE = 'PK\u0003\u0004';
const REPLACEMENT_CHARACTER = '\uFFFD';

/** After a UTF-8 byte-order mark, these characters are content that a user typed or pasted. */
function hasDecodingErrors(text: string): boolean {
  if (text.startsWith(BYTE_ORDER_MARK)) return false;
  return text.includes(REPLACEMENT_CHARACTER) || text.includes('\0');
}

/** Throws when `text` is empty, is another kind of file, or was not encoded as UTF-8. */
export function assertCsvText(text: string): void {
  if (!/\S/.test(text)) {
    throw new CsvInputError('This file is empty. Choose a CSV file that holds your days.');
  }
  if (hasBackupSignature(text)) {
    throw new CsvInputError('This is an Unspent backup, not a CSV file. Restore it instead.');
  }
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw new CsvInputError(
      'This is a spreadsheet or a ZIP file, not a CSV file. Save the spreadsheet as “CSV UTF-8”, or unzip the file and choose the CSV inside.',
    );
  }
  if (hasDecodingErrors(text)) {
    throw new CsvInputError(
      'This file isn’t UTF-8 text, so some of it can’t be read. If it holds your days, open it in your spreadsheet app and save it as “CSV UTF-8”.',
    );
  }
}
