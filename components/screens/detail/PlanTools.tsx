import { useMemo } from 'react';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { ClipboardPaste, ListIcon } from '@/components/kit/icons';
import { openPaste } from '@/components/shell/navigate';
import { useClock } from '@/lib/device/clock';
import { useRegion } from '@/lib/device/region';
import { splitPlan } from '@/lib/formats/plan/split';
import type { Trip } from '@/lib/rules/trips/schema';

/** The ways to fill many days at once. Sorting is offered only when the notes hold days of this trip. */
export function PlanTools({ trip: { id, notes, startDate, endDate } }: { trip: Trip }) {
  const { today } = useClock();
  const { locale } = useRegion();
  const sortable = useMemo(
    () => splitPlan(notes, { trip: { startDate, endDate }, locale, today, insideOnly: true }).days.length > 0,
    [notes, startDate, endDate, locale, today],
  );
  return (
    <ChipRow>
      <Chip icon={ClipboardPaste} label="Paste a plan" onPress={() => openPaste(id)} />
      {sortable && <Chip icon={ListIcon} label="Sort notes into days" onPress={() => openPaste(id, 'notes')} />}
    </ChipRow>
  );
}
