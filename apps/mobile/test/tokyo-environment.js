const NetworkEnvironment = require("./environment")

/** Runs a test file on a phone in Asia/Tokyo; a test cannot set TZ, because its process.env is a copy. */
module.exports = class TokyoEnvironment extends NetworkEnvironment {
  async setup() {
    this.previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone
    process.env.TZ = "Asia/Tokyo"
    await super.setup()
  }

  async teardown() {
    process.env.TZ = this.previousTimeZone
    await super.teardown()
  }
}
