import { useEffect, useEffectEvent } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- here it is plain DOM, and holds the focus
import { Modal } from 'react-native';
import type { OverlayProps } from '@/components/kit/Overlay';
import { guardBrowserBack } from '@/components/shell/browserBack';

export function Overlay({ label, onClose, children }: OverlayProps) {
  const onBack = useEffectEvent(onClose);
  useEffect(() => guardBrowserBack({ applies: () => true, onBack, overlay: true }), []);
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
