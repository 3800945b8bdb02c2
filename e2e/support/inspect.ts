import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const LARGE_TYPE = 20;

/** As a phone at 200%: large type and the chart's axis have their own caps. */
function enlargeText(largeType) {
  for (const element of document.querySelectorAll('[dir=auto]')) {
    const { style } = element;
    Object.assign(style, { fontSize: '', lineHeight: '' });
    const size = parseFloat(getComputedStyle(element).fontSize);
    const isAxis = getComputedStyle(element).position === 'absolute';
    const scale = isAxis ? 1.2 : size >= largeType ? 1.4 : 2;
    Object.assign(style, { fontSize: `${size * scale}px`, lineHeight: '1.35' });
  }
}

function findLayoutFaults() {
  const faults = [];
  const isInView = element =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const nameOf = element => element.ariaLabel ?? element.textContent;

  for (const element of [...document.querySelectorAll('[dir=auto]')].filter(
    isInView,
  )) {
    const { left, right } = element.getBoundingClientRect();
    for (
      let parent = element.parentElement;
      parent;
      parent = parent.parentElement
    ) {
      const { overflowX } = getComputedStyle(parent);
      const edge = parent.getBoundingClientRect();
      if (
        overflowX !== 'visible' &&
        (left < edge.left - 1 || right > edge.right + 1)
      ) {
        faults.push(`clipped: ${nameOf(element)}`);
        break;
      }
    }
    if (
      element.tagName !== 'INPUT' &&
      element.scrollWidth > element.clientWidth + 1
    ) {
      faults.push(`overflows: ${nameOf(element)}`);
    }
  }

  for (const element of [
    ...document.querySelectorAll(
      '[role=button], [role=radio], [role=checkbox], [role=tab], input, textarea',
    ),
  ].filter(isInView)) {
    const { width, height } = element.getBoundingClientRect();
    // A chart's bars may be narrow; its arrows are their full-size twins.
    const isBar = /: (profit|No results)/.test(nameOf(element));
    if (height < 47.5 || (width < 47.5 && !isBar)) {
      faults.push(`small target: ${nameOf(element)}`);
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) {
    faults.push('the page scrolls sideways');
  }
  return faults;
}

async function untilStill(page: Page) {
  let last;
  await expect
    .poll(
      async () => {
        const [before, now] = [
          last,
          await page.evaluate(() => document.body.innerHTML),
        ];
        last = now;
        return before === now;
      },
      { intervals: [150] },
    )
    .toBe(true);
}

/** Pictures what is on show, and checks its access and its layout. */
export async function inspect(page: Page, path: string, hasLargeText = false) {
  await untilStill(page);
  if (hasLargeText) {
    await page.evaluate(enlargeText, LARGE_TYPE);
    await untilStill(page);
  }
  await page.screenshot({ path });

  if (!(await page.evaluate(() => 'axe' in globalThis))) {
    await page.evaluate(axe.source);
  }
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ['violations'] }),
  );
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
  expect
    .soft([...serious, ...(await page.evaluate(findLayoutFaults))], path)
    .toEqual([]);
}
