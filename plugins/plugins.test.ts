import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import withAndroidBackupDisabled from '@/plugins/with-android-backup-disabled';
import withAndroidTabletRotation from '@/plugins/with-android-tablet-rotation';
import withClassifierCheck from '@/plugins/with-classifier-check';

let projectRoot;

beforeEach(() => {
  projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'sayfari-plugins-'));
});

afterEach(() => fs.rmSync(projectRoot, { recursive: true }));

/** Runs one mod of `plugin` as prebuild does, and resolves with its result. */
async function runMod(plugin, platform, modName, modResults = null) {
  const config = plugin({ name: 'Sayfari', slug: 'sayfari' });
  const modRequest = { projectRoot, platformProjectRoot: path.join(projectRoot, platform) };
  const result = await config.mods[platform][modName]({ ...config, modRequest, modResults });
  return result.modResults;
}

describe.each(['ios', 'android'])('withClassifierCheck on %s', (platform) => {
  const ABC_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
  const runCheck = () => runMod(withClassifierCheck, platform, 'dangerous');

  function writeModelFile(fileName, contents) {
    fs.mkdirSync(path.join(projectRoot, 'assets/models'), { recursive: true });
    fs.writeFileSync(path.join(projectRoot, 'assets/models', fileName), contents);
  }

  beforeEach(() => writeModelFile('classifier.json', JSON.stringify({ sha256: ABC_SHA256 })));

  test('accepts the file with the expected digest', async () => {
    writeModelFile('efficientnet-lite2.tflite', 'abc');

    await expect(runCheck()).resolves.toBeNull();
  });

  test('rejects another file', async () => {
    writeModelFile('efficientnet-lite2.tflite', 'abd');

    await expect(runCheck()).rejects.toThrow(`expected ${ABC_SHA256}`);
  });

  test('rejects a missing file and names the command that downloads it', async () => {
    await expect(runCheck()).rejects.toThrow('is missing. Run `npm run download:classifier`.');
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  'withAndroidBackupDisabled excludes every domain from %s',
  async (section) => {
    await runMod(withAndroidBackupDisabled, 'android', 'dangerous');

    const rules = await XML.readXMLAsync({
      path: path.join(projectRoot, 'android/app/src/main/res/xml/data_extraction_rules.xml'),
    });

    const exclusions = rules['data-extraction-rules'][section][0].exclude;
    expect(exclusions.map(({ $ }) => `${$.domain}:${$.path}`)).toEqual([
      'root:.',
      'file:.',
      'database:.',
      'sharedpref:.',
      'external:.',
    ]);
  },
);

describe('withAndroidTabletRotation', () => {
  const ON_CREATE =
    'override fun onCreate(savedInstanceState: Bundle?) {\n  super.onCreate(null)\n}';

  async function applyPlugin(contents) {
    return (await runMod(withAndroidTabletRotation, 'android', 'mainActivity', { contents }))
      .contents;
  }

  test('unlocks the rotation from a smallest width of 600 dp', async () => {
    expect(await applyPlugin(ON_CREATE)).toMatch(
      /super\.onCreate.*smallestScreenWidthDp >= 600.*SCREEN_ORIENTATION_FULL_USER/s,
    );
  });

  test('changes nothing on a second prebuild', async () => {
    const contents = await applyPlugin(ON_CREATE);

    expect(await applyPlugin(contents)).toBe(contents);
  });
});
