import { test as baseTest, expect } from '@playwright/test';

/** Fails any test during which the page logs an error or throws. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
