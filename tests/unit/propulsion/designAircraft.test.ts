import { describe, expect, it } from 'vitest';
import { selectDesignAircraft } from '../../../src/redux/designAircraft';
import { engines } from '../../../src/redux/engines';
import { entitlement } from '../../../src/redux/entitlement';
import { createStore } from '../../../src/redux/store';
import { wings } from '../../../src/redux/wings';
import { Flight } from '../../../src/services/flight/flight';
import { designAircraft } from '../../../src/services/labs/design/designAircraft';
import { DEFAULT_PARAMS } from '../../../src/services/labs/engine/engineDesign';
import { DEFAULT_JET } from '../../../src/services/labs/jet/jetDesign';
import { DEFAULT_PROPELLER } from '../../../src/services/labs/propeller/propellerDesign';
import { analyseWing } from '../../../src/services/labs/wing/analyseWing';
import { coupled, fly, flyUntil, onFinal, testPilot } from '../../support/flying';

const SECTION = {
  clMax: 1.65,
  stallDeg: 17,
  zeroLiftDeg: -2.1,
  zeroLiftCm: -0.05,
  cruiseCd: 0.006,
};

function wingOf(changes = {}, section = {}) {
  const planform = {
    spanM: 11,
    rootChordM: 1.8,
    tipChordM: 1.1,
    sweepDeg: 0,
    twistDeg: -2,
    ...changes,
  };
  return {
    id: 'w',
    name: 'Wing',
    airfoilId: 'a',
    ...planform,
    results: analyseWing(planform, { ...SECTION, ...section }),
  };
}

const engineOf = (type, params = {}) => ({
  id: 'e',
  name: 'Engine',
  type,
  params: { ...DEFAULT_PARAMS[type], ...params },
  map: [],
});
const build = (parts) => designAircraft({ wing: wingOf(), engine: engineOf('piston'), ...parts });

function piloted(aircraft, throttle, targets) {
  const flight = new Flight({ aircraft, start: { kind: 'level', altM: 1000, iasKt: 130 } });
  testPilot(flight, targets);
  flight.controls.throttleLeft = flight.controls.throttleRight = throttle;
  return flight;
}

const stallWarningMs = (aircraft) =>
  flyUntil(piloted(aircraft, 0, { altM: 1000 }), ({ stallWarning }) => stallWarning).state.iasMs;

const heightAfterAMinuteM = (aircraft) => fly(piloted(aircraft, 1, { iasKt: 130 }), 60).state.altM;

describe('an aircraft from the labs', () => {
  it('stalls slower with a bigger wing, as the root of its area', () => {
    const bigger = build({ wing: wingOf({ spanM: 13.2, rootChordM: 2.16, tipChordM: 1.32 }) });
    expect(stallWarningMs(build({})) / stallWarningMs(bigger)).toBeCloseTo(1.2, 1);
  });

  it.each([
    ['piston', { powerW: 280e3 }],
    ['turbofan', { thrustN: 6000 }],
  ])('climbs faster with a stronger %s', (type, stronger) => {
    const usualM = heightAfterAMinuteM(build({ engine: engineOf(type) }));
    expect(usualM).toBeGreaterThan(1200);
    expect(heightAfterAMinuteM(build({ engine: engineOf(type, stronger) }))).toBeGreaterThan(
      usualM + 80,
    );
  });

  it('climbs slower with a propeller that is too small', () => {
    const propeller = { ...DEFAULT_PROPELLER, diameterM: 1.5 };
    expect(heightAfterAMinuteM(build({ propeller }))).toBeLessThan(
      heightAfterAMinuteM(build({})) - 30,
    );
  });

  it.each([
    ...Object.keys(DEFAULT_PARAMS).map((type) => [`${type} engines`, { engine: engineOf(type) }]),
    ['a jet', { engine: { name: 'Jet', ...DEFAULT_JET } }],
    ['a long wing', { wing: wingOf({ spanM: 20 }) }],
    ['a broad wing', { wing: wingOf({ spanM: 14, rootChordM: 3.5, tipChordM: 2.5 }) }],
    ['a small wing', { wing: wingOf({ spanM: 8, rootChordM: 1.4, tipChordM: 0.9 }) }],
    ['a swept wing', { wing: wingOf({ sweepDeg: 35 }) }],
  ])('lands on the autopilot with %s', (_, parts) => {
    const flight = fly(coupled(onFinal(3, { aircraft: build(parts) })), 400);
    expect(flight.report).toMatchObject({ outcome: 'landed' });
  });

  it.each([
    [
      /too small for the twin's weight/,
      { wing: wingOf({ spanM: 2, rootChordM: 0.3, tipChordM: 0.2 }) },
    ],
    [/too large/, { wing: wingOf({ spanM: 80, rootChordM: 12, tipChordM: 6 }) }],
    [/each engine must give/, { engine: engineOf('turbojet', { thrustN: 100 }) }],
    [/of trim/, { wing: wingOf({}, { zeroLiftCm: -0.3 }) }],
    [/has no results/, { wing: { ...wingOf(), results: undefined } }],
    [/“Engine” does not run. The blade tips/, { propeller: { ...DEFAULT_PROPELLER, rpm: 6000 } }],
  ])('says why it cannot fly: %s', (cause, parts) => {
    expect(() => build(parts)).toThrow(cause);
  });

  it('needs Pro and every part, and stays the same object meanwhile', () => {
    const { dispatch, getState } = createStore();
    const built = () =>
      selectDesignAircraft(getState(), { kind: 'design', wingId: 'w', engineId: 'e' });
    dispatch(wings.saved(wingOf()));
    dispatch(engines.saved(engineOf('piston')));
    expect(built().fault).toMatch(/needs Pro/);
    dispatch(entitlement.changed({ proActive: true }));
    const { aircraft } = built();
    expect(aircraft.name).toBe('Wing with Engine');
    dispatch(engines.saved({ ...engineOf('rocket'), id: 'other' }));
    expect(built().aircraft).toBe(aircraft);
    dispatch(engines.removed('e'));
    expect(built().fault).toMatch(/engine has been deleted/);
  });
});
