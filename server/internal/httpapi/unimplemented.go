package httpapi

import "larum.app/server/internal/httpapi/routes"

// The nesting puts the nil interface deeper than every handler, so a handler's method takes precedence.
type (
	unimplementedHandlers struct{ unimplementedArea }
	unimplementedArea     struct{ routes.StrictServerInterface }
)
