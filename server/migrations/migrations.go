// Package migrations embeds the goose SQL migrations.
package migrations

import "embed"

// Files holds every migration, applied in the order of the file names.
//
//go:embed *.sql
var Files embed.FS
