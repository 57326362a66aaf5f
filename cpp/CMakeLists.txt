# The Lua TurboModule for Android. Add it after ReactNative-application.cmake, which defines the
# `jsi` and `reactnative` targets.
cmake_minimum_required(VERSION 3.18)
project(flightsim_lua C CXX)

# The reference interpreter, unmodified. Lua.podspec fetches the same release for iOS.
include(FetchContent)
FetchContent_Declare(lua
  URL https://www.lua.org/ftp/lua-5.4.8.tar.gz
  URL_HASH SHA256=4f18ddae154e793e46eeab727c59ef1c0c0c2b744e7b94219710d76f530629ae)
FetchContent_MakeAvailable(lua)

file(GLOB LUA_SOURCES ${lua_SOURCE_DIR}/src/*.c)
list(FILTER LUA_SOURCES EXCLUDE REGEX "/luac?\\.c$")
add_library(lua STATIC ${LUA_SOURCES})
target_include_directories(lua PUBLIC ${lua_SOURCE_DIR}/src)
# Scripts have the same time limit in a debug build.
target_compile_options(lua PRIVATE -O2)

add_library(flightsim_lua STATIC LuaState.cpp NativeLua.cpp)
target_include_directories(flightsim_lua PUBLIC ${CMAKE_CURRENT_SOURCE_DIR})
target_compile_reactnative_options(flightsim_lua PRIVATE)
target_link_libraries(flightsim_lua PRIVATE lua jsi reactnative common_flags)

set_target_properties(lua flightsim_lua PROPERTIES POSITION_INDEPENDENT_CODE ON)
