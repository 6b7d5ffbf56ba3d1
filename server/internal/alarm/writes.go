package alarm

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/alarm/alarmdb"
	"larum.app/server/internal/alarm/rules"
	"larum.app/server/internal/change"
	"larum.app/server/internal/device"
	"larum.app/server/internal/notification"
	"larum.app/server/internal/postgres"
)

func writeTransitions(ctx context.Context, db postgres.DB, transitions Transitions, households []rules.Household, now time.Time) error {
	checkIns := make([]*device.Facts, 0, len(transitions))
	readings := make([]device.Reading, 0, len(transitions))
	changes := make([]change.Change, 0, len(transitions))
	noticesByHome := map[uuid.UUID][]rules.Notice{}
	for _, transition := range transitions {
		eventChanges := transition.ReviseEvents()
		if err := writeRows(ctx, db, transition, eventChanges); err != nil {
			return err
		}
		if transition.HasCheckIn {
			checkIns = append(checkIns, transition.Facts)
		}
		for _, notice := range transition.Notices {
			noticesByHome[notice.Event.HomeID] = append(noticesByHome[notice.Event.HomeID], notice)
		}
		readings = append(readings, transition.Readings...)
		changes = appendChanges(changes, transition, eventChanges)
	}

	var messages []notification.Message
	for _, household := range households {
		messages = append(messages, household.AddressNotices(noticesByHome[household.HomeID], now)...)
	}
	wakeUps, err := notification.InsertMessages(ctx, db, messages)
	return errors.Join(
		err,
		device.UpdateCheckIns(ctx, db, checkIns, now),
		device.InsertReadings(ctx, db, readings),
		change.Publish(ctx, db, append(wakeUps, changes...)...),
	)
}

// writeRows writes the effects that take one statement per row. An ordinary reading has none.
func writeRows(ctx context.Context, db postgres.DB, transition *rules.Transition, eventChanges []rules.EventChange) error {
	queries := alarmdb.New(db)
	var errs []error
	if transition.HasDetailChange {
		errs = append(errs, device.UpdateDetails(ctx, db, &transition.Facts.Record))
	}
	if transition.HasCompletedPairing {
		errs = append(errs, device.InsertLifetime(ctx, db, &transition.Facts.Record))
	}
	for _, eventChange := range eventChanges {
		if eventChange.IsNew {
			errs = append(errs, queries.InsertEvent(ctx, alarmdb.InsertEventParams(*eventChange.Event)))
		} else {
			errs = append(errs, queries.UpdateEvent(ctx, alarmdb.UpdateEventParams(*eventChange.Event)))
		}
	}
	for _, entry := range transition.Timeline {
		errs = append(errs, queries.InsertTimelineEntry(ctx, alarmdb.InsertTimelineEntryParams(entry)))
	}
	for _, command := range transition.Commands {
		row := alarmdb.UpsertCommandParams{ID: command.ID, EventID: command.EventID, Type: command.Type, ExpiresAt: command.ExpiresAt}
		if command.Result != nil {
			row.Ok, row.Reason = &command.Result.Ok, command.Result.Reason
		}
		errs = append(errs, queries.UpsertCommand(ctx, row))
	}
	return errors.Join(errs...)
}

// appendChanges puts command results last, so a client has the new state before its acknowledgement.
func appendChanges(changes []change.Change, transition *rules.Transition, eventChanges []rules.EventChange) []change.Change {
	facts := transition.Facts
	for _, eventChange := range eventChanges {
		event := eventChange.Event.ToAPI(facts.GetEventSource())
		if eventChange.IsNew {
			changes = append(changes, change.NewHomeEvent(change.KindEventNew, facts.HomeID, event))
		}
		if eventChange.HasEnded {
			changes = append(changes, change.NewHomeEvent(change.KindEventEnded, facts.HomeID, event))
		}
		if !eventChange.IsNew && !eventChange.HasEnded {
			changes = append(changes, change.NewHomeEvent(change.KindEventUpdated, facts.HomeID, event))
		}
	}
	if transition.HasNewestReading {
		changes = append(changes, change.NewHomeEvent(change.KindReading, facts.HomeID, *facts.GetLatestReading()))
	}
	if facts.RemovedAt != nil {
		changes = append(changes, change.NewHomeChanged(facts.HomeID))
	} else if len(eventChanges) > 0 || transition.HasDeviceChange() {
		changes = append(changes, change.NewHomeEvent(change.KindDeviceState, facts.HomeID, facts.ToAPI(transition.Now)))
	}
	for _, command := range transition.Commands {
		changes = append(changes, newCommandChange(command, facts.Serial))
	}
	return changes
}

func newCommandChange(command api.Command, serial string) change.Change {
	if command.Result == nil {
		return change.Change{Kind: change.KindCommandQueued, Key: serial}
	}
	return change.Change{Kind: change.KindCommandFinished, Key: command.ID.String()}
}
