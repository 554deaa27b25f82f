import {
  type AmountFormat,
  createAmountFieldSchema,
  formatAmountInput,
  parseAmount,
  sumAmounts,
} from './amount';

const POINT_FORMAT: AmountFormat = { decimalSeparator: '.', fractionDigitCount: 2 };
const COMMA_FORMAT: AmountFormat = { decimalSeparator: ',', fractionDigitCount: 2 };

describe.each([POINT_FORMAT, COMMA_FORMAT])(
  'parseAmount with decimalSeparator $decimalSeparator',
  (format) => {
    it.each([
      ['14,99', 14.99],
      ['14.99', 14.99],
      ['1,234.56', 1234.56],
      ['1.234,56', 1234.56],
      ['1 234,56', 1234.56],
      ['1,23,456.5', 123456.5],
      ['1.000.000', 1_000_000],
      ['١٤٫٩٩', 14.99],
      [' .5 ', 0.5],
      ['0', 0],
      ['999999999', 999_999_999],
    ])('parses "%s" as %d', (text, amount) => {
      expect(parseAmount(text, format)).toEqual({ amount });
    });

    it.each([
      ['-1', /0 or more/],
      ['1000000000', /999,999,999 or less/],
      ['0.125', /at most 2 decimals/],
      ['1e3', /Enter a number/],
      ['1.2.3', /Enter a number/],
      ['.', /Enter a number/],
    ])('rejects "%s"', (text, expectedError) => {
      expect(parseAmount(text, format)).toEqual({ error: expect.stringMatching(expectedError) });
    });
  },
);

describe('parseAmount', () => {
  it.each([
    ['.', 1234],
    [',', 1.234],
  ] as const)('resolves "1,234" by decimalSeparator "%s"', (decimalSeparator, amount) => {
    expect(parseAmount('1,234', { decimalSeparator, fractionDigitCount: 3 })).toEqual({ amount });
  });

  it('rejects decimals in a currency without them', () => {
    expect(parseAmount('5.5', { ...POINT_FORMAT, fractionDigitCount: 0 })).toEqual({
      error: 'Enter a whole number. This currency has no decimals.',
    });
  });
});

describe('formatAmountInput', () => {
  it('pads the fraction and uses the separator of the region', () => {
    expect(formatAmountInput(62.4, COMMA_FORMAT)).toBe('62,40');
  });
});

describe('createAmountFieldSchema', () => {
  it('returns undefined for a cleared field', () => {
    expect(createAmountFieldSchema(POINT_FORMAT, 5).parse(' ')).toBeUndefined();
  });

  it('returns initialAmount for unedited text with too many decimals', () => {
    expect(createAmountFieldSchema(COMMA_FORMAT, 1.234).parse('1,234')).toBe(1.234);
  });
});

describe('sumAmounts', () => {
  it('sums 0.1 and 0.2 to exactly 0.3', () => {
    expect(sumAmounts([0.1, undefined, 0.2])).toBe(0.3);
  });
});
