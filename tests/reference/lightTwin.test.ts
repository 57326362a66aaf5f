import { EigenvalueDecomposition, Matrix } from 'ml-matrix';
import { expect, it } from 'vitest';
import { standardAtmosphere } from '../../src/services/flight/atmosphere';
import { FLAP_DETENTS } from '../../src/services/flight/controls';
import { Flight } from '../../src/services/flight/flight';
import { LIGHT_TWIN } from '../../src/services/flight/lightTwin';
import { STEP_S } from '../../src/services/flight/state';
import { KG_PER_LB, M_PER_FT, MS_PER_FPM } from '../../src/utils/units';
import { fly, flyUntil, kt, noGround, setThrottles, testPilot } from '../support/flying';
import { describeReference, referenceJson } from '../support/reference';

const reference = () => referenceJson('flight/light-twin/light-twin.json');
const twinOf = (weightLb) => ({ ...LIGHT_TWIN, massKg: weightLb * KG_PER_LB });
const level = (weightLb, start) =>
  new Flight({
    aircraft: twinOf(weightLb),
    ground: noGround,
    start: { kind: 'level', altM: 0, ...start },
  });

function expectWithin(share, got, wanted, what) {
  expect
    .soft(Math.abs(got / wanted - 1), `${what}: wanted ${wanted}, got ${got}`)
    .toBeLessThan(share);
}

/** The roots of the bare airframe, from how one step answers a nudge to each of `names`. */
function rootsOf(start, names) {
  const stepFrom = (nudged, nudge) => {
    const { airframe } = level(4600, start);
    airframe.state[nudged] += nudge;
    airframe.attitude.setEuler(airframe.state);
    airframe.sense();
    airframe.step();
    return names.map((name) => airframe.state[name]);
  };
  const slopes = names.map((name) => {
    const below = stepFrom(name, -1e-4);
    return stepFrom(name, 1e-4).map((above, i) => (above - below[i]) / 2e-4);
  });
  const { realEigenvalues, imaginaryEigenvalues } = new EigenvalueDecomposition(new Matrix(slopes));
  const roots = realEigenvalues.map((re, i) => ({
    real: Math.log(Math.hypot(re, imaginaryEigenvalues[i])) / STEP_S,
    imaginary: Math.atan2(imaginaryEigenvalues[i], re) / STEP_S,
  }));
  const physical = roots.filter(({ real }) => real > -100);
  const pair = physical.find(({ imaginary }) => imaginary > 1e-3);
  const frequency = Math.hypot(pair.real, pair.imaginary);
  return {
    oscillation: { frequency, damping: -pair.real / frequency },
    fastestFirst: physical
      .filter(({ imaginary }) => imaginary === 0)
      .map(({ real }) => real)
      .sort((a, b) => a - b),
  };
}

describeReference('the light twin at 4,600 lb', () => {
  it.each(['cruise', 'approach'])('has the published modes in %s', (name) => {
    const modes = reference().modes_computed[name];
    const altM = modes.condition.alt_ft * M_PER_FT;
    const iasKt = modes.condition.tas_kt * Math.sqrt(standardAtmosphere(altM).densityKgM3 / 1.225);
    const start = {
      altM,
      iasKt,
      flaps: name === 'approach' ? 1 : 0,
      gearDown: name === 'approach',
    };

    const pitch = rootsOf(start, [
      'vxMs',
      'climbMs',
      'pitchRad',
      'pitchRateRadS',
      'normalG',
      'axialG',
    ]);
    const [slowRoot, fastRoot] = modes.short_period.real_roots_per_s;
    expectWithin(0.15, pitch.fastestFirst[0], fastRoot, 'fast short-period root');
    expectWithin(0.15, pitch.fastestFirst[1], slowRoot, 'slow short-period root');
    const phugoid = modes.phugoid_constant_power;
    expectWithin(0.15, pitch.oscillation.frequency, phugoid.wn_rad_s, 'phugoid frequency');
    expectWithin(0.15, pitch.oscillation.damping, phugoid.zeta, 'phugoid damping');

    const lateral = rootsOf(start, ['vyMs', 'rollRad', 'yawRad', 'rollRateRadS', 'yawRateRadS']);
    expectWithin(0.15, lateral.oscillation.frequency, modes.dutch_roll.wn_rad_s, 'Dutch roll');
    expectWithin(0.15, lateral.oscillation.damping, modes.dutch_roll.zeta, 'Dutch roll damping');
    expectWithin(0.15, -1 / lateral.fastestFirst[0], modes.roll_time_constant_s, 'roll time');
  });
});

