package alarm

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"larum.app/server/api"
	"larum.app/server/internal/access"
	"larum.app/server/internal/alarm/rules"
)

// householdSQL returns one rules.Household per home, with columns in the order of the struct fields.
// $1 is the current time and $2 the start of rules.WaterMessageWindow.
const householdSQL = `
SELECT homes.id, homes.name, homes.address, homes.timezone, homes.escalation_enabled, owners.display_name, ARRAY(
    SELECT ROW(
        memberships.user_id, (presences.at_home AND presences.expires_at > $1) IS true,
        preferences.air_quality IS NOT false, preferences.device_health IS NOT false)
    FROM memberships
    LEFT JOIN presences USING (home_id, user_id)
    LEFT JOIN notification_preferences AS preferences USING (user_id)
    WHERE memberships.home_id = homes.id AND memberships.user_id IS NOT NULL
), ARRAY(
    SELECT ROW(contacts.id, contacts.name, contacts.phone, contacts.email, contacts.hazards, ARRAY(
        SELECT events.device_id FROM deliveries JOIN events ON events.id = deliveries.event_id
        WHERE deliveries.contact_id = contacts.id AND deliveries.created_at > $2
            AND deliveries.fallback_for IS NULL AND events.type IN ('leak', 'freeze')))
    FROM contacts WHERE contacts.home_id = homes.id
)
FROM homes JOIN users AS owners ON owners.id = homes.owner_id`

const (
	householdByIDSQL      = householdSQL + ` WHERE homes.id = $3`
	householdsBySerialSQL = householdSQL + `
WHERE homes.id = ANY (ARRAY(SELECT home_id FROM devices WHERE serial = ANY ($3::text[]) AND removed_at IS NULL))`
)

// previewRooms are the rooms that the preview of a contact message names.
var previewRooms = map[api.Hazard]string{
	api.HazardSmoke: "Kitchen", api.HazardCo: "Hallway", api.HazardLeak: "Basement", api.HazardFreeze: "Basement",
}

// PreviewContactMessage returns the text that a contact would get for a hazard now.
func (s *Service) PreviewContactMessage(ctx context.Context, userID, homeID uuid.UUID, hazard api.Hazard) (api.ContactMessage, error) {
	if err := access.RequireMember(ctx, s.pool, userID, homeID); err != nil {
		return api.ContactMessage{}, err
	}
	now := s.clock.Now()
	// CollectOneRow returns the error of Query.
	rows, _ := s.pool.Query(ctx, householdByIDSQL, now, now, homeID)
	household, err := pgx.CollectOneRow(rows, pgx.RowToStructByPos[rules.Household])
	if err != nil {
		return api.ContactMessage{}, fmt.Errorf("read household of home %s: %w", homeID, err)
	}
	_, body := household.ComposeContactMessage(hazard, previewRooms[hazard], now)
	return api.ContactMessage{Body: body}, nil
}

func queueHouseholdQuery(batch *pgx.Batch, serials []string, now time.Time, result *[]rules.Household) {
	batch.Queue(householdsBySerialSQL, now, now.Add(-rules.WaterMessageWindow), serials).Query(func(rows pgx.Rows) (err error) {
		*result, err = pgx.CollectRows(rows, pgx.RowToStructByPos[rules.Household])
		return err
	})
}
