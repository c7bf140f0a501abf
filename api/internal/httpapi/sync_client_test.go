package httpapi_test

import (
	"encoding/binary"
	"fmt"

	"github.com/google/uuid"

	"pilcrow/api/internal/datasync"
)

// Tests name rows by small integers, which newID turns into UUIDs.
const rootID = 0

var (
	accepted             = datasync.Outcome{Status: "accepted"}
	superseded           = datasync.Outcome{Status: "superseded"}
	folderCycle          = datasync.Outcome{Status: "rejected", Reason: "folder_cycle"}
	subscriptionRequired = datasync.Outcome{Status: "rejected", Reason: "subscription_required"}
)

func newID(number int) (id uuid.UUID) {
	binary.BigEndian.PutUint32(id[:], uint32(number))
	return id
}

func getIDNumber(id *uuid.UUID) int {
	if id == nil {
		return rootID
	}
	return int(binary.BigEndian.Uint32(id[:]))
}

func newFolder(id, parentID int, updatedAt int64) datasync.Bookmark {
	folder := datasync.Bookmark{ID: newID(id), IsFolder: true, Title: "Title", UpdatedAt: updatedAt}
	if parentID != rootID {
		folder.ParentID = new(newID(parentID))
	}
	return folder
}

func newBookmark(id, parentID int, updatedAt int64) datasync.Bookmark {
	bookmark := newFolder(id, parentID, updatedAt)
	bookmark.IsFolder, bookmark.URL = false, new("https://bookmarked.example/")
	return bookmark
}

func newTitledBookmark(id int, title string, updatedAt int64) datasync.Bookmark {
	bookmark := newBookmark(id, rootID, updatedAt)
	bookmark.Title = title
	return bookmark
}

func newTombstone(id int, updatedAt int64) datasync.Bookmark {
	return datasync.Bookmark{ID: newID(id), UpdatedAt: updatedAt, Deleted: true}
}

func newEntry(id int, visitedAt int64) datasync.HistoryEntry {
	return datasync.HistoryEntry{ID: newID(id), URL: "https://visited.example/", Title: "Title", VisitedAt: visitedAt}
}

func newEntryTombstone(id int) datasync.HistoryEntry {
	return datasync.HistoryEntry{ID: newID(id), Deleted: true}
}

func (c client) push(body any) datasync.PushResponse {
	c.t.Helper()
	return decodeBody[datasync.PushResponse](c.post("/sync", body))
}

func (c client) pushBookmarks(bookmarks ...datasync.Bookmark) []datasync.Result[datasync.Bookmark] {
	c.t.Helper()
	return c.push(object{"bookmarks": bookmarks}).Bookmarks
}

func (c client) pushEntries(entries ...datasync.HistoryEntry) []datasync.Result[datasync.HistoryEntry] {
	c.t.Helper()
	return c.push(object{"historyEntries": entries}).HistoryEntries
}

func (c client) pushClear(id int, startAt, endAt int64) datasync.Result[datasync.HistoryClear] {
	c.t.Helper()
	clears := []datasync.HistoryClear{{ID: newID(id), StartAt: startAt, EndAt: endAt}}
	return c.push(object{"historyClears": clears}).HistoryClears[0]
}

func (c client) pull(since int64) datasync.PullResponse {
	c.t.Helper()
	return c.pullWithQuery(fmt.Sprintf("since=%d", since))
}

func (c client) pullWithQuery(query string) datasync.PullResponse {
	c.t.Helper()
	return decodeBody[datasync.PullResponse](c.get("/sync?" + query))
}

// pullTree maps each live bookmark to its parent.
func (c client) pullTree() map[int]int {
	c.t.Helper()
	parentByID := map[int]int{}
	for _, bookmark := range c.pull(0).Bookmarks {
		if !bookmark.Deleted {
			parentByID[getIDNumber(&bookmark.ID)] = getIDNumber(bookmark.ParentID)
		}
	}
	return parentByID
}

func (c client) pullLiveEntryIDs() (ids []int) {
	c.t.Helper()
	for _, entry := range c.pull(0).HistoryEntries {
		if !entry.Deleted {
			ids = append(ids, getIDNumber(&entry.ID))
		}
	}
	return ids
}
