import type { FlyExtension } from './flyExtension';

export const udpExtension: FlyExtension = {
  addOptions() {},
  attach: async () => undefined,
};
