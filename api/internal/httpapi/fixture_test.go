package httpapi_test

import (
	"bytes"
	"context"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"

	"pilcrow/api/internal/config"
	"pilcrow/api/internal/server"
	"pilcrow/api/internal/testenv"
)

const (
	day         = 24 * time.Hour
	waitTimeout = 20 * time.Second
	// startTimeMs is the fake clock's value when a test begins.
	startTimeMs int64 = 1_800_000_000_000
)

// fixtureSemaphore keeps the tests within PostgreSQL's default max_connections, whatever the CPU count.
var fixtureSemaphore = make(chan struct{}, 4)

// fixture is one test's database, SMTP server, fake clock and log, which its replicas share.
type fixture struct {
	*testenv.Environment
	t     *testing.T
	nowMs atomic.Int64
	log   logBuffer
}

// replica is a running server.
type replica struct {
	*fixture
	address    string
	httpClient *http.Client
	// shutDown returns once the server has stopped.
	shutDown func()
}

// newFixture also marks t as parallel, since fixtures share nothing.
func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	fixtureSemaphore <- struct{}{}
	t.Cleanup(func() { <-fixtureSemaphore })

	environment, err := testenv.NewEnvironment(t.Context())
	requireNoError(t, err)
	t.Cleanup(func() { requireNoError(t, environment.Close()) })
	f := &fixture{Environment: environment, t: t}
	f.nowMs.Store(startTimeMs)
	return f
}

// startServer starts a single replica on which an address can sign in repeatedly.
func startServer(t *testing.T) *replica {
	t.Helper()
	f := newFixture(t)
	f.RaiseSendLimits()
	return f.startReplica()
}

func (f *fixture) startReplica() *replica {
	f.t.Helper()
	cfg := f.loadConfig()
	listener, err := net.Listen("tcp", cfg.HTTPAddress)
	requireNoError(f.t, err)

	ctx, cancel := context.WithCancel(context.Background())
	var running sync.WaitGroup
	running.Go(func() {
		defer listener.Close()
		if err := server.Run(ctx, cfg, listener, slog.New(slog.NewJSONHandler(&f.log, nil)), f.getTime); err != nil {
			f.t.Errorf("run server: %v", err)
		}
	})
	httpClient := &http.Client{Transport: &http.Transport{}, Timeout: waitTimeout}
	r := &replica{fixture: f, address: listener.Addr().String(), httpClient: httpClient, shutDown: func() {
		httpClient.CloseIdleConnections()
		cancel()
		running.Wait()
	}}
	f.t.Cleanup(r.shutDown)
	r.newClient().get("/healthz").expectStatus(http.StatusOK)
	return r
}

func (f *fixture) loadConfig() config.Config {
	f.t.Helper()
	cfg, err := config.Load(func(name string) string { return f.Variables[name] })
	requireNoError(f.t, err)
	// The default depends on the CPU count, and races between transactions need several connections.
	cfg.Database.MaxConns = 4
	return cfg
}

func (f *fixture) getTime() time.Time {
	return time.UnixMilli(f.nowMs.Load())
}

func (f *fixture) advanceClock(duration time.Duration) {
	f.nowMs.Add(duration.Milliseconds())
}

// connectDatabase is for the few tests whose subject is what the database holds.
func (f *fixture) connectDatabase() *pgx.Conn {
	f.t.Helper()
	conn, err := pgx.ConnectConfig(f.t.Context(), f.loadConfig().Database.ConnConfig)
	requireNoError(f.t, err)
	f.t.Cleanup(func() { requireNoError(f.t, conn.Close(context.Background())) })
	return conn
}

// countRows returns the row count of every table that has rows, including tables that are added later.
func countRows(t *testing.T, conn *pgx.Conn) map[string]int {
	t.Helper()
	rows, err := conn.Query(t.Context(),
		`SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`)
	requireNoError(t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	requireNoError(t, err)

	rowCountByTable := map[string]int{}
	for _, table := range tables {
		var rowCount int
		requireNoError(t, conn.QueryRow(t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
		if rowCount > 0 {
			rowCountByTable[table] = rowCount
		}
	}
	return rowCountByTable
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (l *logBuffer) Write(data []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.Write(data)
}

func (l *logBuffer) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.String()
}
