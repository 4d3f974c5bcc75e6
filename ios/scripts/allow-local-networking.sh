#!/bin/sh
# Lets a Debug build reach Metro and the Firebase emulators over plain HTTP.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  /usr/libexec/PlistBuddy \
    -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking true" \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
