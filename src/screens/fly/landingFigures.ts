import type { LandingReport, Outcome } from '../../services/flight/landing';
import { formatQuantity, type DisplayUnit, type DisplayUnits } from '../../utils/displayUnits';
import { MS_PER_FPM } from '../../utils/units';

export const OUTCOME_TITLES: Record<Outcome, string> = {
  flying: 'In flight',
  landed: 'Landed on 24R',
  'off-runway': 'Runway excursion',
  'gear-up': 'Gear-up landing',
  crashed: 'Crash',
};

function directed(valueSi: number, unit: DisplayUnit, negative: string, positive: string) {
  const size = formatQuantity(Math.abs(valueSi), unit);
  return parseFloat(size) === 0 ? size : `${size} ${valueSi < 0 ? negative : positive}`;
}

/** The lines of the landing card. A figure that the flight never came to is left out. */
export function landingFigures(report: LandingReport, units: DisplayUnits) {
  const { touchdown, thresholdHeightM, bounces, hardestSinkFpm } = report;
  if (!touchdown) return [];
  const sink = (fpm: number) => formatQuantity(fpm * MS_PER_FPM, units.verticalSpeed);
  const values = {
    'Sink rate': sink(touchdown.sinkFpm),
    'Hardest contact': bounces > 0 && sink(hardestSinkFpm),
    'Distance from threshold': directed(touchdown.distanceM, units.altitude, 'short', 'past'),
    'Centreline offset': directed(touchdown.offsetM, units.length, 'left', 'right'),
    'Threshold crossing height':
      thresholdHeightM !== null && formatQuantity(thresholdHeightM, units.altitude),
    Bounces: String(bounces),
  };
  return Object.entries(values).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}
