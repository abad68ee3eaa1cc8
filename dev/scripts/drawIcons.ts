// `npm run icons`: writes the icon in the formats of Android, iOS and the web.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  ICON_BACKGROUND_SHAPES,
  ICON_CANVAS_SIZE,
  ICON_FOREGROUND_SHAPES,
  ICON_SHAPES,
  ICON_VISIBLE_AREA,
  type IconShape,
} from '../../packages/mobile/src/theme/appIcon';
import { launchBrowser } from '../../test/support/browser';

const PACKAGES = path.resolve(import.meta.dirname, '../../packages');
const DRAWABLES = `${PACKAGES}/mobile/android/app/src/main/res/drawable`;
const IOS_ASSETS = `${PACKAGES}/mobile/ios/Throughline/Images.xcassets`;
const GENERATED_NOTE = '<!-- Written by npm run icons. -->';

const { offset, size, cornerRadius } = ICON_VISIBLE_AREA;

/** The outline of the visible area. */
function formatOutline(radius: number): string {
  const side = size - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${offset + radius} ${offset}h${side}${arc} ${radius} ${radius}` +
    `v${side}${arc} ${-radius} ${radius}h${-side}${arc} ${-radius} ${-radius}` +
    `v${-side}${arc} ${radius} ${-radius}Z`
  );
}

function formatSvg(radius: number): string {
  const paths = ICON_SHAPES.map(
    ({ d, fill, stroke = 'none', strokeWidth = 0 }) =>
      `    <path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`
  );
  return `${GENERATED_NOTE}
<svg xmlns="http://www.w3.org/2000/svg" viewBox="${offset} ${offset} ${size} ${size}">
  <clipPath id="outline"><path d="${formatOutline(radius)}"/></clipPath>
  <g clip-path="url(#outline)" stroke-linecap="round" stroke-linejoin="round">
${paths.join('\n')}
  </g>
</svg>
`;
}

function formatAndroidPaths(shapes: IconShape[]): string {
  return shapes
    .map(({ d, fill, stroke, strokeWidth }) => {
      const attributes = [
        `android:pathData="${d}"`,
        fill !== 'none' && `android:fillColor="${fill}"`,
        stroke && `android:strokeColor="${stroke}"`,
        stroke && `android:strokeWidth="${strokeWidth}"`,
        stroke && 'android:strokeLineCap="round"',
        stroke && 'android:strokeLineJoin="round"',
      ];
      return `    <path\n        ${attributes.filter(Boolean).join('\n        ')} />`;
    })
    .join('\n');
}

function formatAndroidVector(viewportSize: number, content: string): string {
  return `${GENERATED_NOTE}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${viewportSize}dp"
    android:height="${viewportSize}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
${content}
</vector>
`;
}

await writeFile(
  `${PACKAGES}/map/src/linkPage/logo.svg`,
  formatSvg(cornerRadius)
);
await writeFile(
  `${DRAWABLES}/ic_launcher_background.xml`,
  formatAndroidVector(
    ICON_CANVAS_SIZE,
    formatAndroidPaths(ICON_BACKGROUND_SHAPES)
  )
);
await writeFile(
  `${DRAWABLES}/ic_launcher_foreground.xml`,
  formatAndroidVector(
    ICON_CANVAS_SIZE,
    formatAndroidPaths(ICON_FOREGROUND_SHAPES)
  )
);
await writeFile(
  `${DRAWABLES}/app_logo.xml`,
  formatAndroidVector(
    size,
    `    <group android:translateX="${-offset}" android:translateY="${-offset}">
    <clip-path android:pathData="${formatOutline(cornerRadius)}" />
${formatAndroidPaths(ICON_SHAPES)}
    </group>`
  )
);

// iOS rounds the app icon itself, and refuses one with an alpha channel.
const IOS_IMAGES = [
  { file: 'AppIcon.appiconset/AppIcon.png', pixels: 1024, radius: 0 },
  {
    file: 'LaunchLogo.imageset/LaunchLogo.png',
    pixels: 288,
    radius: cornerRadius,
  },
];
const browser = await launchBrowser();
for (const { file, pixels, radius } of IOS_IMAGES) {
  const page = await browser.newPage({
    viewport: { width: pixels, height: pixels },
  });
  await page.setContent(`<body style="margin: 0">${formatSvg(radius)}`);
  await page.screenshot({
    path: `${IOS_ASSETS}/${file}`,
    omitBackground: radius > 0,
  });
}
await browser.close();
