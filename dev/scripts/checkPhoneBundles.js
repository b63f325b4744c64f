const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

// Reads the source maps that `npm run build:phones` writes.
for (const platform of ['android', 'ios']) {
  const bundleDirectory = path.resolve(__dirname, '../../dist/_expo/static/js', platform);
  const mapFileName = fs.readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(fs.readFileSync(path.join(bundleDirectory, mapFileName), 'utf8'));

  assert(
    sources.includes('/src/services/device/index.js'),
    `The ${platform} bundle lacks the device services.`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|bench|site)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or site/`);
}
