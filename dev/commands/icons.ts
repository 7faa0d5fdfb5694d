import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getChromiumOptions } from '../chromium';
import { repositoryRoot } from '../environment';

interface IconSpec {
  pixels: number;
  /** The mark's width as a fraction of `pixels`. */
  markScale: number;
  folds?: [left: string, right: string];
  background?: string;
}

const ON_ACCENT: IconSpec['folds'] = ['#FCF6EE', '#F59A6E'];
// Android keeps only the outline of these, and tints it.
const SILHOUETTE: IconSpec['folds'] = ['white', 'white'];
// A launcher may crop an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_MARK_SCALE = 0.4;

const ICONS: Record<string, IconSpec> = {
  icon: { pixels: 1024, markScale: 0.6, folds: ON_ACCENT, background: '#B4451D' },
  // iOS draws its own background behind the dark icon, and tints the other by its grey levels.
  'dark-icon': { pixels: 1024, markScale: 0.6, folds: ON_ACCENT },
  'tinted-icon': { pixels: 1024, markScale: 0.6, folds: ['white', 'darkgray'], background: 'black' },
  'adaptive-icon': { pixels: 1024, markScale: ADAPTIVE_MARK_SCALE, folds: ON_ACCENT },
  'monochrome-icon': { pixels: 1024, markScale: ADAPTIVE_MARK_SCALE, folds: SILHOUETTE },
  'notification-icon': { pixels: 96, markScale: 0.88, folds: SILHOUETTE },
  splash: { pixels: 1024, markScale: 1 },
};

const mark = readFileSync(join(repositoryRoot, 'branding/mark.svg'), 'utf8');

const createIconHtml = ({ markScale, folds, background = 'none' }: IconSpec): string => `<!doctype html>
  <style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
    svg { width: ${markScale * 100}vw }
    ${(folds ?? []).map((fill, index) => `path:nth-of-type(${index + 1}) { fill: ${fill} }`).join(' ')}
  </style>
  ${mark}`;

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    for (const [name, icon] of Object.entries(ICONS)) {
      const page = await browser.newPage({ viewport: { width: icon.pixels, height: icon.pixels } });
      await page.setContent(createIconHtml(icon));
      const path = join(repositoryRoot, 'mobile/assets', `${name}.png`);
      await page.screenshot({ path, omitBackground: !icon.background });
    }
  } finally {
    await browser.close();
  }
}

void drawIcons();
