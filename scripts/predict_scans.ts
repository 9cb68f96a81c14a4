import { existsSync } from 'node:fs'
import { resolve } from 'node:path'
import { formatPrediction, readScanCases } from './scan_cases'

const [directoryArgument] = process.argv.slice(2)
// npm runs a script in the package root, and passes the caller's directory as INIT_CWD.
const caseDirectory = directoryArgument && resolve(process.env.INIT_CWD ?? '', directoryArgument)

if (!caseDirectory || !existsSync(caseDirectory)) {
  console.error('Usage: npm run --silent scan:predict -- CASE_DIRECTORY (an existing directory)')
  process.exit(2)
}

for (const scanCase of readScanCases(caseDirectory)) console.log(formatPrediction(scanCase))
