// Everything that needs Reanimated and the gesture library.
export { IntroScreen } from '@/components/onboarding/IntroScreen';
export { PhotoViewer } from '@/components/photos/PhotoViewer';
