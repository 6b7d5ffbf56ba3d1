package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"larum.app/server/api"
	"larum.app/server/internal/access"
	"larum.app/server/internal/account/accountdb"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/change"
	"larum.app/server/internal/input"
	"larum.app/server/internal/postgres"
)

// tokenLifetime is long because people open an alarm app rarely, and then in an emergency.
const tokenLifetime = 180 * 24 * time.Hour

var (
	errInvalidCredentials = apperror.New(api.ErrorCodeInvalidCredentials, "email and password match no account")
	errUnauthenticated    = apperror.New(api.ErrorCodeUnauthenticated, "the session token is invalid, expired or revoked")
)

// SignIn creates a session for the user with the given e-mail address and password.
func (s *Service) SignIn(ctx context.Context, request api.SignInRequest) (api.Session, error) {
	email, err := input.NormalizeEmail("email", request.Email)
	if err != nil {
		return api.Session{}, err
	}
	user, err := accountdb.New(s.pool).GetUserByEmail(ctx, email)
	if errors.Is(err, pgx.ErrNoRows) {
		// Hashing makes an unknown address take as long as a wrong password.
		_, _ = bcrypt.GenerateFromPassword([]byte(request.Password), s.bcryptCost)
		return api.Session{}, errInvalidCredentials
	}
	if err != nil {
		return api.Session{}, fmt.Errorf("get user by email: %w", err)
	}
	if !matchesPassword(user, request.Password) {
		return api.Session{}, errInvalidCredentials
	}
	return s.createSession(ctx, s.pool, user)
}

// Authenticate returns the caller of a session token, or refuses the token with `unauthenticated`.
func (s *Service) Authenticate(ctx context.Context, token string) (access.Caller, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.jwtSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.clock.Now))
	if err != nil {
		return access.Caller{}, errUnauthenticated
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return access.Caller{}, errUnauthenticated
	}
	userID, err := accountdb.New(s.pool).GetSessionUserID(ctx, sessionID)
	if errors.Is(err, pgx.ErrNoRows) {
		return access.Caller{}, errUnauthenticated
	}
	if err != nil {
		return access.Caller{}, fmt.Errorf("get session %s: %w", sessionID, err)
	}
	return access.Caller{UserID: userID, SessionID: sessionID}, nil
}

// RenewSession issues a token with a full lifetime for the session of caller.
func (s *Service) RenewSession(ctx context.Context, caller access.Caller) (api.Session, error) {
	user, err := s.GetUser(ctx, caller.UserID)
	if err != nil {
		return api.Session{}, err
	}
	return s.issueToken(user, caller.SessionID)
}

// SignOut revokes the session of caller, which deletes its push token and its presence reports.
func (s *Service) SignOut(ctx context.Context, caller access.Caller) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := accountdb.New(tx).DeleteSession(ctx, caller.SessionID); err != nil {
			return fmt.Errorf("delete session %s: %w", caller.SessionID, err)
		}
		return change.Publish(ctx, tx, change.NewSessionRevoked(caller.SessionID))
	})
}

// revokeSessions revokes every session of a user except keptSessionID, which can be uuid.Nil.
func revokeSessions(ctx context.Context, tx pgx.Tx, userID, keptSessionID uuid.UUID) error {
	sessionIDs, err := accountdb.New(tx).DeleteOtherSessions(ctx,
		accountdb.DeleteOtherSessionsParams{UserID: userID, KeptSessionID: keptSessionID})
	if err != nil {
		return fmt.Errorf("delete sessions of user %s: %w", userID, err)
	}
	return publishChanges(ctx, tx, sessionIDs, change.NewSessionRevoked)
}

func (s *Service) createSession(ctx context.Context, db postgres.DB, user accountdb.User) (api.Session, error) {
	sessionID, err := accountdb.New(db).CreateSession(ctx,
		accountdb.CreateSessionParams{UserID: user.ID, PasswordHash: user.PasswordHash, Now: s.clock.Now()})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Session{}, errInvalidCredentials
	}
	if err != nil {
		return api.Session{}, fmt.Errorf("create session of user %s: %w", user.ID, err)
	}
	return s.issueToken(convertUser(user), sessionID)
}

func (s *Service) issueToken(user api.User, sessionID uuid.UUID) (api.Session, error) {
	now := s.clock.Now()
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        sessionID.String(),
		Subject:   user.ID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime)),
	}).SignedString(s.jwtSecret)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign token of session %s: %w", sessionID, err)
	}
	return api.Session{Token: token, User: user}, nil
}
