const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Android stops backing up an app whose data exceeds 25 MB, and restore points double it.
// The "file" domain is the documents directory. Every other domain, "database" included, stays in.
const EXCLUDE_DOCUMENTS = '<exclude domain="file" path="." />';

const RULE_RESOURCES = [
  // Android 11 and earlier.
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${EXCLUDE_DOCUMENTS}</full-backup-content>`,
  },
  // Android 12 and later.
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_DOCUMENTS}</cloud-backup>
  <device-transfer>${EXCLUDE_DOCUMENTS}</device-transfer>
</data-extraction-rules>`,
  },
];

async function writeRuleResources(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(directory, { recursive: true });
  for (const { name, xml } of RULE_RESOURCES) {
    await fs.writeFile(path.join(directory, `${name}.xml`), `${xml}\n`);
  }
  return config;
}

function setManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RULE_RESOURCES) application.$[attribute] = `@xml/${name}`;
  return config;
}

module.exports = function withBackupRules(appConfig) {
  const config = withDangerousMod(appConfig, ['android', writeRuleResources]);
  return withAndroidManifest(config, setManifestAttributes);
};
