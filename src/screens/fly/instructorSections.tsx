import { steps } from '../../components/instruments/drawing';
import { Choice } from '../../components/ui/Choice';
import { Section } from '../../components/ui/layout';
import { Slider } from '../../components/ui/Slider';
import { Toggle } from '../../components/ui/Toggle';
import { conditions } from '../../redux/conditions';
import { useAppDispatch, useAppSelector, useUnits } from '../../redux/hooks';
import {
  CONDITION_RANGES,
  LIGHT_SYSTEMS,
  type LightSystem,
  type SimConditions,
} from '../../services/weather/conditions';
import { formatQuantity } from '../../utils/displayUnits';
import { M_PER_NM, MS_PER_KT } from '../../utils/units';

const REPOSITIONS_NM = [1, 3, 5, 10];
/** The steps that a METAR reports in, which give fog its share of the slider. */
const VISIBILITIES_M = [
  ...steps(50, 750, 50),
  ...steps(800, 4900, 100),
  ...steps(5000, 10_000, 1000),
];
const RAIN = ['None', 'Light', 'Moderate', 'Heavy'].map((label, value) => ({ label, value }));
const LIGHT_STEPS = steps(1, 5, 1).map((value) => ({ value, label: String(value) }));
const FAILURE_LABELS: Record<LightSystem, string> = {
  approach: 'Approach lights',
  flashers: 'Sequenced flashers',
  threshold: 'Threshold lights',
  edge: 'Edge lights',
  centreline: 'Centreline lights',
  touchdownZone: 'Touchdown zone lights',
  end: 'Runway end lights',
  papi: 'PAPI',
  taxiway: 'Taxiway lights',
};

const padded = (value: number, digits: number) => String(value).padStart(digits, '0');

function useConditions() {
  const dispatch = useAppDispatch();
  const now = useAppSelector(conditions.select);
  const change = (changes: Partial<SimConditions>) => void dispatch(conditions.changed(changes));
  const slider = (field: keyof typeof CONDITION_RANGES, also?: Partial<SimConditions>) => ({
    ...CONDITION_RANGES[field],
    value: now[field],
    onChange: (value: number) => change({ ...also, [field]: Math.round(value) }),
  });
  return { now, change, slider };
}

export function Position({ onReposition }: { onReposition(nm: number): void }) {
  const { now, change } = useConditions();
  const { range } = useUnits();
  const label = (nm: number) => formatQuantity(nm * M_PER_NM, range).replace('.0 ', ' ');
  return (
    <Section title="Flight">
      <Choice
        label="Reposition on final"
        options={REPOSITIONS_NM.map((nm) => ({ value: nm, label: label(nm) }))}
        value={now.repositionNm}
        onChange={(repositionNm) => {
          change({ repositionNm });
          onReposition(repositionNm);
        }}
      />
      <Toggle label="Head-up display" value={now.hudOn} onChange={(hudOn) => change({ hudOn })} />
    </Section>
  );
}

export function Weather() {
  const { now, change, slider } = useConditions();
  const { altitude } = useUnits();
  const clear = now.visibilityM === CONDITION_RANGES.visibilityM.max;
  const inFog = { groundFog: true };
  return (
    <Section title="Weather">
      <Slider
        label="Time of day"
        text={`${padded(Math.floor(now.timeOfDay / 60), 2)}:${padded(now.timeOfDay % 60, 2)}`}
        {...slider('timeOfDay')}
      />
      <Slider
        label="Visibility"
        text={clear ? '10 km or more' : `${now.visibilityM} m`}
        min={0}
        max={VISIBILITIES_M.length - 1}
        value={VISIBILITIES_M.findIndex((visibilityM) => visibilityM >= now.visibilityM)}
        onChange={(index) => change({ visibilityM: VISIBILITIES_M[Math.round(index)] })}
      />
      <Toggle
        label="Ground fog"
        value={now.groundFog}
        onChange={(groundFog) => change({ groundFog })}
      />
      <Slider
        label="Fog top"
        text={formatQuantity(now.fogTopM, altitude)}
        step={5}
        {...slider('fogTopM', inFog)}
      />
      <Slider label="RVR in the fog" text={`${now.rvrM} m`} step={25} {...slider('rvrM', inFog)} />
      <Choice label="Rain" options={RAIN} value={now.rain} onChange={(rain) => change({ rain })} />
      <Toggle
        label="Wet runway"
        value={now.wetRunway}
        onChange={(wetRunway) => change({ wetRunway })}
      />
    </Section>
  );
}

export function Wind() {
  const { now, slider } = useConditions();
  const { speed } = useUnits();
  const speedText = (kt: number) => formatQuantity(kt * MS_PER_KT, speed);
  return (
    <Section title="Wind">
      <Slider label="Wind from" text={`${padded(now.windDir, 3)}°`} {...slider('windDir')} />
      <Slider label="Wind speed" text={speedText(now.windKt)} {...slider('windKt')} />
      <Slider label="Gusts" text={`+${speedText(now.gustKt)}`} {...slider('gustKt')} />
    </Section>
  );
}

export function Lighting() {
  const { now, change } = useConditions();
  const setFailed = (system: LightSystem, failed: boolean) => {
    const others = now.failedLights.filter((other) => other !== system);
    change({ failedLights: failed ? [...others, system] : others });
  };
  return (
    <Section title="Lights">
      <Choice
        label="Intensity step"
        options={LIGHT_STEPS}
        value={now.lightStep}
        onChange={(lightStep) => change({ lightStep })}
      />
      {LIGHT_SYSTEMS.map((system) => (
        <Toggle
          key={system}
          label={`${FAILURE_LABELS[system]} failed`}
          value={now.failedLights.includes(system)}
          onChange={(failed) => setFailed(system, failed)}
        />
      ))}
    </Section>
  );
}
