package datasync

import (
	"slices"

	"github.com/google/uuid"
)

const (
	// maxClockSkewMs is how far an updatedAt may be ahead of the server's clock without being clamped.
	maxClockSkewMs      = 60_000
	maxClampedTimeCount = 16
)

// bookmarkNode is a stored bookmark, with the columns that clients never see. The migration explains them.
type bookmarkNode struct {
	Bookmark
	PendingParentID *uuid.UUID `json:"pendingParentId"`
	ClampedTimes    []int64    `json:"clampedTimes"`
	isChanged       bool
}

func (n *bookmarkNode) isLiveFolder() bool {
	return n.IsFolder && !n.Deleted
}

// bookmarkTree applies the conflict rules, in memory, to the part of a user's tree that a push can affect.
//
// It keeps two invariants. The parent links of all nodes, tombstones included, lead to loaded nodes and form no cycle.
// After mergeChanges, the parent of every live node is a live folder or the root.
type bookmarkTree struct {
	nodeByID   map[uuid.UUID]*bookmarkNode
	serverTime int64
	// changedNodes is in the order of their first change, which puts new parents before their children.
	changedNodes []*bookmarkNode
}

// mergeChanges sets the outcome of each change and repairs the tree.
func (t *bookmarkTree) mergeChanges(changes []*change[Bookmark]) {
	t.applyAncestorsFirst(changes)
	for _, node := range t.nodeByID {
		t.attachToPendingParent(node)
	}
	for _, node := range t.nodeByID {
		t.moveToLiveAncestor(node)
	}
}

// applyAncestorsFirst applies each change after those of its new ancestors. In request order, a device that moved B out
// of A and then A into B could be refused for a cycle that its own push resolves.
func (t *bookmarkTree) applyAncestorsFirst(changes []*change[Bookmark]) {
	changesByID := map[uuid.UUID][]*change[Bookmark]{}
	for _, c := range changes {
		changesByID[c.id] = append(changesByID[c.id], c)
	}
	isVisited := map[uuid.UUID]bool{}
	var visitNode func(id *uuid.UUID)
	visitNode = func(id *uuid.UUID) {
		if id == nil || isVisited[*id] {
			return
		}
		isVisited[*id] = true
		for _, c := range changesByID[*id] {
			visitNode(c.row.ParentID)
			c.outcome = t.applyRow(c.row)
		}
		if node := t.getNode(id); node != nil {
			visitNode(node.ParentID)
		}
	}
	for _, c := range changes {
		visitNode(&c.id)
	}
}

func (t *bookmarkTree) applyRow(row Bookmark) Outcome {
	stored, parent := t.nodeByID[row.ID], t.getNode(row.ParentID)
	outcome := outcomeAccepted
	switch {
	case stored != nil && (row.UpdatedAt <= stored.UpdatedAt || slices.Contains(stored.ClampedTimes, row.UpdatedAt)):
		return outcomeSuperseded
	case stored != nil && row.Deleted:
		row.ParentID, row.Position, row.IsFolder = stored.ParentID, stored.Position, stored.IsFolder
	case stored != nil && !stored.Deleted && row.IsFolder != stored.IsFolder:
		return newInvalidOutcome("isFolder must not change")
	case parent != nil && !parent.Deleted && !parent.IsFolder && !row.Deleted:
		return newInvalidOutcome("parentId must name a folder")
	case stored != nil && t.isInSubtree(parent, stored):
		row.ParentID, row.Position = stored.ParentID, stored.Position
		outcome = outcomeFolderCycle
	}
	t.storeRow(row)
	return outcome
}

func (t *bookmarkTree) storeRow(row Bookmark) {
	node := t.nodeByID[row.ID]
	if node == nil {
		node = &bookmarkNode{}
	}
	if row.UpdatedAt > t.serverTime+maxClockSkewMs {
		// Without this record, a repeat of the push would be clamped to a later time and beat the edits made since.
		olderTimes := node.ClampedTimes[:min(len(node.ClampedTimes), maxClampedTimeCount-1)]
		node.ClampedTimes = append([]int64{row.UpdatedAt}, olderTimes...)
		row.UpdatedAt = max(t.serverTime, node.UpdatedAt+1)
	}
	node.PendingParentID = nil
	if t.getNode(row.ParentID) == nil {
		node.PendingParentID, row.ParentID = row.ParentID, nil
	}
	node.Bookmark = row
	t.nodeByID[row.ID] = node
	t.markChanged(node)
}

func (t *bookmarkTree) attachToPendingParent(node *bookmarkNode) {
	parent := t.getNode(node.PendingParentID)
	if parent == nil {
		return
	}
	if !t.isInSubtree(parent, node) {
		node.ParentID = node.PendingParentID
	}
	node.PendingParentID = nil
	t.markChanged(node)
}

// moveToLiveAncestor leaves UpdatedAt alone. Raising it would beat the node's own tombstone when the deletion of a
// large folder spans two pushes.
func (t *bookmarkTree) moveToLiveAncestor(node *bookmarkNode) {
	if node.Deleted {
		return
	}
	for parent := t.getNode(node.ParentID); parent != nil && !parent.isLiveFolder(); parent = t.getNode(node.ParentID) {
		node.ParentID = parent.ParentID
		t.markChanged(node)
	}
}

// isInSubtree reports whether node, which is nil for the root, is subtreeRoot or one of its descendants.
func (t *bookmarkTree) isInSubtree(node, subtreeRoot *bookmarkNode) bool {
	for ; node != nil; node = t.getNode(node.ParentID) {
		if node == subtreeRoot {
			return true
		}
	}
	return false
}

// getNode returns nil for the root and for an unknown id.
func (t *bookmarkTree) getNode(id *uuid.UUID) *bookmarkNode {
	if id == nil {
		return nil
	}
	return t.nodeByID[*id]
}

func (t *bookmarkTree) markChanged(node *bookmarkNode) {
	if !node.isChanged {
		node.isChanged = true
		t.changedNodes = append(t.changedNodes, node)
	}
}
