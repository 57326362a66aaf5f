-- The parts of the API that the app carries out: see the services that ../scriptRun.ts gathers.
local fail = require("errors").fail
local strict = require("strict")
local wire = require("wire")
local ask, names = wire.ask, wire.names

local function functions(title, list)
  local members = {}
  for _, name in ipairs(list) do
    local service = title .. "." .. name
    members[name] = function(...) return ask(service, ...) end
  end
  return members
end

--- Fields that the app keeps, beside any functions.
local function settings(title, members)
  for _, name in ipairs(names[title]) do members[name] = false end
  local function write(_, name, value)
    if members[name] then fail(title .. "." .. name .. " is read-only") end
    ask(title .. ".set", name, value)
  end
  local function read(name, member) return member or (ask(title .. ".get", name)) end
  return strict.view(title, members, write, read)
end

return {
  aircraft = strict.view("aircraft", functions("aircraft", { "define" })),
  autopilot = strict.view("autopilot", functions("autopilot", { "engage", "disconnect" })),
  udp = strict.view("udp", functions("udp", { "send", "receive" })),
  weather = settings("weather", functions("weather", { "preset" })),
  lights = settings("lights", {}),
}
