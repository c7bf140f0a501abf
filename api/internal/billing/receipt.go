package billing

import (
	"context"
	"regexp"
	"time"

	"github.com/google/uuid"

	"pilcrow/api/internal/apperror"
)

// ProductID names something that the app sells.
type ProductID string

// The products.
const (
	ProductMonthly   ProductID = "monthly"
	ProductQuarterly ProductID = "quarterly"
	ProductMCPPack   ProductID = "mcp_pack_1000"
)

// ErrInvalidReceipt is a verifier's final verdict that a receipt proves no purchase.
var ErrInvalidReceipt = apperror.New(apperror.ReceiptInvalid, "receipt is malformed or its signature is invalid")

var transactionIDPattern = regexp.MustCompile(`^[!-~]{1,200}$`)

// Purchase is one payment, as a verified receipt states it.
type Purchase struct {
	// TransactionID is unique to the payment. Each renewal has a new one.
	TransactionID string
	ProductID     ProductID
	// AccountID is the user who made the purchase.
	AccountID   uuid.UUID
	PurchasedAt time.Time
	// ExpiresAt ends a subscription's paid period. It is nil for a pack.
	ExpiresAt *time.Time
}

// ReceiptVerifier is the boundary to a store.
type ReceiptVerifier interface {
	// VerifyReceipt returns the purchase that receipt proves. An error that wraps ErrInvalidReceipt refuses the
	// receipt for good. Any other error is temporary, and the client sends the receipt again.
	VerifyReceipt(ctx context.Context, receipt string) (Purchase, error)
}

// validatePurchase applies the rules that hold whichever verifier produced purchase.
func validatePurchase(purchase Purchase) error {
	isPack := purchase.ProductID == ProductMCPPack
	switch {
	case !transactionIDPattern.MatchString(purchase.TransactionID):
		return apperror.New(apperror.ReceiptInvalid, "transactionId must be 1 to 200 visible ASCII characters")
	case purchase.AccountID == uuid.Nil:
		return apperror.New(apperror.ReceiptInvalid, "accountId is missing")
	case !isValidTime(purchase.PurchasedAt):
		return apperror.New(apperror.ReceiptInvalid, "purchasedAt is missing or out of range")
	case isPack && purchase.ExpiresAt != nil:
		return apperror.New(apperror.ReceiptInvalid, "expiresAt must be absent for a pack")
	case !isPack && (purchase.ExpiresAt == nil || !isValidTime(*purchase.ExpiresAt)):
		return apperror.New(apperror.ReceiptInvalid, "expiresAt is missing or out of range")
	case !isPack && !purchase.ExpiresAt.After(purchase.PurchasedAt):
		return apperror.New(apperror.ReceiptInvalid, "expiresAt must be after purchasedAt")
	}
	return nil
}

func isValidTime(t time.Time) bool {
	return t.UnixMilli() > 0 && t.Year() <= 9999
}
