export * from '@/components/parts/gestures/gestureViews';
