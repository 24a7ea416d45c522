import { fold } from '@/lib/rules/text/fold';

/** A place's name as it is compared. The town list holds its names in this form. */
export const spelling = (name: string): string =>
  fold(name)
    .replaceAll('&', ' and ')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/[\s,./()"|@;-]+/g, ' ')
    .replace(/\b(?:saint|sankt)\b/g, 'st')
    .trim()
    .replace(/^the /, '');
