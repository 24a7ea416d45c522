export * from '@/components/gestureViews';
