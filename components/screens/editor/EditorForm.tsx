import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useRef, useState } from 'react';
import { type FieldErrors, useForm } from 'react-hook-form';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Saving } from '@/components/kit/Field';
import { FormScroll } from '@/components/kit/keyboard';
import { SaveButton } from '@/components/kit/SaveButton';
import { SheetFooter, SheetFrame } from '@/components/kit/Sheet';
import { EditorFields, FIELD_ORDER } from '@/components/screens/editor/EditorFields';
import { type SavedTrip, saveSession } from '@/components/screens/editor/saveSession';
import { useDraftGuard } from '@/components/screens/editor/useDraftGuard';
import { Editor, type EditorContext } from '@/components/screens/editor/useField';
import { goBack } from '@/components/shell/navigate';
import { notify } from '@/components/shell/notify';
import { size, space } from '@/constants/theme';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { announce } from '@/lib/device/announce';
import { useClock } from '@/lib/device/clock';
import { vibrateOnSave } from '@/lib/device/haptics';
import { useRegion } from '@/lib/device/region';
import type { EditorSession } from '@/lib/journal/editorSession';
import { TooLongTogether } from '@/lib/journal/saveTrip';
import { reasonOf } from '@/lib/rules/text/reason';
import { formRules, type TripForm } from '@/lib/rules/trips/form';
import type { TripFields } from '@/lib/rules/trips/schema';

type AfterSave = (saved: SavedTrip) => void;
type Props = { session: EditorSession; onSaved: AfterSave; onAddAnother: AfterSave; onTooLongTogether: () => void };

/** Fields whose error can be mended from another field. */
const MENDS: Partial<Record<string, keyof TripForm>> = {
  startDate: 'endDate',
  budget: 'currency',
  typedCompanion: 'companions',
};

export function EditorForm({ session, onSaved, onAddAnother, onTooLongTogether }: Props) {
  const { today } = useClock();
  const { locale } = useRegion();
  const rules = useMemo(() => formRules(locale, today), [locale, today]);
  const resolver = useMemo(() => zodResolver(rules), [rules]);
  const form = useForm<TripForm, unknown, TripFields>({
    defaultValues: session.form,
    resolver,
    shouldFocusError: false,
  });
  const { control, getValues, trigger } = form;
  const awaited = useRef<Promise<void>>(undefined);
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const editor = useMemo((): EditorContext => {
    const anchors: EditorContext['anchors'] = new Map();
    return {
      control,
      anchors,
      values: getValues,
      check: trigger,
      scrollTo(name) {
        if (content.current)
          anchors.get(name)?.measureLayout(content.current, (_, y) => scroll.current?.scrollTo({ y: y - space.sm }));
      },
      saveAfter(work) {
        const forget = (): void => (awaited.current = undefined);
        (awaited.current = work).then(forget, forget);
      },
    };
  }, [control, getValues, trigger]);
  const { finished, finish } = useDraftGuard(session, form);
  const [saving, setSaving] = useState(false);
  const once = useOneAtATime();
  const [failure, setFailure] = useState<string>();

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          for (const field of [name as keyof TripForm, MENDS[name ?? '']]) {
            if (field && form.getFieldState(field).invalid) void form.trigger(field);
          }
        },
      }),
    [form],
  );

  const showFirstError = (errors: FieldErrors<TripForm>): void => {
    const wrong = FIELD_ORDER.filter((name) => errors[name]);
    announce(wrong.map((name) => errors[name]?.message).join('. '));
    editor.scrollTo(wrong[0]);
  };

  const submit = (next: AfterSave): void => {
    const save = async (fields: TripFields): Promise<void> => {
      if (finished.current) return;
      setSaving(true);
      const readAgain = (): TripFields | undefined => rules.safeParse(getValues()).data;
      const saved = await saveSession(session, fields, readAgain).finally(() => setSaving(false));
      if (!saved || finished.current) return;
      finish();
      vibrateOnSave();
      next(saved);
    };
    Keyboard.dismiss();
    setFailure(undefined);
    once(async () => {
      if (awaited.current) notify('Waiting for your photos…');
      await awaited.current;
      await form.handleSubmit(save, showFirstError)();
    }).catch((error) =>
      error instanceof TooLongTogether ? onTooLongTogether() : setFailure(`The trip was not saved. ${reasonOf(error)}`),
    );
  };

  return (
    <SheetFrame title={session.base ? 'Edit trip' : 'New trip'} closeLabel="Cancel" onClose={goBack}>
      <FormScroll ref={scroll}>
        <View ref={content} collapsable={false} style={[styles.fields, saving && styles.locked]}>
          <Editor value={editor}>
            <Saving value={saving}>
              <EditorFields session={session} />
            </Saving>
          </Editor>
        </View>
      </FormScroll>
      <SheetFooter error={failure}>
        <View style={styles.buttons}>
          <SaveButton saving={saving} onPress={() => submit(onSaved)} style={styles.save} />
          {!session.base && (
            <Button
              kind="link"
              label="Save and add another"
              onPress={() => submit(onAddAnother)}
              style={styles.another}
            />
          )}
        </View>
      </SheetFooter>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
  locked: { pointerEvents: 'none' },
  buttons: { flexDirection: 'row', gap: space.xs },
  save: { flexGrow: 1, minWidth: 88, minHeight: size.input },
  another: { flexShrink: 1 },
});
