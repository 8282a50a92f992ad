const { cpSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The browser fetches these files by URL, so they are served from /vendor instead of being bundled.
const VENDOR_FILES = ['maplibre-gl/dist/maplibre-gl-worker.mjs', 'maplibre-gl/dist/maplibre-gl-shared.mjs'];

for (const file of VENDOR_FILES) {
  cpSync(require.resolve(file), path.join(__dirname, 'public/vendor', path.basename(file)));
}

module.exports = getDefaultConfig(__dirname);
