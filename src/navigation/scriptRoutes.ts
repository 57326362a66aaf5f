import { PortPermissionsScreen } from '../screens/script/PortPermissionsScreen';
import { ScriptEditorScreen } from '../screens/script/ScriptEditorScreen';

export const scriptRoutes = {
  ScriptEditor: { screen: ScriptEditorScreen, linking: 'script/edit/:id' },
  PortPermissions: { screen: PortPermissionsScreen, linking: 'script/ports' },
};
