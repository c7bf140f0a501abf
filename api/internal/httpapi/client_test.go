package httpapi_test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"pilcrow/api/internal/auth"
)

const (
	readerEmail = "reader@example.com"
	otherEmail  = "other@example.com"
)

type object = map[string]any

// rawBody is sent as it is, without JSON encoding.
type rawBody string

// client is one device. It validates every response against openapi.yaml.
type client struct {
	t      *testing.T
	server *replica
	header http.Header
	userID uuid.UUID
	token  string
}

type response struct {
	t      *testing.T
	status int
	header http.Header
	body   []byte
}

func (r *replica) newClient() client {
	return client{t: r.t, server: r, header: http.Header{}}
}

func (r *replica) signIn(email string) client {
	r.t.Helper()
	c := r.newClient()
	credentials := decodeBody[auth.Credentials](c.verifyCode(email, c.receiveCode(email)))
	c.userID, c.token = credentials.UserID, credentials.SessionToken
	return c.withHeader("Authorization", "Bearer "+c.token)
}

func (c client) withHeader(name, value string) client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

func (c client) withReplica(server *replica) client {
	c.server = server
	return c
}

func (c client) withSubtest(t *testing.T) client {
	c.t = t
	return c
}

func (c client) requestCode(email string) response {
	c.t.Helper()
	return c.post("/auth/code", object{"email": email})
}

func (c client) receiveCode(email string) string {
	c.t.Helper()
	c.requestCode(email).expectStatus(http.StatusOK)
	return c.server.Inbox.GetLatestMail(email).Code
}

func (c client) verifyCode(email, code string) response {
	c.t.Helper()
	return c.post("/auth/verify", object{"email": email, "code": code})
}

func (c client) get(path string) response {
	c.t.Helper()
	return c.sendRequest(http.MethodGet, path, nil)
}

func (c client) post(path string, body any) response {
	c.t.Helper()
	return c.sendRequest(http.MethodPost, path, body)
}

// sendRequest does not stop the test on a failure, so other goroutines can call it.
func (c client) sendRequest(method, path string, body any) response {
	c.t.Helper()
	result, err := c.tryRequest(method, path, body)
	if err != nil {
		c.t.Errorf("%s %s: %v", method, path, err)
	}
	result.t = c.t
	return result
}

func (c client) tryRequest(method, path string, body any) (response, error) {
	encodedBody, err := encodeBody(body)
	if err != nil {
		return response{}, err
	}
	request, err := http.NewRequest(method, "http://"+c.server.address+path, bytes.NewReader(encodedBody))
	if err != nil {
		return response{}, err
	}
	request.Header = c.header.Clone()
	httpResponse, err := c.server.httpClient.Do(request)
	if err != nil {
		return response{}, err
	}
	defer httpResponse.Body.Close()
	result := response{status: httpResponse.StatusCode, header: httpResponse.Header}
	if result.body, err = io.ReadAll(httpResponse.Body); err != nil {
		return response{}, err
	}
	return result, validateResponse(request, result)
}

func encodeBody(body any) ([]byte, error) {
	switch body := body.(type) {
	case nil:
		return nil, nil
	case rawBody:
		return []byte(body), nil
	default:
		return json.Marshal(body)
	}
}

func (r response) expectStatus(expected int) {
	r.t.Helper()
	if r.status != expected {
		r.t.Fatalf("status=%d, expected %d: %s", r.status, expected, r.body)
	}
}

func (r response) expectBody(expected string) {
	r.t.Helper()
	assertEqual(r.t, string(bytes.TrimSpace(r.body)), expected)
}

func (r response) expectError(expectedStatus int, expectedCode string) {
	r.t.Helper()
	r.expectStatus(expectedStatus)
	var body struct{ Code string }
	requireNoError(r.t, json.Unmarshal(r.body, &body))
	assertEqual(r.t, body.Code, expectedCode)
}

// decodeBody requires status 200.
func decodeBody[T any](r response) (body T) {
	r.t.Helper()
	r.expectStatus(http.StatusOK)
	requireNoError(r.t, json.Unmarshal(r.body, &body))
	return body
}
