import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { AnalyseButton } from '../../../components/labs/AnalyseButton';
import { DesignFrame } from '../../../components/labs/DesignFrame';
import { useDesignForm } from '../../../components/labs/useDesignForm';
import { FieldGrid } from '../../../components/ui/FieldGrid';
import { Section } from '../../../components/ui/layout';
import { NumberField } from '../../../components/ui/NumberField';
import { Text } from '../../../components/ui/Text';
import { useJob } from '../../../components/ui/useJob';
import { airfoils } from '../../../redux/airfoils';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { airfoilChanged } from '../../../redux/wings';
import type { Airfoil, Analysis, PolarConditions } from '../../../services/labs/airfoil/airfoil';
import {
  airfoilDraftSchema,
  FIRST_AIRFOIL,
  type Shape,
} from '../../../services/labs/airfoil/airfoilDraft';
import { analyseAirfoil, type PolarProgress } from '../../../services/labs/airfoil/analyseAirfoil';
import { MAX_NAME_LENGTH } from '../../../services/labs/designRecord';
import { PolarResults } from './PolarResults';
import { ShapeEditor } from './ShapeEditor';

const aerodynamicsOf = ({ coords, analysis }: Airfoil) => JSON.stringify([coords, analysis?.polar]);

function AirfoilEditor({ id }: { id: string }) {
  const dispatch = useAppDispatch();
  const stored = useAppSelector((state) => airfoils.selectById(state, id));
  const form = useDesignForm(airfoils, airfoilDraftSchema, id, FIRST_AIRFOIL);
  const { draft, valid } = form;
  const job = useJob<Analysis, PolarProgress>();
  /** Whether the job's points so far are those of the airfoil on screen. */
  const [jobCurrent, setJobCurrent] = useState(false);
  /** The name follows the shape until the user gives it another. */
  const [givenName, setGivenName] = useState(stored ? FIRST_AIRFOIL.name : draft.name);

  function outdate(fields: Partial<Airfoil> = {}) {
    job.cancel();
    setJobCurrent(false);
    form.change({ ...fields, analysis: undefined });
  }

  function changeShape(shape: Shape, title: string) {
    if (draft.name !== givenName) return outdate(shape);
    const name = title.slice(0, MAX_NAME_LENGTH);
    setGivenName(name);
    outdate({ ...shape, name });
  }

  const condition = (key: keyof PolarConditions) => ({
    ...form.number(`conditions.${key}`),
    onChange: (value: number) => outdate({ conditions: { ...draft.conditions, [key]: value } }),
  });

  function analyse() {
    setJobCurrent(true);
    job.start(analyseAirfoil(draft.coords, draft.conditions), (analysis) =>
      form.change({ analysis }),
    );
  }

  function save(airfoil: Airfoil) {
    if (stored && aerodynamicsOf(stored) !== aerodynamicsOf(airfoil)) dispatch(airfoilChanged(id));
    form.save(airfoil);
  }

  function reset() {
    outdate();
    form.reset();
  }

  const analysis = draft.analysis ?? (jobCurrent ? job.progress?.analysis : undefined);
  return (
    <DesignFrame title="Airfoil" form={{ ...form, save, reset }}>
      <ShapeEditor airfoil={draft} fault={form.error('source')} onChange={changeShape} />
      <Section title="Conditions">
        <FieldGrid>
          <NumberField label="Reynolds number" {...condition('reynolds')} />
          <NumberField label="Mach number" {...condition('mach')} />
        </FieldGrid>
        <FieldGrid columns={3}>
          <NumberField label="From α" unit="°" {...condition('fromDeg')} />
          <NumberField label="To α" unit="°" {...condition('toDeg')} />
          <NumberField label="Step" unit="°" {...condition('stepDeg')} />
        </FieldGrid>
      </Section>
      <AnalyseButton job={job} disabled={!valid} onAnalyse={analyse}>
        {analysis && !draft.analysis && !job.running && (
          <Text tone="muted">Cancelled. The points below are not saved with the airfoil.</Text>
        )}
        {analysis && (
          <PolarResults
            analysis={analysis}
            stepDeg={draft.conditions.stepDeg}
            finished={analysis === draft.analysis}
          />
        )}
      </AnalyseButton>
    </DesignFrame>
  );
}

export function AirfoilScreen({ route: { params } }: StaticScreenProps<{ id: string }>) {
  return <AirfoilEditor key={params.id} id={params.id} />;
}
