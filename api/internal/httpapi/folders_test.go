package httpapi_test

import (
	"math/rand/v2"
	"testing"

	"pilcrow/api/internal/datasync"
)

// startWithNestedFolders returns a subscriber whose folder 1 holds folder 2, which holds folder 3.
func startWithNestedFolders(t *testing.T) client {
	t.Helper()
	device := startServer(t).signInSubscriber(readerEmail)
	device.pushBookmarks(newFolder(1, rootID, 100), newFolder(2, 1, 100), newFolder(3, 2, 100))
	return device
}

func TestChildrenCanPrecedeParentsInOnePush(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)

	device.pushBookmarks(newBookmark(3, 2, 100), newFolder(2, 1, 100), newFolder(1, rootID, 100))

	assertEqual(t, device.pullTree(), map[int]int{1: rootID, 2: 1, 3: 2})
}

func TestChildOfUnknownParentIsStoredAtRoot(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)

	device.pushBookmarks(newBookmark(2, 1, 100))

	assertEqual(t, device.pullTree(), map[int]int{2: rootID})
}

func TestChildMovesIntoParentThatArrivesLater(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	device.pushBookmarks(newBookmark(2, 1, 100))

	device.pushBookmarks(newFolder(1, rootID, 100))

	assertEqual(t, device.pullTree(), map[int]int{1: rootID, 2: 1})
}

func TestEditedChildStaysWhenParentArrivesLater(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	device.pushBookmarks(newBookmark(2, 1, 100))
	device.pushBookmarks(newBookmark(2, rootID, 200))

	device.pushBookmarks(newFolder(1, rootID, 100))

	assertEqual(t, device.pullTree(), map[int]int{1: rootID, 2: rootID})
}

func TestLateParentInsideItsOwnChildClosesNoCycle(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	device.pushBookmarks(newFolder(2, 1, 100))

	device.pushBookmarks(newFolder(1, 2, 100))

	assertEqual(t, device.pullTree(), map[int]int{1: 2, 2: rootID})
}

func TestMoveThatClosesCycleIsRefused(t *testing.T) {
	device := startWithNestedFolders(t)

	result := device.pushBookmarks(newFolder(1, 3, 200))[0]

	assertEqual(t, result.Outcome, folderCycle)
	assertEqual(t, device.pullTree(), map[int]int{1: rootID, 2: 1, 3: 2})
}

func TestRefusedMoveKeepsRename(t *testing.T) {
	device := startWithNestedFolders(t)
	folder := newFolder(1, 3, 200)
	folder.Title, folder.Position = "Renamed", 7

	result := device.pushBookmarks(folder)[0]

	assertEqual(t, result.Row, &datasync.Bookmark{ID: newID(1), IsFolder: true, Title: "Renamed", UpdatedAt: 200, Version: 4})
}

func TestMovesThatAreValidTogetherAreAcceptedInAnyOrder(t *testing.T) {
	device := startWithNestedFolders(t)

	device.pushBookmarks(newFolder(1, 3, 201), newFolder(2, rootID, 200))

	assertEqual(t, device.pullTree(), map[int]int{1: 3, 2: rootID, 3: 2})
}

func TestLiveChildOfDeletedFoldersMovesToNearestLiveAncestor(t *testing.T) {
	device := startWithNestedFolders(t)
	device.pushBookmarks(newBookmark(4, 3, 100))

	device.pushBookmarks(newTombstone(2, 200), newTombstone(3, 200))

	assertEqual(t, device.pullTree(), map[int]int{1: rootID, 4: 1})
}

func TestChildPushedIntoDeletedFoldersMovesToNearestLiveAncestor(t *testing.T) {
	device := startWithNestedFolders(t)
	device.pushBookmarks(newTombstone(2, 200), newTombstone(3, 200))

	device.pushBookmarks(newBookmark(4, 3, 100))

	assertEqual(t, device.pullTree(), map[int]int{1: rootID, 4: 1})
}

func TestMovedChildGetsNewVersionAndKeepsUpdatedAt(t *testing.T) {
	device := startWithNestedFolders(t)

	device.pushBookmarks(newTombstone(1, 200))

	assertEqual(t, device.pull(4).Bookmarks,
		[]datasync.Bookmark{{ID: newID(2), IsFolder: true, Title: "Title", UpdatedAt: 100, Version: 5}})
}

func TestFolderDeletionCanSpanPushes(t *testing.T) {
	device := startWithNestedFolders(t)

	device.pushBookmarks(newTombstone(1, 101))
	device.pushBookmarks(newTombstone(2, 101), newTombstone(3, 101))

	assertEqual(t, device.pullTree(), map[int]int{})
}

func TestRandomPushesKeepIncrementallyPulledTreeValid(t *testing.T) {
	const idCount = 14
	device := startServer(t).signInSubscriber(readerEmail)
	random := rand.New(rand.NewPCG(1, 2))
	bookmarkByID := map[int]datasync.Bookmark{}
	var page datasync.PullResponse

	for step := range 400 {
		// The window of ids slides, so that unknown parents keep occurring.
		pickID := func() int { return 1 + step/5 + random.IntN(idCount) }
		rows := make([]datasync.Bookmark, 1+random.IntN(5))
		for index := range rows {
			id, parentID, updatedAt := pickID(), pickID(), int64(step+random.IntN(10))
			candidates := []datasync.Bookmark{
				newFolder(id, parentID, updatedAt), newFolder(id, parentID, updatedAt), newFolder(id, rootID, updatedAt),
				newBookmark(id, parentID, updatedAt), newTombstone(id, updatedAt),
			}
			rows[index] = candidates[random.IntN(len(candidates))]
		}
		device.pushBookmarks(rows...)

		page = device.pull(page.Cursor)
		for _, bookmark := range page.Bookmarks {
			bookmarkByID[getIDNumber(&bookmark.ID)] = bookmark
		}
		for id, bookmark := range bookmarkByID {
			if !bookmark.Deleted && !hasLivePathToRoot(bookmarkByID, bookmark) {
				t.Fatalf("id=%d is an orphan or in a cycle after step=%d", id, step)
			}
		}
	}
}

func hasLivePathToRoot(bookmarkByID map[int]datasync.Bookmark, bookmark datasync.Bookmark) bool {
	for range len(bookmarkByID) {
		if bookmark.ParentID == nil {
			return true
		}
		if bookmark = bookmarkByID[getIDNumber(bookmark.ParentID)]; !bookmark.IsFolder || bookmark.Deleted {
			return false
		}
	}
	return false
}
