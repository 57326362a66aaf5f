import type { Flight } from '../../services/flight/flight';
import type { FlyActions } from './FlightSession';

export const usePadControls: (flight: Flight, actions: FlyActions) => void = () => {};
