import { chromium, type Browser } from '@playwright/test'
import { readFileSync } from 'node:fs'
import { AVATAR_BACKGROUNDS, type ToneColors } from '@/theme/colors'
import { createLogoSvg } from '@/theme/logo'
import { SPECIES_ARTWORK } from '@/theme/species_artwork'
import { WIDGET_PALETTES } from '@/theme/widget_colors'
import { getChromiumLaunchOptions } from './chromium'

/** The largest artwork in an iOS widget is 64 points wide, at three pixels a point. */
const ARTWORK_SIZE = 192

const FONT_PATH = require.resolve('@expo-google-fonts/prompt/500Medium/Prompt_500Medium.ttf')

const { page: surface, primary, heading, muted, tones } = WIDGET_PALETTES.light
const DOG = { name: 'Biscuit', artwork: SPECIES_ARTWORK.dog, color: AVATAR_BACKGROUNDS.peach }
const CAT = { name: 'Moss', artwork: SPECIES_ARTWORK.cat, color: AVATAR_BACKGROUNDS.mint }

const PREVIEW_ROWS = [
  { pet: DOG, title: 'Rabies', dueLabel: 'Tomorrow' },
  { pet: CAT, title: 'Thyroid refill', dueLabel: 'In 4 days' },
  { pet: DOG, title: 'Flea and tick', dueLabel: 'In 6 days' },
]

function createPillHtml(text: string, { foreground, background }: ToneColors): string {
  return `<span style="color: ${foreground}; background: ${background}">${text}</span>`
}

/** The picture in Android's widget picker, which cannot show the user's own data. */
function createPreviewHtml(): string {
  const rows = PREVIEW_ROWS.map(
    ({ pet, title, dueLabel }) => `
      <div>
        <i style="background: ${pet.color}">${pet.artwork}</i>
        <p>${title}<br><small>${pet.name}</small></p>
        ${createPillHtml(dueLabel, tones.soon)}
      </div>`,
  )
  return `
    <style>
      @font-face { font-family: Prompt; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}) }
      main { zoom: 2; display: grid; gap: 9px; width: 290px; padding: 12px; border-radius: 22px; background: ${surface}; color: ${heading}; font: 14px/17px Prompt }
      div { display: flex; align-items: center; gap: 8px }
      p { flex: 1; margin: 0 }
      small { color: ${muted} }
      svg { display: block; width: 20px }
      i { padding: 6px; border-radius: 50% }
      span { padding: 2px 9px; border-radius: 11px; font-size: 12px }
    </style>
    <main>
      <div>${createLogoSvg(primary)}<p style="color: ${primary}">Coming up</p>${createPillHtml('SOS', tones.overdue)}</div>
      ${rows.join('')}
    </main>`
}

async function renderAsset(browser: Browser, name: string, html: string): Promise<void> {
  const page = await browser.newPage()
  await page.setContent(html)
  await page.locator('main').screenshot({ path: `assets/widget/${name}.png`, omitBackground: true })
}

async function renderWidgetAssets(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions())
  for (const [species, svg] of Object.entries(SPECIES_ARTWORK)) {
    const html = `<main style="display: grid; width: ${ARTWORK_SIZE}px">${svg}</main>`
    await renderAsset(browser, species, html)
  }
  await renderAsset(browser, 'android_preview', createPreviewHtml())
  await browser.close()
}

void renderWidgetAssets()
