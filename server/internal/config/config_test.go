package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_URL":      "postgres://localhost/larum",
	"JWT_SECRET":        strings.Repeat("j", 32),
	"DEVICE_MASTER_KEY": strings.Repeat("d", 32),
	"SMTP_URL":          "smtp://localhost:25",
	"MAIL_FROM":         "alerts@larum.test",
}

func parseWith(name, value string) (config.Config, error) {
	environment := maps.Clone(requiredVariables)
	environment[name] = value
	return config.Parse(environment)
}

func TestRequiredVariablesAreSufficient(t *testing.T) {
	settings, err := config.Parse(requiredVariables)

	require.NoError(t, err)
	assert.Equal(t, ":8080", settings.ListenAddress)
}

func TestErrorNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Parse(map[string]string{})

	for name := range requiredVariables {
		assert.ErrorContains(t, err, name)
	}
}

func TestErrorNamesInvalidVariable(t *testing.T) {
	testCases := []struct{ name, value, expected string }{
		{"JWT_SECRET", strings.Repeat("j", 31), "JWT_SECRET has 31 bytes"},
		{"DEVICE_MASTER_KEY", "short", "DEVICE_MASTER_KEY has 5 bytes"},
		{"PUSH_WEBHOOK_URL", "https://push.larum.test", "WEBHOOK_SECRET has 0 bytes"},
		{"SMS_WEBHOOK_URL", "sms.larum.test", "SMS_WEBHOOK_URL is not an http or https URL"},
		{"AUTH_RATE_LIMIT_PER_MINUTE", "0", "AUTH_RATE_LIMIT_PER_MINUTE is 0"},
		{"DEVICE_MASTER_KEY", strings.Repeat("d", 32) + "\n", "DEVICE_MASTER_KEY starts or ends with white space"},
		{"DATABASE_MAX_CONNECTIONS", "ten", "DATABASE_MAX_CONNECTIONS is malformed"},
		{"TRUSTED_PROXIES", "127.0.0.1", "TRUSTED_PROXIES is malformed"},
		{"S3_BUCKET", "clips", "S3_ACCESS_KEY_ID"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := parseWith(testCase.name, testCase.value)

			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}

func TestListIgnoresSpacesAroundCommas(t *testing.T) {
	settings, err := parseWith("CORS_ALLOWED_ORIGINS", "https://a.larum.test , https://b.larum.test")

	require.NoError(t, err)
	assert.Equal(t, []string{"https://a.larum.test", "https://b.larum.test"}, settings.CORSAllowedOrigins)
}
