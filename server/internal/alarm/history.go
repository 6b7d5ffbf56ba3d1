package alarm

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"larum.app/server/api"
	"larum.app/server/internal/access"
	"larum.app/server/internal/alarm/alarmdb"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/device"
)

const (
	defaultPageSize = 50
	// A cursor is the start time and the id of the last Event of a page.
	firstPageCursor = "9999-01-01T00:00:00Z_00000000-0000-0000-0000-000000000000"
)

// GetEvent returns an Event of one of the user's homes.
func (s *Service) GetEvent(ctx context.Context, userID, eventID uuid.UUID) (api.Event, error) {
	row, err := s.getMemberEvent(ctx, userID, eventID)
	return convertEvent(&row.Event, row.EventSource), err
}

// ListOpenAlarms returns the open hazards of all homes of the user, most urgent first.
func (s *Service) ListOpenAlarms(ctx context.Context, userID uuid.UUID) (api.EventList, error) {
	rows, err := s.queries.ListOpenAlarms(ctx, userID)
	events := make([]api.Event, len(rows))
	for index := range rows {
		events[index] = convertEvent(&rows[index].Event, rows[index].EventSource)
	}
	return api.EventList{Items: events}, err
}

// ListEvents returns one page of the Events of a home, newest first.
func (s *Service) ListEvents(ctx context.Context, userID, homeID uuid.UUID, params api.ListEventsParams) (api.EventList, error) {
	if err := access.RequireMember(ctx, s.pool, userID, homeID); err != nil {
		return api.EventList{}, err
	}
	beforeStartedAt, beforeID, err := parseCursor(*cmp.Or(params.Cursor, new(firstPageCursor)))
	if err != nil {
		return api.EventList{}, err
	}
	pageSize := *cmp.Or(params.Limit, new(defaultPageSize))
	rows, err := s.queries.ListEvents(ctx, alarmdb.ListEventsParams{
		HomeID: homeID, DeviceID: params.DeviceID, Type: (*string)(params.Type),
		BeforeStartedAt: beforeStartedAt, BeforeID: beforeID, MaxCount: pageSize + 1,
	})
	if err != nil {
		return api.EventList{}, fmt.Errorf("list events of home %s: %w", homeID, err)
	}

	page := api.EventList{Items: make([]api.Event, min(len(rows), pageSize))}
	for index := range page.Items {
		page.Items[index] = convertEvent(&rows[index].Event, rows[index].EventSource)
		page.Items[index].NotifiedContactCount = &rows[index].NotifiedContactCount
	}
	if len(rows) > pageSize {
		last := page.Items[pageSize-1]
		page.NextCursor = new(fmt.Sprintf("%s_%s", last.StartedAt.Format(time.RFC3339Nano), last.ID))
	}
	return page, nil
}

// GetTimeline returns what happened during an Event, oldest first.
func (s *Service) GetTimeline(ctx context.Context, userID, eventID uuid.UUID) (api.Timeline, error) {
	event, err := s.GetEvent(ctx, userID, eventID)
	if err != nil {
		return api.Timeline{}, err
	}
	steps, stepsErr := s.queries.ListTimelineEntries(ctx, eventID)
	deliveries, deliveriesErr := s.queries.ListEventDeliveries(ctx, eventID)
	if err := errors.Join(stepsErr, deliveriesErr); err != nil {
		return api.Timeline{}, fmt.Errorf("read timeline of event %s: %w", eventID, err)
	}

	entries := []api.TimelineEntry{{Kind: api.TimelineEntryKindDetected, At: event.StartedAt}}
	for _, step := range steps {
		entries = append(entries, api.TimelineEntry{
			Kind: step.Kind, At: step.At, UserID: step.UserID, Name: step.DisplayName,
			AtHome: step.AtHome, SilencedLocally: step.SilencedLocally,
		})
	}
	for _, delivery := range deliveries {
		entries = append(entries, api.TimelineEntry{
			Kind: api.TimelineEntryKindNotified, At: delivery.CreatedAt, UserID: delivery.UserID,
			Name: cmp.Or(delivery.DisplayName, delivery.ContactName), IsContact: new(delivery.ContactName != nil),
			Channel: &delivery.Channel, Status: &delivery.Status, Reason: delivery.Reason,
		})
	}
	// The detection stays first: its time comes from the clock of the device, which may be ahead.
	slices.SortStableFunc(entries[1:], func(a, b api.TimelineEntry) int { return a.At.Compare(b.At) })
	return api.Timeline{Items: entries}, nil
}

func (s *Service) getMemberEvent(ctx context.Context, userID, eventID uuid.UUID) (alarmdb.GetMemberEventRow, error) {
	row, err := s.queries.GetMemberEvent(ctx, alarmdb.GetMemberEventParams{ID: eventID, UserID: userID})
	if errors.Is(err, pgx.ErrNoRows) {
		return row, apperror.NewNotFound("event")
	}
	return row, err
}

func parseCursor(cursor string) (time.Time, uuid.UUID, error) {
	timeText, idText, _ := strings.Cut(cursor, "_")
	startedAt, timeErr := time.Parse(time.RFC3339Nano, timeText)
	id, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil {
		return time.Time{}, uuid.Nil, apperror.NewForField(api.ErrorCodeInvalidRequest, "cursor", "is malformed")
	}
	return startedAt, id, nil
}

func convertEvent(row *alarmdb.Event, source alarmdb.EventSource) api.Event {
	return (*device.Event)(row).ToAPI(device.EventSource{
		Name: source.Name, Room: source.Room, Model: api.DeviceModel(source.Model), IsOffline: source.IsOffline,
	})
}
