import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConsoleText } from '../../components/editor/ConsoleText';
import { OverlayShapes } from '../../components/overlay/OverlayShapes';
import type { ViewGeometry } from '../../components/scene/viewGeometry';
import { Button } from '../../components/ui/Button';
import { colors, RADIUS, space } from '../../components/ui/theme';
import { useAppSelector } from '../../redux/hooks';
import type { FlightSession } from './FlightSession';
import { useScriptRun } from './useScriptRun';

const RVR_READOUT_PT = 108;
const SHOWN_LINES = 3;
/** Then the view is cleared of what was printed. Warnings and errors stay. */
const PRINT_SHOWN_MS = 6000;

function LatestLines() {
  const lines = useAppSelector((state) => state.scriptConsole.lines);
  const [faded, setFaded] = useState<typeof lines>([]);
  useEffect(() => {
    const timer = setTimeout(() => setFaded(lines), PRINT_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [lines]);
  const shown = lines
    .slice(-SHOWN_LINES)
    .filter((line) => line.kind !== 'print' || !faded.includes(line));
  if (shown.length === 0) return null;
  return (
    <View role="log" aria-label="Script messages" style={styles.lines}>
      {shown.map((line, i) => (
        <ConsoleText key={i} line={line} rows={2} />
      ))}
    </View>
  );
}

interface Props {
  session: FlightSession;
  view: ViewGeometry;
  /** Where the keys over the view end. */
  clearTopPt: number;
}

/** The chosen script: what it draws, its last words, and the way back to its source. */
export function ScriptLayer({ session, view, clearTopPt }: Props) {
  const navigation = useNavigation();
  const { left, right } = useSafeAreaInsets();
  const choice = useAppSelector((state) => state.aircraftChoice);
  const shapes = useScriptRun(session);
  if (choice.kind !== 'script') return null;
  return (
    <View style={[styles.layer, { top: clearTopPt, left, right }]}>
      <View testID="script-overlay" style={styles.untouchable}>
        <OverlayShapes
          latest={shapes}
          widthPt={view.widthPt - left - right}
          heightPt={view.heightPt - clearTopPt}
        />
        <LatestLines />
      </View>
      <Button
        label="Edit script"
        icon="script-text-outline"
        iconOnly
        kind="glass"
        style={styles.edit}
        onPress={() => navigation.navigate('ScriptEditor', { id: choice.scriptId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', bottom: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  untouchable: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  lines: {
    position: 'absolute',
    bottom: space.xs,
    alignSelf: 'center',
    maxWidth: '96%',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: RADIUS,
    backgroundColor: colors.glass,
  },
  edit: { position: 'absolute', top: space.xs, right: RVR_READOUT_PT },
});
