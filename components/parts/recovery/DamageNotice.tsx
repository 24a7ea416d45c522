import { useEffect } from 'react';
import { Button } from '@/components/kit/Button';
import { ErrorScreen } from '@/components/kit/ErrorScreen';
import { Notice } from '@/components/kit/Notice';
import { DAMAGE_HINT, DAMAGE_TITLE, runRecovery, useRecovered } from '@/components/parts/recovery/runRecovery';
import { useJournal } from '@/lib/journal/store';
import { counted } from '@/lib/rules/text/plain';

/** For a screen that damage has left with nothing to show. */
export function DamageScreen({ onBack }: { onBack?: () => void }) {
  return (
    <ErrorScreen title={DAMAGE_TITLE} hint={DAMAGE_HINT} action="Recover journal" onAction={runRecovery}>
      {onBack && <Button kind="link" label="Back" onPress={onBack} />}
    </ErrorScreen>
  );
}

/** Shown once damage has been met in a journal that is open. */
export function DamageNotice() {
  if (!useJournal((journal) => journal.damaged)) return null;
  return (
    <Notice error message={`${DAMAGE_TITLE}. ${DAMAGE_HINT}`}>
      <Button label="Recover journal" onPress={runRecovery} />
    </Notice>
  );
}

export function RecoveredNotice() {
  const { recovered } = useRecovered();
  useEffect(() => () => useRecovered.setState({ recovered: undefined }), []);
  if (!recovered) return null;
  const partial = recovered.partial > 0 ? `, ${recovered.partial} with parts missing` : '';
  return (
    <Notice message={`Recovered ${counted(recovered.trips, 'trip')}${partial}. A backup can bring back the rest.`} />
  );
}
