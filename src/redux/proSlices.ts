import type { AppStore } from './store';

export const proSlices = [] as const;

export function startPro(store: AppStore): void {
  void store;
}
