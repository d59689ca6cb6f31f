import {
  formatDataAge,
  formatDate,
  formatLongDateTime,
  formatRelativeDateTime,
  formatShortDate,
  getCountdownParts,
} from './dates';

// A Saturday. ISO strings without an offset are local times, so the tests pass in any time zone.
const now = '2027-01-09T15:19:00';

describe('formatRelativeDateTime', () => {
  it.each([
    ['2027-01-08T23:59:00', 'ieri alle 23:59'],
    ['2027-01-09T20:45:00', 'oggi alle 20:45'],
    ['2027-01-10T00:05:00', 'domani alle 00:05'],
    ['2027-01-15T15:00:00', 'venerdì alle 15:00'],
    ['2027-01-16T15:00:00', 'sabato 16 gennaio alle 15:00'],
    ['2027-01-06T12:30:00', 'mercoledì 6 gennaio alle 12:30'],
    ['2026-12-20T18:00:00', 'domenica 20 dicembre 2026 alle 18:00'],
  ])('writes %s as "%s"', (date, expected) => {
    expect(formatRelativeDateTime(date, now)).toBe(expected);
  });
});

it('starts a long date with a capitalized weekday', () => {
  expect(formatLongDateTime('2027-01-16T15:00:00')).toBe('Sabato 16 gennaio, 15:00');
});

it('includes the year in a date', () => {
  expect(formatDate(now)).toBe('9 gennaio 2027');
});

it('abbreviates the month in a short date', () => {
  expect(formatShortDate(now)).toBe('9 gen');
});

describe('formatDataAge', () => {
  it('omits the day for data from today', () => {
    expect(formatDataAge('2027-01-09T14:32:00', now)).toBe('alle 14:32');
  });

  it('names the day for older data', () => {
    expect(formatDataAge('2027-01-08T14:32:00', now)).toBe('ieri alle 14:32');
  });
});

describe('getCountdownParts', () => {
  it('splits the remaining time', () => {
    expect(getCountdownParts('2027-01-11T18:23:05', now)).toEqual({
      days: 2,
      hours: 3,
      minutes: 4,
      seconds: 5,
    });
  });

  it('shows one second until the deadline is reached', () => {
    expect(getCountdownParts('2027-01-09T15:19:00.200', now).seconds).toBe(1);
  });

  it('stays at zero after the deadline', () => {
    expect(getCountdownParts('2027-01-09T15:00:00', now)).toEqual({
      days: 0,
      hours: 0,
      minutes: 0,
      seconds: 0,
    });
  });
});
