// Package account manages users, their passwords and their sessions.
package account

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"larum.app/server/api"
	"larum.app/server/internal/account/accountdb"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/change"
	"larum.app/server/internal/input"
	"larum.app/server/internal/postgres"
)

// Service implements the account operations.
type Service struct {
	pool       *pgxpool.Pool
	clock      clockwork.Clock
	jwtSecret  []byte
	bcryptCost int
}

// NewService returns a service that signs session tokens with jwtSecret.
func NewService(pool *pgxpool.Pool, clock clockwork.Clock, jwtSecret string, bcryptCost int) *Service {
	return &Service{pool: pool, clock: clock, jwtSecret: []byte(jwtSecret), bcryptCost: bcryptCost}
}

// SignUp creates a user and a first session.
func (s *Service) SignUp(ctx context.Context, request api.SignUpRequest) (api.Session, error) {
	displayName, nameErr := input.NormalizeName("displayName", request.DisplayName)
	email, emailErr := input.NormalizeEmail("email", request.Email)
	if err := cmp.Or(nameErr, emailErr); err != nil {
		return api.Session{}, err
	}
	passwordHash, err := s.hashNewPassword("password", request.Password)
	if err != nil {
		return api.Session{}, err
	}
	return postgres.Transact(ctx, s.pool, func(tx pgx.Tx) (api.Session, error) {
		user, err := accountdb.New(tx).CreateUser(ctx, accountdb.CreateUserParams{
			Email: email, DisplayName: displayName, PasswordHash: passwordHash, Now: s.clock.Now(),
		})
		if postgres.IsUniqueViolation(err) {
			return api.Session{}, apperror.NewForField(api.ErrorCodeEmailTaken, "email", "already has an account")
		}
		if err != nil {
			return api.Session{}, fmt.Errorf("create user: %w", err)
		}
		return s.createSession(ctx, tx, user)
	})
}

// GetUser returns one user.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	user, err := s.getUserRow(ctx, userID)
	return convertUser(user), err
}

// UpdateUser changes the display name.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, update api.UserUpdate) (api.User, error) {
	displayName, err := input.NormalizeName("displayName", update.DisplayName)
	if err != nil {
		return api.User{}, err
	}
	user, err := accountdb.New(s.pool).SetDisplayName(ctx,
		accountdb.SetDisplayNameParams{ID: userID, DisplayName: displayName})
	if err != nil {
		return api.User{}, fmt.Errorf("set display name of user %s: %w", userID, err)
	}
	return convertUser(user), nil
}

// getUserRow refuses a user who was deleted after the request was authenticated.
func (s *Service) getUserRow(ctx context.Context, userID uuid.UUID) (accountdb.User, error) {
	user, err := accountdb.New(s.pool).GetUser(ctx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return user, errUnauthenticated
	}
	if err != nil {
		return user, fmt.Errorf("get user %s: %w", userID, err)
	}
	return user, nil
}

func publishChanges(ctx context.Context, tx pgx.Tx, ids []uuid.UUID, newChange func(uuid.UUID) change.Change) error {
	changes := make([]change.Change, len(ids))
	for index, id := range ids {
		changes[index] = newChange(id)
	}
	return change.Publish(ctx, tx, changes...)
}

func convertUser(user accountdb.User) api.User {
	return api.User{ID: user.ID, Email: user.Email, DisplayName: user.DisplayName, CreatedAt: user.CreatedAt}
}
