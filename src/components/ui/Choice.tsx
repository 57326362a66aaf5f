import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Row } from './layout';
import { Text } from './Text';
import { space } from './theme';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** One of a few, as a row of latching keys. */
export function Choice<Value extends string | number>(props: Props<Value>) {
  return (
    <View role="group" aria-label={props.label} style={styles.group}>
      <Text variant="caption" tone="muted">
        {props.label}
      </Text>
      <Row>
        {props.options.map(({ value, label }) => (
          <Button
            key={value}
            label={label}
            selected={value === props.value}
            onPress={() => props.onChange(value)}
            style={styles.key}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.xs }, key: { flexGrow: 1 } });
