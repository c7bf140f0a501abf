package auth

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// TokenCodec signs and verifies the JWTs that name session rows.
type TokenCodec struct {
	key    []byte
	parser *jwt.Parser
}

// NewTokenCodec returns a TokenCodec that accepts HS256 only.
func NewTokenCodec(secret []byte, now func() time.Time) *TokenCodec {
	return &TokenCodec{
		key: computeKeyedHash(secret, "key", "session token"),
		parser: jwt.NewParser(
			jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
			jwt.WithExpirationRequired(),
			jwt.WithTimeFunc(now),
		),
	}
}

// SignToken returns the token of a session.
func (c *TokenCodec) SignToken(sessionID uuid.UUID, expiresAt time.Time) (string, error) {
	claims := jwt.RegisteredClaims{ID: sessionID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(c.key)
}

func (c *TokenCodec) parseToken(token string) (sessionID uuid.UUID, err error) {
	var claims jwt.RegisteredClaims
	if _, err := c.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return c.key, nil }); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
