package billing

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pilcrow/api/internal/apperror"
)

var (
	errAccountMismatch = apperror.New(apperror.ReceiptAccountMismatch, "purchase belongs to another account")
	errPackNotCovered  = apperror.New(apperror.SubscriptionRequired, "no subscription was active at purchasedAt")
)

// recordPurchase credits purchase to userID, unless that happened before.
func recordPurchase(
	ctx context.Context, tx pgx.Tx, userID uuid.UUID, purchase Purchase, now time.Time,
) (isCredited bool, err error) {
	// A row lock would not serialize parallel copies of a receipt whose row does not exist yet.
	if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, purchase.TransactionID); err != nil {
		return false, err
	}
	var ownerID *uuid.UUID
	err = tx.QueryRow(ctx, `SELECT user_id FROM purchases WHERE transaction_id = $1`, purchase.TransactionID).Scan(&ownerID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return true, insertPurchase(ctx, tx, userID, purchase)
	case err != nil:
		return false, err
	case ownerID == nil:
		// The owner's account was deleted. A pack has no expiry, so only a live subscription is bound again.
		result, err := tx.Exec(ctx, `UPDATE purchases SET user_id = $1 WHERE transaction_id = $2 AND expires_at > $3`,
			userID, purchase.TransactionID, now)
		return result.RowsAffected() > 0, err
	case *ownerID != userID:
		return false, errAccountMismatch
	default:
		return false, nil
	}
}

func insertPurchase(ctx context.Context, tx pgx.Tx, userID uuid.UUID, purchase Purchase) error {
	// A store keeps naming the original buyer in renewals, so a receipt of a deleted account is not a mismatch.
	var hasOtherBuyer, wasSubscribed bool
	err := tx.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM users WHERE id = $2 AND id <> $1),
			EXISTS (SELECT FROM purchases WHERE user_id = $1 AND purchased_at <= $3 AND expires_at > $3)`,
		userID, purchase.AccountID, purchase.PurchasedAt,
	).Scan(&hasOtherBuyer, &wasSubscribed)
	if err != nil {
		return err
	}
	if hasOtherBuyer {
		return errAccountMismatch
	}
	if purchase.ProductID == ProductMCPPack && !wasSubscribed {
		return errPackNotCovered
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO purchases (transaction_id, user_id, product_id, purchased_at, expires_at) VALUES ($1, $2, $3, $4, $5)`,
		purchase.TransactionID, userID, purchase.ProductID, purchase.PurchasedAt, purchase.ExpiresAt)
	return err
}
