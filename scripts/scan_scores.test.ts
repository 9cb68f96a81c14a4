import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { formatPrediction, readScanCases } from './scan_cases'

function scoreCases(caseDirectory) {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'scan-predictions-'))
  const predictionsPath = join(outputDirectory, 'predictions.jsonl')
  writeFileSync(predictionsPath, readScanCases(caseDirectory).map(formatPrediction).join('\n'))
  const scorerArguments = [join(__dirname, 'score_scans.mjs'), caseDirectory, predictionsPath]
  const output = execFileSync(process.execPath, scorerArguments, { encoding: 'utf8' })
  rmSync(outputDirectory, { recursive: true })

  const mismatches = output.trim().split('\n')
  return { metrics: JSON.parse(mismatches.pop()), mismatches }
}

describe.each([
  ['reference', 0.2],
  ['varied', 0.5],
  ['cell_lines', 0.5],
])('the scores on the %s cases', (directoryName, maxFalseFlagRate) => {
  let score

  beforeAll(() => {
    score = scoreCases(join(__dirname, '../test/fixtures/scans', directoryName))
  })

  it('have a fieldAccuracy of at least 0.95', () => {
    expect(score.metrics.fieldAccuracy).toBeGreaterThanOrEqual(0.95)
  })

  it.each(['SILENT', 'WRONG_PET', 'READABLE_ERROR'])('have no %s mismatch', (kind) => {
    expect(score.mismatches.filter((mismatch) => mismatch.includes(`: ${kind}`))).toEqual([])
  })

  it(`have a falseFlagRate of at most ${maxFalseFlagRate}`, () => {
    expect(score.metrics.falseFlagRate).toBeLessThanOrEqual(maxFalseFlagRate)
  })
})
