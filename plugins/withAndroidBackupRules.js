const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

// The newest commits are in the WAL file until SQLite checkpoints it.
const INCLUDES = `
  <include domain="file" path="SQLite/studbook.db" />
  <include domain="file" path="SQLite/studbook.db-wal" />
`;

const RULES_BY_FILE_NAME = {
  // Android 11 and earlier.
  'backup_rules.xml': `<full-backup-content>${INCLUDES}</full-backup-content>`,
  // Android 12 and later.
  'data_extraction_rules.xml': `<data-extraction-rules>
<cloud-backup>${INCLUDES}</cloud-backup>
<device-transfer>${INCLUDES}</device-transfer>
</data-extraction-rules>`,
};

async function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const [fileName, rules] of Object.entries(RULES_BY_FILE_NAME)) {
    await writeFile(path.join(directory, fileName), `${rules}\n`);
  }
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/**
 * Limits Android's backup to the user's records. Android backs up nothing of an app whose files
 * exceed 25 MB, which the catalog cache alone does.
 */
module.exports = function withAndroidBackupRules(config) {
  const configWithFiles = withDangerousMod(config, ['android', writeRuleFiles]);
  return withAndroidManifest(configWithFiles, referenceRuleFiles);
};
