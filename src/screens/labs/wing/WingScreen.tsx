import type { StaticScreenProps } from '@react-navigation/native';
import { AnalyseButton } from '../../../components/labs/AnalyseButton';
import { DesignFrame } from '../../../components/labs/DesignFrame';
import { useDesignForm } from '../../../components/labs/useDesignForm';
import { FieldGrid } from '../../../components/ui/FieldGrid';
import { Section } from '../../../components/ui/layout';
import { NumberField } from '../../../components/ui/NumberField';
import { useJob } from '../../../components/ui/useJob';
import { airfoils } from '../../../redux/airfoils';
import { useAppSelector, useUnits } from '../../../redux/hooks';
import { wings } from '../../../redux/wings';
import type { PolarProgress } from '../../../services/labs/airfoil/analyseAirfoil';
import { analyseWingWith } from '../../../services/labs/wing/analyseWing';
import {
  planformSchema,
  wingSchema,
  type Planform,
  type Wing,
  type WingResults,
} from '../../../services/labs/wing/wing';
import { M_PER_FT } from '../../../utils/units';
import { AirfoilPicker } from './AirfoilPicker';
import { LiftResults, PlanformChart } from './WingCharts';

const BLANK = {
  name: 'Wing',
  spanM: 38 * M_PER_FT,
  rootChordM: 6.5 * M_PER_FT,
  tipChordM: 3.5 * M_PER_FT,
  sweepDeg: 0,
  twistDeg: -3,
};
const AIRFOIL_DELETED = 'This wing is invalid: its airfoil was deleted. Choose another.';

function WingEditor({ id }: { id: string }) {
  const { length } = useUnits();
  const saved = useAppSelector(airfoils.selectAll);
  const form = useDesignForm(wings, wingSchema, id, { ...BLANK, airfoilId: saved[0]?.id ?? '' });
  const { draft } = form;
  const job = useJob<WingResults, PolarProgress>();
  const airfoil = saved.find((one) => one.id === draft.airfoilId);
  const planform = planformSchema.safeParse(draft).data;

  function outdate(fields: Partial<Wing>) {
    job.cancel();
    form.change({ ...fields, results: undefined });
  }

  const dimension = (key: keyof Planform) => ({
    ...form.number(key),
    onChange: (value: number) => outdate({ [key]: value }),
  });

  function analyse() {
    if (!airfoil || !planform) return;
    job.start(analyseWingWith(airfoil, planform), (results) => form.change({ results }));
  }

  function reset() {
    job.cancel();
    form.reset();
  }

  return (
    <DesignFrame title="Wing" form={{ ...form, reset }}>
      <Section title="Planform">
        <FieldGrid columns={3}>
          <NumberField label="Span" unit={length} {...dimension('spanM')} />
          <NumberField label="Root chord" unit={length} {...dimension('rootChordM')} />
          <NumberField label="Tip chord" unit={length} {...dimension('tipChordM')} />
        </FieldGrid>
        <FieldGrid>
          <NumberField label="Quarter-chord sweep" unit="°" {...dimension('sweepDeg')} />
          <NumberField label="Twist, tip minus root" unit="°" {...dimension('twistDeg')} />
        </FieldGrid>
        {planform && <PlanformChart planform={planform} />}
      </Section>
      <AirfoilPicker
        airfoilId={draft.airfoilId}
        error={airfoil ? undefined : (form.error('airfoilId') ?? AIRFOIL_DELETED)}
        onChange={(airfoilId) => outdate({ airfoilId })}
      />
      <AnalyseButton job={job} disabled={!airfoil || !planform} onAnalyse={analyse}>
        {draft.results && <LiftResults results={draft.results} />}
      </AnalyseButton>
    </DesignFrame>
  );
}

export function WingScreen({ route: { params } }: StaticScreenProps<{ id: string }>) {
  return <WingEditor key={params.id} id={params.id} />;
}
