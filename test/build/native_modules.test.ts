import { listAutolinkedModules } from './build_output'

describe.each([
  ['apple', ['DocumentReaderModule', 'PassKitModule', 'StoreKitModule']],
  ['android', ['app.tailkeep.documentreader.DocumentReaderModule']],
])('autolinking on %s', (platform, classNames) => {
  const resolution = JSON.stringify(listAutolinkedModules(platform))

  it.each(classNames)('finds %s', (className) => {
    expect(resolution).toContain(`"${className}"`)
  })
})
