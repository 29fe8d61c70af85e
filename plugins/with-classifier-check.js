const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const REMEDY = 'Run `npm run download:classifier`.';

function assertClassifierDigest(projectRoot) {
  const modelDirectory = path.join(projectRoot, 'assets/models');
  const modelPath = path.join(modelDirectory, 'efficientnet-lite2.tflite');
  if (!fs.existsSync(modelPath)) {
    throw new Error(`The classifier ${modelPath} is missing. ${REMEDY}`);
  }
  const { sha256: expectedDigest } = JSON.parse(
    fs.readFileSync(path.join(modelDirectory, 'classifier.json'), 'utf8'),
  );
  const actualDigest = createHash('sha256').update(fs.readFileSync(modelPath)).digest('hex');
  if (actualDigest !== expectedDigest) {
    throw new Error(
      `The classifier ${modelPath} has SHA-256 ${actualDigest}, expected ${expectedDigest}. ${REMEDY}`,
    );
  }
}

/**
 * Fails prebuild unless the classifier is its publisher's file. Dangerous mods run only at
 * prebuild, so `expo start`, `expo export` and `expo config` work without the file.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withClassifierCheck(config) {
  const checkClassifier = (modConfig) => {
    assertClassifierDigest(modConfig.modRequest.projectRoot);
    return modConfig;
  };
  config = withDangerousMod(config, ['ios', checkClassifier]);
  return withDangerousMod(config, ['android', checkClassifier]);
};
