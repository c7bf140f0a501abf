package events

import (
	"context"
	"errors"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"pilcrow/api/internal/apperror"
)

var (
	// ErrSessionEnded ends a stream whose session was signed out, expired or deleted.
	ErrSessionEnded = errors.New("session ended")
	// ErrNotListening refuses or ends a stream while this replica could miss events.
	ErrNotListening = apperror.New(apperror.ServiceUnavailable, "event listener is disconnected").
			WithRetryAfter(time.Second)
)

// Hub routes events to the streams that are open on this replica.
type Hub struct {
	mutex           sync.Mutex
	isListening     bool
	streamsByUserID map[uuid.UUID][]*Stream
	openStreams     sync.WaitGroup
}

// Stream delivers one session's events. Unread events of one type coalesce, so a slow reader never blocks the hub.
type Stream struct {
	hub                *Hub
	userID             uuid.UUID
	sessionID          uuid.UUID
	syncChanges        chan Type
	entitlementChanges chan Type
	endReason          chan error
}

// NewHub returns a Hub that refuses streams until a Listener feeds it.
func NewHub() *Hub {
	return &Hub{streamsByUserID: map[uuid.UUID][]*Stream{}}
}

// OpenStream returns a stream of every later event for the session. The caller must close it.
func (h *Hub) OpenStream(userID, sessionID uuid.UUID) (*Stream, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening {
		return nil, ErrNotListening
	}
	stream := &Stream{
		hub:                h,
		userID:             userID,
		sessionID:          sessionID,
		syncChanges:        make(chan Type, 1),
		entitlementChanges: make(chan Type, 1),
		endReason:          make(chan error, 1),
	}
	h.streamsByUserID[userID] = append(h.streamsByUserID[userID], stream)
	h.openStreams.Add(1)
	return stream, nil
}

// WaitForStreams blocks until every stream is closed. Call it after the Listener has stopped.
func (h *Hub) WaitForStreams() {
	h.openStreams.Wait()
}

func (h *Hub) dispatchEvent(event Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, stream := range h.streamsByUserID[event.UserID] {
		isOrigin := stream.sessionID == event.SessionID
		switch {
		case event.Type == SyncChanged && !isOrigin:
			sendUnlessFull(stream.syncChanges, event.Type)
		case event.Type == EntitlementChanged && !isOrigin:
			sendUnlessFull(stream.entitlementChanges, event.Type)
		case event.Type == SessionEnded && isOrigin, event.Type == AccountDeleted:
			sendUnlessFull(stream.endReason, ErrSessionEnded)
		}
	}
}

func (h *Hub) acceptStreams() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = true
}

// endStreams makes every client reconnect, which checks its session again and makes it pull what it missed.
func (h *Hub) endStreams() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = false
	for _, streams := range h.streamsByUserID {
		for _, stream := range streams {
			sendUnlessFull[error](stream.endReason, ErrNotListening)
		}
	}
}

func sendUnlessFull[T any](channel chan<- T, value T) {
	select {
	case channel <- value:
	default:
	}
}

// WaitForEvent returns SyncChanged or EntitlementChanged. Its error is ErrSessionEnded, ErrNotListening or that of ctx.
func (s *Stream) WaitForEvent(ctx context.Context) (Type, error) {
	select {
	case eventType := <-s.syncChanges:
		return eventType, nil
	case eventType := <-s.entitlementChanges:
		return eventType, nil
	case err := <-s.endReason:
		return "", err
	case <-ctx.Done():
		return "", ctx.Err()
	}
}

// Close removes the stream from its hub. Call it once.
func (s *Stream) Close() {
	h := s.hub
	h.mutex.Lock()
	defer h.mutex.Unlock()
	remaining := slices.DeleteFunc(h.streamsByUserID[s.userID], func(other *Stream) bool { return other == s })
	if len(remaining) == 0 {
		delete(h.streamsByUserID, s.userID)
	} else {
		h.streamsByUserID[s.userID] = remaining
	}
	h.openStreams.Done()
}
