/** Builds the files that `servePages` reads at run time. */
import {build} from 'esbuild';
import MarkdownIt from 'markdown-it';
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {
  DARK_COLOURS,
  GRADIENT_COLOURS,
  LIGHT_COLOURS,
} from '../../styles/colours';
import {
  POLICY_TITLES,
  SCRIPT_FILE_NAME,
  STYLE_FILE_NAME,
} from '../src/pages/pageAssets';

const BROWSER_DIRECTORY = path.join(__dirname, '../src/pages/browser');
const POLICY_DIRECTORY = path.join(__dirname, '../../docs/policies');

function declareVariables(
  colours: Record<string, string>,
  prefix = '',
): string {
  const declarations = Object.entries(colours).map(
    ([name, colour]) => `--${prefix}${name}:${colour}`,
  );
  return `:root{${declarations.join(';')}}`;
}

const COLOUR_VARIABLES = [
  declareVariables(LIGHT_COLOURS),
  declareVariables(GRADIENT_COLOURS, 'gradient-'),
  `@media (prefers-color-scheme:dark){${declareVariables(DARK_COLOURS)}}`,
].join('');

export async function buildPageAssets(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, {recursive: true});
  await build({
    absWorkingDir: BROWSER_DIRECTORY,
    entryPoints: [
      {in: 'invitePage.ts', out: path.parse(SCRIPT_FILE_NAME).name},
      {in: 'styles/pages.css', out: path.parse(STYLE_FILE_NAME).name},
    ],
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    format: 'esm',
    target: ['safari16', 'chrome105', 'firefox110'],
    banner: {css: COLOUR_VARIABLES},
    logLevel: 'warning',
  });
  for (const name of Object.keys(POLICY_TITLES)) {
    const markdown = await readFile(
      path.join(POLICY_DIRECTORY, `${name}.md`),
      'utf8',
    );
    await writeFile(
      path.join(outputDirectory, `${name}.html`),
      new MarkdownIt().render(markdown),
    );
  }
}
