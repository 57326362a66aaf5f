import type { Flight } from '../../services/flight/flight';

export const useUdpHost: (flight: Flight) => void = () => {};
