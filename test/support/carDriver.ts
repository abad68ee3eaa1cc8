// Drives the simulated car along the app's selected route from a test. A fix is
// one second of driving. Between calls, the car and the phone's clock stand still.
import type { Coordinates, PositionFix } from '@throughline/shared';
import type { Page } from 'playwright-core';

export class CarDriver {
  constructor(private readonly page: Page) {}

  /** Resolves with false if the car reached the end of the route. */
  driveFixes(fixCount: number): Promise<boolean> {
    return this.page.evaluate(
      fixCount => window.simulatedPhone.car.driveFixes(fixCount),
      fixCount
    );
  }

  async driveToEnd(): Promise<void> {
    await this.driveFixes(Infinity);
  }

  /** Rejects if the route ends before `condition` holds. */
  async driveUntil(
    condition: () => boolean | Promise<boolean>,
    fixesPerCheck = 1
  ): Promise<void> {
    let isDriving = true;
    while (!(await condition())) {
      if (!isDriving) {
        throw new Error(`The route ended before the condition ${condition}`);
      }
      isDriving = await this.driveFixes(fixesPerCheck);
    }
  }

  /** Keeps driving, `timeScale` times faster than real time, until `pause`. */
  startDriving(timeScale = 1): Promise<void> {
    return this.page.evaluate(timeScale => {
      window.simulatedPhone.car.store.setState({ timeScale });
      window.simulatedPhone.car.startDriving();
    }, timeScale);
  }

  pause(): Promise<void> {
    return this.page.evaluate(() => window.simulatedPhone.car.pause());
  }

  /** The car then runs straight on at the next turn, until the app reroutes. */
  async missNextTurn(): Promise<void> {
    const hasTurn = await this.page.evaluate(() =>
      window.simulatedPhone.car.missNextTurn()
    );
    if (!hasTurn) throw new Error('The route has no turn ahead to miss');
  }

  setSpeed(speedMps: number): Promise<void> {
    return this.page.evaluate(
      speedMps => window.simulatedPhone.car.store.setState({ speedMps }),
      speedMps
    );
  }

  /** Without reception the car and the clock advance, but no fix arrives. */
  setGpsReception(hasGps: boolean): Promise<void> {
    return this.page.evaluate(
      hasGps => window.simulatedPhone.car.store.setState({ hasGps }),
      hasGps
    );
  }

  /** Ends the drive. The clock runs, and a stationary fix arrives each second. */
  parkAt(position: Coordinates): Promise<void> {
    return this.page.evaluate(
      position => window.simulatedPhone.car.parkAt(position),
      position
    );
  }

  getLatestFix(): Promise<PositionFix> {
    return this.page.evaluate(() => window.simulatedPhone.car.latestFix);
  }
}
