package events

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	idleTimeout       = 30 * time.Second
	commandTimeout    = 5 * time.Second
	minReconnectDelay = 50 * time.Millisecond
	maxReconnectDelay = 5 * time.Second
)

// Listener feeds a Hub from a database connection of its own.
type Listener struct {
	pool   *pgxpool.Pool
	hub    *Hub
	logger *slog.Logger
	conn   *pgx.Conn
}

// NewListener connects to the database of pool. The caller must call Run, which closes the connection.
func NewListener(ctx context.Context, pool *pgxpool.Pool, hub *Hub, logger *slog.Logger) (*Listener, error) {
	listener := &Listener{pool: pool, hub: hub, logger: logger}
	if err := listener.openConnection(ctx); err != nil {
		return nil, err
	}
	return listener, nil
}

// Run dispatches events until ctx ends, reconnecting whenever the connection is lost.
func (l *Listener) Run(ctx context.Context) {
	defer l.closeConnection()
	for ctx.Err() == nil {
		if err := l.receiveEvent(ctx); err != nil && ctx.Err() == nil {
			l.logger.Warn("event listener lost its connection", "error", err)
			// The pooled connections have most likely been dropped too, and each would fail one request.
			l.pool.Reset()
			l.closeConnection()
			l.reopenConnection(ctx)
		}
	}
}

func (l *Listener) receiveEvent(ctx context.Context) error {
	idleCtx, cancel := context.WithTimeout(ctx, idleTimeout)
	defer cancel()
	notification, err := l.conn.WaitForNotification(idleCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		// Only a round trip tells an idle connection from one that the network dropped silently.
		pingCtx, cancel := context.WithTimeout(ctx, commandTimeout)
		defer cancel()
		return l.conn.Ping(pingCtx)
	}
	if err != nil {
		return err
	}
	var event Event
	if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
		return fmt.Errorf("decode event: %w", err)
	}
	l.hub.dispatchEvent(event)
	return nil
}

func (l *Listener) openConnection(ctx context.Context) error {
	conn, err := pgx.ConnectConfig(ctx, l.pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect event listener: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, commandTimeout)
	defer cancel()
	if _, err := conn.Exec(ctx, "LISTEN "+channelName); err != nil {
		return errors.Join(fmt.Errorf("listen on channel=%s: %w", channelName, err), conn.Close(ctx))
	}
	l.conn = conn
	l.hub.acceptStreams()
	return nil
}

// reopenConnection retries with exponential backoff until it succeeds or ctx ends.
func (l *Listener) reopenConnection(ctx context.Context) {
	for delay := minReconnectDelay; ; delay = min(2*delay, maxReconnectDelay) {
		select {
		case <-ctx.Done():
			return
		case <-time.After(delay):
		}
		err := l.openConnection(ctx)
		if err == nil {
			l.logger.Info("event listener reconnected")
			return
		}
		l.logger.Warn("event listener failed to reconnect", "error", err)
	}
}

func (l *Listener) closeConnection() {
	l.hub.endStreams()
	ctx, cancel := context.WithTimeout(context.Background(), commandTimeout)
	defer cancel()
	_ = l.conn.Close(ctx) // The socket is released even when the connection is already broken.
}
