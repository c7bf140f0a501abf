package httpapi_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"pilcrow/api/internal/quota"
)

func (c client) consumeView() response {
	c.t.Helper()
	return c.post("/quota/consume", nil)
}

func (c client) consumeWithKey(idempotencyKey string) response {
	c.t.Helper()
	return c.withHeader("Idempotency-Key", idempotencyKey).consumeView()
}

// consumeViews uses the idempotency keys "0", "1" and so on.
func (c client) consumeViews(viewCount int) {
	c.t.Helper()
	for index := range viewCount {
		c.consumeWithKey(strconv.Itoa(index)).expectStatus(http.StatusOK)
	}
}

func (c client) getQuota() quota.Quota {
	c.t.Helper()
	return decodeBody[quota.Quota](c.get("/quota"))
}

func TestNewAccountHasThirtyViewsForThirtyDays(t *testing.T) {
	device := startServer(t).signIn(readerEmail)

	assertEqual(t, device.getQuota(),
		quota.Quota{Limit: 30, Remaining: 30, PeriodStart: 1_800_000_000_000, ResetsAt: 1_802_592_000_000})
}

func TestConsumeReturnsRemainingViews(t *testing.T) {
	device := startServer(t).signIn(readerEmail)

	assertEqual(t, decodeBody[quota.Quota](device.consumeView()).Remaining, 29)
}

func TestConsumeIsRefusedUntilPeriodEnds(t *testing.T) {
	server := startServer(t)
	device := server.signIn(readerEmail)
	device.consumeViews(30)

	server.advanceClock(30*day - time.Millisecond)

	device.consumeView().expectError(http.StatusPaymentRequired, "quota_exceeded")
}

func TestHundredParallelConsumesGrantExactlyThirty(t *testing.T) {
	server := startServer(t)
	device := server.signIn(readerEmail)
	devices := []client{device, device.withReplica(server.startReplica())}

	statusCounts := countParallelStatuses(100, func(index int) response { return devices[index%2].consumeView() })

	assertEqual(t, statusCounts, map[int]int{http.StatusOK: 30, http.StatusPaymentRequired: 70})
}

func TestQuotaResetsAfterThirtyDays(t *testing.T) {
	server := startServer(t)
	device := server.signIn(readerEmail)
	device.consumeViews(30)

	server.advanceClock(30 * day)

	assertEqual(t, device.getQuota(),
		quota.Quota{Limit: 30, Remaining: 30, PeriodStart: 1_802_592_000_000, ResetsAt: 1_805_184_000_000})
}

func TestConsumeInNewPeriodCountsFromOne(t *testing.T) {
	server := startServer(t)
	device := server.signIn(readerEmail)
	device.consumeViews(30)

	server.advanceClock(75 * day)

	assertEqual(t, decodeBody[quota.Quota](device.consumeView()).Used, 1)
}

func TestParallelRepeatsOfKeyChargeOnce(t *testing.T) {
	device := startServer(t).signIn(readerEmail)

	statusCounts := countParallelStatuses(50, func(int) response { return device.consumeWithKey("key") })

	assertEqual(t, statusCounts, map[int]int{http.StatusOK: 50})
	assertEqual(t, device.getQuota().Used, 1)
}

func TestRepeatedKeySucceedsAtLimit(t *testing.T) {
	device := startServer(t).signIn(readerEmail)
	device.consumeViews(30)

	device.consumeWithKey("0").expectStatus(http.StatusOK)
}

func TestRepeatedKeyIsFreeInNextPeriod(t *testing.T) {
	server := startServer(t)
	device := server.signIn(readerEmail)
	device.consumeWithKey("key")

	server.advanceClock(30 * day)

	assertEqual(t, decodeBody[quota.Quota](device.consumeWithKey("key")).Used, 0)
}

func TestRefusedKeyStaysRefused(t *testing.T) {
	device := startServer(t).signIn(readerEmail)
	device.consumeViews(30)
	device.consumeWithKey("refused")

	device.consumeWithKey("refused").expectError(http.StatusPaymentRequired, "quota_exceeded")
}

func TestKeyOfAnotherUserIsCharged(t *testing.T) {
	server := startServer(t)
	server.signIn(otherEmail).consumeWithKey("key")

	assertEqual(t, decodeBody[quota.Quota](server.signIn(readerEmail).consumeWithKey("key")).Used, 1)
}

func TestOversizedKeyIsRefused(t *testing.T) {
	device := startServer(t).signIn(readerEmail)

	device.consumeWithKey(strings.Repeat("k", 129)).expectError(http.StatusBadRequest, "invalid_request")
}

func TestSubscriberIsNeverCharged(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)

	device.consumeViews(31)

	assertEqual(t, device.getQuota(),
		quota.Quota{Unlimited: true, Limit: 30, Remaining: 30, PeriodStart: 1_800_000_000_000, ResetsAt: 1_802_592_000_000})
}

func TestLapsedSubscriberIsCharged(t *testing.T) {
	server := startServer(t)
	device := server.signInSubscriber(readerEmail)

	server.advanceClock(30 * day)

	assertEqual(t, decodeBody[quota.Quota](device.consumeView()).Used, 1)
}
