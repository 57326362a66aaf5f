import { Chart } from '../../../components/charts/Chart';
import {
  consumptionUnit,
  KILOWATT,
  perSecond,
  resultText,
} from '../../../components/labs/labUnits';
import { Figure, Section } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';
import { useUnits } from '../../../redux/hooks';
import type {
  EngineInput,
  EngineOutput,
  MapPoint,
} from '../../../services/labs/engine/engineDesign';
import { ENVELOPES } from '../../../services/labs/engine/engineMap';
import { formatQuantity, type DisplayUnit } from '../../../utils/displayUnits';
import { GRAVITY_MS2 } from '../../../utils/units';

export function EngineResults({ input, result: map }: { input: EngineInput; result: MapPoint[] }) {
  const units = useUnits();
  const { altitudesM, machs } = ENVELOPES[input.type];
  const [{ thrustN, fuelKgS, shaftW, drawnW }] = map;
  const impulse = (ofN: number) => `${(ofN / fuelKgS / GRAVITY_MS2).toFixed(0)} s`;

  function chartOf(key: keyof EngineOutput, label: string, unit: DisplayUnit) {
    const series = altitudesM.map((altM) => ({
      name: formatQuantity(altM, units.altitude),
      points: machs.map((mach) => ({
        x: mach,
        y: map.find((point) => point.altM === altM && point.mach === mach)?.[key] ?? NaN,
      })),
    }));
    return (
      <Chart
        title={`${label} map`}
        x={{ label: 'Mach number' }}
        y={{ label, unit, include: [0] }}
        series={series}
      />
    );
  }

  const consumption = shaftW
    ? resultText(fuelKgS / shaftW, consumptionUnit(units, units.power))
    : resultText(fuelKgS / thrustN, consumptionUnit(units, units.force));
  const isRocket = input.type === 'rocket';
  const flowLabel = isRocket ? 'Propellant flow' : 'Fuel flow';
  const flowUnit = isRocket ? perSecond(units.mass) : units.fuelFlow;
  return (
    <>
      <Section title="At rest at sea level">
        <Figure label="Thrust" value={resultText(thrustN, units.force)} />
        {drawnW ? (
          <Figure label="Power drawn" value={resultText(drawnW, KILOWATT)} />
        ) : (
          <Figure label={flowLabel} value={resultText(fuelKgS, flowUnit)} />
        )}
        {!isRocket && !drawnW && <Figure label="Specific fuel consumption" value={consumption} />}
        {isRocket && <Figure label="Specific impulse" value={impulse(thrustN)} />}
        {isRocket && <Figure label="The same in a vacuum" value={impulse(input.params.thrustN)} />}
      </Section>
      <Section title="At full throttle">
        {chartOf('thrustN', 'Thrust', units.force)}
        {drawnW
          ? chartOf('drawnW', 'Power drawn', KILOWATT)
          : chartOf('fuelKgS', flowLabel, flowUnit)}
        {map.length < altitudesM.length * machs.length && (
          <Text variant="caption" tone="muted">
            A line stops where the engine cannot run or gives no thrust.
          </Text>
        )}
      </Section>
    </>
  );
}
