import { SPECIES, type Species } from '../../../pets/pet'
import { getVaccineAliases } from '../../../vaccines/vaccine_components'
import { VACCINATION_TERMS } from './date_labels'
import { compileTerms } from './term_pattern'

/**
 * Words that show which vaccine a line is about, but are not its aliases: a parvovirus dose is in
 * the DHPP family, and still does not supersede a DHPP dose.
 */
const RELATED_TERMS: Record<string, string> = {
  Rabies:
    'rabie*, rables, rabic*, anti r?rab*, rage, rv, tollwut*, nobivac t, biocan r, wscieklizn*',
  DHPP: `
    distemper, parvo*, adeno*, hepatitis, cdv, cpv, cav, dh?a?2?l?pp*, da2*, dazp*, dhp*, dap,
    5 in 1, 6 in 1, 7 in 1, 5 way, staupe, shp*, carre, chp*, moquillo, polivalente, cimurro,
    cep*pi, hondenziekte, esgana`,
  Bordetella: `
    bord, bordet*, bordat*, bb, bbpi, tracheobronchitis, kennelhoest, zwingerhusten,
    toux de chenil`,
  Leptospirosis: 'lepto*, dh?a?2?ppi?v?l, dh?a?2?lpp*, chppi?l*, shppi?l*',
  Influenza: 'flu',
  Lyme: 'borreli*',
  Coronavirus: 'corona*',
  Leishmaniasis: 'leishman*, letifend, canileish',
  Rattlesnake: 'rattlesnake, crotalus',
  FVRCP: `
    fvrc*, fvr, rcp*, distemper, panleu*, calici*, rhinotrach*, herpes*, enteritis, cat flu, flu,
    influenza, parvo*, crp, cvr, felocell 3, felocell 4, fpv, fcv, fhv, chlamyd*, 3 in 1,
    katzenschnupfen, katzenseuche, typhus, coryza, trivalente, kattenziekte, niesziekte`,
  FeLV: 'fel*v, leuk?c?a?emi*, leucose, leukose',
  FIV: 'fiv',
  RHD: 'rvhd, ha?emorrhagic disease, calici*',
  Myxomatosis: 'myxo*, mixomatos*',
}

/** Part of both DHPP and kennel cough products, so it identifies neither family. */
const PARAINFLUENZA_TERMS = 'para influenza, cpiv?, pi'

const PRODUCT_TERMS = `
  nobivac, purevax, vanguard, recombitek, duramune, versican, versiguard, versifel, eurican,
  canigen, feligen, felocell, fel o vax, fevaxyn, protech, canvac, biocan, biofel, ultra fel,
  trucan, trufel, solo jec, spectra, primodog, canixin, imrab, defensor, rabvac, rabisin,
  bronchicine, bronchi shield, leucogen, leucofeligen, leukocell, filavac, eravac, cylap`

interface VaccineFamily {
  name: string
  /** Undefined for a family that the alias table does not have. */
  species?: Species
  terms: string
}

const ALIASED_FAMILIES: VaccineFamily[] = SPECIES.flatMap((species) =>
  Object.entries(getVaccineAliases(species)).map(([name, aliases]) => ({
    name,
    species,
    terms: [name.toLowerCase(), ...aliases, RELATED_TERMS[name]].join(','),
  })),
)

const OTHER_FAMILIES: VaccineFamily[] = Object.entries(RELATED_TERMS)
  .filter(([name]) => !ALIASED_FAMILIES.some((family) => family.name === name))
  .map(([name, terms]) => ({ name, terms }))

export const VACCINE_FAMILIES = [...ALIASED_FAMILIES, ...OTHER_FAMILIES].map((family) => ({
  ...family,
  pattern: compileTerms(family.terms),
}))

export const VACCINE_PRODUCT = compileTerms(PRODUCT_TERMS)

/** A disease, an abbreviation or a product. */
export const VACCINE_TERM = compileTerms(
  PRODUCT_TERMS,
  PARAINFLUENZA_TERMS,
  ...new Set(VACCINE_FAMILIES.map(({ terms }) => terms)),
)

/** The diseases that a core vaccine combines. */
export const SINGLE_DISEASE = compileTerms(`
  distemper, parvo*, adeno*, hepatitis, panleu*, calici*, rhinotrach*, herpes*, enteritis, flu,
  chlamyd*`)

/** Turns a vaccine's name into the label of a field, as in "Rabies due". */
export const VACCINE_FIELD_WORD = compileTerms('date*, due, tag, exp*, last, next, given, valid*')

export const VACCINATION_WORD = compileTerms(VACCINATION_TERMS)

/** Words that belong to a vaccine's name when they are next to a `VACCINE_TERM`. */
export const NAME_QUALIFIER = compileTerms(`
  canine, feline, oral, intra nasal, nasal, injectable, bivalent, killed, mlv, recombinant,
  virus, plus, trio, combo, tf, 1 tf, 3 tf, 2 way, 4 way, 1 years?, 2 years?, 3 years?, 1 yrs?,
  2 yrs?, 3 yrs?`)

export const MANUFACTURER = compileTerms(`
  zoetis, pfizer, merck, msd, intervet, boehringer, ingelheim, merial, elanco, virbac, bioveta,
  hipra, ceva, fort dodge, filavie, animal health`)
