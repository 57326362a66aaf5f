import { z } from 'zod';

// An aircraft is plain data. Parse one that comes from a user with `aircraftSchema`.

const within = (min: number, max: number) => z.number().min(min).max(max);
const derivative = within(-200, 200);
const lengthM = within(0.05, 200);
const offsetM = within(-100, 100);
const travelDeg = within(1, 60);

const axis = z
  .array(z.number())
  .min(1)
  .max(500)
  .refine((xs) => xs.every((x, i) => i === 0 || x > xs[i - 1]), 'must ascend');

/**
 * Stability-axis coefficients, per radian. Rates are scaled by chord/2V in pitch and by span/2V
 * otherwise. A positive control, like a positive moment, is nose up, roll right or nose right.
 */
const derivativesSchema = z.strictObject({
  liftZero: within(-2, 4),
  liftAlpha: within(0.1, 20),
  liftAlphaRate: derivative,
  liftPitchRate: derivative,
  liftElevator: derivative,
  liftMax: within(0.1, 6),
  /** Drag is dragMin + dragInduced * (lift - liftAtMinDrag)². */
  dragMin: within(0, 5),
  dragInduced: within(0, 5),
  liftAtMinDrag: within(-2, 2),
  pitchZero: derivative,
  pitchAlpha: derivative,
  pitchAlphaRate: derivative,
  pitchPitchRate: derivative,
  pitchElevator: within(0.01, 50),
  sideBeta: derivative,
  sideRollRate: derivative,
  sideYawRate: derivative,
  sideRudder: derivative,
  rollBeta: derivative,
  rollRollRate: derivative,
  rollYawRate: derivative,
  rollAileron: within(0.001, 10),
  rollRudder: derivative,
  yawBeta: derivative,
  yawRollRate: derivative,
  yawYawRate: derivative,
  yawAileron: derivative,
  yawRudder: within(0.001, 10),
});

const alphaTableSchema = z
  .strictObject({ alphaDeg: axis, values: z.array(within(-20, 20)) })
  .refine(({ alphaDeg, values }) => alphaDeg.length === values.length, 'needs one value per angle');

/** Behind a constant-speed propeller. */
const pistonSchema = z.strictObject({
  kind: z.literal('piston'),
  powerW: within(10, 2e7),
  maxRpm: within(100, 50_000),
  propellerDiameterM: lengthM,
  /** Approached at high speed. */
  propellerEfficiency: within(0.1, 1),
  /** The time constant with which power follows the throttle. */
  lagS: within(0.02, 20),
});

/** Any other engine: full-throttle `thrustN[altitude][mach]`. The edge values hold beyond it. */
const thrustMapSchema = z
  .strictObject({
    kind: z.literal('map'),
    altM: axis,
    mach: axis,
    thrustN: z.array(z.array(within(-1e7, 1e7))),
    lagS: within(0.02, 20),
  })
  .refine(
    ({ altM, mach, thrustN }) =>
      thrustN.length === altM.length && thrustN.every((row) => row.length === mach.length),
    'thrustN needs a row per altitude and a column per Mach number',
  );

export const aircraftSchema = z.strictObject({
  name: z.string().max(200),
  massKg: within(1, 1e6),
  /** Principal moments, about the body axes. */
  inertiaKgM2: z.strictObject({
    roll: within(0.01, 1e9),
    pitch: within(0.01, 1e9),
    yaw: within(0.01, 1e9),
  }),
  wing: z.strictObject({ areaM2: within(0.01, 2000), spanM: lengthM, chordM: lengthM }),
  aerodynamics: z.strictObject({
    /** The flaps blend from one set to the other. Both are with the gear up. */
    clean: derivativesSchema,
    fullFlaps: derivativesSchema,
    /** Each replaces the clean curve over angle of attack. Flaps, rates and controls still add. */
    liftTable: alphaTableSchema.optional(),
    dragTable: alphaTableSchema.optional(),
    pitchTable: alphaTableSchema.optional(),
  }),
  /** Deflection at full control, either way. The trim adds to the elevator. */
  travelDeg: z.strictObject({
    elevator: travelDeg,
    trim: travelDeg,
    aileron: travelDeg,
    rudder: travelDeg,
  }),
  /** A tricycle, measured from the centre of gravity. Its springs are sized from the mass. */
  gear: z.strictObject({
    noseAheadM: lengthM,
    mainBehindM: within(0.01, 50),
    trackM: lengthM,
    /** Down to the tyres, with the legs extended. */
    heightM: lengthM,
    /** The drag coefficient that it adds when down. */
    drag: within(0, 1),
    retractable: z.boolean(),
  }),
  engine: z.discriminatedUnion('kind', [pistonSchema, thrustMapSchema]),
  /** One engine on each. Those right of the centreline obey the right lever, the rest the left. */
  engineMounts: z
    .array(z.strictObject({ rightM: offsetM, belowM: offsetM }))
    .min(1)
    .max(8),
  /** Indicated, with full flaps: about 1.3 times the stall speed. */
  approachKt: within(10, 400),
});

export type Aircraft = z.infer<typeof aircraftSchema>;
export type Derivatives = z.infer<typeof derivativesSchema>;
export type AlphaTable = z.infer<typeof alphaTableSchema>;
export type PistonEngine = z.infer<typeof pistonSchema>;
export type ThrustMap = z.infer<typeof thrustMapSchema>;
