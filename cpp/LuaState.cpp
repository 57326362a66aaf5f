#include "LuaState.h"

#include <algorithm>
#include <cstdlib>
#include <ctime>
#include <stdexcept>

#include <lua.hpp>

// Lua raises errors with longjmp, so no function that it calls holds anything with a destructor.

namespace flightsim {
namespace {

// src/services/scripting/luaHost.ts gives the reasons for these.
constexpr size_t kMaxHeapBytes = 16 << 20;
constexpr size_t kMaxStringBytes = 1 << 20;
constexpr int kMaxRefusals = 8;
constexpr size_t kStringOverheadBytes = 64;

} // namespace

void LuaState::open(const std::string &prelude, const Channel &channel) {
  channel_ = &channel;
  lua_ = lua_newstate(allocate, this);
  if (!lua_) throw std::runtime_error("not enough memory");
  luaL_openlibs(lua_);
  check(luaL_loadstring(lua_, prelude.c_str()));
  for (lua_CFunction callback : {clockMs, message, ask}) lua_pushcfunction(lua_, callback);
  check(lua_pcall(lua_, 3, 1, 0));
}

size_t LuaState::call(size_t length, const Channel &channel) {
  channel_ = &channel;
  messageLength_ = std::min(length, channel.mailbox.size());
  refusals_ = 0;
  lua_settop(lua_, 1);
  lua_pushvalue(lua_, 1);
  check(lua_pcall(lua_, 0, 1, 0));
  return takeString(lua_);
}

LuaState::~LuaState() {
  if (lua_) lua_close(lua_);
}

LuaState &LuaState::of(lua_State *lua) {
  void *self = nullptr;
  lua_getallocf(lua, &self);
  return *static_cast<LuaState *>(self);
}

// For a new block, Lua passes the object's type in place of the old size.
void *LuaState::allocate(void *self, void *block, size_t oldSize, size_t size) {
  auto &state = *static_cast<LuaState *>(self);
  const size_t heldBytes = block ? oldSize : 0;
  const bool isString = !block && oldSize == LUA_TSTRING;
  const bool refused = state.refusals_ >= kMaxRefusals ||
      size > kMaxHeapBytes - (state.usedBytes_ - heldBytes) ||
      (isString && size > kMaxStringBytes + kStringOverheadBytes);
  if (size > heldBytes && refused) {
    state.refusals_++;
    return nullptr;
  }
  void *resized = nullptr;
  if (size == 0) {
    std::free(block);
  } else if (!(resized = std::realloc(block, size))) {
    return nullptr;
  }
  state.usedBytes_ = state.usedBytes_ - heldBytes + size;
  return resized;
}

// The thread's own time, which stands still while the system runs something else.
int LuaState::clockMs(lua_State *lua) {
  timespec time{};
  clock_gettime(CLOCK_THREAD_CPUTIME_ID, &time);
  lua_pushnumber(lua, time.tv_sec * 1e3 + time.tv_nsec / 1e6);
  return 1;
}

int LuaState::message(lua_State *lua) {
  auto &state = of(lua);
  lua_pushlstring(lua, state.channel_->mailbox.data(), state.messageLength_);
  return 1;
}

int LuaState::ask(lua_State *lua) {
  auto &state = of(lua);
  state.takeString(lua);
  const auto length = state.channel_->serve();
  const auto mailbox = state.channel_->mailbox;
  if (!length || *length > mailbox.size()) return luaL_error(lua, "the app did not answer");
  lua_pushlstring(lua, mailbox.data(), *length);
  return 1;
}

void LuaState::check(int status) {
  if (status == LUA_OK) return;
  const bool isText = lua_type(lua_, -1) == LUA_TSTRING;
  throw std::runtime_error(isText ? lua_tostring(lua_, -1) : "the interpreter failed");
}

size_t LuaState::takeString(lua_State *lua) {
  size_t length = 0;
  const char *bytes = lua_tolstring(lua, -1, &length);
  length = std::min(length, channel_->mailbox.size());
  std::copy_n(bytes, length, channel_->mailbox.data());
  return length;
}

} // namespace flightsim
