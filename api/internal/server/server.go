// Package server assembles one replica of the API and runs it.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"pilcrow/api/internal/auth"
	"pilcrow/api/internal/billing"
	"pilcrow/api/internal/config"
	"pilcrow/api/internal/database"
	"pilcrow/api/internal/datasync"
	"pilcrow/api/internal/events"
	"pilcrow/api/internal/httpapi"
	"pilcrow/api/internal/mail"
	"pilcrow/api/internal/quota"
)

const (
	readHeaderTimeout = 5 * time.Second
	// writeTimeout leaves time to send the error of a request that timed out.
	writeTimeout    = httpapi.RequestTimeout + 15*time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 16 << 10
	cleanupInterval = 10 * time.Minute
)

// Run migrates the database and serves on listener. When ctx ends, it finishes the requests in progress, closes the
// WebSockets and returns nil.
func Run(ctx context.Context, cfg config.Config, listener net.Listener, logger *slog.Logger, now func() time.Time) error {
	pool, err := database.Open(ctx, cfg.Database)
	if err != nil {
		return fmt.Errorf("DATABASE_URL: %w", err)
	}
	defer pool.Close()
	api, err := newAPI(cfg, pool, logger, now)
	if err != nil {
		return err
	}
	eventListener, err := events.NewListener(ctx, pool, api.Hub, logger)
	if err != nil {
		return fmt.Errorf("DATABASE_URL: %w", err)
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		eventListener.Run(ctx)
		// http.Server.Shutdown does not wait for WebSockets.
		api.Hub.WaitForStreams()
		return nil
	})
	group.Go(func() error {
		runCleanup(ctx, api.Auth, logger)
		return nil
	})
	group.Go(func() error {
		return serveHTTP(ctx, listener, api.NewHandler(), logger)
	})
	return group.Wait()
}

func newAPI(cfg config.Config, pool *pgxpool.Pool, logger *slog.Logger, now func() time.Time) (*httpapi.API, error) {
	sender, err := mail.NewSender(cfg.SMTP, cfg.MailFrom)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL: %w", err)
	}
	var verifier billing.ReceiptVerifier
	if cfg.ReceiptPublicKey != nil {
		verifier = billing.JWSVerifier{PublicKey: cfg.ReceiptPublicKey}
	}
	return &httpapi.API{
		Auth:           auth.NewService(pool, sender, cfg.SessionSecret, cfg.RateLimits, now),
		Quota:          quota.NewService(pool, now),
		Billing:        billing.NewService(pool, verifier, now),
		Sync:           datasync.NewService(pool, now),
		Hub:            events.NewHub(),
		Pool:           pool,
		Logger:         logger,
		TrustedProxies: cfg.TrustedProxies,
	}, nil
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.RequestTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErr := make(chan error, 1)
	go func() { serveErr <- httpServer.Serve(listener) }()
	logger.Info("listening", "address", listener.Addr().String())

	select {
	case err := <-serveErr:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	logger.Info("shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := httpServer.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("finish requests in progress: %w", err), httpServer.Close())
	}
	return nil
}

// runCleanup deletes expired rows at start and then periodically. It is idempotent, so every replica runs it.
func runCleanup(ctx context.Context, authService *auth.Service, logger *slog.Logger) {
	for {
		if err := authService.DeleteExpiredRows(ctx); err != nil && ctx.Err() == nil {
			logger.Error("cleanup failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(cleanupInterval):
		}
	}
}
