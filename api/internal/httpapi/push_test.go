package httpapi_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"pilcrow/api/internal/datasync"
)

func TestPushReplyCarriesServerTime(t *testing.T) {
	assertEqual(t, startServer(t).signInSubscriber(readerEmail).push(object{}).ServerTime, startTimeMs)
}

func TestPushAcceptsFiveHundredRowsOfMaximumSize(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	entries := make([]datasync.HistoryEntry, 500)
	for index := range entries {
		entries[index] = newEntry(index+1, 100)
		entries[index].URL, entries[index].Title = "https://a.example/"+strings.Repeat("a", 8174), strings.Repeat("😀", 500)
	}

	assertEqual(t, device.pushEntries(entries...)[499].Outcome, accepted)
}

func TestPushRefusesMoreThanFiveHundredRows(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)

	result := device.post("/sync", object{
		"bookmarks":      []any{newBookmark(1, rootID, 100)},
		"historyEntries": slices.Repeat([]any{newEntry(2, 100)}, 500),
	})

	result.expectError(http.StatusRequestEntityTooLarge, "request_too_large")
}

func TestPushRefusesMoreThanEightMebibytes(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)

	result := device.post("/sync", rawBody(strings.Repeat(" ", 8<<20)+"{}"))

	result.expectError(http.StatusRequestEntityTooLarge, "request_too_large")
}

func TestRepeatedPushChangesNothing(t *testing.T) {
	server := startServer(t)
	device := server.signInSubscriber(readerEmail)
	device.pushBookmarks(newFolder(1, rootID, 100), newFolder(2, 1, 100), newFolder(3, rootID, 100))
	body := object{
		"bookmarks": []any{
			newFolder(1, 2, 200), newTombstone(3, 200), newBookmark(4, 3, 200), newBookmark(5, 99, farFutureMs),
		},
		"historyEntries": []any{newEntry(6, 15), newEntry(7, 5), newEntry(8, farFutureMs), newEntryTombstone(9)},
		"historyClears":  []any{datasync.HistoryClear{ID: newID(10), StartAt: 10, EndAt: farFutureMs}},
	}
	device.push(body)
	cursor := device.pull(0).Cursor
	server.advanceClock(day)

	device.push(body)

	assertEqual(t, device.pull(cursor).Cursor, cursor)
}

func TestInvalidRowsDoNotBlockValidRow(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)

	device.push(object{"bookmarks": []any{nil, "text", object{"id": 7}, object{"id": newID(2)}, newBookmark(1, rootID, 100)}})

	assertEqual(t, device.pullTree(), map[int]int{1: rootID})
}

func TestInvalidRowResultNamesProperty(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	validRow := object{"id": newID(1), "url": "https://a.example/", "updatedAt": 1, "visitedAt": 1, "startAt": 5, "endAt": 9}
	tests := []struct {
		collection, property string
		value                any
	}{
		{"bookmarks", "id", "1"},
		{"bookmarks", "parentId", "root"},
		{"bookmarks", "parentId", newID(1)},
		{"bookmarks", "title", 7},
		{"bookmarks", "url", nil},
		{"bookmarks", "url", "javascript:alert(1)"},
		{"bookmarks", "url", "https://a.example/\x00"},
		{"bookmarks", "position", 1.5},
		{"bookmarks", "position", int64(1) << 53},
		{"bookmarks", "updatedAt", nil},
		{"bookmarks", "updatedAt", "2027-01-01T00:00:00Z"},
		{"historyEntries", "url", "https://"},
		{"historyEntries", "url", "https://a.example/" + strings.Repeat("a", 8175)},
		{"historyEntries", "visitedAt", -1},
		{"historyClears", "startAt", nil},
		{"historyClears", "endAt", 4},
	}
	for _, test := range tests {
		t.Run(test.collection+"/"+test.property, func(t *testing.T) {
			row := maps.Clone(validRow)
			row[test.property] = test.value

			reply := decodeBody[object](device.withSubtest(t).post("/sync", object{test.collection: []any{row}}))

			result := reply[test.collection].([]any)[0].(object)
			assertEqual(t, result["reason"], "invalid_row")
			assertEqual(t, strings.Fields(fmt.Sprint(result["message"]))[0], test.property)
		})
	}
}

func TestTitleIsSanitized(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	tests := []struct{ name, encodedTitle, expected string }{
		{"NUL", `a\u0000b`, "a\uFFFDb"},
		{"unpaired surrogate", `a\ud83d`, "a\uFFFD"},
		{"surrogate pair", `\ud83d\ude00`, "😀"},
		{"escaped backslash", `\\u0000`, `\u0000`},
		{"quotes and markup", `'\"<b>&`, `'"<b>&`},
		{"too long", strings.Repeat("😀", 201), strings.Repeat("😀", 200)},
	}
	for index, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			device := device.withSubtest(t)

			device.push(rawBody(fmt.Sprintf(
				`{"bookmarks":[{"id":"%s","isFolder":true,"updatedAt":1,"title":"%s"}]}`, newID(index+1), test.encodedTitle)))

			bookmarks := device.pull(0).Bookmarks
			assertEqual(t, bookmarks[len(bookmarks)-1].Title, test.expected)
		})
	}
}

func TestURLThatOnlyBrowsersAcceptIsStoredUnchanged(t *testing.T) {
	device := startServer(t).signInSubscriber(readerEmail)
	entry := newEntry(1, 100)
	entry.URL = "HTTPS://a.example/100%?q=<é>"

	device.pushEntries(entry)

	assertEqual(t, device.pull(0).HistoryEntries[0].URL, "HTTPS://a.example/100%?q=<é>")
}
