import { expect, type Locator } from '@playwright/test';
import type { AppDriver } from './appDriver';

/** Pixels right of and below the map's crosshair. At the initial zoom, a pixel is 5 m in Gothenburg. */
type MapOffset = readonly [x: number, y: number];

class PlannerDriver {
  readonly snappedLines: Locator;
  readonly dashedLines: Locator;

  constructor(private readonly app: AppDriver) {
    const map = app.root.getByRole('group', { name: 'Planner map' });
    this.snappedLines = map.getByTestId('map-line-route');
    this.dashedLines = map.getByTestId('map-line-straight');
  }

  async tapMap(...offsets: MapOffset[]) {
    for (const offset of offsets) {
      const waypoints = this.app.getButton(/^Waypoint \d+$/);
      const waypointCount = await waypoints.count();
      await this.app.page.mouse.click(...(await this.getPagePosition(offset)));
      await expect(waypoints).toHaveCount(waypointCount + 1);
    }
  }

  async dragWaypoint(number: number, offset: MapOffset) {
    const { mouse } = this.app.page;
    await this.app.getButton(`Waypoint ${number}`).hover();
    await mouse.down();
    await mouse.move(...(await this.getPagePosition(offset)), { steps: 20 });
    await mouse.up();
  }

  /** Waits for pending segments first. */
  async readDistanceKm() {
    await this.app.getText(/^About .* \/km$/).waitFor();
    return parseFloat(await this.app.root.getByTestId('plan-distance').innerText());
  }

  async searchPlaces(text: string) {
    await this.app.pressButton('Search trails and towns');
    await this.app.fillField('Search trails and towns', text);
  }

  async saveRoute(name: string) {
    await this.app.pressButton('Save');
    await this.app.fillField('Route name', name);
    await this.app.pressButton('Save route');
  }

  private async getPagePosition([x, y]: MapOffset) {
    const box = (await this.app.root.getByTestId('planner-crosshair').boundingBox())!;
    return [box.x + box.width / 2 + x, box.y + box.height / 2 + y] as const;
  }
}

/** From the Routes tab, opens the planner and waits until it shows the runner's position. */
export async function openPlanner(app: AppDriver) {
  await app.pressButton('Plan');
  await app.root.getByTestId('map-marker-position').waitFor();
  return new PlannerDriver(app);
}
