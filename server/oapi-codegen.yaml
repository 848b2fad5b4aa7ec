package: api
output: internal/api/api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
  schema-merging-behavior: v1 # allOf embeds the referenced struct, so one conversion serves both types.
output-options:
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
additional-imports:
  - package: hereabouts/server/internal/model
