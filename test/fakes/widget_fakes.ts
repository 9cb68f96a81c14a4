class FakeWidgetStore {
  snapshot = undefined
  writeCount = 0
  failsWrites = false

  async write(snapshot) {
    this.writeCount += 1
    if (this.failsWrites) throw new Error('Simulated widget write failure')
    this.snapshot = snapshot
  }

  getTitles() {
    return this.snapshot.items.map(({ title }) => title)
  }
}

/** `options.widgetPlatform` selects the platform whose instructions the widget page shows. */
export function createWidgetFakes(_device, { widgetPlatform = 'android' } = {}) {
  return {
    widgetStore: new FakeWidgetStore(),
    widgetHost: { platform: widgetPlatform, requestPin: jest.fn(async () => true) },
  }
}
