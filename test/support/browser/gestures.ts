import type {Locator, Page} from 'playwright-core';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', {name, exact: true}).click();
}

export function selectTab(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('tab', {name, exact: true}).click();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({visible: true}).first().waitFor();
}

/** Presses the centre of `element`, moves by the given distances in points, and releases. */
export async function dragElement(
  element: Locator,
  deltaX: number,
  deltaY: number,
): Promise<void> {
  const {mouse} = element.page();
  await element.hover();
  const {x, y, width, height} = (await element.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, {steps: 8});
  await mouse.up();
}
