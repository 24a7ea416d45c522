import { CircleAlert } from '@/components/icons';
import type { Dialogs } from '@/components/shell/useDialog';
import { newId } from '@/lib/device/newId';
import { saveTrip, StaleTrip } from '@/lib/journal/actions';
import type { EditorSession } from '@/lib/journal/editorSession';
import type { TripFields } from '@/lib/rules/trips/schema';

/** Saves, asking first if the trip has changed or gone meanwhile. Returns the saved id, or null to keep editing. */
export async function saveSession(
  { tripId, base }: EditorSession,
  fields: TripFields,
  dialogs: Dialogs,
): Promise<string | null> {
  const draft = { kind: 'form', tripId } as const;
  try {
    await saveTrip({ id: tripId, fields, base, draft });
    return tripId;
  } catch (error) {
    if (!(error instanceof StaleTrip)) throw error;
    const answer = await dialogs.ask({
      icon: CircleAlert,
      title: error.message,
      message: `That happened after you began this draft. Replace ${error.gone ? 'brings it back with' : 'overwrites it with'} what is here.`,
      choices: [
        { label: 'Save as new trip', kind: 'primary' },
        { label: 'Replace', kind: 'danger' },
        { label: 'Keep editing' },
      ],
    });
    if (answer === 'Keep editing') return null;
    const id = answer === 'Replace' ? tripId : newId();
    await saveTrip({ id, fields, draft });
    return id;
  }
}
