// Package datasync stores the bookmarks and history that a user's devices share. The /sync operations in openapi.yaml
// state the conflict rules. All times are Unix milliseconds.
package datasync

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Bookmark is a bookmark, a folder or the tombstone of either.
type Bookmark struct {
	ID uuid.UUID `json:"id"`
	// ParentID is nil at the root.
	ParentID  *uuid.UUID `json:"parentId"`
	IsFolder  bool       `json:"isFolder"`
	Title     string     `json:"title"`
	URL       *string    `json:"url"`
	Position  int64      `json:"position"`
	UpdatedAt int64      `json:"updatedAt"`
	Deleted   bool       `json:"deleted"`
	Version   int64      `json:"version"`
}

// HistoryEntry is a visit or its tombstone.
type HistoryEntry struct {
	ID        uuid.UUID `json:"id"`
	URL       string    `json:"url"`
	Title     string    `json:"title"`
	VisitedAt int64     `json:"visitedAt"`
	Deleted   bool      `json:"deleted"`
	Version   int64     `json:"version"`
}

// HistoryClear deletes the entries in an inclusive time range, whenever they arrive.
type HistoryClear struct {
	ID      uuid.UUID `json:"id"`
	StartAt int64     `json:"startAt"`
	EndAt   int64     `json:"endAt"`
	Version int64     `json:"version"`
}

// syncRow is what the code shared by the three row types needs from them.
type syncRow interface {
	getID() uuid.UUID
	isDeletion() bool
}

func (b Bookmark) getID() uuid.UUID     { return b.ID }
func (e HistoryEntry) getID() uuid.UUID { return e.ID }
func (c HistoryClear) getID() uuid.UUID { return c.ID }

func (b Bookmark) isDeletion() bool     { return b.Deleted }
func (e HistoryEntry) isDeletion() bool { return e.Deleted }
func (c HistoryClear) isDeletion() bool { return true }

// Service serves pulls and pushes.
type Service struct {
	pool *pgxpool.Pool
	now  func() time.Time
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, now func() time.Time) *Service {
	return &Service{pool: pool, now: now}
}
