#!/usr/bin/env bash
# Checks the syntax and format of every Swift file. Both tools also parse inactive `#if` blocks,
# and neither resolves an import, so this needs no Apple SDK.
set -euo pipefail
cd "$(dirname "$0")/.."

list_swift_files() {
  find ios \( -name Pods -o -name build -o -name .build -o -name DerivedData \) -prune \
    -o -name '*.swift' -print0
}

# One file per call, because the files belong to different modules.
list_swift_files | xargs -0 -n 1 -P 4 swiftc -parse
list_swift_files | xargs -0 swift format lint --strict --parallel
