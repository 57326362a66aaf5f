import { Chart } from '../../../components/charts/Chart';
import {
  consumptionUnit,
  KILOJOULE_PER_KG_K,
  KILOPASCAL,
  perSecond,
  resultNumber,
  resultText,
  specificThrustUnit,
} from '../../../components/labs/labUnits';
import { ResultsTable } from '../../../components/labs/ResultsTable';
import { Figure, Section } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';
import { useUnits } from '../../../redux/hooks';
import type { JetAnalysis } from '../../../services/labs/jet/analyseJet';
import type { JetInput } from '../../../services/labs/jet/jetDesign';
import type { OperatingPoint, Station } from '../../../services/labs/jet/performance';
import { formatQuantity } from '../../../utils/displayUnits';
import { lerp, linspace } from '../../../utils/math';

/** The others lie too close to these to be told apart. */
const NAMED_ON_DIAGRAM = ['0', '3', '4', '45', '5', '7', '9'];

/** Between stations, temperature grows exponentially with entropy, as it does along an isobar. */
function diagramPoints(stations: Station[]) {
  return stations.flatMap(({ number, entropyJKgK, temperatureK }, i) => {
    const next = stations.at(i + 1);
    return (next ? linspace(0, 0.9, 10) : [0]).map((share) => ({
      x: lerp(entropyJKgK, next?.entropyJKgK ?? 0, share),
      y: temperatureK * ((next?.temperatureK ?? 1) / temperatureK) ** share,
      label: share === 0 && NAMED_ON_DIAGRAM.includes(number) ? number : undefined,
    }));
  });
}

function DesignPoint({ performance, coreStations, bypassStations }: OperatingPoint) {
  const units = useUnits();
  const { thrustN, fuelKgS, specificThrustNsKg, overallPressureRatio } = performance;
  const bypassPath = bypassStations.length > 0 ? [coreStations[2], ...bypassStations] : [];
  return (
    <Section title="At the design point">
      <Figure label="Net thrust" value={resultText(thrustN, units.force)} />
      <Figure
        label="Specific thrust"
        value={resultText(specificThrustNsKg, specificThrustUnit(units))}
      />
      <Figure label="Fuel flow" value={resultText(fuelKgS, units.fuelFlow)} />
      <Figure
        label="Specific fuel consumption"
        value={resultText(fuelKgS / thrustN, consumptionUnit(units, units.force))}
      />
      <Figure label="Overall pressure ratio" value={overallPressureRatio.toFixed(1)} />
      <Chart
        title="Temperature-entropy diagram"
        heightPt={280}
        x={{ label: 'Entropy', unit: KILOJOULE_PER_KG_K }}
        y={{ label: 'Temperature', unit: 'K' }}
        series={[
          { name: 'Core', points: diagramPoints(coreStations) },
          { name: 'Bypass', points: diagramPoints(bypassPath) },
        ]}
      />
      <ResultsTable
        label="Stations"
        columns={['Station', 'Temperature\nK', 'Pressure\nkPa']}
        rows={[...coreStations, ...bypassStations].map((station) => [
          `${station.number} ${station.name}`,
          station.temperatureK.toFixed(0),
          resultNumber(station.pressurePa, KILOPASCAL),
        ])}
      />
      <Text variant="caption" tone="muted">
        Total values at each part’s exit; static values for the ambient air and the jets.
      </Text>
    </Section>
  );
}

function Sweep({ points }: { points: JetAnalysis['offDesign'] }) {
  const units = useUnits();
  const consumption = consumptionUnit(units, units.force);
  const airflow = perSecond(units.mass);
  if (points.length === 0) {
    return (
      <Text>
        The engine gives no thrust here. Try an altitude and Mach number nearer its design point.
      </Text>
    );
  }
  return (
    <>
      <ResultsTable
        label="Off-design performance"
        columns={[
          'Turbine\nK',
          `Thrust\n${units.force.symbol}`,
          `SFC\n${consumption.symbol}`,
          `Air\n${airflow.symbol}`,
          'Press.\nratio',
        ]}
        rows={points.map((point) => [
          point.turbineInletK.toFixed(0),
          resultNumber(point.thrustN, units.force),
          resultNumber(point.fuelKgS / point.thrustN, consumption),
          resultNumber(point.airflowKgS, airflow),
          point.overallPressureRatio.toFixed(1),
        ])}
      />
      <Chart
        title="Fuel flow over the throttle range"
        x={{ label: 'Net thrust', unit: units.force, include: [0] }}
        y={{ label: 'Fuel flow', unit: units.fuelFlow, include: [0] }}
        series={[{ points: points.map(({ thrustN, fuelKgS }) => ({ x: thrustN, y: fuelKgS })) }]}
      />
    </>
  );
}

export function JetResults({ input, result }: { input: JetInput; result: JetAnalysis }) {
  const units = useUnits();
  const { altM, mach } = input.offDesign;
  return (
    <>
      <DesignPoint {...result.design} />
      <Section title={`Off design: ${formatQuantity(altM, units.altitude)}, Mach ${mach}`}>
        <Sweep points={result.offDesign} />
      </Section>
    </>
  );
}
