// Package config reads the settings of the server from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"strings"

	"golang.org/x/crypto/bcrypt"
)

const minSecretBytes = 32

// Database holds the settings that `migrate` needs.
type Database struct {
	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int32  `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
}

// Factory holds the settings that `derive-device-key` needs.
type Factory struct {
	DeviceMasterKey string `env:"DEVICE_MASTER_KEY,notEmpty"`
}

// S3 locates the storage of camera clips. Without a Bucket, clips are unavailable.
type S3 struct {
	Endpoint        string `env:"ENDPOINT"`
	Region          string `env:"REGION" envDefault:"us-east-1"`
	Bucket          string `env:"BUCKET"`
	AccessKeyID     string `env:"ACCESS_KEY_ID"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY"`
}

// Config holds every setting. docs/operations.md describes the variables.
type Config struct {
	Database
	Factory

	JWTSecret string `env:"JWT_SECRET,notEmpty"`
	SMTPURL   string `env:"SMTP_URL,notEmpty"`
	MailFrom  string `env:"MAIL_FROM,notEmpty"`

	ListenAddress        string         `env:"LISTEN_ADDRESS" envDefault:":8080"`
	MetricsListenAddress string         `env:"METRICS_LISTEN_ADDRESS"`
	TrustedProxies       []netip.Prefix `env:"TRUSTED_PROXIES"`
	CORSAllowedOrigins   []string       `env:"CORS_ALLOWED_ORIGINS"`
	LogLevel             slog.Level     `env:"LOG_LEVEL" envDefault:"info"`

	PushWebhookURL    string `env:"PUSH_WEBHOOK_URL"`
	SMSWebhookURL     string `env:"SMS_WEBHOOK_URL"`
	ReceiptWebhookURL string `env:"RECEIPT_WEBHOOK_URL"`
	WebhookSecret     string `env:"WEBHOOK_SECRET"`

	AuthRateLimitPerMinute int `env:"AUTH_RATE_LIMIT_PER_MINUTE" envDefault:"20"`
	UserRateLimitPerMinute int `env:"USER_RATE_LIMIT_PER_MINUTE" envDefault:"6000"`

	S3 S3 `envPrefix:"S3_"`

	// BcryptCost has no variable, so that a deployment cannot weaken it.
	BcryptCost int
}

// Parse reads and validates every setting from environment.
func Parse(environment map[string]string) (Config, error) {
	config, err := parseVariables[Config](environment)
	if err != nil {
		return Config{}, err
	}
	config.BcryptCost = bcrypt.DefaultCost
	return config, config.validate()
}

// ParseDatabase reads only the database settings from environment.
func ParseDatabase(environment map[string]string) (Database, error) {
	return parseVariables[Database](environment)
}

// ParseFactory reads and validates only DEVICE_MASTER_KEY from environment.
func ParseFactory(environment map[string]string) (Factory, error) {
	factory, err := parseVariables[Factory](environment)
	if err != nil {
		return Factory{}, err
	}
	return factory, factory.validate()
}

func (f Factory) validate() error {
	return validateSecret("DEVICE_MASTER_KEY", f.DeviceMasterKey)
}

func (c Config) validate() error {
	problems := []error{
		c.Factory.validate(),
		validateSecret("JWT_SECRET", c.JWTSecret),
		validateHTTPURL("PUSH_WEBHOOK_URL", c.PushWebhookURL),
		validateHTTPURL("SMS_WEBHOOK_URL", c.SMSWebhookURL),
		validateHTTPURL("RECEIPT_WEBHOOK_URL", c.ReceiptWebhookURL),
		validateHTTPURL("S3_ENDPOINT", c.S3.Endpoint),
		validatePositive("DATABASE_MAX_CONNECTIONS", int(c.DatabaseMaxConnections)),
		validatePositive("AUTH_RATE_LIMIT_PER_MINUTE", c.AuthRateLimitPerMinute),
		validatePositive("USER_RATE_LIMIT_PER_MINUTE", c.UserRateLimitPerMinute),
	}
	if c.PushWebhookURL != "" || c.SMSWebhookURL != "" || c.ReceiptWebhookURL != "" {
		problems = append(problems, validateSecret("WEBHOOK_SECRET", c.WebhookSecret))
	}
	if c.S3.Bucket != "" && (c.S3.AccessKeyID == "" || c.S3.SecretAccessKey == "") {
		problems = append(problems, errors.New("S3_BUCKET requires S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY"))
	}
	return errors.Join(problems...)
}

func validateSecret(name, value string) error {
	if len(value) < minSecretBytes {
		return fmt.Errorf("%s has %d bytes, expected at least %d", name, len(value), minSecretBytes)
	}
	// A line break from a secret file would silently derive keys that differ from those of the factory.
	if value != strings.TrimSpace(value) {
		return fmt.Errorf("%s starts or ends with white space", name)
	}
	return nil
}

func validatePositive(name string, value int) error {
	if value < 1 {
		return fmt.Errorf("%s is %d, expected at least 1", name, value)
	}
	return nil
}

func validateHTTPURL(name, value string) error {
	if value == "" {
		return nil
	}
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s is not an http or https URL", name)
	}
	return nil
}
