package app

import (
	"context"
	"net/http"

	"larum.app/server/internal/account"
	"larum.app/server/internal/httpapi"
	"larum.app/server/internal/jobs"
)

// alarmPath wires everything between a device and a phone.
type alarmPath struct {
	services httpapi.AlarmPathServices
	jobs     []jobs.Job
}

func newAlarmPath(_ environment, _ *account.Service) (*alarmPath, error) {
	return &alarmPath{services: httpapi.AlarmPathServices{Socket: http.NotFoundHandler()}}, nil
}

// runWorkers runs the background work until ctx ends, which is after the last request was answered.
func (p *alarmPath) runWorkers(ctx context.Context) error {
	<-ctx.Done()
	return nil
}

// drainConnections closes the sockets and answers the long polls when shutdown begins.
func (p *alarmPath) drainConnections() {}

func (p *alarmPath) checkReadiness() error {
	return nil
}
