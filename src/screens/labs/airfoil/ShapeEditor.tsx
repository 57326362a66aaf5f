import { useState } from 'react';
import { Chart } from '../../../components/charts/Chart';
import { BezierCanvas } from '../../../components/labs/BezierCanvas';
import { Choice } from '../../../components/ui/Choice';
import { ErrorText, Section } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import type { Airfoil } from '../../../services/labs/airfoil/airfoil';
import {
  bezierShape,
  FIRST_NACA_CODE,
  nacaShape,
  type Shape,
} from '../../../services/labs/airfoil/airfoilDraft';
import { STARTING_CONTROL_POINTS } from '../../../services/labs/airfoil/bezier';
import { MAX_DAT_BYTES, readDat } from '../../../services/labs/airfoil/datFile';
import type { Point } from '../../../services/labs/airfoil/outline';
import { pickTextFile } from '../../../services/platform/documentPicker';
import { messageOf } from '../../../utils/errors';
import { describeShape } from './airfoilWords';

interface Props {
  airfoil: Airfoil;
  fault?: string;
  /** `title` is a name that would suit the new shape. */
  onChange(shape: Shape, title: string): void;
}

const SOURCES = [
  { value: 'naca', label: 'NACA' },
  { value: 'bezier', label: 'Bezier' },
  { value: 'dat', label: 'Import .dat' },
] as const;

export function ShapeEditor({ airfoil, fault, onChange }: Props) {
  const {
    source,
    coords,
    nacaCode = FIRST_NACA_CODE,
    controlPoints = STARTING_CONTROL_POINTS,
  } = airfoil;
  const [refusal, setRefusal] = useState<string>();
  const setCode = (code: string) => onChange(nacaShape(code), `NACA ${code}`);
  const setControls = (points: Point[]) => onChange(bezierShape(points), 'Bezier airfoil');

  async function importFile() {
    try {
      const file = await pickTextFile(MAX_DAT_BYTES);
      if (!file) return;
      const { title, outline } = readDat(file.text);
      onChange({ source: 'dat', coords: outline }, title ?? file.name.replace(/\.\w+$/, ''));
    } catch (error) {
      setRefusal(`Not imported. ${messageOf(error)}`);
    }
  }

  function choose(chosen: Airfoil['source']) {
    setRefusal(undefined);
    if (chosen === 'dat') void importFile();
    else if (chosen === source) return;
    else if (chosen === 'naca') setCode(nacaCode);
    else setControls(controlPoints);
  }

  return (
    <Section title="Shape">
      <Choice label="Source" options={SOURCES} value={source} onChange={choose} />
      <ErrorText message={refusal} />
      {source === 'naca' && (
        <TextField
          label="NACA code"
          value={nacaCode}
          error={fault}
          keyboardType="number-pad"
          returnKeyType="done"
          onChangeText={(text) => setCode(text.replace(/naca|\s/gi, ''))}
        />
      )}
      {source === 'bezier' ? (
        <>
          <BezierCanvas controlPoints={controlPoints} outline={coords} onChange={setControls} />
          <ErrorText message={fault} />
          <Text variant="caption" tone="muted">
            {fault ? '' : `${describeShape(coords)}. `}Drag the amber points.
          </Text>
        </>
      ) : (
        !fault && (
          <Chart
            title={describeShape(coords)}
            x={{ label: 'x', unit: 'chords' }}
            y={{ label: 'y', unit: 'chords' }}
            series={[{ points: [...coords, coords[0]] }]}
            equalScale
            heightPt={170}
          />
        )
      )}
    </Section>
  );
}
