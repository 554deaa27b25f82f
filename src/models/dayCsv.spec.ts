import { listDates } from '../utils/dateKey';
import {
  type DayCsvRow,
  MAX_IMPORT_BYTE_COUNT,
  parseDayCsv,
  parseDayCsvInBatches,
  serializeDayCsv,
} from './dayCsv';

const HEADER = 'date,state,amount,savedAmount,categories,note';

const ROWS: DayCsvRow[] = [
  {
    date: '2027-01-05',
    state: 'kept',
    savedAmount: 4.5,
    categoryNames: [],
    note: 'Tea, "no" cake\n☕',
  },
  { date: '2027-01-25', state: 'essentials', amount: 1234.56, categoryNames: ['Rent', 'Bills'] },
];

const EXPORTED_TEXT = `\uFEFF${HEADER}
2027-01-05,kept,,4.5,,"Tea, ""no"" cake
☕"
2027-01-25,essentials,1234.56,,Rent; Bills,
`;

function buildCsv(...lines: string[]) {
  return `${HEADER}\n${lines.join('\n')}\n`;
}

function buildDailyCsv(rowCount: number, buildCells: (rowIndex: number) => string) {
  const dates = listDates('1900-01-01', '2040-01-01').slice(0, rowCount);
  return buildCsv(dates.map((date, rowIndex) => `${date},${buildCells(rowIndex)}`).join('\n'));
}

function buildRefusal(messageFragment: string) {
  return { rows: [], errors: [{ message: expect.stringContaining(messageFragment) }] };
}

describe('serializeDayCsv', () => {
  it('writes a byte-order mark, the six columns and one row per day', () => {
    expect(serializeDayCsv(ROWS)).toBe(EXPORTED_TEXT);
  });

  it('writes only the header when there are no rows', () => {
    expect(serializeDayCsv([])).toBe(`\uFEFF${HEADER}\n`);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1', "'=1"])('escapes the formula %j', (text) => {
    const row: DayCsvRow = {
      date: '2027-01-05',
      state: 'essentials',
      categoryNames: [text],
      note: text,
    };

    expect(serializeDayCsv([row])).toContain(`,,,"'${text}","'${text}"\n`);
  });

  it('escapes the separator and the backslash in a category name', () => {
    const row: DayCsvRow = {
      date: '2027-01-05',
      state: 'essentials',
      categoryNames: ['Gas; water', 'A\\'],
    };

    expect(serializeDayCsv([row])).toContain(',Gas\\; water; A\\\\,');
  });

  it('pads an amount that resembles grouped thousands', () => {
    const row: DayCsvRow = { date: '2027-01-05', state: 'spent', amount: 1.234, categoryNames: [] };

    expect(serializeDayCsv([row])).toContain('2027-01-05,spent,1.2340,,,');
  });
});

describe('parseDayCsv layouts', () => {
  it.each([
    ['an unchanged export', EXPORTED_TEXT],
    ['no byte-order mark', EXPORTED_TEXT.slice(1)],
    ['no final line break', EXPORTED_TEXT.trimEnd()],
    ['CRLF line endings', EXPORTED_TEXT.replaceAll('\n', '\r\n')],
    ['CR line endings', EXPORTED_TEXT.replaceAll('\n', '\r')],
    ['mixed line endings', EXPORTED_TEXT.replace('"\n', '"\r\n')],
    ['title rows', `sep=,\n"No-buy" year; 2027\n\n${EXPORTED_TEXT.slice(1)}`],
    ['empty rows', EXPORTED_TEXT.replace('note\n', 'note\n\n,,,,,\n  \n')],
    ['a million trailing empty rows', EXPORTED_TEXT + ',,,,,\n'.repeat(1_000_000)],
    ['empty surplus cells', EXPORTED_TEXT.replace('Bills,', 'Bills,,,')],
    ['omitted trailing cells', EXPORTED_TEXT.replace('Bills,', 'Bills')],
    [
      'semicolons, decimal commas and day-first dates',
      'date;state;amount;savedAmount;categories;note\n' +
        '05.01.2027;kept;;4,5;;"Tea, ""no"" cake\n☕"\n' +
        '25.01.2027;essentials;1.234,56 €;;"Rent; Bills";\n',
    ],
    [
      'tabs and month-first dates',
      'date\tstate\tamount\tsavedAmount\tcategories\tnote\n' +
        '1/5/27\tkept\t\t$4.50\t\t"Tea, ""no"" cake\n☕"\n' +
        '1/25/27\tessentials\t$1,234.56\t\tRent; Bills\t\n',
    ],
    [
      'other letter case and spaces',
      ' DATE , State, Amount (€), Saved amount, Categories, Notes\n' +
        ' 2027-01-05 , KEPT, , 4.5, , "Tea, ""no"" cake\n☕" \n' +
        '2027-01-25, Essentials only, 1234.56, , Rent ;Bills, \n',
    ],
    [
      'reordered and extra columns',
      'note,Day,categories,status,state,savedAmount,amount,date\n' +
        '"Tea, ""no"" cake\n☕",Tue,,ok,kept,4.5,,2027-01-05\n' +
        ',Mon,Rent; Bills,ok,essentials,,1234.56,2027-01-25\n',
    ],
  ])('returns the same rows for %s', (_description, text) => {
    expect(parseDayCsv(text)).toStrictEqual({ rows: ROWS, errors: [] });
  });

  it('numbers lines as in the file after titles, empty rows and multi-line notes', () => {
    const text = `Title\n${buildCsv('2027-01-01,kept,,,,"a\nb\nc"', '', '2027-01-02,maybe,,,,')}`;

    expect(parseDayCsv(text).errors).toMatchObject([{ lineNumber: 7 }]);
  });
});

