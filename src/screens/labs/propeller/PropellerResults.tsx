import { Chart } from '../../../components/charts/Chart';
import { PERCENT, resultText } from '../../../components/labs/labUnits';
import { Figure, Section } from '../../../components/ui/layout';
import { useUnits } from '../../../redux/hooks';
import type { PropellerAnalysis } from '../../../services/labs/propeller/analysePropeller';
import type { PropellerInput } from '../../../services/labs/propeller/propellerDesign';

const ADVANCE_RATIO = { label: 'Advance ratio J = V/nD' };

/** Drawn about a straight line through the middle of each chord. */
function outlineOf({ sections, diameterM }: PropellerInput) {
  const edge = (side: number) =>
    sections.map(({ r, chord }) => ({ x: (r * diameterM) / 2, y: (side * chord * diameterM) / 4 }));
  return [...edge(1), ...edge(-1).reverse(), edge(1)[0]];
}

export function PropellerResults({
  input,
  result,
}: {
  input: PropellerInput;
  result: PropellerAnalysis;
}) {
  const units = useUnits();
  const points = result.curve.map((point, i) => ({ ...point, ...result.loads[i] }));
  const best = points.reduce((peak, point) => (point.eta > peak.eta ? point : peak));
  const over = (key: keyof typeof best) => points.map((point) => ({ x: point.J, y: point[key] }));
  return (
    <Section title="At sea level">
      <Figure label="Peak efficiency" value={resultText(best.eta, PERCENT)} />
      <Figure
        label="Reached at"
        value={`J ${best.J.toFixed(2)}, ${resultText(best.speedMs, units.speed)}`}
      />
      <Figure label="Static thrust" value={resultText(points[0].thrustN, units.force)} />
      <Figure label="Static power" value={resultText(points[0].powerW, units.power)} />
      <Chart
        title="Efficiency"
        x={ADVANCE_RATIO}
        y={{ label: 'Efficiency', unit: PERCENT, include: [0, 1] }}
        series={[{ points: over('eta') }]}
      />
      <Chart
        title="Thrust"
        x={ADVANCE_RATIO}
        y={{ label: 'Thrust', unit: units.force }}
        series={[{ points: over('thrustN') }]}
      />
      <Chart
        title="Power"
        x={ADVANCE_RATIO}
        y={{ label: 'Shaft power', unit: units.power }}
        series={[{ points: over('powerW') }]}
      />
      <Chart
        title="Coefficients"
        x={ADVANCE_RATIO}
        y={{ label: 'CT and CP' }}
        series={[
          { name: 'Thrust, CT', points: over('ct') },
          { name: 'Power, CP', points: over('cp'), dashed: true },
        ]}
      />
      <Chart
        title="Blade outline"
        equalScale
        heightPt={140}
        x={{ label: 'Radius', unit: units.length, include: [0] }}
        y={{ label: 'Chord', unit: units.length }}
        series={[{ points: outlineOf(input) }]}
      />
    </Section>
  );
}
