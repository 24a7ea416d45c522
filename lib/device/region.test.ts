import { Platform } from 'react-native';
import { readRegion } from '@/lib/device/region';
import { formatDay } from '@/lib/rules/dates/format';
import { parseDay } from '@/lib/rules/dates/parseDay';
import { formatAmount } from '@/lib/rules/money/amount';
import { ignoreCalendarRequests } from '@/test/fakes/hermes';
import { asReported } from '@/test/locales';
import { phone } from '@/test/phone';

if (Platform.OS === 'android') ignoreCalendarRequests();

test.each([
  ['en-GB', '2027-05-08', '8 May 2027', /^1,234.50$/],
  ['en-BR', '2027-05-08', '8 May 2027', /^1\.234,50$/],
  ['en-TH', '2027-05-08', '8 May 2027', /^1,234.50$/],
  ['de-CH', '2027-05-08', '8. Mai 2027', /^1['’]234\.50$/],
  ['de-US', '2027-08-05', '5. Aug. 2027', /^1,234.50$/],
  ['en-US', '2027-08-05', 'Aug 5, 2027', /^1,234.50$/],
])('on a phone set to %s, 8/5/2027 is %s', (setting, day, shown, amount) => {
  const locale = asReported(setting);
  expect([parseDay('8/5/2027', locale, '2027-01-06').value, formatDay(day, locale, 'medium')]).toEqual([day, shown]);
  expect(formatAmount(1234.5, locale)).toMatch(amount);
});

test.each(['th-TH', 'fa-IR', 'ar-SA'])('%s prints Gregorian months and years', (setting) => {
  expect(formatDay('2027-03-10', asReported(setting), 'monthAndYear')).toMatch(/^(มีนาคม|مارس|March) (2027|۲۰۲۷|٢٠٢٧)$/);
});

test.each(['zh-Hant-TW', 'sr-Latn-RS'])('%s keeps its script', (setting) => {
  phone.locale = setting;
  expect(readRegion().locale).toBe(setting);
});
