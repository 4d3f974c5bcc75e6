import {
  findControlProblems,
  findRuleViolations,
} from '../support/browser/accessibility';
import {getBrowser} from '../support/browser/chromium';
import {addTestCleanup} from '../support/cleanup';

async function findProblems(html: string): Promise<string[]> {
  const page = await (await getBrowser()).newPage();
  addTestCleanup(() => page.close());
  await page.setContent(
    `<style>#root > * {width: 44px; height: 44px}</style><div id="root">${html}</div>`,
  );
  return [
    ...(await findRuleViolations(page)),
    ...(await findControlProblems(page)),
  ];
}

test.each([
  ['button-name', '<button></button>'],
  ['color-contrast', '<p style="color: #bbb">Faint</p>'],
  ['control-role', '<div tabindex="0">Add</div>'],
  ['target-size', '<button style="height: 30px">Add</button>'],
])('the accessibility check reports %s', async (ruleId, html) => {
  expect(await findProblems(html)).toEqual([expect.stringContaining(ruleId)]);
});

test('the accessibility check counts hitSlop towards the target size', async () => {
  const html = '<button style="height: 30px" data-hit-slop="0 14">Add</button>';

  expect(await findProblems(html)).toEqual([]);
});
