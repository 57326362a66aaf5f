import type { FlightSession } from './FlightSession';

export const useUdpHost: (session: FlightSession) => void = () => {};
