import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aircraftSchema } from '../../../src/services/flight/aircraft';
import { Flight } from '../../../src/services/flight/flight';
import { LIGHT_TWIN } from '../../../src/services/flight/lightTwin';
import { coupled, deg, fly, kt, onFinal, peak, wind } from '../../support/flying';

const scale = (part, factor) =>
  Object.fromEntries(
    Object.entries(part).map(([key, value]) => [
      key,
      typeof value === 'number' ? value * factor : value,
    ]),
  );

/** The twin at another size and wing loading, on jets. */
function jet(size, loading, thrustOverWeight = 0.3) {
  const massKg = LIGHT_TWIN.massKg * size ** 2 * loading;
  const eachN = (massKg * 9.81 * thrustOverWeight) / 2;
  const thrustN = [
    [eachN, 0.8 * eachN],
    [0.4 * eachN, 0.35 * eachN],
  ];
  return aircraftSchema.parse({
    ...LIGHT_TWIN,
    name: 'Jet',
    massKg,
    inertiaKgM2: scale(LIGHT_TWIN.inertiaKgM2, size ** 4 * loading),
    wing: { ...scale(LIGHT_TWIN.wing, size), areaM2: LIGHT_TWIN.wing.areaM2 * size ** 2 },
    gear: { ...scale(LIGHT_TWIN.gear, size), drag: 0.02 },
    engine: { kind: 'map', altM: [0, 10_000], mach: [0, 0.8], thrustN, lagS: 2 },
    approachKt: 93 * Math.sqrt(loading),
  });
}

const withAerodynamics = (changes) => ({
  ...LIGHT_TWIN,
  aerodynamics: { ...LIGHT_TWIN.aerodynamics, ...changes },
});
const between = (min, max) => fc.double({ min, max, noNaN: true });

describe('the trim solver', () => {
  it('starts in steady flight at any speed, height, configuration and wind', () => {
    const start = fc.record({
      kind: fc.constant('level'),
      altM: between(300, 1500),
      iasKt: between(90, 115),
      flaps: between(0, 1),
      gearDown: fc.boolean(),
      trackDeg: between(-179, 179),
    });
    fc.assert(
      fc.property(start, between(-30, 30), between(-30, 30), (start, headKt, crossKt) => {
        const flight = new Flight({ start, conditions: wind(headKt, crossKt) });
        expect(peak(flight, 10, (state) => state.altM - start.altM)).toBeLessThan(0.01);
        expect(kt(flight.state.iasMs)).toBeCloseTo(start.iasKt, 2);
        expect(deg(Math.atan2(flight.state.vyMs, flight.state.vxMs))).toBeCloseTo(
          start.trackDeg,
          2,
        );
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it.each([1, 3, 5, 10])('repositions on the path at %s NM in the present wind', (nm) => {
    const flight = fly(onFinal(7), 5);
    flight.setConditions(wind(20, -15));
    flight.start({ kind: 'final', nm });
    expect(flight.state.xM).toBe(-nm * 1852);
    expect(kt(flight.state.iasMs)).toBeCloseTo(93);
    expect(
      peak(flight, 5, (state) => Math.hypot(state.localizerDots, state.glideslopeDots)),
    ).toBeLessThan(0.15);
  });

  it.each([-0.16, -0.5, -1.7])('is at rest when repositioned to %s NM, on the runway', (nm) => {
    const { state } = fly(onFinal(nm), 3);
    expect(state).toMatchObject({ xM: expect.closeTo(-nm * 1852, 1), onGround: 1 });
  });

  const flapped = (changes) =>
    withAerodynamics({ fullFlaps: { ...LIGHT_TWIN.aerodynamics.fullFlaps, ...changes } });
  it.each([
    [/stalls at 101 kt/, { ...LIGHT_TWIN, massKg: 5000 }],
    [/must give \d+ N and has \d+ N/, jet(1, 1, 0.05)],
    [/of trim/, flapped({ pitchZero: -0.4 })],
    [
      /too little drag/,
      { ...jet(1, 1), aerodynamics: flapped({ dragMin: 0, dragInduced: 0 }).aerodynamics },
    ],
  ])('says why it fails, and leaves the flight as it was: %s', (why, aircraft) => {
    const [flight, untouched] = [0, 1].map(() =>
      fly(coupled(onFinal(3, { conditions: wind(5, 5, 5) })), 5),
    );
    expect(() => flight.start({ kind: 'final', nm: 1 }, aircraft)).toThrow(why);
    expect(fly(flight, 5).state).toEqual(fly(untouched, 5).state);
  });
});

describe('other aircraft', () => {
  it('land on the same autopilot, at any size and wing loading', () => {
    fc.assert(
      fc.property(between(0.5, 3), between(0.4, 3), (size, loading) => {
        const flight = coupled(
          onFinal(2, { aircraft: jet(size, loading), conditions: wind(8, 6, 4) }),
        );
        const { outcome, hardestSinkFpm } = fly(flight, 400).report;
        expect(outcome).toBe('landed');
        expect(hardestSinkFpm).toBeLessThan(400);
      }),
      { seed: 2, numRuns: 20 },
    );
  });

  it('fly and land on look-up tables', () => {
    const aircraft = withAerodynamics({
      liftTable: { alphaDeg: [-10, 0, 10, 16, 22], values: [-0.8, 0.1, 1.1, 1.5, 1.1] },
      dragTable: { alphaDeg: [-10, 0, 10, 22], values: [0.06, 0.03, 0.09, 0.3] },
      pitchTable: { alphaDeg: [-10, 22], values: [0.15, -0.17] },
    });
    const flight = new Flight({ aircraft, start: { kind: 'level', altM: 300, iasKt: 120, nm: 5 } });
    const lift = (aircraft.massKg * 9.81) / (flight.state.dynamicPressurePa * aircraft.wing.areaM2);
    expect(deg(flight.state.alphaRad)).toBeCloseTo((lift - 0.1) / 0.1, 0);
    expect(fly(coupled(flight), 400).outcome).toBe('landed');
  });

  it('take over in flight from the same state', () => {
    const flight = fly(coupled(onFinal(3)), 10);
    const before = { ...flight.state };
    flight.setAircraft({ ...LIGHT_TWIN, massKg: 2600 });
    expect(flight.state).toEqual(before);
    expect(fly(flight, 0.1).state.normalG).toBeLessThan(0.92);
    expect(fly(flight, 300).outcome).toBe('landed');
  });

  it('are refused when their data makes no sense', () => {
    const isValid = (aircraft) => aircraftSchema.safeParse(aircraft).success;
    expect(isValid(LIGHT_TWIN)).toBe(true);
    expect(isValid({ ...LIGHT_TWIN, massKg: NaN })).toBe(false);
    expect(isValid({ ...LIGHT_TWIN, masKg: 900 })).toBe(false);
    expect(isValid(withAerodynamics({ liftTable: { alphaDeg: [5, 0], values: [1, 0] } }))).toBe(
      false,
    );
  });
});
