import fs from 'node:fs/promises';
import path from 'node:path';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');
const MAX_FRAME_COUNT = 6;
const FRAME_INTERVAL_MS = 150;

// Draws the clock and the home indicator inside the safe-area insets, so that content under them is noticed.
const SYSTEM_BARS_CSS = `
  body::before, body::after { position: fixed; z-index: 99999; color: white; mix-blend-mode: difference; }
  body::before {
    content: '9:41'; top: 0; left: 40px; height: env(safe-area-inset-top); overflow: hidden;
    font: 600 15px / env(safe-area-inset-top) Roboto, system-ui;
  }
  body::after {
    content: ''; bottom: 8px; left: calc(50% - 67px); width: 134px; height: min(5px, env(safe-area-inset-bottom));
    border-radius: 3px; background: white;
  }`;

/** Returns the first frame that equals the one before it, or the last frame if a spinner keeps moving. */
async function captureStableFrame(page) {
  let previousFrame = Buffer.alloc(0);
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot({ style: SYSTEM_BARS_CSS });
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

export async function captureScreenshot(page, variantName, name) {
  const filePath = path.join(SCREENSHOT_DIRECTORY, variantName, `${name}.png`);
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await fs.writeFile(filePath, await captureStableFrame(page));
}
