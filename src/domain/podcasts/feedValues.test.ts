import fc from 'fast-check';
import { parseDuration, parseFeedDate } from './feedValues';

describe('parseDuration', () => {
  it.each([
    ['3120', 3120],
    ['3120.8', 3120],
    ['52:07', 3127],
    ['75:00', 4500],
    ['1:02:03', 3723],
    ['00:49.53', 49],
    [':45', 45],
    ['52 min', 3120],
    ['1 hour 5 minutes', 3900],
    ['PT1H2M3S', 3723],
  ])('reads %s as %d s', (text, expected) => {
    expect(parseDuration(text)).toBe(expected);
  });

  it.each(['', '0', '00:00:00', '-5', 'unknown', '1:2:3:4', '35947650'])('reads %j as unknown', (text) => {
    expect(parseDuration(text)).toBeNull();
  });
});

describe('parseFeedDate', () => {
  it.each([
    ['Wed, 06 Jan 2027 10:30:00 +0100', '2027-01-06T09:30:00Z'],
    ['Wed, 06 Jan 2027 10:30:00 -0330', '2027-01-06T14:00:00Z'],
    ['Wed 6 Jan 2027 10:30 EST', '2027-01-06T15:30:00Z'],
    ['Thurs, 7 January 2027 10:30:15 GMT+2', '2027-01-07T08:30:15Z'],
    ['06 Sept 27 10:30:00 PDT', '2027-09-06T17:30:00Z'],
    ['Wed, 06 Jan 2027 010:30:000 CST', '2027-01-06T16:30:00Z'],
    ['Wed, 6th Jan 2027 10:30', '2027-01-06T10:30:00Z'],
    ['January 6th, 2027 1:05 PM', '2027-01-06T13:05:00Z'],
    ['Jan 6, 2027 12:05 am', '2027-01-06T00:05:00Z'],
    ['2027-01-06T10:30:00.250+05:30', '2027-01-06T05:00:00Z'],
    ['2027-01-06', '2027-01-06T12:00:00Z'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseFeedDate(text)).toBe(Date.parse(expected));
  });

  it.each(['', 'yesterday', '31 Feb 2027 10:00 GMT', '6 Foo 2027', '01/02/2027', '0000-00-00'])(
    'reads %j as unknown',
    (text) => {
      expect(parseFeedDate(text)).toBeNull();
    },
  );

  it('reads every well-formed RFC 822 and ISO 8601 date', () => {
    fc.assert(
      fc.property(fc.nat({ max: 4_000_000_000 }), (epochS) => {
        const date = new Date(epochS * 1000);
        expect(parseFeedDate(date.toUTCString())).toBe(date.getTime());
        expect(parseFeedDate(date.toISOString())).toBe(date.getTime());
      }),
      { seed: 1 },
    );
  });
});
