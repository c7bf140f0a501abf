package httpapi

import (
	"net/http"
	"net/netip"
	"testing"
)

func TestGetClientIPStopsAtFirstUntrustedHop(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")}
	tests := map[string]struct {
		remoteAddress string
		forwardedFor  []string
		expected      string
	}{
		"untrusted peer":      {"198.51.100.1:1000", []string{"203.0.113.1"}, "198.51.100.1"},
		"no header":           {"192.0.2.1:1000", nil, "192.0.2.1"},
		"one proxy":           {"192.0.2.1:1000", []string{"203.0.113.1"}, "203.0.113.1"},
		"two proxies":         {"192.0.2.1:1000", []string{"203.0.113.1, 192.0.2.2"}, "203.0.113.1"},
		"client-supplied hop": {"192.0.2.1:1000", []string{"198.51.100.1, 203.0.113.1"}, "203.0.113.1"},
		"repeated header":     {"192.0.2.1:1000", []string{"198.51.100.1", "203.0.113.1"}, "203.0.113.1"},
		"malformed hop":       {"192.0.2.1:1000", []string{"203.0.113.1, unknown"}, "192.0.2.1"},
		"hop with port":       {"192.0.2.1:1000", []string{"[2001:db8::1]:2000"}, "2001:db8::1"},
		"IPv4-mapped peer":    {"[::ffff:192.0.2.1]:1000", []string{"203.0.113.1"}, "203.0.113.1"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: test.remoteAddress, Header: http.Header{"X-Forwarded-For": test.forwardedFor}}

			if actual, err := getClientIP(request, trustedProxies); err != nil || actual.String() != test.expected {
				t.Errorf("client_ip=%s error=%v, expected %s", actual, err, test.expected)
			}
		})
	}
}
