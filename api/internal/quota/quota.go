// Package quota meters the media views of free accounts.
package quota

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pilcrow/api/internal/apperror"
	"pilcrow/api/internal/auth"
)

const (
	// ViewLimit is a free account's view count in one period.
	ViewLimit      = 30
	periodDuration = 30 * 24 * time.Hour
)

// ChargeViewSQL charges user $1 one view in the period that starts at $2. It returns no row if the nullable key hash
// $3 was charged before, or if limit $4 is reached. The row lock makes the check and the charge atomic. The benchmark
// gives the same statement to pgbench.
const ChargeViewSQL = `
	INSERT INTO media_quotas AS stored (user_id, period_start, used_count, charged_keys)
	VALUES ($1, $2, 1, array_remove(ARRAY[$3::uuid], NULL))
	ON CONFLICT (user_id) DO UPDATE SET
		used_count = CASE WHEN stored.period_start < excluded.period_start THEN 1 ELSE stored.used_count + 1 END,
		period_start = greatest(stored.period_start, excluded.period_start),
		charged_keys = (excluded.charged_keys || stored.charged_keys)[1 : $4]
	WHERE NOT stored.charged_keys && excluded.charged_keys
		AND (stored.period_start < excluded.period_start OR stored.used_count < $4)
	RETURNING used_count`

var errQuotaExceeded = apperror.New(apperror.QuotaExceeded, "all %d media views of this period are used", ViewLimit)

// Quota is an account's usage in the current period. Times are Unix milliseconds.
type Quota struct {
	Unlimited   bool  `json:"unlimited"`
	Used        int   `json:"used"`
	Limit       int   `json:"limit"`
	Remaining   int   `json:"remaining"`
	PeriodStart int64 `json:"periodStart"`
	ResetsAt    int64 `json:"resetsAt"`
}

// Service reads and charges quotas.
type Service struct {
	pool *pgxpool.Pool
	now  func() time.Time
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, now func() time.Time) *Service {
	return &Service{pool: pool, now: now}
}

// GetQuota returns the quota of the session's account.
func (s *Service) GetQuota(ctx context.Context, session auth.Session) (Quota, error) {
	periodStart := s.getPeriodStart(session)
	usedCount, _, err := s.readUsage(ctx, session.UserID, periodStart, nil)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return Quota{}, fmt.Errorf("get quota for user_id=%s: %w", session.UserID, err)
	}
	return newQuota(session, periodStart, usedCount), nil
}

// ConsumeMediaView grants one view and returns the quota after it. A subscriber is not charged, and neither is a
// repeat of idempotencyKey, which may be empty.
func (s *Service) ConsumeMediaView(ctx context.Context, session auth.Session, idempotencyKey string) (Quota, error) {
	if session.PlusActive {
		return s.GetQuota(ctx, session)
	}
	var keyHash *uuid.UUID
	if idempotencyKey != "" {
		keyHash = new(uuid.NewSHA1(session.UserID, []byte(idempotencyKey)))
	}
	periodStart := s.getPeriodStart(session)
	usedCount, err := s.chargeView(ctx, session.UserID, periodStart, keyHash)
	if err != nil {
		return Quota{}, fmt.Errorf("consume media view for user_id=%s: %w", session.UserID, err)
	}
	return newQuota(session, periodStart, usedCount), nil
}

func (s *Service) chargeView(
	ctx context.Context, userID uuid.UUID, periodStart time.Time, keyHash *uuid.UUID,
) (usedCount int, err error) {
	err = s.pool.QueryRow(ctx, ChargeViewSQL, userID, periodStart, keyHash, ViewLimit).Scan(&usedCount)
	if !errors.Is(err, pgx.ErrNoRows) {
		return usedCount, err
	}
	usedCount, isKeyCharged, err := s.readUsage(ctx, userID, periodStart, keyHash)
	if errors.Is(err, pgx.ErrNoRows) {
		// The row that refused the charge is gone, so the account was deleted between the two statements.
		return 0, auth.ErrUnauthorized
	}
	if err != nil {
		return 0, err
	}
	if !isKeyCharged {
		return 0, errQuotaExceeded
	}
	return usedCount, nil
}

// readUsage returns pgx.ErrNoRows for an account that was never charged.
func (s *Service) readUsage(
	ctx context.Context, userID uuid.UUID, periodStart time.Time, keyHash *uuid.UUID,
) (usedCount int, isKeyCharged bool, err error) {
	err = s.pool.QueryRow(ctx, `
		SELECT CASE WHEN period_start < $2 THEN 0 ELSE used_count END, charged_keys && ARRAY[$3::uuid]
		FROM media_quotas WHERE user_id = $1`,
		userID, periodStart, keyHash,
	).Scan(&usedCount, &isKeyCharged)
	return usedCount, isKeyCharged, err
}

// getPeriodStart counts whole periods from the account's creation, so a reset needs no write.
func (s *Service) getPeriodStart(session auth.Session) time.Time {
	accountAge := s.now().Sub(session.AccountCreatedAt)
	return session.AccountCreatedAt.Add(accountAge.Truncate(periodDuration))
}

func newQuota(session auth.Session, periodStart time.Time, usedCount int) Quota {
	return Quota{
		Unlimited:   session.PlusActive,
		Used:        usedCount,
		Limit:       ViewLimit,
		Remaining:   ViewLimit - usedCount,
		PeriodStart: periodStart.UnixMilli(),
		ResetsAt:    periodStart.Add(periodDuration).UnixMilli(),
	}
}
