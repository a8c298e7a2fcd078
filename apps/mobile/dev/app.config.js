const { expo } = require("../app.json")

// Asset paths in app.json are relative to the production project, one directory up.
const productionConfig = JSON.parse(JSON.stringify(expo).replaceAll("./assets/", "../assets/"))

module.exports = {
  ...productionConfig,
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single", favicon: "../assets/logo.png" },
}
