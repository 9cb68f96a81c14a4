import { formatCrashReport, toCrashReport } from './crash_report'

it('omits a message that quotes a record', () => {
  const error = new SyntaxError('Unexpected token in "Biscuit\n at 14 Quay Street"')

  expect(formatCrashReport(toCrashReport(error, 0, '1.0.0'))).not.toMatch(/Biscuit|Quay/)
})

it('keeps the stack frames', () => {
  expect(toCrashReport(new Error('failure'), 0, '1.0.0').stackFrames[0]).toContain(
    'crash_report.test.ts',
  )
})
