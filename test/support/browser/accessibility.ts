import axe from 'axe-core';
import type {Page} from 'playwright-core';

const MIN_TARGET_SIZE = 44;

/** The axe rules whose failures also affect a phone; the others concern HTML documents. */
const RULE_IDS = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-roles',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

/** Returns a line for each element of the app that lacks a name or enough contrast. */
export async function findRuleViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async runOnly => {
    const {violations} = await (window as unknown as {axe: typeof axe}).axe.run(
      '#root',
      {
        runOnly,
        resultTypes: ['violations'],
        elementRef: true,
        selectors: false,
      },
    );
    return violations.flatMap(({id, nodes}) =>
      nodes.map(({element, html, any}) => {
        const description =
          element?.textContent?.slice(0, 40) || html.slice(0, 160);
        return `${id}: "${description}" ${id === 'color-contrast' ? any[0]?.message : ''}`;
      }),
    );
  }, RULE_IDS);
}

/** Returns a line for each visible control that lacks a role or is under 44 pt with its `hitSlop`. */
export function findControlProblems(page: Page): Promise<string[]> {
  return page.evaluate(minSize => {
    const controls = document.querySelectorAll<HTMLElement>(
      '#root :is(button, a, input, textarea, [tabindex="0"])',
    );
    return [...controls].flatMap(control => {
      const isInlineLink = getComputedStyle(control).display === 'inline';
      if (
        isInlineLink ||
        !control.checkVisibility() ||
        control.closest('[aria-hidden="true"]')
      ) {
        return [];
      }
      // A Switch's input takes its size from the platform.
      if (control.matches('input[role="switch"]')) {
        return [];
      }
      const name = (control.ariaLabel ?? control.textContent ?? '').slice(
        0,
        40,
      );
      const [slopWidth = 0, slopHeight = 0] = (control.dataset.hitSlop ?? '')
        .split(' ')
        .map(Number);
      const width = control.offsetWidth + slopWidth;
      const height = control.offsetHeight + slopHeight;
      return [
        ...(control.matches('div:not([role])')
          ? [`control-role: "${name}" has no role`]
          : []),
        ...(Math.min(width, height) < minSize
          ? [`target-size: "${name}" is ${width}x${height} pt`]
          : []),
      ];
    });
  }, MIN_TARGET_SIZE);
}
