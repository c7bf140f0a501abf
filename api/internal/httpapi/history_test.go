package httpapi_test

import (
	"testing"
	"time"

	"pilcrow/api/internal/datasync"
)

func TestHistoryEntryIsImmutable(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	stored := device.pushEntries(newEntry(1, 100))[0].Row

	result := device.pushEntries(newEntry(1, 200))[0]

	assertEqual(t, result.Outcome, superseded)
	assertEqual(t, result.Row, stored)
}

func TestHistoryDeletionAlwaysWins(t *testing.T) {
	for name, pushes := range map[string][][]datasync.HistoryEntry{
		"after the entry":          {{newEntry(1, 100)}, {newEntryTombstone(1)}},
		"before the entry":         {{newEntryTombstone(1)}, {newEntry(1, 100)}},
		"among copies in one push": {{newEntry(1, 100), newEntryTombstone(1), newEntry(1, 100)}},
	} {
		t.Run(name, func(t *testing.T) {
			device := startServer(t).signInSubscriber(readerEmail)

			for _, entries := range pushes {
				device.pushEntries(entries...)
			}

			assertEqual(t, device.pull(0).HistoryEntries[0].Deleted, true)
		})
	}
}

func TestHistoryTombstoneKeepsNoURLOrTitle(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	entry := newEntry(1, 100)
	device.pushEntries(entry)
	entry.Deleted = true

	device.pushEntries(entry)

	assertEqual(t, device.pull(0).HistoryEntries, []datasync.HistoryEntry{{ID: newID(1), Deleted: true, Version: 2}})
}

func TestClearDeletesInclusiveRange(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	device.pushEntries(newEntry(1, 99), newEntry(2, 100), newEntry(3, 200), newEntry(4, 201))

	device.pushClear(9, 100, 200)

	assertEqual(t, device.pullLiveEntryIDs(), []int{1, 4})
}

func TestClearDeletesEntriesThatArriveLater(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	device.pushClear(9, 100, 200)

	device.pushEntries(newEntry(1, 99), newEntry(2, 100), newEntry(3, 200), newEntry(4, 201))

	assertEqual(t, device.pullLiveEntryIDs(), []int{1, 4})
}

func TestEntryClearedInSamePushIsAnsweredWithTombstone(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)

	result := device.push(object{
		"historyEntries": []any{newEntry(1, 100)},
		"historyClears":  []any{datasync.HistoryClear{ID: newID(9), EndAt: 200}},
	}).HistoryEntries[0]

	assertEqual(t, result.Outcome, superseded)
	assertEqual(t, result.Row, &datasync.HistoryEntry{ID: newID(1), Deleted: true, Version: 2})
}

func TestClearFromFastClockSparesLaterVisits(t *testing.T) {
	server := startServer(t)
	device := server.signInSubscriber(readerEmail)
	device.pushClear(9, 0, farFutureMs)
	server.advanceClock(time.Second)

	device.pushEntries(newEntry(1, startTimeMs+1))

	assertEqual(t, device.pullLiveEntryIDs(), []int{1})
}

func TestRepeatedClearDoesNotWidenItsRange(t *testing.T) {
	server := startServer(t)
	device := server.signInSubscriber(readerEmail)
	device.pushClear(9, 0, farFutureMs)
	server.advanceClock(time.Hour)

	result := device.pushClear(9, 0, farFutureMs)

	assertEqual(t, result.Row, &datasync.HistoryClear{ID: newID(9), EndAt: startTimeMs, Version: 1})
}

func TestFutureVisitCannotEscapeClear(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	device.pushEntries(newEntry(1, farFutureMs))

	device.pushClear(9, 0, startTimeMs)

	assertEqual(t, device.pullLiveEntryIDs(), nil)
}

func TestClearedFutureVisitDoesNotReturnWhenPushedAgain(t *testing.T) {
	server := startServer(t)
	device := server.signInSubscriber(readerEmail)
	device.pushEntries(newEntry(1, farFutureMs))
	device.pushClear(9, 0, startTimeMs)
	server.advanceClock(time.Hour)

	device.pushEntries(newEntry(1, farFutureMs))

	assertEqual(t, device.pullLiveEntryIDs(), nil)
}
