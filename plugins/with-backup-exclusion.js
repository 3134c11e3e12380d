const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_SOURCE = `    do {
      var documentsDirectory = URL.documentsDirectory
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot set isExcludedFromBackup on the Documents directory: %@", error.localizedDescription)
    }`;

/** Excludes the iOS Documents directory, which holds the database, from backups at each launch. */
module.exports = function withBackupExclusion(config) {
    return withAppDelegate(config, (delegateConfig) => {
        delegateConfig.modResults.contents = CodeGenerator.mergeContents({
            src: delegateConfig.modResults.contents,
            newSrc: EXCLUSION_SOURCE,
            tag: 'backup-exclusion',
            anchor: /let delegate = ReactNativeDelegate\(\)/,
            offset: 0,
            comment: '//',
        }).contents;
        return delegateConfig;
    });
};
