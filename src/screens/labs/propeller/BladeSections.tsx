import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { FieldGrid } from '../../../components/ui/FieldGrid';
import { Section } from '../../../components/ui/layout';
import { NumberField } from '../../../components/ui/NumberField';
import { Text } from '../../../components/ui/Text';
import { space } from '../../../components/ui/theme';
import type { Form } from '../../../components/ui/useForm';
import {
  MAX_SECTIONS,
  MIN_SECTIONS,
  type BladeSection,
  type Propeller,
} from '../../../services/labs/propeller/propellerDesign';

/** Splits the widest gap, which leaves the blade's shape as it was. */
function withAnotherSection(sections: BladeSection[]): BladeSection[] {
  const gaps = sections.slice(1).map(({ r }, i) => r - sections[i].r || 0);
  const at = gaps.indexOf(Math.max(...gaps)) + 1;
  const middle = (key: keyof BladeSection) => (sections[at - 1][key] + sections[at][key]) / 2;
  const added = { r: middle('r'), chord: middle('chord'), pitchDeg: middle('pitchDeg') };
  return [...sections.slice(0, at), added, ...sections.slice(at)];
}

export function BladeSections({ form }: { form: Form<Propeller> }) {
  const { sections } = form.draft;
  return (
    <Section title="Blade, root to tip">
      <Text variant="caption" tone="muted">
        Radius and chord are fractions of the tip radius, R. Pitch is the blade angle.
      </Text>
      {sections.map((section, i) => (
        <View key={i} style={styles.row}>
          <View style={styles.fields}>
            <FieldGrid columns={3}>
              <NumberField label={`Radius ${i + 1}`} unit="R" {...form.number(`sections.${i}.r`)} />
              <NumberField
                label={`Chord ${i + 1}`}
                unit="R"
                {...form.number(`sections.${i}.chord`)}
              />
              <NumberField
                label={`Pitch ${i + 1}`}
                unit="°"
                {...form.number(`sections.${i}.pitchDeg`)}
              />
            </FieldGrid>
          </View>
          <Button
            label={`Remove section ${i + 1}`}
            icon="close"
            iconOnly
            kind="bare"
            disabled={sections.length <= MIN_SECTIONS}
            style={styles.remove}
            onPress={() => form.change({ sections: sections.filter((other) => other !== section) })}
          />
        </View>
      ))}
      <Button
        label="Add section"
        icon="plus"
        disabled={sections.length >= MAX_SECTIONS}
        onPress={() => form.change({ sections: withAnotherSection(sections) })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  fields: { flex: 1 },
  remove: { marginTop: space.xl },
});
