import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { CentredPage } from '@/components/CentredPage';
import { EmptyCard } from '@/components/EmptyCard';
import { CircleAlert } from '@/components/icons';

type Props = { title: string; hint: string; action: string; onAction: () => void; children?: ReactNode };

/** A whole screen for when there is no way on, with the one thing left to try. */
export function ErrorScreen({ title, hint, action, onAction, children }: Props) {
  return (
    <CentredPage>
      <EmptyCard icon={CircleAlert} title={title} hint={hint}>
        <Button kind="primary" label={action} onPress={onAction} />
        {children}
      </EmptyCard>
    </CentredPage>
  );
}
