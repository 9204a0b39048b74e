#!/bin/sh
# Xcode runs this first. It stops a release that would be broken on a phone.
[ "$CONFIGURATION" = Debug ] && exit 0

fail() {
  echo "error: $1 See docs/phones.md." >&2
  exit 1
}

printf '%s\n' "$EVENWAY_SERVER_URL" | grep -Eqx 'https://[^[:space:]/?#]+(/[^[:space:]?#]*)?' ||
  fail "Set EVENWAY_SERVER_URL to the server's https:// address."

[ -n "$DEVELOPMENT_TEAM" ] || [ "$PLATFORM_NAME" = iphonesimulator ] ||
  fail "Set EVENWAY_APPLE_TEAM to sign a release."

grep -q pausesLocationUpdatesAutomatically \
  "$SRCROOT/../../node_modules/@react-native-community/geolocation/ios/RNCGeolocation.mm" ||
  fail "Run pod install again: reinstalling the npm packages undid its location patch."
