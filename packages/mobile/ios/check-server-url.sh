#!/bin/sh
# Fails the Xcode build if SERVER_HOST is stale, or if a release has no HTTPS.
APP_CONFIG="$SRCROOT/../app.json"

if ! grep -qi "://$SERVER_HOST[:/\"]" "$APP_CONFIG"; then
  echo "error: serverUrl in app.json must have the host SERVER_HOST=$SERVER_HOST; run pod install" >&2
  exit 1
fi

if [ "$CONFIGURATION" = Release ] && ! grep -qi "https://$SERVER_HOST" "$APP_CONFIG"; then
  echo "error: serverUrl in app.json must start with https:// in a release build" >&2
  exit 1
fi
