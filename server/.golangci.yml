version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errname
    - errorlint
    - exhaustive
    - gocognit
    - gocritic
    - intrange
    - lll
    - misspell
    - modernize
    - nakedret
    - nestif
    - nilerr
    - noctx
    - predeclared
    - revive
    - sloglint
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
    - wastedassign
  settings:
    depguard:
      rules:
        release:
          files:
            [
              '$all',
              '!$test',
              '!**/server/{dev,benchmark}/**',
              '!**/apptest/**',
              '!**/postgrestest/**',
            ]
          deny:
            - { pkg: larum.app/server/dev, desc: the release must build without dev }
            - { pkg: larum.app/server/internal/apptest, desc: the release holds no fakes }
        domain:
          files:
            ['**/server/internal/**', '!$test', '!**/internal/{app,apptest,httpapi,realtime}/**']
          deny:
            - {
                pkg: larum.app/server/internal/httpapi,
                desc: a domain package imports no transport,
              }
            - {
                pkg: larum.app/server/internal/realtime,
                desc: a domain package imports no transport,
              }
            - {
                pkg: larum.app/server/internal/socketio,
                desc: a domain package imports no transport,
              }
            - {
                pkg: larum.app/server/internal/jobs,
                desc: a domain package does not schedule itself,
              }
        socketio:
          files: ['**/internal/socketio/**', '!$test']
          deny:
            - { pkg: larum.app/server, desc: the protocol knows nothing of the product }
    exhaustive:
      default-signifies-exhaustive: true
    gocognit:
      min-complexity: 20
    lll:
      line-length: 140
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofumpt, goimports]
  settings:
    goimports:
      local-prefixes: [larum.app/server]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
