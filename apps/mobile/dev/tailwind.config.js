const baseConfig = require("../tailwind.config")

module.exports = {
  ...baseConfig,
  content: [...baseConfig.content, `${__dirname}/*.tsx`, `${__dirname}/browser/*.tsx`],
}
