version: '2'

run:
  timeout: 10m

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [hereabouts/server]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - gocritic
    - intrange
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - unconvert
    - usestdlibvars
  exclusions:
    # Errors from Close and from printing to a terminal have no remedy.
    presets: [std-error-handling]
  settings:
    nolintlint:
      require-explanation: true
      require-specific: true

    # Imports run downward: entry point, app, api, domain packages, store and mail, model and geo.
    depguard:
      rules:
        production:
          files: ['**/server/cmd/**', '**/server/internal/**', '!$test']
          deny:
            - { pkg: hereabouts/server/dev, desc: production code must not import development code }
            - { pkg: hereabouts/server/test, desc: production code must not import test code }
            - { pkg: hereabouts/server/bench, desc: production code must not import the benchmark }
        gin:
          files: ['$all', '!**/internal/api/**']
          deny:
            - { pkg: github.com/gin-gonic, desc: only api imports Gin }
            - { pkg: github.com/gin-contrib, desc: only api imports Gin }
        gorm:
          files: ['$all', '!**/internal/store/**']
          deny:
            - { pkg: gorm.io, desc: only store imports GORM }
        below-app:
          files: ['**/server/internal/**', '!**/internal/app/**', '!$test']
          deny:
            - { pkg: hereabouts/server/internal/app$, desc: only entry points import app }
            - { pkg: hereabouts/server/internal/api$, desc: only app imports api }
        store-and-mail:
          files: ['**/internal/store/**', '**/internal/mail/**', '!$test']
          list-mode: lax
          allow:
            - hereabouts/server/internal/geo
            - hereabouts/server/internal/model
            - hereabouts/server/internal/parallel
            - hereabouts/server/internal/view
          deny:
            - { pkg: hereabouts/server, desc: 'store and mail import only model, geo, view and parallel' }
        leaves:
          files: ['**/internal/model/**', '**/internal/geo/**', '**/internal/view/**', '!$test']
          list-mode: lax
          allow: [hereabouts/server/internal/geo, hereabouts/server/internal/model]
          deny:
            - { pkg: hereabouts/server, desc: 'model, geo and view import only model and geo' }
