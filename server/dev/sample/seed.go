package sample

import (
	"context"
	"fmt"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"time"

	"larum.app/server/api"
	"larum.app/server/dev/standin"
	"larum.app/server/internal/app"
	"larum.app/server/internal/devicekey"
)

const deliveryTimeout = time.Minute

var invitationCodePattern = regexp.MustCompile(`invitation\?code=([\w-]+)`)

// seeder creates the sample data through the public API, so the server's own rules produce every
// Event, timeline and report.
type seeder struct {
	*Store

	server   *app.App
	messages *standin.MessageLog
	// users has a client per account key.
	users map[string]apiClient
}

type seededHome struct {
	path    string
	devices map[api.DeviceModel]*seededDevice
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
	// An interrupted run leaves incomplete accounts.
	if _, err := s.Pool.Exec(ctx, "DELETE FROM users WHERE email = $1", account.Email); err != nil {
		return fmt.Errorf("delete incomplete account %s: %w", account.Email, err)
	}
	user := apiClient{handler: s.server.Handler}
	request := api.SignUpRequest{Email: account.Email, Password: s.Data.Password, DisplayName: account.DisplayName}
	var session api.Session
	if err := user.sendRequest(ctx, http.MethodPost, "/v1/auth/sign-up", request, &session); err != nil {
		return err
	}
	user.bearerToken = session.Token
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

func (s *seeder) createHome(ctx context.Context, home home) (seededHome, error) {
	owner := s.users[home.Owner]
	var created api.Home
	if err := owner.sendRequest(ctx, http.MethodPost, "/v1/homes", home.Details, &created); err != nil {
		return seededHome{}, err
	}
	path := "/v1/homes/" + created.ID.String()
	for _, contact := range home.Contacts {
		if err := owner.sendRequest(ctx, http.MethodPost, path+"/contacts", contact, nil); err != nil {
			return seededHome{}, err
		}
	}
	for _, key := range home.Members {
		invitation := api.EmailRequest{Email: s.Data.Accounts[key].Email}
		if err := owner.sendRequest(ctx, http.MethodPost, path+"/members", invitation, nil); err != nil {
			return seededHome{}, err
		}
		if err := s.acceptInvitation(ctx, s.users[key], invitation.Email); err != nil {
			return seededHome{}, err
		}
	}
	devices, err := s.createDevices(ctx, home, created)
	return seededHome{path: path, devices: devices}, err
}

func (s *seeder) acceptInvitation(ctx context.Context, user apiClient, email string) error {
	waitCtx, cancel := context.WithTimeout(ctx, deliveryTimeout)
	defer cancel()
	invitations := s.messages.WaitForMessages(waitCtx, func(message standin.Message) bool {
		return message.Recipient == email && invitationCodePattern.MatchString(message.Body)
	}).Messages
	if len(invitations) == 0 {
		return fmt.Errorf("wait for the invitation to %s: %w", email, waitCtx.Err())
	}
	request := api.CodeRequest{Code: invitationCodePattern.FindStringSubmatch(invitations[0].Body)[1]}
	return user.sendRequest(ctx, http.MethodPost, "/v1/invitations/acceptance", request, nil)
}

// createDevices pairs the devices in the order of their installation, and adds the camera last.
func (s *seeder) createDevices(ctx context.Context, home home, created api.Home) (map[api.DeviceModel]*seededDevice, error) {
	models := slices.SortedFunc(maps.Keys(home.Devices), func(left, right api.DeviceModel) int {
		return strings.Compare(home.Devices[left].InstalledAt, home.Devices[right].InstalledAt)
	})
	devices := map[api.DeviceModel]*seededDevice{}
	var err error
	for _, model := range models {
		if model == api.DeviceModelCamera {
			continue
		}
		device := home.Devices[model]
		device.Model = model
		if devices[model], err = s.pairDevice(ctx, s.users[home.Owner], created, device); err != nil {
			return nil, err
		}
	}
	if camera, hasCamera := home.Devices[api.DeviceModelCamera]; hasCamera {
		_, err = s.CreateRetiredCamera(ctx, created.ID, camera.DeviceRequest)
	}
	return devices, err
}

func (s *seeder) pairDevice(ctx context.Context, owner apiClient, home api.Home, device sampleDevice) (*seededDevice, error) {
	var registration api.DeviceRegistration
	path := "/v1/homes/" + home.ID.String() + "/devices"
	if err := owner.sendRequest(ctx, http.MethodPost, path, device.DeviceRequest, &registration); err != nil {
		return nil, err
	}
	sensor, err := s.Data.newSensor(api.DeviceIdentity{Serial: device.Serial, Model: device.Model}, home.Timezone, s.SeededAt)
	if err != nil {
		return nil, err
	}
	paired := &seededDevice{
		id: registration.Device.ID, serial: device.Serial, sensor: sensor, clock: s.Clock,
		client: apiClient{handler: s.server.Handler, bearerToken: devicekey.Derive(s.Data.DeviceMasterKey, device.Serial)},
	}
	device.Health.PairingToken = &registration.PairingToken
	if err := paired.sendMessage(ctx, api.DeviceMessageTypeHeartbeat, device.Health); err != nil {
		return nil, err
	}
	return paired, s.SetDeviceFacts(ctx, device.Serial, DeviceFacts{InstalledAt: &device.InstalledAt})
}
