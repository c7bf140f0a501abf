package httpapi

import (
	"context"
	"net/http"

	"pilcrow/api/internal/auth"
	"pilcrow/api/internal/billing"
)

func (a *API) getEntitlement(w http.ResponseWriter, r *http.Request, session auth.Session) error {
	entitlement, err := a.Billing.GetEntitlement(r.Context(), session)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, entitlement)
}

func newReceiptHandler(
	applyReceipt func(ctx context.Context, session auth.Session, receipt string) (billing.Entitlement, error),
) sessionHandlerFunc {
	return func(w http.ResponseWriter, r *http.Request, session auth.Session) error {
		var request struct {
			Receipt string `json:"receipt"`
		}
		if err := readJSON(w, r, maxBodyBytes, &request); err != nil {
			return err
		}
		entitlement, err := applyReceipt(r.Context(), session, request.Receipt)
		if err != nil {
			return err
		}
		return writeJSON(w, http.StatusOK, entitlement)
	}
}
