import {
  DrawerContentScrollView,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import { StyleSheet } from 'react-native';
import { ListItem } from '../components/ui/ListItem';
import { Text } from '../components/ui/Text';
import { space } from '../components/ui/theme';

const DESTINATIONS = [
  { route: 'Fly', icon: 'airplane-landing', detail: 'The ILS to Montreal 24R' },
  { route: 'Script', icon: 'code-braces', detail: 'Aircraft and control laws in Lua' },
  { route: 'Labs', icon: 'flask-outline', detail: 'Airfoils, wings and engines' },
  { route: 'Settings', icon: 'tune', detail: 'Units, controllers and Pro' },
] as const;

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
  const open = useDrawerStatus() === 'open';
  return (
    <DrawerContentScrollView aria-hidden={!open} contentContainerStyle={styles.menu}>
      <Text variant="placard" tone="muted" style={styles.title}>
        Flight Simulator Scripting
      </Text>
      {DESTINATIONS.map(({ route, icon, detail }) => (
        <ListItem
          key={route}
          title={route}
          detail={detail}
          icon={icon}
          selected={state.routes[state.index].name === route}
          onPress={() => {
            navigation.navigate(route, undefined, { merge: true });
            navigation.closeDrawer();
          }}
        />
      ))}
    </DrawerContentScrollView>
  );
}

const styles = StyleSheet.create({ menu: { gap: space.s }, title: { paddingVertical: space.s } });
