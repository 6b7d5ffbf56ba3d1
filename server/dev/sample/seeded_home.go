package sample

import (
	"context"
	"fmt"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"

	"larum.app/server/api"
	"larum.app/server/dev/standin"
	"larum.app/server/internal/devicekey"
)

var invitationCodePattern = regexp.MustCompile(`invitation\?code=([\w-]+)`)

type seededHome struct {
	path    string
	devices map[api.DeviceModel]*seededDevice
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
