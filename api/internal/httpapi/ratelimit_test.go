package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"
)

func (r response) expectRateLimited(expectedRetryAfter string) {
	r.t.Helper()
	r.expectError(http.StatusTooManyRequests, "rate_limited")
	assertEqual(r.t, r.header.Get("Retry-After"), expectedRetryAfter)
}

func TestAddressGetsOneSendPerMinute(t *testing.T) {
	server := newFixture(t).startReplica()
	server.newClient().receiveCode(readerEmail)

	server.advanceClock(15 * time.Second)

	server.newClient().requestCode("READER@example.com").expectRateLimited("45")
}

func TestAddressGetsFiveSendsPerHour(t *testing.T) {
	server := newFixture(t).startReplica()
	for range 5 {
		server.newClient().receiveCode(readerEmail)
		server.advanceClock(time.Minute)
	}

	server.newClient().requestCode(readerEmail).expectRateLimited("3300")
}

func TestParallelSendsAcrossReplicasDeliverOneMail(t *testing.T) {
	f := newFixture(t)
	devices := []client{f.startReplica().newClient(), f.startReplica().newClient()}

	statusCounts := countParallelStatuses(20, func(index int) response { return devices[index%2].requestCode(readerEmail) })

	assertEqual(t, statusCounts, map[int]int{http.StatusOK: 1, http.StatusTooManyRequests: 19})
	assertEqual(t, f.Inbox.CountMails(readerEmail), 1)
}

func TestIPGetsThirtySendsPerHour(t *testing.T) {
	device := newFixture(t).startReplica().newClient()

	statusCounts := countParallelStatuses(40, func(index int) response {
		return device.requestCode(fmt.Sprintf("reader%d@example.com", index))
	})

	assertEqual(t, statusCounts, map[int]int{http.StatusOK: 30, http.StatusTooManyRequests: 10})
}

func TestIPLimitUsesForwardedAddressOnlyFromTrustedProxy(t *testing.T) {
	tests := map[string]struct {
		trustedProxies, firstIP, secondIP string
		expectedStatus                    int
	}{
		"untrusted peer":        {"", "192.0.2.1", "192.0.2.2", http.StatusTooManyRequests},
		"trusted proxy":         {"127.0.0.1", "192.0.2.1", "192.0.2.2", http.StatusOK},
		"same IPv6 network":     {"127.0.0.1", "2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
		"separate IPv6 network": {"127.0.0.1", "2001:db8::1", "2001:db8:0:1::1", http.StatusOK},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.Variables["RATE_LIMIT_SENDS_PER_IP_PER_HOUR"] = "1"
			f.Variables["TRUSTED_PROXIES"] = test.trustedProxies
			device := f.startReplica().newClient()
			device.withHeader("X-Forwarded-For", test.firstIP).receiveCode(readerEmail)

			device.withHeader("X-Forwarded-For", test.secondIP).requestCode(otherEmail).expectStatus(test.expectedStatus)
		})
	}
}

func TestSMTPFailureUsesNoSend(t *testing.T) {
	f := newFixture(t)
	f.Variables["RATE_LIMIT_SENDS_PER_IP_PER_HOUR"] = "1"
	device := f.startReplica().newClient()
	f.Inbox.IsRejecting.Store(true)
	device.requestCode(readerEmail).expectError(http.StatusBadGateway, "mail_failed")

	f.Inbox.IsRejecting.Store(false)

	device.requestCode(readerEmail).expectStatus(http.StatusOK)
}

// failTwentyAttempts returns a pending code that has one attempt left.
func (c client) failTwentyAttempts() (code string) {
	c.t.Helper()
	for range 5 {
		code = c.failAttempts(4)
	}
	return code
}

func TestDailyFailureLimitBlocksCorrectCode(t *testing.T) {
	device := startServer(t).newClient()
	code := device.failTwentyAttempts()

	device.verifyCode(readerEmail, code).expectRateLimited("86400")
}

func TestDailyFailureLimitBlocksSends(t *testing.T) {
	device := startServer(t).newClient()
	device.failTwentyAttempts()

	device.requestCode(readerEmail).expectRateLimited("86400")
}

func TestDailyFailureLimitEndsAfterOneDay(t *testing.T) {
	server := startServer(t)
	device := server.newClient()
	device.failTwentyAttempts()

	server.advanceClock(day)

	device.verifyCode(readerEmail, device.receiveCode(readerEmail)).expectStatus(http.StatusOK)
}
