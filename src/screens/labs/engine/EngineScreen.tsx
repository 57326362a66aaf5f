import type { StaticScreenProps } from '@react-navigation/native';
import { useRef } from 'react';
import { Analysis } from '../../../components/labs/Analysis';
import { DesignFrame } from '../../../components/labs/DesignFrame';
import { useDesignForm } from '../../../components/labs/useDesignForm';
import { Choice } from '../../../components/ui/Choice';
import { engines } from '../../../redux/engines';
import { unlessFaulty } from '../../../services/labs/designFault';
import {
  DEFAULT_PARAMS,
  engineInputSchema,
  engineSchema,
  type Engine,
  type EngineInput,
  type EngineType,
} from '../../../services/labs/engine/engineDesign';
import { mapEngine } from '../../../services/labs/engine/engineMap';
import { EngineFields } from './EngineFields';
import { ENGINE_NAMES } from './engineNames';
import { EngineResults } from './EngineResults';

const BLANK: Omit<Engine, 'id'> = {
  name: 'Engine',
  type: 'piston',
  params: DEFAULT_PARAMS.piston,
  map: [],
};
const TYPES = Object.entries(ENGINE_NAMES).map(([type, label]) => ({
  value: type as EngineType,
  label,
}));

const withMap = (engine: Engine): Engine => ({
  ...engine,
  map: unlessFaulty(() => mapEngine(engine)) ?? [],
});

function EngineEditor({ id }: { id: string }) {
  const form = useDesignForm(engines, engineSchema, id, BLANK);
  const { draft } = form;
  // A look at another type keeps what was typed for this one.
  const paramsByType = useRef(DEFAULT_PARAMS);
  function chooseType(type: EngineType) {
    paramsByType.current = { ...paramsByType.current, [draft.type]: draft.params };
    form.change({ type, params: paramsByType.current[type] } as EngineInput);
  }
  return (
    <DesignFrame title="Engine Lab" form={form} complete={withMap}>
      <Choice label="Type" options={TYPES} value={draft.type} onChange={chooseType} />
      <EngineFields key={draft.type} form={form} />
      <Analysis
        schema={engineInputSchema}
        draft={draft}
        solve={mapEngine}
        Results={EngineResults}
      />
    </DesignFrame>
  );
}

export function EngineScreen({ route: { params } }: StaticScreenProps<{ id: string }>) {
  return <EngineEditor key={params.id} id={params.id} />;
}
