package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"pilcrow/api/internal/auth"
)

// RequestTimeout bounds a request from its headers to its response.
const RequestTimeout = 30 * time.Second

type sessionHandlerFunc func(http.ResponseWriter, *http.Request, auth.Session) error

// wrapHandler adds what every route shares: the timeout, panic recovery, the error response and the log record.
func (a *API) wrapHandler(handler handlerFunc) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startedAt := time.Now()
		ctx, cancel := context.WithTimeout(r.Context(), RequestTimeout)
		defer cancel()

		recorder := &statusRecorder{ResponseWriter: w}
		err := callWithRecovery(handler, recorder, r.WithContext(ctx))
		if err != nil {
			err = errors.Join(err, writeError(recorder, err))
		}
		a.logRequest(r, recorder.status, time.Since(startedAt), err)
	})
}

func callWithRecovery(handler handlerFunc, w http.ResponseWriter, r *http.Request) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	return handler(w, r)
}

// logRequest records nothing that the client chose. That is why it logs the route's pattern and not the URL, and
// omits the error of a 4xx response, which can quote the request.
func (a *API) logRequest(r *http.Request, status int, duration time.Duration, err error) {
	level := slog.LevelInfo
	attrs := []slog.Attr{
		slog.String("route", r.Pattern),
		slog.Int("status", status),
		slog.Int64("duration_us", duration.Microseconds()),
	}
	if status >= http.StatusInternalServerError {
		attrs = append(attrs, slog.Any("error", err))
		// A client that disconnects is no fault of the server.
		if !errors.Is(err, context.Canceled) {
			level = slog.LevelError
		}
	}
	a.Logger.LogAttrs(r.Context(), level, "request", attrs...)
}

func (a *API) requireSession(handler sessionHandlerFunc) handlerFunc {
	return func(w http.ResponseWriter, r *http.Request) error {
		session, err := a.authenticateRequest(r)
		if err != nil {
			return err
		}
		return handler(w, r, session)
	}
}

func (a *API) authenticateRequest(r *http.Request) (auth.Session, error) {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return auth.Session{}, auth.ErrUnauthorized
	}
	return a.Auth.AuthenticateToken(r.Context(), token)
}

type statusRecorder struct {
	http.ResponseWriter
	status int
}

func (s *statusRecorder) WriteHeader(status int) {
	s.status = status
	s.ResponseWriter.WriteHeader(status)
}

// Unwrap lets the WebSocket library reach the http.Hijacker.
func (s *statusRecorder) Unwrap() http.ResponseWriter {
	return s.ResponseWriter
}
