import {
  DrawerActions,
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useRef, useState, useSyncExternalStore } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Consoles } from '../../components/controls/Consoles';
import { Hud } from '../../components/hud/Hud';
import { Glareshield } from '../../components/instruments/Glareshield';
import { InstrumentPanel } from '../../components/instruments/InstrumentPanel';
import { FeedContext } from '../../components/instruments/live';
import { Windscreen } from '../../components/instruments/Windscreen';
import { SceneView, type SceneHandle } from '../../components/scene/SceneView';
import { colors } from '../../components/ui/theme';
import { useAppSelector } from '../../redux/hooks';
import { AircraftSelector } from './AircraftSelector';
import type { FlyParams } from './flyLink';
import { InstructorSheet } from './InstructorSheet';
import { LandingCard } from './LandingCard';
import { ScriptLayer } from './ScriptLayer';
import { TopBar, type Sheet } from './TopBar';
import { useCockpitLayout } from './useCockpitLayout';
import { useFlightLoop } from './useFlightLoop';
import { useFlightSession } from './useFlightSession';
import { useFlyLink } from './useFlyLink';
import { useHudSwitches } from './useHudSwitches';
import { usePadControls } from './usePadControls';
import { useUdpHost } from './useUdpHost';

export function FlyScreen({ route }: StaticScreenProps<FlyParams | undefined>) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const cockpit = useCockpitLayout();
  const { insets, layout, view, keysBottomPt } = cockpit;
  const conditions = useAppSelector((state) => state.conditions);
  const [sheet, setSheet] = useState<Sheet>();
  const scene = useRef<SceneHandle>(null);

  const session = useFlightSession();
  const { flight } = session;
  const status = useSyncExternalStore(session.subscribe, session.getStatus);
  useHudSwitches();
  useFlyLink(session, route.params);
  useFlightLoop(session, scene);
  usePadControls(flight, session);
  useUdpHost(session);

  const ended = status.outcome !== 'flying';
  const closeSheet = () => setSheet(undefined);
  const goHome = () => {
    session.reset();
    navigation.dispatch(DrawerActions.openDrawer());
  };
  const sides = {
    paddingLeft: insets.left + layout.sidePt,
    paddingRight: insets.right + layout.sidePt,
  };

  return (
    <FeedContext value={session.feed}>
      <View style={styles.cockpit}>
        {focused && <StatusBar hidden={layout.landscape} />}
        <SceneView ref={scene} view={view} conditions={conditions} />
        <Glareshield paused={status.paused && status.mode !== undefined} sides={sides} />
        <View style={sides}>
          <InstrumentPanel layout={layout} />
        </View>
        <Windscreen view={view} layout={layout} insets={insets} />
        <View style={[styles.overView, { height: view.heightPt }]}>
          {conditions.hudOn && !ended && (
            <Hud
              view={view}
              clearTopPt={keysBottomPt}
              coveredSidePt={Math.max(sides.paddingLeft, sides.paddingRight)}
            />
          )}
          <ScriptLayer session={session} view={view} clearTopPt={keysBottomPt} />
        </View>

        <Consoles flight={flight} layout={layout} insets={insets} />
        <TopBar
          status={status}
          actions={session}
          sheet={sheet}
          onSheet={setSheet}
          cockpit={cockpit}
        />
        {sheet === 'instructor' && (
          <InstructorSheet
            cockpit={cockpit}
            onReposition={(nm) => session.reposition(nm)}
            onClose={closeSheet}
          />
        )}
        {ended && (
          <LandingCard
            report={flight.report}
            topPt={keysBottomPt}
            onRetry={session.retry}
            onHome={goHome}
          />
        )}
        {sheet === 'aircraft' && <AircraftSelector onClose={closeSheet} />}
      </View>
    </FeedContext>
  );
}

const styles = StyleSheet.create({
  cockpit: { flex: 1, overflow: 'hidden', userSelect: 'none', backgroundColor: colors.panel },
  overView: { position: 'absolute', width: '100%', pointerEvents: 'box-none' },
});
