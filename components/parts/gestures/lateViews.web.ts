// These are a third of the web build's script, so a browser gets them when they are first shown.
import { type ComponentProps, type ComponentType, lazy, useEffect } from 'react';
import { notifyFailure } from '@/components/shell/notify';

const views = () => import('@/components/parts/gestures/gestureViews');

export const CardPager = lazy(async () => ({ default: (await views()).CardPager }));

type ViewerProps = ComponentProps<Awaited<ReturnType<typeof views>>['PhotoViewer']>;

/** The script is gone when a new build has replaced the one that this page started with. */
function NoViewer({ onClose }: ViewerProps) {
  useEffect(() => {
    onClose();
    notifyFailure('The photo could not be opened')('Reload the page and try again');
  }, [onClose]);
  return null;
}

export const PhotoViewer = lazy<ComponentType<ViewerProps>>(async () => ({
  default: await views().then(
    (loaded) => loaded.PhotoViewer,
    () => NoViewer,
  ),
}));
