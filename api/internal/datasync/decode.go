package datasync

import (
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	// maxSafeInteger is the greatest integer that a JavaScript client represents exactly.
	maxSafeInteger         = 1<<53 - 1
	maxURLBytes            = 8192
	maxBookmarkTitleLength = 200
	maxHistoryTitleLength  = 500
	// missingTimestamp is preset before decoding, so that an absent property fails the range check.
	missingTimestamp = -1
)

// url.Parse is not used, because it refuses URLs that browsers open, such as one with a bare percent sign.
var webURLPattern = regexp.MustCompile(`^(?i)https?://[^/?#\s]`)

func decodeBookmark(data json.RawMessage) (Bookmark, error) {
	bookmark := Bookmark{UpdatedAt: missingTimestamp}
	if err := unmarshalRow(data, &bookmark); err != nil {
		return Bookmark{}, err
	}
	if bookmark.Deleted {
		bookmark.Title, bookmark.URL = "", nil
	}
	bookmark.Title = sanitizeTitle(bookmark.Title, maxBookmarkTitleLength)
	return bookmark, validateBookmark(bookmark)
}

func validateBookmark(bookmark Bookmark) error {
	if err := validateRange("updatedAt", bookmark.UpdatedAt, 0); err != nil {
		return err
	}
	if err := validateRange("position", bookmark.Position, -maxSafeInteger); err != nil {
		return err
	}
	switch {
	case bookmark.Deleted:
		return nil
	case bookmark.ParentID != nil && *bookmark.ParentID == bookmark.ID:
		return errors.New("parentId must differ from id")
	case bookmark.IsFolder != (bookmark.URL == nil):
		return errors.New("url must be null if and only if isFolder is true")
	case bookmark.IsFolder:
		return nil
	default:
		return validateURL(*bookmark.URL)
	}
}

func decodeHistoryEntry(data json.RawMessage) (HistoryEntry, error) {
	entry := HistoryEntry{VisitedAt: missingTimestamp}
	if err := unmarshalRow(data, &entry); err != nil {
		return HistoryEntry{}, err
	}
	if entry.Deleted {
		return newHistoryTombstone(entry.ID), nil
	}
	if err := validateRange("visitedAt", entry.VisitedAt, 0); err != nil {
		return HistoryEntry{}, err
	}
	entry.Title = sanitizeTitle(entry.Title, maxHistoryTitleLength)
	return entry, validateURL(entry.URL)
}

func decodeHistoryClear(data json.RawMessage) (HistoryClear, error) {
	historyClear := HistoryClear{StartAt: missingTimestamp, EndAt: missingTimestamp}
	if err := unmarshalRow(data, &historyClear); err != nil {
		return HistoryClear{}, err
	}
	if err := validateRange("startAt", historyClear.StartAt, 0); err != nil {
		return HistoryClear{}, err
	}
	return historyClear, validateRange("endAt", historyClear.EndAt, historyClear.StartAt)
}

// unmarshalRow decodes a well-formed JSON object whose id is known to be valid.
func unmarshalRow(data json.RawMessage, row any) error {
	err := json.Unmarshal(data, row)
	if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return fmt.Errorf("%s has the wrong type or is out of range", typeErr.Field)
	}
	if err != nil {
		// The UUID parser's errors carry no property name, and parentId is the only UUID left.
		return errors.New("parentId must be a UUID or null")
	}
	return nil
}

func validateRange(property string, value, minimum int64) error {
	if value < minimum || value > maxSafeInteger {
		return fmt.Errorf("%s must be an integer from %d to %d", property, minimum, int64(maxSafeInteger))
	}
	return nil
}

func validateURL(url string) error {
	if len(url) > maxURLBytes || !webURLPattern.MatchString(url) || strings.ContainsFunc(url, unicode.IsControl) {
		return fmt.Errorf("url must be http or https, at most %d bytes, with no control character", maxURLBytes)
	}
	return nil
}

// sanitizeTitle replaces NUL, which PostgreSQL cannot store, and truncates to maxLength code points. The JSON decoder
// has already replaced unpaired surrogates.
func sanitizeTitle(title string, maxLength int) string {
	if utf8.RuneCountInString(title) > maxLength {
		title = string([]rune(title)[:maxLength])
	}
	return strings.ReplaceAll(title, "\x00", "\uFFFD")
}
