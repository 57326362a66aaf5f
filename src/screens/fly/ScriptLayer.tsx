import type { FC } from 'react';
import type { ViewGeometry } from '../../components/scene/viewGeometry';
import type { Flight } from '../../services/flight/flight';

export const ScriptLayer: FC<{ flight: Flight; view: ViewGeometry }> = () => null;
