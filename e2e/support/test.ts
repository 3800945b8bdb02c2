import { test as base, expect, type Page } from '@playwright/test';
import { Phone } from './phone';

export { expect };

/** Moves the page's date and leaves its timers alone, which animations need. */
export async function setClock(page: Page, instant: string) {
  const shift = offset => {
    const RealDate = (globalThis.RealDate ??= Date);
    globalThis.Date = new Proxy(RealDate, {
      construct: (target, args) =>
        new target(...(args.length > 0 ? args : [RealDate.now() + offset])),
      get: (target, key) =>
        key === 'now' ? () => RealDate.now() + offset : target[key],
    });
  };
  const offset = Date.parse(instant) - Date.now();
  await page.addInitScript(shift, offset);
  await page.evaluate(shift, offset);
}

/** Every flow runs on Thursday 7 January 2027, and fails on any console error. */
export const test = base.extend<{ phone: Phone }>({
  phone: async ({ page }, run) => {
    const errors = [];
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    page.on('pageerror', error => errors.push(error.stack));
    await setClock(page, '2027-01-07T17:00:00Z');
    await run(new Phone(page));
    expect(errors).toEqual([]);
  },
});
