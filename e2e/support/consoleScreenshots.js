const WIDTHS = [390, 1280];

/** Captures the open console page as a phone and a desktop show it. */
export async function captureConsolePage(page, name) {
  await page.waitForLoadState('load');
  for (const width of WIDTHS) {
    await page.setViewportSize({ width, height: 1400 });
    const path = `screenshots/console-${name}-${width}.png`;
    await page.screenshot({ path, fullPage: true, animations: 'disabled' });
  }
}
