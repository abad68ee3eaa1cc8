// The Android project, checked without the Android SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { APP_LINK_SCHEME } from '@throughline/shared';
import { DOMParser } from '@xmldom/xmldom';
import { beforeAll, describe, expect, test } from 'vitest';
import { APP_DIRECTORY, readProjectFile } from './projectFiles';

const MAIN_DIRECTORY = path.join(APP_DIRECTORY, 'android/app/src/main');
const buildScript = readProjectFile('android/app/build.gradle');
const manifest = parseXml(path.join(MAIN_DIRECTORY, 'AndroidManifest.xml'));

function parseXml(file) {
  return new DOMParser().parseFromString(readProjectFile(file), 'text/xml');
}

function getAttributes(parent, tagName, attributeName) {
  return Array.from(parent.getElementsByTagName(tagName))
    .map(element => element.getAttribute(`android:${attributeName}`))
    .filter(Boolean);
}

function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .filter(file => pattern.test(file))
    .map(file => path.join(directory, file));
}

describe('autolinked libraries', () => {
  let libraryDirectories;

  beforeAll(() => {
    const { dependencies } = JSON.parse(
      execFileSync('npx', ['react-native', 'config', '--platform=android'], {
        cwd: APP_DIRECTORY,
        encoding: 'utf8',
      })
    );
    libraryDirectories = Object.fromEntries(
      Object.values(dependencies)
        .filter(({ platforms }) => platforms.android)
        .map(({ name, platforms }) => [name, platforms.android.sourceDir])
    );
  });

  test('are exactly the reviewed ones', () => {
    expect(Object.keys(libraryDirectories).sort()).toEqual([
      '@react-native-async-storage/async-storage',
      '@sayem314/react-native-keep-awake',
      'react-native-gesture-handler',
      'react-native-safe-area-context',
      'react-native-screens',
      'react-native-svg',
      'react-native-tts',
      'react-native-webview',
    ]);
  });

  test('merge with the app into exactly three permissions', () => {
    const manifests = [
      MAIN_DIRECTORY,
      path.join(
        APP_DIRECTORY,
        '../../node_modules/react-native/ReactAndroid/src/main'
      ),
      ...Object.values(libraryDirectories).map(directory =>
        path.join(directory, 'src')
      ),
    ].flatMap(directory => listFiles(directory, /AndroidManifest\w*\.xml$/));

    const permissions = manifests
      .map(parseXml)
      .flatMap(document => [
        ...getAttributes(document, 'uses-permission', 'name'),
        ...getAttributes(document, 'uses-permission-sdk-23', 'name'),
      ]);

    expect(manifests.length).toBeGreaterThan(5);
    expect([...new Set(permissions)].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
    ]);
  });

  test('include the react-native-tts patch', () => {
    const ttsScript = readProjectFile(
      path.join(libraryDirectories['react-native-tts'], 'build.gradle')
    );
    expect(ttsScript).toContain("namespace 'net.no_mad.tts'");
    expect(ttsScript).not.toContain('jcenter');
  });
});

describe('manifest', () => {
  const application = manifest.getElementsByTagName('application')[0];

  test('disables backup', () => {
    expect(application.getAttribute('android:allowBackup')).toBe('false');
  });

  test("leaves cleartext to React Native's build types", () => {
    expect(application.getAttribute('android:usesCleartextTraffic')).toBe(
      '${usesCleartextTraffic}'
    );
  });

  test("opts out of the WebView's metrics and Safe Browsing", () => {
    const values = getAttributes(manifest, 'meta-data', 'value');
    const entries = getAttributes(manifest, 'meta-data', 'name').map(
      (name, index) => [name, values[index]]
    );
    expect(Object.fromEntries(entries)).toEqual({
      'android.webkit.WebView.MetricsOptOut': 'true',
      'android.webkit.WebView.EnableSafeBrowsing': 'false',
    });
  });

  test('can see text-to-speech engines', () => {
    const queries = manifest.getElementsByTagName('queries')[0];
    expect(getAttributes(queries, 'action', 'name')).toContain(
      'android.intent.action.TTS_SERVICE'
    );
  });

  test('opens app links, the app scheme and geo URIs', () => {
    expect(getAttributes(manifest, 'data', 'scheme')).toEqual([
      'https',
      APP_LINK_SCHEME,
      'geo',
    ]);
  });

  test("takes the app link's host from app.json", () => {
    expect(getAttributes(manifest, 'data', 'host')).toEqual(['${serverHost}']);
    expect(buildScript).toContain(
      'manifestPlaceholders["serverHost"] = serverUrl.host'
    );
  });

  test('keeps the activity, and so the WebView, through a rotation', () => {
    const [configChanges] = getAttributes(
      manifest,
      'activity',
      'configChanges'
    );
    expect(configChanges.split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize', 'uiMode'])
    );
  });
});

test('every referenced resource is defined', () => {
  const files = listFiles(MAIN_DIRECTORY, /\.xml$/);
  const definedResources = files.flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    if (type !== 'values') return `@${type}/${path.basename(file, '.xml')}`;
    return Array.from(parseXml(file).documentElement.children).map(
      element => `@${element.tagName}/${element.getAttribute('name')}`
    );
  });
  const references = files
    .flatMap(file => readProjectFile(file).match(/@[a-z]+\/\w+/g) ?? [])
    // These come from AppCompat.
    .filter(reference => !reference.includes('/abc_'));

  expect(definedResources).toEqual(expect.arrayContaining(references));
});

test('every path in the Gradle scripts exists', () => {
  const paths = ['android/settings.gradle', 'android/app/build.gradle'].flatMap(
    script =>
      [...readProjectFile(script).matchAll(/"(\.\.\/[^"]+)"/g)].map(
        ([, relativePath]) =>
          path.join(APP_DIRECTORY, path.dirname(script), relativePath)
      )
  );
  expect(paths.length).toBeGreaterThan(5);
  expect(paths.filter(file => !existsSync(file))).toEqual([]);
});

test('the activity starts the component that index.js registers', () => {
  const { name } = JSON.parse(readProjectFile('app.json'));
  expect(
    readProjectFile(`${MAIN_DIRECTORY}/java/app/throughline/MainActivity.kt`)
  ).toContain(`getMainComponentName(): String = "${name}"`);
});
