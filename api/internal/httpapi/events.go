package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"pilcrow/api/internal/apperror"
	"pilcrow/api/internal/auth"
	"pilcrow/api/internal/events"
)

const (
	pingInterval       = 30 * time.Second
	socketWriteTimeout = 10 * time.Second

	statusSessionEnded websocket.StatusCode = 4401
)

func (a *API) streamEvents(w http.ResponseWriter, r *http.Request, session auth.Session) error {
	stream, err := a.Hub.OpenStream(session.UserID, session.ID)
	if err != nil {
		return err
	}
	defer stream.Close()
	// A sign-out between the first check and OpenStream was published before this stream could receive it.
	if _, err := a.authenticateRequest(r); err != nil {
		return err
	}
	// The skipped Origin check protects cookies. A browser never attaches a bearer token by itself.
	conn, err := websocket.Accept(handshakeWriter{w}, r, &websocket.AcceptOptions{InsecureSkipVerify: true})
	if err != nil {
		return apperror.New(apperror.InvalidRequest, "request is not a valid WebSocket handshake")
	}

	// The socket outlives RequestTimeout. CloseRead ends ctx when the client leaves.
	ctx := conn.CloseRead(context.WithoutCancel(r.Context()))
	closeStatus := websocket.StatusTryAgainLater
	if err := forwardEvents(ctx, stream, conn); errors.Is(err, events.ErrSessionEnded) {
		closeStatus = statusSessionEnded
	}
	_ = conn.Close(closeStatus, "") // A failure means that the client has disconnected.
	return nil
}

// forwardEvents returns the error that ended the stream or the socket.
func forwardEvents(ctx context.Context, stream *events.Stream, conn *websocket.Conn) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	go func() {
		defer cancel()
		pingUntilFailure(ctx, conn)
	}()

	if err := writeEvent(ctx, conn, "ready"); err != nil {
		return err
	}
	for {
		eventType, err := stream.WaitForEvent(ctx)
		if err != nil {
			return err
		}
		if err := writeEvent(ctx, conn, eventType); err != nil {
			return err
		}
	}
}

func writeEvent(ctx context.Context, conn *websocket.Conn, eventType events.Type) error {
	ctx, cancel := context.WithTimeout(ctx, socketWriteTimeout)
	defer cancel()
	return wsjson.Write(ctx, conn, map[string]events.Type{"type": eventType})
}

// pingUntilFailure keeps proxies from closing an idle socket, and returns when the client stops answering.
func pingUntilFailure(ctx context.Context, conn *websocket.Conn) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(pingInterval):
		}
		pingCtx, cancel := context.WithTimeout(ctx, socketWriteTimeout)
		err := conn.Ping(pingCtx)
		cancel()
		if err != nil {
			return
		}
	}
}

// handshakeWriter discards the plain-text response of a failed websocket.Accept, so that a JSON error can follow.
type handshakeWriter struct {
	http.ResponseWriter
}

func (h handshakeWriter) WriteHeader(status int) {
	if status == http.StatusSwitchingProtocols {
		h.ResponseWriter.WriteHeader(status)
	}
}

func (h handshakeWriter) Write(body []byte) (int, error) {
	return len(body), nil
}

func (h handshakeWriter) Unwrap() http.ResponseWriter {
	return h.ResponseWriter
}
