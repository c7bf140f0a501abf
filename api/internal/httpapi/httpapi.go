// Package httpapi serves the HTTP contract in openapi.yaml. Handlers decode a request, call one service and respond.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"pilcrow/api/internal/apperror"
	"pilcrow/api/internal/auth"
	"pilcrow/api/internal/billing"
	"pilcrow/api/internal/datasync"
	"pilcrow/api/internal/events"
	"pilcrow/api/internal/quota"
)

const healthTimeout = 2 * time.Second

// API holds the dependencies of the handlers.
type API struct {
	Auth           *auth.Service
	Quota          *quota.Service
	Billing        *billing.Service
	Sync           *datasync.Service
	Hub            *events.Hub
	Pool           *pgxpool.Pool
	Logger         *slog.Logger
	TrustedProxies []netip.Prefix
}

// handlerFunc either writes a response or returns an error, never both.
type handlerFunc func(http.ResponseWriter, *http.Request) error

// NewHandler returns the handler of every route.
func (a *API) NewHandler() http.Handler {
	routes := []struct {
		method, path string
		handler      handlerFunc
	}{
		{http.MethodGet, "/healthz", a.getHealth},
		{http.MethodPost, "/auth/code", a.sendSignInCode},
		{http.MethodPost, "/auth/verify", a.verifySignInCode},
		{http.MethodPost, "/auth/signout", a.requireSession(a.signOut)},
		{http.MethodDelete, "/account", a.requireSession(a.deleteAccount)},
		{http.MethodGet, "/quota", a.requireSession(a.getQuota)},
		{http.MethodPost, "/quota/consume", a.requireSession(a.consumeMediaView)},
		{http.MethodGet, "/entitlement", a.requireSession(a.getEntitlement)},
		{http.MethodPost, "/entitlement/restore", a.requireSession(newReceiptHandler(a.Billing.RestoreSubscription))},
		{http.MethodPost, "/mcp/packs/verify", a.requireSession(newReceiptHandler(a.Billing.CreditPack))},
		{http.MethodGet, "/sync", a.requireSession(a.pullChanges)},
		{http.MethodPost, "/sync", a.requireSession(a.pushChanges)},
		{http.MethodGet, "/events", a.requireSession(a.streamEvents)},
	}

	mux := http.NewServeMux()
	methodsByPath := map[string][]string{}
	for _, route := range routes {
		mux.Handle(route.method+" "+route.path, a.wrapHandler(route.handler))
		methodsByPath[route.path] = append(methodsByPath[route.path], route.method)
	}
	// ServeMux's own 404 and 405 responses are plain text, and the contract has one error shape.
	for path, methods := range methodsByPath {
		mux.Handle(path, a.wrapHandler(func(w http.ResponseWriter, _ *http.Request) error {
			w.Header().Set("Allow", strings.Join(methods, ", "))
			return apperror.New(apperror.MethodNotAllowed, "method must be one of %q", methods)
		}))
	}
	mux.Handle("/", a.wrapHandler(func(http.ResponseWriter, *http.Request) error {
		return apperror.New(apperror.NotFound, "path matches no route")
	}))
	return mux
}

func (a *API) getHealth(w http.ResponseWriter, r *http.Request) error {
	ctx, cancel := context.WithTimeout(r.Context(), healthTimeout)
	defer cancel()
	if err := a.Pool.Ping(ctx); err != nil {
		return fmt.Errorf("%w: %w", errServiceUnavailable, err)
	}
	return writeJSON(w, http.StatusOK, map[string]string{"status": "ok"})
}
