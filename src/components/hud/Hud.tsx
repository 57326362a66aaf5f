import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../redux/hooks';
import { clamp } from '../../utils/math';
import { RAD_PER_DEG } from '../../utils/units';
import { circlePath } from '../instruments/drawing';
import { LiveText, Moving, useReading } from '../instruments/live';
import type { Reading, Readings } from '../instruments/readings';
import {
  altitudeText,
  climbText,
  headingText,
  radioHeightText,
  speedText,
  useScales,
} from '../instruments/readouts';
import type { ViewGeometry } from '../scene/viewGeometry';
import { PitchLadder } from './PitchLadder';
import { project } from './projection';
import { BankScale, GlideslopeScale, LocalizerScale } from './scales';
import { hudStyles, LINE_PT, Stroke, textAt } from './Stroke';
import { Tape, TAPE_HALF_PT, TAPE_WIDTH_PT } from './Tape';

/** Its wings droop, to pass under the PAPI. */
const FLIGHT_PATH_VECTOR = `${circlePath(0, 0, 7)}M-6 3.5l-6 4.5h-10M6 3.5l6 4.5h10`;
const BORESIGHT = 'M-16 0h8l4 5l4-5l4 5l4-5h8';
const EDGE_PT = 20;
const FIGURES_WIDTH_PT = 70;
/** The bank and localizer scales have this much of the bottom of the view to themselves. */
const SCALES_PT = 44;

const oneDecimal = (value: number) => (Math.round(value * 10) / 10).toFixed(1);
const alphaText = ({ alphaRad }: Readings) => `AOA ${oneDecimal(alphaRad / RAD_PER_DEG)}`;
const loadText = ({ loadG }: Readings) => `G ${oneDecimal(loadG)}`;

/** Lines of figures, downward from `topPt`. */
function Figures({ topPt, lines }: { topPt: number; lines: Reading<string>[] }) {
  return lines.map((text, i) => (
    <LiveText
      key={i}
      text={text}
      style={[textAt(0, topPt + (i + 0.5) * (LINE_PT + 1), FIGURES_WIDTH_PT), hudStyles.backed]}
    />
  ));
}

function FlightPathVector({ view }: { view: ViewGeometry }) {
  const place = (readings: Readings) =>
    project(view.focalPt, readings, readings.trackRad, readings.pathRad);
  const reachPt = view.widthPt / 2 - EDGE_PT;
  const highestPt = EDGE_PT - view.boresightYPt;
  const lowestPt = view.heightPt - view.boresightYPt - EDGE_PT;
  return (
    <Moving
      testID="hud-flight-path"
      style={hudStyles.anchor}
      xPt={(readings) => clamp(place(readings).xPt, -reachPt, reachPt)}
      yPt={(readings) => clamp(place(readings).yPt, highestPt, lowestPt)}
    >
      <Stroke bold path={FLIGHT_PATH_VECTOR} reachPt={[22, 8]} />
    </Moving>
  );
}

function Call({ xPt, yPt }: { xPt: number; yPt: number }) {
  const call = useReading((readings) => readings.call);
  if (!call) return null;
  return (
    <LiveText text={() => call} style={[textAt(xPt, yPt, 84), hudStyles.backed, styles.call]} />
  );
}

function Modes({ yPt }: { yPt: number }) {
  const modes = useReading(({ autopilot }) => `${autopilot.lateral} ${autopilot.vertical}`.trim());
  if (!modes) return null;
  return <LiveText text={() => modes} style={[textAt(-6, yPt, 84), hudStyles.backed]} />;
}

interface Props {
  view: ViewGeometry;
  /** The keys of the top bar cover the view down to here. */
  clearTopPt: number;
  /** A console covers this much of each side. */
  coveredSidePt: number;
}

/** Everything is placed from the boresight. */
export const Hud = memo(function Hud({ view, clearTopPt, coveredSidePt }: Props) {
  const { speed, altitude, verticalSpeed } = useUnits();
  const { speedTapeStep, altitudeTapeStep } = useScales();
  const roomPt = (view.widthPt - FIGURES_WIDTH_PT) / 2 - coveredSidePt;
  const tapeXPt = Math.min(clamp(view.widthPt * 0.22, 138, 230), roomPt);
  const floorPt = view.heightPt - view.boresightYPt;
  const ceilingPt = clearTopPt - view.boresightYPt;
  const tapeYPt = Math.max(floorPt * 0.2, ceilingPt + TAPE_HALF_PT + LINE_PT + 4);
  const innerPt = tapeXPt - TAPE_WIDTH_PT / 2;
  const ladderPt = innerPt - 18;
  const overTapePt = -TAPE_HALF_PT - LINE_PT - 2;
  const climb = climbText(verticalSpeed);
  const radioHeight = radioHeightText(altitude);
  return (
    <View role="img" aria-label="Head-up display" style={[styles.glass, { height: view.heightPt }]}>
      <View style={[hudStyles.anchor, { left: view.widthPt / 2, top: view.boresightYPt }]}>
        <View
          style={[
            styles.ladderWindow,
            {
              left: -ladderPt,
              width: 2 * ladderPt,
              top: ceilingPt,
              height: floorPt - SCALES_PT - ceilingPt,
            },
          ]}
        >
          <View style={[hudStyles.anchor, { left: ladderPt, top: -ceilingPt }]}>
            <PitchLadder focalPt={view.focalPt} halfWidthPt={ladderPt} />
          </View>
        </View>
        <Stroke path={BORESIGHT} reachPt={[16, 5]} />
        <FlightPathVector view={view} />
        <View style={[hudStyles.anchor, { left: -tapeXPt, top: tapeYPt }]}>
          <Figures topPt={overTapePt} lines={[(readings) => `HDG ${headingText(readings)}`]} />
          <Tape
            side={-1}
            step={speedTapeStep}
            value={({ iasMs }) => iasMs / speed.si}
            text={speedText(speed)}
          />
          <Figures topPt={TAPE_HALF_PT + 1} lines={[alphaText, loadText]} />
        </View>
        <View style={[hudStyles.anchor, { left: tapeXPt, top: tapeYPt }]}>
          <Modes yPt={overTapePt + LINE_PT / 2} />
          <Tape
            side={1}
            step={altitudeTapeStep}
            value={({ altM }) => altM / altitude.si}
            text={altitudeText(altitude)}
          />
          <Figures
            topPt={TAPE_HALF_PT + 1}
            lines={[
              (readings) => `VS ${climb(readings)}`,
              (readings) => `RA ${radioHeight(readings)}`,
            ]}
          />
        </View>
        <GlideslopeScale left={innerPt - 10} top={tapeYPt} />
        <BankScale left={0} top={floorPt - 30} />
        <LocalizerScale left={0} top={floorPt - 11} />
        <Call xPt={innerPt - 12} yPt={floorPt - 12} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  glass: { position: 'absolute', width: '100%', overflow: 'hidden', pointerEvents: 'none' },
  ladderWindow: { position: 'absolute', overflow: 'hidden' },
  call: { fontSize: 15 },
});
