import { CLIMB_GOAL, ENGINE_OUT, OBSTACLE_M } from '../../../services/labs/scenarios/climbs';
import type { FigureName, ScenarioName } from '../../../services/labs/scenarios/scenarioRun';
import { ICE_BUILD_UP_S } from '../../../services/labs/scenarios/stalls';
import { CROSSWIND_KT, GUSTS } from '../../../services/labs/scenarios/winds';
import { formatQuantity, type DisplayUnit, type DisplayUnits } from '../../../utils/displayUnits';
import { MS_PER_KT } from '../../../utils/units';

export const SCENARIO_TITLES: Record<ScenarioName, string> = {
  'stall-entry': 'Stall entry',
  icing: 'Icing',
  'engine-out-climb': 'Engine-out climb',
  'short-takeoff': 'Short take-off',
  gusts: 'Gusts',
  'crosswind-landing': 'Crosswind landing',
  'climb-challenge': 'Climb challenge',
};

export function describeScenario(name: ScenarioName, units: DisplayUnits): string {
  const height = (m: number) => formatQuantity(m, units.altitude);
  const speed = (kt: number) => formatQuantity(kt * MS_PER_KT, units.speed);
  return {
    'stall-entry': 'Power off and flaps up. Holds altitude until the wing stalls, then recovers.',
    icing: `Severe ice builds for ${ICE_BUILD_UP_S} s at cruise power. Then a power-off stall.`,
    'engine-out-climb':
      `The left engine fails ${ENGINE_OUT.failS} s into a full-power climb. The pilot reacts ` +
      `${ENGINE_OUT.reactS - ENGINE_OUT.failS} s later, feathers it and climbs on.`,
    'short-takeoff': `Take-off flap, full power on the brakes, then over a ${height(OBSTACLE_M)} obstacle.`,
    gusts: `Holds altitude and speed in a ${speed(GUSTS.windKt)} headwind, gusting to ${speed(GUSTS.windKt + GUSTS.gustKt)}.`,
    'crosswind-landing': `An autoland on 24R with ${speed(CROSSWIND_KT)} of wind from the right.`,
    'climb-challenge': `Goal: from rest on the runway to ${height(CLIMB_GOAL.heightM)} above it within ${CLIMB_GOAL.withinS} s.`,
  }[name];
}

const plain = (symbol: string, decimals: number): DisplayUnit => ({ symbol, si: 1, decimals });
const DEGREES = plain('°', 1);
const G = plain('g', 2);

export const figureWording = (
  units: DisplayUnits,
): Record<FigureName, [label: string, unit: DisplayUnit]> => ({
  speedLostMs: ['Speed lost to ice', units.speed],
  warningSpeedMs: ['Stall warning', units.speed],
  stallSpeedMs: ['Stall speed at 1 g', units.speed],
  stallAoaDeg: ['Stall angle of attack', DEGREES],
  heightLostM: ['Height lost in recovery', units.altitude],
  twoEngineClimbMs: ['Climb before the failure', units.verticalSpeed],
  swingDeg: ['Swing, positive right', DEGREES],
  oneEngineClimbMs: ['Climb once feathered', units.verticalSpeed],
  groundRunM: ['Ground run', units.altitude],
  liftOffSpeedMs: ['Lift-off speed', units.speed],
  obstacleDistanceM: [`Distance to ${formatQuantity(OBSTACLE_M, units.altitude)}`, units.altitude],
  heightGainedM: ['Height gained', units.altitude],
  climbTimeS: ['Time to the goal', plain('s', 1)],
  mostG: ['Highest load', G],
  leastG: ['Lowest load', G],
  speedErrorMs: ['Largest speed error', units.speed],
  heightErrorM: ['Largest height error', units.altitude],
  crabDeg: ['Crab on short final', DEGREES],
  sinkMs: ['Sink at touchdown', units.verticalSpeed],
  touchdownDistanceM: ['Past the threshold', units.altitude],
  offsetM: ['Right of the centreline', units.length],
  rolloutM: ['Landing roll', units.altitude],
});
