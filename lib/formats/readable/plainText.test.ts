import { splitPlan } from '@/lib/formats/plan/split';
import { writePlainText } from '@/lib/formats/readable/plainText';
import { aTrip } from '@/test/trips';

test.each('en-US en-GB de-DE fr-FR es-ES pt-BR ru-RU hu-HU ja-JP ko-KR'.split(' '))(
  'in %s, plain text pastes back into the same days',
  (locale) => {
    const plans = { '2020-04-28': 'Early', '2020-05-01': 'Land\n## Evening\n- [ ] Eat', '2020-05-03': 'Home' };
    const days = Object.entries(plans).map(([date, plan]) => ({ date, plan: plan.replace('##', '#'), diary: '' }));
    const trip = aTrip({ notes: '# Packing\nHat', days });
    expect(splitPlan(writePlainText(trip, locale).join(''), { trip, locale, today: '2027-01-06' })).toEqual({
      days: Object.entries(plans).map(([date, text]) => ({ date, text })),
      notes: expect.stringContaining(trip.notes),
    });
  },
);
