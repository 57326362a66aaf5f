import { GLIDE_PATH_DEG } from '../../services/airport/runway';
import { clamp } from '../../utils/math';
import { RAD_PER_DEG } from '../../utils/units';
import { steps } from '../instruments/drawing';
import { LiveText, Moving, useReading } from '../instruments/live';
import type { Readings } from '../instruments/readings';
import { elevationYPt } from './projection';
import { hudStyles, Stroke, textAt } from './Stroke';

const RUNG_DEG = 5;
const RUNGS = 5;
const ABOVE = 'M-62 5v-5h30M62 5v-5h-30';
const BELOW = 'M-62-5v5h7m5 0h7m5 0h6M62-5v5h-7m-5 0h-7m-5 0h-6';
/** The PAPI lies at this same angle, so the gap is wide. */
const GLIDE_PATH = 'M-72 0h-6m-4 0h-6m-4 0h-6M72 0h6m4 0h6m4 0h6';

interface Props {
  focalPt: number;
}

const placeAt =
  (focalPt: number, elevationDeg: number) =>
  ({ pitchRad }: Readings) =>
    elevationYPt(focalPt, pitchRad, elevationDeg * RAD_PER_DEG);

/** Each rung takes every fifth mark, whichever is nearest the nose, so five serve any pitch. */
function Rung({ focalPt, index }: Props & { index: number }) {
  const elevationDeg = useReading(({ pitchRad }) => {
    const noseMark = pitchRad / RAD_PER_DEG / RUNG_DEG;
    return RUNG_DEG * (index + RUNGS * Math.round((noseMark - index) / RUNGS));
  });
  if (elevationDeg === 0 || Math.abs(elevationDeg) > 90) return null;
  return (
    <Moving style={hudStyles.anchor} yPt={placeAt(focalPt, elevationDeg)}>
      <Stroke path={elevationDeg > 0 ? ABOVE : BELOW} reachPt={[62, 5]} />
      {[-76, 76].map((xPt) => (
        <LiveText key={xPt} text={() => String(elevationDeg)} style={textAt(xPt, 0, 26)} />
      ))}
    </Moving>
  );
}

/**
 * The horizon, the glide path's angle and the rungs, each lying on the scene's own angle. They
 * follow the drift, so that in a crosswind their gap stays over the runway.
 */
export function PitchLadder({ focalPt, halfWidthPt }: Props & { halfWidthPt: number }) {
  const driftPt = ({ trackRad, yawRad }: Readings) =>
    clamp(focalPt * Math.sin(trackRad - yawRad), -halfWidthPt, halfWidthPt);
  const reachPt = 2 * halfWidthPt;
  return (
    <Moving style={hudStyles.anchor} turnDeg={({ rollRad }) => -rollRad / RAD_PER_DEG}>
      <Moving style={hudStyles.anchor} xPt={driftPt}>
        <Moving testID="hud-horizon" style={hudStyles.anchor} yPt={placeAt(focalPt, 0)}>
          <Stroke path={`M${-reachPt} 0H-22M22 0H${reachPt}`} reachPt={[reachPt, 1]} />
        </Moving>
        <Moving style={hudStyles.anchor} yPt={placeAt(focalPt, -GLIDE_PATH_DEG)}>
          <Stroke path={GLIDE_PATH} reachPt={[98, 1]} />
        </Moving>
        {steps(0, RUNGS - 1, 1).map((index) => (
          <Rung key={index} focalPt={focalPt} index={index} />
        ))}
      </Moving>
    </Moving>
  );
}
