import { beforeAll, describe, expect, it } from 'vitest';
import { LIGHT_TWIN } from '../../../src/services/flight/lightTwin';
import {
  aircraftEntrant,
  ScenarioFlight,
} from '../../../src/services/labs/scenarios/scenarioFlight';
import { scriptEntrant } from '../../../src/services/labs/scenarios/scriptEntrant';
import { EXAMPLES } from '../../../src/services/scripting/examples';
import { loadWasmHost } from '../../../src/services/scripting/wasmHost';
import { recordingUdp } from '../../support/recordingUdp';

let world;
beforeAll(async () => {
  world = {
    // The clock stands still, so that a loaded machine makes no step late.
    host: await loadWasmHost(() => 0),
    files: { flush: async () => {} },
    udp: { open: recordingUdp().open, permits: () => false },
  };
});

function flyScript(scenario, source) {
  const flight = new ScenarioFlight(scenario, scriptEntrant({ name: 'Mine', source }, world));
  try {
    return flight.flyUntil(Infinity);
  } finally {
    flight.close();
  }
}

const flyTwin = (scenario) =>
  new ScenarioFlight(scenario, aircraftEntrant(LIGHT_TWIN)).flyUntil(Infinity);
const example = (id) => EXAMPLES.find((one) => one.id === id).source;

describe('a script in a scenario', () => {
  it("stalls at its own lift table's peak, though it engages the autopilot", () => {
    const { figures, cause } = flyScript('stall-entry', example('aero-table'));
    expect(cause).toBeNull();
    expect(figures.stallAoaDeg).toBeCloseTo(15, 0);
    expect(figures.stallSpeedMs).toBeGreaterThan(flyTwin('stall-entry').figures.stallSpeedMs + 1);
  });

  it("starts at its own aircraft's speeds", () => {
    const source = `aircraft.define {
      approachKt = 140, wing = { areaM2 = 7 }, engine = { powerW = 400e3 },
    }`;
    const { samples, figures } = flyScript('stall-entry', source);
    expect(samples[0].iasKt).toBe(161);
    expect(figures.stallSpeedMs).toBeGreaterThan(55);
  });

  it('leaves a manoeuvre to the test pilot', () => {
    expect(flyScript('short-takeoff', example('altitude-hold'))).toEqual(flyTwin('short-takeoff'));
  });

  it('flies the gusts with its own control law', () => {
    const source = 'function step() controls.throttleLeft = 0; controls.throttleRight = 0 end';
    const { speedErrorMs } = flyScript('gusts', source).figures;
    expect(speedErrorMs).toBeGreaterThan(2 * flyTwin('gusts').figures.speedErrorMs);
  });

  it.each([
    ['function step(', /^“Mine” stopped. Line 1: /],
    ['function step()\n  if state.timeS > 1 then error("boom") end\nend', /Line 2: boom$/],
    ['aircraft.define { massKg = 9000 }', /cannot fly steadily/],
  ])("gives its error, and never the twin's results (%#)", (source, reason) => {
    expect(() => flyScript('stall-entry', source)).toThrow(reason);
  });
});
