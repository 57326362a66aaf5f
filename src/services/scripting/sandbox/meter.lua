-- The time limit. A count hook reads the clock every few microseconds of ordinary work, so a much
-- longer gap between two readings is a stall: the system ran something else, a collector ran, or
-- the engine compiled some code. Stalls are excused from an allowance. It refills slowly, so a
-- script whose own library calls keep making such gaps soon pays for them in full.
local errors = require("errors")
local clockMs = require("host").clockMs
local error, xpcall, min, getinfo, sethook = error, xpcall, math.min, debug.getinfo, debug.sethook

local HOOK_INSTRUCTIONS = 100
local STALL_MS = 0.15
local SERVICE_MS = 0.01
local DEAREST_STALL_MS = 20
local FULL_ALLOWANCE_MS = 60
local REFILL_PER_RUN_MS = 0.5

local meter = {}

local allowanceMs, leftMs, lastMs = FULL_ALLOWANCE_MS, 0, 0
local lateAt -- where the script was when its time ran out

local function isLate(usualMs)
  local nowMs = clockMs()
  local gapMs = nowMs - lastMs
  lastMs = nowMs
  if gapMs > usualMs then
    local costMs = min(gapMs, DEAREST_STALL_MS)
    if costMs <= allowanceMs then allowanceMs, gapMs = allowanceMs - costMs, usualMs end
  end
  leftMs = leftMs - gapMs
  return leftMs < 0
end

local hook

-- From here on every instruction fails, so neither pcall nor __close can carry on.
local function cutOff()
  sethook()
  lateAt = lateAt or errors.where()
  sethook(hook, "", 1)
  error("out of time", 0)
end

function hook()
  if isLate(STALL_MS) and getinfo(2, "f").func ~= meter.run then cutOff() end
end

--- For code that works long between instructions, or that has just caught an error.
function meter.check()
  if isLate(STALL_MS) then cutOff() end
end

--- For just after the app has done something for the script. Its code is slow while it is cold.
function meter.served()
  if isLate(SERVICE_MS) then cutOff() end
end

--- Puts the running coroutine under the limit.
function meter.watch()
  sethook(hook, "", HOOK_INSTRUCTIONS)
  meter.check()
end

--- Wraps a library function whose time grows with its arguments.
function meter.checked(call)
  local check = meter.check
  return function(...)
    check()
    return call(...)
  end
end

--- Runs `job`. Returns nothing if it ended in time, else "late" or "error" and a message.
function meter.run(limitMs, job, argument)
  local startedMs, allowedMs = clockMs(), allowanceMs
  leftMs, lastMs, lateAt = limitMs, startedMs, nil
  sethook(hook, "", HOOK_INSTRUCTIONS)
  local ok, message = xpcall(job, errors.describe, argument)
  sethook()
  local late = isLate(STALL_MS)
  -- A run that was in time even with its stalls needed no excuse.
  if lastMs - startedMs <= limitMs then allowanceMs = allowedMs end
  allowanceMs = min(allowanceMs + REFILL_PER_RUN_MS, FULL_ALLOWANCE_MS)
  if lateAt or (ok and late) then return "late", lateAt or "" end
  if not ok then return "error", message end
end

return meter
