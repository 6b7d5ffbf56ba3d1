package notification

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/wneessen/go-mail"
)

func TestMailerRequiresStartTLSExceptOnLoopback(t *testing.T) {
	for smtpURL, expected := range map[string]mail.TLSPolicy{
		"smtp://user:password@mail.larum.test": mail.TLSMandatory,
		"smtp://127.0.0.1.larum.test:25":       mail.TLSMandatory,
		"smtp://127.0.0.1:1025":                mail.NoTLS,
		"smtp://localhost":                     mail.NoTLS,
	} {
		mailer, err := NewMailer(smtpURL, "Larum <alerts@larum.test>")
		require.NoError(t, err)

		client, err := mail.NewClient(mailer.host, mailer.options...)

		require.NoError(t, err)
		assert.Equal(t, expected.String(), client.TLSPolicy(), smtpURL)
	}
}

func TestInvalidSMTPURLIsRefusedWithoutItsPassword(t *testing.T) {
	_, err := NewMailer("smtp://user:hunter2@mail.larum.test:port", "alerts@larum.test")

	require.ErrorContains(t, err, "SMTP_URL")
	assert.NotContains(t, err.Error(), "hunter2")
}
