package datasync

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pilcrow/api/internal/apperror"
	"pilcrow/api/internal/auth"
	"pilcrow/api/internal/events"
)

const maxPushRowCount = 500

// PushRequest holds undecoded rows, so that a malformed row fails alone.
type PushRequest struct {
	Bookmarks      []json.RawMessage `json:"bookmarks"`
	HistoryEntries []json.RawMessage `json:"historyEntries"`
	HistoryClears  []json.RawMessage `json:"historyClears"`
}

// PushResponse has one result for each row of a PushRequest, at the same index.
type PushResponse struct {
	Bookmarks      []Result[Bookmark]     `json:"bookmarks"`
	HistoryEntries []Result[HistoryEntry] `json:"historyEntries"`
	HistoryClears  []Result[HistoryClear] `json:"historyClears"`
	ServerTime     int64                  `json:"serverTime"`
}

// PushChanges merges the rows of request into the account's, in one transaction.
func (s *Service) PushChanges(ctx context.Context, session auth.Session, request PushRequest) (PushResponse, error) {
	rowCount := len(request.Bookmarks) + len(request.HistoryEntries) + len(request.HistoryClears)
	if rowCount > maxPushRowCount {
		return PushResponse{}, apperror.New(apperror.RequestTooLarge, "row_count=%d exceeds %d", rowCount, maxPushRowCount)
	}
	bookmarkChanges := decodeChanges(request.Bookmarks, decodeBookmark, session.PlusActive)
	entryChanges := decodeChanges(request.HistoryEntries, decodeHistoryEntry, session.PlusActive)
	clearChanges := decodeChanges(request.HistoryClears, decodeHistoryClear, session.PlusActive)

	var bookmarks []Bookmark
	var entries []HistoryEntry
	var clears []HistoryClear
	err := s.runPushTx(ctx, session, func(p *pushTx) (err error) {
		if bookmarks, err = p.mergeBookmarks(ctx, bookmarkChanges, session.PlusActive); err != nil {
			return fmt.Errorf("merge bookmarks: %w", err)
		}
		// Clears go first, so that an entry which one of them covers is answered with its tombstone.
		if clears, err = p.mergeHistoryClears(ctx, clearChanges); err != nil {
			return fmt.Errorf("merge history clears: %w", err)
		}
		if entries, err = p.mergeHistoryEntries(ctx, entryChanges); err != nil {
			return fmt.Errorf("merge history entries: %w", err)
		}
		return nil
	})
	if err != nil {
		return PushResponse{}, fmt.Errorf("push row_count=%d for user_id=%s: %w", rowCount, session.UserID, err)
	}
	return PushResponse{
		Bookmarks:      buildResults(bookmarkChanges, bookmarks, session.PlusActive),
		HistoryEntries: buildResults(entryChanges, entries, session.PlusActive),
		HistoryClears:  buildResults(clearChanges, clears, session.PlusActive),
		ServerTime:     s.now().UnixMilli(),
	}, nil
}

// pushTx is a transaction that holds one user's sync lock. Its merge methods decide the outcome of each undecided
// change, and return the stored row of every change that has one.
type pushTx struct {
	tx          pgx.Tx
	userID      uuid.UUID
	serverTime  int64
	lastVersion int64
	hasWrites   bool
}

// runPushTx holds the lock on the user's row until the commit. Versions therefore become visible in order, and a
// reader's cursor never passes a row that is still uncommitted.
func (s *Service) runPushTx(ctx context.Context, session auth.Session, mergeRows func(*pushTx) error) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		p := &pushTx{tx: tx, userID: session.UserID}
		err := tx.QueryRow(ctx, `SELECT sync_version FROM users WHERE id = $1 FOR NO KEY UPDATE`, p.userID).
			Scan(&p.lastVersion)
		if errors.Is(err, pgx.ErrNoRows) {
			return auth.ErrUnauthorized
		}
		if err != nil {
			return fmt.Errorf("lock sync version: %w", err)
		}
		p.serverTime = s.now().UnixMilli()

		if err := mergeRows(p); err != nil || !p.hasWrites {
			return err
		}
		if _, err := tx.Exec(ctx, `UPDATE users SET sync_version = $2 WHERE id = $1`, p.userID, p.lastVersion); err != nil {
			return fmt.Errorf("store sync_version=%d: %w", p.lastVersion, err)
		}
		return events.Publish(ctx, tx, session.NewEvent(events.SyncChanged))
	})
}

func (p *pushTx) allocateVersion() int64 {
	p.lastVersion++
	return p.lastVersion
}

// queryRows runs sql with the user's id as $1, followed by args.
func queryRows[T any](ctx context.Context, p *pushTx, scanRow pgx.RowToFunc[T], sql string, args ...any) ([]T, error) {
	rows, err := p.tx.Query(ctx, sql, append([]any{p.userID}, args...)...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, scanRow)
}

// selectByIDs returns the user's rows that match sql, which ends in a WHERE clause that takes ids as $2.
func selectByIDs[T any](ctx context.Context, p *pushTx, sql string, ids []uuid.UUID) ([]T, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	// Unlike =, this comparison cannot use an index. The planner expects a new account to have few rows, and would
	// read all of them by user_id in every push of a first sync.
	return queryRows(ctx, p, pgx.RowToStructByName[T], sql+` AND user_id IS NOT DISTINCT FROM $1`, ids)
}
