import { linkStatus, udpHost } from './udpHost';

export const linkSlices = [udpHost, linkStatus] as const;
