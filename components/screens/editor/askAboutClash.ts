import { ask } from '@/components/kit/dialogs';
import { CircleAlert } from '@/components/kit/icons';
import { useRegion } from '@/lib/device/region';
import type { FieldClash } from '@/lib/journal/saveTrip';
import { formatDay } from '@/lib/rules/dates/format';
import { formatAmount } from '@/lib/rules/money/amount';
import { fullAddress } from '@/lib/rules/places/address';
import { type Edit, FIELD_LABELS, type FieldName, pick, settle } from '@/lib/rules/trips/merge';
import type { TripFields } from '@/lib/rules/trips/schema';

function inWords(name: FieldName, trip: TripFields): string {
  const { locale } = useRegion.getState();
  if (name === 'startDate' || name === 'endDate') return formatDay(trip[name], locale, 'medium');
  if (name === 'place' && trip.place) return fullAddress(trip.place);
  if ((name === 'budget' || name === 'spent') && trip[name] !== null) return formatAmount(trip[name], locale);
  return String(trip[name] || 'none');
}

/** Asks about a single value that changed on both sides. Returns the edit with that settled, or null to keep editing. */
export async function askAboutClash(edit: Edit, { names, saved }: FieldClash): Promise<Edit | null> {
  const values = (trip: TripFields): string => names.map((name) => inWords(name, trip)).join(', ');
  const answer = await ask({
    icon: CircleAlert,
    title: `${names.map((name) => FIELD_LABELS[name]).join(' and ')} changed in two places`,
    message: `Saved: ${values(saved)}\nThis draft: ${values(edit.fields)}`,
    choices: [{ label: 'Use this draft', kind: 'primary' }, { label: 'Keep what is saved' }, { label: 'Keep editing' }],
  });
  if (answer === 'Keep editing') return null;
  return settle(edit, saved, pick(answer === 'Use this draft' ? edit.fields : saved, names));
}
