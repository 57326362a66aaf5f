#!/usr/bin/env bash
# Builds the phone's Lua module on Linux, and runs the sandbox's cases and the examples through it.
# Needs Debian's g++, pkg-config, liblua5.4-dev and libjavascriptcoregtk-4.1-dev.
set -euo pipefail
cd "$(dirname "$0")/../.."
node tools/ensure-installed.mjs

out=.cache/native
common=node_modules/react-native/ReactCommon
jsc=node_modules/@react-native-community/javascriptcore/common
libraries=(lua5.4 javascriptcoregtk-4.1)
mkdir -p $out

flags=(-std=c++20 -DNDEBUG -Icpp/test -I$jsc $(pkg-config --cflags "${libraries[@]}"))
for folder in . jsi callinvoker react/bridging react/debug react/nativemodule/core; do
  flags+=(-isystem $common/$folder)
done

objects=()
compile() {
  local source=$1 object=$out/$(basename "$1").o
  shift
  g++ "${flags[@]}" "$@" -c "$source" -o "$object"
  objects+=("$object")
}
for source in cpp/LuaState.cpp cpp/NativeLua.cpp cpp/test/main.cpp; do
  compile $source -O1 -Wall -Wextra -Werror
done
for source in $jsc/JSCRuntime.cpp $common/jsi/jsi/jsi.cpp $common/react/bridging/LongLivedObject.cpp \
  $common/react/nativemodule/core/ReactCommon/TurboModule.cpp; do
  compile $source -w
done
g++ "${objects[@]}" $(pkg-config --libs "${libraries[@]}") -o $out/host

npx vite build --config cpp/test/vite.config.mts --logLevel error
$out/host $out/cases.iife.js
