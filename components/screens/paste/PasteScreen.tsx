import { useState } from 'react';
import { Button } from '@/components/kit/Button';
import { SheetFooter, SheetFrame } from '@/components/kit/Sheet';
import { useLeaveGuard } from '@/components/parts/drafts/useLeaveGuard';
import { PageInput } from '@/components/parts/text/PageInput';
import { TripNotHere } from '@/components/parts/trip/TripNotHere';
import { PlanPreview } from '@/components/screens/paste/PlanPreview';
import { goBack } from '@/components/shell/navigate';
import { LIMITS } from '@/constants/limits';
import { useTrip } from '@/hooks/useTrip';
import { dropDraft, findDraft, keepDraft } from '@/lib/journal/drafts';
import { overLimit, storableText } from '@/lib/rules/text/plain';
import type { Trip } from '@/lib/rules/trips/schema';

function Paste({ trip }: { trip: Trip }) {
  const draft = { kind: 'paste', tripId: trip.id } as const;
  const [kept] = useState(() => findDraft(draft)?.text ?? '');
  const [text, setText] = useState(kept);
  const [previewing, setPreviewing] = useState(false);
  const { finish } = useLeaveGuard({
    draft,
    unsaved: text !== '',
    resumed: kept !== '',
    outcome: 'Nothing has been added to the trip.',
  });
  const tooLong = overLimit(text, LIMITS.pastedPlan);
  const change = (typed: string): void => {
    setText(typed);
    if (typed) keepDraft({ ...draft, title: trip.title, base: '', text: typed });
    else dropDraft(draft);
  };
  return (
    <SheetFrame title="Paste a plan" closeLabel="Cancel" onClose={goBack}>
      {previewing ? (
        <PlanPreview trip={trip} pasted={storableText(text)} onAdded={finish}>
          <Button kind="link" label="Change the text" onPress={() => setPreviewing(false)} />
        </PlanPreview>
      ) : (
        <>
          <PageInput
            autoFocus
            value={text}
            onChangeText={change}
            placeholder='Paste an itinerary. A line that begins with "Day 1" or a date starts a day.'
          />
          <SheetFooter error={tooLong}>
            <Button
              kind="primary"
              label="Preview"
              disabled={!text.trim() || Boolean(tooLong)}
              onPress={() => setPreviewing(true)}
            />
          </SheetFooter>
        </>
      )}
    </SheetFrame>
  );
}

export type PasteRequest = { id: string; from?: 'notes' };

/** Splits a pasted text, or the trip's own notes, into days. */
export function PasteScreen({ id, from }: PasteRequest) {
  const { trip, error } = useTrip(id);
  if (!trip) return trip === null || error ? <TripNotHere reason={error} /> : null;
  if (from !== 'notes') return <Paste key={id} trip={trip} />;
  return (
    <SheetFrame title="Sort notes into days" closeLabel="Cancel" onClose={goBack}>
      <PlanPreview trip={trip} />
    </SheetFrame>
  );
}
