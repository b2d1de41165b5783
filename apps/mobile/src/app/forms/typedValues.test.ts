import { readClockTime, readWholeNumber } from './typedValues';

describe('readWholeNumber', () => {
  it.each(['24', ' 24 ', '024', '+24', '24.0', '24,00', '２４', '٢٤', '۲۴', '२४', '\u200f24', '24\u00a0'])(
    'reads %j as 24',
    (typed) => expect(readWholeNumber(typed)).toBe(24),
  );

  it('reads grouped thousands only where they cannot be decimals', () => {
    expect(['1 200', "1'200", '1\u202f200'].map((typed) => readWholeNumber(typed))).toEqual([1200, 1200, 1200]);
    expect(['1.000', '1,200'].map((typed) => readWholeNumber(typed))).toEqual([NaN, NaN]);
  });

  it('takes the unit of its field and no other', () => {
    expect(['4h', '4 Hours', '4 heures'].map((typed) => readWholeNumber(typed, 'hours'))).toEqual([4, 4, 4]);
    expect(readWholeNumber('45 min', 'minutes')).toBe(45);
    expect(readWholeNumber('45 h', 'minutes')).toBeNaN();
  });

  it.each(['4h00', '4:00', '4 hrs.', '4 periods', '4 périodes'])('reads %j as 4 hours', (typed) =>
    expect(readWholeNumber(typed, 'hours')).toBe(4),
  );

  it.each(['90’', '90 min.', '1h30', '1 h 30 min', '1:30', '١:٣٠'])('reads %j as 90 minutes', (typed) =>
    expect(readWholeNumber(typed, 'minutes')).toBe(90),
  );

  it('reads a whole hour as minutes, and no fraction of one', () =>
    expect(['1h', '1 heure', '1h5', '1.5h'].map((typed) => readWholeNumber(typed, 'minutes'))).toEqual([
      60,
      60,
      NaN,
      NaN,
    ]));

  it.each(['2.5', '1h30', '2 4', '1e2', '0x10', 'two', '½'])('never guesses at %j', (typed) =>
    expect(readWholeNumber(typed, 'hours')).toBeNaN(),
  );

  it('tells nothing typed from zero', () => expect([readWholeNumber('  '), readWholeNumber('0')]).toEqual([null, 0]));
});

describe('readClockTime', () => {
  it.each([
    '8:30',
    '08:30',
    '8.30',
    '8,30',
    '8h30',
    '8 H 30',
    '830',
    '0830',
    '8 30',
    '8:30:00',
    '8:30 AM',
    '8h30min',
    '08:30 h',
    '\u200f8\u00a0h\u202f30 ',
    '٨:٣٠',
    '۸٫۳۰',
    '８：３０',
  ])('reads %j as 08:30', (typed) => expect(readClockTime(typed)).toBe('08:30'));

  it.each([
    ['8', '08:00'],
    ['8h', '08:00'],
    ['8h00', '08:00'],
    ['8 heures', '08:00'],
    ['13', '13:00'],
    ['1315', '13:15'],
    ['1:15 p.m.', '13:15'],
    ['12 pm', '12:00'],
    ['12am', '00:00'],
  ])('reads %j as %s', (typed, time) => expect(readClockTime(typed)).toBe(time));

  it.each(['', 'soon', '8:5', '8.5', '14 pm'])('leaves %j to be refused', (typed) =>
    expect(readClockTime(typed)).toBe(typed),
  );
});
