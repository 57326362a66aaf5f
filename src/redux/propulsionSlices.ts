import { engines } from './engines';
import { jets } from './jets';
import { propellers } from './propellers';

export const propulsionSlices = [engines, jets, propellers] as const;
