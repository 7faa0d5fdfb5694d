import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { join } from 'node:path';
import { getButton, getText } from '../locators';
import type { Phone } from '../phone';

const SMALL = { width: 360, height: 640 };
const LARGE = { width: 430, height: 932 };

/** Consecutive variants differ in one property, so that each step renders once. */
const VARIANTS = [
  { viewport: SMALL, colorScheme: 'light' },
  { viewport: SMALL, colorScheme: 'dark' },
  { viewport: LARGE, colorScheme: 'dark' },
  { viewport: LARGE, colorScheme: 'light' },
] as const;

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Checks the current screen in every variant. The assertions are soft, so one run reports every faulty screen. */
export async function auditScreen(page: Page, screenName: string) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);

  for (const { viewport, colorScheme } of VARIANTS) {
    const variantName = `${viewport.width}-${colorScheme}`;
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.evaluate(waitForStableDom);

    const { SCREENSHOT_DIRECTORY } = process.env;
    if (SCREENSHOT_DIRECTORY) {
      await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, variantName, `${screenName}.png`) });
    }

    const violations = await page.evaluate(findAxeViolations, WCAG_TAGS);
    const overflows = await page.evaluate(findHorizontalOverflows);
    expect.soft([...violations, ...overflows], `${screenName} at ${variantName}`).toEqual([]);
  }
}

/** Presses `buttonNames` in order, waits for `expectedText` and audits the screen that shows it. */
export async function auditStep(phone: Phone, buttonNames: (string | RegExp)[], expectedText: string) {
  for (const buttonName of buttonNames) await getButton(phone, buttonName).click();
  await expect(getText(phone, expectedText).filter({ visible: true }).first()).toBeVisible();
  await auditScreen(phone.page, `step-${expectedText}`);
}

// The functions below run in the page.

/** Animations and skeletons write inline styles on each frame, so this also waits for those. */
export async function waitForStableDom() {
  const STABLE_FRAME_COUNT = 4;
  let frameCount = 0;
  const observer = new MutationObserver(() => (frameCount = 0));
  observer.observe(document.body, { attributes: true, childList: true, characterData: true, subtree: true });
  while (frameCount < STABLE_FRAME_COUNT) {
    await new Promise(requestAnimationFrame);
    frameCount += 1;
  }
  observer.disconnect();
}

async function findAxeViolations(tags: string[]) {
  // Covered screens are hidden with `aria-hidden`, and are audited when they are in front.
  const context = { exclude: [...document.querySelectorAll('[aria-hidden="true"]:has([role="heading"])')] };
  const { violations } = await window.axe.run(context, { runOnly: tags, resultTypes: ['violations'], iframes: false });
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Scroll views clip their content, so the document's `scrollWidth` would not reveal an overflow. */
export function findHorizontalOverflows() {
  const TOLERANCE_PX = 1;

  function findOverflows(element: Element): string[] {
    const { display, overflowX, textOverflow } = getComputedStyle(element);
    if (display === 'none' || element.ariaHidden === 'true') return [];

    const { left, right, width } = element.getBoundingClientRect();
    if (width > 0 && (left < -TOLERANCE_PX || right > innerWidth + TOLERANCE_PX)) {
      return [`overflow: "${element.textContent.slice(0, 60)}" spans x = ${Math.round(left)} to ${Math.round(right)}`];
    }
    const isWideContentExpected = overflowX === 'auto' || overflowX === 'scroll' || textOverflow === 'ellipsis';
    return isWideContentExpected || element instanceof SVGElement ? [] : [...element.children].flatMap(findOverflows);
  }

  return findOverflows(document.body);
}
