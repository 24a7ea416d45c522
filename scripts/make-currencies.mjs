// Rewrites constants/currencies.json. Hermes has no Intl.DisplayNames, so the names are looked up here instead.
import { writeFileSync } from 'node:fs';
import * as currencies from 'dinero.js/currencies';

const names = new Intl.DisplayNames('en', { type: 'currency' });
// Accounting units, which no traveler can spend.
const FUNDS = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW', 'XAD'];
const codes = Object.values(currencies)
  .map(({ code }) => code)
  .filter((code) => !FUNDS.includes(code));
const table = Object.fromEntries(codes.sort().map((code) => [code, names.of(code)]));
writeFileSync(new URL('../constants/currencies.json', import.meta.url), `${JSON.stringify(table, null, 2)}\n`);
