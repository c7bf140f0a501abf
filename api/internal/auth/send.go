package auth

import (
	"context"
	"crypto/rand"
	"encoding/hex"
	"fmt"
	"math/big"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"pilcrow/api/internal/apperror"
)

const (
	// CodeLifetime is how long a sign-in code is valid. The mail's text states the same duration.
	CodeLifetime = 10 * time.Minute
	// ResendDelay is how long a client should wait before it asks for another code.
	ResendDelay = time.Minute

	// No work factor protects a million possible codes from an offline search. The pepper does, so the cost is low
	// enough that unauthenticated requests cannot exhaust the CPU.
	codeHashCost = bcrypt.MinCost

	sendRecordTimeout = 5 * time.Second
)

var errMailFailed = apperror.New(apperror.MailFailed, "mail server did not accept the sign-in mail")

// SendCode mails a new sign-in code to email. It never reads the users table, so neither its result nor its duration
// depends on whether the address has an account.
func (s *Service) SendCode(ctx context.Context, email string, clientIP netip.Addr, languages []string) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	emailHash := s.hashEmail(email)
	eventIDs, err := s.reserveSend(ctx, emailHash, s.hashIP(clientIP))
	if err != nil {
		return fmt.Errorf("reserve send: %w", err)
	}
	codeHash, sendErr := s.mailNewCode(ctx, email, languages)

	// The outcome is recorded even if the request timed out or its client left while the mail was being sent.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), sendRecordTimeout)
	defer cancel()
	if sendErr != nil {
		if _, err := s.pool.Exec(ctx, `DELETE FROM rate_limit_events WHERE id = ANY($1)`, eventIDs); err != nil {
			return fmt.Errorf("release send after %q: %w", sendErr, err)
		}
		return fmt.Errorf("%w: %w", errMailFailed, sendErr)
	}
	_, err = s.pool.Exec(ctx, `
		INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
		ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
		emailHash, codeHash, s.now().Add(CodeLifetime))
	if err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	return nil
}

// reserveSend counts a send before it happens, so that parallel requests cannot pass a limit and no database
// connection waits for the mail server. Deleting the returned events releases the reservation.
func (s *Service) reserveSend(ctx context.Context, emailHash, ipHash []byte) (eventIDs []int64, err error) {
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := lockSubjects(ctx, tx, emailHash, ipHash); err != nil {
			return err
		}
		now := s.now()
		limits := append(s.limits.getAddressSendLimits(emailHash), s.limits.getIPSendLimit(ipHash))
		if err := checkRateLimits(ctx, tx, now, limits...); err != nil {
			return err
		}
		eventIDs, err = recordEvents(ctx, tx, now, actionSend, emailHash, ipHash)
		return err
	})
	return eventIDs, err
}

// mailNewCode returns the hash of the code that it sent.
func (s *Service) mailNewCode(ctx context.Context, email string, languages []string) ([]byte, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return nil, fmt.Errorf("generate sign-in code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	codeHash, err := bcrypt.GenerateFromPassword(s.pepperCode(email, code), codeHashCost)
	if err != nil {
		return nil, fmt.Errorf("hash sign-in code: %w", err)
	}
	return codeHash, s.sender.SendSignInCode(ctx, email, code, languages)
}

// pepperCode binds code to its address and to the server's secret, which the database does not hold.
func (s *Service) pepperCode(email, code string) []byte {
	return hex.AppendEncode(nil, computeKeyedHash(s.secret, "code", code+email))
}
