package sample

import (
	"context"
	"net/http"
	"time"

	"larum.app/server/api"
	"larum.app/server/dev/standin"
	"larum.app/server/internal/app"
)

const deliveryTimeout = time.Minute

// seeder creates the sample data through the public API, so the server's own rules produce every
// Event, timeline and report.
type seeder struct {
	*Store

	server   *app.App
	messages *standin.MessageLog
	// users has a client per account key.
	users map[string]apiClient
}

// Seed creates the sample data and returns the clock, which must start at GetHistoryStart, to real
// time. The workers of server must be running and its scheduler must not be.
func (s *Store) Seed(ctx context.Context, server *app.App, messages *standin.MessageLog) error {
	seeder := seeder{Store: s, server: server, messages: messages, users: map[string]apiClient{}}
	for key := range s.Data.Accounts {
		if err := seeder.createAccount(ctx, key); err != nil {
			return err
		}
	}
	historyHome, err := seeder.createHome(ctx, s.Data.Homes[s.Data.History.Home])
	if err != nil {
		return err
	}
	if err := seeder.replayHistory(ctx, historyHome); err != nil {
		return err
	}
	s.Clock.Advance(-s.Clock.Offset())

	// The other homes come last, because their devices would go offline during the history.
	for key, home := range s.Data.Homes {
		if key == s.Data.History.Home {
			continue
		}
		if _, err := seeder.createHome(ctx, home); err != nil {
			return err
		}
	}
	for _, device := range historyHome.devices {
		if err := s.ReplaceReadings(ctx, device.serial, Series{Start: s.GetHistoryStart(), End: s.Clock.Now()}); err != nil {
			return err
		}
	}
	if err := s.FillReadingGaps(ctx); err != nil {
		return err
	}
	return server.Jobs.RunByName(ctx, "weekly-reports")
}

// GetHistoryStart returns the time at which the sample accounts sign up.
func (s *Store) GetHistoryStart() time.Time {
	return s.SeededAt.AddDate(0, 0, -s.Data.History.DayCount)
}

func (s *seeder) createAccount(ctx context.Context, key string) error {
	account := s.Data.Accounts[key]
	if err := s.deleteIncompleteAccount(ctx, account.Email); err != nil {
		return err
	}
	request := api.SignUpRequest{Email: account.Email, Password: s.Data.Password, DisplayName: account.DisplayName}
	user, err := s.createSession(ctx, "/v1/auth/sign-up", request)
	if err != nil {
		return err
	}
	s.users[key] = user

	if account.IsSubscriber {
		receipt := api.ReceiptRequest{Receipt: standin.FormatReceipt(key, s.SeededAt.AddDate(1, 0, 0))}
		if err := user.sendRequest(ctx, http.MethodPut, "/v1/me/subscription", receipt, nil); err != nil {
			return err
		}
	}
	pushToken := api.PushTokenRequest{Token: "sample-phone-" + key, Platform: api.PlatformIos}
	return user.sendRequest(ctx, http.MethodPut, "/v1/me/push-token", pushToken, nil)
}

// deleteIncompleteAccount deletes the account that an interrupted run left under email, if any.
func (s *seeder) deleteIncompleteAccount(ctx context.Context, email string) error {
	var exists bool
	if err := s.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM users WHERE email = $1)", email).Scan(&exists); err != nil || !exists {
		return err
	}
	user, err := s.createSession(ctx, "/v1/auth/sign-in", api.SignInRequest{Email: email, Password: s.Data.Password})
	if err != nil {
		return err
	}
	return user.sendRequest(ctx, http.MethodDelete, "/v1/me", api.PasswordRequest{Password: s.Data.Password}, nil)
}

func (s *seeder) createSession(ctx context.Context, path string, credentials any) (apiClient, error) {
	user := apiClient{handler: s.server.Handler}
	var session api.Session
	err := user.sendRequest(ctx, http.MethodPost, path, credentials, &session)
	user.bearerToken = session.Token
	return user, err
}
