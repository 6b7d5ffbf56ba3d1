package: routes
output: internal/httpapi/routes/routes.gen.go
generate:
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
additional-imports:
  - package: larum.app/server/api
    alias: .
