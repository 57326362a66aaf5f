import { useNavigation } from '@react-navigation/native';
import { selectIsPro } from '../../redux/entitlement';
import { useAppSelector } from '../../redux/hooks';

/** `ifPro(action)` runs the action with Pro, and opens the paywall without it. */
export function useProGate() {
  const isPro = useAppSelector(selectIsPro);
  const navigation = useNavigation();
  const ifPro = (action: () => void) => (isPro ? action() : navigation.navigate('Paywall'));
  return { isPro, ifPro };
}
