import type { ComponentType } from 'react';
import { selectIsPro } from '../../redux/entitlement';
import { useAppSelector } from '../../redux/hooks';
import { PaywallScreen } from './PaywallScreen';

/** A screen that is the paywall until Pro is bought, however it was opened. */
export function proOnly<Props extends object>(Locked: ComponentType<Props>) {
  return function ProOnly(props: Props) {
    return useAppSelector(selectIsPro) ? <Locked {...props} /> : <PaywallScreen />;
  };
}
