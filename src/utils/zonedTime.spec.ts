import { toLocalDateTime, toTimestamp } from './zonedTime';

describe('toLocalDateTime', () => {
  it('formats the first hour of a day as 00', () => {
    expect(toLocalDateTime(Date.parse('2027-01-09T15:20Z'), 'Asia/Tokyo')).toEqual({
      date: '2027-01-10',
      time: '00:20',
    });
  });
});

describe('toTimestamp', () => {
  it.each([
    ['the evening after daylight saving starts', '2027-03-14', '21:00', '2027-03-15T01:00Z'],
    ['the evening after daylight saving ends', '2027-11-07', '21:00', '2027-11-08T02:00Z'],
    ['a skipped time', '2027-03-14', '02:30', '2027-03-14T07:30Z'],
    ['a repeated time', '2027-11-07', '01:30', '2027-11-07T05:30Z'],
  ])('resolves %s in New York', (_name, date, time, expected) => {
    expect(toTimestamp({ date, time }, 'America/New_York')).toBe(Date.parse(expected));
  });
});
