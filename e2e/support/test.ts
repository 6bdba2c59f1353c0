import { test as baseTest } from '@playwright/test';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Playwright's `test`, in a browser context that aborts every non-loopback request. */
export const test = baseTest.extend({
  context: async ({ context }, provideContext) => {
    await context.route(
      (url) => !LOOPBACK_HOSTNAMES.includes(url.hostname),
      (route) => route.abort(),
    );
    await provideContext(context);
  },
});

export { expect } from '@playwright/test';
