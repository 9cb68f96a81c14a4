import { memoizeByKey } from '../common/memoize'
import { normalizeText } from '../common/text'
import type { Species } from '../pets/pet'

type AliasesByComponent = Record<string, readonly string[]>

const RABIES_ALIASES = ['imrab', 'defensor', 'rabvac', 'rabisin']
const DHPP_WITH_LEPTO_ALIASES = ['dhlpp', 'dhppl', 'dappl', 'da2ppl', 'c7']

/** A combination product is listed under each of its components. */
const ALIASES_BY_SPECIES: Record<Species, AliasesByComponent> = {
  dog: {
    Rabies: RABIES_ALIASES,
    DHPP: ['dhp', 'dapp', 'da2pp', 'dhppi', 'c3', 'c4', 'c5', ...DHPP_WITH_LEPTO_ALIASES],
    Bordetella: ['kennel cough', 'kc', 'bronchicine', 'c5', 'c7'],
    Leptospirosis: ['lepto', 'l4', ...DHPP_WITH_LEPTO_ALIASES],
    Influenza: ['h3n2', 'h3n8'],
    Lyme: [],
  },
  cat: {
    Rabies: RABIES_ALIASES,
    FVRCP: ['rcp', 'f3', 'tricat'],
    FeLV: ['leukemia', 'leukaemia'],
  },
  rabbit: {
    RHD: ['rhdv', 'vhd', 'filavac', 'eravac'],
    Myxomatosis: ['myxo'],
  },
  bird: {},
  reptile: {},
  other: { Rabies: RABIES_ALIASES },
}

export function getVaccineSuggestions(species: Species): string[] {
  return Object.keys(ALIASES_BY_SPECIES[species])
}

const getComponentMatcher = memoizeByKey((species: Species) =>
  memoizeByKey((name: string) => matchComponents(name, ALIASES_BY_SPECIES[species])),
)

/** Returns what a vaccine named `name` protects against. An unknown name is its own component. */
export function getVaccineComponents(name: string, species: Species): readonly string[] {
  return getComponentMatcher(species)(name)
}

function matchComponents(name: string, aliasesByComponent: AliasesByComponent): string[] {
  const text = normalizeText(name).replace(/para[ -]influenza/, 'parainfluenza')
  const components = Object.entries(aliasesByComponent)
    .filter(([component, aliases]) => containsAlias(text, [component.toLowerCase(), ...aliases]))
    .map(([component]) => component)
  return components.length > 0 ? components : [text.replace(/ /g, '')]
}

/** An alias matches as a whole word. One that ends in a letter may carry digits, as in "Imrab3". */
function containsAlias(text: string, aliases: readonly string[]): boolean {
  const patterns = aliases.map((alias) => alias.replace(' ', '\\W?').replace(/[a-z]$/, '$&\\d*'))
  return new RegExp(`\\b(${patterns.join('|')})\\b`).test(text)
}
