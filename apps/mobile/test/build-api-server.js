const { execFileSync } = require("node:child_process")
const path = require("node:path")

/** Global setup for Jest and Playwright: compiles the server entry points that tests start. */
module.exports = function buildApiServer() {
  execFileSync("go", ["build", "-o", "dist/test/", "./dev", "./cmd/loggia"], {
    cwd: path.resolve(__dirname, "../../api"),
    stdio: "inherit",
  })
}
