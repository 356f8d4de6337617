import axe from 'axe-core';
import {PHONE_VIEWPORT} from '../browser/phone.js';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SMALL_PHONE_VIEWPORT = {width: 320, height: 568};
const LARGE_TEXT_SCALE = 1.3;
const RENDER_DELAY_MS = 250;

async function findAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() =>
    window.axe.run('#root', {
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      // These rules concern a hardware keyboard's focus order in a browser.
      rules: {
        'aria-hidden-focus': {enabled: false},
        'scrollable-region-focusable': {enabled: false},
      },
    }),
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
  );
}

/** Runs in the page. It scales all text, so it is stricter than a phone, where compact controls cap their scale. */
function setTextScale(scale) {
  const elements = [...document.querySelectorAll('#root [dir="auto"], #root [dir="auto"] *')];
  document
    .getAnimations()
    .filter(({id}) => id === 'textScale')
    .forEach(animation => animation.cancel());
  const keyframes = elements.map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
  });
  // An animation overrides the inline style without replacing it.
  if (scale !== 1) {
    elements.forEach((element, index) =>
      element.animate([keyframes[index]], {id: 'textScale', fill: 'forwards'}),
    );
  }
}

/**
 * Writes the current screen of `page` in light and dark. With `isAudit`, it adds a small phone and large text, and
 * returns the accessibility violations. The locator `scrollTarget` is scrolled into view in each layout.
 */
export async function captureScreen({page, name, isAudit, scrollTarget}) {
  async function writeScreenshot(variant) {
    await page.waitForTimeout(RENDER_DELAY_MS);
    await scrollTarget?.evaluate(element => element.scrollIntoView({block: 'center'}));
    await page.screenshot({path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png`});
  }

  const violations = [];
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    await writeScreenshot(colorScheme);
    violations.push(...(isAudit ? await findAccessibilityViolations(page) : []));
  }
  if (isAudit) {
    await page.evaluate(setTextScale, LARGE_TEXT_SCALE);
    await writeScreenshot('large-text');
    await page.evaluate(setTextScale, 1);
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await writeScreenshot('small');
    await page.setViewportSize(PHONE_VIEWPORT);
  }
  return [...new Set(violations)];
}
