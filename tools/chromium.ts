import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Finds the browser that tests and tools drive: CHROMIUM_PATH, or else the first one on PATH. */
export function chromiumPath(): string {
  const setting = process.env.CHROMIUM_PATH;
  for (const command of setting ? [setting] : COMMANDS) {
    const found = which.sync(command, { nothrow: true });
    if (found) return found;
  }
  throw new Error(
    setting
      ? `CHROMIUM_PATH is "${setting}", which is not a program that can be run.`
      : `None of ${COMMANDS.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH.`,
  );
}

/** Chromium otherwise loads two hidden address-bar pages for each window, a second of CPU time. */
export const CHROMIUM_ARGS = ['--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup'];
