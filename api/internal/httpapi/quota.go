package httpapi

import (
	"net/http"
	"regexp"

	"pilcrow/api/internal/apperror"
	"pilcrow/api/internal/auth"
)

// The header is optional, so the empty string matches.
var idempotencyKeyPattern = regexp.MustCompile(`^[!-~]{0,128}$`)

func (a *API) getQuota(w http.ResponseWriter, r *http.Request, session auth.Session) error {
	quota, err := a.Quota.GetQuota(r.Context(), session)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, quota)
}

func (a *API) consumeMediaView(w http.ResponseWriter, r *http.Request, session auth.Session) error {
	idempotencyKey := r.Header.Get("Idempotency-Key")
	if !idempotencyKeyPattern.MatchString(idempotencyKey) {
		return apperror.New(apperror.InvalidRequest, "Idempotency-Key must be 1 to 128 visible ASCII characters")
	}
	quota, err := a.Quota.ConsumeMediaView(r.Context(), session, idempotencyKey)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, quota)
}
