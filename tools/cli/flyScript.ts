import type { FlyExtension } from './flyExtension';

export const scriptExtension: FlyExtension = {
  addOptions() {},
  attach: async () => undefined,
};
