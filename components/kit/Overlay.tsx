import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export type OverlayProps = { label: string; onClose: () => void; children: ReactNode };

/** The frame of anything given to `showOverlay`. It fills the screen and answers the system's ways of going back. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const onBack = useEffectEvent(() => {
    onClose();
    return true;
  });
  // Android asks the newest listener first, so this subscribes once.
  useEffect(() => BackHandler.addEventListener('hardwareBackPress', onBack).remove, []);
  useAnnouncement(label);
  return (
    <View role="dialog" aria-label={label} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
