import {readdirSync} from 'node:fs';
import path from 'node:path';
import type {Page} from 'playwright-core';
import {
  findControlProblems,
  findRuleViolations,
} from '../../test/support/browser/accessibility';
import {openBrowserPhone} from '../../test/support/browser/browserPhone';
import {beginTestScope, endTestScope} from '../../test/support/cleanup';
import {resolveFromRoot} from '../paths';
import type {OpenPhone, Scenario, Scenarios} from './scenario';

export const OUTPUT_DIRECTORY = resolveFromRoot('build/screenshots');
const SCENARIO_DIRECTORY = resolveFromRoot('dev/screenshots/scenarios');

/** Time for layout callbacks and transitions to finish after a change. */
const SETTLE_DELAY_MS = 350;

export interface CaptureSettings {
  schemes: ('light' | 'dark')[];
  widths: number[];
  fontScale: number;
  deviceScaleFactor: number;
}

export interface NamedScenario {
  /** The scenario file's base name, which is also its output directory. */
  group: string;
  name: string;
  run: Scenario;
}

/** Loads the scenarios whose `group/name` contains one of `filters`, or all without filters. */
export function loadScenarios(filters: string[]): NamedScenario[] {
  return readdirSync(SCENARIO_DIRECTORY)
    .flatMap(fileName => {
      const scenarios: Scenarios =
        require(path.join(SCENARIO_DIRECTORY, fileName)).default ?? {};
      const group = path.parse(fileName).name;
      return Object.entries(scenarios).map(([name, run]) => ({
        group,
        name,
        run,
      }));
    })
    .filter(
      ({group, name}) =>
        filters.length === 0 ||
        filters.some(filter => `${group}/${name}`.includes(filter)),
    );
}

function getViewport(width: number) {
  return {width, height: width <= 340 ? 640 : 844};
}

/** Saves each variant, and returns the accessibility problems found in them. */
async function captureVariants(
  page: Page,
  pathPrefix: string,
  {schemes, widths, fontScale}: CaptureSettings,
): Promise<string[]> {
  const originalViewport = page.viewportSize()!;
  const problems: string[] = [];
  for (const width of widths) {
    await page.setViewportSize(getViewport(width));
    for (const colorScheme of schemes) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(SETTLE_DELAY_MS);
      const suffix = fontScale === 1 ? '' : '-large-text';
      await page.screenshot({
        path: `${pathPrefix}-${colorScheme}-${width}${suffix}.png`,
      });
      if (width === widths[0]) {
        problems.push(...(await findRuleViolations(page)));
      }
    }
    problems.push(...(await findControlProblems(page)));
  }
  await page.setViewportSize(originalViewport);
  return problems;
}

/** Returns the scenario's problems: console output, accessibility findings and its own failure. */
export async function runScenario(
  {group, name, run}: NamedScenario,
  settings: CaptureSettings,
): Promise<string[]> {
  const problems = new Set<string>();
  let lastPage: Page | undefined;

  const openPhone: OpenPhone = async ({
    expectedConsolePattern,
    ...options
  } = {}) => {
    const phone = await openBrowserPhone({
      fontScale: settings.fontScale,
      deviceScaleFactor: settings.deviceScaleFactor,
      onConsoleMessage: message => {
        if (!expectedConsolePattern?.test(message)) {
          problems.add(`console: ${message.slice(0, 600)}`);
        }
      },
      ...options,
    });
    lastPage = phone.page;
    return {
      ...phone,
      async capture(captureName) {
        const pathPrefix = path.join(OUTPUT_DIRECTORY, group, captureName);
        for (const problem of await captureVariants(
          phone.page,
          pathPrefix,
          settings,
        )) {
          problems.add(`${captureName}: ${problem}`);
        }
      },
    };
  };

  beginTestScope();
  try {
    await run(openPhone);
  } catch (error) {
    const failurePath = path.join(
      OUTPUT_DIRECTORY,
      group,
      `${name}-failure.png`,
    );
    await lastPage?.screenshot({path: failurePath});
    problems.add(`failed, see ${failurePath}: ${(error as Error).stack}`);
  }
  await endTestScope();
  return [...problems];
}
