package datasync

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"pilcrow/api/internal/apperror"
	"pilcrow/api/internal/auth"
)

// SelectChangesSQL reads the first $3 rows of user $1 after version $2, from bookmarks if $4 and from history if $5.
// It is one statement so that the three tables are read from one snapshot. The benchmark gives the same statement to
// pgbench.
const SelectChangesSQL = `
	(SELECT 'bookmark', version, id, title, coalesce(url, ''), updated_at, deleted, parent_id, is_folder, position, 0
		FROM bookmarks WHERE user_id = $1 AND version > $2 AND $4 ORDER BY version LIMIT $3)
	UNION ALL
	(SELECT 'entry', version, id, title, url, visited_at, deleted, NULL, false, 0, 0
		FROM history_entries WHERE user_id = $1 AND version > $2 AND $5 ORDER BY version LIMIT $3)
	UNION ALL
	(SELECT 'clear', version, id, '', '', start_at, false, NULL, false, 0, end_at
		FROM history_clears WHERE user_id = $1 AND version > $2 AND $5 ORDER BY version LIMIT $3)
	ORDER BY version LIMIT $3`

var errSubscriptionRequired = apperror.New(apperror.SubscriptionRequired, "a pull requires an active subscription")

// PullRequest selects a page of changes.
type PullRequest struct {
	Since            int64
	Limit            int
	IncludeBookmarks bool
	IncludeHistory   bool
}

// PullResponse is a page of changes.
type PullResponse struct {
	Bookmarks      []Bookmark     `json:"bookmarks"`
	HistoryEntries []HistoryEntry `json:"historyEntries"`
	HistoryClears  []HistoryClear `json:"historyClears"`
	Cursor         int64          `json:"cursor"`
	HasMore        bool           `json:"hasMore"`
	ServerTime     int64          `json:"serverTime"`
}

// pulledRow has the columns of SelectChangesSQL. pgx would scan a uuid.UUID through its text form.
type pulledRow struct {
	kind      string
	version   int64
	id        pgtype.UUID
	title     string
	url       string
	timestamp int64
	deleted   bool
	parentID  pgtype.UUID
	isFolder  bool
	position  int64
	endAt     int64
}

// PullChanges returns the account's rows that changed after request.Since, in version order.
func (s *Service) PullChanges(ctx context.Context, session auth.Session, request PullRequest) (PullResponse, error) {
	if !session.PlusActive {
		return PullResponse{}, errSubscriptionRequired
	}
	page, err := s.readPage(ctx, session.UserID, request)
	if err != nil {
		return PullResponse{}, fmt.Errorf("pull since=%d for user_id=%s: %w", request.Since, session.UserID, err)
	}
	page.ServerTime = s.now().UnixMilli()
	return page, nil
}

func (s *Service) readPage(ctx context.Context, userID uuid.UUID, request PullRequest) (PullResponse, error) {
	// The one extra row shows whether another page follows.
	rows, err := s.pool.Query(ctx, SelectChangesSQL,
		userID, request.Since, request.Limit+1, request.IncludeBookmarks, request.IncludeHistory)
	if err != nil {
		return PullResponse{}, err
	}
	page := PullResponse{
		Bookmarks:      []Bookmark{},
		HistoryEntries: []HistoryEntry{},
		HistoryClears:  []HistoryClear{},
		Cursor:         request.Since,
	}
	var row pulledRow
	targets := []any{
		&row.kind, &row.version, &row.id, &row.title, &row.url, &row.timestamp, &row.deleted,
		&row.parentID, &row.isFolder, &row.position, &row.endAt,
	}
	rowCount := 0
	_, err = pgx.ForEachRow(rows, targets, func() error {
		if rowCount++; rowCount <= request.Limit {
			page.appendRow(row)
		}
		return nil
	})
	page.HasMore = rowCount > request.Limit
	return page, err
}

func (page *PullResponse) appendRow(row pulledRow) {
	page.Cursor = row.version
	switch row.kind {
	case "bookmark":
		bookmark := Bookmark{
			ID: row.id.Bytes, IsFolder: row.isFolder, Title: row.title,
			Position: row.position, UpdatedAt: row.timestamp, Deleted: row.deleted, Version: row.version,
		}
		if row.parentID.Valid {
			bookmark.ParentID = new(uuid.UUID(row.parentID.Bytes))
		}
		if row.url != "" {
			bookmark.URL = new(row.url)
		}
		page.Bookmarks = append(page.Bookmarks, bookmark)
	case "entry":
		page.HistoryEntries = append(page.HistoryEntries, HistoryEntry{
			ID: row.id.Bytes, URL: row.url, Title: row.title, VisitedAt: row.timestamp, Deleted: row.deleted, Version: row.version,
		})
	case "clear":
		page.HistoryClears = append(page.HistoryClears, HistoryClear{
			ID: row.id.Bytes, StartAt: row.timestamp, EndAt: row.endAt, Version: row.version,
		})
	}
}
