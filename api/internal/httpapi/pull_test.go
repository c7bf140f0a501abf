package httpapi_test

import (
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"

	"pilcrow/api/internal/datasync"
)

func TestPullReturnsRowsPushedByAnotherDevice(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.signInSubscriber(readerEmail), server.signIn(readerEmail)
	bookmark := newBookmark(2, 1, 200)
	bookmark.Position = 1<<53 - 1
	phone.pushBookmarks(newFolder(1, rootID, 100), bookmark)
	phone.pushEntries(newEntry(3, 300))
	phone.pushClear(4, 10, 20)

	assertEqual(t, tablet.pull(0), datasync.PullResponse{
		Bookmarks: []datasync.Bookmark{
			{ID: newID(1), IsFolder: true, Title: "Title", UpdatedAt: 100, Version: 1},
			{
				ID: newID(2), ParentID: new(newID(1)), Title: "Title", URL: new("https://bookmarked.example/"),
				Position: 9007199254740991, UpdatedAt: 200, Version: 2,
			},
		},
		HistoryEntries: []datasync.HistoryEntry{
			{ID: newID(3), URL: "https://visited.example/", Title: "Title", VisitedAt: 300, Version: 3},
		},
		HistoryClears: []datasync.HistoryClear{{ID: newID(4), StartAt: 10, EndAt: 20, Version: 4}},
		Cursor:        4,
		ServerTime:    startTimeMs,
	})
}

func TestPullWithoutChangesKeepsCursor(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	device.pushEntries(newEntry(1, 100))

	device.get("/sync?since=1").expectBody(
		`{"bookmarks":[],"historyEntries":[],"historyClears":[],"cursor":1,"hasMore":false,"serverTime":1800000000000}`)
}

func TestPullReturnsLateRowWithOldTimestamp(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	device.pushBookmarks(newBookmark(1, rootID, 900))
	cursor := device.pull(0).Cursor

	late := device.pushBookmarks(newBookmark(2, rootID, 100))[0].Row

	assertEqual(t, device.pull(cursor).Bookmarks, []datasync.Bookmark{*late})
}

func TestPullPagesAcrossCollections(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	device.pushEntries(newEntry(1, 100))
	device.pushBookmarks(newBookmark(2, rootID, 100), newBookmark(3, rootID, 100))
	device.pushClear(4, 0, 1)

	first, second := device.pullWithQuery("limit=2"), device.pullWithQuery("limit=2&since=2")

	assertEqual(t, []any{first.Cursor, first.HasMore}, []any{int64(2), true})
	assertEqual(t, []any{second.Cursor, second.HasMore}, []any{int64(4), false})
}

func TestPullFiltersByCollection(t *testing.T) {
	device := startServer(t).createPopulatedAccount(readerEmail)

	for collection, expectedCounts := range map[string][]int{"bookmarks": {2, 0, 0}, "history": {0, 1, 1}} {
		t.Run(collection, func(t *testing.T) {
			page := device.withSubtest(t).pullWithQuery("collection=" + collection)

			assertEqual(t, []int{len(page.Bookmarks), len(page.HistoryEntries), len(page.HistoryClears)}, expectedCounts)
		})
	}
}

func TestPullRefusesInvalidParameters(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)

	for _, query := range []string{"since=-1", "since=2027-01-01", "limit=0", "limit=1001", "collection=tabs"} {
		t.Run(query, func(t *testing.T) {
			device.withSubtest(t).get("/sync?"+query).expectError(http.StatusBadRequest, "invalid_request")
		})
	}
}

func TestReaderPagingDuringConcurrentWritesMissesNoRow(t *testing.T) {
	const writerCount, pushesPerWriter = 6, 40
	server := startServer(t)
	reader := server.signInSubscriber(readerEmail)
	writers := []client{reader.withReplica(server.startReplica()), reader.withReplica(server.startReplica())}
	var lastID, finishedWriterCount atomic.Int32
	var writing sync.WaitGroup
	defer writing.Wait()
	for writerIndex := range writerCount {
		writing.Go(func() {
			defer finishedWriterCount.Add(1)
			for range pushesPerWriter {
				writers[writerIndex%2].post("/sync", object{
					"bookmarks":      []any{newBookmark(int(lastID.Add(1)), rootID, 100)},
					"historyEntries": []any{newEntry(int(lastID.Add(1)), 100)},
				})
			}
		})
	}

	isPulled := map[uuid.UUID]bool{}
	var page datasync.PullResponse
	for isWriting := true; isWriting || page.HasMore; {
		isWriting = finishedWriterCount.Load() < writerCount
		page = reader.pullWithQuery(fmt.Sprintf("limit=7&since=%d", page.Cursor))
		for _, bookmark := range page.Bookmarks {
			isPulled[bookmark.ID] = true
		}
		for _, entry := range page.HistoryEntries {
			isPulled[entry.ID] = true
		}
	}

	assertEqual(t, len(isPulled), 480)
}
