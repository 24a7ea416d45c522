import { create } from 'zustand';
import { DialogCard, type DialogContent } from '@/components/kit/DialogCard';
import { CircleAlert, type LucideIcon, Trash } from '@/components/kit/icons';
import { ProgressTrack } from '@/components/kit/ProgressTrack';
import { showOverlay } from '@/components/shell/overlays';
import type { Progress } from '@/lib/rules/queue';
import { reasonOf } from '@/lib/rules/text/reason';

/** Resolves with the label that was chosen. Leaving the screen counts as the last choice, the safe one. */
export function ask<Label extends string>(content: DialogContent<Label>): Promise<Label> {
  return new Promise((resolve) => {
    const answer = (label: Label): void => {
      close();
      resolve(label);
    };
    const onLeft = (): void => resolve(content.choices[content.choices.length - 1].label);
    const close = showOverlay(() => <DialogCard {...content} onChoose={answer} />, { onLeft });
  });
}

/** The question before typed text is thrown away. */
export async function confirmDiscard(title: string): Promise<boolean> {
  const choices = [{ label: 'Discard', kind: 'danger' }, { label: 'Keep editing' }] as const;
  return (await ask({ icon: Trash, title, choices })) === 'Discard';
}

/** The question before something is deleted. */
export async function confirmDeletion(title: string, message: string, verb = 'Delete'): Promise<boolean> {
  const choices = [{ label: verb, kind: 'danger' }, { label: 'Cancel' }] as const;
  return (await ask({ icon: Trash, title, message, choices })) === verb;
}

/** A `catch` handler for a failure that has to be read before anything else is done. */
export function explainFailure(title: string): (error: unknown) => Promise<void> {
  return async (error) =>
    void (await ask({ icon: CircleAlert, title, message: reasonOf(error), choices: [{ label: 'OK' }] }));
}

/** Runs work that the user has to wait for, and shows how far it has come. */
export async function withProgress<T>(
  icon: LucideIcon,
  title: string,
  work: (report: Progress) => Promise<T>,
): Promise<T> {
  const useFraction = create(() => 0);
  const Bar = () => <ProgressTrack label={title} fraction={useFraction()} />;
  const card = (
    <DialogCard icon={icon} title={title} choices={[]}>
      <Bar />
    </DialogCard>
  );
  const close = showOverlay(() => card, { lasting: true });
  try {
    return await work((fraction) => useFraction.setState(Math.floor(fraction * 25) / 25));
  } finally {
    close();
  }
}
