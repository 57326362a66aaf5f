import type { EngineType } from '../../../services/labs/engine/engineDesign';

export const ENGINE_NAMES: Record<EngineType, string> = {
  piston: 'Piston',
  turboprop: 'Turboprop',
  turbojet: 'Turbojet',
  turbofan: 'Turbofan',
  electric: 'Electric',
  rocket: 'Rocket',
};
