package auth

import (
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5"

	"pilcrow/api/internal/apperror"
)

const (
	day = 24 * time.Hour
	// One IPv6 client commonly controls a whole /64.
	ipv6ClientPrefixBits = 64

	actionSend    = "send"
	actionFailure = "failure"
)

var errRateLimited = apperror.New(apperror.RateLimited, "sign-in rate limit reached")

// RateLimits holds the maximum event count of each sliding window.
type RateLimits struct {
	SendsPerAddressPerMinute int
	SendsPerAddressPerHour   int
	SendsPerIPPerHour        int
	FailuresPerAddressPerDay int
}

// rateLimit allows one subject maxCount events of one action in any window.
type rateLimit struct {
	subjectHash []byte
	action      string
	maxCount    int
	window      time.Duration
}

func (l RateLimits) getFailureLimit(emailHash []byte) rateLimit {
	return rateLimit{emailHash, actionFailure, l.FailuresPerAddressPerDay, day}
}

func (l RateLimits) getIPSendLimit(ipHash []byte) rateLimit {
	return rateLimit{ipHash, actionSend, l.SendsPerIPPerHour, time.Hour}
}

// getAddressSendLimits includes the failure limit, because a code that cannot be verified is not worth a mail.
func (l RateLimits) getAddressSendLimits(emailHash []byte) []rateLimit {
	return []rateLimit{
		{emailHash, actionSend, l.SendsPerAddressPerMinute, time.Minute},
		{emailHash, actionSend, l.SendsPerAddressPerHour, time.Hour},
		l.getFailureLimit(emailHash),
	}
}

func (s *Service) hashIP(ip netip.Addr) []byte {
	if ip.Is6() {
		ip = netip.PrefixFrom(ip, ipv6ClientPrefixBits).Masked().Addr()
	}
	return computeKeyedHash(s.secret, "ip", ip.String())
}

// lockSubjects serializes, across replicas, the transactions that count events of the same subjects. To avoid
// deadlocks, an email hash is always locked before an IP hash and before any row.
func lockSubjects(ctx context.Context, tx pgx.Tx, subjectHashes ...[]byte) error {
	for _, subjectHash := range subjectHashes {
		lockID := int64(binary.BigEndian.Uint64(subjectHash))
		if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock($1)`, lockID); err != nil {
			return fmt.Errorf("lock rate limit subject: %w", err)
		}
	}
	return nil
}

// getRetryDelay returns the time until every limit allows another event, which is 0 if they do now.
func getRetryDelay(ctx context.Context, tx pgx.Tx, now time.Time, limits ...rateLimit) (time.Duration, error) {
	var delay time.Duration
	for _, limit := range limits {
		var oldestCountedAt time.Time
		err := tx.QueryRow(ctx, `
			SELECT occurred_at FROM rate_limit_events
			WHERE subject_hash = $1 AND action = $2 AND occurred_at > $3
			ORDER BY occurred_at DESC OFFSET $4 LIMIT 1`,
			limit.subjectHash, limit.action, now.Add(-limit.window), limit.maxCount-1,
		).Scan(&oldestCountedAt)
		if errors.Is(err, pgx.ErrNoRows) {
			continue
		}
		if err != nil {
			return 0, fmt.Errorf("count rate limit events of action=%s: %w", limit.action, err)
		}
		delay = max(delay, oldestCountedAt.Add(limit.window).Sub(now))
	}
	return delay, nil
}

func checkRateLimits(ctx context.Context, tx pgx.Tx, now time.Time, limits ...rateLimit) error {
	delay, err := getRetryDelay(ctx, tx, now, limits...)
	if err != nil {
		return err
	}
	if delay > 0 {
		return errRateLimited.WithRetryAfter(delay)
	}
	return nil
}

// recordEvents counts action once against each subject and returns the ids of the events.
func recordEvents(ctx context.Context, tx pgx.Tx, now time.Time, action string, subjectHashes ...[]byte) ([]int64, error) {
	rows, err := tx.Query(ctx, `
		INSERT INTO rate_limit_events (subject_hash, action, occurred_at)
		SELECT unnest($1::bytea[]), $2, $3 RETURNING id`,
		subjectHashes, action, now)
	if err != nil {
		return nil, fmt.Errorf("record rate limit events of action=%s: %w", action, err)
	}
	return pgx.CollectRows(rows, pgx.RowTo[int64])
}