describe('parseDayCsv values', () => {
  it.each([
    ['14.99', 1.234],
    ['"14,99"', 1234],
  ])('resolves 1.234 by the decimal separator of %s', (otherAmount, expectedAmount) => {
    const text = buildCsv('2027-01-01,spent,1.234,,,', `2027-01-02,kept,,${otherAmount},,`);

    expect(parseDayCsv(text).rows[0]?.amount).toBe(expectedAmount);
  });

  it('rejects 1.234 when the file uses both decimal separators', () => {
    const text = buildCsv('2027-01-01,spent,1.234,,,', '2027-01-02,spent,14.99,"2,5",,');

    expect(parseDayCsv(text).errors).toMatchObject([{ lineNumber: 2 }]);
  });

  it('reads an amount of 0 on a kept day as no amount', () => {
    expect(parseDayCsv(buildCsv('2027-01-01,kept,0.00,,,')).rows).toStrictEqual([
      { date: '2027-01-01', state: 'kept', categoryNames: [] },
    ]);
  });

  it.each(["'tis the season", '=1+1', '27" screen'])('retains the unescaped note %s', (note) => {
    expect(parseDayCsv(buildCsv(`2027-01-01,kept,,,,${note}`)).rows[0]?.note).toBe(note);
  });

  it.each([
    ['The date is missing', ',kept,,,,'],
    ['The state is missing', '2027-01-02,,,,,'],
    ['“Yes” could mean kept or spent', '2027-01-02,Yes,,,,'],
    ['“NO” could mean kept or spent', '2027-01-02,NO,,,,'],
    ['“unanswered” isn’t an answer', '2027-01-02,unanswered,,,,'],
    ['A kept day can’t have the spent amount “5”', '2027-01-02,kept,5,,,'],
    ['A spent day can’t have categories. Clear “Rent”', '2027-01-02,spent,,,Rent,'],
    ['more values than there are columns, near “14,99”', '2027-01-02,spent,14,99,,,'],
    ['more values than there are columns, near “no cake”', '2027-01-02,kept,,,,Tea, no cake'],
    ['Shorten it to 500 characters', `2027-01-02,kept,,,,${'n'.repeat(501)}`],
    ['Shorten it to 30 characters', `2027-01-02,essentials,,,${'c'.repeat(31)},`],
    ['This day has 51 categories', `2027-01-02,essentials,,,${'c;'.repeat(51)},`],
    ['2027-01-01 is already on line 2', '1 Jan 2027,spent,,,,'],
  ])('rejects only the invalid row: %s', (messageFragment, line) => {
    expect(parseDayCsv(buildCsv('2027-01-01,kept,,,,', line))).toEqual({
      rows: [{ date: '2027-01-01', state: 'kept', categoryNames: [] }],
      errors: [{ lineNumber: 3, message: expect.stringContaining(messageFragment) }],
    });
  });
});

describe('parseDayCsv with Loop Habit Tracker files', () => {
  const loopText = `Date,Value,Notes
2026-03-05,YES_MANUAL,
2026-03-04,NO,"Shoes, on sale"
2026-03-03,SKIP,
2026-03-02,YES_AUTO,
2026-03-01,UNKNOWN,
`;

  it('maps YES_MANUAL, NO and SKIP to states', () => {
    expect(parseDayCsv(loopText).rows).toEqual([
      { date: '2026-03-05', state: 'kept', categoryNames: [] },
      { date: '2026-03-04', state: 'spent', categoryNames: [], note: 'Shoes, on sale' },
      { date: '2026-03-03', state: 'frozen', categoryNames: [] },
    ]);
  });

  it('reports every other value', () => {
    expect(parseDayCsv(loopText).errors).toEqual([
      { lineNumber: 5, message: expect.stringContaining('“YES_AUTO” isn’t an answer') },
      { lineNumber: 6, message: expect.stringContaining('“UNKNOWN” isn’t an answer') },
    ]);
  });

  it('does not map NO in a value column of YES and NO', () => {
    expect(parseDayCsv('Date,Value\n2026-03-01,YES\n2026-03-02,NO\n').rows).toEqual([]);
  });

  it('refuses the file that combines all habits', () => {
    expect(parseDayCsv('Date,No spend,Run,\n2026-03-01,YES_MANUAL,NO,\n')).toEqual(
      buildRefusal('inside one habit’s folder'),
    );
  });
});

