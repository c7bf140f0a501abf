package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"sync"

	"pilcrow/api/internal/apperror"
)

const (
	maxBodyBytes     = 64 << 10
	maxPushBodyBytes = 8 << 20
)

// responseBuffers spares each sync page an allocation of its whole size.
var responseBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}

func readJSON(w http.ResponseWriter, r *http.Request, maxBytes int64, target any) error {
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBytes))
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.RequestTooLarge, "body exceeds %d bytes", maxBytes)
	}
	if err != nil {
		return apperror.New(apperror.InvalidRequest, "body is incomplete")
	}
	err = json.Unmarshal(body, target)
	if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeErr.Field != "" {
		return apperror.New(apperror.InvalidRequest, "%s must not be a JSON %s", typeErr.Field, typeErr.Value)
	}
	if err != nil {
		return apperror.New(apperror.InvalidRequest, "body must be one JSON object")
	}
	return nil
}

// writeJSON returns an error only if nothing was written.
func writeJSON(w http.ResponseWriter, status int, value any) error {
	body := responseBuffers.Get().(*bytes.Buffer)
	defer responseBuffers.Put(body)
	body.Reset()
	if err := json.NewEncoder(body).Encode(value); err != nil {
		return fmt.Errorf("encode response of type=%T: %w", value, err)
	}
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Length", strconv.Itoa(body.Len()))
	w.Header().Set("Cache-Control", "no-store")
	w.WriteHeader(status)
	_, _ = body.WriteTo(w) // A failure means that the client has disconnected.
	return nil
}
