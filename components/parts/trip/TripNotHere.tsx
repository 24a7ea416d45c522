import { ErrorScreen } from '@/components/kit/ErrorScreen';
import { DamageScreen } from '@/components/parts/recovery/DamageNotice';
import { goBack } from '@/components/shell/navigate';
import { useJournal } from '@/lib/journal/store';

export function TripNotHere({ reason }: { reason?: string }) {
  if (useJournal((journal) => journal.damaged) && reason) return <DamageScreen onBack={goBack} />;
  return (
    <ErrorScreen
      title="This trip is not here"
      hint={reason ?? 'It may have been deleted.'}
      action="Back"
      onAction={goBack}
    />
  );
}
