package httpapi_test

import (
	"maps"
	"net/http"
	"testing"

	"pilcrow/api/internal/billing"
)

func TestNewAccountHasNoEntitlement(t *testing.T) {
	device := startServer(t).signIn(readerEmail)

	assertEqual(t, device.getEntitlement(), billing.Entitlement{ServerTime: startTimeMs})
}

func TestSubscriptionReceiptGrantsPlus(t *testing.T) {
	device := startServer(t).signIn(readerEmail)

	result := device.restoreSubscription(device.newSubscriptionClaims("quarterly", 90*day))

	result.expectBody(
		`{"plusActive":true,"plan":"quarterly","expiresAt":1807776000000,"mcpBalance":0,"serverTime":1800000000000}`)
}

func TestPlusEndsAtExpiry(t *testing.T) {
	server := startServer(t)
	device := server.signInSubscriber(readerEmail)

	server.advanceClock(30 * day)

	assertEqual(t, device.getEntitlement(),
		billing.Entitlement{ExpiresAt: new(int64(1_802_592_000_000)), ServerTime: 1_802_592_000_000})
}

func TestRenewalExtendsSubscription(t *testing.T) {
	server := startServer(t)
	device := server.signInSubscriber(readerEmail)
	server.advanceClock(30 * day)

	device.subscribe()

	assertEqual(t, device.getEntitlement().ExpiresAt, new(int64(1_805_184_000_000)))
}

func TestOlderReceiptNeverShortensSubscription(t *testing.T) {
	server := startServer(t)
	device := server.signIn(readerEmail)
	olderClaims := device.newSubscriptionClaims("monthly", 30*day)
	server.advanceClock(day)
	expected := decodeBody[billing.Entitlement](device.restoreSubscription(device.newSubscriptionClaims("quarterly", 90*day)))

	assertEqual(t, decodeBody[billing.Entitlement](device.restoreSubscription(olderClaims)), expected)
}

func TestRepeatedSubscriptionReceiptChangesNothing(t *testing.T) {
	device := startServer(t).signIn(readerEmail)
	claims := device.subscribe()
	expected := device.getEntitlement()

	assertEqual(t, decodeBody[billing.Entitlement](device.restoreSubscription(claims)), expected)
}

func TestUnsentReceiptOfAnotherAccountIsRefused(t *testing.T) {
	server := startServer(t)
	claims := server.signIn(otherEmail).newSubscriptionClaims("monthly", 30*day)

	server.signIn(readerEmail).restoreSubscription(claims).expectError(http.StatusConflict, "receipt_account_mismatch")
}

func TestTransactionCreditsOneAccount(t *testing.T) {
	server := startServer(t)
	claims := server.signIn(otherEmail).subscribe()
	device := server.signIn(readerEmail)
	claims["accountId"] = device.userID

	device.restoreSubscription(claims).expectError(http.StatusConflict, "receipt_account_mismatch")
}

func TestLiveSubscriptionOfDeletedAccountBindsToNewAccount(t *testing.T) {
	server := startServer(t)
	buyer := server.signIn(readerEmail)
	claims := buyer.subscribe()
	buyer.deleteAccount()

	result := server.signIn(otherEmail).restoreSubscription(claims)

	assertEqual(t, decodeBody[billing.Entitlement](result).PlusActive, true)
}

func TestOwnerlessSubscriptionBindsToOneOfParallelAccounts(t *testing.T) {
	server := startServer(t)
	buyer := server.signIn(readerEmail)
	claims := buyer.subscribe()
	buyer.deleteAccount()
	devices := []client{server.signIn(readerEmail), server.signIn(otherEmail)}

	statusCounts := countParallelStatuses(20, func(index int) response { return devices[index%2].restoreSubscription(claims) })

	assertEqual(t, statusCounts, map[int]int{http.StatusOK: 10, http.StatusConflict: 10})
}

func TestExpiredSubscriptionOfDeletedAccountIsNotBound(t *testing.T) {
	server := startServer(t)
	buyer := server.signIn(readerEmail)
	claims := buyer.subscribe()
	buyer.deleteAccount()
	server.advanceClock(30 * day)

	result := server.signIn(otherEmail).restoreSubscription(claims)

	assertEqual(t, decodeBody[billing.Entitlement](result).ExpiresAt, nil)
}

func TestRenewalNamingDeletedAccountCreditsNewAccount(t *testing.T) {
	server := startServer(t)
	buyer := server.signInSubscriber(readerEmail)
	buyer.deleteAccount()
	server.advanceClock(30 * day)

	result := server.signIn(otherEmail).restoreSubscription(buyer.newSubscriptionClaims("monthly", 30*day))

	assertEqual(t, decodeBody[billing.Entitlement](result).PlusActive, true)
}

func TestSubscriptionReceiptWithInvalidClaimIsRefused(t *testing.T) {
	device := startServer(t).signIn(readerEmail)

	for name, overrides := range map[string]object{
		"no transaction":         {"transactionId": nil},
		"NUL in transaction":     {"transactionId": "a\x00"},
		"no account":             {"accountId": nil},
		"malformed account":      {"accountId": "reader"},
		"unknown product":        {"productId": "yearly"},
		"pack":                   {"productId": "mcp_pack_1000", "expiresAt": nil},
		"no purchase time":       {"purchasedAt": nil},
		"no expiry":              {"expiresAt": nil},
		"expiry at purchase":     {"expiresAt": startTimeMs},
		"expiry after year 9999": {"expiresAt": int64(1) << 60},
	} {
		t.Run(name, func(t *testing.T) {
			claims := device.newSubscriptionClaims("monthly", 30*day)
			maps.Copy(claims, overrides)

			device.withSubtest(t).restoreSubscription(claims).expectError(http.StatusBadRequest, "receipt_invalid")
		})
	}
}

func TestReceiptsAreUnavailableWithoutKey(t *testing.T) {
	f := newFixture(t)
	delete(f.Variables, "RECEIPT_PUBLIC_KEY")
	device := f.startReplica().signIn(readerEmail)

	for _, path := range []string{"/entitlement/restore", "/mcp/packs/verify"} {
		device.postReceipt(path, device.newPackClaims()).expectError(http.StatusServiceUnavailable, "billing_unavailable")
	}
}
