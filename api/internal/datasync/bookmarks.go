package datasync

import (
	"context"

	"github.com/google/uuid"
)

const selectNodesSQL = `
	SELECT id, parent_id, is_folder, title, url, position, updated_at, deleted, version, pending_parent_id, clamped_times
	FROM bookmarks`

func (p *pushTx) mergeBookmarks(ctx context.Context, changes []*change[Bookmark], plusActive bool) ([]Bookmark, error) {
	tree, err := p.loadTree(ctx, changes)
	if err != nil {
		return nil, err
	}
	tree.mergeChanges(filterUndecided(changes))
	if err := p.saveNodes(ctx, tree.changedNodes); err != nil {
		return nil, err
	}

	var winners []Bookmark
	for _, c := range changes {
		node := tree.nodeByID[c.id]
		if node == nil {
			continue
		}
		winners = append(winners, node.Bookmark)
		// The device is not sent the live row that beat its tombstone, so it has to ask again once it may see that row.
		if !plusActive && c.outcome == outcomeSuperseded && !node.Deleted {
			c.outcome = outcomeSubscriptionRequired
		}
	}
	return winners, nil
}

// loadTree loads what changes can affect, so that the cost of a push does not depend on the account's row count: the
// pushed rows and their new parents, the children of deleted rows, the rows that wait for a new row, and all ancestors.
func (p *pushTx) loadTree(ctx context.Context, changes []*change[Bookmark]) (*bookmarkTree, error) {
	tree := &bookmarkTree{nodeByID: map[uuid.UUID]*bookmarkNode{}, serverTime: p.serverTime}
	var ids []uuid.UUID
	for _, c := range changes {
		ids = append(ids, c.id)
		if c.row.ParentID != nil {
			ids = append(ids, *c.row.ParentID)
		}
	}
	if err := p.loadWithAncestors(ctx, tree, ids); err != nil {
		return nil, err
	}

	var newIDs, deletedFolderIDs []uuid.UUID
	for _, c := range filterUndecided(changes) {
		switch stored := tree.nodeByID[c.id]; {
		case stored == nil:
			newIDs = append(newIDs, c.id)
		case c.row.Deleted && stored.isLiveFolder():
			deletedFolderIDs = append(deletedFolderIDs, c.id)
		}
	}
	if _, err := p.loadNodes(ctx, tree, `parent_id = ANY($2) AND NOT deleted`, deletedFolderIDs); err != nil {
		return nil, err
	}
	if _, err := p.loadNodes(ctx, tree, `pending_parent_id = ANY($2)`, newIDs); err != nil {
		return nil, err
	}
	return tree, nil
}

func (p *pushTx) loadWithAncestors(ctx context.Context, tree *bookmarkTree, ids []uuid.UUID) error {
	for len(ids) > 0 {
		nodes, err := p.loadNodes(ctx, tree, `id = ANY($2)`, ids)
		if err != nil {
			return err
		}
		ids = nil
		for _, node := range nodes {
			if node.ParentID != nil && tree.getNode(node.ParentID) == nil {
				ids = append(ids, *node.ParentID)
			}
		}
	}
	return nil
}

// loadNodes adds the user's rows that match condition, whose $2 is ids, to tree.
func (p *pushTx) loadNodes(
	ctx context.Context, tree *bookmarkTree, condition string, ids []uuid.UUID,
) ([]bookmarkNode, error) {
	nodes, err := selectByIDs[bookmarkNode](ctx, p, selectNodesSQL+" WHERE "+condition, ids)
	for _, node := range nodes {
		tree.nodeByID[node.ID] = &node
	}
	return nodes, err
}

func (p *pushTx) saveNodes(ctx context.Context, nodes []*bookmarkNode) error {
	if len(nodes) == 0 {
		return nil
	}
	for _, node := range nodes {
		node.Version = p.allocateVersion()
	}
	p.hasWrites = true
	_, err := p.tx.Exec(ctx, `
		INSERT INTO bookmarks (
			user_id, id, version, parent_id, is_folder, title, url,
			position, updated_at, deleted, pending_parent_id, clamped_times)
		SELECT $1, * FROM json_to_recordset($2) AS node (
			id uuid, version bigint, "parentId" uuid, "isFolder" boolean, title text, url text,
			position bigint, "updatedAt" bigint, deleted boolean, "pendingParentId" uuid, "clampedTimes" bigint[])
		ON CONFLICT (id, user_id) DO UPDATE SET
			version = excluded.version, parent_id = excluded.parent_id, is_folder = excluded.is_folder,
			title = excluded.title, url = excluded.url, position = excluded.position,
			updated_at = excluded.updated_at, deleted = excluded.deleted,
			pending_parent_id = excluded.pending_parent_id, clamped_times = excluded.clamped_times`,
		p.userID, nodes)
	return err
}
