// Rewrites constants/currencies.json. Hermes has no Intl.DisplayNames, so the names are looked up here instead.
import { writeFileSync } from 'node:fs';
import * as currencies from 'dinero.js/currencies';

const names = new Intl.DisplayNames('en', { type: 'currency' });
const codes = Object.values(currencies).map(({ code }) => code);
const table = Object.fromEntries(codes.sort().map((code) => [code, names.of(code)]));
writeFileSync(new URL('../constants/currencies.json', import.meta.url), `${JSON.stringify(table, null, 2)}\n`);
