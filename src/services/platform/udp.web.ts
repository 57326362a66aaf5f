import { udpPortsOver } from '../link/udpPort';

export const UDP_UNAVAILABLE: string | undefined = 'a browser has no UDP';

export const openUdpPort = udpPortsOver(() => Promise.reject(new Error(UDP_UNAVAILABLE)));
