import axe from 'axe-core';
import type { Page } from 'playwright-core';

const MIN_TARGET_PX = 48;
const MAX_BODY_FONT_WEIGHT = 500;

function isBodyText(page: Page, selector: string) {
  return page.evaluate(
    ({ target, maxWeight }) => {
      const element = document.querySelector(target);
      if (!element) {
        return false;
      }
      const { fontWeight, fontFamily } = getComputedStyle(element);
      return Number(fontWeight) <= maxWeight && !fontFamily.includes('Bold');
    },
    { target: selector, maxWeight: MAX_BODY_FONT_WEIGHT },
  );
}

/** Runs axe's default rules, and its 7:1 contrast rule on body text. */
export async function findAxeViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ content: axe.source });
  }
  const violations = await page.evaluate(async () => {
    const results = await window.axe.run({
      rules: { 'color-contrast-enhanced': { enabled: true } },
      resultTypes: ['violations'],
    });
    return results.violations;
  });
  const findings: string[] = [];
  for (const { id, nodes } of violations) {
    for (const { html, target } of nodes) {
      if (
        id !== 'color-contrast-enhanced' ||
        (await isBodyText(page, String(target)))
      ) {
        findings.push(`${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`);
      }
    }
  }
  return findings;
}

export function findSmallTargets(page: Page) {
  const roles = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab'];
  const selector = [
    'input',
    'textarea',
    ...roles.map(role => `[role=${role}]`),
  ];
  // One evaluation, so that no control is unmounted between selection and measurement.
  return page.evaluate(
    ({ controlSelector, minPx }) =>
      [...document.querySelectorAll<HTMLElement>(controlSelector)]
        .filter(control =>
          control.checkVisibility({ visibilityProperty: true }),
        )
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            Math.min(offsetWidth, offsetHeight) < minPx,
        )
        .map(
          ({ ariaLabel, offsetWidth, offsetHeight }) =>
            `target ${offsetWidth}x${offsetHeight}: ${ariaLabel}`,
        ),
    { controlSelector: selector.join(), minPx: MIN_TARGET_PX },
  );
}

/** Finds text that extends past the viewport or a clipping ancestor, and that scrolling cannot reveal. */
export function findClippedText(page: Page) {
  return page.evaluate(() => {
    const AXES = [
      { start: 'left', end: 'right', overflow: 'overflowX', tolerancePx: 1 },
      // A glyph's box may exceed its line box.
      { start: 'top', end: 'bottom', overflow: 'overflowY', tolerancePx: 6 },
    ] as const;
    const MIN_SCROLL_VIEWPORT_PX = 48;

    function isClipped(node: Node, axis: (typeof AXES)[number]) {
      const { start, end, tolerancePx } = axis;
      const exceeds = (inner: DOMRect, outer: DOMRect) =>
        inner[start] < outer[start] - tolerancePx ||
        inner[end] > outer[end] + tolerancePx;
      const range = document.createRange();
      range.selectNode(node);
      let box = range.getBoundingClientRect();
      for (
        let ancestor = node.parentElement;
        ancestor;
        ancestor = ancestor.parentElement
      ) {
        const style = getComputedStyle(ancestor);
        const ancestorBox = ancestor.getBoundingClientRect();
        if (style[axis.overflow] !== 'visible' && exceeds(box, ancestorBox)) {
          const sizePx = ancestorBox[end] - ancestorBox[start];
          if (
            style[axis.overflow] === 'hidden' ||
            sizePx < MIN_SCROLL_VIEWPORT_PX
          ) {
            return true;
          }
          box = ancestorBox;
        }
      }
      return exceeds(box, new DOMRect(0, 0, innerWidth, innerHeight));
    }

    const findings: string[] = [];
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const textNode = node;
      const isVisible =
        node.textContent?.trim() && node.parentElement?.checkVisibility();
      if (isVisible && AXES.some(axis => isClipped(textNode, axis))) {
        findings.push(`clipped: ${node.textContent}`);
      }
    }
    return findings;
  });
}
