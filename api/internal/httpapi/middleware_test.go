package httpapi

import (
	"errors"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
)

func TestUnexpectedFailureRevealsNoDetail(t *testing.T) {
	api := &API{Logger: slog.New(slog.DiscardHandler)}

	for name, handler := range map[string]handlerFunc{
		"error": func(http.ResponseWriter, *http.Request) error { return errors.New("detail") },
		"panic": func(http.ResponseWriter, *http.Request) error { panic("detail") },
	} {
		t.Run(name, func(t *testing.T) {
			recorder := httptest.NewRecorder()

			api.wrapHandler(handler).ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/", nil))

			const expected = `{"code":"internal_error","message":"unexpected server error"}` + "\n"
			if recorder.Code != http.StatusInternalServerError || recorder.Body.String() != expected {
				t.Errorf("status=%d body=%s, expected 500 and %s", recorder.Code, recorder.Body, expected)
			}
		})
	}
}
