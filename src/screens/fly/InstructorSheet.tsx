import { ScrollView, StyleSheet, View } from 'react-native';
import { GLARESHIELD_PT } from '../../components/instruments/panelLayout';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { colors, space } from '../../components/ui/theme';
import { Lighting, Position, Weather, Wind } from './instructorSections';
import type { CockpitLayout } from './useCockpitLayout';

interface Props {
  cockpit: CockpitLayout;
  onReposition(nm: number): void;
  onClose(): void;
}

/** It lies beside the runway or under the glareshield, so that each change is seen as it is made. */
export function InstructorSheet({ cockpit, onReposition, onClose }: Props) {
  const { insets, view, keysBottomPt, sideSheetPt } = cockpit;
  const frame = sideSheetPt
    ? { top: keysBottomPt, width: sideSheetPt + insets.right, paddingRight: insets.right }
    : { top: view.heightPt + GLARESHIELD_PT, left: 0 };
  return (
    <View
      role="region"
      aria-label="Instructor panel"
      style={[styles.sheet, frame, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.header}>
        <Text variant="title" role="heading">
          Instructor
        </Text>
        <Button label="Close" icon="close" iconOnly kind="bare" onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={styles.sections}>
        <Position onReposition={onReposition} />
        <Weather />
        <Wind />
        <Lighting />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', right: 0, bottom: 0, backgroundColor: colors.ground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.m,
    backgroundColor: colors.panel,
  },
  sections: { padding: space.m, gap: space.l },
});
