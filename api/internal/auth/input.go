package auth

import (
	"net/mail"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"pilcrow/api/internal/apperror"
)

const maxEmailBytes = 254

var (
	errInvalidEmail  = apperror.New(apperror.InvalidEmail, "email must be one address of at most %d bytes", maxEmailBytes)
	errMalformedCode = apperror.New(apperror.InvalidRequest, "code must be six digits")

	codePattern = regexp.MustCompile(`^[0-9]{6}$`)
)

// normalizeEmail returns the one spelling under which an address is stored and mailed. NFKC folds the full-width
// characters that Chinese and Japanese keyboards produce.
func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimFunc(norm.NFKC.String(input), isInvisible))
	if len(email) > maxEmailBytes || strings.ContainsFunc(email, isInvisible) {
		return "", errInvalidEmail
	}
	// ParseAddress also accepts display names and comments, which the comparison excludes.
	if parsed, err := mail.ParseAddress(email); err != nil || parsed.Address != email {
		return "", errInvalidEmail
	}
	if _, domain, _ := strings.Cut(email, "@"); !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", errInvalidEmail
	}
	return email, nil
}

func normalizeCode(input string) (string, error) {
	code := strings.Join(strings.FieldsFunc(norm.NFKC.String(input), isInvisible), "")
	if !codePattern.MatchString(code) {
		return "", errMalformedCode
	}
	return code, nil
}

// isInvisible matches white space and the format characters, such as direction marks, that come with pasted text.
func isInvisible(r rune) bool {
	return unicode.IsSpace(r) || unicode.Is(unicode.Cf, r)
}
