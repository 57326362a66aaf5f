import { useState } from 'react';
import { Chart } from '../../../components/charts/Chart';
import { Figure, Section } from '../../../components/ui/layout';
import { Slider } from '../../../components/ui/Slider';
import type { Analysis } from '../../../services/labs/airfoil/airfoil';
import { foremostIndex } from '../../../services/labs/airfoil/outline';
import { clamp } from '../../../utils/math';
import { fixed, percent } from './airfoilWords';

const FIRST_ANGLE_DEG = 4;

/** The pressures and coefficients at one of the polar's angles. */
export function PressureResults({
  analysis: { polar, pressureX, pressures },
}: {
  analysis: Analysis;
}) {
  const [wantedDeg, setWantedDeg] = useState(FIRST_ANGLE_DEG);
  const misses = polar.map(({ alphaDeg }) => Math.abs(alphaDeg - wantedDeg));
  const index = misses.indexOf(Math.min(...misses));
  const { alphaDeg, cl, cd, cm, xTrUpper, xTrLower } = polar[index];
  const points = pressureX.map((x, i) => ({ x: clamp(x, 0, 1), y: pressures[index][i] }));
  const nose = foremostIndex(points);
  return (
    <Section title="At one angle">
      {polar.length > 1 && (
        <Slider
          label="Angle of attack"
          text={`${alphaDeg}°`}
          value={index}
          min={0}
          max={polar.length - 1}
          onChange={(chosen) => setWantedDeg(polar[Math.round(chosen)].alphaDeg)}
        />
      )}
      <Chart
        title={`Pressure: Cp at ${alphaDeg}°`}
        x={{ label: 'x', unit: 'chords' }}
        y={{ label: 'Cp', inverted: true }}
        series={[
          { name: 'Upper surface', points: points.slice(0, nose + 1) },
          { name: 'Lower surface', points: points.slice(nose) },
        ]}
      />
      <Figure label="CL" value={fixed(cl, 3)} />
      <Figure label="CD" value={fixed(cd, 5)} />
      <Figure label="CM" value={fixed(cm, 4)} />
      <Figure label="Transition, upper" value={`${percent(xTrUpper)} of chord`} />
      <Figure label="Transition, lower" value={`${percent(xTrLower)} of chord`} />
    </Section>
  );
}
