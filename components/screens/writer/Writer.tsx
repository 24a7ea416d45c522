import { useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { SaveButton } from '@/components/kit/SaveButton';
import { SheetFooter, SheetFrame } from '@/components/kit/Sheet';
import { DayChooser } from '@/components/parts/day/DayChooser';
import { DoubledNotice } from '@/components/parts/drafts/DoubledNotice';
import { useLeaveGuard } from '@/components/parts/drafts/useLeaveGuard';
import { PageInput } from '@/components/parts/text/PageInput';
import { useTextEditing } from '@/components/parts/text/useTextEditing';
import { EarlierVersions } from '@/components/screens/writer/EarlierVersions';
import { goBack } from '@/components/shell/navigate';
import { showOverlay } from '@/components/shell/overlays';
import { offerPassingUndo } from '@/components/shell/undoOffers';
import { LIMITS } from '@/constants/limits';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { vibrateOnSave } from '@/lib/device/haptics';
import { useRegion } from '@/lib/device/region';
import { dropDraft, keepDraft } from '@/lib/journal/drafts';
import { saveWriting, type WriterSession, type Writing } from '@/lib/journal/writing';
import { dayTitle, type TextTarget } from '@/lib/rules/days/days';
import { firstLine } from '@/lib/rules/notes/plainWords';
import { removesWords } from '@/lib/rules/text/differences';
import { countNearLimit, overLimit } from '@/lib/rules/text/plain';
import { reasonOf } from '@/lib/rules/text/reason';

const KINDS = {
  note: { title: 'Notes', limit: LIMITS.notes, placeholder: 'Bookings, packing, things to remember' },
  plan: { title: 'Plan', limit: LIMITS.dayText, placeholder: 'Where to go, and when' },
  diary: { title: 'Diary', limit: LIMITS.dayText, placeholder: 'How was the day?' },
};

const MOVE_OUTCOMES = {
  plan: "When you save, this plan and that day's swap places, with their stops.",
  diary: "When you save, this is added after that day's diary.",
};

/** The one place to write a plan, a diary or the notes. What is typed is kept as a draft until it is saved. */
export function Writer({ target, session }: { target: TextTarget; session: WriterSession }) {
  const { trip, base, resumed } = session;
  const { title, limit, placeholder } = KINDS[target.kind];
  const locale = useRegion((region) => region.locale);
  const [writing, setWriting] = useState<Writing>({ base, text: session.text, to: session.to });
  const latest = useRef(writing);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string>();
  const isMoved = ({ to }: Writing): boolean => (to ?? target.date) !== target.date;
  const isUnsaved = (typed: Writing): boolean => resumed || typed.text !== session.text || isMoved(typed);
  const whereOf = (typed: Writing): string => {
    if (!target.date) return trip.title;
    const own = dayTitle(trip, target.date, locale);
    return typed.to && isMoved(typed) ? `From ${own} to ${dayTitle(trip, typed.to, locale)}` : own;
  };
  const { finished, finish } = useLeaveGuard({
    draft: target,
    unsaved: isUnsaved(writing),
    resumed,
    outcome: 'The text stays as it was last saved.',
  });
  const once = useOneAtATime();

  const updateDraft = (): void =>
    isUnsaved(latest.current) ? keepDraft({ ...target, ...latest.current, title: trip.title }) : dropDraft(target);
  const change = (changed: Partial<Writing>): void => {
    if (finished.current) return;
    latest.current = { ...latest.current, ...changed };
    setWriting(latest.current);
    setFailure(undefined);
    // A save takes late typing along, and may be bringing another day's draft to this one.
    if (!saving) updateDraft();
  };
  const editing = useTextEditing(writing.text, (text) => change({ text }), true);

  const saveChanges = async (): Promise<void> => {
    setSaving(true);
    const undo = await saveWriting(target, latest.current, () => latest.current.text).finally(() => setSaving(false));
    if (isMoved(latest.current)) offerPassingUndo(`${title} moved`, whereOf(latest.current), undo);
    else if (removesWords(base, latest.current.text))
      offerPassingUndo(`${title} changed`, whereOf(latest.current), undo);
  };
  const save = async (): Promise<void> => {
    if (!finished.current && isUnsaved(latest.current)) await saveChanges();
    if (finished.current) return;
    finish();
    vibrateOnSave();
    goBack();
  };
  const showFailure = (error: unknown): void => {
    updateDraft();
    setFailure(reasonOf(error));
  };

  const chooseDay = (): void => {
    if (target.kind === 'note') return;
    showOverlay((close) => (
      <DayChooser
        trip={trip}
        outcome={MOVE_OUTCOMES[target.kind]}
        describe={(day) => firstLine(day[target.kind])}
        chosen={writing.to ?? target.date}
        onChoose={(to) => change({ to })}
        onClose={close}
      />
    ));
  };
  const about = [whereOf(writing), countNearLimit(writing.text, limit)];
  return (
    <SheetFrame title={title} closeLabel="Cancel" onClose={goBack}>
      <View style={[styles.about, saving && styles.locked]}>
        <Text maxFontSizeMultiplier={1.3} style={[type.caption, styles.day]}>
          {about.filter(Boolean).join(' · ')}
        </Text>
        <ChipRow>
          {target.date && <Chip label="Change day" onPress={chooseDay} />}
          <EarlierVersions target={target} saved={base} typed={writing.text} onChoose={(text) => change({ text })} />
        </ChipRow>
      </View>
      <PageInput {...editing.input} readOnly={saving} placeholder={placeholder} />
      <SheetFooter error={overLimit(writing.text, limit) ?? failure}>
        {session.doubled && writing.text === session.text && <DoubledNotice within="this text" />}
        <View style={styles.tools}>
          {editing.buttons}
          <SaveButton saving={saving} onPress={() => once(save).catch(showFailure)} style={styles.save} />
        </View>
      </SheetFooter>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  about: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    marginTop: -space.md,
    paddingHorizontal: space.lg,
  },
  locked: { pointerEvents: 'none' },
  day: { flexGrow: 1, flexShrink: 1, paddingVertical: space.sm },
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  save: { flex: 1 },
});
