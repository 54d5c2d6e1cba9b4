#!/bin/bash
# Embeds the JavaScript bundle. Xcode runs this through React Native's with-environment.sh.
set -e

if [[ "$CONFIGURATION" = Debug ]]; then
  export SKIP_BUNDLING=1
fi

export PROJECT_ROOT="$(dirname "$PROJECT_DIR")"
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export BUNDLE_COMMAND=export:embed
export CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
