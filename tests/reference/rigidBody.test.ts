import { expect, it } from 'vitest';
import { standardAtmosphere } from '../../src/services/flight/atmosphere';
import { Attitude, createLoads, moveBody } from '../../src/services/flight/rigidBody';
import { createState, STEPS_PER_S } from '../../src/services/flight/state';
import { wrapRad } from '../../src/utils/math';
import { M_PER_FT, N_PER_LBF, RAD_PER_DEG } from '../../src/utils/units';
import { deg } from '../support/flying';
import { describeReference, referenceCsv, referenceJson } from '../support/reference';

const KG_PER_SLUG = N_PER_LBF / M_PER_FT;

/** Drops the case's body, and returns its largest errors against NASA's record. */
function drop(name) {
  const { body, initial } = referenceJson(`flight/rigid-body/${name}.json`);
  const [roll, pitch, yaw] = body.inertia_slug_ft2.map((i) => i * KG_PER_SLUG * M_PER_FT ** 2);
  const mass = { massKg: body.mass_slug * KG_PER_SLUG, inertiaKgM2: { roll, pitch, yaw } };
  const [p, q, r] = initial.pqr_deg_s_inertial.map((rate) => rate * RAD_PER_DEG);
  const state = createState();
  Object.assign(state, { rollRateRadS: p, pitchRateRadS: q, yawRateRadS: r });
  state.altM = initial.alt_ft * M_PER_FT;
  const attitude = new Attitude();
  const loads = createLoads();
  const errors = { rateDegS: 0, attitudeDeg: 0, altFt: 0 };
  const note = (key, ...gaps) => (errors[key] = Math.max(errors[key], ...gaps.map(Math.abs)));
  const angleGap = (gotRad, wantedDeg) => deg(wrapRad(gotRad - wantedDeg * RAD_PER_DEG));

  let steps = 0;
  for (const row of referenceCsv(`flight/rigid-body/${name}.csv`)) {
    for (; steps < Math.round(row.t_s * STEPS_PER_S); steps++) {
      const pressurePa = 0.5 * standardAtmosphere(state.altM).densityKgM3 * state.climbMs ** 2;
      const dragN = pressurePa * body.area_ft2 * M_PER_FT ** 2 * body.CD;
      loads.xN = -dragN * attitude.downX;
      loads.yN = -dragN * attitude.downY;
      loads.zN = -dragN * attitude.downZ;
      moveBody(mass, loads, attitude, state);
    }
    note(
      'rateDegS',
      deg(state.rollRateRadS) - row.p_deg_s,
      deg(state.pitchRateRadS) - row.q_deg_s,
      deg(state.yawRateRadS) - row.r_deg_s,
    );
    note(
      'attitudeDeg',
      angleGap(state.rollRad, row.roll_deg),
      angleGap(state.pitchRad, row.pitch_deg),
      angleGap(state.yawRad, row.yaw_deg),
    );
    note('altFt', state.altM / M_PER_FT - row.alt_ft);
  }
  return errors;
}

// NASA's earth is round, and turns under the brick. That alone is 0.13° and 77 ft on the brick
// and 16 ft on the sphere, and NASA's own simulations differ by 0.005°/s.
describeReference("NASA's six-degree-of-freedom check cases", () => {
  it('tumbles the brick', () => {
    const errors = drop('nesc02-tumbling-brick');
    expect(errors.rateDegS).toBeLessThan(0.001);
    expect(errors.attitudeDeg).toBeLessThan(0.14);
    expect(errors.altFt).toBeLessThan(78);
  });

  it('drops the sphere', () => {
    const errors = drop('nesc04-dropped-sphere');
    expect(errors.rateDegS).toBeLessThan(1e-6);
    expect(errors.attitudeDeg).toBeLessThan(0.01);
    expect(errors.altFt).toBeLessThan(18);
  });
});

describeReference('the standard atmosphere', () => {
  it("matches ICAO's table within 0.02 %", () => {
    const rows = referenceCsv('flight/atmosphere/icao1993-si.csv');
    expect(rows.at(-1).geometric_m).toBeGreaterThan(30_000);
    for (const row of rows) {
      const air = standardAtmosphere(row.geometric_m);
      const ratios = [
        air.temperatureK / row.T_K,
        air.pressurePa / row.p_Pa,
        air.densityKgM3 / row.rho_kg_m3,
        air.soundSpeedMs / row.a_m_s,
      ];
      for (const ratio of ratios) expect(Math.abs(ratio - 1)).toBeLessThan(2e-4);
    }
  });
});
