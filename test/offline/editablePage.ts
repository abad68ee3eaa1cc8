// A copy of the production page that a test can change while it is served.
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { ensureBuild, getRunDirectory } from '../support/builds';

/** Returns the directory of the copy, which has no precompressed files. */
export async function copyProductionPage() {
  const directory = mkdtempSync(path.join(getRunDirectory(), 'page-'));
  cpSync(await ensureBuild('productionPage'), directory, {
    recursive: true,
    filter: file => !/\.(br|gz)$/.test(file),
  });
  return directory;
}

function editFile(file: string, edit: (text: string) => string) {
  writeFileSync(file, edit(readFileSync(file, 'utf8')));
}

/** Changes the title, the service worker and the name of every asset. */
export function upgradePage(directory: string, title: string) {
  const assetDirectory = path.join(directory, 'assets');
  const assetNames = readdirSync(assetDirectory);
  const renameAssets = (text: string) =>
    assetNames.reduce(
      (result, name) => result.replaceAll(name, `upgraded-${name}`),
      text
    );

  for (const name of assetNames) {
    const file = path.join(assetDirectory, name);
    if (/\.(m?js|css)$/.test(name)) editFile(file, renameAssets);
    renameSync(file, path.join(assetDirectory, `upgraded-${name}`));
  }
  editFile(path.join(directory, 'index.html'), html =>
    renameAssets(html).replace(/<title>.*<\/title>/, `<title>${title}</title>`)
  );
  editFile(path.join(directory, 'serviceWorker.js'), code => `${code}\n// 2`);
}

/** Adds `code` as an asset that runs before the page's own scripts. */
export function addInitScript(directory: string, code: string) {
  const scriptPath = '/assets/initScript.js';
  writeFileSync(path.join(directory, scriptPath), code);
  editFile(path.join(directory, 'index.html'), html =>
    html
      .replace('["/assets/', `["${scriptPath}","/assets/`)
      .replace('<script', `<script src="${scriptPath}"></script><script`)
  );
}
