import { Chart } from '../../../components/charts/Chart';
import { PERCENT, resultText } from '../../../components/labs/labUnits';
import { Figure, Section } from '../../../components/ui/layout';
import { useUnits } from '../../../redux/hooks';
import { CRUISE_CL } from '../../../services/labs/wing/section';
import {
  areaM2Of,
  aspectRatioOf,
  type Planform,
  type WingResults,
} from '../../../services/labs/wing/wing';
import { RAD_PER_DEG } from '../../../utils/units';
import { fixed } from '../airfoil/airfoilWords';

export function PlanformChart({ planform }: { planform: Planform }) {
  const { length } = useUnits();
  const { spanM, rootChordM, tipChordM, sweepDeg } = planform;
  const tipNoseM = (rootChordM - tipChordM) / 4 + (spanM / 2) * Math.tan(sweepDeg * RAD_PER_DEG);
  const half = (side: number) => [
    { x: 0, y: 0 },
    { x: (side * spanM) / 2, y: tipNoseM },
    { x: (side * spanM) / 2, y: tipNoseM + tipChordM },
    { x: 0, y: rootChordM },
  ];
  const area = resultText(areaM2Of(planform), {
    ...length,
    symbol: `${length.symbol}²`,
    si: length.si ** 2,
  });
  return (
    <Chart
      title={`${area}, aspect ratio ${fixed(aspectRatioOf(planform), 1)}`}
      x={{ label: 'From the centreline', unit: length }}
      y={{ label: 'Aft', unit: length, inverted: true }}
      series={[{ points: [...half(1), ...half(-1).reverse()] }]}
      equalScale
      heightPt={170}
    />
  );
}

export function LiftResults({ results }: { results: WingResults }) {
  const { spanLift, sectionClMax, stallEta } = results;
  return (
    <Section title="Results">
      <Figure label="Lift slope" value={`${fixed(results.clAlphaPerRad, 3)} per rad`} />
      <Figure label="CLmax" value={fixed(results.clMax, 2)} />
      <Figure label="Stall angle, at the root" value={`${fixed(results.stallDeg, 1)}°`} />
      <Figure label="Stall starts at" value={`${fixed(100 * stallEta, 0)} % of half span`} />
      <Figure label={`Span efficiency at CL ${CRUISE_CL}`} value={fixed(results.spanEff, 3)} />
      <Figure label="Zero-lift angle" value={`${fixed(results.zeroLiftDeg, 1)}°`} />
      <Chart
        title="Spanwise lift"
        x={{ label: 'From root to tip', unit: PERCENT, include: [0, 1] }}
        y={{ label: 'Local CL', include: [0] }}
        series={[
          {
            name: 'At the stall',
            points: spanLift.map(({ eta, clStall }) => ({ x: eta, y: clStall })),
          },
          {
            name: `At CL ${CRUISE_CL}`,
            points: spanLift.map(({ eta, clCruise }) => ({ x: eta, y: clCruise })),
          },
          {
            name: 'Airfoil’s CLmax',
            dashed: true,
            points: [0, 1].map((x) => ({ x, y: sectionClMax })),
          },
        ]}
      />
    </Section>
  );
}
