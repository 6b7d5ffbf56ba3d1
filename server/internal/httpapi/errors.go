package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5/middleware"

	"larum.app/server/api"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/httpapi/routes"
)

// errorResponder writes every error as an api.Error.
type errorResponder struct {
	logger *slog.Logger
}

// writeError writes a refusal as it is. Any other error is logged and hidden from the client.
func (e errorResponder) writeError(w http.ResponseWriter, r *http.Request, err error) {
	body := api.Error{Code: api.ErrorCodeInternal, Message: "internal server error"}
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		body = api.Error{Code: refusal.Code, Message: refusal.Message}
		if refusal.Field != "" {
			body.Field = &refusal.Field
		}
	} else if r.Context().Err() == nil {
		e.logger.ErrorContext(r.Context(), "request failed", "method", r.Method, "route", r.Pattern, "error", err)
	}
	if recorder, ok := w.(middleware.WrapResponseWriter); ok && recorder.Status() != 0 {
		// The response has begun. Aborting it keeps a client from taking a truncated export as complete.
		panic(http.ErrAbortHandler)
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(getStatusCode(body.Code))
	if err := json.NewEncoder(w).Encode(body); err != nil {
		e.logger.DebugContext(r.Context(), "error response not written", "route", r.Pattern)
	}
}

// writeRequestError writes the refusal of a request that could not be decoded or validated.
func (e errorResponder) writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	e.writeError(w, r, convertRequestError(err))
}

func (e errorResponder) recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			recovered := recover()
			if err, ok := recovered.(error); ok && errors.Is(err, http.ErrAbortHandler) {
				panic(recovered)
			}
			if recovered != nil {
				e.writeError(w, r, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

// convertRequestError uses the reasons of the validator and not its messages, which quote the request.
func convertRequestError(err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(api.ErrorCodeRequestTooLarge, fmt.Sprintf("the request body exceeds %d bytes", sizeError.Limit))
	}
	code, field, reason := api.ErrorCodeInvalidRequest, "", "malformed value"
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		reason = schemaError.Reason
		if path := schemaError.JSONPointer(); len(path) > 0 {
			field = path[0]
		}
		if schemaError.SchemaField == "required" || schemaError.SchemaField == "minItems" {
			code = api.ErrorCodeRequired
		}
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	if formatError, ok := errors.AsType[*routes.InvalidParamFormatError](err); ok {
		field = formatError.ParamName
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		field = typeError.Field
	}
	if field == "" {
		return apperror.New(code, "the request body is not a JSON object with Content-Type application/json")
	}
	return apperror.NewForField(code, field, "is invalid: "+reason)
}

func getStatusCode(code api.ErrorCode) int {
	switch code {
	case api.ErrorCodeInvalidRequest, api.ErrorCodeRequired, api.ErrorCodeTooLong, api.ErrorCodeInvalidCharacters,
		api.ErrorCodeInvalidEmail, api.ErrorCodeInvalidPhone, api.ErrorCodeInvalidSerial, api.ErrorCodeInvalidTimezone,
		api.ErrorCodeInvalidCode, api.ErrorCodePasswordTooShort, api.ErrorCodePasswordTooLong,
		api.ErrorCodeContactAddressRequired, api.ErrorCodeContactEmailRequired, api.ErrorCodeReceiptInvalid:
		return http.StatusBadRequest
	case api.ErrorCodeUnauthenticated, api.ErrorCodeInvalidCredentials:
		return http.StatusUnauthorized
	case api.ErrorCodeOwnerOnly, api.ErrorCodeWrongPassword, api.ErrorCodeSubscriptionRequired:
		return http.StatusForbidden
	case api.ErrorCodeNotFound:
		return http.StatusNotFound
	case api.ErrorCodeRequestTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case api.ErrorCodeInternal:
		return http.StatusInternalServerError
	case api.ErrorCodeUnavailable, api.ErrorCodeStoreUnavailable:
		return http.StatusServiceUnavailable
	default:
		// Every other code refuses a valid request because of the current state.
		return http.StatusConflict
	}
}
