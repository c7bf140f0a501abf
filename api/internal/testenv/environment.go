package testenv

import (
	"context"
	"crypto/ed25519"
	"crypto/rand"
	"crypto/x509"
	"encoding/base64"
	"errors"

	"github.com/golang-jwt/jwt/v5"
)

// Environment is everything outside a server, and the variables that point a server at it.
type Environment struct {
	Database  Database
	Inbox     *Inbox
	Variables map[string]string

	receiptKey ed25519.PrivateKey
}

// NewEnvironment creates a database, an inbox and new keys. The caller must close it.
func NewEnvironment(ctx context.Context) (*Environment, error) {
	publicKey, privateKey, err := ed25519.GenerateKey(nil)
	if err != nil {
		return nil, err
	}
	publicKeyDER, err := x509.MarshalPKIXPublicKey(publicKey)
	if err != nil {
		return nil, err
	}
	inbox, err := StartInbox(InboxOptions{})
	if err != nil {
		return nil, err
	}
	database, err := createDatabase(ctx)
	if err != nil {
		return nil, errors.Join(err, inbox.Close())
	}
	variables := map[string]string{
		"DATABASE_URL":       database.URL(),
		"HTTP_ADDRESS":       "127.0.0.1:0",
		"SMTP_URL":           inbox.URL,
		"MAIL_FROM":          "Pilcrow <no-reply@pilcrow.example>",
		"SESSION_SECRET":     rand.Text() + rand.Text(),
		"RECEIPT_PUBLIC_KEY": base64.StdEncoding.EncodeToString(publicKeyDER),
	}
	return &Environment{Database: database, Inbox: inbox, Variables: variables, receiptKey: privateKey}, nil
}

// RaiseSendLimits lets one address and one IP request any practical number of codes.
func (e *Environment) RaiseSendLimits() {
	e.Variables["RATE_LIMIT_SENDS_PER_ADDRESS_PER_MINUTE"] = "1000000"
	e.Variables["RATE_LIMIT_SENDS_PER_ADDRESS_PER_HOUR"] = "1000000"
	e.Variables["RATE_LIMIT_SENDS_PER_IP_PER_HOUR"] = "1000000"
}

// SignReceipt returns a receipt that the configured RECEIPT_PUBLIC_KEY verifies.
func (e *Environment) SignReceipt(claims map[string]any) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodEdDSA, jwt.MapClaims(claims)).SignedString(e.receiptKey)
}

// Close stops the inbox and drops the database, which must have no connections left.
func (e *Environment) Close() error {
	return errors.Join(e.Inbox.Close(), e.Database.drop(context.Background()))
}
