version: '2'

run:
  build-tags: [faults]

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errchkjson
    - errname
    - errorlint
    - exhaustive
    - forbidigo
    - gocognit
    - gocritic
    - godox
    - gosec
    - intrange
    - misspell
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - sloglint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
    - wastedassign
  settings:
    depguard:
      # Imports point down this list: wiring, httpapi, worker, account, moderation, readiness,
      # message, bugreport, exchange, credit, notification, the adapters, database, the basic packages.
      rules:
        production:
          files:
            [
              '!$test',
              '!**/server/dev/**',
              '!**/server/bench/**',
              '!**/server/simulation/**',
              '!**/internal/**test/*.go',
            ]
          deny:
            - { pkg: dozen/server/internal/apitest, desc: test code }
            - { pkg: dozen/server/internal/clock/clocktest, desc: a fake }
            - { pkg: dozen/server/internal/database/databasetest, desc: test code }
            - { pkg: dozen/server/internal/email/emailtest, desc: a fake }
            - { pkg: dozen/server/internal/googleid/googleidtest, desc: a fake }
            - { pkg: dozen/server/internal/imagestore/imagestoretest, desc: test code }
            - { pkg: dozen/server/internal/playstore/playstoretest, desc: a fake }
        httpapi:
          files: ['**/internal/httpapi/**', '!$test']
          deny:
            - { pkg: dozen/server/internal/wiring }
        worker:
          files: ['**/internal/worker/**', '!$test']
          deny:
            - { pkg: dozen/server/internal/wiring }
            - { pkg: dozen/server/internal/httpapi }
        account:
          files: ['**/internal/account/**', '!$test']
          deny:
            - { pkg: dozen/server/internal/wiring }
            - { pkg: dozen/server/internal/httpapi }
            - { pkg: dozen/server/internal/worker }
        moderation:
          files: ['**/internal/moderation/**', '!$test']
          deny:
            - { pkg: dozen/server/internal/wiring }
            - { pkg: dozen/server/internal/httpapi }
            - { pkg: dozen/server/internal/worker }
            - { pkg: dozen/server/internal/account }
        readiness:
          files: ['**/internal/readiness/**', '!$test']
          deny:
            - { pkg: dozen/server/internal/wiring }
            - { pkg: dozen/server/internal/httpapi }
            - { pkg: dozen/server/internal/worker }
            - { pkg: dozen/server/internal/account }
            - { pkg: dozen/server/internal/moderation }
        message:
          files: ['**/internal/message/**', '!$test']
          deny:
            - { pkg: dozen/server/internal/wiring }
            - { pkg: dozen/server/internal/httpapi }
            - { pkg: dozen/server/internal/worker }
            - { pkg: dozen/server/internal/account }
            - { pkg: dozen/server/internal/moderation }
            - { pkg: dozen/server/internal/readiness }
        bugreport:
          files: ['**/internal/bugreport/**', '!$test']
          deny:
            - { pkg: dozen/server/internal/wiring }
            - { pkg: dozen/server/internal/httpapi }
            - { pkg: dozen/server/internal/worker }
            - { pkg: dozen/server/internal/account }
            - { pkg: dozen/server/internal/moderation }
            - { pkg: dozen/server/internal/readiness }
            - { pkg: dozen/server/internal/message }
        exchange:
          files: ['**/internal/exchange/**', '!$test']
          deny:
            - { pkg: dozen/server/internal/wiring }
            - { pkg: dozen/server/internal/httpapi }
            - { pkg: dozen/server/internal/worker }
            - { pkg: dozen/server/internal/account }
            - { pkg: dozen/server/internal/moderation }
            - { pkg: dozen/server/internal/readiness }
            - { pkg: dozen/server/internal/message }
            - { pkg: dozen/server/internal/bugreport }
        credit:
          files: ['**/internal/credit/**', '!$test']
          deny:
            - { pkg: dozen/server/internal/wiring }
            - { pkg: dozen/server/internal/httpapi }
            - { pkg: dozen/server/internal/worker }
            - { pkg: dozen/server/internal/account }
            - { pkg: dozen/server/internal/moderation }
            - { pkg: dozen/server/internal/readiness }
            - { pkg: dozen/server/internal/message }
            - { pkg: dozen/server/internal/bugreport }
            - { pkg: dozen/server/internal/exchange }
        notification:
          files: ['**/internal/notification/**', '!$test']
          deny:
            - { pkg: dozen/server/internal/wiring }
            - { pkg: dozen/server/internal/httpapi }
            - { pkg: dozen/server/internal/worker }
            - { pkg: dozen/server/internal/account }
            - { pkg: dozen/server/internal/moderation }
            - { pkg: dozen/server/internal/readiness }
            - { pkg: dozen/server/internal/message }
            - { pkg: dozen/server/internal/bugreport }
            - { pkg: dozen/server/internal/exchange }
            - { pkg: dozen/server/internal/credit }
        adapters:
          files: ['**/internal/{email,googleid,imagestore,playstore}/**', '!$test']
          deny:
            - { pkg: dozen/server/internal/wiring }
            - { pkg: dozen/server/internal/httpapi }
            - { pkg: dozen/server/internal/worker }
            - { pkg: dozen/server/internal/account }
            - { pkg: dozen/server/internal/moderation }
            - { pkg: dozen/server/internal/readiness }
            - { pkg: dozen/server/internal/message }
            - { pkg: dozen/server/internal/bugreport }
            - { pkg: dozen/server/internal/exchange }
            - { pkg: dozen/server/internal/credit }
            - { pkg: dozen/server/internal/notification }
        database:
          files: ['**/internal/database/**', '!$test']
          deny:
            - { pkg: dozen/server/internal/wiring }
            - { pkg: dozen/server/internal/httpapi }
            - { pkg: dozen/server/internal/worker }
            - { pkg: dozen/server/internal/account }
            - { pkg: dozen/server/internal/moderation }
            - { pkg: dozen/server/internal/readiness }
            - { pkg: dozen/server/internal/message }
            - { pkg: dozen/server/internal/bugreport }
            - { pkg: dozen/server/internal/exchange }
            - { pkg: dozen/server/internal/credit }
            - { pkg: dozen/server/internal/notification }
            - { pkg: dozen/server/internal/email }
            - { pkg: dozen/server/internal/googleid }
            - { pkg: dozen/server/internal/imagestore }
            - { pkg: dozen/server/internal/playstore }
        basic:
          files:
            [
              '**/internal/{apperror,clock,config,jobargs,logging,pagination,textinput}/**',
              '!$test',
            ]
          deny:
            - { pkg: dozen/server/internal/wiring }
            - { pkg: dozen/server/internal/httpapi }
            - { pkg: dozen/server/internal/worker }
            - { pkg: dozen/server/internal/account }
            - { pkg: dozen/server/internal/moderation }
            - { pkg: dozen/server/internal/readiness }
            - { pkg: dozen/server/internal/message }
            - { pkg: dozen/server/internal/bugreport }
            - { pkg: dozen/server/internal/exchange }
            - { pkg: dozen/server/internal/credit }
            - { pkg: dozen/server/internal/notification }
            - { pkg: dozen/server/internal/email }
            - { pkg: dozen/server/internal/googleid }
            - { pkg: dozen/server/internal/imagestore }
            - { pkg: dozen/server/internal/playstore }
            - { pkg: dozen/server/internal/database }
    errcheck:
      exclude-functions:
        - (*github.com/jackc/pgx/v5.Conn).Close
    exhaustive:
      default-signifies-exhaustive: true
    forbidigo:
      analyze-types: true
      forbid:
        - { pattern: '^time\.Sleep$', msg: wait for a signal instead }
        - { pattern: '^time\.(Now|Since|Until)$', msg: read the injected clock.Clock instead }
    gocognit:
      min-complexity: 25
    gocritic:
      # Test inputs with surrounding white space are intended.
      disabled-checks: [mapKey]
    gosec:
      # G115 reports every conversion between the contract's int and the database's int32.
      excludes: [G115]
    nolintlint:
      require-explanation: true
      require-specific: true
    thelper:
      test: { name: false }
      tb: { name: false }
  exclusions:
    presets: [std-error-handling]
    rules:
      - { path: '_test\.go$', linters: [gosec, unparam] }
      # These measure real time.
      - { path: '^bench/', linters: [forbidigo] }
      - {
          path: '^internal/(clock/clock|httpapi/observability|worker/metrics)\.go$',
          linters: [forbidigo],
        }

formatters:
  enable: [gofumpt, goimports]
  settings:
    gofumpt:
      module-path: dozen/server
    goimports:
      local-prefixes: [dozen/server]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
