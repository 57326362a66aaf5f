import { memo } from 'react';
import { Chart } from '../../../components/charts/Chart';
import type { Series } from '../../../components/charts/chartLayout';
import { PERCENT } from '../../../components/labs/labUnits';
import { Figure, Section } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';
import type { Analysis, PolarPoint } from '../../../services/labs/airfoil/airfoil';
import { peakLiftOf } from '../../../services/labs/airfoil/stall';
import { describeAngles, describeStall, fixed } from './airfoilWords';
import { PressureResults } from './PressureResults';

interface Props {
  analysis: Analysis;
  stepDeg: number;
  /** The peaks of part of a polar would mislead. */
  finished: boolean;
}

const ALPHA = { label: 'Angle of attack α', unit: '°' };

function seriesOf(polar: PolarPoint[], x: keyof PolarPoint, y: keyof PolarPoint): Series {
  const points = polar.map((point) => ({ x: point[x], y: point[y] }));
  return { points, marker: points.length === 1 ? 'dot' : undefined };
}

/** Crosses on the curve, or on the axis for angles that have no point. */
function marksOf({ polar, unconvergedDeg, supersonicDeg }: Analysis, y: 'cl' | 'cm'): Series[] {
  const at = (x: number) => ({ x, y: polar.find(({ alphaDeg }) => alphaDeg === x)?.[y] ?? NaN });
  return [
    { name: 'Not converged', marker: 'cross', points: unconvergedDeg.map(at) },
    { name: 'Supersonic', marker: 'cross', points: supersonicDeg.map(at) },
  ];
}

function Cautions({ analysis, stepDeg }: Omit<Props, 'finished'>) {
  const { polar, unconvergedDeg, supersonicDeg } = analysis;
  const solved = new Set(polar.map(({ alphaDeg }) => alphaDeg));
  const cautions: [number[], string][] = [
    [unconvergedDeg, 'Left out, as the solution did not converge'],
    [
      supersonicDeg.filter((angle) => !solved.has(angle)),
      'Left out, as supersonic flow on the section is beyond this method',
    ],
    [
      supersonicDeg.filter((angle) => solved.has(angle)),
      'Beyond this method, with a small supersonic pocket whose shock it ignores',
    ],
  ];
  return cautions.map(([angles, words]) =>
    angles.length === 0 ? null : (
      <Text key={words} variant="caption" tone="accent">
        {words}: {describeAngles(angles, stepDeg)}.
      </Text>
    ),
  );
}

function Peaks({ polar }: { polar: PolarPoint[] }) {
  const { clMax, stallDeg } = peakLiftOf(polar);
  if (clMax === null) return <Text>No angle could be solved. Try other conditions.</Text>;
  const best = polar.reduce((a, b) => (b.cl / b.cd > a.cl / a.cd ? b : a));
  return (
    <>
      <Figure label="Stall angle" value={describeStall(polar)} />
      <Figure label={stallDeg === null ? 'Highest CL' : 'CLmax'} value={fixed(clMax, 3)} />
      <Figure label="Least CD" value={fixed(Math.min(...polar.map(({ cd }) => cd)), 5)} />
      <Figure
        label="Best lift to drag"
        value={`${fixed(best.cl / best.cd, 0)} at ${best.alphaDeg}°`}
      />
    </>
  );
}

export const PolarResults = memo(function PolarResults({ analysis, stepDeg, finished }: Props) {
  const { polar } = analysis;
  return (
    <>
      <Section title="Polars">
        {finished && <Peaks polar={polar} />}
        <Cautions analysis={analysis} stepDeg={stepDeg} />
        {polar.length > 0 && (
          <>
            <Chart
              title="Lift: CL against α"
              x={ALPHA}
              y={{ label: 'CL' }}
              series={[seriesOf(polar, 'alphaDeg', 'cl'), ...marksOf(analysis, 'cl')]}
            />
            <Chart
              title="Drag: CL against CD"
              x={{ label: 'CD', include: [0] }}
              y={{ label: 'CL' }}
              series={[seriesOf(polar, 'cd', 'cl')]}
            />
            <Chart
              title="Moment: CM against α"
              x={ALPHA}
              y={{ label: 'CM at quarter chord', include: [0] }}
              series={[seriesOf(polar, 'alphaDeg', 'cm'), ...marksOf(analysis, 'cm')]}
            />
            <Chart
              title="Transition against α"
              x={ALPHA}
              y={{ label: 'Along the chord', unit: PERCENT, include: [0, 1] }}
              series={[
                { ...seriesOf(polar, 'alphaDeg', 'xTrUpper'), name: 'Upper surface' },
                { ...seriesOf(polar, 'alphaDeg', 'xTrLower'), name: 'Lower surface' },
              ]}
            />
          </>
        )}
      </Section>
      {finished && polar.length > 0 && <PressureResults analysis={analysis} />}
    </>
  );
});
