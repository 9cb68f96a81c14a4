import { formatDate } from '@/domain/calendar/date_format'
import { formatMicrochipNo } from '@/domain/pets/microchip'
import { describeSex, formatAge, SPECIES_LABELS } from '@/domain/pets/pet_description'
import { findLatestWeight } from '@/domain/weight/weight_entry'
import { formatWeight } from '@/domain/weight/weight_units'
import { AVATAR_BACKGROUNDS } from '@/theme/colors'
import { SPECIES_ARTWORK } from '@/theme/species_artwork'
import {
  renderCaption,
  renderField,
  renderLabelledRow,
  renderSection,
  renderStrongText,
  renderText,
} from './elements'
import { html, trustMarkup, type Content, type Markup } from './markup'
import type { Report } from './report'

export function renderHealthAlerts({ history: { pet } }: Report): Markup {
  return html`<div class="alerts ${pet.allergies || pet.conditions ? 'danger' : 'neutral'}">
    <table>
      ${renderLabelledRow('Allergies', renderStrongText(pet.allergies))}
      ${renderLabelledRow('Conditions', renderStrongText(pet.conditions))}
    </table>
  </div>`
}

export function renderProfile(report: Report): Markup {
  return html`<div class="profile">
    <figure>${renderPortrait(report)}</figure>
    <dl>${renderProfileFields(report)}</dl>
  </div>`
}

export function renderCareNotes({ history: { pet } }: Report): Markup {
  const rows = [
    renderLabelledRow('Feeding', renderText(pet.feedingNotes)),
    renderLabelledRow('Care notes', renderText(pet.careNotes)),
  ]
  return renderSection(
    'Feeding and care',
    'document',
    html`<table class="notes">
      ${rows}
    </table>`,
  )
}

function renderPortrait({ history: { pet }, dataUrisByPath }: Report): Content {
  const photoUri = dataUrisByPath.get(pet.photoPath)
  if (photoUri) return html`<img class="portrait" alt="Photo of ${pet.name}" src="${photoUri}" />`
  return [
    html`<div class="portrait" style="background: ${AVATAR_BACKGROUNDS[pet.avatarColor]}">
      ${trustMarkup(SPECIES_ARTWORK[pet.species])}
    </div>`,
    renderCaption(pet.photoPath && 'Photo not downloaded'),
  ]
}

function renderProfileFields({ history: { pet, weights }, request, context }: Report): Content {
  const { today, locale, weightUnit } = context
  const weight = findLatestWeight(weights)
  const policy = `Policy ${pet.policyNo ?? 'number not recorded'}`
  const showsPolicy = request.sections.includes('policyNumber') && (pet.insurer ?? pet.policyNo)
  return [
    renderDetail('Species', SPECIES_LABELS[pet.species]),
    renderDetail('Breed', pet.breed),
    renderDetail('Sex', describeSex(pet)),
    renderDetail(
      'Age',
      formatAge(pet, today),
      pet.deceasedOn && `Passed away ${formatDate(pet.deceasedOn, locale)}`,
    ),
    renderDetail('Born', pet.birthDate && formatDate(pet.birthDate, locale)),
    renderDetail(
      'Weight',
      weight && formatWeight(weight.grams, weightUnit, locale),
      weight && formatDate(weight.date, locale),
    ),
    renderDetail(
      'Microchip',
      pet.microchipNo && formatMicrochipNo(pet.microchipNo),
      pet.microchipRegistry,
    ),
    renderDetail('Insurance', pet.insurer, showsPolicy && policy),
  ]
}

function renderDetail(label: string, value: string | undefined, caption?: string | false): Markup {
  return renderField(label, [renderStrongText(value), renderCaption(caption)])
}
