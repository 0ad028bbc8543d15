import { copyProject } from './prebuild';

const MAPS_KEYS = {
  GOOGLE_MAPS_API_KEY_ANDROID: 'android-maps-key',
  GOOGLE_MAPS_API_KEY_IOS: 'ios-maps-key',
};
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/Standbook/Info.plist';

jest.setTimeout(180_000);

function findAll(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

describe('prebuild without Firebase', () => {
  const project = copyProject(MAPS_KEYS);
  beforeAll(() => project.runPrebuild('all'));
  afterAll(() => project.remove());

  it.each([
    [ANDROID_MANIFEST, 'geo.API_KEY" android:value="android-maps-key"'],
    ['ios/Standbook/AppDelegate.swift', 'provideAPIKey("ios-maps-key")'],
    ['ios/Podfile', "pod 'react-native-maps/Google'"],
  ])('configures Google Maps in %s', (name, expected) => {
    expect(project.readFile(name)).toContain(expected);
  });

  it.each([
    'android/app/build.gradle',
    'ios/Standbook.xcodeproj/project.pbxproj',
  ])('sets the application id in %s', (name) => {
    expect(project.readFile(name)).toContain('app.standbook.mobile');
  });

  it.each([
    [ANDROID_MANIFEST, '<data android:scheme="standbook"/>'],
    [INFO_PLIST, '<string>standbook</string>'],
  ])('registers the link scheme in %s', (name, expected) => {
    expect(project.readFile(name)).toContain(expected);
  });

  it.each([
    [
      'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml',
      '<monochrome',
    ],
    [
      'android/app/src/main/res/values/colors.xml',
      '"splashscreen_background">#1f5c3a',
    ],
    [
      'ios/Standbook/Images.xcassets/AppIcon.appiconset/Contents.json',
      'App-Icon-1024',
    ],
    ['ios/Standbook/SplashScreen.storyboard', 'SplashScreenLogo'],
  ])('writes the icon or splash screen to %s', (name, expected) => {
    expect(project.readFile(name)).toContain(expected);
  });

  it('declares only the Android permissions that the app uses', () => {
    const permissions = findAll(
      project.readFile(ANDROID_MANIFEST),
      /android\.permission\.(\w+)"(?! tools:node="remove")/g,
    );

    // CAMERA is merged in later, from the manifest of expo-image-picker.
    expect(permissions).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('declares only the iOS permissions that the app uses', () => {
    const permissions = findAll(
      project.readFile(INFO_PLIST),
      /NS(\w+)UsageDescription/g,
    );

    // expo-dev-client removes LocalNetwork from release builds.
    expect(permissions).toEqual([
      'Camera',
      'LocalNetwork',
      'LocationWhenInUse',
      'PhotoLibrary',
      'PhotoLibraryAdd',
    ]);
  });

  it('translates the iOS permission texts into German', () => {
    const texts = project.readFile(
      'ios/Standbook/Supporting/de.lproj/InfoPlist.strings',
    );

    expect(findAll(texts, /NS(\w+)UsageDescription/g)).toHaveLength(4);
    expect(texts).toContain('Ihre Position auf der Karte');
  });

  it('links no Firebase module', () => {
    const moduleNames = project.listLinkedModules();

    expect(moduleNames).toContain('react-native-maps');
    expect(moduleNames.filter((name) => name.includes('firebase'))).toEqual([]);
  });
});

describe('prebuild with Firebase', () => {
  const project = copyProject({
    ...MAPS_KEYS,
    GOOGLE_SERVICES_JSON: './firebase.android.json',
    GOOGLE_SERVICES_PLIST: './firebase.ios.plist',
  });
  beforeAll(() => {
    project.writeFile('firebase.android.json', '{"project_id":"test-project"}');
    project.writeFile(
      'firebase.ios.plist',
      '<plist version="1.0"><dict><key>PROJECT_ID</key><string>test-project</string></dict></plist>',
    );
    project.runPrebuild('all');
  });
  afterAll(() => project.remove());

  it.each([
    ['android/app/google-services.json', 'test-project'],
    ['android/app/build.gradle', 'com.google.firebase.crashlytics'],
    ['ios/Standbook/GoogleService-Info.plist', 'test-project'],
    ['ios/Standbook/AppDelegate.swift', 'FirebaseApp.configure()'],
    ['ios/Podfile', '$RNFirebaseDisableSPM = true'],
    ['ios/Podfile.properties.json', '"ios.useFrameworks": "static"'],
    ['ios/Podfile.properties.json', 'RNFBCrashlytics'],
  ])('writes to %s: %s', (name, expected) => {
    expect(project.readFile(name)).toContain(expected);
  });

  it('links Crashlytics', () => {
    expect(project.listLinkedModules()).toContain(
      '@react-native-firebase/crashlytics',
    );
  });
});

describe('prebuild without a Maps key', () => {
  const project = copyProject({});
  afterAll(() => project.remove());

  it('fails and names the variable', () => {
    expect(() => project.runPrebuild('android')).toThrow(
      'GOOGLE_MAPS_API_KEY_ANDROID must be set to build for android.',
    );
  });
});

describe('a release bundle without the address of the server', () => {
  const project = copyProject({ NODE_ENV: 'production' });
  afterAll(() => project.remove());

  it('fails at build time and names the variable', () => {
    expect(() => project.runExport()).toThrow(
      'EXPO_PUBLIC_API_URL must be set for a release build.',
    );
  });
});
