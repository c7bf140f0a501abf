package datasync

import (
	"encoding/json"

	"github.com/google/uuid"
)

// Outcome says what became of one pushed row.
type Outcome struct {
	Status  string `json:"status"`
	Reason  string `json:"reason,omitempty"`
	Message string `json:"message,omitempty"`
}

var (
	outcomeUndecided            = Outcome{}
	outcomeAccepted             = Outcome{Status: "accepted"}
	outcomeSuperseded           = Outcome{Status: "superseded"}
	outcomeFolderCycle          = Outcome{Status: "rejected", Reason: "folder_cycle"}
	outcomeSubscriptionRequired = Outcome{Status: "rejected", Reason: "subscription_required"}
)

func newInvalidOutcome(message string) Outcome {
	return Outcome{Status: "rejected", Reason: "invalid_row", Message: message}
}

// Result answers one pushed row.
type Result[Row any] struct {
	ID string `json:"id"`
	Outcome
	// Row is what the server holds after the push.
	Row *Row `json:"row,omitempty"`
}

// change is one pushed row on its way to a Result.
type change[Row syncRow] struct {
	// pushedID is the id as the client spelled it.
	pushedID string
	// id is uuid.Nil, which no stored row has, if pushedID is invalid.
	id      uuid.UUID
	row     Row
	outcome Outcome
}

// decodeChanges decodes each row separately, and rejects those that are invalid or need a subscription.
func decodeChanges[Row syncRow](
	rows []json.RawMessage, decodeRow func(json.RawMessage) (Row, error), plusActive bool,
) []*change[Row] {
	changes := make([]*change[Row], len(rows))
	for index, data := range rows {
		c := &change[Row]{}
		changes[index] = c
		if c.pushedID, c.id = decodeID(data); c.id == uuid.Nil {
			c.outcome = newInvalidOutcome("id must be a UUID")
			continue
		}
		var err error
		if c.row, err = decodeRow(data); err != nil {
			c.outcome = newInvalidOutcome(err.Error())
			continue
		}
		if !plusActive && !c.row.isDeletion() {
			c.outcome = outcomeSubscriptionRequired
		}
	}
	return changes
}

func decodeID(data json.RawMessage) (pushedID string, id uuid.UUID) {
	var row struct {
		ID string `json:"id"`
	}
	if err := json.Unmarshal(data, &row); err != nil {
		return "", uuid.Nil
	}
	id, err := uuid.Parse(row.ID)
	if err != nil {
		return row.ID, uuid.Nil
	}
	return row.ID, id
}

func filterUndecided[Row syncRow](changes []*change[Row]) []*change[Row] {
	var undecided []*change[Row]
	for _, c := range changes {
		if c.outcome == outcomeUndecided {
			undecided = append(undecided, c)
		}
	}
	return undecided
}

// buildResults pairs each change with its winner. Without a subscription the winners are withheld, or pushing losing
// tombstones would be a way to pull.
func buildResults[Row syncRow](changes []*change[Row], winners []Row, plusActive bool) []Result[Row] {
	winnerByID := make(map[uuid.UUID]*Row, len(winners))
	if plusActive {
		for _, winner := range winners {
			winnerByID[winner.getID()] = &winner
		}
	}
	results := make([]Result[Row], len(changes))
	for index, c := range changes {
		results[index] = Result[Row]{ID: c.pushedID, Outcome: c.outcome, Row: winnerByID[c.id]}
	}
	return results
}
