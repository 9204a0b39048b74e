import type { LatLng } from '@evenway/core';
import type { Page } from 'playwright-core';

// Keeps the pointer inside the narrowest viewport; outside it, the page receives no mouseup.
const MAX_DRAG_PX = 150;
// MapLibre applies inertia unless the pointer is stationary for this long before release.
const INERTIA_WINDOW_MS = 200;
export const IDLE_POLLING = { polling: 50 };

/** Controls for the visible map. Unless noted, each waits until rendering has finished. */
export function createMapControls(page: Page) {
  async function waitForIdle() {
    await page.waitForFunction(
      () => window.simulator.mapOnScreen()?.isIdle(),
      null,
      IDLE_POLLING,
    );
  }

  async function projectToPixel(point: LatLng) {
    await waitForIdle();
    return page.evaluate(
      target => window.simulator.mapOnScreen()!.pixelOf(target),
      point,
    );
  }

  async function getRegion() {
    await waitForIdle();
    return page.evaluate(() => window.simulator.mapOnScreen()!.region());
  }

  /** Returns a pixel on the map's vertical centre line that no control covers. */
  function findUncoveredPixel() {
    return page.evaluate(() => {
      const { container } = window.simulator.mapOnScreen()!;
      const { left, top, width, height } = container.getBoundingClientRect();
      return Array.from({ length: 40 }, (_, index) => ({
        x: left + width / 2,
        y: top + height * ((0.4 + index / 40) % 1),
      })).find(({ x, y }) =>
        container.contains(document.elementFromPoint(x, y)),
      )!;
    });
  }

  async function dragBy(deltaXPx: number, deltaYPx: number) {
    await waitForIdle();
    const { x, y } = await findUncoveredPixel();
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + deltaXPx, y + deltaYPx, { steps: 2 });
    await page.waitForTimeout(INERTIA_WINDOW_MS);
    await page.mouse.up();
    await waitForIdle();
  }

  return {
    waitForIdle,
    getRegion,
    projectToPixel,
    dragBy,

    /** Drags the map until `point` is at its centre. */
    async panTo(point: LatLng) {
      const target = await projectToPixel(point);
      const center = await projectToPixel((await getRegion()).center);
      const [deltaX, deltaY] = [center.x - target.x, center.y - target.y];
      const dragCount = Math.ceil(Math.hypot(deltaX, deltaY) / MAX_DRAG_PX);
      for (let index = 0; index < dragCount; index++) {
        await dragBy(deltaX / dragCount, deltaY / dragCount);
      }
    },

    async pressAt(point: LatLng) {
      const { x, y } = await projectToPixel(point);
      await page.mouse.click(x, y);
    },

    /** Returns the GeoJSON features passed to the map, by overlay id. Does not wait. */
    getOverlays: () =>
      page.evaluate(() =>
        Object.fromEntries(
          (window.simulator.mapOnScreen()?.overlays() ?? []).map(
            ({ id, data }) => [id, data.features],
          ),
        ),
      ),

    /** Returns how often each overlay's data was sent to the map. Does not wait. */
    getSendCounts: () =>
      page.evaluate(() => window.simulator.mapOnScreen()!.sendCounts),

    /** Returns the ids of the layers that have a feature in the viewport. */
    async getRenderedLayers() {
      await waitForIdle();
      return page.evaluate(() => window.simulator.mapOnScreen()!.drawnLayers());
    },

    /** Clears the tile cache. The offline packs of saved trails are kept. */
    clearTileCache: () =>
      page.evaluate(() => window.simulator.forgetBrowsedMap()),
  };
}
