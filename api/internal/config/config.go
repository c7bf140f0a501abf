// Package config reads and validates the environment variables that README.md lists.
package config

import (
	"crypto/ed25519"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/netip"
	"slices"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"

	"pilcrow/api/internal/auth"
	"pilcrow/api/internal/billing"
	"pilcrow/api/internal/mail"
)

const (
	minSecretLength        = 32
	minSecretDistinctBytes = 8
)

// Config is the validated configuration.
type Config struct {
	Database      *pgxpool.Config
	HTTPAddress   string
	SMTP          mail.SMTPConfig
	MailFrom      *netmail.Address
	SessionSecret []byte
	// ReceiptPublicKey is nil when no key is configured.
	ReceiptPublicKey ed25519.PublicKey
	TrustedProxies   []netip.Prefix
	RateLimits       auth.RateLimits
}

// Load reads the configuration through getenv. Its error names every invalid variable and contains no secret.
func Load(getenv func(name string) string) (Config, error) {
	env := &environment{getenv: getenv}
	config := Config{
		Database:         readRequired(env, "DATABASE_URL", parseDatabaseURL),
		HTTPAddress:      readRequired(env, "HTTP_ADDRESS", parseListenAddress),
		SMTP:             readRequired(env, "SMTP_URL", mail.ParseSMTPURL),
		MailFrom:         readRequired(env, "MAIL_FROM", netmail.ParseAddress),
		SessionSecret:    readRequired(env, "SESSION_SECRET", parseSecret),
		ReceiptPublicKey: readOptional(env, "RECEIPT_PUBLIC_KEY", billing.ParsePublicKey, nil),
		TrustedProxies:   readOptional(env, "TRUSTED_PROXIES", parsePrefixes, nil),
		RateLimits: auth.RateLimits{
			SendsPerAddressPerMinute: readOptional(env, "RATE_LIMIT_SENDS_PER_ADDRESS_PER_MINUTE", parseLimit, 1),
			SendsPerAddressPerHour:   readOptional(env, "RATE_LIMIT_SENDS_PER_ADDRESS_PER_HOUR", parseLimit, 5),
			SendsPerIPPerHour:        readOptional(env, "RATE_LIMIT_SENDS_PER_IP_PER_HOUR", parseLimit, 30),
			FailuresPerAddressPerDay: readOptional(env, "RATE_LIMIT_FAILURES_PER_ADDRESS_PER_DAY", parseLimit, 20),
		},
	}
	return config, errors.Join(env.errs...)
}

type environment struct {
	getenv func(name string) string
	errs   []error
}

func readRequired[T any](env *environment, name string, parse func(string) (T, error)) T {
	if strings.TrimSpace(env.getenv(name)) == "" {
		env.errs = append(env.errs, fmt.Errorf("%s: must be set", name))
	}
	var zero T
	return readOptional(env, name, parse, zero)
}

func readOptional[T any](env *environment, name string, parse func(string) (T, error), defaultValue T) T {
	text := strings.TrimSpace(env.getenv(name))
	if text == "" {
		return defaultValue
	}
	value, err := parse(text)
	if err != nil {
		env.errs = append(env.errs, fmt.Errorf("%s: %w", name, err))
	}
	return value
}

func parseDatabaseURL(text string) (*pgxpool.Config, error) {
	config, err := pgxpool.ParseConfig(text)
	if err != nil {
		// The parser's error quotes the URL, and cannot always find the password in a malformed one to redact it.
		return nil, errors.New("must be a valid postgres:// URL")
	}
	return config, nil
}

func parseListenAddress(text string) (string, error) {
	_, _, err := net.SplitHostPort(text)
	return text, err
}

func parseSecret(text string) ([]byte, error) {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(text))))
	// A string occurs inside its own doubling, away from both ends, only if it is a repeated substring.
	isRepetition := strings.Contains(text[1:]+text[:len(text)-1], text)
	if len(text) < minSecretLength || len(distinctBytes) < minSecretDistinctBytes || isRepetition {
		return nil, fmt.Errorf("must be at least %d random characters", minSecretLength)
	}
	return []byte(text), nil
}

func parsePrefixes(text string) ([]netip.Prefix, error) {
	var prefixes []netip.Prefix
	for item := range strings.SplitSeq(text, ",") {
		item = strings.TrimSpace(item)
		if address, err := netip.ParseAddr(item); err == nil {
			prefixes = append(prefixes, netip.PrefixFrom(address, address.BitLen()))
			continue
		}
		prefix, err := netip.ParsePrefix(item)
		if err != nil {
			return nil, fmt.Errorf("%q is neither an IP address nor a CIDR prefix", item)
		}
		prefixes = append(prefixes, prefix)
	}
	return prefixes, nil
}

func parseLimit(text string) (int, error) {
	limit, err := strconv.Atoi(text)
	if err != nil || limit < 1 {
		return 0, fmt.Errorf("%q is not a positive integer", text)
	}
	return limit, nil
}
