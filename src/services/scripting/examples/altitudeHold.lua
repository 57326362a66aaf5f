-- Holds the altitude and airspeed at which it
-- starts, with the wings level.

local targetFt = state.altFt
local targetKt = state.iasKt
local heldPitch = state.pitchDeg
local heldTrim = state.trim
local heldThrottle = state.throttleLeft

local function clamp(value, low, high)
  return math.max(low, math.min(high, value))
end

autopilot.disconnect()
print(("Holding %.0f ft"):format(targetFt))

-- step() runs 240 times a second.
function step(dt)
  -- Outer loop: height asks for a climb rate,
  -- and climb rate for a pitch attitude.
  local wantFpm = clamp(12 * (targetFt - state.altFt), -600, 600)
  local missFpm = wantFpm - state.climbFpm
  heldPitch = clamp(heldPitch + 0.002 * missFpm * dt, -10, 12)
  local missDeg = heldPitch + 0.006 * missFpm - state.pitchDeg

  -- Inner loop: the elevator holds the attitude,
  -- and the trim slowly takes over its load.
  controls.elevator = 0.1 * missDeg - 0.04 * state.pitchRateDegS
  heldTrim = clamp(heldTrim + 0.03 * missDeg * dt, -1, 1)
  controls.trim = heldTrim
  controls.aileron = -0.05 * state.bankDeg - 0.02 * state.rollRateDegS

  local missKt = targetKt - state.iasKt
  heldThrottle = clamp(heldThrottle + 0.01 * missKt * dt, 0, 1)
  controls.throttleLeft = heldThrottle + 0.05 * missKt
  controls.throttleRight = controls.throttleLeft
end

function draw()
  local text = ("ALT HOLD %+d ft"):format(math.floor(state.altFt - targetFt + 0.5))
  screen.text(0.02, 0.05, text, "green")
end
