import { DATE_LABEL_TERMS } from './date_labels'
import { compileTerms } from './term_pattern'

const LOT = `
  lots?, lot no, 1ot, batch*, serial, ser no, ser, s n, b n, l n, b no, ch b, charge nr,
  chargen*, charge, lote, lotto, lotn*, partij*, serie, serii`

const WEIGHT = `
  weigh*, wt, wgt, bw, bodyweight, gewicht, korpergewicht, poids, peso, waga, vikt`

const PATIENT = `
  patients?, pets?, animals?, dogs?, cats?, rabbits?, puppy, kitten, pt, guest, call name,
  known as, tier, tiername, tieres, dier, mascota, paciente, paziente, animale, hund, katze,
  chien, chat, perro, gato, hond, kat`

const NAME = 'name, named, for, re, regarding, subject, nom, naam, nombre, nome, imie'

/** Fields whose value can equal a pet's name without being the patient. */
const OTHER_PARTY = `
  owners?, owned, clients?, customer, guardian, parent, adopter, foster, breeder, buyer,
  purchaser, keeper, consign*, policyholder, holder, contact, surname, last, first, family,
  bill to, sold to, ship to, attn, dear, vets?, veterinar*, doctor, dr, dvm, surgeon, clinician,
  provider, prescriber, pharmacist, technician, tech, nurse, staff, cashier, by, signed,
  signature, clinic, hospital, practice, address, street, city, town, suburb, colou?r, markings,
  sire, dam, mother, father, siblings?, litter*, housemate, other pets?, also, besitzer*,
  halter*, tierhalter*, tierarzt*, proprietaire, propietario, proprietario, eigenaar, dierenarts`

const SPECIES = 'species, tierart, espece, especie, specie, diersoort'

const OTHER_FIELD = `
  breed, sex, gender, age, microchip, chip, id, no, number, tag, phone, telephone, tel, e mail,
  zip, description, items?, products?, details, type, treatments?, procedures?, tests?, results?,
  status, manufacturer, mfr, mfg, maker, producer, brand, label, sticker, stamp, initials, route,
  site, location, duration, interval, frequency, qty, quantity, price, amount, total, cost, fee,
  code, notes?, comments?, remarks, reason, diseases?, against, protect*, medications?,
  medicines?, drugs?, strength, dosage, directions, instructions, licen*, temp*, pulse, rate,
  condition, valid*, time, today, from, to, dd mm, mm dd, hersteller, unterschrift, stempel,
  fabrica*, firma, cachet, handtekening, rasse, race, raza`

export const LOT_LABEL = compileTerms(LOT)
export const WEIGHT_LABEL = compileTerms(WEIGHT)
export const PATIENT_LABEL = compileTerms(PATIENT)
export const NAME_LABEL = compileTerms(NAME)
export const OTHER_PARTY_LABEL = compileTerms(OTHER_PARTY)
export const SPECIES_LABEL = compileTerms(SPECIES)
export const OTHER_FIELD_LABEL = compileTerms(OTHER_FIELD, SPECIES, WEIGHT)

export const FIELD_LABEL = compileTerms(
  ...[DATE_LABEL_TERMS, LOT, WEIGHT, PATIENT, NAME, OTHER_PARTY, SPECIES, OTHER_FIELD],
)
