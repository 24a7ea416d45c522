import type { ReactNode } from 'react';
import { Button } from '@/components/kit/Button';
import { CentredPage } from '@/components/kit/CentredPage';
import { EmptyCard } from '@/components/kit/EmptyCard';
import { CircleAlert } from '@/components/kit/icons';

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
