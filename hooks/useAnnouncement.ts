import { useEffect } from 'react';
import { announce } from '@/lib/device/announce';

/** Speaks a message when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
