package main

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/dev/sample"
	"larum.app/server/dev/standin"
	"larum.app/server/internal/jobs"
)

const (
	pushPollTimeout = 20 * time.Second
	// maxDuration bounds one clock advance and one history of readings.
	maxDuration = 366 * 24 * time.Hour
)

type object map[string]any

// devRoutes serves the stand-ins of the app, the simulator and the end-to-end tests.
type devRoutes struct {
	store    *sample.Store
	messages *standin.MessageLog
	jobs     *jobs.Runner
	// afterShutdown is context.AfterFunc for the start of the shutdown, which a long poll must not delay.
	afterShutdown func(callback func()) (stop func() bool)
}

type sequencedPush struct {
	*api.PushWebhookRequest

	Sequence int64 `json:"sequence"`
}

// pollPushes waits for the pushes to `token` that follow the sequence `after`. Without `after`, it
// returns only the sequence to start from.
func (d devRoutes) pollPushes(request *http.Request) (object, error) {
	query := request.URL.Query()
	items := []sequencedPush{}
	if !query.Has("after") {
		selection := d.messages.SelectMessages(func(standin.Message) bool { return false })
		return object{"items": items, "lastSequence": selection.LastSequence}, nil
	}
	after, err := strconv.ParseInt(query.Get("after"), 10, 64)
	if err != nil {
		return nil, fmt.Errorf("%w: after must be an integer", errInvalidRequest)
	}

	ctx, cancel := context.WithTimeout(request.Context(), pushPollTimeout)
	defer cancel()
	defer d.afterShutdown(cancel)()
	selection := d.messages.WaitForMessages(ctx, func(message standin.Message) bool {
		return message.Sequence > after && message.Push != nil && message.Push.Token == query.Get("token")
	})
	for _, message := range selection.Messages {
		items = append(items, sequencedPush{PushWebhookRequest: message.Push, Sequence: message.Sequence})
	}
	return object{"items": items, "lastSequence": selection.LastSequence}, nil
}

func (d devRoutes) listMessages(request *http.Request) (object, error) {
	recipient, channel := request.URL.Query().Get("recipient"), request.URL.Query().Get("channel")
	selection := d.messages.SelectMessages(func(message standin.Message) bool {
		return (recipient == "" || recipient == message.Recipient) && (channel == "" || channel == string(message.Channel))
	})
	return object{"items": selection.Messages}, nil
}

func (d devRoutes) getClock(*http.Request) (object, error) {
	return object{"offsetMs": d.store.Clock.Offset().Milliseconds()}, nil
}

type clockAdvance struct {
	Seconds float64 `json:"seconds"`
}

func (d devRoutes) advanceClock(request *http.Request, body clockAdvance) (object, error) {
	if body.Seconds <= 0 || body.Seconds > maxDuration.Seconds() {
		return nil, fmt.Errorf("%w: seconds must be above 0 and at most %.0f", errInvalidRequest, maxDuration.Seconds())
	}
	d.store.Clock.Advance(time.Duration(body.Seconds * float64(time.Second)))
	return object{}, saveState(request.Context(), d.store)
}

func (d devRoutes) listJobNames(*http.Request) (object, error) {
	return object{"items": d.jobs.ListNames()}, nil
}

func (d devRoutes) runJob(request *http.Request) (object, error) {
	return object{}, d.jobs.RunByName(request.Context(), request.PathValue("name"))
}

func (d devRoutes) listPairedDevices(request *http.Request) (object, error) {
	devices, err := d.store.ListPairedDevices(request.Context())
	return object{"items": devices}, err
}

func (d devRoutes) setDeviceFacts(request *http.Request, facts sample.DeviceFacts) (object, error) {
	return object{}, d.store.SetDeviceFacts(request.Context(), request.PathValue("serial"), facts)
}

type readingsHistory struct {
	HourCount         float64             `json:"hourCount"`
	EndsAt            time.Time           `json:"endsAt"`
	FixedMeasurements sample.Measurements `json:"fixedMeasurements"`
}

func (d devRoutes) replaceReadings(request *http.Request, body readingsHistory) (object, error) {
	if body.HourCount <= 0 || body.HourCount > maxDuration.Hours() {
		return nil, fmt.Errorf("%w: hourCount must be above 0 and at most %.0f", errInvalidRequest, maxDuration.Hours())
	}
	end := cmp.Or(body.EndsAt, d.store.Clock.Now())
	series := sample.Series{
		Start: end.Add(-time.Duration(body.HourCount * float64(time.Hour))), End: end, FixedMeasurements: body.FixedMeasurements,
	}
	return object{}, d.store.ReplaceReadings(request.Context(), request.PathValue("serial"), series)
}

type readingsDeletion struct {
	Since time.Time `json:"since"`
}

func (d devRoutes) deleteReadings(request *http.Request, body readingsDeletion) (object, error) {
	return object{}, d.store.DeleteReadings(request.Context(), request.PathValue("serial"), body.Since)
}

type cameraRequest struct {
	api.DeviceRequest

	HomeID uuid.UUID `json:"homeId"`
}

func (d devRoutes) createRetiredCamera(request *http.Request, body cameraRequest) (object, error) {
	deviceID, err := d.store.CreateRetiredCamera(request.Context(), body.HomeID, body.DeviceRequest)
	return object{"id": deviceID}, err
}
