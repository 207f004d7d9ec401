import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

/** One `include` leaves everything else out. The `file` domain is the app's document directory. */
const SNAPSHOT_ONLY = { include: { $: { domain: 'file', path: 'sync-snapshot.json' } } };

const RULE_FILES = {
  // Android 11 and earlier.
  backup_rules: { 'full-backup-content': SNAPSHOT_ONLY },
  // Android 12 and later, where a section that is left out takes everything.
  data_extraction_rules: {
    'data-extraction-rules': { 'cloud-backup': SNAPSHOT_ONLY, 'device-transfer': SNAPSHOT_ONLY },
  },
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      for (const [name, xml] of Object.entries(RULE_FILES)) {
        await XML.writeXMLAsync({ path: path.join(resources, 'xml', `${name}.xml`), xml });
      }
      return mod;
    },
  ]);

/** Limits Android's backup to the sync snapshot, so that recordings never leave the device. */
const withSnapshotBackup: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

export default withSnapshotBackup;
