package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/cors"
	"github.com/jackc/pgx/v5"

	"larum.app/server/dev/standin"
)

var errInvalidRequest = errors.New("invalid request")

// newRouter adds the dev routes and the clip storage to the API.
func newRouter(apiHandler http.Handler, routes devRoutes) http.Handler {
	router := chi.NewRouter()
	router.Use(cors.AllowAll().Handler)
	router.Get("/dev/pushes", handleQuery(routes.pollPushes))
	router.Get("/dev/messages", handleQuery(routes.listMessages))
	router.Get("/dev/clock", handleQuery(routes.getClock))
	router.Post("/dev/clock/advance", handleBody(routes.advanceClock))
	router.Get("/dev/jobs", handleQuery(routes.listJobNames))
	router.Post("/dev/jobs/{name}", handleQuery(routes.runJob))
	router.Get("/dev/devices", handleQuery(routes.listPairedDevices))
	router.Patch("/dev/devices/{serial}", handleBody(routes.setDeviceFacts))
	router.Put("/dev/devices/{serial}/readings", handleBody(routes.replaceReadings))
	router.Delete("/dev/devices/{serial}/readings", handleBody(routes.deleteReadings))
	router.Post("/dev/cameras", handleBody(routes.createRetiredCamera))

	mux := http.NewServeMux()
	mux.Handle("/", apiHandler)
	mux.Handle("/dev/", router)
	mux.Handle("/"+standin.ClipBucket+"/", routes.store.Clips)
	return mux
}

// handleQuery writes the result of handler as JSON, or its error as text.
func handleQuery(handler func(*http.Request) (object, error)) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		result, err := handler(request)
		if err == nil {
			writer.Header().Set("Content-Type", "application/json")
			writer.Header().Set("Cache-Control", "no-store")
			err = json.NewEncoder(writer).Encode(result)
		}
		if err != nil {
			http.Error(writer, err.Error(), getErrorStatus(err))
		}
	}
}

// handleBody is handleQuery for a handler that takes a JSON body.
func handleBody[Body any](handler func(*http.Request, Body) (object, error)) http.HandlerFunc {
	return handleQuery(func(request *http.Request) (object, error) {
		decoder := json.NewDecoder(request.Body)
		decoder.DisallowUnknownFields()
		var body Body
		if err := decoder.Decode(&body); err != nil {
			return nil, fmt.Errorf("%w: %w", errInvalidRequest, err)
		}
		return handler(request, body)
	})
}

func getErrorStatus(err error) int {
	switch {
	case errors.Is(err, errInvalidRequest):
		return http.StatusBadRequest
	case errors.Is(err, pgx.ErrNoRows):
		return http.StatusNotFound
	default:
		return http.StatusInternalServerError
	}
}
