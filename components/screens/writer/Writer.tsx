import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Chip } from '@/components/kit/Chip';
import { SheetFooter, SheetFrame } from '@/components/kit/Sheet';
import { useLeaveGuard } from '@/components/parts/drafts/useLeaveGuard';
import { PageInput } from '@/components/parts/text/PageInput';
import { useTextEditing } from '@/components/parts/text/useTextEditing';
import { DayChooser } from '@/components/screens/writer/DayChooser';
import { goBack } from '@/components/shell/navigate';
import { showOverlay } from '@/components/shell/overlays';
import { LIMITS } from '@/constants/limits';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { vibrateOnSave } from '@/lib/device/haptics';
import { useRegion } from '@/lib/device/region';
import { dropDraft, keepDraft } from '@/lib/journal/drafts';
import { saveWriting, type WriterSession, type Writing } from '@/lib/journal/writing';
import { dayTitle, type TextTarget } from '@/lib/rules/days/days';
import { countNearLimit, overLimit } from '@/lib/rules/text/plain';
import { reasonOf } from '@/lib/rules/text/reason';

const KINDS = {
  note: { title: 'Notes', limit: LIMITS.notes, placeholder: 'Bookings, packing, things to remember' },
  plan: { title: 'Plan', limit: LIMITS.dayText, placeholder: 'Where to go, and when' },
  diary: { title: 'Diary', limit: LIMITS.dayText, placeholder: 'How was the day?' },
};

/** The one place to write a plan, a diary or the notes. What is typed is kept as a draft until it is saved. */
export function Writer({ target, session }: { target: TextTarget; session: WriterSession }) {
  const { trip, base, resumed } = session;
  const { title, limit, placeholder } = KINDS[target.kind];
  const locale = useRegion((region) => region.locale);
  const [writing, setWriting] = useState<Writing>({ base, text: session.text, to: session.to });
  const [failure, setFailure] = useState<string>();
  const isUnsaved = ({ text, to }: Writing): boolean =>
    resumed || text !== session.text || (to ?? target.date) !== target.date;
  const { finished, finish } = useLeaveGuard(isUnsaved(writing), target, 'The text stays as it was last saved.');
  const once = useOneAtATime();

  const change = (changed: Partial<Writing>): void => {
    if (finished.current) return;
    const next = { ...writing, ...changed };
    setWriting(next);
    setFailure(undefined);
    if (isUnsaved(next)) keepDraft({ ...target, ...next, title: trip.title });
    else dropDraft(target);
  };
  const editing = useTextEditing(writing.text, (text) => change({ text }), true);
  const save = async (): Promise<void> => {
    if (finished.current) return;
    if (isUnsaved(writing)) await saveWriting(target, writing);
    finish();
    vibrateOnSave();
    goBack();
  };

  const date = writing.to ?? target.date;
  const chooseDay = (): void => {
    if (target.kind === 'note') return;
    showOverlay((close) => (
      <DayChooser
        trip={trip}
        part={target.kind}
        chosen={writing.to ?? target.date}
        onChoose={(to) => change({ to })}
        onClose={close}
      />
    ));
  };
  const about = [date ? dayTitle(trip, date, locale) : trip.title, countNearLimit(writing.text, limit)];
  return (
    <SheetFrame title={title} closeLabel="Cancel" onClose={goBack}>
      <View style={styles.about}>
        <Text maxFontSizeMultiplier={1.3} style={[type.caption, styles.day]}>
          {about.filter(Boolean).join(' · ')}
        </Text>
        {date && <Chip label="Change day" onPress={chooseDay} />}
      </View>
      <PageInput {...editing.input} placeholder={placeholder} />
      <SheetFooter error={overLimit(writing.text, limit) ?? failure}>
        <View style={styles.tools}>
          {editing.buttons}
          <Button
            kind="primary"
            label="Save"
            onPress={() => once(save).catch((error) => setFailure(reasonOf(error)))}
            style={styles.save}
          />
        </View>
      </SheetFooter>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  about: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: -space.md,
    paddingHorizontal: space.lg,
  },
  day: { flex: 1, paddingVertical: space.sm },
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  save: { flex: 1 },
});
