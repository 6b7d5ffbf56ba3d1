package config

import (
	"errors"
	"fmt"
	"maps"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// listVariables are comma-separated, and may have spaces around their commas.
var listVariables = []string{"TRUSTED_PROXIES", "CORS_ALLOWED_ORIGINS"}

// parseVariables reads Settings from environment. The error for a malformed value names its variable,
// where that of the library names the struct field.
func parseVariables[Settings Config | Database | Factory](environment map[string]string) (Settings, error) {
	environment = maps.Clone(environment)
	for _, name := range listVariables {
		if value, ok := environment[name]; ok {
			environment[name] = strings.ReplaceAll(value, " ", "")
		}
	}
	settings, err := env.ParseAsWithOptions[Settings](env.Options{Environment: environment})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[Settings]().FieldByName(parseError.Name)
		name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return settings, fmt.Errorf("%s is malformed: %w", name, parseError.Err)
	}
	return settings, err
}
