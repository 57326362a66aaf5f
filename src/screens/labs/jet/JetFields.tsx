import { useRef } from 'react';
import { MEGAJOULE_PER_KG, PERCENT, perSecond } from '../../../components/labs/labUnits';
import { Choice } from '../../../components/ui/Choice';
import { FieldGrid } from '../../../components/ui/FieldGrid';
import { Section } from '../../../components/ui/layout';
import { NumberField } from '../../../components/ui/NumberField';
import { Toggle } from '../../../components/ui/Toggle';
import type { Form } from '../../../components/ui/useForm';
import { useUnits } from '../../../redux/hooks';
import { DEFAULT_FAN, type JetCycle, type Stages } from '../../../services/labs/jet/jetDesign';
import type { Unit } from '../../../utils/unitLabel';

const LAYOUTS = [
  { value: 'turbojet', label: 'Turbojet' },
  { value: 'turbofan', label: 'Turbofan' },
] as const;

const NOZZLES = [
  { value: 'convergent', label: 'Convergent' },
  { value: 'convergent-divergent', label: 'Fully expanded' },
] as const;

/** In the order in which the air meets them. */
export function JetFields({ form }: { form: Form<JetCycle> }) {
  const units = useUnits();
  const { stages, afterburner } = form.draft;
  const { fan } = stages;
  const field = (label: string, path: Parameters<typeof form.number>[0], unit?: Unit) => (
    <NumberField label={label} unit={unit} {...form.number(path)} />
  );
  const changeStages = (fields: Partial<Stages>) =>
    form.change({ stages: { ...stages, ...fields } });

  // A look at the turbojet keeps what was typed for the fan.
  const lastFan = useRef(DEFAULT_FAN);
  function chooseLayout(layout: string) {
    lastFan.current = fan ?? lastFan.current;
    changeStages({ fan: layout === 'turbofan' ? lastFan.current : null });
  }

  return (
    <>
      <Choice
        label="Layout"
        options={LAYOUTS}
        value={fan ? 'turbofan' : 'turbojet'}
        onChange={chooseLayout}
      />
      <Section title="Design point and inlet">
        <FieldGrid>
          {field('Altitude', 'designPoint.altM', units.altitude)}
          {field('Mach number', 'designPoint.mach')}
          {field('Airflow', 'stages.airflowKgS', perSecond(units.mass))}
          {field('Inlet recovery', 'stages.inletRecovery', PERCENT)}
        </FieldGrid>
      </Section>
      {fan && (
        <Section title="Fan and booster">
          <FieldGrid>
            {field('Fan pressure ratio', 'stages.fan.pressureRatio')}
            {field('Fan efficiency', 'stages.fan.efficiency', PERCENT)}
            {field('Booster pressure ratio', 'stages.fan.boosterRatio')}
            {field('Booster efficiency', 'stages.fan.boosterEfficiency', PERCENT)}
            {field('Bypass ratio', 'stages.fan.bypassRatio')}
            {field('Bypass duct loss', 'stages.fan.bypassLoss', PERCENT)}
          </FieldGrid>
        </Section>
      )}
      <Section title="Compressor, combustor and turbines">
        <FieldGrid>
          {field('Compressor ratio', 'stages.compressorRatio')}
          {field('Compressor efficiency', 'stages.compressorEfficiency', PERCENT)}
          {field('Turbine inlet', 'stages.turbineInletK', 'K')}
          {field('Combustor loss', 'stages.burnerLoss', PERCENT)}
          {field('Fuel energy', 'stages.fuelHeatJKg', MEGAJOULE_PER_KG)}
          {field('Loss in each duct', 'stages.ductLoss', PERCENT)}
          {field(
            fan ? 'HP turbine efficiency' : 'Turbine efficiency',
            'stages.turbineEfficiency',
            PERCENT,
          )}
          {fan && field('LP turbine efficiency', 'stages.fan.turbineEfficiency', PERCENT)}
        </FieldGrid>
      </Section>
      <Section title="Cooling and bleeds">
        <FieldGrid>
          {field('Vane cooling', 'stages.vaneCooling', PERCENT)}
          {field('Blade cooling', 'stages.bladeCooling', PERCENT)}
          {field('Overboard bleed', 'stages.overboardBleed', PERCENT)}
          {field('Power take-off', 'stages.offtakeW', units.power)}
          {fan && field('LP turbine cooling', 'stages.fan.turbineCooling', PERCENT)}
          {fan && field('Bypass bleed', 'stages.fan.bypassBleed', PERCENT)}
        </FieldGrid>
      </Section>
      <Section title="Afterburner and nozzles">
        <Toggle
          label="Afterburner"
          value={afterburner}
          onChange={(lit) => form.change({ afterburner: lit })}
        />
        <Choice
          label="Nozzles"
          options={NOZZLES}
          value={stages.nozzle}
          onChange={(nozzle) => changeStages({ nozzle })}
        />
        <FieldGrid>
          {field('Afterburner exit', 'stages.afterburnerK', 'K')}
          {field('Velocity coefficient', 'stages.nozzleCoefficient')}
        </FieldGrid>
      </Section>
      <Section title="Off-design sweep">
        <FieldGrid>
          {field('Sweep altitude', 'offDesign.altM', units.altitude)}
          {field('Sweep Mach number', 'offDesign.mach')}
        </FieldGrid>
      </Section>
    </>
  );
}
