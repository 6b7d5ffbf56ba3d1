package httpapi

import "net/http"

// AlarmPathServices holds the services between a device and a phone.
type AlarmPathServices struct {
	// Socket serves /socket.io/.
	Socket http.Handler
}

type alarmPathHandlers struct{}

func newAlarmPathHandlers(AlarmPathServices) alarmPathHandlers {
	return alarmPathHandlers{}
}
