import countries from '@/constants/countries.json';
import { remembered } from '@/lib/rules/remembered';

const COUNTRIES: Record<string, string[] | undefined> = countries;

/** The languages that are written in more than one script. */
const TWO_SCRIPTS = ['az', 'bs', 'ff', 'ks', 'pa', 'sd', 'sr', 'uz', 'yue', 'zh'];

/** An iPhone names a script for every language, and Intl takes `en-Latn-GB` for plain `en`. */
export function localeTag(language: string, script: string | null, region: string | null): string {
  return [language, TWO_SCRIPTS.includes(language) && script, region].filter(Boolean).join('-');
}

export const regionOf = (locale: string): string => /-([A-Z]{2})$/.exec(locale)?.[1] ?? '';

export const withoutRegion = (locale: string): string => locale.replace(/-([A-Z]{2}|\d{3})$/, '');

const habitsOf = (locale: string): string =>
  `${new Intl.DateTimeFormat(locale).format(2e12)} ${(1234567.5).toLocaleString(locale)}`;

/**
 * The locale that gives a region's order and separators. For a pair that it lacks, such as English in Brazil, Intl
 * ignores the region, and the region's main language then stands in.
 */
export const regionalLocale = remembered((locale) => {
  const region = regionOf(locale);
  const language = COUNTRIES[region]?.[1];
  if (!language || locale.startsWith(`${language}-`) || habitsOf(locale) !== habitsOf(withoutRegion(locale)))
    return locale;
  return `${language}-${region}`;
});
