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

--- A view of `members`, in which any other name is an error. `write` is its __newindex. A value
--- comes from `cache` if it is there, else from `read(name, member)`, or is the member itself.
function strict.view(title, members, write, read, cache)
  setmetatable(members, { __index = function(_, key) unknown(title, members, key) end })
  local values = members
  if read then
    values = setmetatable(cache or {}, { __index = function(_, key) return read(key, members[key]) end })
  end
  local function refuse(_, key)
    if members[key] ~= nil then fail(title .. "." .. key .. " is read-only") end
  end
  return setmetatable({}, {
    __metatable = false,
    __index = values,
    __newindex = write or refuse,
    __pairs = function()
      return function(_, previous)
        local key = next(members, previous)
        if key then return key, values[key] end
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
