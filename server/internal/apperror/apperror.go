// Package apperror defines the refusals that clients can act on. Any other error is a server failure.
package apperror

import (
	"errors"
	"fmt"

	"larum.app/server/api"
)

// Error is a refusal. Message is technical English and never holds a value that the user typed.
type Error struct {
	Code    api.ErrorCode
	Message string
	// Field names the refused request field, or is empty.
	Field string
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// New returns a refusal of the whole request.
func New(code api.ErrorCode, message string) error {
	return &Error{Code: code, Message: message}
}

// NewForField returns a refusal of one request field. The message is the field name followed by problem.
func NewForField(code api.ErrorCode, field, problem string) error {
	return &Error{Code: code, Message: field + " " + problem, Field: field}
}

// NewNotFound returns the refusal for a resource that is missing or belongs to another home.
func NewNotFound(resource string) error {
	return New(api.ErrorCodeNotFound, resource+" not found")
}

// GetCode returns the code of the refusal that err wraps, or `internal` for any other error.
func GetCode(err error) api.ErrorCode {
	if refusal, ok := errors.AsType[*Error](err); ok {
		return refusal.Code
	}
	return api.ErrorCodeInternal
}
