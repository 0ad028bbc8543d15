import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

declare const axe: typeof axeCore;

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** These rules concern a browser's document and keyboard, which a phone lacks. */
const BROWSER_ONLY_RULES = ['document-title', 'scrollable-region-focusable'];

/** Runs axe-core and returns one line for each element that violates a rule. */
export async function findAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    // The server's own pages allow no inline script tag.
    await page.evaluate(axeCore.source);
  }
  const options: axeCore.RunOptions = {
    runOnly: WCAG_TAGS,
    resultTypes: ['violations'],
    rules: Object.fromEntries(
      BROWSER_ONLY_RULES.map((id) => [id, { enabled: false }]),
    ),
  };
  const violations = await page.evaluate(
    async (runOptions) => (await axe.run(document, runOptions)).violations,
    options,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) => `${id}: ${failureSummary ?? ''} ${html}`,
    ),
  );
}
