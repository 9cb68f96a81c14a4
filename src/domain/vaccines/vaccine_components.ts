import { memoizeByKey } from '../common/memoize'
import { normalizeText } from '../common/text'
import type { Species } from '../pets/pet'

type AliasesByComponent = Record<string, readonly string[]>

const RABIES_BRANDS = ['imrab', 'defensor', 'rabvac', 'rabisin', 'rabigen', 'rabdomun']
const RABIES_TRANSLATIONS = ['tollwut', 'rabia', 'rabbia', 'raiva', 'hondsdolheid']
const RABIES_ALIASES = [...RABIES_BRANDS, ...RABIES_TRANSLATIONS]
const DHPP_ALIASES = ['dhp', 'dapp', 'dappv', 'da2p', 'da2pp', 'da2ppv', 'dhppi', 'c3', 'c4', 'c5']
const DHPP_WITH_LEPTO_ALIASES = ['dhlpp', 'dhppl', 'dappl', 'da2ppl', 'da2lpp', 'c7']
const BORDETELLA_BRANDS = ['bronchicine', 'bronchi shield', 'intra trac', 'pneumodog']

/** A combination product is listed under each of its components. */
const ALIASES_BY_SPECIES: Record<Species, AliasesByComponent> = {
  dog: {
    Rabies: RABIES_ALIASES,
    DHPP: [...DHPP_ALIASES, ...DHPP_WITH_LEPTO_ALIASES, 'distemper parvo', 'vanguard plus 5'],
    Bordetella: ['kennel cough', 'canine cough', 'kc', 'c5', 'c7', ...BORDETELLA_BRANDS],
    Leptospirosis: ['lepto', 'l2', 'l4', 'lmulti', ...DHPP_WITH_LEPTO_ALIASES],
    Influenza: ['h3n2', 'h3n8', 'civ', 'canine flu'],
    Lyme: ['crlyme', 'borrelia', 'merilym'],
  },
  cat: {
    Rabies: RABIES_ALIASES,
    FVRCP: ['rcp', 'rcpch', 'hcp', 'f3', 'f4', 'f5', 'tricat', 'feline distemper', 'leucofeligen'],
    FeLV: ['leukemia', 'leukaemia', 'f5', 'leucogen', 'leukocell', 'leucofeligen'],
  },
  rabbit: {
    RHD: ['rhdv', 'vhd', 'rvhd', 'filavac', 'eravac', 'cylap'],
    Myxomatosis: ['myxo'],
  },
  bird: {},
  reptile: {},
  other: { Rabies: RABIES_ALIASES },
}

export function getVaccineSuggestions(species: Species): string[] {
  return Object.keys(ALIASES_BY_SPECIES[species])
}

export function getVaccineAliases(species: Species): AliasesByComponent {
  return ALIASES_BY_SPECIES[species]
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
  const patterns = aliases.map((alias) => alias.replace(/ /g, '\\W?').replace(/[a-z]$/, '$&\\d*'))
  return new RegExp(`\\b(${patterns.join('|')})\\b`).test(text)
}
