package auth

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

func TestParseTokenAcceptsOnlyUnexpiredHS256WithItsKey(t *testing.T) {
	codec := NewTokenCodec([]byte("secret"), func() time.Time { return time.Unix(1000, 0) })
	sessionID := uuid.NewString()
	validClaims := jwt.MapClaims{"jti": sessionID, "exp": 1001}
	tests := map[string]struct {
		method  jwt.SigningMethod
		key     any
		claims  jwt.MapClaims
		isValid bool
	}{
		"valid":           {jwt.SigningMethodHS256, codec.key, validClaims, true},
		"other key":       {jwt.SigningMethodHS256, []byte("other"), validClaims, false},
		"other algorithm": {jwt.SigningMethodHS512, codec.key, validClaims, false},
		"unsigned":        {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, validClaims, false},
		"expired":         {jwt.SigningMethodHS256, codec.key, jwt.MapClaims{"jti": sessionID, "exp": 1000}, false},
		"no expiry":       {jwt.SigningMethodHS256, codec.key, jwt.MapClaims{"jti": sessionID}, false},
		"no session":      {jwt.SigningMethodHS256, codec.key, jwt.MapClaims{"exp": 1001}, false},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			token, err := jwt.NewWithClaims(test.method, test.claims).SignedString(test.key)
			if err != nil {
				t.Fatal(err)
			}

			if _, err := codec.parseToken(token); (err == nil) != test.isValid {
				t.Errorf("error=%v, expected is_valid=%t", err, test.isValid)
			}
		})
	}
}
