export { IntroScreen as default } from '@/components/onboarding/IntroScreen';
