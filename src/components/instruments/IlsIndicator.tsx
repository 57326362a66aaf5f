import { G, Path, Rect } from 'react-native-svg';
import { RUNWAY_HEADING_MAGNETIC_DEG } from '../../services/airport/runway';
import { colors } from '../ui/theme';
import { Dial, Layer, Legend, type DialProps } from './Dial';
import { circlePath, steps, ticksPath } from './drawing';
import { Moving, useReading } from './live';
import { cockpitColors } from './palette';

const FULL_SCALE = 24;
const DOTS = [-1, -0.5, 0.5, 1]
  .map((share) => circlePath(share * FULL_SCALE, 0, 1.5) + circlePath(0, share * FULL_SCALE, 1.5))
  .join('');
const CARD_LABELS = ['N', '3', '6', 'E', '12', '15', 'S', '21', '24', 'W', '30', '33'];

function Flag({ x, y, name }: { x: number; y: number; name: string }) {
  return (
    <Layer>
      <Rect x={x - 10} y={y - 5} width={20} height={10} fill={cockpitColors.redLine} />
      <Legend x={x} y={y} size={8.5} color={colors.text}>
        {name}
      </Legend>
    </Layer>
  );
}

function CompassCard() {
  return (
    <Moving turnDeg={({ headingDeg }) => -headingDeg}>
      <Layer>
        <Path d={ticksPath(steps(0, 350, 10), 43, 47)} stroke={colors.text} strokeWidth={1} />
        {CARD_LABELS.map((label, i) => (
          <G key={label} transform={`rotate(${i * 30})`}>
            <Legend y={-37} size={9.5} color={colors.text}>
              {label}
            </Legend>
          </G>
        ))}
        <Path
          d="M0-41l-4-6.5h8Z"
          transform={`rotate(${RUNWAY_HEADING_MAGNETIC_DEG})`}
          fill={colors.good}
        />
      </Layer>
    </Moving>
  );
}

/** Cross pointers inside a compass card. The needles show where the path is: fly toward them. */
export function IlsIndicator({ sizePt }: DialProps) {
  const hasLocalizer = useReading((readings) => readings.hasLocalizer);
  const hasGlideslope = useReading((readings) => readings.hasGlideslope);
  const fullScalePt = (FULL_SCALE * sizePt) / 100;
  return (
    <Dial name="ILS and heading" sizePt={sizePt}>
      <CompassCard />
      <Layer>
        <Path d={DOTS} fill={colors.text} />
        <Path d={circlePath(0, 0, 4.5)} fill="none" stroke={colors.text} strokeWidth={1} />
        <Path d="M0-48v8" stroke={colors.accent} strokeWidth={1.8} />
      </Layer>
      {hasLocalizer ? (
        <Moving testID="localizer" xPt={({ courseRight }) => courseRight * fullScalePt}>
          <Layer>
            <Path d="M0-28v56" stroke={colors.accent} strokeWidth={2.2} />
          </Layer>
        </Moving>
      ) : (
        <Flag x={-14} y={14} name="LOC" />
      )}
      {hasGlideslope ? (
        <Moving testID="glideslope" yPt={({ pathAbove }) => -pathAbove * fullScalePt}>
          <Layer>
            <Path d="M-28 0h56" stroke={colors.accent} strokeWidth={2.2} />
          </Layer>
        </Moving>
      ) : (
        <Flag x={14} y={-14} name="GS" />
      )}
    </Dial>
  );
}
