import AxeBuilder from '@axe-core/playwright';
import {expect, test} from '@playwright/test';
import type {Page} from '@playwright/test';

/** react-native-modal causes the first two. The third is the browser's own request. */
const THIRD_PARTY_ERRORS = [
  /^BackHandler is not supported on web/,
  /^Accessing element\.ref was removed/,
  /favicon\.ico$/,
];

/** Outlasts a sheet's slide-in animation. */
const ANIMATION_MS = 500;

/** Returns a list that collects the app's console errors and uncaught exceptions. */
export function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    const text = `${message.text()} ${message.location().url}`;
    if (
      message.type() === 'error' &&
      !THIRD_PARTY_ERRORS.some(pattern => pattern.test(text))
    ) {
      errors.push(text);
    }
  });
  return errors;
}

/** Emulates the phone's text size setting by scaling the app's style rules. */
export function scaleText(page: Page, factor: number) {
  return page.evaluate(scale => {
    for (const {style} of document.getElementById('react-native-stylesheet')
      .sheet.cssRules) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (style?.[property].endsWith('px')) {
          style[property] = `${parseFloat(style[property]) * scale}px`;
        }
      }
    }
  }, factor);
}

function listOffscreenControls(page: Page) {
  return page.getByRole('button').evaluateAll(buttons =>
    buttons
      .filter(button => {
        const {left, right} = button.getBoundingClientRect();
        return left < 0 || right > window.innerWidth;
      })
      .map(button => button.textContent),
  );
}

/** Saves a screenshot, and checks the screen's accessibility and width. */
export async function auditScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({path: test.info().outputPath(`${name}.png`)});

  const {violations} = await new AxeBuilder({page})
    .exclude('#panel')
    .setLegacyMode()
    .analyze();
  const seriousFindings = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
  expect.soft(seriousFindings, `axe findings on ${name}`).toEqual([]);
  expect
    .soft(await listOffscreenControls(page), `clipped buttons on ${name}`)
    .toEqual([]);
}
