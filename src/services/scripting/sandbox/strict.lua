-- Tables in which a misspelt name is an error, never a nil.
local fail = require("errors").fail
local next, setmetatable, tostring, type, huge = next, setmetatable, tostring, type, math.huge
local lower, sub, concat, sort = string.lower, string.sub, table.concat, table.sort

local strict = {}

local function unknown(title, members, key)
  local name, alike = sub(tostring(key), 1, 60), {}
  for member in next, members do
    if lower(sub(member, 1, 3)) == lower(sub(name, 1, 3)) then alike[#alike + 1] = member end
  end
  sort(alike)
  local hint = #alike > 0 and " (did you mean " .. concat(alike, " or ") .. "?)" or ""
  fail(title .. "." .. name .. " does not exist" .. hint)
end

--- A view of `members`. Assignments go to `write` if there is one, and reads to `read`.
function strict.view(title, members, write, read)
  setmetatable(members, { __index = function(_, key) unknown(title, members, key) end })
  local function get(_, key)
    if read then return read(key, members[key]) end
    return members[key]
  end
  return setmetatable({}, {
    __metatable = false,
    __index = read and get or members,
    __newindex = function(_, key, value)
      local member = members[key]
      if not write then fail(title .. "." .. key .. " is read-only") end
      write(key, value, member)
    end,
    __pairs = function()
      return function(_, previous)
        local key = next(members, previous)
        if key then return key, get(nil, key) end
      end
    end,
  })
end

function strict.finite(value, title, name)
  if type(value) == "number" and value > -huge and value < huge then return value end
  local got = value ~= value and "nan" or type(value) == "number" and tostring(value) or type(value)
  fail(title .. name .. " must be a finite number, got " .. got)
end

return strict
