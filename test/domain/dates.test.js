import { Settings } from 'luxon';
import { formatDate, isIsoDate, toIsoDate, toJsDate } from '../../src/domain';

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => {
    Settings.defaultZone = timeZone;
  });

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

test.each(['2026-02-30', '1/10/2026', '2026-01-10T00:00:00Z', 20260110])(
  '%p is not a meet date',
  (value) => {
    expect(isIsoDate(value)).toBe(false);
  },
);
