import type { FC } from 'react';
import type { ViewGeometry } from '../../components/scene/viewGeometry';
import type { Flight } from '../../services/flight/flight';
import type { FlightSession } from './FlightSession';

export const ScriptLayer: FC<{
  flight?: Flight;
  session?: FlightSession;
  view: ViewGeometry;
  clearTopPt?: number;
}> = () => null;
