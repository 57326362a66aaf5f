import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { noticeDismissed } from '../../redux/notices';
import { Button } from './Button';
import { Text } from './Text';
import { colors, RADIUS, space } from './theme';

/** The oldest notice, over every screen, until it is dismissed. */
export function Notices() {
  const dispatch = useAppDispatch();
  const message = useAppSelector((state) => state.notices.at(0));
  const { bottom } = useSafeAreaInsets();
  if (message === undefined) return null;
  return (
    <View role="alert" style={[styles.notice, { bottom: bottom + space.m }]}>
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      <Button
        label="Dismiss"
        icon="close"
        iconOnly
        kind="bare"
        onPress={() => dispatch(noticeDismissed(message))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: 520,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.accent,
    backgroundColor: colors.raised,
  },
  message: { flex: 1, paddingVertical: space.s },
});
