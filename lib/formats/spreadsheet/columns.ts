import { fold } from '@/lib/rules/text/fold';

/** What a column can hold. An export has these headers, in this order, and the preview offers them. */
export const COLUMN_LABELS = {
  title: 'Title',
  startDate: 'Start date',
  endDate: 'End date',
  label: 'Address',
  street: 'Street',
  city: 'City',
  region: 'Region',
  country: 'Country',
  countryCode: 'Country code',
  lat: 'Latitude',
  lon: 'Longitude',
  rating: 'Rating',
  companions: 'Companions',
  budget: 'Budget',
  currency: 'Currency',
  description: 'Description',
  notes: 'Notes',
  year: 'Year',
  extra: 'Notes, under its name',
  unused: 'Not imported',
} as const;

export type Column = keyof typeof COLUMN_LABELS;

/** What people call each, once "date", "trip" and the like are taken off. */
const HEADERS: Partial<Record<Column, string>> = {
  title: 'title|name|trip|event|holiday|vacation|summary|subject|titel|reise|titre|voyage|titulo|viaje',
  startDate:
    'start(s|ed)?|from|begin|left|leave|out(bound)?|depart(ure|ed)?|check in|first day|date|when|von|beginn|datum|debut|inicio',
  endDate: 'end(s|ed)?|to|until|till|back|in(bound)?|return(ed)?|finish|check out|last day|bis|ende|fin|retour',
  label: 'address|where|place|location|destination|ort|ziel|reiseziel|adresse|lieu|lugar|destino',
  street: 'street',
  city: 'city|town|stadt|ville|ciudad',
  region: 'region|state|province',
  country: 'country|land|pays|pais',
  countryCode: 'country code',
  lat: 'lat|latitude',
  lon: 'lon|lng|long|longitude',
  rating: 'rating|stars|score|bewertung',
  companions: 'companions?|with|who|who with|people|travell?ed with|travell?ers|mit',
  budget: 'budget|costs?|price|spent|spend|amount|expenses|total|kosten|preis',
  currency: 'currency|currency code|wahrung|devise|moneda',
  description: 'description|beschreibung',
  notes: 'notes?|comments?|remarks?|notizen',
  year: 'year|jahr|annee|ano',
};

const PATTERNS = Object.entries(HEADERS).map(
  ([column, names]) =>
    [
      column as Column,
      new RegExp(
        `^(?:(?:trip|travel|total|date of|date) ?)?(?:${names.replaceAll(' ', ' ?')})(?: ?(?:dates?|name))?s?$`,
      ),
    ] as const,
);

export function columnNamed(header: string): Column | undefined {
  const name = fold(header.slice(0, 60))
    .replace(/[([].*| in [a-z]{3}$/, '')
    .replace(/[^a-z]+/g, ' ')
    .trim();
  return PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
}
