import { portPermissionSchema } from '../services/scripting/portPermission';
import { createStoredCollection } from './stored';

export const portPermissions = createStoredCollection(
  { name: 'portPermissions', label: 'port permission', schema: portPermissionSchema },
  (a, b) => a.port - b.port,
);
