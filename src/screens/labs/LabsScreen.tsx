import { useNavigation } from '@react-navigation/native';
import { Disclaimer } from '../../components/labs/Disclaimer';
import { Section } from '../../components/ui/layout';
import { ListItem } from '../../components/ui/ListItem';
import { Screen } from '../../components/ui/Screen';

const GROUPS = {
  Aerodynamics: [
    {
      route: 'AirfoilList',
      title: 'Airfoil',
      icon: 'vector-curve',
      detail: 'Polars, pressure and stall of a section',
    },
    {
      route: 'WingList',
      title: 'Wing',
      icon: 'airplane',
      detail: 'Taper, sweep, twist and spanwise lift',
    },
  ],
  Propulsion: [
    {
      route: 'EngineList',
      title: 'Engine',
      icon: 'engine-outline',
      detail: 'Thrust and fuel flow over altitude and Mach',
    },
    {
      route: 'JetList',
      title: 'Jet',
      icon: 'turbine',
      detail: 'A gas turbine cycle, on and off design',
    },
    {
      route: 'PropellerList',
      title: 'Propeller',
      icon: 'fan',
      detail: 'Efficiency, thrust and power of a blade',
    },
  ],
  'Flight test': [
    {
      route: 'Scenarios',
      title: 'Scenarios',
      icon: 'chart-line',
      detail: 'Stalls, icing, gusts and more, plotted',
    },
  ],
} as const;

export function LabsScreen() {
  const navigation = useNavigation();
  return (
    <Screen title="Labs">
      {Object.entries(GROUPS).map(([group, labs]) => (
        <Section key={group} title={group}>
          {labs.map(({ route, ...lab }) => (
            <ListItem key={route} {...lab} onPress={() => navigation.navigate(route)} />
          ))}
        </Section>
      ))}
      <Disclaimer />
    </Screen>
  );
}
