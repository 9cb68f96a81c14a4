interface DevControl {
  label: string
  /** The panel's heading above the control. `collectControls` sets it. */
  group?: string
}

/** Off by default. Its state survives a reload, and is applied before the app starts. */
export interface DevSwitch extends DevControl {
  onChange(isOn: boolean): void
}

export interface DevAction extends DevControl {
  /** Adds a text input, whose content is passed to `run`. */
  placeholder?: string
  /** Stops the app while `run` executes, then launches it again. */
  restartsApp?: boolean
  run(text: string): Promise<void> | void
}

/** Some ports, with the dev panel controls that configure them. */
export interface StandIns<Ports> {
  ports: Ports
  switches?: DevSwitch[]
  actions?: DevAction[]
  /** Runs before each launch of the app. */
  prepareLaunch?(): Promise<void>
}

type Controls = Omit<StandIns<unknown>, 'ports'>

export function collectControls(standInsByGroup: Record<string, Controls>): Required<Controls> {
  const entries = Object.entries(standInsByGroup)
  return {
    switches: entries.flatMap(([group, { switches = [] }]) =>
      switches.map((control) => ({ ...control, group })),
    ),
    actions: entries.flatMap(([group, { actions = [] }]) =>
      actions.map((control) => ({ ...control, group })),
    ),
    async prepareLaunch() {
      for (const [, standIn] of entries) await standIn.prepareLaunch?.()
    },
  }
}
