import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { LinkTraffic } from '../services/link/hostLink';
import { udpHostSchema } from '../services/link/udpHost';
import { createStoredValue } from './stored';

const schema = udpHostSchema.extend({
  /** Empty until one is given. */
  address: udpHostSchema.shape.address.or(z.literal('')),
  enabled: z.boolean(),
});

/** The ports start as X-Plane's own, which its clients assume. */
export const udpHost = createStoredValue(
  { name: 'udpHost', label: 'UDP host', schema },
  { address: '', port: 49001, listenPort: 49000, format: 'json', enabled: false },
);

interface LinkStatus {
  /** Present while the link is open. */
  traffic?: LinkTraffic;
  /** The last failure to listen or send. */
  error?: string;
}

export const linkStatus = createSlice({
  name: 'linkStatus',
  initialState: {} as LinkStatus,
  reducers: {
    trafficCounted(status, { payload }: PayloadAction<LinkTraffic>) {
      status.traffic = payload;
    },
    linkFailed(status, { payload }: PayloadAction<string>) {
      status.error = payload;
    },
    linkClosed: () => ({}),
  },
});

export const { trafficCounted, linkFailed, linkClosed } = linkStatus.actions;
