import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Section';
import { openEditor, openTrip } from '@/components/shell/navigate';
import { notifyFailure } from '@/components/shell/notify';
import { offerUndo } from '@/components/shell/undoOffers';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import type { Draft } from '@/lib/formats/draft';
import { loadTrip } from '@/lib/journal/actions';
import { dropDraft, findDraft, flushDrafts, keepDraft, nameOfDraft } from '@/lib/journal/drafts';
import { useJournal } from '@/lib/journal/store';

async function resume({ kind, tripId }: Draft): Promise<void> {
  if (kind === 'form') openEditor({ id: tripId });
  else if (await loadTrip(tripId)) openTrip(tripId);
  else openEditor({ note: tripId });
}

function discard(draft: Draft): void {
  dropDraft(draft);
  offerUndo('Draft discarded', describe(draft)[1], async () => {
    if (findDraft(draft)) throw new Error('There is a newer draft in its place');
    keepDraft(draft);
    flushDrafts();
  });
}

function describe(draft: Draft): [what: string, title: string] {
  if (draft.kind !== 'form') return ['Unsaved note', draft.title];
  return [draft.base ? 'Unsaved changes' : 'Unsaved new trip', draft.form.title.trim() || 'Untitled'];
}

/** Every piece of unsaved work, or those of one trip. */
export function DraftOffers({ tripId }: { tripId?: string }) {
  const drafts = useJournal((journal) => journal.drafts).filter((draft) => !tripId || draft.tripId === tripId);
  return drafts.map((draft) => {
    const [what, title] = describe(draft);
    return (
      <Card key={nameOfDraft(draft)} style={styles.card}>
        <View>
          <Text style={type.label}>{what}</Text>
          <Text numberOfLines={2} style={type.strong}>
            {title}
          </Text>
        </View>
        <View style={styles.buttons}>
          <Button
            kind="tinted"
            label="Continue draft"
            onPress={() => resume(draft).catch(notifyFailure('The draft could not be opened'))}
            style={styles.button}
          />
          <Button kind="danger" label="Discard draft" onPress={() => discard(draft)} style={styles.button} />
        </View>
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: { marginTop: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
