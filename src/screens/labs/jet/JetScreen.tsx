import type { StaticScreenProps } from '@react-navigation/native';
import { Analysis } from '../../../components/labs/Analysis';
import { DesignFrame } from '../../../components/labs/DesignFrame';
import { useDesignForm } from '../../../components/labs/useDesignForm';
import { jets } from '../../../redux/jets';
import { unlessFaulty } from '../../../services/labs/designFault';
import { analyseJet } from '../../../services/labs/jet/analyseJet';
import { GasTurbine } from '../../../services/labs/jet/GasTurbine';
import {
  DEFAULT_JET,
  jetInputSchema,
  jetSchema,
  type JetCycle,
} from '../../../services/labs/jet/jetDesign';
import { Cutaway } from './Cutaway';
import { JetFields } from './JetFields';
import { JetResults } from './JetResults';

const BLANK = { name: 'Jet', ...DEFAULT_JET, results: null };

function withResults(jet: JetCycle): JetCycle {
  const design = unlessFaulty(() => new GasTurbine(jet).design.performance);
  return { ...jet, results: design ? { thrustN: design.thrustN, fuelKgS: design.fuelKgS } : null };
}

function JetEditor({ id }: { id: string }) {
  const form = useDesignForm(jets, jetSchema, id, BLANK);
  return (
    <DesignFrame title="Jet Designer" form={form} complete={withResults}>
      <Cutaway stages={form.draft.stages} afterburner={form.draft.afterburner} />
      <JetFields form={form} />
      <Analysis
        schema={jetInputSchema}
        draft={form.draft}
        solve={analyseJet}
        Results={JetResults}
      />
    </DesignFrame>
  );
}

export function JetScreen({ route: { params } }: StaticScreenProps<{ id: string }>) {
  return <JetEditor key={params.id} id={params.id} />;
}
