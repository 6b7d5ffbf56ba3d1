package home

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/access"
	"larum.app/server/internal/home/homedb"
)

const (
	// A phone with a geofence reports when it leaves, so its last report is trusted for longer.
	geofencePresenceLifetime   = 24 * time.Hour
	foregroundPresenceLifetime = time.Hour
)

// GetPresence returns the effective presence of a member.
func (s *Service) GetPresence(ctx context.Context, userID, homeID uuid.UUID) (api.Presence, error) {
	if err := access.RequireMember(ctx, s.pool, userID, homeID); err != nil {
		return api.Presence{}, err
	}
	return access.GetPresence(ctx, s.pool, userID, homeID, s.clock.Now())
}

// ReportPresence stores whether caller is at home, and returns the effective presence.
func (s *Service) ReportPresence(
	ctx context.Context, caller access.Caller, homeID uuid.UUID, report api.PresenceReport,
) (api.Presence, error) {
	if err := access.RequireMember(ctx, s.pool, caller.UserID, homeID); err != nil {
		return api.Presence{}, err
	}
	if err := s.storePresence(ctx, caller, homeID, report); err != nil {
		return api.Presence{}, fmt.Errorf("store presence in home %s: %w", homeID, err)
	}
	return access.GetPresence(ctx, s.pool, caller.UserID, homeID, s.clock.Now())
}

func (s *Service) storePresence(ctx context.Context, caller access.Caller, homeID uuid.UUID, report api.PresenceReport) error {
	queries := homedb.New(s.pool)
	if report.AtHome == nil {
		return queries.DeletePresence(ctx, homedb.DeletePresenceParams{HomeID: homeID, UserID: caller.UserID})
	}
	lifetime := foregroundPresenceLifetime
	if report.HasGeofence != nil && *report.HasGeofence {
		lifetime = geofencePresenceLifetime
	}
	now := s.clock.Now()
	return queries.SetPresence(ctx, homedb.SetPresenceParams{
		HomeID: homeID, SessionID: caller.SessionID, AtHome: *report.AtHome, Now: now, ExpiresAt: now.Add(lifetime),
	})
}
