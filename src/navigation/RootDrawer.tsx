import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { colors } from '../components/ui/theme';
import { FlyScreen } from '../screens/fly/FlyScreen';
import { LabsScreen } from '../screens/labs/LabsScreen';
import { ScriptListScreen } from '../screens/script/ScriptListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { aeroRoutes } from './aeroRoutes';
import { cockpitRoutes } from './cockpitRoutes';
import { DrawerMenu } from './DrawerMenu';
import { linkRoutes } from './linkRoutes';
import { proRoutes } from './proRoutes';
import { propulsionRoutes } from './propulsionRoutes';
import { scenarioRoutes } from './scenarioRoutes';
import { scriptRoutes } from './scriptRoutes';

export const RootDrawer = createDrawerNavigator({
  backBehavior: 'fullHistory',
  drawerContent: (props: DrawerContentComponentProps) => <DrawerMenu {...props} />,
  screenOptions: {
    headerShown: false,
    drawerType: 'front',
    drawerStyle: { width: 280, backgroundColor: colors.ground },
    // An edge swipe would steal the throttle, the sliders and the Bezier points.
    swipeEnabled: false,
  },
  screens: {
    Fly: { screen: FlyScreen, linking: 'fly' },
    Script: { screen: ScriptListScreen, linking: 'script' },
    Labs: { screen: LabsScreen, linking: 'labs' },
    Settings: { screen: SettingsScreen, linking: 'settings' },
    ...cockpitRoutes,
    ...scriptRoutes,
    ...aeroRoutes,
    ...propulsionRoutes,
    ...scenarioRoutes,
    ...proRoutes,
    ...linkRoutes,
  },
});

type Drawer = typeof RootDrawer;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this types every route
  interface RootNavigator extends Drawer {}
}
