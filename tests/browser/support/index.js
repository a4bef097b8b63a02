// Playwright's `test`, with a `child` at the screen. Any error in the page fails the test.

import { test as base, expect } from '@playwright/test';

import { Child } from './Child';

export { expect };

export const test = base.extend({
  child: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await run(new Child(page));
    expect(errors).toEqual([]);
  },
});
