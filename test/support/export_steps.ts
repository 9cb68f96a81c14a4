import { screen } from '@testing-library/react-native'
import { buildPet, buildVaccine } from './builders'
import { extractBodyText } from './export_helpers'
import { pressButton, renderApp } from './render_app'

export async function openExport(optionName, { petName = 'Biscuit', ...options } = {}) {
  const ports = await renderApp({ records: [buildPet(), buildVaccine()], ...options })
  await pressButton(petName)
  await pressButton('Export')
  await pressButton(optionName)
  return ports
}

export function getPreviewText(label) {
  return extractBodyText(screen.getByLabelText(label).props.html)
}
