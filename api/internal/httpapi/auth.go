package httpapi

import (
	"net/http"

	"pilcrow/api/internal/auth"
)

func (a *API) sendSignInCode(w http.ResponseWriter, r *http.Request) error {
	var request struct {
		Email    string `json:"email"`
		Language string `json:"language"`
	}
	if err := readJSON(w, r, maxBodyBytes, &request); err != nil {
		return err
	}
	clientIP, err := getClientIP(r, a.TrustedProxies)
	if err != nil {
		return err
	}
	languages := []string{request.Language, r.Header.Get("Accept-Language")}
	if err := a.Auth.SendCode(r.Context(), request.Email, clientIP, languages); err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, map[string]int{
		"expiresInSeconds":   int(auth.CodeLifetime.Seconds()),
		"resendAfterSeconds": int(auth.ResendDelay.Seconds()),
	})
}

func (a *API) verifySignInCode(w http.ResponseWriter, r *http.Request) error {
	var request struct {
		Email string `json:"email"`
		Code  string `json:"code"`
	}
	if err := readJSON(w, r, maxBodyBytes, &request); err != nil {
		return err
	}
	credentials, err := a.Auth.VerifyCode(r.Context(), request.Email, request.Code)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, credentials)
}

func (a *API) signOut(w http.ResponseWriter, r *http.Request, session auth.Session) error {
	if err := a.Auth.SignOut(r.Context(), session); err != nil {
		return err
	}
	w.WriteHeader(http.StatusNoContent)
	return nil
}

func (a *API) deleteAccount(w http.ResponseWriter, r *http.Request, session auth.Session) error {
	if err := a.Auth.DeleteAccount(r.Context(), session); err != nil {
		return err
	}
	w.WriteHeader(http.StatusNoContent)
	return nil
}
