// Package api holds the OpenAPI document and the models generated from it.
package api

import _ "embed"

// Document is the source of the OpenAPI document.
//
//go:embed openapi.yaml
var Document []byte
