-- Text, gauges and lines over the view.
-- Positions run from 0 to 1, from the top left.

autopilot.engage()

-- The last 30 s of height, a sample a second.
local heightsFt = {}
local nextSampleS = 0

function step()
  if state.timeS >= nextSampleS then
    nextSampleS = nextSampleS + 1
    table.insert(heightsFt, state.radioHeightFt)
    if #heightsFt > 30 then table.remove(heightsFt, 1) end
  end
end

local function drawProfile()
  local function x(i) return 0.35 + 0.01 * i end
  local function y(i) return 0.4 - 0.2 * math.min(heightsFt[i] / 3000, 1) end
  screen.line(x(1), 0.4, x(30), 0.4)
  for i = 2, #heightsFt do
    screen.line(x(i - 1), y(i - 1), x(i), y(i), "cyan")
  end
end

-- draw() runs once a frame.
function draw()
  local stable = math.abs(state.glideslopeDots) < 1
    and math.abs(state.localizerDots) < 1
    and state.climbFpm > -1000
  if state.radioHeightFt > 50 then
    local verdict = stable and "STABLE" or "GO AROUND"
    screen.text(0.02, 0.05, verdict, stable and "green" or "red")
  end

  local speedColour = state.stallWarning and "red" or "white"
  screen.gauge(0.12, 0.4, "KT", state.iasKt, 0, 200, speedColour)
  screen.gauge(0.88, 0.4, "FT/MIN", state.climbFpm, -1500, 1500, "amber")
  drawProfile()
end
