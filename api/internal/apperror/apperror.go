// Package apperror defines the failures that the API reports to clients.
package apperror

import (
	"fmt"
	"time"
)

// Code is a stable error identifier. The Error schema in openapi.yaml lists the same values.
type Code string

// The error codes.
const (
	InvalidRequest         Code = "invalid_request"
	RequestTooLarge        Code = "request_too_large"
	NotFound               Code = "not_found"
	MethodNotAllowed       Code = "method_not_allowed"
	Unauthorized           Code = "unauthorized"
	InvalidEmail           Code = "invalid_email"
	CodeIncorrect          Code = "code_incorrect"
	CodeExpired            Code = "code_expired"
	TooManyAttempts        Code = "too_many_attempts"
	RateLimited            Code = "rate_limited"
	MailFailed             Code = "mail_failed"
	QuotaExceeded          Code = "quota_exceeded"
	SubscriptionRequired   Code = "subscription_required"
	ReceiptInvalid         Code = "receipt_invalid"
	ReceiptAccountMismatch Code = "receipt_account_mismatch"
	BillingUnavailable     Code = "billing_unavailable"
	ServiceUnavailable     Code = "service_unavailable"
	Internal               Code = "internal_error"
)

// Error is a failure whose code and message are safe to send to the client.
type Error struct {
	Code    Code   `json:"code"`
	Message string `json:"message"`
	// RetryAfter, if positive, is the delay until the request can succeed.
	RetryAfter time.Duration `json:"-"`
}

// New returns an Error with a formatted message.
func New(code Code, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// WithRetryAfter returns a copy of e with RetryAfter set to delay.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	return &Error{Code: e.Code, Message: e.Message, RetryAfter: delay}
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}
