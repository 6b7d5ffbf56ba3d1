// Package server holds the code generation directives of the module.
package server

//go:generate go tool -modfile=tools/oapi-codegen.mod oapi-codegen -config api/models.codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/oapi-codegen.mod oapi-codegen -config api/routes.codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/sqlc.mod sqlc generate
