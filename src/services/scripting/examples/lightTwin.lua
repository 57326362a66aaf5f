-- A whole aircraft and its ILS autopilot:
-- approach, flare and rollout. In the instructor
-- panel, reposition it at 1 NM in a crosswind.

local APPROACH_KT = 93

aircraft.define {
  name = "Scripted twin",
  massKg = 2200,
  inertiaKgM2 = { roll = 12000, pitch = 2650, yaw = 14900 },
  wing = { areaM2 = 16.3, spanM = 11.25, chordM = 1.46 },
  aerodynamics = {
    clean = { liftZero = 0.29, liftAlpha = 4.6, liftMax = 1.5, dragMin = 0.024 },
    fullFlaps = { liftZero = 0.64, liftAlpha = 4.6, liftMax = 1.8, dragMin = 0.06 },
  },
  gear = { noseAheadM = 2.55, mainBehindM = 0.35, trackM = 3.7, heightM = 1.25 },
  engine = { powerW = 212000, maxRpm = 2700, propellerDiameterM = 1.94 },
  engineMounts = { { rightM = -1.95, belowM = 0 }, { rightM = 1.95, belowM = 0 } },
  approachKt = APPROACH_KT,
}

local FLARE_HEIGHT_M = 8
local ALIGN_HEIGHT_M = 15

local mode = "APPROACH"
local heldPitch, heldTrim, heldThrottle, heldBank, crabDeg

local function clamp(value, low, high)
  return math.max(low, math.min(high, value))
end

local function setThrottles(lever)
  controls.throttleLeft, controls.throttleRight = lever, lever
end

-- Inner loops: each holds an attitude.

local function holdPitch(pitchDeg, dt)
  local miss = clamp(pitchDeg - state.pitchDeg, -5, 5)
  heldTrim = clamp(heldTrim + 0.04 * miss * dt, -1, 1)
  controls.trim = heldTrim
  controls.elevator = 0.16 * miss - 0.06 * state.pitchRateDegS
end

local function holdBank(bankDeg)
  controls.aileron = 0.1 * (bankDeg - state.bankDeg)
    - 0.04 * state.rollRateDegS + 0.03 * state.sideslipDeg
end

local function holdYaw(yawDeg)
  controls.rudder = 0.15 * (yawDeg - state.yawDeg)
    - 0.12 * state.yawRateDegS - 0.07 * state.sideslipDeg
end

-- Outer loops: each asks for an attitude.

local function holdClimb(climbMs, dt)
  local miss = climbMs - state.climbMs
  heldPitch = clamp(heldPitch + 0.5 * miss * dt, -8, 9)
  holdPitch(heldPitch + 1.8 * miss, dt)
end

-- A dot is an angle, so it stands for fewer
-- metres as the aircraft nears the antenna.
local function followGlideslope(dt)
  local rangeM = state.dmeNm * 1852 + 291
  local aboveM = state.glideslopeDots * rangeM * math.rad(0.36)
  local pathMs = -state.vxMs * math.tan(math.rad(3))
  if state.radioHeightM < 20 then aboveM = 0 end
  holdClimb(clamp(pathMs - 0.2 * aboveM, -5, 0), dt)
end

local function followLocalizer(dt)
  local rangeM = 3615 - state.xM
  local rightM = state.localizerDots * rangeM * math.rad(0.85)
  local miss = clamp(-0.16 * rightM, -15, 15) - state.vyMs
  heldBank = clamp(heldBank + 0.1 * clamp(miss, -1, 1) * dt, -3, 3)
  -- A sideslip pushes sideways; lean against it.
  local lean = -math.deg(state.sideG)
  local most = state.radioHeightM < 30 and 8 or 20
  holdBank(clamp(heldBank + lean + 3.5 * miss, -most, most))

  if state.radioHeightM > ALIGN_HEIGHT_M then
    crabDeg = state.yawDeg
    controls.rudder = 0.04 * state.sideslipDeg
      - 0.04 * (state.yawRateDegS - 0.2 * state.bankDeg)
  else
    -- Take out the crab before the wheels touch.
    holdYaw(crabDeg * clamp((state.radioHeightM - 3) / (ALIGN_HEIGHT_M - 3), 0, 1))
  end
end

local modes = {}

function modes.APPROACH(dt)
  local missKt = APPROACH_KT - state.iasKt
  heldThrottle = clamp(heldThrottle + 0.006 * missKt * dt, 0, 1)
  setThrottles(heldThrottle + 0.03 * missKt)
  followGlideslope(dt)
  followLocalizer(dt)
  if state.radioHeightM < FLARE_HEIGHT_M then return "FLARE" end
end

-- The sink rate shrinks with the height left.
function modes.FLARE(dt)
  heldThrottle = math.max(0, heldThrottle - 0.08 * dt)
  setThrottles(heldThrottle)
  holdClimb(-0.15 - 0.2 * state.radioHeightM, dt)
  followLocalizer(dt)
  if state.onGround then return "ROLLOUT" end
end

function modes.ROLLOUT(dt)
  setThrottles(0)
  heldPitch = math.max(-1, math.min(heldPitch, state.pitchDeg + 1) - 2 * dt)
  if not state.noseWheelOnGround then holdPitch(heldPitch, dt) end
  holdBank(0)
  local towardDeg = clamp(-0.9 * state.yM - 1.2 * state.vyMs, -8, 8)
  controls.rudder = 0.15 * (towardDeg - state.yawDeg) - 0.08 * state.yawRateDegS
  controls.brake = state.noseWheelOnGround and 0.4 or 0
end

autopilot.disconnect()
controls.gear, controls.flaps = true, 1

function step(dt)
  -- The first step finds this aircraft in trim.
  if not heldPitch then
    heldPitch, heldTrim, heldThrottle = state.pitchDeg, state.trim, state.throttleLeft
    heldBank, crabDeg = 0, state.yawDeg
  end
  local nextMode = modes[mode](dt)
  if nextMode then
    mode = nextMode
    print(("%s at %.0f kt, %.0f ft/min"):format(mode, state.iasKt, state.climbFpm))
  end
end

function draw()
  screen.text(0.02, 0.05, "LUA " .. mode, "green")
end
