package httpapi_test

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"pilcrow/api/internal/billing"
)

// signInSubscriber returns a device whose account has Plus for the next 30 days.
func (r *replica) signInSubscriber(email string) client {
	r.t.Helper()
	device := r.signIn(email)
	device.subscribe()
	return device
}

// subscribe buys 30 days of Plus and returns the claims of the receipt.
func (c client) subscribe() object {
	c.t.Helper()
	claims := c.newSubscriptionClaims("monthly", 30*day)
	c.restoreSubscription(claims).expectStatus(http.StatusOK)
	return claims
}

func (c client) newClaims(productID string) object {
	return object{
		"transactionId": uuid.NewString(),
		"productId":     productID,
		"accountId":     c.userID,
		"purchasedAt":   c.server.getTime().UnixMilli(),
	}
}

func (c client) newPackClaims() object {
	return c.newClaims("mcp_pack_1000")
}

func (c client) newSubscriptionClaims(productID string, duration time.Duration) object {
	claims := c.newClaims(productID)
	claims["expiresAt"] = c.server.getTime().Add(duration).UnixMilli()
	return claims
}

func (c client) restoreSubscription(claims object) response {
	c.t.Helper()
	return c.postReceipt("/entitlement/restore", claims)
}

func (c client) verifyPack(claims object) response {
	c.t.Helper()
	return c.postReceipt("/mcp/packs/verify", claims)
}

func (c client) postReceipt(path string, claims object) response {
	c.t.Helper()
	receipt, err := c.server.SignReceipt(claims)
	if err != nil {
		c.t.Errorf("sign receipt: %v", err)
	}
	return c.post(path, object{"receipt": receipt})
}

func (c client) getEntitlement() billing.Entitlement {
	c.t.Helper()
	return decodeBody[billing.Entitlement](c.get("/entitlement"))
}
