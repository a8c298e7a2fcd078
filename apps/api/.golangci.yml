version: "2"

run:
  allow-parallel-runners: true

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - misspell
    - revive
    - unparam
  settings:
    depguard:
      rules:
        platform:
          list-mode: lax
          files: ["**/internal/platform/**", "!$test"]
          allow: [loggia/api/internal/platform]
          deny:
            - {pkg: loggia/api/internal, desc: platform packages import no feature}
        production:
          list-mode: lax
          files: ["**/cmd/**", "**/internal/**", "!**/internal/testutil/**", "!$test"]
          deny:
            - {pkg: loggia/api/dev, desc: the production binary builds without dev/}
            - {pkg: loggia/api/internal/testutil, desc: the production binary holds no test code}
  exclusions:
    presets:
      - std-error-handling

formatters:
  enable:
    - gofmt

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
