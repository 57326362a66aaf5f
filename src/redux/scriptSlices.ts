import { portPermissions } from './portPermissions';
import { scriptConsole } from './scriptConsole';
import { scripts } from './scripts';

export const scriptSlices = [scripts, portPermissions, scriptConsole] as const;
