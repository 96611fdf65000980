#!/bin/sh
# An Xcode build phase. A release build needs an https server address, and drops the exception
# that lets a debug build reach the development server over http.
set -eu
[ "$CONFIGURATION" = Release ] || exit 0

if ! grep -Eq "^API_BASE_URL *= *[\"']?https://" "$SRCROOT/../${ENVFILE:-.env}"; then
  echo "error: API_BASE_URL in .env must be an https URL" >&2
  exit 1
fi
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
