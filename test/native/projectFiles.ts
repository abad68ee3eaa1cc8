// Reads the files of the phone projects.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../packages/mobile'
);

export function readProjectFile(relativePath) {
  return readFileSync(path.resolve(APP_DIRECTORY, relativePath), 'utf8');
}

export function listFontFiles() {
  return readdirSync(path.join(APP_DIRECTORY, 'src/assets/fonts')).filter(
    name => name.endsWith('.ttf')
  );
}
