import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { colors } from '../components/ui/theme';
import { FlyScreen } from '../screens/fly/FlyScreen';
import { AirfoilListScreen } from '../screens/labs/airfoil/AirfoilListScreen';
import { AirfoilScreen } from '../screens/labs/airfoil/AirfoilScreen';
import { EngineListScreen } from '../screens/labs/engine/EngineListScreen';
import { EngineScreen } from '../screens/labs/engine/EngineScreen';
import { JetListScreen } from '../screens/labs/jet/JetListScreen';
import { JetScreen } from '../screens/labs/jet/JetScreen';
import { LabsScreen } from '../screens/labs/LabsScreen';
import { PropellerListScreen } from '../screens/labs/propeller/PropellerListScreen';
import { PropellerScreen } from '../screens/labs/propeller/PropellerScreen';
import { ScenarioRunScreen } from '../screens/labs/scenarios/ScenarioRunScreen';
import { ScenariosScreen } from '../screens/labs/scenarios/ScenariosScreen';
import { WingListScreen } from '../screens/labs/wing/WingListScreen';
import { WingScreen } from '../screens/labs/wing/WingScreen';
import { ControllersScreen } from '../screens/pro/ControllersScreen';
import { proOnly } from '../screens/pro/gate';
import { PaywallScreen } from '../screens/pro/PaywallScreen';
import { PortPermissionsScreen } from '../screens/script/PortPermissionsScreen';
import { ScriptEditorScreen } from '../screens/script/ScriptEditorScreen';
import { ScriptListScreen } from '../screens/script/ScriptListScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { UdpHostScreen } from '../screens/udp/UdpHostScreen';
import { DrawerMenu } from './DrawerMenu';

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
    About: { screen: AboutScreen, linking: 'settings/about' },
    ScriptEditor: { screen: ScriptEditorScreen, linking: 'script/edit/:id' },
    PortPermissions: { screen: PortPermissionsScreen, linking: 'script/ports' },
    AirfoilList: { screen: AirfoilListScreen, linking: 'labs/airfoil' },
    Airfoil: { screen: AirfoilScreen, linking: 'labs/airfoil/:id' },
    WingList: { screen: WingListScreen, linking: 'labs/wing' },
    Wing: { screen: WingScreen, linking: 'labs/wing/:id' },
    EngineList: { screen: EngineListScreen, linking: 'labs/engine' },
    Engine: { screen: EngineScreen, linking: 'labs/engine/:id' },
    JetList: { screen: JetListScreen, linking: 'labs/jet' },
    Jet: { screen: JetScreen, linking: 'labs/jet/:id' },
    PropellerList: { screen: PropellerListScreen, linking: 'labs/propeller' },
    Propeller: { screen: PropellerScreen, linking: 'labs/propeller/:id' },
    Scenarios: { screen: ScenariosScreen, linking: 'labs/scenarios' },
    ScenarioRun: { screen: ScenarioRunScreen, linking: 'labs/scenarios/:id' },
    Paywall: { screen: PaywallScreen, linking: 'pro' },
    Controllers: { screen: proOnly(ControllersScreen), linking: 'settings/controllers' },
    UdpHost: { screen: proOnly(UdpHostScreen), linking: 'settings/udp' },
  },
});

type Drawer = typeof RootDrawer;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this types every route
  interface RootNavigator extends Drawer {}
}
