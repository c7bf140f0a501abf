// Package events tells a user's sessions about changes, across replicas, through PostgreSQL's LISTEN and NOTIFY.
package events

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const channelName = "pilcrow_events"

// Type says what happened.
type Type string

const (
	// SyncChanged goes to every session of the user except Event.SessionID.
	SyncChanged Type = "sync"
	// EntitlementChanged goes to every session of the user except Event.SessionID.
	EntitlementChanged Type = "entitlement"
	// SessionEnded ends the streams of Event.SessionID.
	SessionEnded Type = "session_ended"
	// AccountDeleted ends every stream of the user.
	AccountDeleted Type = "account_deleted"
)

// Event is a change to one user's data.
type Event struct {
	Type   Type      `json:"type"`
	UserID uuid.UUID `json:"userId"`
	// SessionID is the session that made the change.
	SessionID uuid.UUID `json:"sessionId"`
}

// Publish sends event to every replica if and when tx commits.
func Publish(ctx context.Context, tx pgx.Tx, event Event) error {
	payload, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode event of type=%s: %w", event.Type, err)
	}
	if _, err := tx.Exec(ctx, `SELECT pg_notify($1, $2)`, channelName, string(payload)); err != nil {
		return fmt.Errorf("publish event of type=%s: %w", event.Type, err)
	}
	return nil
}
