package: api
output: internal/api/api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
additional-imports:
  - package: hereabouts/server/internal/model
