export const STEPS_PER_S = 240;
export const STEP_S = 1 / STEPS_PER_S;

/**
 * Everything that can be read about a flight: flat, numeric and changed in place. Positions and
 * velocities are in the runway frame, at the centre of gravity, where the ILS antenna is too.
 */
export const createState = () => ({
  /** Since the last start. */
  timeS: 0,
  xM: 0,
  yM: 0,
  altM: 0,
  vxMs: 0,
  vyMs: 0,
  climbMs: 0,
  groundSpeedMs: 0,

  rollRad: 0,
  pitchRad: 0,
  /** Right of the runway heading, from -π to π. */
  yawRad: 0,
  rollRateRadS: 0,
  pitchRateRadS: 0,
  yawRateRadS: 0,
  /** What accelerometers read, in g: forward, to the right, and up (1 in level flight). */
  axialG: 0,
  sideG: 0,
  normalG: 1,
  climbAccelerationMs2: 0,

  iasMs: 0,
  tasMs: 0,
  mach: 0,
  alphaRad: 0,
  /** Positive with the air coming from the right. */
  betaRad: 0,
  dynamicPressurePa: 0,
  temperatureK: 0,
  pressurePa: 0,
  densityKgM3: 0,
  soundSpeedMs: 0,
  /** The air's own velocity, gusts included. */
  windXMs: 0,
  windYMs: 0,
  windUpMs: 0,
  /** 1 from a few knots above the stall. */
  stallWarning: 0,

  groundElevationM: 0,
  /** Of the lower main wheel, so 0 at touchdown. */
  radioHeightM: 0,
  /** See `IlsReading`: positive is right of the course and above the path. */
  localizerDots: 0,
  glideslopeDots: 0,
  localizerValid: 0,
  glideslopeValid: 0,
  dmeM: 0,

  /** Where the flaps and the gear are now, from 0 (up) to 1 (down). */
  flapPosition: 0,
  gearPosition: 0,
  /** Elevator and trim together, positive nose up. */
  elevatorRad: 0,
  aileronRad: 0,
  rudderRad: 0,
  steeringRad: 0,
  /** 0, 1 or 2. */
  mainWheelsOnGround: 0,
  noseWheelOnGround: 0,
  onGround: 0,

  /** The share of full power, which lags the throttle. */
  powerLeft: 0,
  powerRight: 0,
  /** Of each engine on that side. A windmilling propeller's is negative. */
  thrustLeftN: 0,
  thrustRightN: 0,
  /** 0 unless the engine is a piston. */
  rpmLeft: 0,
  rpmRight: 0,
});

export type FlightState = ReturnType<typeof createState>;

/** The engines are 0 (running) or 1 (failed). Ice runs from 0 to 1 (severe). */
export const createFailures = () => ({ engineLeft: 0, engineRight: 0, ice: 0 });

export type Failures = ReturnType<typeof createFailures>;
