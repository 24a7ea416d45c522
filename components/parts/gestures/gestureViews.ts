// Everything that needs Reanimated and the gesture library.
export { CardPager } from '@/components/parts/gestures/CardPager';
export { PhotoViewer } from '@/components/parts/photos/PhotoViewer';
