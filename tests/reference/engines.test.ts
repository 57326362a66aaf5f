import { expect, it } from 'vitest';
import { DEFAULT_PARAMS } from '../../src/services/labs/engine/engineDesign';
import { mapEngine } from '../../src/services/labs/engine/engineMap';
import { GRAVITY_MS2, KG_PER_LB, N_PER_LBF, W_PER_HP } from '../../src/utils/units';
import { describeReference, referenceCsv, referenceJson } from '../support/reference';

const PA_PER_PSI = 6894.757;
/** Equivalent shaft power counts 2.5 lbf of jet thrust as one horsepower. */
const JET_LBF_PER_HP = 2.5;

/** What a reference does not state keeps the lab's default. */
const atRest = (type, params) =>
  mapEngine({ type, params: { ...DEFAULT_PARAMS[type], ...params } })[0];
const lbPerHour = ({ fuelKgS }) => (fuelKgS * 3600) / KG_PER_LB;
const real = (name) =>
  referenceJson('flight/engines/real-engines.json').find((engine) => engine.name.includes(name));
const expectWithinATenth = (got, wanted) => {
  expect(Math.abs(got / wanted - 1)).toBeLessThan(0.1);
};

describeReference('the Engine Lab against real engines at sea level', () => {
  it('burns what a Continental IO-520 burns', () => {
    const { hp, derived_bsfc_lb_hp_h_at_75pct: wanted } = real('IO-520');
    expectWithinATenth(lbPerHour(atRest('piston', { powerW: hp * W_PER_HP })) / hp, wanted);
  });

  it('burns what a PT6A-27 burns', () => {
    const { shp, jet_thrust_lbf, sfc_lb_eshp_h } = real('PT6A');
    const fuel = lbPerHour(atRest('turboprop', { powerW: shp * W_PER_HP }));
    expectWithinATenth(fuel / (shp + jet_thrust_lbf / JET_LBF_PER_HP), sfc_lb_eshp_h);
  });

  it('burns what a J85 burns', () => {
    const { thrust_lbf, tsfc } = real('J85 family');
    const fuel = lbPerHour(atRest('turbojet', { thrustN: thrust_lbf[0] * N_PER_LBF }));
    expectWithinATenth(fuel / thrust_lbf[0], tsfc[0]);
  });

  it('burns what four certified turbofans burn at take-off', () => {
    const turbofans = referenceCsv('flight/engines/turbofans-icao.csv');
    expect(turbofans).toHaveLength(4);
    for (const row of turbofans) {
      const params = {
        thrustN: row.rated_thrust_N,
        bypassRatio: row.bypass_ratio,
        pressureRatio: row.pressure_ratio,
      };
      expectWithinATenth(atRest('turbofan', params).fuelKgS, row.fuel_takeoff_kg_s);
    }
  });

  it('has the specific impulse of an RS-25, in air and in a vacuum', () => {
    const engine = real('RS-25');
    const vacuumN = engine.thrust_vac_lbf * N_PER_LBF;
    const { thrustN, fuelKgS } = atRest('rocket', {
      thrustN: vacuumN,
      propellant: 'hydrogen',
      chamberPa: engine.chamber_psi * PA_PER_PSI,
      areaRatio: engine.area_ratio,
    });
    expectWithinATenth(thrustN / fuelKgS / GRAVITY_MS2, engine.isp_sl_s);
    expectWithinATenth(vacuumN / fuelKgS / GRAVITY_MS2, engine.isp_vac_s);
  });
});
