import { clamp } from '../../utils/math';
import { seededRandom } from '../../utils/random';
import { M_PER_FT, MS_PER_KT, RAD_PER_DEG } from '../../utils/units';
import { RUNWAY_HEADING_MAGNETIC_DEG } from '../airport/runway';
import type { SimConditions } from '../weather/conditions';
import { moveToward } from './controls';
import { STEP_S, type FlightState } from './state';

export type WindReport = Pick<SimConditions, 'windDir' | 'windKt' | 'gustKt'>;

/** The logarithmic profile over mown grass, steady above the surface layer. */
const ROUGHNESS_M = 0.03;
const ANEMOMETER_M = 10;
const SURFACE_LAYER_M = 200;
const GUST_PEAK_SIGMAS = 2.5;
/** A new report blends in, so that moving a slider is no blow to the aircraft. */
const REPORT_CHANGE_MS2 = 4;
const SQRT_3 = Math.sqrt(3);

/**
 * Dryden turbulence of unit variance, from lags driven by uniform noise, which their many small
 * steps make Gaussian.
 */
class Gust {
  private first = 0;
  private second = 0;
  private share = 0;
  private noiseGain = 0;

  constructor(private readonly random: () => number) {}

  setScale(lengthM: number, speedMs: number): void {
    const decay = Math.exp((-speedMs * STEP_S) / lengthM);
    this.share = 1 - decay;
    this.noiseGain = Math.sqrt(12 * (1 - decay * decay));
  }

  /** The filter 1 / (1 + Ts). */
  nextLongitudinal(): number {
    return (this.first += this.noiseGain * (this.random() - 0.5) - this.share * this.first);
  }

  /** The filter (1 + √3 Ts) / (1 + Ts)². */
  nextTransverse(): number {
    this.second += this.share * (this.first - this.second);
    return (SQRT_3 * this.nextLongitudinal() + (1 - SQRT_3) * this.second) * Math.SQRT1_2;
  }
}

export class Wind {
  private readonly along: Gust;
  private readonly across: Gust;
  private readonly vertical: Gust;
  private readonly reported = { xMs: 0, yMs: 0, sigmaMs: 0 };
  private xMs = 0;
  private yMs = 0;
  private sigmaMs = 0;
  private profile = 1;
  private headingCos = 1;
  private headingSin = 0;

  constructor(report: WindReport, seed: number) {
    // Neighbouring seeds must not give neighbouring sequences.
    const random = seededRandom(seededRandom(seed)() * 2 ** 32);
    this.along = new Gust(random);
    this.across = new Gust(random);
    this.vertical = new Gust(random);
    this.setReport(report);
    this.xMs = this.reported.xMs;
    this.yMs = this.reported.yMs;
    this.sigmaMs = this.reported.sigmaMs;
  }

  setReport({ windDir, windKt, gustKt }: WindReport): void {
    const fromRad = (windDir - RUNWAY_HEADING_MAGNETIC_DEG) * RAD_PER_DEG;
    this.reported.xMs = -windKt * MS_PER_KT * Math.cos(fromRad);
    this.reported.yMs = -windKt * MS_PER_KT * Math.sin(fromRad);
    this.reported.sigmaMs = (gustKt * MS_PER_KT) / GUST_PEAK_SIGMAS;
  }

  /** Updates what changes slowly, `elapsedS` after the last call, and sets the steady wind. */
  refresh(state: FlightState, elapsedS: number): void {
    const mostMs = elapsedS * REPORT_CHANGE_MS2;
    this.xMs = moveToward(this.xMs, this.reported.xMs, mostMs);
    this.yMs = moveToward(this.yMs, this.reported.yMs, mostMs);
    this.sigmaMs = moveToward(this.sigmaMs, this.reported.sigmaMs, mostMs);
    const heightM = state.altM - state.groundElevationM;
    this.profile =
      Math.log(clamp(heightM, 10 * ROUGHNESS_M, SURFACE_LAYER_M) / ROUGHNESS_M) /
      Math.log(ANEMOMETER_M / ROUGHNESS_M);
    state.windXMs = this.xMs * this.profile;
    state.windYMs = this.yMs * this.profile;
    state.windUpMs = 0;
    if (this.sigmaMs > 0) this.scaleTurbulence(state, heightM / M_PER_FT);
  }

  /** Adds one step's turbulence to the steady wind. */
  blow(state: FlightState): void {
    const { sigmaMs, profile, headingCos, headingSin } = this;
    if (sigmaMs === 0) return;
    const alongMs = sigmaMs * this.along.nextLongitudinal();
    const acrossMs = sigmaMs * this.across.nextTransverse();
    state.windXMs = this.xMs * profile + alongMs * headingCos - acrossMs * headingSin;
    state.windYMs = this.yMs * profile + alongMs * headingSin + acrossMs * headingCos;
    state.windUpMs = (sigmaMs / 2) * this.vertical.nextTransverse();
  }

  /** The scale lengths of MIL-F-8785C, which are given in feet. */
  private scaleTurbulence(state: FlightState, heightFt: number): void {
    const lowFt = clamp(heightFt, 10, 1000);
    const highFt = 0.75 * clamp(heightFt - 1000, 0, 1000);
    const horizontalM = (lowFt / Math.pow(0.177 + 0.000823 * lowFt, 1.2) + highFt) * M_PER_FT;
    const speedMs = Math.max(state.tasMs, 3);
    this.along.setScale(horizontalM, speedMs);
    this.across.setScale(horizontalM, speedMs);
    this.vertical.setScale((lowFt + highFt) * M_PER_FT, speedMs);
    this.headingCos = Math.cos(state.yawRad);
    this.headingSin = Math.sin(state.yawRad);
  }
}
