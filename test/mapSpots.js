import { spotsIn } from '@/lib/rules/map/layout';
import { boxAround, fitView } from '@/lib/rules/map/view';

/** The spots of the view that shows every pin. */
export function placeSpots(pins, width, height, reach) {
  return spotsIn(fitView({ width, height, reach }, { box: boxAround(pins) }), pins);
}
