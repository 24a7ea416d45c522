/** What countries are also called in English, beside their names in countries.json. */
export const OTHER_COUNTRY_NAMES: Record<string, string[] | undefined> = {
  AE: ['UAE'],
  BA: ['Bosnia'],
  CD: ['DR Congo', 'DRC', 'Democratic Republic of the Congo'],
  CG: ['Republic of the Congo'],
  CI: ['Ivory Coast'],
  CN: ['PRC'],
  CV: ['Cabo Verde'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'Britain'],
  HK: ['Hong Kong'],
  KR: ['Korea', 'Republic of Korea'],
  MK: ['Macedonia'],
  MM: ['Myanmar', 'Burma'],
  MO: ['Macao', 'Macau'],
  NL: ['Holland'],
  NZ: ['NZ', 'Aotearoa'],
  PS: ['Palestine'],
  RU: ['Russian Federation'],
  SZ: ['Swaziland'],
  TL: ['East Timor'],
  TR: ['Turkey'],
  US: ['USA', 'US', 'United States of America', 'America'],
  VA: ['Vatican', 'Holy See'],
  VN: ['Viet Nam'],
};

/** Formal, former and romanized names, which tell a country but are never shown or searched. Model-written. */
export const FURTHER_COUNTRY_NAMES: Record<string, string[] | undefined> = {
  BN: ['Brunei Darussalam'],
  CD: ['Zaire', 'Congo (Kinshasa)', 'Democratic Republic of Congo'],
  CG: ['Republic of Congo'],
  CN: ['Zhongguo', 'Mainland China'],
  CZ: ['Česká republika'],
  GB: ['United Kingdom of Great Britain and Northern Ireland'],
  GE: ['Sakartvelo', 'Republic of Georgia'],
  GR: ['Hellas', 'Ellada'],
  IN: ['Bharat'],
  JP: ['Nippon', 'Nihon'],
  KP: ["Democratic People's Republic of Korea", 'DPRK'],
  KR: ['Hanguk'],
  LA: ["Lao People's Democratic Republic", 'Lao PDR'],
  LK: ['Ceylon'],
  PS: ['Palestinian Authority', 'West Bank', 'Gaza Strip'],
  RS: ['Srbija'],
  RU: ['Rossiya'],
  SK: ['Slovak Republic'],
  SY: ['Syrian Arab Republic'],
  TW: ['Republic of China', 'Taiwan, Province of China'],
  VA: ['Vatican City State'],
};

/** Parts of a country that people give in its place. */
export const COUNTRY_PARTS: Record<string, string[] | undefined> = {
  ES: ['Canary Islands'],
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland', 'Cymru'],
};
