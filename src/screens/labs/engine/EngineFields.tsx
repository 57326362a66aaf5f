import { BAR, PERCENT } from '../../../components/labs/labUnits';
import { Choice } from '../../../components/ui/Choice';
import { FieldGrid } from '../../../components/ui/FieldGrid';
import { Section } from '../../../components/ui/layout';
import { NumberField } from '../../../components/ui/NumberField';
import type { Form } from '../../../components/ui/useForm';
import { useUnits } from '../../../redux/hooks';
import type { Engine } from '../../../services/labs/engine/engineDesign';

const PROPELLANTS = [
  { value: 'kerosene', label: 'Kerosene' },
  { value: 'methane', label: 'Methane' },
  { value: 'hydrogen', label: 'Hydrogen' },
] as const;

export function EngineFields({ form }: { form: Form<Engine> }) {
  const units = useUnits();
  const { type, params } = form.draft;
  const isTurbine = 'turbineInletK' in params;
  return (
    <>
      <FieldGrid>
        {'powerW' in params ? (
          <NumberField label="Rated power" unit={units.power} {...form.number('params.powerW')} />
        ) : (
          <NumberField
            label={type === 'rocket' ? 'Vacuum thrust' : 'Static thrust'}
            unit={units.force}
            {...form.number('params.thrustN')}
          />
        )}
        {type === 'piston' && (
          <NumberField label="Compression ratio" {...form.number('params.compressionRatio')} />
        )}
        {isTurbine && (
          <NumberField label="Overall pressure ratio" {...form.number('params.pressureRatio')} />
        )}
        {isTurbine && (
          <NumberField label="Turbine inlet" unit="K" {...form.number('params.turbineInletK')} />
        )}
        {'efficiency' in params && (
          <NumberField
            label={isTurbine ? 'Polytropic efficiency' : 'Motor efficiency'}
            unit={PERCENT}
            {...form.number('params.efficiency')}
          />
        )}
        {type === 'turbofan' && (
          <NumberField label="Bypass ratio" {...form.number('params.bypassRatio')} />
        )}
        {type === 'turbofan' && (
          <NumberField label="Fan pressure ratio" {...form.number('params.fanRatio')} />
        )}
        {type === 'rocket' && (
          <NumberField label="Chamber pressure" unit={BAR} {...form.number('params.chamberPa')} />
        )}
        {type === 'rocket' && (
          <NumberField label="Nozzle area ratio" {...form.number('params.areaRatio')} />
        )}
      </FieldGrid>
      {type === 'rocket' && (
        <Choice
          label="Fuel, with liquid oxygen"
          options={PROPELLANTS}
          value={params.propellant}
          onChange={(propellant) => form.change({ params: { ...params, propellant } })}
        />
      )}
      {'propeller' in params && (
        <Section title="Constant-speed propeller">
          <FieldGrid columns={3}>
            <NumberField label="Blades" {...form.number('params.propeller.blades')} />
            <NumberField
              label="Diameter"
              unit={units.length}
              {...form.number('params.propeller.diameterM')}
            />
            <NumberField label="Speed" unit="rpm" {...form.number('params.propeller.rpm')} />
          </FieldGrid>
        </Section>
      )}
    </>
  );
}
