// A child at the web export: real touch events in, and what is drawn and stored out.

import { expect } from '@playwright/test';

import { linesOf } from '../../support/pictures';
import { pressesOf, textOf } from '../../support/programs';

export const HOLD_MS = 850;

export class Child {
  fingers = new Map();

  constructor(page) {
    this.page = page;
  }

  /** Opens the app, on a device whose storage holds `stored`. */
  async open(stored = {}) {
    this.cdp ??= await this.page.context().newCDPSession(this.page);
    if (Object.keys(stored).length > 0) {
      await this.page.goto('/metadata.json');
      await this.page.evaluate((values) => Object.assign(localStorage, values) && null, stored);
    }
    await this.page.goto('/');
    await this.waitFor('[data-testid=step]');
    await this.page.evaluate(() => document.fonts.ready.then(() => null));
  }

  see = (testID) => this.page.getByTestId(testID);
  wait = (ms) => this.page.waitForTimeout(ms);

  // The methods that the benchmark uses keep clear of Playwright's locators. Those add blocking
  // touch listeners to the window, and Chromium then does extra work for every line, every frame.

  label = (testID) =>
    this.page.evaluate((id) => document.querySelector(`[data-testid=${id}]`).ariaLabel, testID);

  centreOf(testID) {
    return this.page.evaluate((id) => {
      const { x, y, width, height } = document
        .querySelector(`[data-testid=${id}]`)
        .getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    }, testID);
  }

  waitFor(selector) {
    return this.page.evaluate(async (wanted) => {
      while (!document.querySelector(wanted)) await new Promise(requestAnimationFrame);
    }, selector);
  }

  /** Puts a finger on a test handle or a point. */
  async down(target, id = 0) {
    const point = typeof target === 'string' ? await this.centreOf(target) : target;
    this.fingers.set(id, { ...point, id });
    await this.touch('touchStart', [...this.fingers.values()]);
  }

  async move({ x = 0, y = 0 }, id = 0) {
    const finger = this.fingers.get(id);
    this.fingers.set(id, { id, x: finger.x + x, y: finger.y + y });
    await this.touch('touchMove', [...this.fingers.values()]);
  }

  async up(id = 0) {
    const finger = this.fingers.get(id);
    this.fingers.delete(id);
    await this.touch('touchEnd', [finger]);
  }

  touch = (type, touchPoints) => this.cdp.send('Input.dispatchTouchEvent', { type, touchPoints });

  async hold(target, ms = HOLD_MS) {
    await this.down(target);
    if (ms > 0) await this.wait(ms);
    await this.up();
  }

  async tap(...targets) {
    for (const target of targets) await this.hold(target, 0);
  }

  /** Turns to the 'next' or the 'previous' page. */
  async swipe(direction, { pauseHalfway } = {}) {
    const { x, y, width, height } = await this.see('canvas').boundingBox();
    const stride = (direction === 'next' ? -width : width) * 0.08;
    await this.down({ x: x + width / 2 - 4 * stride, y: y + height * 0.7 });
    for (let moves = 0; moves < 8; moves++) {
      await this.move({ x: stride });
      if (moves === 3) await pauseHalfway?.();
    }
    await this.up();
    await this.wait(350);
  }

  async setDice(count) {
    while ((await this.label('dice')) !== `Dice, ${count}`) await this.tap('dice');
  }

  watchUntilStill = () => this.waitFor('[data-testid=canvas][aria-busy=false]');

  /** Presses, as in '2 step, right', letting the turtle finish each. */
  async press(text) {
    for (const { button, repeat } of pressesOf(text)) {
      await this.setDice(repeat);
      await this.tap(button);
      await this.watchUntilStill();
    }
  }

  async teach(friend, text) {
    await this.hold(friend);
    await this.press(text);
    await this.hold(friend);
  }

  async openAlbum() {
    await this.hold('album');
    await expect(this.see('album-view')).toHaveCSS('opacity', '1');
  }

  async lines() {
    const paths = this.see('ink').locator('path');
    return linesOf(
      await paths.evaluateAll((all) =>
        all.map((path) => ({ d: path.getAttribute('d'), stroke: path.getAttribute('stroke') })),
      ),
    );
  }

  stored = (key) => this.page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key);

  async storedLesson(friend) {
    return textOf((await this.stored('friends')).find(({ id }) => id === friend).program);
  }

  /** Runs `sample` in the page on every frame while `action` lasts, and returns its results. */
  async film(sample, argument, action) {
    await this.page.evaluate(`{
      window.frames_ = [];
      const shoot = () => {
        window.frames_.push((${sample})(${JSON.stringify(argument)}));
        window.camera_ = requestAnimationFrame(shoot);
      };
      shoot();
    }`);
    await action();
    return this.page.evaluate(() => {
      cancelAnimationFrame(window.camera_);
      return window.frames_;
    });
  }

  /** The buttons that shake during an action, or just after it. */
  async shakenBy(action) {
    const displaced = () =>
      [...document.querySelectorAll('[role=button][data-testid]')]
        .filter((button) => Math.abs(new DOMMatrix(getComputedStyle(button).transform).e) > 1)
        .map((button) => button.dataset.testid);
    const frames = await this.film(displaced, null, async () => {
      await action();
      await this.wait(550);
    });
    return [...new Set(frames.flat())];
  }
}
