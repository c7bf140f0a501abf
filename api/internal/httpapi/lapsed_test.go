package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
)

// startWithLapsedAccount returns a former subscriber who has synced bookmark 1 and history entries 2 and 3.
func startWithLapsedAccount(t *testing.T) client {
	t.Helper()
	server := startServer(t)
	device := server.signInSubscriber(readerEmail)
	device.pushBookmarks(newBookmark(1, rootID, 100))
	device.pushEntries(newEntry(2, 200), newEntry(3, 300))
	server.advanceClock(30 * day)
	return device
}

func TestPullRequiresSubscription(t *testing.T) {
	startWithLapsedAccount(t).get("/sync").expectError(http.StatusForbidden, "subscription_required")
}

func TestLapsedAccountCanDeleteBookmark(t *testing.T) {
	device := startWithLapsedAccount(t)

	device.pushBookmarks(newTombstone(1, 200))

	device.subscribe()
	assertEqual(t, device.pullTree(), map[int]int{})
}

func TestLapsedAccountCanClearHistory(t *testing.T) {
	device := startWithLapsedAccount(t)

	device.pushClear(9, 0, startTimeMs)

	assertEqual(t, countRows(t, device.server.connectDatabase())["history_entries"], 0)
}

func TestLapsedAccountsMixedPushAppliesOnlyDeletions(t *testing.T) {
	device := startWithLapsedAccount(t)

	device.pushEntries(newEntry(4, 400), newEntryTombstone(2))

	device.subscribe()
	assertEqual(t, device.pullLiveEntryIDs(), []int{3})
}

func TestLapsedAccountsLiveRowIsRejected(t *testing.T) {
	device := startWithLapsedAccount(t)

	assertEqual(t, device.pushBookmarks(newBookmark(1, rootID, 200))[0].Outcome, subscriptionRequired)
}

func TestLapsedAccountsLosingTombstoneIsRejected(t *testing.T) {
	device := startWithLapsedAccount(t)

	assertEqual(t, device.pushBookmarks(newTombstone(1, 50))[0].Outcome, subscriptionRequired)
}

func TestLapsedAccountsRepeatedTombstoneIsAcknowledged(t *testing.T) {
	device := startWithLapsedAccount(t)
	device.pushBookmarks(newTombstone(1, 200))

	assertEqual(t, device.pushBookmarks(newTombstone(1, 200))[0].Outcome, superseded)
}

func TestLapsedAccountsPushRevealsNoStoredRow(t *testing.T) {
	device := startWithLapsedAccount(t)

	result := device.post("/sync", object{
		"bookmarks":      []any{newTombstone(1, 50), object{"id": newID(1)}},
		"historyEntries": []any{newEntry(2, 200), object{"id": newID(3)}},
	})

	result.expectStatus(http.StatusOK)
	if strings.Contains(string(result.body), `"row"`) {
		t.Errorf("body carries a row: %s", result.body)
	}
}
