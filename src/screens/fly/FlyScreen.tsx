import { DrawerActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Consoles } from '../../components/controls/Consoles';
import { Hud } from '../../components/hud/Hud';
import { Glareshield } from '../../components/instruments/Glareshield';
import { InstrumentPanel } from '../../components/instruments/InstrumentPanel';
import { FeedContext } from '../../components/instruments/live';
import { GLARESHIELD_PT, panelLayoutFor } from '../../components/instruments/panelLayout';
import { SceneView, type SceneHandle } from '../../components/scene/SceneView';
import { viewGeometryFor } from '../../components/scene/viewGeometry';
import { colors } from '../../components/ui/theme';
import { useAppSelector } from '../../redux/hooks';
import { AircraftSelector } from './AircraftSelector';
import type { FlyParams } from './flyLink';
import { InstructorSheet } from './InstructorSheet';
import { LandingCard } from './LandingCard';
import { ScriptLayer } from './ScriptLayer';
import { TopBar, topBarBottomPt, type Sheet } from './TopBar';
import { useFlightLoop } from './useFlightLoop';
import { useFlightSession } from './useFlightSession';
import { useFlyLink } from './useFlyLink';
import { useHudSwitches } from './useHudSwitches';
import { usePadControls } from './usePadControls';
import { useUdpHost } from './useUdpHost';

const SIDE_SHEET_PT = 290;

function useCockpitLayout() {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return useMemo(() => {
    const layout = panelLayoutFor({ width, height }, insets);
    const view = viewGeometryFor({ width, height }, insets);
    const keysBottomPt = topBarBottomPt(layout.landscape, insets);
    const sheetFrame = layout.landscape
      ? { top: keysBottomPt, width: SIDE_SHEET_PT + insets.right, paddingRight: insets.right }
      : { top: view.heightPt + GLARESHIELD_PT, left: 0 };
    return {
      insets,
      layout,
      view,
      keysBottomPt,
      sheetFrame: { ...sheetFrame, paddingBottom: insets.bottom },
    };
  }, [width, height, insets]);
}

export function FlyScreen({ route }: StaticScreenProps<FlyParams | undefined>) {
  const navigation = useNavigation();
  const { insets, layout, view, keysBottomPt, sheetFrame } = useCockpitLayout();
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
  useUdpHost(flight);

  const closeSheet = () => setSheet(undefined);
  const goHome = () => {
    session.reset();
    navigation.dispatch(DrawerActions.openDrawer());
  };
  const sidePt = layout.landscape ? layout.consoleWidthPt + 8 : 0;

  return (
    <FeedContext value={session.feed}>
      <View style={styles.cockpit}>
        <View>
          <SceneView ref={scene} view={view} conditions={conditions} />
          {conditions.hudOn && <Hud view={view} clearTopPt={keysBottomPt} />}
          <ScriptLayer flight={flight} view={view} />
        </View>
        <View style={{ paddingLeft: insets.left + sidePt, paddingRight: insets.right + sidePt }}>
          <Glareshield paused={status.paused && status.mode !== undefined} />
          <InstrumentPanel layout={layout} />
        </View>
        <Consoles flight={flight} layout={layout} insets={insets} />
        <TopBar
          status={status}
          actions={session}
          sheet={sheet}
          onSheet={setSheet}
          oneRow={layout.landscape}
          widthPt={view.widthPt}
          insets={insets}
        />
        {sheet === 'instructor' && (
          <InstructorSheet
            frame={sheetFrame}
            onReposition={(nm) => session.reposition(nm)}
            onClose={closeSheet}
          />
        )}
        {status.outcome !== 'flying' && (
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
});
