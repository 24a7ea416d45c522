import { BookOpen, Luggage, ShieldCheck } from '@/components/kit/icons';
import { CardPager } from '@/components/parts/gestures/lateViews';
import { setPreference } from '@/lib/device/preferences';

const CARDS = [
  {
    icon: Luggage,
    title: 'Plan it, then keep it',
    text: 'Give a trip its dates, a place, notes and photos. The dates turn it from upcoming to ongoing to a memory.',
  },
  {
    icon: BookOpen,
    title: 'Three ways to look',
    text: 'Search the list, see trips across the calendar, or find them on the map. Tap an empty day to plan one.',
  },
  {
    icon: ShieldCheck,
    title: 'Yours alone',
    text: 'No account and no tracking. Your trips stay on this device, and backup is off until you turn it on in Settings.',
  },
];

export function IntroScreen() {
  return <CardPager cards={CARDS} onStart={() => setPreference('onboardingDone', true)} />;
}
