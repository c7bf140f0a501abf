package httpapi_test

import (
	"testing"
	"time"

	"pilcrow/api/internal/datasync"
)

const farFutureMs = startTimeMs + 1_000_000_000_000

func TestLastWriterWins(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	tests := []struct {
		name            string
		updatedAt       int64
		expectedOutcome datasync.Outcome
		expectedTitle   string
	}{
		{"newer edit", 101, accepted, "Pushed"},
		{"tie", 100, superseded, "Stored"},
		{"older edit", 99, superseded, "Stored"},
	}
	for index, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			device := device.withSubtest(t)
			device.pushBookmarks(newTitledBookmark(index+1, "Stored", 100))

			result := device.pushBookmarks(newTitledBookmark(index+1, "Pushed", test.updatedAt))[0]

			assertEqual(t, result.Outcome, test.expectedOutcome)
			assertEqual(t, result.Row.Title, test.expectedTitle)
		})
	}
}

func TestDuplicateBookmarksInOnePushGetSameWinner(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)

	results := device.pushBookmarks(newTitledBookmark(1, "Older", 100), newTitledBookmark(1, "Newer", 200))

	assertEqual(t, []string{results[0].Row.Title, results[1].Row.Title}, []string{"Newer", "Newer"})
}

func TestSlightlyFastClockIsNotClamped(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)

	result := device.pushBookmarks(newBookmark(1, rootID, startTimeMs+60_000))[0]

	assertEqual(t, result.Row.UpdatedAt, startTimeMs+60_000)
}

func TestFarFutureTimeLosesToNextEdit(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	device.pushBookmarks(newTitledBookmark(1, "Future", farFutureMs))

	result := device.pushBookmarks(newTitledBookmark(1, "Next", startTimeMs+1))[0]

	assertEqual(t, result.Row.Title, "Next")
}

func TestClampedTimeStillPassesStoredTime(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	device.pushBookmarks(newBookmark(1, rootID, startTimeMs+500))

	result := device.pushBookmarks(newBookmark(1, rootID, farFutureMs))[0]

	assertEqual(t, result.Row.UpdatedAt, startTimeMs+501)
}

func TestRepeatedFarFuturePushDoesNotBeatLaterEdits(t *testing.T) {
	server := startServer(t)
	device := server.signInSubscriber(readerEmail)
	device.pushBookmarks(newTitledBookmark(1, "First", farFutureMs))
	device.pushBookmarks(newTitledBookmark(1, "Second", farFutureMs-5))
	device.pushBookmarks(newTitledBookmark(1, "Third", startTimeMs+10))
	server.advanceClock(time.Hour)

	result := device.pushBookmarks(newTitledBookmark(1, "First", farFutureMs))[0]

	assertEqual(t, result.Row.Title, "Third")
}

func TestTombstoneKeepsParentButNoURLOrTitle(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	device.pushBookmarks(newFolder(1, rootID, 100), newBookmark(2, 1, 100))
	deleted := newBookmark(2, rootID, 200)
	deleted.Deleted = true

	device.pushBookmarks(deleted)

	assertEqual(t, device.pull(2).Bookmarks,
		[]datasync.Bookmark{{ID: newID(2), ParentID: new(newID(1)), UpdatedAt: 200, Deleted: true, Version: 3}})
}

func TestTombstoneBeatsOlderRowThatArrivesLater(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	device.pushBookmarks(newTombstone(1, 200))

	device.pushBookmarks(newBookmark(1, rootID, 100))

	assertEqual(t, device.pullTree(), map[int]int{})
}

func TestLaterEditRevivesDeletedRow(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	device.pushBookmarks(newTombstone(1, 200))

	device.pushBookmarks(newFolder(1, rootID, 300))

	assertEqual(t, device.pullTree(), map[int]int{1: rootID})
}

func TestFolderCannotBecomeBookmark(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	stored := device.pushBookmarks(newFolder(1, rootID, 100))[0].Row

	result := device.pushBookmarks(newBookmark(1, rootID, 200))[0]

	assertEqual(t, result.Reason, "invalid_row")
	assertEqual(t, result.Row, stored)
}

func TestBookmarkCannotBeParent(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)

	results := device.pushBookmarks(newBookmark(2, 1, 100), newBookmark(1, rootID, 100))

	assertEqual(t, results[0].Reason, "invalid_row")
}
