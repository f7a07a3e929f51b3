#!/bin/sh
# An Xcode build phase. Adds to the built Info.plist what depends on .env or on the configuration.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
env_file="$SRCROOT/../.env"

maps_api_key=""
if [ -f "$env_file" ]; then
  maps_api_key=$(sed -n 's/^GOOGLE_MAPS_IOS_KEY=//p' "$env_file" | tr -d '[:space:]')
fi
# The Maps SDK crashes on an empty key, but only draws a blank map for an invalid one.
plutil -replace GMSApiKey -string "${maps_api_key:-unset}" "$info_plist"

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription \
    -string "A debug build connects to Metro and the Firebase emulators." "$info_plist"
fi
