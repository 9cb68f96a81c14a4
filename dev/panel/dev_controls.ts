/** Off by default. Its state survives a reload, and is applied before the app starts. */
export interface DevSwitch {
  label: string
  onChange(isOn: boolean): void
}

export interface DevAction {
  label: string
  /** Adds a text input, whose content is passed to `run`. */
  placeholder?: string
  /** Stops the app while `run` executes, then launches it again. */
  restartsApp?: boolean
  run(text: string): Promise<void> | void
}

/** Some ports, with the dev panel controls that steer them. */
export interface StandIns<Ports> {
  ports: Ports
  switches?: DevSwitch[]
  actions?: DevAction[]
  /** Runs before each launch of the app. */
  prepareLaunch?(): Promise<void>
}

export function collectControls(
  standIns: readonly StandIns<unknown>[],
): Omit<StandIns<never>, 'ports'> {
  return {
    switches: standIns.flatMap(({ switches = [] }) => switches),
    actions: standIns.flatMap(({ actions = [] }) => actions),
    async prepareLaunch() {
      for (const standIn of standIns) await standIn.prepareLaunch?.()
    },
  }
}
