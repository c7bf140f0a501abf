// Package billing records verified purchases and derives entitlements from them.
package billing

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pilcrow/api/internal/apperror"
	"pilcrow/api/internal/auth"
	"pilcrow/api/internal/events"
)

const callsPerPack = 1000

var errBillingUnavailable = apperror.New(apperror.BillingUnavailable, "receipts cannot be verified")

// Entitlement is what an account has paid for. Times are Unix milliseconds.
type Entitlement struct {
	PlusActive bool       `json:"plusActive"`
	Plan       *ProductID `json:"plan"`
	ExpiresAt  *int64     `json:"expiresAt"`
	MCPBalance int        `json:"mcpBalance"`
	ServerTime int64      `json:"serverTime"`
}

// Service applies receipts and reads entitlements.
type Service struct {
	pool     *pgxpool.Pool
	verifier ReceiptVerifier
	now      func() time.Time
}

// NewService returns a Service. With a nil verifier, every receipt gets billing_unavailable.
func NewService(pool *pgxpool.Pool, verifier ReceiptVerifier, now func() time.Time) *Service {
	return &Service{pool: pool, verifier: verifier, now: now}
}

// GetEntitlement derives the entitlement from the account's purchases. The latest expiry decides, so the order in
// which receipts arrived does not matter.
func (s *Service) GetEntitlement(ctx context.Context, session auth.Session) (Entitlement, error) {
	var packCount int
	var expiresAt *time.Time
	var plan *ProductID
	err := s.pool.QueryRow(ctx, `
		SELECT count(*) FILTER (WHERE product_id = $2),
			max(expires_at),
			(array_agg(product_id ORDER BY expires_at DESC NULLS LAST, purchased_at DESC))[1]
		FROM purchases WHERE user_id = $1`,
		session.UserID, ProductMCPPack,
	).Scan(&packCount, &expiresAt, &plan)
	if err != nil {
		return Entitlement{}, fmt.Errorf("get entitlement for user_id=%s: %w", session.UserID, err)
	}

	now := s.now()
	entitlement := Entitlement{MCPBalance: packCount * callsPerPack, ServerTime: now.UnixMilli()}
	if expiresAt != nil {
		entitlement.ExpiresAt = new(expiresAt.UnixMilli())
		entitlement.PlusActive = expiresAt.After(now)
	}
	if entitlement.PlusActive {
		entitlement.Plan = plan
	}
	return entitlement, nil
}

// RestoreSubscription applies a subscription receipt and returns the entitlement after it.
func (s *Service) RestoreSubscription(ctx context.Context, session auth.Session, receipt string) (Entitlement, error) {
	return s.applyReceipt(ctx, session, receipt, ProductMonthly, ProductQuarterly)
}

// CreditPack applies an MCP pack receipt and returns the entitlement after it.
func (s *Service) CreditPack(ctx context.Context, session auth.Session, receipt string) (Entitlement, error) {
	return s.applyReceipt(ctx, session, receipt, ProductMCPPack)
}

func (s *Service) applyReceipt(
	ctx context.Context, session auth.Session, receipt string, productIDs ...ProductID,
) (Entitlement, error) {
	purchase, err := s.verifyReceipt(ctx, receipt, productIDs)
	if err != nil {
		return Entitlement{}, err
	}
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		isCredited, err := recordPurchase(ctx, tx, session.UserID, purchase, s.now())
		if err != nil || !isCredited {
			return err
		}
		return events.Publish(ctx, tx, session.NewEvent(events.EntitlementChanged))
	})
	if err != nil {
		return Entitlement{}, fmt.Errorf("record product_id=%s for user_id=%s: %w", purchase.ProductID, session.UserID, err)
	}
	return s.GetEntitlement(ctx, session)
}

func (s *Service) verifyReceipt(ctx context.Context, receipt string, productIDs []ProductID) (Purchase, error) {
	if s.verifier == nil {
		return Purchase{}, errBillingUnavailable
	}
	purchase, err := s.verifier.VerifyReceipt(ctx, receipt)
	if errors.Is(err, ErrInvalidReceipt) {
		return Purchase{}, err
	}
	if err != nil {
		return Purchase{}, fmt.Errorf("%w: %w", errBillingUnavailable, err)
	}
	if !slices.Contains(productIDs, purchase.ProductID) {
		return Purchase{}, apperror.New(apperror.ReceiptInvalid, "productId=%q is not one of %q", purchase.ProductID, productIDs)
	}
	return purchase, validatePurchase(purchase)
}
