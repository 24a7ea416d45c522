import { readRegion } from '@/lib/device/region';
import { phone } from './phone';

/** The locale that the app works in on a phone with this setting. */
export function asReported(setting) {
  phone.locale = setting;
  return readRegion().locale;
}
