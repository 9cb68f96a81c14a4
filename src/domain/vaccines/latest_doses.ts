import { compareStrings, groupBy } from '../common/collections'
import type { Species } from '../pets/pet'
import type { Vaccine } from './vaccine'
import { getVaccineComponents } from './vaccine_components'

type DoseFields = Pick<Vaccine, 'id' | 'name' | 'givenOn' | 'expiresOn'>

/** A dose that no booster has fully superseded. */
export interface LatestDose<Dose extends DoseFields = Vaccine> {
  vaccine: Dose
  /** The name, followed by the remaining components when a booster superseded the others. */
  title: string
  /** The name to suggest for the next dose. */
  boosterName: string
}

/** Returns each dose that is the latest for at least one of its components. */
export function getLatestDoses<Dose extends DoseFields>(
  vaccines: readonly Dose[],
  species: Species,
): LatestDose<Dose>[] {
  const latestByComponent = new Map<string, Dose>()
  for (const vaccine of vaccines) {
    for (const component of getVaccineComponents(vaccine.name, species)) {
      const latest = latestByComponent.get(component)
      if (!latest || compareDoses(vaccine, latest) > 0) latestByComponent.set(component, vaccine)
    }
  }

  return [...groupBy([...latestByComponent], ([, vaccine]) => vaccine)].map(
    ([vaccine, entries]) => {
      const { name } = vaccine
      if (entries.length === getVaccineComponents(name, species).length) {
        return { vaccine, title: name, boosterName: name }
      }
      const boosterName = entries.map(([component]) => component).join(', ')
      return { vaccine, title: `${name} (${boosterName})`, boosterName }
    },
  )
}

/** Counts the doses before `dose` that share a component with it. */
export function countEarlierDoses(
  dose: Vaccine,
  vaccines: readonly Vaccine[],
  species: Species,
): number {
  const components = new Set(getVaccineComponents(dose.name, species))
  return vaccines
    .filter(({ name }) =>
      getVaccineComponents(name, species).some((component) => components.has(component)),
    )
    .filter((vaccine) => compareDoses(vaccine, dose) < 0).length
}

/** The id breaks ties, so that every device picks the same dose. */
function compareDoses(left: DoseFields, right: DoseFields): number {
  return (
    compareStrings(left.givenOn, right.givenOn) ||
    compareStrings(left.expiresOn ?? '', right.expiresOn ?? '') ||
    compareStrings(left.id, right.id)
  )
}
