#!/usr/bin/env bash
# Installs the last commit outside the checkout, from a tarball and from a git URL, and uses it.
set -euo pipefail
checkout=$(git rev-parse --show-toplevel)
scratch=$(mktemp -d)
trap 'kill $(jobs -p) 2>/dev/null || true; rm -rf "$scratch"' EXIT

npm pack --silent --pack-destination "$scratch" >/dev/null
for source in "$scratch"/*.tgz "git+file://$checkout#$(git rev-parse HEAD)"; do
  cd "$(mktemp -d -p "$scratch")"
  echo '{}' >package.json
  npm install --silent "$source"
  fss=node_modules/.bin/fss

  echo 'print(_VERSION)' >hello.lua
  $fss fly --nm 1 | grep -q '"outcome":"landed"'
  $fss fly --seconds 1 --script hello.lua | grep -q 'Lua 5.4'

  read -r _ address < <(timeout 20 $fss serve --port 0)
  node --input-type=module -e "
    const get = async (path) => (await fetch(new URL(path, '$address'))).text();
    const [, script] = /src=\"([^\"]+)\"/.exec(await get('/fly'));
    if (!(await get(script)).includes('CAT II fog')) throw new Error('The app was not served.');"
  echo "fss flies and serves when installed from $source"
done
