// Draws the app icons in assets/ from the turtle's own art. Run it with `npm run icons`.

const { readFileSync } = require('node:fs');

const { chromium } = require('@playwright/test');

const { launchOptions } = require('./chromium');

const PAPER = '#FFFEFA';
const RING_COLORS = ['#0A55B8', '#5B2A9D', '#CC5C9E', '#D9480F', '#BD8000', '#009E73'];

// `reach` is how much of the icon the art fills. Android crops its own to the middle two thirds.
const ICONS = [
  { path: 'assets/icon.png', side: 1024, reach: 0.86, ground: PAPER },
  { path: 'assets/adaptive-icon.png', side: 1024, reach: 0.58, ground: 'none' },
  { path: 'assets/splash.png', side: 768, reach: 0.9, ground: 'none' },
  { path: 'assets/favicon.png', side: 96, reach: 1, ground: 'none' },
];

function iconOf(turtle, { side, reach, ground }) {
  const ring = Array.from({ length: 12 }, (_, step) => {
    const color = RING_COLORS[step % RING_COLORS.length];
    return `<path d="M-12.3 -46H12.3" transform="rotate(${step * 30})" stroke="${color}"/>`;
  });
  return `<body style="margin: 0">
    <svg viewBox="-50 -50 100 100" width="${side}" height="${side}" style="display: block">
      <rect x="-50" y="-50" width="100" height="100" fill="${ground}"/>
      <g transform="scale(${reach})">
        <g stroke-width="4.5" stroke-linecap="round">${ring.join('')}</g>
        <g transform="scale(0.84) translate(-50 -50)">${turtle}</g>
      </g>
    </svg>`;
}

async function main() {
  const source = readFileSync('components/art/turtleArt.js', 'utf8');
  const { TURTLE_ART } = await import(`data:text/javascript,${encodeURIComponent(source)}`);
  const browser = await chromium.launch(launchOptions());
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.side, height: icon.side } });
    await page.setContent(iconOf(TURTLE_ART, icon));
    await page.screenshot({ path: icon.path, omitBackground: icon.ground === 'none' });
  }
  await browser.close();
}

main();
