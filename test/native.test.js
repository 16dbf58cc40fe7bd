// Each mistake here would get past a native build, and show only on a phone.
import {readdirSync, readFileSync} from 'node:fs';
import {basename} from 'node:path';
import app from '../app.json' with {type: 'json'};

const ANDROID_MAIN = 'android/app/src/main';
const KOTLIN_SOURCES = `${ANDROID_MAIN}/java/app/penlight/nurse`;
const ICON_FONTS = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const PNG_COLOUR_TYPE_OFFSET = 25;
const PNG_RGB_WITHOUT_ALPHA = 2;

function read(path) {
  return readFileSync(path, 'utf8');
}

function fileNames(folder, pattern) {
  return readdirSync(folder, {recursive: true})
    .filter((path) => pattern.test(path))
    .map((path) => basename(path))
    .sort();
}

function between(text, start, end) {
  return text.split(start)[1].split(end)[0];
}

function captures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

function filesInBuildPhase(phase) {
  const project = read('ios/Penlight.xcodeproj/project.pbxproj');
  return captures(between(project, `/* Begin PBX${phase}BuildPhase`, '/* End'), /\/\* (.+) in \w+ \*\//g);
}

describe('iOS', () => {
  const infoPlist = read('ios/Penlight/Info.plist');

  test('Xcode compiles every Swift and Objective-C file', () => {
    expect(filesInBuildPhase('Sources')).toEqual(fileNames('ios/Penlight', /\.(swift|mm?)$/));
  });

  test('Xcode copies every font into the app', () => {
    const copied = filesInBuildPhase('Resources').filter((name) => name.endsWith('.ttf'));
    expect(copied).toEqual(fileNames('assets/fonts', /\.ttf$/));
  });

  test('Xcode copies the privacy manifest into the app', () => {
    expect(filesInBuildPhase('Resources')).toContain('PrivacyInfo.xcprivacy');
  });

  test('the text fonts and the icon font are registered', () => {
    const registered = captures(between(infoPlist, '<key>UIAppFonts</key>', '</array>'), /<string>(.+)<\/string>/g);
    const shipped = ['assets/fonts', ICON_FONTS].flatMap((folder) => fileNames(folder, /\.ttf$/));
    expect(registered).toEqual(shipped.sort());
  });

  test('the scene manifest names a scene delegate that exists', () => {
    const [name] = captures(infoPlist, /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g);
    expect(read(`ios/Penlight/${name}.swift`)).toContain(`class ${name}: UIResponder, UIWindowSceneDelegate`);
  });

  test.each(['NSCameraUsageDescription', 'NSFaceIDUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    '%s says why Penlight asks',
    (key) => {
      expect(infoPlist).toMatch(new RegExp(`<key>${key}</key>\\s*<string>Penlight .+</string>`));
    },
  );

  test('the metronome may sound while the phone is locked', () => {
    expect(between(infoPlist, '<key>UIBackgroundModes</key>', '</array>')).toContain('<string>audio</string>');
  });

  test('debug and release builds are both signed with the entitlements', () => {
    const named = captures(read('ios/Penlight.xcodeproj/project.pbxproj'), /CODE_SIGN_ENTITLEMENTS = (.+);/g);
    expect(named).toEqual(['Penlight/Penlight.entitlements', 'Penlight/Penlight.entitlements']);
  });

  test('an alarm may pass through Focus', () => {
    expect(read('ios/Penlight/Penlight.entitlements')).toMatch(/usernotifications\.time-sensitive<\/key>\s*<true\/>/);
  });

  test('the icon has no alpha channel, which the App Store refuses', () => {
    const png = readFileSync('ios/Penlight/Images.xcassets/AppIcon.appiconset/AppIcon.png');
    expect(png[PNG_COLOUR_TYPE_OFFSET]).toBe(PNG_RGB_WITHOUT_ALPHA);
  });
});

describe('Android', () => {
  const manifest = read(`${ANDROID_MAIN}/AndroidManifest.xml`);

  test('backup is off', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test('the manifest applies the extraction rules', () => {
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  });

  test.each(['cloud-backup', 'device-transfer'])('%s leaves out every kind of storage', (route) => {
    const rules = between(read(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`), `<${route}>`, `</${route}>`);
    const excluded = captures(rules, /<exclude domain="(\w+)" path="\." \/>/g);
    expect(excluded).toEqual(['database', 'external', 'file', 'root', 'sharedpref']);
  });

  test('the app registers its own native modules', () => {
    expect(read(`${KOTLIN_SOURCES}/MainApplication.kt`)).toContain('+ PenlightPackage()');
  });

  test('the notification icon is all white, as the status bar needs', () => {
    const colours = captures(read(`${ANDROID_MAIN}/res/drawable/ic_notification.xml`), /Color="(.+)"/g);
    expect(new Set(colours)).toEqual(new Set(['#ffffff']));
  });

  test('the attribution library is left out', () => {
    expect(read('android/build.gradle')).toContain('exclude group: "com.android.installreferrer"');
  });

  test('Gradle packs the folder that holds the fonts', () => {
    expect(read('android/app/build.gradle')).toContain('assets.srcDir "../../assets"');
  });
});

describe.each(['Billing', 'DeviceLock', 'KeepAwake', 'Metronome'])('the %s module', (name) => {
  const kotlin = read(`${KOTLIN_SOURCES}/${name}Module.kt`);
  const swift = read(`ios/Penlight/Penlight${name}.swift`);
  const exported = between(read('ios/Penlight/PenlightModules.m'), `RCT_EXTERN_MODULE(Penlight${name},`, '@end');
  // A selector as its parts: `start:(double)rate` is ['start'].
  const selectors = exported
    .split('RCT_EXTERN_METHOD(')
    .slice(1)
    .map((method) => method.match(/^\w+|\w+(?=:)/g))
    .sort();

  test('is registered on Android under the name that it has on iOS', () => {
    expect(kotlin).toContain(`const val NAME = "Penlight${name}"`);
    expect(read(`${KOTLIN_SOURCES}/PenlightPackage.kt`)).toContain(`${name}Module.NAME to ::${name}Module`);
  });

  test('has the same methods on both phones', () => {
    expect(captures(kotlin, /@ReactMethod\s+fun (\w+)/g)).toEqual(selectors.map(([method]) => method));
  });

  test('exports the selectors that its Swift class implements', () => {
    const implemented = captures(swift, /@objc func (\w+\([^)]*\))/g).map((method) =>
      method.match(/^\w+|(?<=,\s+)\w+(?=:)/g),
    );
    expect(selectors).toEqual(implemented);
  });
});

test('both phones start the component that app.json names', () => {
  expect(read('ios/Penlight/SceneDelegate.swift')).toContain(`withModuleName: "${app.name}"`);
  expect(read(`${KOTLIN_SOURCES}/MainActivity.kt`)).toContain(`getMainComponentName(): String = "${app.name}"`);
});
