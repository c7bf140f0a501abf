package config

import (
	"fmt"
	"maps"
	"strings"
	"testing"
)

func loadWithOverrides(overrides map[string]string) (Config, error) {
	variables := map[string]string{
		"DATABASE_URL":   "postgres://database.example/pilcrow",
		"HTTP_ADDRESS":   ":8080",
		"SMTP_URL":       "smtp://mail.example",
		"MAIL_FROM":      "Pilcrow <no-reply@pilcrow.example>",
		"SESSION_SECRET": "abcdefghijklmnopqrstuvwxyz012345",
	}
	maps.Copy(variables, overrides)
	return Load(func(name string) string { return variables[name] })
}

func TestLoadNeedsNoOptionalVariable(t *testing.T) {
	if _, err := loadWithOverrides(nil); err != nil {
		t.Error(err)
	}
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := Load(func(string) string { return " " })

	const expected = "DATABASE_URL: must be set\nHTTP_ADDRESS: must be set\nSMTP_URL: must be set\n" +
		"MAIL_FROM: must be set\nSESSION_SECRET: must be set"
	if fmt.Sprint(err) != expected {
		t.Errorf("error=%q, expected %q", err, expected)
	}
}

func TestLoadNamesInvalidVariable(t *testing.T) {
	for _, test := range []struct{ name, value string }{
		{"DATABASE_URL", "postgres://database.example:port"},
		{"HTTP_ADDRESS", "8080"},
		{"SMTP_URL", "mail.example:587"},
		{"SMTP_URL", "smtp://mail.example:70000"},
		{"MAIL_FROM", "Pilcrow"},
		{"SESSION_SECRET", "abcdefghijklmnopqrstuvwxyz01234"},
		{"SESSION_SECRET", strings.Repeat("a", 63) + "b"},
		{"SESSION_SECRET", strings.Repeat("change-me!", 4)},
		{"RECEIPT_PUBLIC_KEY", "not base64"},
		{"RECEIPT_PUBLIC_KEY", "AAAA"},
		{"TRUSTED_PROXIES", "192.0.2.0/24, proxy.example"},
		{"RATE_LIMIT_SENDS_PER_IP_PER_HOUR", "0"},
		{"RATE_LIMIT_FAILURES_PER_ADDRESS_PER_DAY", "many"},
	} {
		_, err := loadWithOverrides(map[string]string{test.name: test.value})

		if !strings.HasPrefix(fmt.Sprint(err), test.name+": ") {
			t.Errorf("%s=%q gave error=%v, expected one that names the variable", test.name, test.value, err)
		}
	}
}

func TestLoadErrorContainsNoSecret(t *testing.T) {
	_, err := loadWithOverrides(map[string]string{
		"DATABASE_URL":   "postgres://user:s3cret/@database.example",
		"SMTP_URL":       "smtp://user:s3cret%@mail.example",
		"SESSION_SECRET": "s3cret",
	})

	if err == nil || strings.Contains(err.Error(), "s3cret") {
		t.Errorf("error=%v, expected one without the secret", err)
	}
}

func TestLoadReadsProxyAddressesAndPrefixes(t *testing.T) {
	config, err := loadWithOverrides(map[string]string{"TRUSTED_PROXIES": "192.0.2.1, 2001:db8::/32"})

	const expected = "[192.0.2.1/32 2001:db8::/32]"
	if actual := fmt.Sprint(config.TrustedProxies); err != nil || actual != expected {
		t.Errorf("trusted_proxies=%s error=%v, expected %s", actual, err, expected)
	}
}
