// Starts WebKitGTK's MiniBrowser under Xvfb, and returns its WebDriver session.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Builder } from 'selenium-webdriver';
import { waitForServer } from 'selenium-webdriver/http/util.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';

const DRIVER_START_TIMEOUT_MS = 30_000;

export async function launchWebKit() {
  const port = await findFreePort('127.0.0.1');
  const driverUrl = `http://127.0.0.1:${port}`;
  // A process group, since xvfb-run does not pass a signal to its children.
  const driverProcess = spawn(
    'xvfb-run',
    ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`],
    { detached: true, stdio: 'ignore' }
  );
  await once(driverProcess, 'spawn');
  const stopDriver = () => process.kill(-driverProcess.pid!);

  try {
    await waitForServer(driverUrl, DRIVER_START_TIMEOUT_MS);
    const driver = await new Builder()
      .usingServer(driverUrl)
      .withCapabilities({ browserName: 'MiniBrowser' })
      .build();
    return { driver, close: () => driver.quit().finally(stopDriver) };
  } catch (error) {
    stopDriver();
    throw error;
  }
}
