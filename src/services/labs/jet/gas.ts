// Air and the products of burning kerosene (C12H23) completely in it, as ideal gases.
// Heat capacities are the NASA polynomials for Cp/R of McBride, Gordon and Reno, TM-4513.

const MOLAR_GAS_CONSTANT_J_KMOL_K = 8314.46;
const BREAK_K = 1000;
/** Enthalpy and entropy are zero here, where a fuel's heating value is stated. */
const DATUM_K = 298.15;
const MIN_K = 40;
const MAX_K = 4000;

/** Five coefficients for below 1000 K, then five for above. */
// prettier-ignore
const SPECIES = {
  N2: [3.53100528, -1.23660987e-4, -5.02999437e-7, 2.43530612e-9, -1.40881235e-12,
    2.95257626, 1.39690057e-3, -4.92631691e-7, 7.86010367e-11, -4.60755321e-15],
  O2: [3.78245636, -2.99673415e-3, 9.847302e-6, -9.68129508e-9, 3.24372836e-12,
    3.66096083, 6.56365523e-4, -1.41149485e-7, 2.05797658e-11, -1.29913248e-15],
  Ar: [2.5, 0, 0, 0, 0, 2.5, 0, 0, 0, 0],
  CO2: [2.35677352, 8.98459677e-3, -7.12356269e-6, 2.45919022e-9, -1.43699548e-13,
    4.63659493, 2.74131991e-3, -9.95828531e-7, 1.60373011e-10, -9.16103468e-15],
  H2O: [4.19864056, -2.0364341e-3, 6.52040211e-6, -5.48797062e-9, 1.77197817e-12,
    2.67703787, 2.97318329e-3, -7.7376969e-7, 9.44336689e-11, -4.26900959e-15],
};

/** Cp's five coefficients, then the constants of integration of enthalpy and entropy. */
type Fit = number[];

const enthalpyOf = (a: Fit, t: number) =>
  a[5] + t * (a[0] + t * (a[1] / 2 + t * (a[2] / 3 + t * (a[3] / 4 + (t * a[4]) / 5))));

const entropyOf = (a: Fit, t: number) =>
  a[6] + a[0] * Math.log(t) + t * (a[1] + t * (a[2] / 2 + t * (a[3] / 3 + (t * a[4]) / 4)));

export class Gas {
  constructor(
    readonly constantJKgK: number,
    readonly cool: Fit,
    readonly hot: Fit,
  ) {}

  heatCapacity(t: number): number {
    const a = t < BREAK_K ? this.cool : this.hot;
    return a[0] + t * (a[1] + t * (a[2] + t * (a[3] + t * a[4])));
  }

  gamma(t: number): number {
    return 1 / (1 - this.constantJKgK / this.heatCapacity(t));
  }

  enthalpy(t: number): number {
    return enthalpyOf(t < BREAK_K ? this.cool : this.hot, t);
  }

  /** The part of entropy that depends on temperature. */
  entropy(t: number): number {
    return entropyOf(t < BREAK_K ? this.cool : this.hot, t);
  }

  temperatureAt(enthalpyJKg: number, guessK: number): number {
    for (let t = guessK; ;) {
      const change = (enthalpyJKg - this.enthalpy(t)) / this.heatCapacity(t);
      t += change;
      if (!(t > MIN_K && t < MAX_K)) return t > MIN_K ? MAX_K : MIN_K;
      // Newton's method: the error left is far smaller than the last change.
      if (Math.abs(change) < 0.1) return t;
    }
  }

  /** The temperature after an isentropic change of pressure. */
  isentropicK(fromK: number, pressureRatio: number): number {
    const entropy = this.entropy(fromK) + this.constantJKgK * Math.log(pressureRatio);
    for (let t = fromK; ;) {
      const change = (entropy - this.entropy(t)) / this.heatCapacity(t);
      t *= Math.exp(change);
      if (!(t > MIN_K && t < MAX_K)) return t > MIN_K ? MAX_K : MIN_K;
      if (Math.abs(change) < 1e-4) return t;
    }
  }

  isentropicPressureRatio(fromK: number, toK: number): number {
    return Math.exp((this.entropy(toK) - this.entropy(fromK)) / this.constantJKgK);
  }
}

/** `moles` of each species make up `massKg`. */
function gasOf(moles: Partial<Record<keyof typeof SPECIES, number>>, massKg: number): Gas {
  const sum = (property: (coefficients: number[]) => number) =>
    Object.entries(moles).reduce(
      (total, [name, count]) => total + count * property(SPECIES[name as keyof typeof SPECIES]),
      0,
    ) *
    (MOLAR_GAS_CONSTANT_J_KMOL_K / massKg);
  const fitThrough = (first: number, t: number, enthalpy: number, entropy: number) => {
    const fit = [...[0, 1, 2, 3, 4].map((i) => sum((a) => a[first + i])), 0, 0];
    return [...fit.slice(0, 5), enthalpy - enthalpyOf(fit, t), entropy - entropyOf(fit, t)];
  };
  const cool = fitThrough(0, DATUM_K, 0, 0);
  const hot = fitThrough(5, BREAK_K, enthalpyOf(cool, BREAK_K), entropyOf(cool, BREAK_K));
  return new Gas(
    sum(() => 1),
    cool,
    hot,
  );
}

export const AIR = gasOf({ N2: 0.78084, O2: 0.20948, Ar: 0.00936, CO2: 0.00032 }, 28.9651);

/** What burning one kilogram of fuel adds to a stream, less the oxygen that it takes. */
export const BURNT_FUEL = gasOf({ CO2: 12, H2O: 11.5, O2: -17.75 }, 167.31);

export const STOICHIOMETRIC_FUEL_AIR_RATIO = 0.0682;

/** The gas of which `fuelShare`, by mass, entered as fuel. */
export function combustionGas(fuelShare: number): Gas {
  const blend = (air: number, fuel: number) => air + (fuel - air) * fuelShare;
  return new Gas(
    blend(AIR.constantJKgK, BURNT_FUEL.constantJKgK),
    AIR.cool.map((air, i) => blend(air, BURNT_FUEL.cool[i])),
    AIR.hot.map((air, i) => blend(air, BURNT_FUEL.hot[i])),
  );
}
