-- Values as bytes, to and from wire.ts. Each is a tag byte and what that tag calls for.
local fail = require("errors").fail
local host = require("host")
local meter = require("meter")
local next, rawlen, select, type = next, rawlen, select, type
local byte, pack, unpack = string.byte, string.pack, string.unpack
local concat, spread, tointeger = table.concat, table.unpack, math.tointeger

local NIL, FALSE, TRUE, NUMBER, STRING, LIST, RECORD = 0, 1, 2, 3, 4, 5, 6
local DEEPEST = 8

local wire = {}

local function append(parts, value, depth)
  local kind = type(value)
  if kind == "number" then
    parts[#parts + 1] = pack("<Bd", NUMBER, value)
  elseif kind == "string" then
    parts[#parts + 1] = pack("<Bs4", STRING, value)
  elseif kind == "nil" or kind == "boolean" then
    parts[#parts + 1] = pack("B", value == nil and NIL or value and TRUE or FALSE)
  elseif kind ~= "table" then
    fail("a " .. kind .. " cannot be used here")
  elseif depth > DEEPEST then
    fail("tables are nested too deeply")
  else
    local count = 0
    for _ in next, value do count = count + 1 end
    if count == rawlen(value) then
      parts[#parts + 1] = pack("<BI4", LIST, count)
      for index = 1, count do append(parts, value[index], depth + 1) end
    else
      parts[#parts + 1] = pack("<BI4", RECORD, 2 * count)
      for key, item in next, value do
        if type(key) ~= "string" then fail("a table must be a list without gaps, or have only names") end
        append(parts, key)
        append(parts, item, depth + 1)
      end
    end
  end
end

--- The arguments as one list.
function wire.encode(...)
  local values, count = { ... }, select("#", ...)
  local parts = { pack("<BI4", LIST, count) }
  for index = 1, count do append(parts, values[index], 1) end
  return concat(parts)
end

--- The value at `at`, and the position after it. A whole number arrives as an integer.
function wire.decode(bytes, at)
  local tag = byte(bytes, at)
  if tag == NIL then return nil, at + 1 end
  if tag == FALSE or tag == TRUE then return tag == TRUE, at + 1 end
  if tag == STRING then return unpack("<s4", bytes, at + 1) end
  if tag == NUMBER then
    local number = unpack("<d", bytes, at + 1)
    return tointeger(number) or number, at + 9
  end
  local items, count = {}, nil
  count, at = unpack("<I4", bytes, at + 1)
  for index = 1, count do items[index], at = wire.decode(bytes, at) end
  if tag == LIST then return items, at end
  local record = {}
  for index = 1, count, 2 do record[items[index]] = items[index + 1] end
  return record, at
end

--- Calls one of the app's services. What it throws becomes an error on the script's line.
function wire.ask(service, ...)
  local request = wire.encode(service, ...)
  meter.check()
  local reply = host.ask(request)
  meter.served()
  local answer = wire.decode(reply, 1)
  if type(answer) == "string" then fail(answer) end
  return spread(answer, 1, 3)
end

--- The app's lists of variables, calls and colours.
wire.names = wire.decode(host.ask(wire.encode("names")), 1)[1]

return wire
