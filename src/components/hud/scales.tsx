import { View } from 'react-native';
import { clamp } from '../../utils/math';
import { RAD_PER_DEG } from '../../utils/units';
import { circlePath, ticksPath } from '../instruments/drawing';
import { Moving, useReading } from '../instruments/live';
import { hudStyles, Stroke } from './Stroke';

const FULL_SCALE_PT = 40;
const DOTS_PT = [-1, -0.5, 0.5, 1].map((share) => share * FULL_SCALE_PT);
const DIAMOND = 'M0-5l5 5l-5 5l-5-5Z';

interface Place {
  left: number;
  top: number;
}

export function LocalizerScale(place: Place) {
  if (!useReading((readings) => readings.hasLocalizer)) return null;
  const dots = DOTS_PT.map((x) => circlePath(x, 0, 1.6)).join('');
  return (
    <View style={[hudStyles.anchor, place]}>
      <Stroke path={`M0-7v14${dots}`} reachPt={[FULL_SCALE_PT + 2, 7]} />
      <Moving style={hudStyles.anchor} xPt={({ courseRight }) => courseRight * FULL_SCALE_PT}>
        <Stroke bold path={DIAMOND} reachPt={[5, 5]} />
      </Moving>
    </View>
  );
}

export function GlideslopeScale(place: Place) {
  if (!useReading((readings) => readings.hasGlideslope)) return null;
  const dots = DOTS_PT.map((y) => circlePath(0, y, 1.6)).join('');
  return (
    <View style={[hudStyles.anchor, place]}>
      <Stroke path={`M-7 0h14${dots}`} reachPt={[7, FULL_SCALE_PT + 2]} />
      <Moving style={hudStyles.anchor} yPt={({ pathAbove }) => -pathAbove * FULL_SCALE_PT}>
        <Stroke bold path={DIAMOND} reachPt={[5, 5]} />
      </Moving>
    </View>
  );
}

const BANK_RADIUS_PT = 64;
const BANK_MARKS =
  ticksPath([160, 170, 190, 200], BANK_RADIUS_PT, BANK_RADIUS_PT + 4) +
  ticksPath([135, 150, 180, 210, 225], BANK_RADIUS_PT, BANK_RADIUS_PT + 8);

/** An arc whose lowest mark is at `top`, with a pointer that hangs toward the ground. */
export function BankScale({ left, top }: Place) {
  return (
    <View style={[hudStyles.anchor, { left, top: top - BANK_RADIUS_PT }]}>
      <Stroke path={BANK_MARKS} reachPt={[BANK_RADIUS_PT, BANK_RADIUS_PT + 8]} />
      <Moving
        style={hudStyles.anchor}
        turnDeg={({ rollRad }) => -clamp(rollRad / RAD_PER_DEG, -50, 50)}
      >
        <Stroke path={`M0 ${BANK_RADIUS_PT - 2}l-4-7h8Z`} reachPt={[4, BANK_RADIUS_PT]} />
      </Moving>
    </View>
  );
}
