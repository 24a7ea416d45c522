// These are a third of the web build's script, so a browser gets them when they are first shown.
import { lazy } from 'react';

const views = () => import('@/components/gestureViews');

export const IntroScreen = lazy(async () => ({ default: (await views()).IntroScreen }));
export const PhotoViewer = lazy(async () => ({ default: (await views()).PhotoViewer }));
