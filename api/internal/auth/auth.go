// Package auth signs users in by emailed code, and manages their sessions and accounts.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

// CodeSender delivers a sign-in code. Its errors are logged, so they must contain neither recipient nor code.
type CodeSender interface {
	SendSignInCode(ctx context.Context, recipient, code string, languages []string) error
}

// Service holds the sign-in rules. All its state is in PostgreSQL.
type Service struct {
	pool   *pgxpool.Pool
	sender CodeSender
	secret []byte
	tokens *TokenCodec
	limits RateLimits
	now    func() time.Time
}

// NewService returns a Service whose keys are all derived from secret.
func NewService(pool *pgxpool.Pool, sender CodeSender, secret []byte, limits RateLimits, now func() time.Time) *Service {
	return &Service{pool: pool, sender: sender, secret: secret, tokens: NewTokenCodec(secret, now), limits: limits, now: now}
}

// DeleteExpiredRows deletes the codes, rate limit events and sessions that no request can use any more.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	now := s.now()
	if _, err := s.pool.Exec(ctx, `DELETE FROM sign_in_codes WHERE expires_at <= $1`, now); err != nil {
		return fmt.Errorf("delete expired sign-in codes: %w", err)
	}
	if _, err := s.pool.Exec(ctx, `DELETE FROM rate_limit_events WHERE occurred_at <= $1`, now.Add(-day)); err != nil {
		return fmt.Errorf("delete expired rate limit events: %w", err)
	}
	if err := s.endSessions(ctx, `DELETE FROM sessions WHERE expires_at <= $1 RETURNING id, user_id`, now); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}

// computeKeyedHash returns an HMAC of value. Hashes made for different purposes are unrelated.
func computeKeyedHash(secret []byte, purpose, value string) []byte {
	mac := hmac.New(sha256.New, secret)
	mac.Write([]byte(purpose + "\x00" + value))
	return mac.Sum(nil)
}

func (s *Service) hashEmail(email string) []byte {
	return computeKeyedHash(s.secret, "email", email)
}
