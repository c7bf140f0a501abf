package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"pilcrow/api/internal/apperror"
)

const maxAttemptCount = 5

var (
	errCodeIncorrect   = apperror.New(apperror.CodeIncorrect, "code does not match")
	errCodeExpired     = apperror.New(apperror.CodeExpired, "email has no pending code")
	errTooManyAttempts = apperror.New(apperror.TooManyAttempts, "code has had %d attempts", maxAttemptCount)
)

// VerifyCode exchanges a sign-in code for a session, and creates the account if the address has none.
func (s *Service) VerifyCode(ctx context.Context, email, code string) (Credentials, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return Credentials{}, err
	}
	code, err = normalizeCode(code)
	if err != nil {
		return Credentials{}, err
	}

	var credentials Credentials
	var isMatch bool
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) (err error) {
		// A mismatch returns no error here, because its attempt has to be committed.
		if isMatch, err = s.redeemCode(ctx, tx, email, code); err != nil || !isMatch {
			return err
		}
		credentials, err = s.createSession(ctx, tx, email)
		return err
	})
	if err != nil {
		return Credentials{}, fmt.Errorf("verify sign-in code: %w", err)
	}
	if !isMatch {
		return Credentials{}, errCodeIncorrect
	}
	return credentials, nil
}

// redeemCode deletes the pending code if code matches it, and otherwise counts a failed attempt.
func (s *Service) redeemCode(ctx context.Context, tx pgx.Tx, email, code string) (isMatch bool, err error) {
	emailHash := s.hashEmail(email)
	if err := lockSubjects(ctx, tx, emailHash); err != nil {
		return false, err
	}
	now := s.now()
	if err := checkRateLimits(ctx, tx, now, s.limits.getFailureLimit(emailHash)); err != nil {
		return false, err
	}
	codeHash, err := s.getPendingCodeHash(ctx, tx, emailHash, now)
	if err != nil {
		return false, err
	}
	if bcrypt.CompareHashAndPassword(codeHash, s.pepperCode(email, code)) != nil {
		return false, recordFailedAttempt(ctx, tx, emailHash, now)
	}
	_, err = tx.Exec(ctx, `DELETE FROM sign_in_codes WHERE email_hash = $1`, emailHash)
	return true, err
}

// getPendingCodeHash fails unless the address has an unexpired code with an attempt left.
func (s *Service) getPendingCodeHash(ctx context.Context, tx pgx.Tx, emailHash []byte, now time.Time) ([]byte, error) {
	var codeHash []byte
	var attemptCount int
	err := tx.QueryRow(ctx,
		`SELECT code_hash, attempt_count FROM sign_in_codes WHERE email_hash = $1 AND expires_at > $2`, emailHash, now,
	).Scan(&codeHash, &attemptCount)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, errCodeExpired
	}
	if err != nil {
		return nil, err
	}
	if attemptCount < maxAttemptCount {
		return codeHash, nil
	}
	resendDelay, err := getRetryDelay(ctx, tx, now, s.limits.getAddressSendLimits(emailHash)...)
	if err != nil {
		return nil, err
	}
	return nil, errTooManyAttempts.WithRetryAfter(max(resendDelay, time.Second))
}

func recordFailedAttempt(ctx context.Context, tx pgx.Tx, emailHash []byte, now time.Time) error {
	_, err := tx.Exec(ctx, `UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email_hash = $1`, emailHash)
	if err != nil {
		return err
	}
	_, err = recordEvents(ctx, tx, now, actionFailure, emailHash)
	return err
}
