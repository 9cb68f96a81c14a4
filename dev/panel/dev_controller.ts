import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Ports } from '@/ports/ports'
import { createDeviceStore, type DeviceStore } from '@/services/common/device_store'
import { createSampleActions } from '../samples/sample_actions'
import type { DevAction, DevSwitch, StandIns } from './dev_controls'

export interface DevController {
  switches: DevSwitch[]
  actions: DevAction[]
  switchStore: DeviceStore<Record<string, boolean>>
  /** Undefined while the app is stopped; otherwise it differs for each launch. */
  launchIdStore: StoreApi<string | undefined>
  setSwitch(label: string, isOn: boolean): Promise<void>
  runAction(label: string, text?: string): Promise<void>
}

export async function createDevController({
  ports,
  switches = [],
  actions: standInActions = [],
  prepareLaunch,
}: StandIns<Ports>): Promise<DevController> {
  const switchStore = createDeviceStore<Record<string, boolean>>(ports.storage, 'dev-switches', {})
  const launchIdStore = createStore<string | undefined>(() => ports.cryptography.createUuid())
  const sampleActions = createSampleActions(ports).map((action) => ({ ...action, group: 'Data' }))
  const actions = [...sampleActions, ...standInActions]

  async function setSwitch(label: string, isOn: boolean): Promise<void> {
    findControl(switches, label).onChange(isOn)
    await switchStore.update({ [label]: isOn })
  }

  async function runAction(label: string, text = ''): Promise<void> {
    const action = findControl(actions, label)
    if (!action.restartsApp) return action.run(text)
    launchIdStore.setState(undefined)
    try {
      await action.run(text)
    } finally {
      await applyStoredSwitches()
      await prepareLaunch?.()
      launchIdStore.setState(ports.cryptography.createUuid())
    }
  }

  async function applyStoredSwitches(): Promise<void> {
    const previousStates = switchStore.getState()
    await switchStore.load()
    for (const { label, onChange } of switches) {
      const isOn = switchStore.getState()[label] ?? false
      if (isOn !== (previousStates[label] ?? false)) onChange(isOn)
    }
  }

  await applyStoredSwitches()
  await prepareLaunch?.()
  return { switches, actions, switchStore, launchIdStore, setSwitch, runAction }
}

function findControl<Control extends { label: string }>(
  controls: Control[],
  label: string,
): Control {
  const control = controls.find((candidate) => candidate.label === label)
  if (!control) throw new Error(`No dev control has the label "${label}"`)
  return control
}
