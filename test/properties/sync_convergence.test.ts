import fc from 'fast-check'
import { buildDocument, buildWeight } from '../support/builders'
import { SyncSimulation } from '../support/sync_simulation'

const RUN_OPTIONS = { numRuns: 1000, seed: 20270109 }
const TIMEOUT_MS = 600_000

const STEP_ACTIONS = {
  edit: (simulation, device, { recordId }) =>
    simulation.commitEdit(device, buildWeight({ id: recordId })),
  delete: (simulation, device, { recordId }) => deleteRecord(simulation, device, recordId),
  async addDocument(simulation, device) {
    const id = device.ports.cryptography.createUuid()
    const filePath = `files/${id}.jpg`
    await device.ports.documentFiles.write(filePath, `content of ${filePath}`)
    await simulation.commitEdit(device, buildDocument({ id, filePath }))
  },
  sync: (simulation, device) => simulation.syncDevice(device),
  compact: (simulation, device) => simulation.syncDevice(device, { compacts: true }),
  editDuringSync: (...args) =>
    Promise.all([STEP_ACTIONS.sync(...args), STEP_ACTIONS.edit(...args)]),
  toggleOffline: (_, { cloud }) => (cloud.isOffline = !cloud.isOffline),
  restart: (simulation, device) => simulation.restartDevice(device),
  clone: (simulation, original) => simulation.addDevice({ original }),
  emptyServer: ({ server }) => server.files.clear(),
}

const STEP_WEIGHTS = {
  edit: 8,
  delete: 3,
  addDocument: 2,
  sync: 6,
  compact: 10,
  editDuringSync: 3,
  toggleOffline: 2,
  restart: 2,
  clone: 1,
}

function createWeightedArbitrary(weights) {
  const entries = Object.entries(weights)
  return fc.oneof(...entries.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })))
}

/** In each round, every device takes one step, and all steps run concurrently. */
function createScenarioArbitrary(stepWeights) {
  const step = fc.record({
    action: createWeightedArbitrary(stepWeights),
    recordId: fc.constantFrom('a', 'b', 'c', 'd'),
  })
  const networkEvent = fc.record({
    latency: fc.nat(40),
    fault: createWeightedArbitrary({ none: 16, truncatedUpload: 3, lostResponse: 1 }),
  })
  return fc.record({
    rounds: fc.array(fc.array(step, { minLength: 5, maxLength: 5 }), {
      minLength: 2,
      maxLength: 10,
    }),
    networkEvents: fc.array(networkEvent, { minLength: 23, maxLength: 23 }),
  })
}

const anyScenario = createScenarioArbitrary(STEP_WEIGHTS)
const scenarioWithDataLoss = createScenarioArbitrary({ ...STEP_WEIGHTS, emptyServer: 2 })

function deleteRecord(simulation, device, id) {
  return simulation.commitEdit(device, { id, type: 'weight', deletedAt: device.ports.clock.now() })
}

async function runScenario(simulation, { rounds, networkEvents }) {
  simulation.networkEvents = networkEvents
  for (const steps of rounds) {
    await Promise.all(
      simulation.devices.map((device, index) => {
        const step = steps[index]
        return step && STEP_ACTIONS[step.action](simulation, device, step)
      }),
    )
  }
  await simulation.settleDevices()
}

function getRevisionsById(records) {
  return Object.fromEntries(records.map(({ id, revisionId }) => [id, revisionId]))
}

function getDeviceRevisions({ vault }) {
  return getRevisionsById(vault.getAllRecords())
}

/** Restates the merge rule, so that the expectation does not depend on the code under test. */
function getWinningRevisions(writes) {
  const getRank = ({ updatedAt, deletedAt, revisionId }) =>
    `${updatedAt} ${deletedAt ? 1 : 0} ${revisionId}`
  return getRevisionsById(
    [...writes].sort((left, right) => (getRank(left) < getRank(right) ? -1 : 1)),
  )
}

jest.setTimeout(TIMEOUT_MS)

describe('four devices with clocks a year apart, on a faulty network', () => {
  it('converge on the winning write of every record', () =>
    fc.assert(
      fc.asyncProperty(anyScenario, async (scenario) => {
        const simulation = await SyncSimulation.start()

        await runScenario(simulation, scenario)

        const expected = getWinningRevisions(simulation.writes)
        for (const device of simulation.devices)
          expect(getDeviceRevisions(device)).toEqual(expected)
      }),
      RUN_OPTIONS,
    ))

  it('leave the whole vault on the server, even one that loses its files', () =>
    fc.assert(
      fc.asyncProperty(scenarioWithDataLoss, async (scenario) => {
        const simulation = await SyncSimulation.start()
        await runScenario(simulation, scenario)

        const newDevice = await simulation.addDevice()
        await simulation.syncDevice(newDevice)

        expect(getDeviceRevisions(newDevice)).toEqual(getWinningRevisions(simulation.writes))
      }),
      RUN_OPTIONS,
    ))

  it('receive every file intact', () =>
    fc.assert(
      fc.asyncProperty(anyScenario, async (scenario) => {
        const simulation = await SyncSimulation.start()

        await runScenario(simulation, scenario)

        const paths = simulation.writes.flatMap(({ filePath }) => filePath ?? [])
        for (const { ports } of simulation.devices) {
          const contents = await Promise.all(
            paths.map((path) => ports.documentFiles.readText(path)),
          )
          expect(contents).toEqual(paths.map((path) => `content of ${path}`))
        }
      }),
      RUN_OPTIONS,
    ))

  it('never revive a deleted record from a stale copy', () =>
    fc.assert(
      fc.asyncProperty(
        scenarioWithDataLoss,
        fc.nat(3),
        fc.nat(3),
        async (scenario, writerIndex, deleterIndex) => {
          const simulation = await SyncSimulation.start()
          await simulation.commitEdit(
            simulation.devices[writerIndex],
            buildWeight({ id: 'deleted' }),
          )
          await simulation.settleDevices()

          await deleteRecord(simulation, simulation.devices[deleterIndex], 'deleted')
          await runScenario(simulation, scenario)

          for (const { vault } of simulation.devices) {
            expect(vault.getRecord('deleted').deletedAt).toBeDefined()
          }
        },
      ),
      RUN_OPTIONS,
    ))

  it('delete nothing when the server is emptied', () =>
    fc.assert(
      fc.asyncProperty(anyScenario, async (scenario) => {
        const simulation = await SyncSimulation.start()
        await runScenario(simulation, scenario)
        const expected = simulation.devices.map(getDeviceRevisions)

        simulation.server.files.clear()
        await simulation.settleDevices()

        expect(simulation.devices.map(getDeviceRevisions)).toEqual(expected)
      }),
      RUN_OPTIONS,
    ))
})
