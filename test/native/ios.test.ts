// The iOS project, checked without Xcode.
import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { APP_LINK_SCHEME } from '@throughline/shared';
import plist from 'plist';
import { resolveConfig } from 'vite';
import { describe, expect, onTestFinished, test } from 'vitest';
import xcode from 'xcode';
import { APP_DIRECTORY, listFontFiles, readProjectFile } from './projectFiles';

const IOS_DIRECTORY = path.join(APP_DIRECTORY, 'ios');

/** Applies Xcode's preprocessor for a release build. */
function readReleaseInfo() {
  const source = readProjectFile('ios/Throughline/Info.plist');
  return plist.parse(source.replace(/^#if DEBUG$[^]*?^#endif$/gm, ''));
}

describe('Info.plist', () => {
  const info = readReleaseInfo();

  test('explains when-in-use location, and asks for nothing else', () => {
    const usageKeys = Object.keys(info).filter(key =>
      key.endsWith('UsageDescription')
    );
    expect(usageKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
    expect(info.NSLocationWhenInUseUsageDescription).toMatch(
      /^Throughline uses your location/
    );
    expect(info).not.toHaveProperty('UIBackgroundModes');
  });

  test("binds the WebView to the server's host", () => {
    expect(info.WKAppBoundDomains).toEqual(['$(SERVER_HOST)']);
  });

  test('refuses cleartext in a release', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
    });
  });

  test('lists every bundled font', () => {
    expect(info.UIAppFonts.toSorted()).toEqual(listFontFiles());
  });

  test('registers the app scheme', () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
      APP_LINK_SCHEME,
    ]);
  });

  test('supports portrait and both landscapes', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  test('has the display name, the launch screen and a status bar that the app styles', () => {
    expect(info).toMatchObject({
      CFBundleDisplayName: 'Throughline',
      UILaunchStoryboardName: 'LaunchScreen',
      UIViewControllerBasedStatusBarAppearance: false,
    });
  });
});

test("universal links use the server's host", () => {
  const entitlements = plist.parse(
    readProjectFile('ios/Throughline/Throughline.entitlements')
  );
  expect(entitlements).toEqual({
    'com.apple.developer.associated-domains': ['applinks:$(SERVER_HOST)'],
  });
});

describe('Xcode project', () => {
  const project = xcode
    .project(path.join(IOS_DIRECTORY, 'Throughline.xcodeproj/project.pbxproj'))
    .parseSync();
  const target = project.getFirstTarget().uuid;
  const listPhaseFiles = phase =>
    phase.files.map(({ comment }) => comment.split(' in ')[0]);

  test('copies every font into the app', () => {
    const fontGroup = project.pbxGroupByName('Fonts');
    expect(
      existsSync(path.join(IOS_DIRECTORY, fontGroup.path, 'Inter-Regular.ttf'))
    ).toBe(true);
    expect(listPhaseFiles(project.pbxResourcesBuildPhaseObj(target))).toEqual(
      expect.arrayContaining(listFontFiles())
    );
  });

  test('compiles both delegates', () => {
    expect(listPhaseFiles(project.pbxSourcesBuildPhaseObj(target))).toEqual([
      'AppDelegate.swift',
      'SceneDelegate.swift',
    ]);
  });

  test.each(['Debug', 'Release'])(
    'a %s build needs the oldest iOS that the map page is compiled for',
    async configuration => {
      const { build } = await resolveConfig({ configFile: false }, 'build');
      const version = project.getBuildProperty(
        'IPHONEOS_DEPLOYMENT_TARGET',
        configuration
      );
      expect(build.target).toContain(`ios${version}`);
    }
  );

  test('preprocesses Info.plist without DEBUG in a release', () => {
    expect(project.getBuildProperty('INFOPLIST_PREPROCESS', 'Release')).toBe(
      'YES'
    );
    expect(
      project.getBuildProperty('INFOPLIST_PREPROCESSOR_DEFINITIONS', 'Release')
    ).toBeUndefined();
  });
});

describe('check-server-url.sh', () => {
  function runCheck(serverUrl, variables) {
    const directory = mkdtempSync(path.join(tmpdir(), 'throughline-ios-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    mkdirSync(path.join(directory, 'ios'));
    writeFileSync(
      path.join(directory, 'app.json'),
      JSON.stringify({ serverUrl })
    );
    return spawnSync('sh', [path.join(IOS_DIRECTORY, 'check-server-url.sh')], {
      env: {
        ...process.env,
        SRCROOT: path.join(directory, 'ios'),
        ...variables,
      },
      encoding: 'utf8',
    });
  }

  test('accepts an HTTPS release', () => {
    const { status } = runCheck('https://maps.example.com', {
      CONFIGURATION: 'Release',
      SERVER_HOST: 'maps.example.com',
    });
    expect(status).toBe(0);
  });

  test('refuses a cleartext release', () => {
    const result = runCheck('http://localhost:3000', {
      CONFIGURATION: 'Release',
      SERVER_HOST: 'localhost',
    });
    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('must start with https://'),
    });
  });

  test('refuses a host from before app.json changed', () => {
    const result = runCheck('https://maps.example.com', {
      CONFIGURATION: 'Debug',
      SERVER_HOST: 'localhost',
    });
    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('run pod install'),
    });
  });
});

test('the react-native-tts patch removes the BOOL pointer parameters', () => {
  const source = readProjectFile(
    '../../node_modules/react-native-tts/ios/TextToSpeech/TextToSpeech.m'
  );
  expect(source).not.toContain('BOOL *');
});
