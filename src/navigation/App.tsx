import { createStaticNavigation, DarkTheme } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Notices } from '../components/ui/Notices';
import { colors } from '../components/ui/theme';
import { openScripts } from '../redux/openScripts';
import { persist } from '../redux/persistence';
import { startPro } from '../redux/startPro';
import { createStore, storedSlices, type AppStore } from '../redux/store';
import { deviceStorage } from '../services/platform/storage';
import { RootDrawer } from './RootDrawer';

const Navigation = createStaticNavigation(RootDrawer);
const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.ground } };
const linking = { enabled: true, prefixes: ['flightsim://'] };
const documentTitle = { formatter: () => 'Flight Simulator Scripting' };

async function openStore(): Promise<AppStore> {
  const store = createStore();
  const flush = await persist(store, storedSlices, deviceStorage);
  // The system may end a backgrounded app without another word.
  AppState.addEventListener('change', flush);
  AppState.addEventListener('change', await openScripts(store));
  startPro(store);
  return store;
}

/** Android can remount the app in a living process, and the saved data must have one writer. */
let openedStore: Promise<AppStore> | undefined;

export function App() {
  const [store, setStore] = useState<AppStore>();
  useEffect(() => void (openedStore ??= openStore()).then(setStore), []);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      {store && (
        <Provider store={store}>
          <SafeAreaProvider>
            <Navigation theme={theme} linking={linking} documentTitle={documentTitle} />
            <Notices />
          </SafeAreaProvider>
        </Provider>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.ground } });
