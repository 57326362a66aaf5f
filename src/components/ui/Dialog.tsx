import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { colors, RADIUS, space } from './theme';

interface Props {
  title: string;
  /** The main action. Without one, the dialog only closes. */
  action?: ButtonProps;
  onClose(): void;
}

/** Shown while it is mounted. */
export function Dialog({ title, action, onClose, children }: PropsWithChildren<Props>) {
  return (
    <Modal transparent supportedOrientations={['portrait', 'landscape']} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.card}>
          <Text variant="title" role="heading" numberOfLines={3}>
            {title}
          </Text>
          <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button label={action ? 'Cancel' : 'Close'} onPress={onClose} />
            {action && <Button kind="primary" {...action} />}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  card: {
    width: '90%',
    maxWidth: 440,
    maxHeight: '90%',
    padding: space.l,
    gap: space.m,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
  body: { gap: space.s },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.s },
});
