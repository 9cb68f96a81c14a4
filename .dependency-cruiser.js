/** The layers of `src/` that each layer may import, besides itself. */
const ALLOWED_LAYERS = {
  domain: [],
  theme: [],
  ports: ['domain'],
  services: ['domain', 'ports', 'theme'],
  hooks: ['services', 'ports', 'domain', 'theme'],
  presentation: ['hooks', 'domain', 'theme'],
  widgets: ['domain', 'theme'],
  adapters: ['ports', 'domain', 'widgets'],
  app: ['presentation', 'hooks', 'services', 'ports', 'domain', 'theme'],
}

const layerRules = Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
  name: `${layer}-imports`,
  from: { path: `^src/${layer}/` },
  to: { path: '^src/', pathNot: `^src/(${[layer, ...allowedLayers].join('|')})/` },
}))

const rules = [
  ...layerRules,
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'pure-layers',
    from: { path: '^src/(domain|theme|services)/' },
    to: { path: 'node_modules/@?(react|expo)' },
  },
  {
    name: 'native-modules-only-in-adapters',
    from: { path: '^src/', pathNot: '^src/adapters/' },
    to: { path: '^modules/' },
  },
  {
    name: 'entry-imports',
    from: { path: '^index\\.ts$' },
    to: { path: '^src/', pathNot: '^src/(app|adapters)/' },
  },
  {
    name: 'no-tooling-in-production',
    from: { path: '^(index\\.ts|src/|modules/)' },
    to: { path: '^(dev|test|scripts|benchmarks|pass_signer)/' },
  },
]

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
}
