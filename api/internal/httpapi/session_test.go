package httpapi_test

import (
	"net/http"
	"testing"
)

func (c client) deleteAccount() {
	c.t.Helper()
	c.sendRequest(http.MethodDelete, "/account", nil).expectStatus(http.StatusNoContent)
}

func (c client) signOut() {
	c.t.Helper()
	c.post("/auth/signout", nil).expectStatus(http.StatusNoContent)
}

// createPopulatedAccount gives an account a row in every table.
func (r *replica) createPopulatedAccount(email string) client {
	r.t.Helper()
	device := r.signIn(email)
	device.consumeWithKey("key").expectStatus(http.StatusOK)
	device.subscribe()
	device.verifyPack(device.newPackClaims()).expectStatus(http.StatusOK)
	device.pushBookmarks(newFolder(1, rootID, 100), newBookmark(2, 1, 100))
	device.pushEntries(newEntry(3, 100))
	device.pushClear(4, 0, 50)
	device.receiveCode(email)
	return device
}

func TestSignOutTakesEffectAtOnceOnEveryReplica(t *testing.T) {
	server := startServer(t)
	device := server.signIn(readerEmail)
	deviceOnOtherReplica := device.withReplica(server.startReplica())
	deviceOnOtherReplica.get("/quota").expectStatus(http.StatusOK)

	device.signOut()

	deviceOnOtherReplica.get("/quota").expectError(http.StatusUnauthorized, "unauthorized")
}

func TestSignOutKeepsOtherSessions(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.signIn(readerEmail), server.signIn(readerEmail)

	phone.signOut()

	tablet.get("/quota").expectStatus(http.StatusOK)
}

func TestSessionExpiresAfterOneYear(t *testing.T) {
	server := startServer(t)
	device := server.signIn(readerEmail)

	server.advanceClock(365 * day)

	device.get("/quota").expectError(http.StatusUnauthorized, "unauthorized")
}

func TestDeleteAccountEndsEverySession(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.signIn(readerEmail), server.signIn(readerEmail)

	phone.deleteAccount()

	tablet.get("/quota").expectError(http.StatusUnauthorized, "unauthorized")
}

func TestDeleteAccountRemovesAllPersonalData(t *testing.T) {
	server := startServer(t)

	server.createPopulatedAccount(readerEmail).deleteAccount()

	// What remains is two ownerless purchases, and the two sends that count against the hashed IP address.
	assertEqual(t, countRows(t, server.connectDatabase()), map[string]int{"purchases": 2, "rate_limit_events": 2})
}

func TestWritesDuringAccountDeletionCauseNoServerError(t *testing.T) {
	device := startServer(t).signIn(readerEmail)

	statusCounts := countParallelStatuses(60, func(index int) response {
		switch {
		case index == 30:
			return device.sendRequest(http.MethodDelete, "/account", nil)
		case index%2 == 0:
			return device.consumeWithKey("key")
		default:
			return device.post("/sync", object{"historyEntries": []any{newEntryTombstone(index)}})
		}
	})

	assertEqual(t, statusCounts[http.StatusNoContent], 1)
	assertEqual(t, statusCounts[http.StatusOK]+statusCounts[http.StatusUnauthorized], 59)
}

func TestNoEndpointReadsAnotherUsersRows(t *testing.T) {
	server := startServer(t)
	server.createPopulatedAccount(readerEmail)
	other := server.signInSubscriber(otherEmail)

	assertEqual(t, other.getQuota().Used, 0)
	assertEqual(t, other.getEntitlement().MCPBalance, 0)
	assertEqual(t, other.pull(0).Cursor, 0)
	// A row with only an id is invalid, and its result carries the stored row if there is one.
	results := other.push(object{
		"bookmarks":      []object{{"id": newID(2)}},
		"historyEntries": []object{{"id": newID(3)}},
		"historyClears":  []object{{"id": newID(4)}},
	})
	assertEqual(t, results.Bookmarks[0].Row, nil)
	assertEqual(t, results.HistoryEntries[0].Row, nil)
	assertEqual(t, results.HistoryClears[0].Row, nil)
}

func TestAnotherUsersRowsDoNotAffectPush(t *testing.T) {
	server := startServer(t)
	server.createPopulatedAccount(readerEmail)
	other := server.signInSubscriber(otherEmail)

	childOfForeignFolder := other.pushBookmarks(newBookmark(2, 1, 1))[0].Row
	entryInForeignClear := other.pushEntries(newEntry(3, 25))[0].Row

	assertEqual(t, childOfForeignFolder.ParentID, nil)
	assertEqual(t, entryInForeignClear.VisitedAt, 25)
}

func TestNoEndpointWritesAnotherUsersRows(t *testing.T) {
	server := startServer(t)
	owner := server.createPopulatedAccount(readerEmail)
	owner.pushBookmarks(newBookmark(5, 6, 100))
	readOwnerState := func() []any { return []any{owner.getQuota(), owner.getEntitlement(), owner.pull(0)} }
	expected := readOwnerState()

	other := server.createPopulatedAccount(otherEmail)
	other.pushBookmarks(newTombstone(1, 200), newFolder(6, rootID, 200))
	other.pushEntries(newEntryTombstone(3))
	other.pushClear(7, 0, startTimeMs)
	server.signIn(otherEmail).signOut()
	other.deleteAccount()

	assertEqual(t, readOwnerState(), expected)
}
