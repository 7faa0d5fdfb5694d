import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getChromiumOptions } from '../chromium';
import { repositoryRoot } from '../environment';

interface Picture {
  pixels: number;
  /** How much of the picture's width the mark takes. */
  share: number;
  folds?: [left: string, right: string];
  background?: string;
}

const ON_ACCENT: Picture['folds'] = ['#FCF6EE', '#F59A6E'];
// Android keeps only the outline of these, and tints it.
const SILHOUETTE: Picture['folds'] = ['white', 'white'];
// A launcher may crop an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_SHARE = 0.4;

const pictures: Record<string, Picture> = {
  icon: { pixels: 1024, share: 0.6, folds: ON_ACCENT, background: '#B4451D' },
  // iOS draws its own background behind the dark icon, and tints the other by its grey levels.
  'dark-icon': { pixels: 1024, share: 0.6, folds: ON_ACCENT },
  'tinted-icon': { pixels: 1024, share: 0.6, folds: ['white', 'darkgray'], background: 'black' },
  'adaptive-icon': { pixels: 1024, share: ADAPTIVE_SHARE, folds: ON_ACCENT },
  'monochrome-icon': { pixels: 1024, share: ADAPTIVE_SHARE, folds: SILHOUETTE },
  'notification-icon': { pixels: 96, share: 0.88, folds: SILHOUETTE },
  splash: { pixels: 1024, share: 1 },
};

const mark = readFileSync(join(repositoryRoot, 'branding/mark.svg'), 'utf8');

const pageFor = ({ share, folds, background = 'none' }: Picture): string => `<!doctype html>
  <style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
    svg { width: ${share * 100}vw }
    ${(folds ?? []).map((fill, index) => `path:nth-of-type(${index + 1}) { fill: ${fill} }`).join(' ')}
  </style>
  ${mark}`;

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    for (const [name, picture] of Object.entries(pictures)) {
      const page = await browser.newPage({ viewport: { width: picture.pixels, height: picture.pixels } });
      await page.setContent(pageFor(picture));
      const path = join(repositoryRoot, 'mobile/assets', `${name}.png`);
      await page.screenshot({ path, omitBackground: !picture.background });
    }
  } finally {
    await browser.close();
  }
}

void drawIcons();
