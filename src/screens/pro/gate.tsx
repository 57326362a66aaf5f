import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { selectIsPro } from '../../redux/entitlement';
import { useAppSelector } from '../../redux/hooks';
import { PaywallScreen } from './PaywallScreen';

/** `ifPro(action)` runs the action with Pro, and opens the paywall without it. */
export function useProGate() {
  const isPro = useAppSelector(selectIsPro);
  const navigation = useNavigation();
  const ifPro = (action: () => void) => (isPro ? action() : navigation.navigate('Paywall'));
  return { isPro, ifPro };
}

/** A screen that is the paywall until Pro is bought, however it was opened. */
export function proOnly<Props extends object>(Locked: ComponentType<Props>) {
  return function ProOnly(props: Props) {
    return useAppSelector(selectIsPro) ? <Locked {...props} /> : <PaywallScreen />;
  };
}
