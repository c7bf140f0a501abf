package datasync

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"pilcrow/api/internal/auth"
	"pilcrow/api/internal/database"
	"pilcrow/api/internal/testenv"
)

// newSingleConnectionService makes every statement share one plan cache and one set of statistics counters.
func newSingleConnectionService(t *testing.T) *Service {
	t.Helper()
	environment, err := testenv.NewEnvironment(t.Context())
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() {
		if err := environment.Close(); err != nil {
			t.Error(err)
		}
	})
	config, err := pgxpool.ParseConfig(environment.Database.URL())
	if err != nil {
		t.Fatal(err)
	}
	config.MaxConns = 1
	pool, err := database.Open(t.Context(), config)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(pool.Close)
	return NewService(pool, time.Now)
}

// runFirstSync pushes pageCount pages of 20 rows to a new account, and pulls them in pages of the same size.
func runFirstSync(t *testing.T, service *Service, pageCount int) {
	t.Helper()
	session := auth.Session{UserID: uuid.New(), PlusActive: true}
	_, err := service.pool.Exec(t.Context(),
		`INSERT INTO users (id, email, created_at) VALUES ($1, $2, now())`, session.UserID, uuid.NewString())
	if err != nil {
		t.Fatal(err)
	}
	for range pageCount {
		var request PushRequest
		for range 10 {
			row := fmt.Appendf(nil, `{"id":"%s","url":"https://a.example/","updatedAt":1,"visitedAt":1}`, uuid.New())
			request.Bookmarks, request.HistoryEntries = append(request.Bookmarks, row), append(request.HistoryEntries, row)
		}
		if _, err := service.PushChanges(t.Context(), session, request); err != nil {
			t.Fatal(err)
		}
	}
	for page := (PullResponse{HasMore: true}); page.HasMore; {
		request := PullRequest{Since: page.Cursor, Limit: 20, IncludeBookmarks: true, IncludeHistory: true}
		if page, err = service.PullChanges(t.Context(), session, request); err != nil {
			t.Fatal(err)
		}
	}
}

func countRowReads(t *testing.T, pool *pgxpool.Pool) (readCount int) {
	t.Helper()
	if _, err := pool.Exec(t.Context(), `SELECT pg_stat_force_next_flush()`); err != nil {
		t.Fatal(err)
	}
	err := pool.QueryRow(t.Context(), `
		SELECT (SELECT sum(seq_tup_read) FROM pg_stat_user_tables) + (SELECT sum(idx_tup_read) FROM pg_stat_user_indexes)`,
	).Scan(&readCount)
	if err != nil {
		t.Fatal(err)
	}
	return readCount
}

func TestFirstSyncStaysLinearWithPlansCachedOnSmallTables(t *testing.T) {
	const rowCount = 2000
	service := newSingleConnectionService(t)
	runFirstSync(t, service, 1)
	if _, err := service.pool.Exec(t.Context(), `ANALYZE bookmarks, history_entries`); err != nil {
		t.Fatal(err)
	}
	// PostgreSQL caches a generic plan at a statement's sixth execution.
	for range 6 {
		runFirstSync(t, service, 1)
	}
	initialReadCount := countRowReads(t, service.pool)

	runFirstSync(t, service, rowCount/20)

	if readCount := countRowReads(t, service.pool) - initialReadCount; readCount < rowCount || readCount > 5*rowCount {
		t.Errorf("read_count=%d for row_count=%d, expected 1 to 5 reads per row", readCount, rowCount)
	}
}
