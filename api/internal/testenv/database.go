// Package testenv provides what tests and the benchmark run a server against: a database of their own, an SMTP server
// and a receipt signer. The server itself does not import it.
package testenv

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

const defaultDatabaseURL = "postgres://localhost:5432/pilcrow_dev?sslmode=disable"

// Database is a temporary database on the server that DATABASE_URL names.
type Database struct {
	serverURL url.URL
	name      string
}

// GetServerURL returns DATABASE_URL, or its development default.
func GetServerURL() (*url.URL, error) {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		return nil, errors.New("DATABASE_URL must be a valid postgres:// URL")
	}
	return serverURL, nil
}

// createDatabase creates an empty database with a random name.
func createDatabase(ctx context.Context) (Database, error) {
	serverURL, err := GetServerURL()
	if err != nil {
		return Database{}, err
	}
	database := Database{serverURL: *serverURL, name: "pilcrow_test_" + strings.ToLower(rand.Text())}
	return database, database.execMaintenance(ctx, "CREATE DATABASE "+database.name)
}

// URL returns the connection URL.
func (d Database) URL() string {
	return d.buildURL(d.name)
}

func (d Database) drop(ctx context.Context) error {
	return d.execMaintenance(ctx, "DROP DATABASE "+d.name)
}

// TerminateConnections ends every connection to this database, and to no other.
func (d Database) TerminateConnections(ctx context.Context) error {
	return d.execMaintenance(ctx, `
		SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND backend_type = 'client backend'`,
		d.name)
}

// AllowConnections sets whether the database accepts new connections.
func (d Database) AllowConnections(ctx context.Context, isAllowed bool) error {
	return d.execMaintenance(ctx, fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", d.name, isAllowed))
}

// execMaintenance uses the postgres database, because the one in DATABASE_URL need not exist.
func (d Database) execMaintenance(ctx context.Context, sql string, args ...any) error {
	conn, err := pgx.Connect(ctx, d.buildURL("postgres"))
	if err != nil {
		return fmt.Errorf("reach the PostgreSQL server in DATABASE_URL: %w", err)
	}
	_, err = conn.Exec(ctx, sql, args...)
	return errors.Join(err, conn.Close(ctx))
}

func (d Database) buildURL(name string) string {
	d.serverURL.Path = "/" + name
	return d.serverURL.String()
}
