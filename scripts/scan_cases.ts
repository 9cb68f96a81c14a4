import { readdirSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import type { OcrPage } from '../src/domain/scan/ocr_line'
import type { ParsedField, ScanInput } from '../src/domain/scan/parsed_scan'
import { parseScan } from '../src/domain/scan/parser/parse_scan'

interface ScanCase {
  name: string
  input: ScanInput
}

type CaseFile = Omit<ScanInput, 'pages'> & { ocr: OcrPage }

/** Reads the parser's input from each `.json` file of `caseDirectory`, without the labels. */
export function readScanCases(caseDirectory: string): ScanCase[] {
  const fileNames = readdirSync(caseDirectory).filter((fileName) => fileName.endsWith('.json'))
  return fileNames.sort().map((fileName) => {
    const json = readFileSync(join(caseDirectory, fileName), 'utf8')
    const { ocr, pets, today, locale } = JSON.parse(json) as CaseFile
    return { name: basename(fileName, '.json'), input: { pages: [ocr], pets, today, locale } }
  })
}

/** Returns the scored fields of the parsed case as one line of JSON. */
export function formatPrediction({ name, input }: ScanCase): string {
  const { readable, pet, vaccines, visit, weight, medications } = parseScan(input)
  return JSON.stringify({
    case: name,
    readable,
    petId: pet.status === 'matched' ? pet.petId : null,
    vaccines: vaccines.map((vaccine) => ({
      name: toScoredField(vaccine.name),
      givenOn: toScoredField(vaccine.givenOn),
      expiresOn: toScoredField(vaccine.expiresOn),
      lotNo: toScoredField(vaccine.lotNo),
    })),
    visit: visit && { date: toScoredField(visit.date), costCents: toScoredField(visit.costCents) },
    weightGrams: toScoredField(weight?.grams),
    medications: medications.map((medication) => ({
      name: toScoredField(medication.name),
      refillOn: toScoredField(medication.refillOn),
    })),
  })
}

function toScoredField(field?: ParsedField<unknown>): { value: unknown; flagged: boolean } {
  return { value: field?.value ?? null, flagged: field?.flagged ?? false }
}
