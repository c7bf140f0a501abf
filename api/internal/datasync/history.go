package datasync

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// historyRecord is an entry as it is stored.
type historyRecord struct {
	HistoryEntry
	IsClamped bool `json:"isClamped"`
}

func newHistoryTombstone(id uuid.UUID) HistoryEntry {
	return HistoryEntry{ID: id, Deleted: true}
}

func (p *pushTx) mergeHistoryEntries(ctx context.Context, changes []*change[HistoryEntry]) ([]HistoryEntry, error) {
	candidates := supersedeDuplicates(filterUndecided(changes))
	records, err := p.buildHistoryRecords(ctx, candidates)
	if err != nil {
		return nil, err
	}
	isSaved, err := p.saveHistoryRecords(ctx, records)
	if err != nil {
		return nil, err
	}

	var winners []HistoryEntry
	for index, c := range candidates {
		c.outcome = outcomeSuperseded
		if !isSaved[c.id] {
			continue
		}
		winners = append(winners, records[index].HistoryEntry)
		if records[index].Deleted == c.row.Deleted {
			c.outcome = outcomeAccepted
		}
	}
	var unsavedIDs []uuid.UUID
	for _, c := range changes {
		if !isSaved[c.id] {
			unsavedIDs = append(unsavedIDs, c.id)
		}
	}
	storedEntries, err := selectByIDs[HistoryEntry](ctx, p,
		`SELECT id, url, title, visited_at, deleted, version FROM history_entries WHERE id = ANY($2)`, unsavedIDs)
	return append(winners, storedEntries...), err
}

// supersedeDuplicates returns one change for each id: its first tombstone, or else its first entry.
func supersedeDuplicates(changes []*change[HistoryEntry]) []*change[HistoryEntry] {
	winnerByID := make(map[uuid.UUID]*change[HistoryEntry], len(changes))
	for _, c := range changes {
		if winner := winnerByID[c.id]; winner == nil || (c.row.Deleted && !winner.row.Deleted) {
			winnerByID[c.id] = c
		}
	}
	for _, c := range changes {
		if winnerByID[c.id] != c {
			c.outcome = outcomeSuperseded
		}
	}
	return filterUndecided(changes)
}

// buildHistoryRecords returns a record for each change. It clamps future times, and turns an entry that a stored Clear
// covers into a tombstone.
func (p *pushTx) buildHistoryRecords(ctx context.Context, changes []*change[HistoryEntry]) ([]historyRecord, error) {
	if len(changes) == 0 {
		return nil, nil
	}
	oldestVisitedAt := p.serverTime
	for _, c := range changes {
		oldestVisitedAt = min(oldestVisitedAt, c.row.VisitedAt)
	}
	clears, err := queryRows(ctx, p, pgx.RowToStructByName[HistoryClear],
		selectClearsSQL+` WHERE user_id = $1 AND end_at >= $2`, oldestVisitedAt)
	if err != nil {
		return nil, err
	}

	records := make([]historyRecord, len(changes))
	for index, c := range changes {
		entry := c.row
		entry.VisitedAt = min(entry.VisitedAt, p.serverTime)
		if slices.ContainsFunc(clears, entry.isCoveredBy) {
			entry = newHistoryTombstone(entry.ID)
		}
		records[index] = historyRecord{HistoryEntry: entry, IsClamped: c.row.VisitedAt > p.serverTime}
	}
	return records, nil
}

func (e HistoryEntry) isCoveredBy(historyClear HistoryClear) bool {
	return historyClear.StartAt <= e.VisitedAt && e.VisitedAt <= historyClear.EndAt
}

// saveHistoryRecords sets the version of each record, and stores those that are new or that delete a live entry.
func (p *pushTx) saveHistoryRecords(ctx context.Context, records []historyRecord) (isSaved map[uuid.UUID]bool, err error) {
	if len(records) == 0 {
		return nil, nil
	}
	for index := range records {
		records[index].Version = p.allocateVersion()
	}
	savedIDs, err := queryRows(ctx, p, pgx.RowTo[uuid.UUID], `
		INSERT INTO history_entries AS stored (user_id, id, version, url, title, visited_at, deleted, is_clamped)
		SELECT $1, * FROM json_to_recordset($2) AS record (
			id uuid, version bigint, url text, title text, "visitedAt" bigint, deleted boolean, "isClamped" boolean)
		ON CONFLICT (id, user_id) DO UPDATE
			SET version = excluded.version, url = '', title = '', visited_at = 0, deleted = true
			WHERE excluded.deleted AND NOT stored.deleted
		RETURNING id`,
		records)
	if err != nil {
		return nil, err
	}
	isSaved = make(map[uuid.UUID]bool, len(savedIDs))
	for _, id := range savedIDs {
		isSaved[id] = true
		p.hasWrites = true
	}
	return isSaved, nil
}