describe('parseDayCsv refusals', () => {
  it.each([
    ['an empty file', '\uFEFF \n', 'This file is empty'],
    ['a header without rows', HEADER, 'no days'],
    [
      'an unrelated table',
      'Date,Payee,Amount\n2027-01-01,Shop,5\n',
      'a “date” and a “state” column',
    ],
    ['a repeated column', 'date,state,Date\n2027-01-01,kept,2027-01-02\n', 'more than one “date”'],
    ['a backup', '{"format":"unspent-backup","version":1}', 'Restore it instead'],
    ['a spreadsheet file', 'PK\u0003\u0004\u0014\0', 'a spreadsheet or a ZIP file'],
    [
      'Latin-1 text',
      Buffer.from(buildCsv('2027-01-01,kept,,,,Café'), 'latin1').toString(),
      'isn’t UTF-8',
    ],
    [
      'UTF-16 text',
      Buffer.from(buildCsv('2027-01-01,kept,,,,'), 'utf16le').toString(),
      'isn’t UTF-8',
    ],
    [
      'truncation inside a note',
      EXPORTED_TEXT.slice(0, EXPORTED_TEXT.indexOf('cake')),
      'on line 2 isn’t closed',
    ],
    [
      'truncation inside an amount',
      EXPORTED_TEXT.slice(0, EXPORTED_TEXT.indexOf('34.56')),
      'partway through line 4',
    ],
    [
      'an unproven date order',
      'date,state\n02/02/2027,kept\n03/02/2027,kept\n',
      '“03/02/2027” on line 3',
    ],
    [
      'a contradictory date order',
      'date,state\n13/1/2027,kept\n1/14/2027,kept\n3/2/2027,kept\n',
      'can’t be told apart',
    ],
  ])('refuses %s', (_description, text, messageFragment) => {
    expect(parseDayCsv(text)).toEqual(buildRefusal(messageFragment));
  });
});

describe('parseDayCsv limits', () => {
  it('accepts 50,000 rows', () => {
    expect(parseDayCsv(buildDailyCsv(50_000, () => 'kept')).rows).toHaveLength(50_000);
  });

  it('stops reading at row 50,001', () => {
    const text = `${buildDailyCsv(50_001, () => 'kept')}"unterminated`;

    expect(parseDayCsv(text)).toEqual(buildRefusal('more than 50,000 rows'));
  });

  it('refuses text longer than MAX_IMPORT_BYTE_COUNT', () => {
    expect(parseDayCsv('x'.repeat(MAX_IMPORT_BYTE_COUNT + 1))).toEqual(buildRefusal('20 MB'));
  });

  it('refuses 1,001 distinct categories', () => {
    const text = buildDailyCsv(1_001, (rowIndex) => `essentials,,,Shop ${rowIndex},`);

    expect(parseDayCsv(text)).toEqual(buildRefusal('more than 1,000 different categories'));
  });

  it('refuses notes whose JSON escapes exceed the storage bound', () => {
    const text = buildDailyCsv(9_000, () => `kept,,,,${'\u0001'.repeat(500)}`);

    expect(parseDayCsv(text)).toEqual(buildRefusal('more room than one import allows'));
  });
});

describe('parseDayCsvInBatches', () => {
  it('reports the completed fraction before each batch', async () => {
    const onProgress = jest.fn().mockResolvedValue(undefined);

    await parseDayCsvInBatches(
      buildDailyCsv(2_500, () => 'kept'),
      onProgress,
    );

    expect(onProgress.mock.calls).toEqual([[0], [0.4], [0.8]]);
  });

  it('returns each row with its first line number', async () => {
    const { numberedRows } = await parseDayCsvInBatches(EXPORTED_TEXT, jest.fn());

    expect(numberedRows).toEqual([
      { lineNumber: 2, row: ROWS[0] },
      { lineNumber: 4, row: ROWS[1] },
    ]);
  });

  it('lists the known and the ignored columns', async () => {
    const parsed = await parseDayCsvInBatches(
      'State,My mood,Date,\nkept,fine,2027-01-01,\n',
      jest.fn(),
    );

    expect(parsed).toMatchObject({ columns: ['date', 'state'], ignoredColumnNames: ['My mood'] });
  });
});
