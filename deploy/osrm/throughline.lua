-- OSRM's stock car profile, with combinations of toll, motorway and ferry
-- excludable. LUA_PATH must include the directory of the stock profiles.
local car = require('car')

local function setup_profile()
  local profile = car.setup()
  -- OSRM 26.10 keeps six combinations and silently drops a seventh. The server
  -- derives toll with motorway from two of these; see osrmRouter.ts.
  profile.excludable = Sequence {
    Set { 'toll' },
    Set { 'motorway' },
    Set { 'ferry' },
    Set { 'toll', 'ferry' },
    Set { 'motorway', 'ferry' },
    Set { 'toll', 'motorway', 'ferry' },
  }
  return profile
end

return {
  setup = setup_profile,
  process_way = car.process_way,
  process_node = car.process_node,
  process_turn = car.process_turn,
}
