import { readBundledAsset } from '../../platform/bundledAssets';
import { readScenery, type Scenery } from './readScenery';

let loading: Promise<Scenery> | undefined;

/** The app's own scenery, read once. A failed read is tried again on the next call. */
export function loadScenery(): Promise<Scenery> {
  loading ??= readScenery((name) => readBundledAsset(`scenery/${name}`)).catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}
