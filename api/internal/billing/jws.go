package billing

import (
	"context"
	"crypto/ed25519"
	"crypto/x509"
	"encoding/base64"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

var errInvalidPublicKey = errors.New("must be an Ed25519 SubjectPublicKeyInfo in base64")

// JWSVerifier verifies receipts in the EdDSA JWS format that README.md describes.
type JWSVerifier struct {
	PublicKey ed25519.PublicKey
}

type receiptClaims struct {
	jwt.RegisteredClaims
	TransactionID string    `json:"transactionId"`
	ProductID     ProductID `json:"productId"`
	AccountID     uuid.UUID `json:"accountId"`
	PurchasedAtMs int64     `json:"purchasedAt"`
	ExpiresAtMs   *int64    `json:"expiresAt"`
}

// ParsePublicKey decodes a DER SubjectPublicKeyInfo from standard base64.
func ParsePublicKey(text string) (ed25519.PublicKey, error) {
	der, err := base64.StdEncoding.DecodeString(text)
	if err != nil {
		return nil, errInvalidPublicKey
	}
	parsed, err := x509.ParsePKIXPublicKey(der)
	publicKey, isEd25519 := parsed.(ed25519.PublicKey)
	if err != nil || !isEd25519 {
		return nil, errInvalidPublicKey
	}
	return publicKey, nil
}

// VerifyReceipt implements ReceiptVerifier.
func (v JWSVerifier) VerifyReceipt(_ context.Context, receipt string) (Purchase, error) {
	var claims receiptClaims
	getKey := func(*jwt.Token) (any, error) { return v.PublicKey, nil }
	_, err := jwt.ParseWithClaims(receipt, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodEdDSA.Alg()}))
	if err != nil {
		return Purchase{}, fmt.Errorf("%w: %w", ErrInvalidReceipt, err)
	}
	purchase := Purchase{
		TransactionID: claims.TransactionID,
		ProductID:     claims.ProductID,
		AccountID:     claims.AccountID,
		PurchasedAt:   time.UnixMilli(claims.PurchasedAtMs),
	}
	if claims.ExpiresAtMs != nil {
		purchase.ExpiresAt = new(time.UnixMilli(*claims.ExpiresAtMs))
	}
	return purchase, nil
}
