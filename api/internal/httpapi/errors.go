package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"
	"time"

	"pilcrow/api/internal/apperror"
	"pilcrow/api/internal/auth"
	"pilcrow/api/internal/database"
)

var (
	errInternal           = apperror.New(apperror.Internal, "unexpected server error")
	errServiceUnavailable = apperror.New(apperror.ServiceUnavailable, "database is unavailable").WithRetryAfter(time.Second)
)

var statusByCode = map[apperror.Code]int{
	apperror.InvalidRequest:         http.StatusBadRequest,
	apperror.InvalidEmail:           http.StatusBadRequest,
	apperror.CodeIncorrect:          http.StatusBadRequest,
	apperror.CodeExpired:            http.StatusBadRequest,
	apperror.ReceiptInvalid:         http.StatusBadRequest,
	apperror.Unauthorized:           http.StatusUnauthorized,
	apperror.QuotaExceeded:          http.StatusPaymentRequired,
	apperror.SubscriptionRequired:   http.StatusForbidden,
	apperror.NotFound:               http.StatusNotFound,
	apperror.MethodNotAllowed:       http.StatusMethodNotAllowed,
	apperror.ReceiptAccountMismatch: http.StatusConflict,
	apperror.RequestTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.TooManyAttempts:        http.StatusTooManyRequests,
	apperror.RateLimited:            http.StatusTooManyRequests,
	apperror.Internal:               http.StatusInternalServerError,
	apperror.MailFailed:             http.StatusBadGateway,
	apperror.BillingUnavailable:     http.StatusServiceUnavailable,
	apperror.ServiceUnavailable:     http.StatusServiceUnavailable,
}

func writeError(w http.ResponseWriter, err error) error {
	appErr := classifyError(err)
	if appErr.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(appErr.RetryAfter.Seconds()))))
	}
	if appErr.Code == apperror.Unauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	return writeJSON(w, statusByCode[appErr.Code], appErr)
}

// classifyError returns what the client is told about err.
func classifyError(err error) *apperror.Error {
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		return appErr
	}
	switch {
	case database.IsForeignKeyViolation(err):
		// Every foreign key refers to users, so the account was deleted during the request.
		return auth.ErrUnauthorized
	case database.IsUnavailable(err), errors.Is(err, context.Canceled):
		return errServiceUnavailable
	default:
		return errInternal
	}
}
