import type { Locator } from 'playwright-core';

const doBoxesOverlap = (first: DOMRect, second: DOMRect) =>
  first.left < second.right &&
  second.left < first.right &&
  first.top < second.bottom &&
  second.top < first.bottom;

/** Describes each pair of `locators` whose bounding boxes intersect. */
export async function findOverlaps(locators: Locator[]) {
  const elements = await Promise.all(
    locators.map(async locator => ({
      locator,
      box: await locator.evaluate(element =>
        element.getBoundingClientRect().toJSON(),
      ),
    })),
  );
  return elements.flatMap((first, index) =>
    elements
      .slice(index + 1)
      .filter(second => doBoxesOverlap(first.box, second.box))
      .map(second => `${first.locator} overlaps ${second.locator}`),
  );
}
