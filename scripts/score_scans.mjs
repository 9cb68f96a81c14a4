// Usage: node scripts/score_scans.mjs CASE_DIRECTORY PREDICTIONS.jsonl
// Lists each mismatch, then prints the metrics as one JSON line. docs/scan_parser.md defines the metrics.
import { readdirSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'

const WEIGHT_TOLERANCE_GRAMS = 10
const MAX_NAME_LENGTH = 100 // Prevents a whole page from matching nameAnyOf.
const RECORD_KEYS = {
  vaccines: ['name', 'givenOn', 'expiresOn', 'lotNo'],
  medications: ['name', 'refillOn'],
}

const normalizeLotNo = (lotNo) => String(lotNo).replace(/\s/g, '').toUpperCase()
const getExpectedValue = (record, key) =>
  (key === 'name' ? record?.nameAnyOf : record?.[key]) ?? null
const computeRatio = (count, total) => (total ? Number((count / total).toFixed(4)) : 0)

function isCorrect(key, expected, actual) {
  if (expected == null || actual == null) return false
  if (key === 'name') {
    const name = String(actual).toLowerCase()
    return name.length <= MAX_NAME_LENGTH && expected.some((alias) => name.includes(alias))
  }
  if (key === 'lotNo') return normalizeLotNo(expected) === normalizeLotNo(actual)
  if (key === 'weightGrams') return Math.abs(expected - actual) <= WEIGHT_TOLERANCE_GRAMS
  return expected === actual
}

// Pairs records one-to-one in any order, most correct fields first. The names must match unless
// the predicted name is null or the expected name is illegible.
function pairRecords(collection, expectedRecords, predictedRecords, illegibleFieldPaths) {
  const pairs = expectedRecords.map((expected, index) => ({
    prefix: `${collection}.${index}.`,
    expected,
  }))
  const candidates = pairs.flatMap((pair) =>
    predictedRecords.map((predicted) => {
      const correctKeys = RECORD_KEYS[collection].filter((key) =>
        isCorrect(key, getExpectedValue(pair.expected, key), predicted[key]?.value),
      )
      const isNameUnknown =
        predicted.name?.value == null || illegibleFieldPaths.includes(`${pair.prefix}name`)
      if (correctKeys.includes('name')) return { pair, predicted, score: 10 + correctKeys.length }
      return { pair, predicted, score: isNameUnknown ? correctKeys.length : 0 }
    }),
  )
  const unpaired = new Set(predictedRecords)
  for (const { pair, predicted, score } of candidates.sort(
    (first, second) => second.score - first.score,
  )) {
    if (score > 0 && !pair.predicted && unpaired.delete(predicted)) pair.predicted = predicted
  }
  return [
    ...pairs,
    ...[...unpaired].map((predicted, index) => ({
      prefix: `${collection}.extra${index}.`,
      predicted,
    })),
  ]
}

function listFields({ expected, illegibleFieldPaths }, prediction) {
  const groups = [
    ...Object.entries(RECORD_KEYS).flatMap(([collection, keys]) =>
      pairRecords(
        collection,
        expected[collection],
        prediction?.[collection] ?? [],
        illegibleFieldPaths,
      ).map((pair) => ({ ...pair, keys })),
    ),
    {
      prefix: 'visit.',
      expected: expected.visit,
      predicted: prediction?.visit,
      keys: ['date', 'costCents'],
    },
    { prefix: '', expected, predicted: prediction, keys: ['weightGrams'] },
  ]
  return groups.flatMap((group) =>
    group.keys.map((key) => ({
      key,
      path: group.prefix + key,
      expected: getExpectedValue(group.expected, key),
      actual: group.predicted?.[key]?.value ?? null,
      flagged: group.predicted?.[key]?.flagged === true,
      ambiguous: group.expected?.ambiguousFieldKeys?.includes(key) ?? false,
      legible: !illegibleFieldPaths.includes(group.prefix + key),
    })),
  )
}

const [caseDirectory, predictionsPath] = process.argv.slice(2)
if (!predictionsPath) {
  console.error('Usage: node scripts/score_scans.mjs CASE_DIRECTORY PREDICTIONS.jsonl')
  process.exit(2)
}
const caseNames = readdirSync(caseDirectory)
  .filter((file) => file.endsWith('.json'))
  .sort()
  .map((file) => basename(file, '.json'))
if (!caseNames.length) throw new Error(`CASE_DIRECTORY ${caseDirectory} contains no .json files`)
const predictionLines = readFileSync(predictionsPath, 'utf8')
  .split('\n')
  .filter((line) => line.trim())
const predictions = new Map(
  predictionLines
    .map((line) => JSON.parse(line))
    .map((prediction) => [prediction.case, prediction]),
)
const counts = {
  field: 0,
  correct: 0,
  silent: 0,
  illegibleSilent: 0,
  wrongPet: 0,
  correctPet: 0,
  unambiguous: 0,
  falseFlag: 0,
  readableError: 0,
}

for (const caseName of caseNames) {
  const scanCase = JSON.parse(readFileSync(join(caseDirectory, `${caseName}.json`), 'utf8'))
  const prediction = predictions.get(caseName)
  const reportMismatch = (kind, path, expected, actual) =>
    console.log(
      `${caseName} ${path}: ${kind}, expected ${JSON.stringify(expected)}, actual ${JSON.stringify(actual ?? null)}`,
    )
  if (!prediction) console.log(`${caseName}: MISSING_CASE`)

  if (prediction?.readable !== scanCase.expected.readable) {
    counts.readableError++
    reportMismatch('READABLE_ERROR', 'readable', scanCase.expected.readable, prediction?.readable)
  }

  const petId = prediction?.petId ?? null
  if (prediction && petId === scanCase.expected.petId) counts.correctPet++
  else {
    if (petId !== null) counts.wrongPet++
    reportMismatch(
      petId === null ? 'MISSING' : 'WRONG_PET',
      'petId',
      scanCase.expected.petId,
      petId,
    )
  }

  for (const { key, path, expected, actual, flagged, ambiguous, legible } of listFields(
    scanCase,
    prediction,
  )) {
    const correct = isCorrect(key, expected, actual)
    const scored = legible && expected !== null
    if (scored) counts.field++
    if (scored && correct) counts.correct++
    if (scored && correct && !ambiguous) counts.unambiguous++

    if (actual === null) {
      if (scored) reportMismatch('MISSING', path, expected, actual)
    } else if (!flagged && (!correct || ambiguous)) {
      counts[legible ? 'silent' : 'illegibleSilent']++
      reportMismatch(
        `${legible ? '' : 'ILLEGIBLE_'}SILENT_${correct ? 'AMBIGUOUS' : 'ERROR'}`,
        path,
        expected,
        actual,
      )
    } else if (!correct) {
      reportMismatch('FLAGGED_ERROR', path, expected, actual)
    } else if (flagged && legible && !ambiguous) {
      counts.falseFlag++
      reportMismatch('FALSE_FLAG', path, expected, actual)
    }
  }
}

console.log(
  JSON.stringify({
    fieldAccuracy: computeRatio(counts.correct, counts.field),
    silentErrorCount: counts.silent,
    illegibleSilentCount: counts.illegibleSilent,
    wrongPetCount: counts.wrongPet,
    petAccuracy: computeRatio(counts.correctPet, caseNames.length),
    falseFlagRate: computeRatio(counts.falseFlag, counts.unambiguous),
    readableErrorCount: counts.readableError,
    fieldCount: counts.field,
  }),
)
