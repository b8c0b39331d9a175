import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import {
  ROOT,
  APP_NAMES,
  appSchemes,
  assertHolds,
  nativeLibraries,
  read,
  shortcutIcons,
  usedInApp,
} from './project.js';

const MAIN = 'android/app/src/main';
// Granted at install, so no line of the app asks for them.
const UNASKED_PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'NFC',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});
const parse = path => parser.parse(read(`${MAIN}/${path}`), true);
const manifest = () => parse('AndroidManifest.xml').manifest[0];
const activity = () => manifest().application[0].activity[0];
const filtersFor = action =>
  activity()['intent-filter'].filter(({ action: [{ name }] }) =>
    name.endsWith(action),
  );

export const androidChecks = {
  'the manifest has the permissions that the code uses, and no others'() {
    const asked = usedInApp(/PERMISSIONS\.ANDROID\.(\w+)/g);
    const declared = manifest()
      ['uses-permission'].filter(permission => permission.node !== 'remove')
      .map(permission => permission.name.replace('android.permission.', ''));
    assert.deepEqual(
      declared.sort(),
      [...asked, ...UNASKED_PERMISSIONS].sort(),
    );
  },

  'NFC is optional, and a card opens the app'() {
    const feature = manifest()['uses-feature'].find(({ name }) =>
      name.endsWith('.nfc'),
    );
    assert.equal(feature.required, 'false');
    assert.equal(filtersFor('TECH_DISCOVERED').length, 1);
    const [{ resource }] = activity()['meta-data'];
    assert.match(read(`${MAIN}/res/${resource.slice(1)}.xml`), /\.IsoDep</);
  },

  'the app scheme and verified request links open the app'() {
    const filters = filtersFor('VIEW');
    const schemes = filters.map(filter => filter.data[0].scheme);
    assertHolds(schemes, appSchemes(), 'the intent filters');
    assert.deepEqual(filters.find(filter => filter.autoVerify)?.data, [
      { scheme: 'https', host: '${linkHost}', pathPrefix: '/r/' },
    ]);
  },

  'every resource is well formed, and each one named exists'() {
    const files = readdirSync(join(ROOT, MAIN, 'res'), { recursive: true });
    const xmlFiles = files.filter(file => file.endsWith('.xml'));
    const inFiles = files.map(file => file.replace(/-.*\//, '/').split('.')[0]);
    const inValues = xmlFiles.flatMap(file =>
      ['string', 'color', 'style'].flatMap(kind =>
        (parse(`res/${file}`).resources?.[0][kind] ?? []).map(
          ({ name }) => `${kind}/${name}`,
        ),
      ),
    );
    const named = ['AndroidManifest.xml', ...xmlFiles.map(f => `res/${f}`)]
      // Names that begin abc_ are AppCompat's.
      .flatMap(
        file => read(`${MAIN}/${file}`).match(/@\w+\/(?!abc_)\w+/g) ?? [],
      )
      .map(reference => reference.slice(1));
    const icons = shortcutIcons().map(icon => `drawable/${icon}`);
    assertHolds([...inFiles, ...inValues], [...named, ...icons], 'res/');
  },

  'the app has the name that its screens use'() {
    const nameIn = folder =>
      parse(`res/${folder}/strings.xml`).resources[0].string.find(
        ({ name }) => name === 'app_name',
      )['#text'];
    assert.deepEqual(
      { en: nameIn('values'), ko: nameIn('values-ko') },
      APP_NAMES,
    );
    assert.equal(manifest().application[0].label, '@string/app_name');
    assert.equal(activity().label, undefined);
  },

  'the root project sets every SDK level that a library reads'() {
    const wanted = nativeLibraries
      .map(name => `node_modules/${name}/android/build.gradle`)
      .map(file => read(existsSync(join(ROOT, file)) ? file : `${file}.kts`))
      .flatMap(
        script => script.match(/(?<=\(["'])(compile|target|min)Sdk\w*/g) ?? [],
      );
    const set = read('android/build.gradle').match(/\w+(?= = )/g);
    assertHolds(set, wanted, 'android/build.gradle');
  },

  'a release is shrunk, kept out of backups, and never signed with the debug key'() {
    const release = read('android/app/build.gradle')
      .split('buildTypes')[1]
      .match(/release \{[^}]*/)[0];
    assert.match(release, /signingConfigs\.release\s+minifyEnabled true/);
    assert.equal(manifest().application[0].allowBackup, 'false');
  },
};
