import { expect, it } from 'vitest';
import { GasTurbine } from '../../src/services/labs/jet/GasTurbine';
import { bisect } from '../../src/utils/math';
import { KG_PER_LB, M_PER_FT, N_PER_LBF, W_PER_HP } from '../../src/utils/units';
import { describeReference, referenceJson } from '../support/reference';

/** pyCycle's fuel enters with no enthalpy of formation, which amounts to this. */
const FUEL_HEAT_J_KG = 44.8e6;
const EARTH_RADIUS_M = 6356766;

const errorOf = (got, wanted) => Math.abs(got / wanted - 1);

/** pyCycle's altitudes are geopotential. */
const conditionOf = ({ alt_ft, mach }) => ({
  altM: 1 / (1 / (alt_ft * M_PER_FT) - 1 / EARTH_RADIUS_M),
  mach,
});

function singleSpool(inputs) {
  return {
    fan: null,
    compressorRatio: inputs.compressor_PR,
    compressorEfficiency: inputs.compressor_eff,
    overboardBleed: 0,
    offtakeW: 0,
    burnerLoss: inputs.burner_dP_over_P,
    turbineEfficiency: inputs.turbine_eff,
    vaneCooling: 0,
    bladeCooling: 0,
    ductLoss: 0,
    nozzle: inputs.nozzle.split(',')[0],
    nozzleCoefficient: inputs.nozzle_Cv,
  };
}

function twoSpool(inputs) {
  const { bypass, burner, ...coreDucts } = inputs.dP_over_P;
  const bleed = (to) => inputs.bleeds.filter((one) => one.to === to).map((one) => one.frac_flow);
  return {
    fan: {
      bypassRatio: inputs.BPR,
      pressureRatio: inputs.fan.PR,
      efficiency: inputs.fan.eff,
      boosterRatio: inputs.lpc.PR,
      boosterEfficiency: inputs.lpc.eff,
      turbineEfficiency: inputs.lpt_eff,
      turbineCooling: bleed('lpt inlet')[0] + bleed('lpt exit')[0],
      bypassLoss: bypass,
      bypassBleed: bleed('overboard')[1],
    },
    compressorRatio: inputs.hpc.PR,
    compressorEfficiency: inputs.hpc.eff,
    overboardBleed: bleed('overboard')[0],
    offtakeW: inputs.hp_shaft_offtake_hp * W_PER_HP,
    burnerLoss: burner,
    turbineEfficiency: inputs.hpt_eff,
    vaneCooling: bleed('hpt inlet')[0],
    bladeCooling: bleed('hpt exit')[0],
    ductLoss: Object.values(coreDucts).reduce((sum, loss) => sum + loss) / 4,
    nozzle: 'convergent',
    nozzleCoefficient: (inputs.core_Cv + inputs.bypass_Cv) / 2,
  };
}

function compare(name, stagesOf) {
  const { inputs, points } = referenceJson(`flight/engines/pycycle-${name}.json`);
  const [design, offDesign] = [points[0], points.at(-1)];
  const stages = {
    ...stagesOf(inputs),
    airflowKgS: design.expected.airflow_lbm_s * KG_PER_LB,
    inletRecovery: inputs.ram_recovery,
    turbineInletK: design.given.T4_R / 1.8,
    fuelHeatJKg: FUEL_HEAT_J_KG,
  };
  const powerTurbine = design.given.shaft_hp && {
    efficiency: inputs.power_turbine_eff,
    nozzlePressureRatio: design.given.nozzle_PR,
  };
  const engine = new GasTurbine(
    { stages, afterburner: false, designPoint: conditionOf(design.given) },
    powerTurbine,
  );
  const output = (point) => point.shaftPowerW || point.thrustN;
  const wantedOutput = ({ given, derived }) =>
    given.shaft_hp * W_PER_HP || derived.net_thrust_lbf * N_PER_LBF;

  const rated = engine.design.performance;
  const at = (throttle) => engine.at(conditionOf(offDesign.given), throttle).performance;
  const share = wantedOutput(offDesign) / wantedOutput(design);
  const throttled = at(bisect((throttle) => output(at(throttle)) / output(rated) - share, 0.8, 1));
  const change = (key) => offDesign.expected[key] - design.expected[key];
  return {
    output: errorOf(output(rated), wantedOutput(design)),
    consumption: errorOf(
      rated.fuelKgS / output(rated),
      (design.derived.fuel_lbm_h * KG_PER_LB) / 3600 / wantedOutput(design),
    ),
    airflowChange: errorOf(
      throttled.airflowKgS - rated.airflowKgS,
      change('airflow_lbm_s') * KG_PER_LB,
    ),
    pressureChange: errorOf(
      throttled.overallPressureRatio - rated.overallPressureRatio,
      change('OPR'),
    ),
  };
}

describeReference('the gas turbine cycle against pyCycle', () => {
  it.each([
    ['turbojet', singleSpool],
    ['turbofan', twoSpool],
    ['turboshaft', singleSpool],
  ])('matches its %s on and off design', (name, stagesOf) => {
    const errors = compare(name, stagesOf);
    expect(errors.output).toBeLessThan(0.02);
    expect(errors.consumption).toBeLessThan(0.03);
    expect(errors.airflowChange).toBeLessThan(0.25);
    expect(errors.pressureChange).toBeLessThan(0.25);
  });
});
