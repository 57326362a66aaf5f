import { entitlement } from './entitlement';
import type { AppStore } from './store';

export const proSlices = [entitlement] as const;

export function startPro(store: AppStore): void {
  void store;
}
