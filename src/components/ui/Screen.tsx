import { DrawerActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from './Button';
import { ScrollPage } from './ScrollPage';
import { Text } from './Text';
import { colors, space } from './theme';

function MenuButton() {
  const navigation = useNavigation();
  const open = () => navigation.dispatch(DrawerActions.openDrawer());
  return <Button label="Menu" icon="menu" iconOnly kind="bare" onPress={open} />;
}

function BackButton() {
  const navigation = useNavigation();
  const focused = useIsFocused();
  // A screen opened by a link has nothing behind it.
  if (focused && !navigation.canGoBack()) return <MenuButton />;
  return <Button label="Back" icon="arrow-left" iconOnly kind="bare" onPress={navigation.goBack} />;
}

interface Props {
  title: string;
  /** An inner screen has Back where the drawer's four have Menu. */
  inner?: boolean;
  actions?: ReactNode;
  /** For content that scrolls by itself, such as a long list or the editor. */
  fill?: boolean;
}

export function Screen({ title, inner, actions, fill, children }: PropsWithChildren<Props>) {
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.header}>
        {inner ? <BackButton /> : <MenuButton />}
        <Text variant="title" role="heading" numberOfLines={1} style={styles.grow}>
          {title}
        </Text>
        {actions}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.grow}>
        {fill ? children : <ScrollPage>{children}</ScrollPage>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    backgroundColor: colors.panel,
  },
  grow: { flex: 1 },
});
