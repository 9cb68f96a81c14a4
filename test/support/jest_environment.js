const { TestEnvironment } = require('jest-environment-node')

const DEFAULT_TIME_ZONE = 'America/New_York'

function setProcessTimeZone(timeZone) {
  process.env.TZ = timeZone
}

/** A test sees only a copy of `process.env`, so the time zone has to be set from out here. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup()
    setProcessTimeZone(DEFAULT_TIME_ZONE)
    this.global.setProcessTimeZone = setProcessTimeZone
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setProcessTimeZone(DEFAULT_TIME_ZONE)
  }
}
