-- The left engine catches fire on the approach.
-- A coroutine runs the drill one item at a time,
-- while the autopilot flies on the good engine.

local warning

local function wait(seconds)
  local untilS = state.timeS + seconds
  while state.timeS < untilS do coroutine.yield() end
end

local drill = coroutine.create(function()
  wait(10)
  warning = "L ENGINE FIRE"
  print("Fire in the left engine")

  wait(3)
  controls.flaps = 0.4
  print("Flaps: approach")

  wait(2)
  controls.engineFailedLeft = true
  print("Left fuel: off")

  wait(2)
  controls.featherLeft = true
  print("Left propeller: feathered")

  wait(6)
  warning = nil
  print("The fire is out")
end)

autopilot.engage()

function step()
  if coroutine.status(drill) ~= "dead" then
    assert(coroutine.resume(drill))
  end
end

function draw()
  if warning and state.timeS % 1 < 0.6 then
    screen.text(0.02, 0.05, warning, "red")
  end
  screen.gauge(0.12, 0.4, "L RPM", state.rpmLeft, 0, 2700)
  screen.gauge(0.88, 0.4, "R RPM", state.rpmRight, 0, 2700)
end
