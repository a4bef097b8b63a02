// Finds the Chromium that the browser tests, the benchmark and the icon script drive.

const which = require('which');

// The headless shell builds no browser window for each test, so it is the quickest.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** The Chromium on PATH, or undefined, which leaves Playwright to use its own. */
const findChromium = () => NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

const launchOptions = () => ({ executablePath: findChromium() });

module.exports = { findChromium, launchOptions };
