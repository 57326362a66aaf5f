import { airfoils } from './airfoils';
import { wings } from './wings';

export const aeroSlices = [airfoils, wings] as const;
