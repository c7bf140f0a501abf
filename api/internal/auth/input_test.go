package auth

import (
	"strings"
	"testing"
)

func TestNormalizeEmailFoldsTypedVariants(t *testing.T) {
	for _, input := range []string{
		"a.b+c@example.com",
		" A.B+C@Example.COM\r\n",
		"ａ．ｂ＋ｃ＠ｅｘａｍｐｌｅ．ｃｏｍ",
		"\u202aa.b+c@example.com\u202c\u00a0",
	} {
		if actual, err := normalizeEmail(input); err != nil || actual != "a.b+c@example.com" {
			t.Errorf("normalizeEmail(%q) = %q, %v; expected a.b+c@example.com", input, actual, err)
		}
	}
}

func TestNormalizeEmailRefusesAnythingButOneAddress(t *testing.T) {
	for _, input := range []string{
		"", "a", "a@", "@example.com", "a@example", "a@example..com", "a@[192.0.2.1]", "a b@example.com",
		"a\x00@example.com", "<a@example.com>", "a@example.com,b@example.com", "a@example.com\r\nBcc: b@example.com",
		strings.Repeat("a", 243) + "@example.com",
	} {
		if actual, err := normalizeEmail(input); err != errInvalidEmail {
			t.Errorf("normalizeEmail(%q) = %q, %v; expected errInvalidEmail", input, actual, err)
		}
	}
}

func TestNormalizeCodeFoldsTypedVariants(t *testing.T) {
	for _, input := range []string{"012345", " 012 345\n", "０１２３４５"} {
		if actual, err := normalizeCode(input); err != nil || actual != "012345" {
			t.Errorf("normalizeCode(%q) = %q, %v; expected 012345", input, actual, err)
		}
	}
}

func TestNormalizeCodeRefusesAnythingButSixDigits(t *testing.T) {
	for _, input := range []string{"", "12345", "1234567", "12345a"} {
		if actual, err := normalizeCode(input); err != errMalformedCode {
			t.Errorf("normalizeCode(%q) = %q, %v; expected errMalformedCode", input, actual, err)
		}
	}
}
