import {
  formatDateRange,
  formatDuration,
  formatLongDuration,
  formatTime,
} from '../src/utils/format';

it.each([
  [0, '0 min'],
  [59, '59 min'],
  [60, '1 h'],
  [95, '1 h 35 min'],
])('formatDuration(%d) is %j', (durationMin, expectedText) => {
  expect(formatDuration(durationMin)).toBe(expectedText);
});

it.each([
  [1, '1 minute'],
  [2, '2 minutes'],
  [61, '1 h 1 min'],
])('formatLongDuration(%d) is %j', (durationMin, expectedText) => {
  expect(formatLongDuration(durationMin)).toBe(expectedText);
});

it.each([
  [true, '00:05'],
  [false, '12:05 AM'],
])(
  'formatTime with uses24HourClock %s is %j',
  (uses24HourClock, expectedText) => {
    expect(formatTime('2027-01-06T00:05', uses24HourClock)).toBe(expectedText);
  },
);

it.each([
  ['2027-01-04', '2027-01-10', '4 – 10 January'],
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
  ['2026-12-21', '2026-12-27', '21 – 27 December 2026'],
])('formatDateRange(%s, %s) is %j', (firstDate, lastDate, expectedText) => {
  expect(formatDateRange(firstDate, lastDate, '2027-01-06')).toBe(expectedText);
});
