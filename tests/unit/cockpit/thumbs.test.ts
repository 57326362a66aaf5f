import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  deflectionAt,
  flapsAt,
  throttleAt,
  throwPt,
  trimAfter,
} from '../../../src/components/controls/touchMapping';
import { NO_INSETS, panelLayoutFor } from '../../../src/components/instruments/panelLayout';
import { FLAP_DETENTS } from '../../../src/services/flight/controls';
import { clamp } from '../../../src/utils/math';
import { deg, kt, wind } from '../../support/flying';
import { FRAME_S, openCockpit } from './support';

const { leverPt: PAD_PT } = panelLayoutFor({ width: 667, height: 375 }, NO_INSETS);
const REACTION_S = 0.3;

/** Where a thumb lands, to the nearest point, when it is moved this far from the pad's centre. */
const thumbAt = (offPt) => Math.round(PAD_PT / 2 + offPt);

/**
 * A pilot who acts on what the instruments showed 0.3 s ago: needles for the path, then the
 * runway's edges, a flare at 20 ft and a kick of rudder. Every output is a thumb's place in points.
 */
function thumbPilot({ touch, controls }) {
  const seen = [];
  let throttlePt = (1 - 2 * controls.throttleLeft) * throwPt(PAD_PT);
  let heldPedalPt = 0;
  let first;
  return (now) => {
    seen.push(now);
    const view = seen.length > REACTION_S / FRAME_S ? seen.shift() : seen[0];
    first ??= view;
    const { radioHeightM: heightM, climbMs, dmeM } = view;
    const flaring = heightM < 6;
    const rolling = heightM < 0.05;

    const rightOfCourseM = (-view.courseRight * 107 * (3615 + dmeM)) / 3615;
    const wantedTrackDeg = clamp(-0.12 * rightOfCourseM, -8, 8);
    const trackErrorDeg = wantedTrackDeg - deg(view.trackRad);
    const kick = heightM < 2.5;
    const bankDeg = rolling
      ? 0
      : clamp(2 * trackErrorDeg, -10, 10) + (kick ? 0.3 * deg(first.yawRad) : 0);
    const noseErrorDeg = (rolling ? wantedTrackDeg : 0) - deg(view.yawRad);
    if (kick) heldPedalPt += 1.5 * noseErrorDeg * FRAME_S;
    const pedalsPt = kick ? heldPedalPt + 4 * noseErrorDeg : 0;

    const belowPathM = (view.pathAbove * (dmeM + 291)) / 80;
    const wantedClimbMs = flaring
      ? -0.5 - 0.3 * heightM
      : first.climbMs + clamp(0.12 * belowPathM, -1, 1);
    const pitchDeg =
      deg(first.pitchRad) + (flaring ? 0.6 * (6 - heightM) : 0) + (wantedClimbMs - climbMs);
    const pullPt = rolling
      ? 0
      : 5 * (pitchDeg - deg(view.pitchRad)) + (flaring ? 3 * (6 - heightM) : 0);

    throttlePt += heightM < 4 ? 10 * FRAME_S : 0.1 * (kt(view.iasMs) - 93) * FRAME_S;
    const speedPt = heightM < 4 ? 0 : kt(view.iasMs) - 93;

    touch.roll = deflectionAt(thumbAt(2.5 * (bankDeg - deg(view.rollRad))), PAD_PT);
    touch.pitch = deflectionAt(thumbAt(pullPt), PAD_PT);
    touch.yaw = deflectionAt(thumbAt(pedalsPt), PAD_PT);
    controls.throttleLeft = controls.throttleRight = throttleAt(
      thumbAt(throttlePt + speedPt),
      PAD_PT,
    );
    if (rolling && kt(view.iasMs) < 70) controls.brake = 1;
  };
}

describe('a pilot with a 0.3 s delay, on the smallest pads', () => {
  test.each([
    ['from the right', wind(0, 10)],
    ['from the left', wind(0, -10)],
    ['from the right, with a headwind and gusts', wind(8, 10, 5)],
    ['from the left, on a wet runway', wind(0, -10, 0, true)],
  ])('lands from 3 NM in a 10 kt crosswind %s', (_, conditions) => {
    const { session, play } = openCockpit(conditions);
    session.chooseMode('hand');
    play(300, thumbPilot(session.flight));

    const { outcome, touchdown, rolloutMaxOffsetM } = session.flight.report;
    expect(outcome).toBe('landed');
    expect(touchdown.sinkFpm).toBeLessThan(360);
    expect(touchdown.mainsFirst).toBe(true);
    expect(touchdown.distanceM).toBeGreaterThan(60);
    expect(touchdown.distanceM).toBeLessThan(823);
    expect(Math.abs(touchdown.offsetM)).toBeLessThan(8);
    expect(rolloutMaxOffsetM).toBeLessThan(15);
  });
});

describe('the touch mapping', () => {
  test('the middle is neutral, and the edges give full travel', () => {
    expect([0, 67, 68, 70, 136].map((atPt) => deflectionAt(atPt, 136))).toEqual([-1, 0, 0, 0, 1]);
    expect([0, 68, 136].map((yPt) => throttleAt(yPt, 136))).toEqual([1, 0.5, 0]);
    expect([5, 45, 85].map((yPt) => flapsAt(yPt, 90))).toEqual(FLAP_DETENTS);
  });

  test('a finger anywhere, on or off the pad, gives a value in range that grows with the move', () => {
    const place = fc.integer({ min: -2000, max: 2000 });
    fc.assert(
      fc.property(place, fc.nat(50), (atPt, morePt) => {
        expect(Math.abs(deflectionAt(atPt, 136))).toBeLessThanOrEqual(1);
        expect(deflectionAt(atPt + morePt, 136)).toBeGreaterThanOrEqual(deflectionAt(atPt, 136));
        expect(Math.abs(throttleAt(atPt, 136) - 0.5)).toBeLessThanOrEqual(0.5);
        expect(FLAP_DETENTS).toContain(flapsAt(atPt, 90));
        expect(Math.abs(trimAfter(0.5, atPt))).toBeLessThanOrEqual(1);
      }),
      { seed: 1 },
    );
  });
});
