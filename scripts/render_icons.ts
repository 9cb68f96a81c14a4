import { chromium } from '@playwright/test'
import { LIGHT_THEME } from '@/theme/colors'
import { createLogoSvg } from '@/theme/logo'
import { getChromiumLaunchOptions } from './chromium'

const { accent, bar, onBar, page: cream } = LIGHT_THEME.colors

const ICONS = [
  {
    name: 'icon',
    size: 1024,
    logoPercent: 66,
    color: cream,
    background: `linear-gradient(160deg, ${accent}, ${bar} 70%)`,
  },
  // Android crops an adaptive icon to its central 61%.
  { name: 'adaptive_icon', size: 1024, logoPercent: 46, color: cream },
  { name: 'splash_icon', size: 512, logoPercent: 100, color: cream },
  { name: 'notification_icon', size: 96, logoPercent: 92, color: onBar },
]

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions())
  for (const { name, size, logoPercent, color, background = 'none' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } })
    await page.setContent(`
      <style>
        body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
        svg { width: ${logoPercent}vw }
      </style>
      ${createLogoSvg(color)}`)
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' })
  }
  await browser.close()
}

void renderIcons()
