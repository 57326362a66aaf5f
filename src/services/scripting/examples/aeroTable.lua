-- Aerodynamics from look-up tables over angle
-- of attack. Flaps, rates and controls still add
-- to them, and the rest stays the light twin's.

local alphaDeg = { -10, 0, 5, 10, 13, 15, 18, 25 }
local lift = { -0.5, 0.3, 0.72, 1.12, 1.33, 1.4, 1.2, 0.95 }
local drag = { 0.045, 0.028, 0.052, 0.095, 0.13, 0.16, 0.24, 0.42 }

aircraft.define {
  name = "Twin with a tabulated wing",
  aerodynamics = {
    liftTable = { alphaDeg = alphaDeg, values = lift },
    dragTable = { alphaDeg = alphaDeg, values = drag },
  },
}

local liftOverDrag = 0

-- For what a table cannot say, change the
-- coefficients themselves. Past the stall,
-- this wing drops to the left.
function aerodynamics(c)
  local pastStallDeg = math.max(0, state.aoaDeg - 15)
  c.roll = c.roll - 0.002 * math.min(pastStallDeg, 10)
  liftOverDrag = c.lift / c.drag
end

autopilot.engage()

function draw()
  screen.text(0.02, 0.05, ("L/D %.1f"):format(liftOverDrag))
  screen.gauge(0.88, 0.4, "AOA", state.aoaDeg, -5, 20)
end
