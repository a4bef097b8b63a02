// Installs a Chromium if there is none on PATH: Debian's package on Debian, else Playwright's.

const { execSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');

const { findChromium } = require('./chromium');

const run = (command) => execSync(command, { stdio: 'inherit' });
const isDebian = () =>
  existsSync('/etc/os-release') && /^ID=debian$/m.test(readFileSync('/etc/os-release', 'utf8'));

if (!findChromium()) {
  if (isDebian()) {
    const aptGet = `${process.getuid() === 0 ? '' : 'sudo '}apt-get`;
    run(
      `${aptGet} update && ${aptGet} install --yes --no-install-recommends chromium-headless-shell`,
    );
  } else {
    run('npx playwright install chromium');
  }
}
