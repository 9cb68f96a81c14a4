import { compileTerms, concatPatterns, unionPatterns } from './term_pattern'

/** Each line is one active ingredient, followed by its other names and its brands. */
const INGREDIENTS = `
  afoxolaner, nexgard, esafoxolaner
  amlodipine, norvasc, amodip
  amoxicillin, amoxycillin, clavamox, clavacillin, synulox, clavaseptin, noroclav, kesium, amoxyclav
  benazepril, fortekor, cardalis
  bexagliflozin, bexacat
  buprenorphine, buprenex, vetergesic
  capromorelin, entyce, elura
  carbimazole, vidalta
  carprofen, rimadyl, novox, vetprofen, carprieve, carprodyl
  cefpodoxime, simplicef
  cephalexin, cefalexin*, rilexine, keflex
  cetirizine, zyrtec
  chlorhexidine, malaseb
  clindamycin, antirobe
  clomipramine, clomicalm
  clopidogrel, plavix
  cyclosporine?, ciclosporine?, atopica, optimmune
  deracoxib, deramaxx
  diphenhydramine, benadryl
  doxycycline, ronaxan, vibravet
  emodepside, profender, felpreva
  enrofloxacin, baytril
  famotidine, pepcid
  fenbendazole, panacur
  fipronil, frontline, broadline, effipro
  firocoxib, previcox
  fluoxetine, reconcile, prozac
  fluralaner, bravecto
  furosemide?, frusemide, salix, lasix
  fusidic acid, isaderm, isathal, canaural
  gabapentin*, neurontin
  gentamicin, otomax, mometamax, easotic
  grapiprant, galliprant
  ilunocitinib, zenrelia
  imidacloprid, advantage, advantix, advocate, seresto, prinovox, moxidectin
  insulin, glargine, vetsulin, caninsulin, prozinc, lantus
  ivermectin, heartgard, iverhart, tri heart
  levetiracetam, keppra
  levothyroxine, thyro tabs, soloxine, thyforon
  lotilaner, credelio
  marbofloxacin, zeniquin, marbocyl
  maropitant, cerenia
  meloxicam, metacam, loxicom, meloxidyl, rheumocam, meloxaid
  methimazole, thiamazole, felimazole, thyronorm, tapazole
  metoclopramide, emeprid
  metronidazole, flagyl, metrobactin
  miconazole, surolan
  milbemycin, interceptor, sentinel, milbemax, milpro, milprazon
  mirtazapine, mirataz
  nitenpyram, capstar
  oclacitinib, apoquel
  omeprazole, prilosec
  ondansetron, zofran
  phenobarbit*, epiphen
  phenylpropanolamine, proin, propalin
  pimobendan, vetmedin, cardisure
  pradofloxacin, veraflox
  praziquantel, drontal, droncit, endogard
  predniso*, prednicare, temaril
  pyrantel, strongid, nemex
  robenacoxib, onsior
  sarolaner, simparica
  selamectin, revolution, stronghold
  spinosad, comfortis, trifexis
  sucralfate, carafate
  sulfadimethoxine, albon
  telmisartan, semintra
  torasemide, upcard
  trilostane, vetoryl
  trimethoprim, sulfamethoxazole, sulfatrim, tribrissen
  tylosin, tylan
  velagliflozin, senvelgo`
  .trim()
  .split('\n')

const OTHER_DRUGS = `
  amantadine, atenolol, cisapride, dexamethasone, hydroxyzine, lactulose, methocarbamol,
  paracetamol, ponazuril, potassium bromide, pregabalin, spironolactone, terbinafine,
  toltrazuril, tramadol, trazodone, ursodiol, zonisamide, animax, aurizon, cosequin, dasuquin,
  denamarin, fortiflora, incurin, pexion, posatex, pro kolin, proviable, sileo, tresaderm,
  vectra, yumove`

export const INGREDIENT_PATTERNS = INGREDIENTS.map((names) => compileTerms(names))

/** The stems that international nonproprietary names share within a class. */
const GENERIC_STEM =
  /\b[a-z]{2,12}(?:cill?in|mycin|cycline|floxacin|conazol|idazol|prazol|profen|oxicam|coxib|azepril|alapril|sartan|otidine|azepam|azolam)[aeo]?\b/

export const LISTED_DRUG_NAME = concatPatterns(
  compileTerms(...INGREDIENTS, OTHER_DRUGS),
  /(?: (?:plus|trio|spectra|spectrum|combo|multi|gold|ii)\b)?/,
)

export const DRUG_NAME = unionPatterns(LISTED_DRUG_NAME, GENERIC_STEM)
