package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"pilcrow/api/internal/billing"
)

func (r response) expectBalance(expected int) {
	r.t.Helper()
	assertEqual(r.t, decodeBody[billing.Entitlement](r).MCPBalance, expected)
}

func TestEachPackCreditsThousandCalls(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)

	device.verifyPack(device.newPackClaims()).expectBalance(1000)
	device.verifyPack(device.newPackClaims()).expectBalance(2000)
}

func TestPackDoesNotChangePlan(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)

	result := device.verifyPack(device.newPackClaims())

	assertEqual(t, decodeBody[billing.Entitlement](result).Plan, new(billing.ProductMonthly))
}

func TestParallelCopiesOfReceiptCreditOnce(t *testing.T) {
	server := startServer(t)
	device := server.signInSubscriber(readerEmail)
	devices := []client{device, device.withReplica(server.startReplica())}
	claims := device.newPackClaims()

	statusCounts := countParallelStatuses(50, func(index int) response { return devices[index%2].verifyPack(claims) })

	assertEqual(t, statusCounts, map[int]int{http.StatusOK: 50})
	assertEqual(t, device.getEntitlement().MCPBalance, 1000)
}

func TestPackBoughtDuringSubscriptionIsCreditedAfterLapse(t *testing.T) {
	server := startServer(t)
	device := server.signInSubscriber(readerEmail)
	claims := device.newPackClaims()

	server.advanceClock(40 * day)

	device.verifyPack(claims).expectBalance(1000)
}

func TestPackBoughtBetweenSubscriptionsIsRefused(t *testing.T) {
	server := startServer(t)
	device := server.signInSubscriber(readerEmail)
	server.advanceClock(30 * day)
	claims := device.newPackClaims()
	server.advanceClock(time.Millisecond)
	device.subscribe()

	device.verifyPack(claims).expectError(http.StatusForbidden, "subscription_required")
}

func TestRefusedPackIsCreditedOnceItsSubscriptionArrives(t *testing.T) {
	device := startServer(t).signIn(readerEmail)
	claims := device.newPackClaims()
	device.verifyPack(claims).expectError(http.StatusForbidden, "subscription_required")

	device.subscribe()

	device.verifyPack(claims).expectBalance(1000)
}

func TestPackOfAnotherAccountIsRefused(t *testing.T) {
	server := startServer(t)
	claims := server.signInSubscriber(otherEmail).newPackClaims()

	server.signInSubscriber(readerEmail).verifyPack(claims).expectError(http.StatusConflict, "receipt_account_mismatch")
}

func TestPackOfDeletedAccountIsNeverCreditedAgain(t *testing.T) {
	server := startServer(t)
	buyer := server.signInSubscriber(readerEmail)
	claims := buyer.newPackClaims()
	buyer.verifyPack(claims).expectBalance(1000)
	buyer.deleteAccount()

	server.signInSubscriber(readerEmail).verifyPack(claims).expectBalance(0)
}

func TestSubscriptionReceiptIsNotAPack(t *testing.T) {
	device := startServer(t).signIn(readerEmail)

	device.verifyPack(device.subscribe()).expectError(http.StatusBadRequest, "receipt_invalid")
}

func TestPackWithExpiryIsRefused(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)

	device.verifyPack(device.newSubscriptionClaims("mcp_pack_1000", day)).expectError(http.StatusBadRequest, "receipt_invalid")
}
