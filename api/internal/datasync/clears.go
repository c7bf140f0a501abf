package datasync

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const selectClearsSQL = `SELECT id, start_at, end_at, version FROM history_clears`

func (p *pushTx) mergeHistoryClears(ctx context.Context, changes []*change[HistoryClear]) ([]HistoryClear, error) {
	ids := make([]uuid.UUID, len(changes))
	for index, c := range changes {
		ids[index] = c.id
	}
	winners, err := selectByIDs[HistoryClear](ctx, p, selectClearsSQL+` WHERE id = ANY($2)`, ids)
	if err != nil {
		return nil, err
	}
	for _, c := range filterUndecided(changes) {
		if slices.ContainsFunc(winners, func(stored HistoryClear) bool { return stored.ID == c.id }) {
			c.outcome = outcomeSuperseded
			continue
		}
		// A range that reached into the future would delete visits that have not happened yet.
		historyClear := HistoryClear{
			ID:      c.id,
			StartAt: min(c.row.StartAt, p.serverTime),
			EndAt:   min(c.row.EndAt, p.serverTime),
			Version: p.allocateVersion(),
		}
		if err := p.applyHistoryClear(ctx, historyClear); err != nil {
			return nil, err
		}
		c.outcome = outcomeAccepted
		winners = append(winners, historyClear)
	}
	return winners, nil
}

// applyHistoryClear stores the range, which then serves as the tombstone of the entries that it deletes. Only a clamped
// entry needs a tombstone of its own, because a repeat of its push would be clamped to a time after the range.
func (p *pushTx) applyHistoryClear(ctx context.Context, historyClear HistoryClear) error {
	p.hasWrites = true
	clampedIDs, err := queryRows(ctx, p, pgx.RowTo[uuid.UUID], `
		WITH stored_clear AS (
			INSERT INTO history_clears (user_id, id, version, start_at, end_at) VALUES ($1, $2, $3, $4, $5)
		), deleted_entries AS (
			DELETE FROM history_entries WHERE user_id = $1 AND NOT deleted AND visited_at BETWEEN $4 AND $5
			RETURNING id, is_clamped
		)
		SELECT id FROM deleted_entries WHERE is_clamped`,
		historyClear.ID, historyClear.Version, historyClear.StartAt, historyClear.EndAt)
	if err != nil {
		return err
	}
	tombstones := make([]historyRecord, len(clampedIDs))
	for index, id := range clampedIDs {
		tombstones[index].HistoryEntry = newHistoryTombstone(id)
	}
	_, err = p.saveHistoryRecords(ctx, tombstones)
	return err
}
