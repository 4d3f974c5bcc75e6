/** The files that functions/scripts/buildPageAssets.ts writes beside the bundle. */
import {readFile} from 'node:fs/promises';
import path from 'node:path';

export const POLICY_TITLES = {
  privacy: 'Privacy policy',
  terms: 'Terms of use',
  'delete-data': 'Delete your data',
};

export const SCRIPT_FILE_NAME = 'invitePage.js';
export const STYLE_FILE_NAME = 'pages.css';

export function readPageAsset(fileName: string): Promise<string> {
  return readFile(path.join(__dirname, 'public', fileName), 'utf8');
}
