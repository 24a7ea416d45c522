import { IntroScreen } from '@/components/screens/onboarding/IntroScreen';

export default function Onboarding() {
  return <IntroScreen />;
}
