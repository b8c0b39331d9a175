import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'plist';
import { AIDS, CONFIG_AID } from '../../core/card/cardTypes.js';
import {
  APP_NAMES,
  ROOT,
  appSchemes,
  assertHolds,
  assertNone,
  packageJson,
  read,
  shortcutIcons,
  usedInApp,
} from './project.js';

const APP = 'ios/TransitCard';
const NFC = 'com.apple.developer.nfc.readersession';

const info = () => parse(read(`${APP}/Info.plist`));
const infoIn = language =>
  parse(`{${read(`${APP}/${language}.lproj/InfoPlist.strings`)}}`);
const entitlements = () => parse(read(`${APP}/TransitCard.entitlements`));
const projectText = () => read(`${APP}.xcodeproj/project.pbxproj`);
const projectObjects = () => parse(projectText()).objects;
const titleCase = word => word[0] + word.slice(1).toLowerCase();

export const iosChecks = {
  'Info.plist lists every application id that the reader selects'() {
    const listed = info()[`${NFC}.iso7816.select-identifiers`];
    assertHolds(listed, Object.values(AIDS), 'Info.plist');
    // iOS selects the first that the card has, and every national card has this one.
    assert.equal(listed[0], CONFIG_AID);
    assert.deepEqual(entitlements()[`${NFC}.formats`], ['TAG']);
  },

  'each permission is compiled in, and explained in both languages'() {
    const permissions = usedInApp(/PERMISSIONS\.IOS\.(\w+)/g).map(titleCase);
    const setup = read('ios/Podfile').match(/^setup_permissions.*/m)[0];
    assertHolds(setup, permissions, 'the Podfile');

    const keys = permissions.map(name => `NS${name}UsageDescription`);
    keys.push('NFCReaderUsageDescription', 'NSFaceIDUsageDescription');
    assertHolds(Object.keys(info()), keys, 'Info.plist');
    for (const language of info().CFBundleLocalizations) {
      assertHolds(Object.keys(infoIn(language)), keys, `${language}.lproj`);
    }
  },

  'the app has the name that its screens use'() {
    assert.equal(info().CFBundleDisplayName, APP_NAMES.en);
    for (const [language, name] of Object.entries(APP_NAMES)) {
      assert.equal(infoIn(language).CFBundleDisplayName, name);
    }
  },

  'a compiled scene delegate starts the app, and passes on links and the shortcut'() {
    const [scene] =
      info().UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const file = `${scene.UISceneDelegateClassName.split('.')[1]}.swift`;
    const objects = projectObjects();
    const compiled = Object.values(objects)
      .find(({ isa }) => isa === 'PBXSourcesBuildPhase')
      .files.map(id => objects[objects[id].fileRef].name);
    assertHolds(compiled, [file], 'the compiled sources');
    const coldStart = ['.urlContexts', '.userActivities', '.shortcutItem'];
    const warmStart = [
      'openURLContexts',
      'continue userActivity',
      'performActionFor',
    ];
    assertHolds(
      read(`${APP}/${file}`),
      ['UIWindow(windowScene:', 'startReactNative', ...coldStart, ...warmStart],
      file,
    );
  },

  'the Podfile builds React from source, and raises the resource bundles’ target'() {
    const podfile = read('ios/Podfile');
    assert.match(podfile, /^ENV\['RCT_USE_PREBUILT_RNCORE'\] = '0'$/m);
    assert.match(
      podfile,
      /resource_bundle_targets.*\n.*IPHONEOS_DEPLOYMENT_TARGET/,
    );
  },

  'the app scheme and request links open the app'() {
    const schemes = info().CFBundleURLTypes.flatMap(t => t.CFBundleURLSchemes);
    assertHolds(schemes, appSchemes(), 'Info.plist');
    assert.deepEqual(entitlements()['com.apple.developer.associated-domains'], [
      'applinks:$(TRANSIT_LINK_HOST)',
    ]);
  },

  'the icon font and the shortcut icon are in the app'() {
    const fonts = usedInApp(/(@react-native-vector-icons\/[\w-]+)/g).flatMap(
      name => readdirSync(join(ROOT, 'node_modules', name, 'fonts')),
    );
    assertHolds(info().UIAppFonts, fonts, 'UIAppFonts');
    assertHolds(
      readdirSync(join(ROOT, APP, 'Images.xcassets')),
      shortcutIcons().map(icon => `${icon}.imageset`),
      'the asset catalogue',
    );
  },

  'the Xcode project refers only to objects and files that exist'() {
    const objects = projectObjects();
    const ids = projectText().match(/\b[0-9A-F]{24}\b/g);
    assertHolds(Object.keys(objects), ids, 'project.pbxproj');
    const absent = Object.values(objects)
      .filter(({ path }) => path?.startsWith('TransitCard/'))
      .filter(({ path }) => !existsSync(join(ROOT, 'ios', path)));
    assertNone(
      absent.map(({ path }) => path),
      'No such file',
    );
  },

  "both configurations have the entitlements and package.json's version"() {
    const settings = Object.values(projectObjects())
      .map(object => object.buildSettings)
      .filter(candidate => candidate?.INFOPLIST_FILE)
      .map(each => [each.CODE_SIGN_ENTITLEMENTS, each.MARKETING_VERSION]);
    const wanted = [
      'TransitCard/TransitCard.entitlements',
      packageJson.version,
    ];
    assert.deepEqual(settings, [wanted, wanted]);
  },
};
