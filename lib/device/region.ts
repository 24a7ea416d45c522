import { getCalendars, getLocales } from 'expo-localization';
import { create } from 'zustand';
import { localeTag } from '@/lib/rules/locales';

export type Region = {
  locale: string;
  currency: string | null;
  /** 0 is Sunday. */
  firstWeekday: number;
};

/** Phones report the week's first day. In a browser expo-localization does not, so Intl is asked. */
function browserWeekday(locale: string): number {
  // eslint-disable-next-line no-restricted-properties -- never reached on Hermes
  const known: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(locale);
  return (known.getWeekInfo?.().firstDay ?? 1) % 7;
}

/** Reads the device's regional settings. The region can differ from the language's own, as with English in Germany. */
export function readRegion(): Region {
  const { languageCode, languageScriptCode, regionCode, currencyCode } = getLocales()[0];
  const locale = localeTag(languageCode ?? 'en', languageScriptCode, regionCode);
  const { firstWeekday } = getCalendars()[0];
  return { locale, currency: currencyCode, firstWeekday: firstWeekday ? firstWeekday - 1 : browserWeekday(locale) };
}

/** How the user writes dates and amounts. It is read again along with the clock. */
export const useRegion = create<Region>(readRegion);
