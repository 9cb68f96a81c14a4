import type { ReactElement } from 'react'
import { formatDate } from '@/domain/calendar/date_format'
import type { Species } from '@/domain/pets/pet'
import {
  createWeightSchema,
  findLatestWeight,
  toWeightDraft,
  toWeightFormValues,
  type WeightFormValues,
} from '@/domain/weight/weight_entry'
import {
  formatMass,
  getDisplayUnit,
  type MassUnit,
  type WeightUnit,
} from '@/domain/weight/weight_units'
import { useServices } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useInitialRecord, usePet, usePetRecords } from '@/hooks/use_vault'
import { Card } from '../../components/card'
import { toOptions } from '../../components/chip_group'
import { FieldChips } from '../../components/form/choice_field'
import { DateField } from '../../components/form/date_field'
import { FormScreen } from '../../components/form/form_screen'
import { PetCaption } from '../../components/form/pet_caption'
import { TextField } from '../../components/form/text_field'
import type { PageProps } from '../../navigation/routes'

/** The decimal keypad has no letters, so the unit is a choice as well. */
const UNIT_OPTIONS = toOptions({ kg: 'kg', g: 'g', lb: 'lb', oz: 'oz' })

export function WeightFormPage({ route }: PageProps<'WeightForm'>): ReactElement {
  const { petId, recordId } = route.params
  const { records } = useServices()
  const { today, locale, weightUnit } = useDisplayContext()
  const entry = useInitialRecord('weight', recordId)
  const latestEntry = findLatestWeight(usePetRecords(petId, 'weight'))
  const species = usePet(petId)?.species
  const unit = getInitialUnit(species, (entry ?? latestEntry)?.grams, weightUnit)
  const initialValues = toWeightFormValues(entry ?? { date: today }, unit, locale)
  const latestText =
    latestEntry &&
    `Last: ${formatMass(latestEntry.grams, unit, locale)} on ${formatDate(latestEntry.date, locale)}`

  async function saveEntry(values: WeightFormValues): Promise<void> {
    const draft = toWeightDraft(values, petId, locale)
    // The text is rounded, so parsing it again would change a weight that the user did not edit.
    const isWeightUnchanged =
      values.weight === initialValues.weight && values.unit === initialValues.unit
    await records.saveRecord({
      ...draft,
      id: entry?.id,
      grams: entry && isWeightUnchanged ? entry.grams : draft.grams,
    })
  }

  return (
    <FormScreen
      title={entry ? 'Edit weight' : 'Add weight'}
      saveLabel="Save weight"
      petId={petId}
      initialValues={initialValues}
      schema={createWeightSchema(today, locale)}
      onSave={saveEntry}
      deletion={
        entry && {
          recordId: entry.id,
          label: 'Delete weight',
          message: 'This entry will be removed from the chart.',
        }
      }
    >
      <PetCaption petId={petId} />
      <Card>
        <TextField
          name="weight"
          label="Weight"
          hint={entry ? undefined : latestText}
          inputMode="decimal"
          autoFocus={!entry}
        />
        <FieldChips name="unit" label="Unit" options={UNIT_OPTIONS} />
        <DateField name="date" label="Date" maximumDate={today} />
      </Card>
    </FormScreen>
  )
}

/** Small birds are weighed in grams in every country, so "34" must not mean 34 kg, lb or oz. */
function getInitialUnit(
  species: Species | undefined,
  knownGrams: number | undefined,
  weightUnit: WeightUnit,
): MassUnit {
  if (knownGrams === undefined) return species === 'bird' ? 'g' : weightUnit
  const displayUnit = getDisplayUnit(knownGrams, weightUnit)
  return species === 'bird' && displayUnit === 'oz' ? 'g' : displayUnit
}
