package httpapi

import (
	"net/http"

	"larum.app/server/internal/alarm"
	"larum.app/server/internal/device"
	"larum.app/server/internal/ingest"
	"larum.app/server/internal/notification"
)

// AlarmPathServices holds the services between a device and a phone.
type AlarmPathServices struct {
	// Socket serves /socket.io/.
	Socket          http.Handler
	Devices         *device.Service
	Alarms          *alarm.Service
	Ingest          *ingest.Service
	Notifications   *notification.Service
	DeviceMasterKey string
}

type alarmPathHandlers struct {
	deviceHandlers
	eventHandlers
	commandHandlers
	deviceCloudHandlers
	notificationHandlers
}

func newAlarmPathHandlers(services AlarmPathServices) alarmPathHandlers {
	return alarmPathHandlers{
		deviceHandlers:       deviceHandlers{devices: services.Devices, alarms: services.Alarms},
		eventHandlers:        eventHandlers{alarms: services.Alarms},
		commandHandlers:      commandHandlers{alarms: services.Alarms},
		deviceCloudHandlers:  deviceCloudHandlers{ingest: services.Ingest, alarms: services.Alarms, masterKey: services.DeviceMasterKey},
		notificationHandlers: notificationHandlers{notifications: services.Notifications, alarms: services.Alarms},
	}
}
