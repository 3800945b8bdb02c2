import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** The app as a user meets it: controls by role and label, with every tap counted. */
export class Phone {
  taps = 0;

  constructor(readonly page: Page) {}

  control(role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  button = name => this.control('button', name);
  field = name => this.control('textbox', name);
  date = label =>
    this.page.getByLabel(label, { exact: true }).filter({ visible: true });

  /** Text in view: not on a covered screen, or on a sheet that is sliding away. */
  text(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden=true] *):visible'));
  }

  async open(path = '/') {
    await this.page.goto(path);
    await this.button('New crew').waitFor({ timeout: 60_000 });
  }

  async press(target: Locator) {
    this.taps += 1;
    await target.click();
  }

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.press(this.button(name));
    }
  }

  choose = name => this.press(this.control('radio', name));
  tick = name => this.press(this.control('checkbox', name));

  /** Goes back as far as the tabs, if need be, and opens one. */
  async tab(name: string) {
    while (!(await this.control('tab', name).isVisible())) {
      await this.tap('Back');
    }
    await this.press(this.control('tab', name));
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) {
      await (
        ['Date', 'From', 'To'].includes(label)
          ? this.date(label)
          : this.field(label)
      ).fill(value);
    }
  }

  /** Types with no tap, so the field must have the focus and its text selected. */
  async type(label: string, text: string) {
    const field = this.field(label);
    await expect(field).toBeFocused();
    await expect
      .poll(() =>
        field.evaluate(
          (input: HTMLInputElement) =>
            input.selectionEnd - input.selectionStart === input.value.length,
        ),
      )
      .toBe(true);
    await this.page.keyboard.insertText(text);
  }

  async sees(...texts: (string | RegExp)[]) {
    for (const text of texts) {
      await expect(this.text(text).first()).toBeVisible();
    }
  }

  async doesNotSee(text: string | RegExp) {
    await expect(this.text(text)).toHaveCount(0);
  }

  /** A real finger, sent through the browser's own touch input. */
  async swipeLeft(target: Locator) {
    await target.hover();
    const { x, y, width, height } = await target.boundingBox();
    const touch = await this.page.context().newCDPSession(this.page);
    const at = distance => [
      { x: x + width - 30 - distance, y: y + height / 2 },
    ];
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: at(0),
    });
    for (let distance = 15; distance <= 150; distance += 15) {
      await touch.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: at(distance),
      });
    }
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  async receive(buttonName: string) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tap(buttonName),
    ]);
    const bytes = await readFile(await download.path());
    return {
      name: download.suggestedFilename(),
      bytes,
      text: bytes.toString('utf8'),
    };
  }

  async offerBackup(buffer: Buffer) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap('Restore'),
    ]);
    await chooser.setFiles({
      name: 'backup.levelpeg',
      mimeType: 'application/octet-stream',
      buffer,
    });
  }
}
