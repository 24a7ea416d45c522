import * as fc from 'fast-check';
import { formatAmount, parseAmount } from '@/lib/rules/money/amount';
import { currencyChoices, regionCurrency } from '@/lib/rules/money/currencies';
import { blankForm, formOf, formRules } from '@/lib/rules/trips/form';
import cases from '@/test/cases/budgets.json';
import { asReported } from '@/test/locales';
import { aTrip } from '@/test/trips';

function budgetOf(budget, locale) {
  const form = { ...blankForm('2027-01-06'), title: 'Trip', currency: 'EUR', budget };
  const { data, error } = formRules(asReported(locale), '2027-01-06').safeParse(form);
  return error ? `error in ${error.issues[0].path}` : data.budget;
}

const everyday = [
  { locale: 'de-DE', typed: '12,50', expect: 12.5 },
  { locale: 'en-US', typed: '1,234', expect: 1234 },
];

test.each([...cases, ...everyday])('in $locale, case %# gives $expect', ({ locale, typed, expect: wanted }) => {
  expect(budgetOf(typed, locale)).toBe(wanted === 'error' ? 'error in budget' : wanted);
});

test.each([
  ['1.005', 'could be thousands or decimals. Type 1005'],
  ['0.001', 'at most 2 decimal places'],
  ['-5', 'cannot be negative'],
  ['$500', 'only digits'],
  ['1,23,4', 'separators'],
])('the error for "%s" names the cause', (typed, cause) => {
  expect(parseAmount(typed, 'en-US').error).toContain(cause);
});

test('any amount, as shown or as the Editor fills it in, reads back exactly', () => {
  const locales = fc.constantFrom(
    'en-US',
    'de-DE',
    'fr-FR',
    'de-CH',
    'en-IN',
    'ar-EG',
    'es-ES',
    'fa-IR',
    'bn-BD',
    'pt-BR',
  );
  const cents = fc.oneof(
    fc.nat(999_999),
    fc.nat(99_999).map((whole) => whole * 100),
    fc.integer({ min: 0, max: 99_999_999_999_999 }),
  );
  fc.assert(
    fc.property(cents, locales, (count, locale) => {
      const budget = count / 100;
      expect(budgetOf(formatAmount(budget, locale), locale)).toBe(budget);
      expect(budgetOf(formOf(aTrip({ budget }), locale).budget, locale)).toBe(budget);
    }),
    { numRuns: 1000 },
  );
});

test("the region's currency leads the list, and a retired code from an old trip stays on it", () => {
  const labels = currencyChoices(['CHF', null, 'DEM']).map(({ label }) => label);
  expect(labels.slice(0, 3)).toEqual(['CHF · Swiss Franc', 'DEM', 'AED · United Arab Emirates Dirham']);
  expect(labels.filter((label) => label.startsWith('CHF'))).toHaveLength(1);
});

test("where the device names no currency, the region's is found from its code", () => {
  expect(['de-CH', 'en-DE', 'es-CL', 'zh-Hant-TW', 'en'].map(regionCurrency)).toEqual([
    'CHF',
    'EUR',
    'CLP',
    'TWD',
    null,
  ]);
});
