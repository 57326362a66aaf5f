import { lerp } from '../../utils/math';
import { stepShare } from '../airport/photometry';
import type { Air } from './air';
import { LIGHT_SYSTEMS, type SimConditions } from './conditions';
import { NIGHT_SUN_ELEVATION_DEG } from './daylight';
import { airFor } from './visibility';

/** Everything about the picture that the conditions decide. */
export interface Outlook {
  air: Air;
  /** Each light system's share of full intensity, in the order of `LIGHT_SYSTEMS`. */
  lightShares: number[];
  rain: number;
  wetness: number;
}

const TRANSITION_S = 0.5;

export function outlookFor(conditions: SimConditions): Outlook {
  const air = airFor(conditions);
  return {
    air: { ...air, sunElevationDeg: Math.max(air.sunElevationDeg, NIGHT_SUN_ELEVATION_DEG) },
    lightShares: LIGHT_SYSTEMS.map((system) => stepShare(system, conditions)),
    rain: conditions.rain,
    wetness: conditions.wetRunway ? 1 : Math.min(1, conditions.rain / 3),
  };
}

function blend(from: Outlook, to: Outlook, share: number): Outlook {
  const evenly = (field: keyof Air) => lerp(from.air[field], to.air[field], share);
  const byRatio = (field: keyof Air) =>
    from.air[field] * (to.air[field] / from.air[field]) ** share;
  return {
    air: {
      sunElevationDeg: evenly('sunElevationDeg'),
      sunBearingDeg: evenly('sunBearingDeg'),
      hazePerM: byRatio('hazePerM'),
      fogPerM: byRatio('fogPerM'),
      fogTopM: evenly('fogTopM'),
      cloudDepth: evenly('cloudDepth'),
    },
    lightShares: from.lightShares.map(
      (start, i) => lerp(start ** 0.25, to.lightShares[i] ** 0.25, share) ** 4,
    ),
    rain: lerp(from.rain, to.rain, share),
    wetness: lerp(from.wetness, to.wetness, share),
  };
}

/** Eases the picture from whatever it shows toward the latest conditions. */
export class OutlookTransition {
  private from: Outlook;
  private to: Outlook;
  private elapsedS = TRANSITION_S;
  current: Outlook;

  constructor(conditions: SimConditions) {
    this.current = this.from = this.to = outlookFor(conditions);
  }

  aimAt(conditions: SimConditions): void {
    this.from = this.current;
    this.to = outlookFor(conditions);
    this.elapsedS = 0;
  }

  /** Returns whether `current` changed. */
  advance(wallS: number): boolean {
    if (this.current === this.to) return false;
    this.elapsedS += wallS;
    const left = 1 - this.elapsedS / TRANSITION_S;
    this.current = left > 0 ? blend(this.from, this.to, 1 - left ** 2) : this.to;
    return true;
  }
}
