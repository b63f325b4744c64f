/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {
  formatDate,
  formatTimestamp,
  isIsoDate,
  toIsoDate,
  toJsDate,
} from '../../src/domain/dates';

const { setSystemTimeZone } = global;

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => setSystemTimeZone(timeZone));

  test('a meet on 2026-01-10 shows as the 10th', () => {
    expect(formatDate('2026-01-10', 'en-US')).toBe('Jan 10, 2026');
  });

  test('the date picker opens on the 10th', () => {
    expect(toJsDate('2026-01-10').toLocaleDateString('en-US', { timeZone })).toBe('1/10/2026');
  });

  test('the picked date converts back to the 10th', () => {
    expect(toIsoDate(toJsDate('2026-01-10').getTime())).toBe('2026-01-10');
  });
});

describe('after the system zone changes from Los Angeles to New York', () => {
  beforeEach(() => setSystemTimeZone('America/Los_Angeles'));

  test('a meet keeps its date', () => {
    expect(formatDate('2027-03-14', 'en-US')).toBe('Mar 14, 2027');
    setSystemTimeZone('America/New_York');
    expect(formatDate('2027-03-14', 'en-US')).toBe('Mar 14, 2027');
  });

  test('a timestamp shows in New York time', () => {
    const timestamp = Date.parse('2027-01-10T06:30:00Z');
    expect(formatTimestamp(timestamp, 'en-US')).toMatch(/^Jan 9, 2027, 10:30\sPM$/);
    setSystemTimeZone('America/New_York');
    expect(formatTimestamp(timestamp, 'en-US')).toMatch(/^Jan 10, 2027, 1:30\sAM$/);
  });
});

test.each(['2026-02-30', '1/10/2026', '2026-01-10T00:00:00Z', 20260110])(
  '%p is not a meet date',
  (value) => {
    expect(isIsoDate(value)).toBe(false);
  },
);
