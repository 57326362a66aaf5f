-- Errors name the script's line, even when they arise inside the sandbox.
local error, type, getinfo, match = error, type, debug.getinfo, string.match

local errors = {}

-- Walking the stack takes quadratic time, and the script is never far below the sandbox.
local DEEPEST_LEVEL = 40

--- "script:12: " for the innermost line of the script that is running, or "" if there is none.
function errors.where()
  for level = 2, DEEPEST_LEVEL do
    local frame = getinfo(level, "Sl")
    if not frame then break end
    if frame.source == "=script" then return "script:" .. frame.currentline .. ": " end
  end
  return ""
end

function errors.fail(message)
  error(errors.where() .. message, 0)
end

--- A message handler that moves the blame from a guard to the line that called it.
function errors.relocate(thrown)
  local message = type(thrown) == "string" and match(thrown, "^sandbox:%d+: (.*)")
  return message and errors.where() .. message or thrown
end

--- A message handler that makes text with a line of whatever was thrown. It runs no __tostring,
--- since the time limit may not be in force in a handler.
function errors.describe(thrown)
  local kind = type(thrown)
  if kind ~= "string" and kind ~= "number" then thrown = "error object is a " .. kind .. " value" end
  thrown = errors.relocate(thrown .. "")
  return match(thrown, "^script:%d+: ") and thrown or errors.where() .. thrown
end

return errors
