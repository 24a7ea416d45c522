import { blankForm, formRules } from '@/lib/rules/trips/form';

const check = (form) =>
  formRules('en-US', '2027-01-06').safeParse({ ...blankForm('2027-01-06'), title: 'Trip', ...form });
const names = (count) => Array.from({ length: count }, (_, index) => `Friend ${index}`);

test.each([
  ['title', 80],
  ['description', 2000],
  ['notes', 10000],
])('%s holds %i code points and no more', (field, limit) => {
  expect(check({ [field]: '🏖'.repeat(limit) }).data[field]).toBe('🏖'.repeat(limit));
  expect(check({ [field]: '🏖'.repeat(limit + 1) }).error.issues).toMatchObject([
    { path: [field], message: expect.stringContaining('1 too many') },
  ]);
});

test('companions are limited in number and length, the half-typed one included', () => {
  expect(check({ companions: names(19), typedCompanion: 'é'.repeat(40) }).data.companions).toHaveLength(20);
  expect(check({ companions: names(20), typedCompanion: 'Ana' }).error.issues[0].message).toBe(
    'List at most 20 companions',
  );
  expect(check({ typedCompanion: 'é'.repeat(41) }).error.issues[0].path).toEqual(['companions']);
  expect(check({ companions: ['Ana'], typedCompanion: ' ana, Tom ,' }).data.companions).toEqual(['Ana', 'Tom']);
});

test('a currency needs no budget, but even a budget of 0 needs a currency', () => {
  expect(check({ currency: 'EUR' }).success).toBe(true);
  expect(check({ budget: '0' }).error.issues).toMatchObject([{ path: ['currency'], message: 'Pick a currency' }]);
});

test('text that SQLite could not hold is made storable, and a blank title is none', () => {
  expect(check({ notes: 'a\0b\ud83c' }).data.notes).toBe('ab\ufffd');
  expect(check({ title: ' \t ' }).error.issues[0].message).toBe('Enter a title');
});
