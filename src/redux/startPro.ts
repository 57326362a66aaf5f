import { AppState } from 'react-native';
import { billing } from '../services/platform/billing';
import { verifyPro } from './entitlement';
import type { AppStore } from './store';

/** Keeps the entitlement current. An expiry or a refund may raise no event, so each return asks. */
export function startPro(store: AppStore): void {
  const verify = () => void verifyPro(store, billing);
  billing.onChange(verify);
  AppState.addEventListener('change', (state) => state === 'active' && verify());
  verify();
}
