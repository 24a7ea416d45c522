import { IntroScreen } from '@/components/lateViews';

export default function Onboarding() {
  return <IntroScreen />;
}
