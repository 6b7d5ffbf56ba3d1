package notification

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/wneessen/go-mail"
)

var defaultSMTPPorts = map[string]int{"smtp": 587, "smtps": 465}

// Mailer sends e-mail through an SMTP server.
type Mailer struct {
	host         string
	hasDirectTLS bool
	options      []mail.Option
	sender       *netmail.Address
}

// NewMailer parses smtp://[user:password@]host[:port], which requires STARTTLS unless host is a
// loopback address, or smtps://, which uses TLS from the start.
func NewMailer(smtpURL, from string) (*Mailer, error) {
	sender, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	server, err := url.Parse(smtpURL)
	// The parse error is not wrapped, because it contains the password.
	if err != nil || defaultSMTPPorts[server.Scheme] == 0 || server.Hostname() == "" {
		return nil, errors.New("SMTP_URL must be smtp://[user:password@]host[:port] or the same with smtps")
	}

	port, err := strconv.Atoi(server.Port())
	if err != nil {
		port = defaultSMTPPorts[server.Scheme]
	}
	mailer := &Mailer{
		host: server.Hostname(), hasDirectTLS: server.Scheme == "smtps", sender: sender,
		options: []mail.Option{mail.WithPort(port)},
	}
	if mailer.hasDirectTLS || mailer.host == "localhost" || net.ParseIP(mailer.host).IsLoopback() {
		mailer.options = append(mailer.options, mail.WithTLSPolicy(mail.NoTLS))
	}
	if password, ok := server.User.Password(); ok {
		mailer.options = append(mailer.options,
			mail.WithSMTPAuth(mail.SMTPAuthPlain), mail.WithUsername(server.User.Username()), mail.WithPassword(password))
	}
	return mailer, nil
}

// send uses deliveryID as the Message-ID, so a mailbox can discard a duplicate.
func (m *Mailer) send(ctx context.Context, deliveryID uuid.UUID, email Email) error {
	message := mail.NewMsg()
	message.FromMailAddress(m.sender)
	message.ToMailAddress(&netmail.Address{Address: email.To})
	message.SetMessageIDWithValue(deliveryID.String() + m.sender.Address[strings.LastIndex(m.sender.Address, "@"):])
	message.Subject(email.Subject)
	message.SetBodyString(mail.TypeTextPlain, email.Body)

	client, err := mail.NewClient(m.host, append([]mail.Option{mail.WithDialContextFunc(m.newDialFunc(ctx))}, m.options...)...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, message)
	if message.IsDelivered() {
		return nil
	}
	// The text of a SendError names the recipient, which must not reach the log.
	if sendError, ok := errors.AsType[*mail.SendError](err); ok {
		err = fmt.Errorf("%s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
		if sendError.Reason == mail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500 {
			return errors.Join(ErrUndeliverable, err)
		}
	}
	return fmt.Errorf("send e-mail: %w", err)
}

// newDialFunc ties the connection to sendCtx, because go-mail applies its context only to dialing.
func (m *Mailer) newDialFunc(sendCtx context.Context) mail.DialContextFunc {
	return func(ctx context.Context, network, address string) (net.Conn, error) {
		connection, err := new(net.Dialer).DialContext(ctx, network, address)
		if err != nil {
			return nil, err
		}
		context.AfterFunc(sendCtx, func() { _ = connection.Close() })
		if m.hasDirectTLS {
			return tls.Client(connection, &tls.Config{ServerName: m.host, MinVersion: tls.VersionTLS12}), nil
		}
		return connection, nil
	}
}
