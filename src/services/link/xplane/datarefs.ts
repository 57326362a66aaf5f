import type { Variable } from '../../flight/variables';
import { BOTH_THROTTLES, LATITUDE, LONGITUDE, variable as v } from '../linkVariables';
import * as q from './quantities';

/** Below 120000, so that clients read group 16 as X-Plane 11 lays it out. */
const XPLANE_VERSION = 115501;
const XPLANE_ENGINES = 8;

/** The link answers this one itself. */
export const PAUSED_DATAREF = 'sim/time/paused';

const perEngine = (name: string, left: string, right: string) =>
  Object.fromEntries(
    Array.from({ length: XPLANE_ENGINES }, (_, i) => [
      `${name}[${i}]`,
      i < 2 ? v(i === 0 ? left : right) : q.NO_EFFECT,
    ]),
  );

const BY_FOLDER: Record<string, Record<string, Variable>> = {
  'sim/flightmodel/position/': {
    latitude: LATITUDE,
    longitude: LONGITUDE,
    elevation: v('altM'),
    y_agl: v('radioHeightM'),
    local_x: q.EAST,
    local_y: v('altM'),
    local_z: q.SOUTH,
    local_vx: q.EAST_SPEED,
    local_vy: v('climbMs'),
    local_vz: q.SOUTH_SPEED,
    theta: v('pitchDeg'),
    phi: v('bankDeg'),
    psi: q.TRUE_HEADING,
    true_psi: q.TRUE_HEADING,
    mag_psi: v('headingDeg'),
    alpha: v('aoaDeg'),
    beta: v('sideslipDeg'),
    hpath: q.TRUE_TRACK,
    vpath: q.PATH_ANGLE,
    indicated_airspeed: v('iasKt'),
    true_airspeed: q.inMs('tasKt'),
    groundspeed: q.inMs('groundSpeedKt'),
    vh_ind: v('climbMs'),
    vh_ind_fpm: v('climbFpm'),
    P: v('rollRateDegS'),
    Q: v('pitchRateDegS'),
    R: v('yawRateDegS'),
    Prad: q.inRadS('rollRateDegS'),
    Qrad: q.inRadS('pitchRateDegS'),
    Rrad: q.inRadS('yawRateDegS'),
  },
  'sim/flightmodel/forces/': { g_nrml: v('g'), g_axil: v('axialG'), g_side: v('sideG') },
  'sim/flightmodel/failures/': { onground_any: v('onGround') },
  'sim/flightmodel/controls/': { flaprqst: v('flaps'), flap2rqst: q.NO_EFFECT },
  'sim/flightmodel/engine/': perEngine('ENGN_thro_use', 'throttleLeft', 'throttleRight'),
  'sim/cockpit2/gauges/indicators/': {
    airspeed_kts_pilot: v('iasKt'),
    altitude_ft_pilot: v('altFt'),
    vvi_fpm_pilot: v('climbFpm'),
    radio_altimeter_height_ft_pilot: v('radioHeightFt'),
    pitch_AHARS_deg_pilot: v('pitchDeg'),
    roll_AHARS_deg_pilot: v('bankDeg'),
    heading_AHARS_deg_mag_pilot: v('headingDeg'),
    slip_deg: q.SLIP_BALL,
  },
  'sim/cockpit2/radios/indicators/': {
    nav1_hdef_dots_pilot: q.LOCALIZER_NEEDLE,
    hsi_hdef_dots_pilot: q.LOCALIZER_NEEDLE,
    nav1_vdef_dots_pilot: v('glideslopeDots'),
    hsi_vdef_dots_pilot: v('glideslopeDots'),
    nav1_dme_distance_nm: v('dmeNm'),
  },
  'sim/cockpit2/controls/': {
    flap_ratio: v('flaps'),
    gear_handle_down: v('gear'),
    elevator_trim: v('trim'),
    parking_brake_ratio: v('brake'),
    left_brake_ratio: v('brake'),
    right_brake_ratio: v('brake'),
  },
  'sim/cockpit2/engine/actuators/': {
    ...perEngine('throttle_ratio', 'throttleLeft', 'throttleRight'),
    throttle_ratio_all: BOTH_THROTTLES,
  },
  'sim/cockpit2/engine/indicators/': perEngine('engine_speed_rpm', 'rpmLeft', 'rpmRight'),
  'sim/joystick/': {
    yoke_pitch_ratio: v('elevator'),
    yoke_roll_ratio: v('aileron'),
    yoke_heading_ratio: v('rudder'),
  },
  'sim/operation/override/': {
    override_joystick: q.NO_EFFECT,
    override_throttles: q.NO_EFFECT,
    override_control_surfaces: q.NO_EFFECT,
  },
  'sim/time/': { total_flight_time_sec: v('timeS') },
  'sim/version/': { xplane_internal_version: q.constant(XPLANE_VERSION) },
};

export const DATAREFS = new Map(
  Object.entries(BY_FOLDER).flatMap(([folder, datarefs]) =>
    Object.entries(datarefs).map(([name, variable]) => [folder + name, variable] as const),
  ),
);
