/** Presses the middle of `locator` for `holdMs`, then drags it by `x` and `y`. The caller releases the mouse. */
export async function dragRow(page, locator, { x = 0, y = 0, holdMs = 0 }) {
  await locator.hover();
  const box = await locator.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 12 });
}
