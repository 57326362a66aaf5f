import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

/**
 * Holds the user on a screen with unsaved work. A drawer never removes a route, so its events
 * cannot refuse a departure; returning at once covers every way out, the system's Back included.
 */
export function useLeaveQuestion(unsaved: boolean) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const [asking, setAsking] = useState(false);
  const answered = useRef(false);

  useEffect(() => {
    answered.current = false;
    if (!unsaved) return;
    return navigation.addListener('blur', () => {
      if (answered.current) return;
      navigation.dispatch(CommonActions.navigate(name, params));
      setAsking(true);
    });
  }, [unsaved, navigation, name, params]);

  return {
    asking,
    stay: () => setAsking(false),
    /** Goes where the user was going. */
    leave() {
      answered.current = true;
      setAsking(false);
      navigation.goBack();
    },
  };
}
