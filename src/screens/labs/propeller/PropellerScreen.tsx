import type { StaticScreenProps } from '@react-navigation/native';
import { Analysis } from '../../../components/labs/Analysis';
import { DesignFrame } from '../../../components/labs/DesignFrame';
import { useDesignForm } from '../../../components/labs/useDesignForm';
import { FieldGrid } from '../../../components/ui/FieldGrid';
import { NumberField } from '../../../components/ui/NumberField';
import { useUnits } from '../../../redux/hooks';
import { propellers } from '../../../redux/propellers';
import { unlessFaulty } from '../../../services/labs/designFault';
import { analysePropeller } from '../../../services/labs/propeller/analysePropeller';
import {
  DEFAULT_PROPELLER,
  propellerInputSchema,
  propellerSchema,
  type Propeller,
} from '../../../services/labs/propeller/propellerDesign';
import { BladeSections } from './BladeSections';
import { PropellerResults } from './PropellerResults';

const BLANK = { name: 'Propeller', ...DEFAULT_PROPELLER, curve: [] };

const withCurve = (design: Propeller): Propeller => ({
  ...design,
  curve: unlessFaulty(() => analysePropeller(design).curve) ?? [],
});

function PropellerEditor({ id }: { id: string }) {
  const units = useUnits();
  const form = useDesignForm(propellers, propellerSchema, id, BLANK);
  return (
    <DesignFrame title="Propeller" form={form} complete={withCurve}>
      <FieldGrid columns={3}>
        <NumberField label="Blades" {...form.number('blades')} />
        <NumberField label="Diameter" unit={units.length} {...form.number('diameterM')} />
        <NumberField label="Speed" unit="rpm" {...form.number('rpm')} />
      </FieldGrid>
      <BladeSections form={form} />
      <Analysis
        schema={propellerInputSchema}
        draft={form.draft}
        solve={analysePropeller}
        Results={PropellerResults}
      />
    </DesignFrame>
  );
}

export function PropellerScreen({ route: { params } }: StaticScreenProps<{ id: string }>) {
  return <PropellerEditor key={params.id} id={params.id} />;
}
