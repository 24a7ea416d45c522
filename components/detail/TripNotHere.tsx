import { ErrorScreen } from '@/components/ErrorScreen';
import { goBack } from '@/components/shell/navigate';

export function TripNotHere({ reason = 'It may have been deleted.' }: { reason?: string }) {
  return <ErrorScreen title="This trip is not here" hint={reason} action="Back" onAction={goBack} />;
}
