package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pilcrow/api/internal/apperror"
	"pilcrow/api/internal/events"
)

const sessionLifetime = 365 * day

// SelectSessionSQL reads session $1 at time $2. It includes the two facts about the account that the quota and sync
// need, which saves their requests a round trip. The benchmark gives the same statement to pgbench.
const SelectSessionSQL = `
	SELECT users.id, users.created_at,
		EXISTS (SELECT FROM purchases WHERE purchases.user_id = users.id AND purchases.expires_at > $2)
	FROM sessions JOIN users ON users.id = sessions.user_id
	WHERE sessions.id = $1 AND sessions.expires_at > $2`

// ErrUnauthorized means that a request has no live session.
var ErrUnauthorized = apperror.New(apperror.Unauthorized, "session token is missing, invalid or no longer active")

// Session is an authenticated caller.
type Session struct {
	ID               uuid.UUID
	UserID           uuid.UUID
	AccountCreatedAt time.Time
	PlusActive       bool
}

// NewEvent returns an event that this session caused.
func (s Session) NewEvent(eventType events.Type) events.Event {
	return events.Event{Type: eventType, UserID: s.UserID, SessionID: s.ID}
}

// Credentials is the result of signing in.
type Credentials struct {
	UserID       uuid.UUID `json:"userId"`
	Email        string    `json:"email"`
	SessionToken string    `json:"sessionToken"`
}

// AuthenticateToken returns the session that token names. A database failure is never reported as ErrUnauthorized,
// which would sign the user out.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (Session, error) {
	sessionID, err := s.tokens.parseToken(token)
	if err != nil {
		return Session{}, ErrUnauthorized
	}
	session := Session{ID: sessionID}
	err = s.pool.QueryRow(ctx, SelectSessionSQL, sessionID, s.now()).
		Scan(&session.UserID, &session.AccountCreatedAt, &session.PlusActive)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, ErrUnauthorized
	}
	if err != nil {
		return Session{}, fmt.Errorf("read session: %w", err)
	}
	return session, nil
}

// SignOut ends session and closes its event streams.
func (s *Service) SignOut(ctx context.Context, session Session) error {
	if err := s.endSessions(ctx, `DELETE FROM sessions WHERE id = $1 RETURNING id, user_id`, session.ID); err != nil {
		return fmt.Errorf("sign out user_id=%s: %w", session.UserID, err)
	}
	return nil
}

// DeleteAccount deletes the user with every row that refers to the user or the address. Purchases lose their owner.
func (s *Service) DeleteAccount(ctx context.Context, session Session) error {
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		var email string
		err := tx.QueryRow(ctx, `SELECT email FROM users WHERE id = $1`, session.UserID).Scan(&email)
		if errors.Is(err, pgx.ErrNoRows) {
			return ErrUnauthorized
		}
		if err != nil {
			return err
		}
		emailHash := s.hashEmail(email)
		if err := lockSubjects(ctx, tx, emailHash); err != nil {
			return err
		}
		var batch pgx.Batch
		batch.Queue(`DELETE FROM users WHERE id = $1`, session.UserID)
		batch.Queue(`DELETE FROM sign_in_codes WHERE email_hash = $1`, emailHash)
		batch.Queue(`DELETE FROM rate_limit_events WHERE subject_hash = $1`, emailHash)
		if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
			return err
		}
		return events.Publish(ctx, tx, session.NewEvent(events.AccountDeleted))
	})
	if err != nil {
		return fmt.Errorf("delete account of user_id=%s: %w", session.UserID, err)
	}
	return nil
}

func (s *Service) createSession(ctx context.Context, tx pgx.Tx, email string) (Credentials, error) {
	now := s.now()
	expiresAt := now.Add(sessionLifetime)
	var sessionID, userID uuid.UUID
	// DO NOTHING would return no row for an existing user.
	err := tx.QueryRow(ctx, `
		WITH account AS (
			INSERT INTO users (email, created_at) VALUES ($1, $2)
			ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
			RETURNING id
		)
		INSERT INTO sessions (user_id, expires_at) SELECT id, $3 FROM account RETURNING id, user_id`,
		email, now, expiresAt,
	).Scan(&sessionID, &userID)
	if err != nil {
		return Credentials{}, fmt.Errorf("create session: %w", err)
	}
	token, err := s.tokens.SignToken(sessionID, expiresAt)
	if err != nil {
		return Credentials{}, fmt.Errorf("sign token for user_id=%s: %w", userID, err)
	}
	return Credentials{UserID: userID, Email: email, SessionToken: token}, nil
}

// endSessions runs deleteSQL, which returns each deleted session's id and user_id, and publishes their end.
func (s *Service) endSessions(ctx context.Context, deleteSQL string, args ...any) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		rows, err := tx.Query(ctx, deleteSQL, args...)
		if err != nil {
			return err
		}
		sessions, err := pgx.CollectRows(rows, pgx.RowToStructByNameLax[Session])
		if err != nil {
			return err
		}
		for _, session := range sessions {
			if err := events.Publish(ctx, tx, session.NewEvent(events.SessionEnded)); err != nil {
				return err
			}
		}
		return nil
	})
}
