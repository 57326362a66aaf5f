import { DrawerActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Key } from '../../components/controls/Key';
import { Text } from '../../components/ui/Text';
import { colors, RADIUS, space } from '../../components/ui/theme';
import { hudToggled, presetChosen } from '../../redux/conditions';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { activePreset, PRESET_NAMES } from '../../services/weather/conditions';
import { runwayVisualRangeM } from '../../services/weather/visibility';
import { FLY_MODES, HIGHEST_RVR_M, type FlyActions, type FlyStatus } from './FlightSession';
import type { CockpitLayout } from './useCockpitLayout';

const MODE_LABELS = { demo: 'Demo', autopilot: 'Autopilot', hand: 'Hand-fly' };
const PRESET_LABELS = { day: 'Day', dusk: 'Dusk', night: 'Night', cat2: 'CAT II fog' };
/** A narrower single row has room only for the instructor's icon. */
const ROOMY_ROW_PT = 700;
const FULL_WORDS_ROW_PT = 620;
const SHORT_WORDS: Partial<Record<string, string>> = { autopilot: 'AP', hand: 'Hand', cat2: 'Fog' };

export type Sheet = 'instructor' | 'aircraft';

interface Props {
  status: FlyStatus;
  actions: FlyActions;
  sheet: Sheet | undefined;
  onSheet(sheet: Sheet | undefined): void;
  cockpit: CockpitLayout;
}

export function TopBar({ status, actions, sheet, onSheet, cockpit }: Props) {
  const { insets, view, sideSheetPt } = cockpit;
  const oneRow = cockpit.layout.landscape;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const conditions = useAppSelector((state) => state.conditions);
  const preset = activePreset(conditions);
  const rvrM = runwayVisualRangeM(conditions);
  const waiting = status.mode === undefined;
  const rowPt = view.widthPt - insets.left - insets.right;
  const cramped = oneRow && rowPt < ROOMY_ROW_PT;
  const shortWords = oneRow && rowPt < FULL_WORDS_ROW_PT ? SHORT_WORDS : {};
  const wide = !oneRow && styles.grow;
  return (
    <View style={[styles.bar, { top: insets.top, left: insets.left + 3, right: insets.right + 3 }]}>
      <View style={oneRow && styles.oneRow}>
        <View style={styles.keys}>
          <Key
            label="Menu"
            icon="menu"
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
          {FLY_MODES.map((mode) => (
            <Key
              key={mode}
              label={MODE_LABELS[mode]}
              text={shortWords[mode]}
              primary={waiting && mode === 'demo'}
              selected={status.mode === mode}
              onPress={() => actions.chooseMode(mode)}
              style={wide}
            />
          ))}
          <Key
            label="Pause"
            icon={status.paused ? 'play' : 'pause'}
            selected={status.paused && !waiting}
            onPress={actions.togglePause}
          />
          <Key label="Aircraft" icon="airplane" onPress={() => onSheet('aircraft')} />
        </View>
        <View style={styles.keys}>
          {PRESET_NAMES.map((name) => (
            <Key
              key={name}
              label={PRESET_LABELS[name]}
              text={shortWords[name]}
              selected={preset === name}
              onPress={() => dispatch(presetChosen(name))}
              style={wide}
            />
          ))}
          <Key label="HUD" selected={conditions.hudOn} onPress={() => dispatch(hudToggled())} />
          <Key
            label="Instructor"
            icon={cramped ? 'tune-variant' : undefined}
            selected={sheet === 'instructor'}
            onPress={() => onSheet(sheet === 'instructor' ? undefined : 'instructor')}
          />
        </View>
      </View>
      <View style={[styles.tags, sheet === 'instructor' && { marginRight: sideSheetPt }]}>
        {waiting && (
          <Text
            variant="label"
            tone="onAccent"
            maxFontSizeMultiplier={1.2}
            style={[styles.tag, styles.hint]}
          >
            Tap Demo to watch a landing
          </Text>
        )}
        <Text variant="mono" allowFontScaling={false} style={[styles.tag, styles.rvr]}>
          {rvrM > HIGHEST_RVR_M ? `RVR >${HIGHEST_RVR_M} m` : `RVR ${rvrM} m`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', pointerEvents: 'box-none' },
  oneRow: { flexDirection: 'row', justifyContent: 'space-between' },
  keys: { flexDirection: 'row' },
  grow: { flexGrow: 1 },
  tags: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginTop: -8,
    marginHorizontal: 1,
    pointerEvents: 'none',
  },
  tag: { paddingHorizontal: space.s, paddingVertical: 2, borderRadius: RADIUS, overflow: 'hidden' },
  hint: { fontSize: 13, backgroundColor: colors.accent },
  rvr: { marginLeft: 'auto', fontSize: 12, backgroundColor: colors.glass },
});
