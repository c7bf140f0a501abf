package httpapi_test

import (
	"context"
	"encoding/json"
	"net/http"
	"testing"

	"github.com/coder/websocket"
)

type socket struct {
	t    *testing.T
	conn *websocket.Conn
}

// openSocket returns after the ready event. Like a device, it retries while the server refuses the connection.
func (c client) openSocket() socket {
	c.t.Helper()
	s := socket{t: c.t}
	waitUntil(c.t, "the WebSocket opens", func() bool {
		conn, _, err := websocket.Dial(c.t.Context(), "ws://"+c.server.address+"/events",
			&websocket.DialOptions{HTTPClient: c.server.httpClient, HTTPHeader: c.header})
		s.conn = conn
		return err == nil
	})
	c.t.Cleanup(func() { _ = s.conn.CloseNow() })
	s.expectEvent("ready")
	return s
}

func (s socket) readMessage() ([]byte, error) {
	ctx, cancel := context.WithTimeout(s.t.Context(), waitTimeout)
	defer cancel()
	_, message, err := s.conn.Read(ctx)
	return message, err
}

func (s socket) expectEvent(expectedType string) {
	s.t.Helper()
	message, err := s.readMessage()
	requireNoError(s.t, err)
	requireNoError(s.t, validateJSON("Event", message))
	var event struct{ Type string }
	requireNoError(s.t, json.Unmarshal(message, &event))
	assertEqual(s.t, event.Type, expectedType)
}

func (s socket) expectClose(expectedStatus websocket.StatusCode) {
	s.t.Helper()
	if message, err := s.readMessage(); websocket.CloseStatus(err) != expectedStatus {
		s.t.Errorf("message=%q error=%v, expected close status %d", message, err, expectedStatus)
	}
}

// expectNoEvent relies on events being dispatched in commit order: one from before the sign-out would precede the close.
func (s socket) expectNoEvent(owner client) {
	s.t.Helper()
	owner.signOut()
	s.expectClose(4401)
}

func TestReplicasNotifyEachOther(t *testing.T) {
	first := startServer(t)
	phone, tablet := first.signInSubscriber(readerEmail), first.startReplica().signIn(readerEmail)
	phoneSocket, tabletSocket := phone.openSocket(), tablet.openSocket()

	phone.pushBookmarks(newBookmark(1, rootID, 100))
	tabletSocket.expectEvent("sync")

	tablet.pushClear(2, 0, 100)
	phoneSocket.expectEvent("sync")
}

func TestPurchaseNotifiesOtherDevice(t *testing.T) {
	server := startServer(t)
	tabletSocket := server.signIn(readerEmail).openSocket()

	server.signIn(readerEmail).subscribe()

	tabletSocket.expectEvent("entitlement")
}

func TestDeviceIsNotNotifiedOfItsOwnChanges(t *testing.T) {
	device := startServer(t).signIn(readerEmail)
	deviceSocket := device.openSocket()

	device.subscribe()
	device.pushBookmarks(newBookmark(1, rootID, 100))

	deviceSocket.expectNoEvent(device)
}

func TestDeviceIsNotNotifiedOfAnotherUsersChanges(t *testing.T) {
	server := startServer(t)
	device := server.signIn(readerEmail)
	deviceSocket := device.openSocket()

	server.createPopulatedAccount(otherEmail).deleteAccount()

	server.signIn(readerEmail).pushClear(1, 0, 100)
	deviceSocket.expectEvent("sync")
	deviceSocket.expectNoEvent(device)
}

func TestPushThatChangesNothingNotifiesNobody(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.signInSubscriber(readerEmail), server.signIn(readerEmail)
	body := object{"bookmarks": []any{newBookmark(1, rootID, 100)}, "historyEntries": []any{newEntry(2, 100)}}
	phone.push(body)
	phoneSocket := phone.openSocket()

	tablet.push(body)

	phoneSocket.expectNoEvent(phone)
}

func TestSignOutClosesSocketOnAnotherReplica(t *testing.T) {
	server := startServer(t)
	device := server.signIn(readerEmail)
	deviceSocket := device.withReplica(server.startReplica()).openSocket()

	device.signOut()

	deviceSocket.expectClose(4401)
}

func TestSignOutKeepsSocketsOfOtherSessions(t *testing.T) {
	server := startServer(t)
	tabletSocket := server.signIn(readerEmail).openSocket()

	server.signIn(readerEmail).signOut()

	server.signIn(readerEmail).subscribe()
	tabletSocket.expectEvent("entitlement")
}

func TestDeleteAccountClosesSocketsOfOtherSessions(t *testing.T) {
	server := startServer(t)
	tabletSocket := server.signIn(readerEmail).openSocket()

	server.signIn(readerEmail).deleteAccount()

	tabletSocket.expectClose(4401)
}

func TestEventsRefusesPlainRequest(t *testing.T) {
	startServer(t).signIn(readerEmail).get("/events").expectError(http.StatusBadRequest, "invalid_request")
}