/** The mean rate of climb through sea level, once settled at the best speed. */
function climbFpm(startAltM, prepare) {
  const flight = level(5500, { altM: startAltM, iasKt: reference().book_1975_310.vy_kias });
  setThrottles(flight, 1);
  prepare(flight, testPilot(flight, { iasKt: reference().book_1975_310.vy_kias }));
  flyUntil(flight, ({ altM }) => altM > 0);
  return flight.state.climbMs / MS_PER_FPM;
}

function slowDown(flight, targets, ktPerS, isDone) {
  flyUntil(flight, (state) => {
    targets.iasKt -= ktPerS * STEP_S;
    return isDone(state);
  });
  return kt(flight.state.iasMs);
}

describeReference('the light twin at 5,500 lb', () => {
  it('stalls at the book speed with gear and flaps down', () => {
    const flight = level(5500, { iasKt: 93, flaps: 1, gearDown: true });
    setThrottles(flight, 0);
    const targets = testPilot(flight, { iasKt: 93 });
    fly(flight, 30);
    let slowestKt = Infinity;
    slowDown(flight, targets, 1, ({ iasMs, normalG, stallWarning }) => {
      slowestKt = Math.min(slowestKt, kt(iasMs));
      return stallWarning && normalG < 0.8;
    });
    expectWithin(0.1, slowestKt, reference().stall_310R.vso_kt, 'stall speed');
  });

  it('runs out of rudder at the minimum control speed, banked 5° into the live engine', () => {
    const flight = level(5500, { iasKt: 100, flaps: FLAP_DETENTS[1] });
    setThrottles(flight, 1);
    flight.failures.engineLeft = 1;
    const targets = testPilot(flight, { iasKt: 100, bankDeg: 5 });
    fly(flight, 40);
    const speedKt = slowDown(flight, targets, 0.3, () => flight.controls.rudder === 1);
    expect(flight.state.normalG).toBeGreaterThan(0.9);
    expectWithin(0.1, speedKt, reference().book_1975_310.vmca_kias, 'minimum control speed');
  });

  it('cruises at the book speed on 75 % power at 7,500 ft', () => {
    const altM = 7500 * M_PER_FT;
    const flight = level(5500, { altM, iasKt: 160 });
    const availableShare = (1.132 * standardAtmosphere(altM).densityKgM3) / 1.225 - 0.132;
    setThrottles(flight, 0.75 / availableShare);
    testPilot(flight, { altM });
    fly(flight, 240);
    const wantedKt = reference().book_1975_310.cruise_75pct_7500ft_kt;
    expectWithin(0.1, kt(flight.state.tasMs), wantedKt, 'cruise speed');
  });

  it('climbs at the book rate on two engines', () => {
    const wantedFpm = reference().book_1975_310.climb_two_engines_fpm;
    expectWithin(
      0.1,
      climbFpm(-500, () => {}),
      wantedFpm,
      'climb',
    );
  });

  it('climbs within 100 fpm of the book on one engine, feathered', () => {
    const gotFpm = climbFpm(-150, (flight, targets) => {
      flight.controls.featherLeft = 1;
      targets.bankDeg = 2.5;
    });
    expect(Math.abs(gotFpm - reference().book_1975_310.climb_one_engine_fpm)).toBeLessThan(100);
  });

  it('leaves the ground in the book distance', () => {
    const book = reference().book_1975_310;
    const start = { kind: 'runway', flaps: FLAP_DETENTS[1] };
    const flight = new Flight({ aircraft: twinOf(5500), start });
    const fromM = flight.state.xM;
    setThrottles(flight, 1);
    fly(flight, 3).controls.brake = 0;
    flyUntil(flight, ({ iasMs }) => kt(iasMs) > book.takeoff_kias_flaps15 - 7);
    testPilot(flight, { pitchDeg: 12 });
    flyUntil(flight, ({ onGround }) => !onGround);
    expectWithin(0.05, kt(flight.state.iasMs), book.takeoff_kias_flaps15, 'lift-off speed');
    expectWithin(0.1, (flight.state.xM - fromM) / M_PER_FT, book.takeoff_ground_run_ft, 'run');
  });
});
