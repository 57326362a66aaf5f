import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { ErrorText } from './layout';
import { Text } from './Text';
import { colors, fonts, RADIUS, space, TOUCH_PT } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...input }: TextFieldProps) {
  return (
    <View style={styles.field}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        keyboardAppearance="dark"
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        {...input}
        style={[styles.input, error !== undefined && styles.invalid]}
      />
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: TOUCH_PT,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.line,
    backgroundColor: colors.panel,
    color: colors.text,
    fontFamily: fonts.mono,
    fontSize: 16,
  },
  invalid: { borderColor: colors.bad },
});
