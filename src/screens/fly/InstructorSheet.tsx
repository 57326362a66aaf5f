import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { colors, space } from '../../components/ui/theme';
import { Lighting, Position, Weather, Wind } from './instructorSections';

interface Props {
  /** Where it lies on the screen, which leaves the runway in view. */
  frame: ViewStyle;
  onReposition(nm: number): void;
  onClose(): void;
}

export function InstructorSheet({ frame, onReposition, onClose }: Props) {
  return (
    <View role="region" aria-label="Instructor panel" style={[styles.sheet, frame]}>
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
