import { messageOf } from '../../../utils/errors';
import { airfoilSchema, DEFAULT_CONDITIONS, type Airfoil } from './airfoil';
import { bezierOutline } from './bezier';
import { nacaOutline } from './naca';
import { checkOutline, type Point } from './outline';

/** The fields that one source of shapes sets. */
export type Shape = Pick<Airfoil, 'source' | 'nacaCode' | 'controlPoints'> &
  Partial<Pick<Airfoil, 'coords'>>;

export const FIRST_NACA_CODE = '2412';

export const FIRST_AIRFOIL: Omit<Airfoil, 'id'> = {
  name: `NACA ${FIRST_NACA_CODE}`,
  source: 'naca',
  nacaCode: FIRST_NACA_CODE,
  coords: nacaOutline(FIRST_NACA_CODE),
  conditions: DEFAULT_CONDITIONS,
};

/** A code that is still being typed leaves the coordinates as they were. */
export function nacaShape(nacaCode: string): Shape {
  try {
    return { source: 'naca', nacaCode, coords: nacaOutline(nacaCode) };
  } catch {
    return { source: 'naca', nacaCode };
  }
}

export const bezierShape = (controlPoints: Point[]): Shape => ({
  source: 'bezier',
  controlPoints,
  coords: bezierOutline(controlPoints),
});

/** What may be analysed and saved. A fault in the shape is reported at `source`. */
export const airfoilDraftSchema = airfoilSchema.superRefine((airfoil, context) => {
  try {
    if (airfoil.source === 'naca') nacaOutline(airfoil.nacaCode ?? '');
    else checkOutline(airfoil.coords);
  } catch (error) {
    context.addIssue({ code: 'custom', path: ['source'], message: messageOf(error) });
  }
});
