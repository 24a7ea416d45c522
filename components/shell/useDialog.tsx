import { type ReactElement, useMemo, useState } from 'react';
import { type LucideIcon, Trash } from '@/components/icons';
import { DialogCard, type DialogContent } from '@/components/shell/DialogCard';
import { yieldToScreen } from '@/lib/device/yieldToScreen';

export type Dialogs = {
  /** Resolves with the label that was chosen, once the dialog has gone. */
  ask<Label extends string>(content: DialogContent<Label>): Promise<Label>;
  /** Shows work in progress until the next question or `close`. Returns how to report on it. */
  wait(icon: LucideIcon, title: string): (fraction: number) => void;
  close(): Promise<void>;
};

type Open = DialogContent & { answer?: (label: string) => void };

/** A screen's one dialog. It belongs to the screen because iOS presents a modal only from the topmost one. */
export function useDialog(): [ReactElement | null, Dialogs] {
  const [open, setOpen] = useState<Open | null>(null);
  const dialogs = useMemo((): Dialogs => {
    const close = (): Promise<void> => {
      setOpen(null);
      return yieldToScreen();
    };
    return {
      close,
      ask: <Label extends string>(content: DialogContent<Label>) =>
        new Promise<Label>((resolve) => {
          setOpen({ ...content, answer: (label) => close().then(() => resolve(label as Label)) });
        }),
      wait(icon, title) {
        const report = (fraction: number): void => {
          const progress = Math.floor(fraction * 25) / 25;
          setOpen((shown) => (shown?.progress === progress ? shown : { icon, title, choices: [], progress }));
        };
        report(0);
        return report;
      },
    };
  }, []);
  return [open && <DialogCard {...open} onChoose={(label) => open.answer?.(label)} />, dialogs];
}

/** The question before typed text is thrown away. */
export async function confirmDiscard(dialogs: Dialogs, title: string, message?: string): Promise<boolean> {
  const choices = [{ label: 'Discard', kind: 'danger' }, { label: 'Keep editing' }] as const;
  return (await dialogs.ask({ icon: Trash, title, message, choices })) === 'Discard';
}
