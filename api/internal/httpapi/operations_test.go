package httpapi_test

import (
	"net/http"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/coder/websocket"
)

func (f *fixture) startDatabaseOutage() {
	f.t.Helper()
	requireNoError(f.t, f.Database.AllowConnections(f.t.Context(), false))
	requireNoError(f.t, f.Database.TerminateConnections(f.t.Context()))
}

func TestHealthFailsDuringDatabaseOutage(t *testing.T) {
	server := startServer(t)

	server.startDatabaseOutage()

	server.newClient().get("/healthz").expectError(http.StatusServiceUnavailable, "service_unavailable")
}

func TestDatabaseOutageDoesNotSignUserOut(t *testing.T) {
	server := startServer(t)
	device := server.signIn(readerEmail)

	server.startDatabaseOutage()

	device.get("/quota").expectError(http.StatusServiceUnavailable, "service_unavailable")
}

func TestRequestsRecoverFromDroppedConnections(t *testing.T) {
	server := startServer(t)
	device := server.signIn(readerEmail)
	countParallelStatuses(10, func(int) response { return device.consumeView() })

	requireNoError(t, server.Database.TerminateConnections(t.Context()))

	waitUntil(t, "the server reconnects", func() bool { return strings.Contains(server.log.String(), "reconnected") })
	statusCounts := countParallelStatuses(25, func(int) response { return device.consumeView() })
	assertEqual(t, statusCounts, map[int]int{http.StatusOK: 20, http.StatusPaymentRequired: 5})
}

func TestDroppedConnectionsCloseSocketsThatCouldMissEvents(t *testing.T) {
	server := startServer(t)
	deviceSocket := server.signIn(readerEmail).openSocket()

	requireNoError(t, server.Database.TerminateConnections(t.Context()))

	deviceSocket.expectClose(websocket.StatusTryAgainLater)
}

func TestEventsRecoverFromDatabaseOutage(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.signIn(readerEmail), server.signIn(readerEmail)
	server.startDatabaseOutage()
	waitUntil(t, "a reconnect fails", func() bool { return strings.Contains(server.log.String(), "failed to reconnect") })

	requireNoError(t, server.Database.AllowConnections(t.Context(), true))

	tabletSocket := tablet.openSocket()
	phone.subscribe()
	tabletSocket.expectEvent("entitlement")
}

func TestShutdownFinishesRequestInProgress(t *testing.T) {
	server := startServer(t)
	device := server.signIn(readerEmail)
	blockingTx, err := server.connectDatabase().Begin(t.Context())
	requireNoError(t, err)
	_, err = blockingTx.Exec(t.Context(), `LOCK TABLE media_quotas`)
	requireNoError(t, err)
	var result response
	var pending sync.WaitGroup
	pending.Go(func() { result = device.consumeView() })
	waitUntil(t, "the request waits for the lock", func() (isWaiting bool) {
		requireNoError(t, blockingTx.QueryRow(t.Context(),
			`SELECT EXISTS (SELECT FROM pg_locks WHERE relation = 'media_quotas'::regclass AND NOT granted)`).Scan(&isWaiting))
		return isWaiting
	})

	pending.Go(server.shutDown)
	waitUntil(t, "shutdown begins", func() bool { return strings.Contains(server.log.String(), "shutting down") })
	requireNoError(t, blockingTx.Rollback(t.Context()))
	pending.Wait()

	result.expectStatus(http.StatusOK)
}

func TestShutdownAsksSocketsToReconnect(t *testing.T) {
	server := startServer(t)
	deviceSocket := server.signIn(readerEmail).openSocket()

	go server.shutDown()

	deviceSocket.expectClose(websocket.StatusTryAgainLater)
}

func TestCleanupDeletesOnlyExpiredRows(t *testing.T) {
	server := startServer(t)
	server.signIn(readerEmail).receiveCode(readerEmail)
	server.advanceClock(365 * day)
	server.signIn(otherEmail).receiveCode(otherEmail)
	conn := server.connectDatabase()

	// A replica runs the cleanup when it starts, and deletes sessions last.
	server.startReplica()
	waitUntil(t, "the cleanup ends", func() bool { return countRows(t, conn)["sessions"] < 2 })

	assertEqual(t, countRows(t, conn), map[string]int{"users": 2, "sessions": 1, "sign_in_codes": 1, "rate_limit_events": 4})
}

func TestLogRecordsRouteAndStatus(t *testing.T) {
	server := startServer(t)

	server.newClient().get("/sync?since=5")
	server.shutDown()

	if log := server.log.String(); !strings.Contains(log, `"msg":"request","route":"GET /sync","status":401`) {
		t.Errorf("log has no record of the request:\n%s", log)
	}
}

func TestLogContainsNoCodeTokenAddressOrURL(t *testing.T) {
	server := startServer(t)
	device := server.createPopulatedAccount(readerEmail)
	code := server.Inbox.GetLatestMail(readerEmail).Code
	device.verifyCode(readerEmail, code)
	device.get("/visited.example?email=" + readerEmail)
	device.post("/sync", rawBody(`https://visited.example/`))
	server.Inbox.IsRejecting.Store(true)
	device.requestCode(readerEmail).expectError(http.StatusBadGateway, "mail_failed")
	server.shutDown()

	// Times and durations are removed, because their digits can equal the code by chance.
	log := regexp.MustCompile(`"time":"[^"]*"|"duration_us":\d+`).ReplaceAllString(server.log.String(), "")
	for _, secret := range []string{code, device.token, readerEmail, "visited.example", "bookmarked.example"} {
		if strings.Contains(log, secret) {
			t.Errorf("log contains %q:\n%s", secret, log)
		}
	}
}
