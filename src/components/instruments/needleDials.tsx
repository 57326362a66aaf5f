import { Path } from 'react-native-svg';
import { useUnits } from '../../redux/hooks';
import { clamp, interpolate } from '../../utils/math';
import { MS_PER_KT } from '../../utils/units';
import { colors } from '../ui/theme';
import { Counter, Dial, Layer, Legend, Needle, Scale, type DialProps } from './Dial';
import { arcPath, steps, ticksPath } from './drawing';
import { cockpitColors } from './palette';
import { altitudeText, climbText, radioHeightText, speedText, useScales } from './readouts';

/** The approach speeds get more of the face than the cruise does. */
const airspeedDeg = (kt: number) => interpolate([0, 40, 120, 160, 240], [0, 40, 180, 243, 328], kt);
const airspeedArc = (fromKt: number, toKt: number, radius: number) =>
  arcPath(airspeedDeg(fromKt), airspeedDeg(toKt), radius);

export function AirspeedDial({ sizePt }: DialProps) {
  const { speed } = useUnits();
  const { labelStep, top } = useScales().speedDial;
  return (
    <Dial name="Airspeed" sizePt={sizePt}>
      <Layer>
        <Path
          d={airspeedArc(79, 181, 45)}
          fill="none"
          stroke={cockpitColors.greenArc}
          strokeWidth={4}
        />
        <Path
          d={airspeedArc(181, 223, 45)}
          fill="none"
          stroke={cockpitColors.yellowArc}
          strokeWidth={4}
        />
        <Path d={airspeedArc(72, 139, 41.8)} fill="none" stroke={colors.text} strokeWidth={1.6} />
        <Scale
          degAt={(value) => airspeedDeg((value * speed.si) / MS_PER_KT)}
          minor={steps(labelStep, top, labelStep / 4)}
          major={steps(labelStep, top, labelStep)}
          label={String}
        />
        <Path
          d={ticksPath([81, 223].map(airspeedDeg), 38, 47)}
          stroke={cockpitColors.redLine}
          strokeWidth={2}
        />
        <Path
          d={ticksPath([airspeedDeg(106)], 38, 47)}
          stroke={cockpitColors.blueLine}
          strokeWidth={2}
        />
        <Legend y={-13}>{speed.symbol.toUpperCase()}</Legend>
      </Layer>
      <Needle turnDeg={({ iasMs }) => airspeedDeg(iasMs / MS_PER_KT)} />
      <Counter testID="airspeed" text={speedText(speed)} />
    </Dial>
  );
}

export function Altimeter({ sizePt }: DialProps) {
  const { altitude } = useUnits();
  const needleDeg = (altM: number, perTurn: number) => (360 * altM) / altitude.si / perTurn;
  return (
    <Dial name="Altimeter" sizePt={sizePt}>
      <Layer>
        <Scale
          degAt={(n) => n * 36}
          minor={steps(0, 10, 0.2)}
          major={steps(0, 9, 1)}
          label={String}
        />
        <Legend y={-13}>{`ALT ${altitude.symbol.toUpperCase()}`}</Legend>
      </Layer>
      <Needle short turnDeg={({ altM }) => needleDeg(altM, 10_000)} />
      <Needle turnDeg={({ altM }) => needleDeg(altM, 1000)} />
      <Counter testID="altitude" text={altitudeText(altitude)} />
    </Dial>
  );
}

export function ClimbDial({ sizePt }: DialProps) {
  const { verticalSpeed } = useUnits();
  const { top, perLabel } = useScales().climbDial;
  const degAt = (value: number) => -90 + 160 * clamp(value / top, -1, 1);
  return (
    <Dial name="Vertical speed" sizePt={sizePt}>
      <Layer>
        <Scale
          degAt={degAt}
          minor={steps(-top, top, top / 20)}
          major={steps(-top, top, top / 2)}
          label={(value) => String(Math.abs(value) / perLabel)}
        />
        <Legend y={-13}>{`VS ${verticalSpeed.symbol.toUpperCase()}`}</Legend>
      </Layer>
      <Needle turnDeg={({ climbMs }) => degAt(climbMs / verticalSpeed.si)} />
      <Counter testID="climb" text={climbText(verticalSpeed)} />
    </Dial>
  );
}

export function RadioAltimeter({ sizePt }: DialProps) {
  const { altitude } = useUnits();
  const { marks } = useScales().radioDial;
  const marksDeg = steps(0, 320, 320 / (marks.length - 1));
  const degAt = (value: number) => interpolate(marks, marksDeg, value);
  return (
    <Dial name="Radio altimeter" sizePt={sizePt}>
      <Layer>
        <Scale
          degAt={degAt}
          minor={marks.slice(1).flatMap((mark, i) => steps(marks[i], mark, (mark - marks[i]) / 5))}
          major={marks}
          label={(value) => String(value / 100)}
        />
        <Legend y={-13}>RADIO</Legend>
      </Layer>
      <Needle turnDeg={({ radioHeightM }) => degAt(radioHeightM / altitude.si)} />
      <Counter testID="radio-counter" text={radioHeightText(altitude)} />
    </Dial>
  );
}
