#!/bin/sh
# Runs under React Native's with-environment.sh, which sets NODE_BINARY.
set -e

if [ "$CONFIGURATION" = Release ]; then
  cd "$SRCROOT/.."
  "$NODE_BINARY" --import tsx scripts/checkReleaseSettings.ts APPLE_TEAM_ID LINK_HOST
fi
