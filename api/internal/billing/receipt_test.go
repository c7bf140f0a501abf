package billing

import (
	"bytes"
	"context"
	"crypto/ed25519"
	"errors"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"pilcrow/api/internal/auth"
)

func TestJWSVerifierAcceptsOnlyEdDSAWithItsKey(t *testing.T) {
	privateKey := ed25519.NewKeyFromSeed(bytes.Repeat([]byte{1}, ed25519.SeedSize))
	otherKey := ed25519.NewKeyFromSeed(bytes.Repeat([]byte{2}, ed25519.SeedSize))
	verifier := JWSVerifier{PublicKey: privateKey.Public().(ed25519.PublicKey)}
	tests := map[string]struct {
		method      jwt.SigningMethod
		key         any
		expectedErr error
	}{
		"valid":                  {jwt.SigningMethodEdDSA, privateKey, nil},
		"other key":              {jwt.SigningMethodEdDSA, otherKey, ErrInvalidReceipt},
		"HMAC of the public key": {jwt.SigningMethodHS256, []byte(verifier.PublicKey), ErrInvalidReceipt},
		"unsigned":               {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, ErrInvalidReceipt},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			receipt, err := jwt.NewWithClaims(test.method, jwt.MapClaims{"transactionId": "1"}).SignedString(test.key)
			if err != nil {
				t.Fatal(err)
			}

			if _, err := verifier.VerifyReceipt(t.Context(), receipt); !errors.Is(err, test.expectedErr) {
				t.Errorf("error=%v, expected %v", err, test.expectedErr)
			}
		})
	}
}

type unreachableVerifier struct{}

func (unreachableVerifier) VerifyReceipt(context.Context, string) (Purchase, error) {
	return Purchase{}, errors.New("store is unreachable")
}

func TestVerifierFailureIsReportedAsTemporary(t *testing.T) {
	service := NewService(nil, unreachableVerifier{}, time.Now)

	if _, err := service.CreditPack(t.Context(), auth.Session{}, "receipt"); !errors.Is(err, errBillingUnavailable) {
		t.Errorf("error=%v, expected errBillingUnavailable", err)
	}
}
