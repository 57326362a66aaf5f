import { Chart } from '../../../components/charts/Chart';
import { useUnits } from '../../../redux/hooks';
import type { Sample } from '../../../services/labs/scenarios/scenarioRun';
import type { Unit } from '../../../utils/unitLabel';
import { MS_PER_KT } from '../../../utils/units';

const TIME = { label: 'Time', unit: 's', include: [0] };

interface Plot {
  title: string;
  axis: string;
  unit?: Unit;
  /** Keeps the axis from magnifying noise. */
  include?: number[];
  read(sample: Sample): number;
}

export function RunCharts({ samples }: { samples: readonly Sample[] }) {
  const { altitude, speed } = useUnits();
  const startM = samples.at(0)?.altM ?? 0;
  const plots: Plot[] = [
    {
      title: 'Altitude',
      axis: 'Above sea level',
      unit: altitude,
      include: [startM - 5, startM + 5],
      read: (s) => s.altM,
    },
    { title: 'Airspeed', axis: 'Indicated', unit: speed, read: (s) => s.iasKt * MS_PER_KT },
    { title: 'Angle of attack', axis: 'Angle', unit: '°', include: [0], read: (s) => s.aoaDeg },
    { title: 'Load factor', axis: 'Load', unit: 'g', include: [0.8, 1.2], read: (s) => s.g },
    { title: 'Heading', axis: 'Right of 24R', unit: '°', include: [-5, 5], read: (s) => s.yawDeg },
  ];
  return plots.map(({ title, axis, unit, include, read }) => (
    <Chart
      key={title}
      title={title}
      heightPt={180}
      x={TIME}
      y={{ label: axis, unit, include }}
      series={[{ points: samples.map((sample) => ({ x: sample.t, y: read(sample) })) }]}
    />
  ));
}
