// Package sample creates the sample accounts, their history, and generated readings and clips.
package sample

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"larum.app/server/api"
)

// Data is the content of the sample data file. Accounts and homes are referred to by their keys.
type Data struct {
	Password        string                          `json:"password"`
	DeviceMasterKey string                          `json:"deviceMasterKey"`
	Accounts        map[string]account              `json:"accounts"`
	Homes           map[string]home                 `json:"homes"`
	Environments    map[api.DeviceModel]environment `json:"environments"`
	Camera          camera                          `json:"camera"`
	History         history                         `json:"history"`

	// directory is the base of the clip paths.
	directory string
}

type account struct {
	Email        string `json:"email"`
	DisplayName  string `json:"displayName"`
	IsSubscriber bool   `json:"isSubscriber"`
}

type home struct {
	Details  api.HomeRequest                  `json:"details"`
	Owner    string                           `json:"owner"`
	Members  []string                         `json:"members"`
	Contacts []api.ContactRequest             `json:"contacts"`
	Devices  map[api.DeviceModel]sampleDevice `json:"devices"`
}

type sampleDevice struct {
	api.DeviceRequest

	InstalledAt string               `json:"installedAt"`
	Health      api.HeartbeatPayload `json:"health"`
}

type camera struct {
	InstalledAt string    `json:"installedAt"`
	LastSeenAt  time.Time `json:"lastSeenAt"`
	Clips       []struct {
		File            string    `json:"file"`
		DurationSeconds int       `json:"durationSeconds"`
		At              time.Time `json:"at"`
	} `json:"clips"`
}

type history struct {
	// Home is where the anomalies and incidents happen.
	Home      string     `json:"home"`
	DayCount  int        `json:"dayCount"`
	Anomalies []anomaly  `json:"anomalies"`
	Incidents []incident `json:"incidents"`
}

// anomaly is a period in which the readings of a device are offset, or missing.
type anomaly struct {
	relativeTime

	Device   api.DeviceModel `json:"device"`
	Duration duration        `json:"duration"`
	Offsets  Measurements    `json:"offsets"`
	IsOutage bool            `json:"isOutage"`
}

type incident struct {
	relativeTime

	Description string `json:"description"`
	Steps       []step `json:"steps"`
}

type step struct {
	// After is the time since the previous step.
	After   duration        `json:"after"`
	Action  string          `json:"action"`
	User    string          `json:"user"`
	Device  api.DeviceModel `json:"device"`
	Payload json.RawMessage `json:"payload"`
}

// relativeTime is a local time on a day before the one on which the database was seeded.
type relativeTime struct {
	DaysAgo   int      `json:"daysAgo"`
	TimeOfDay duration `json:"timeOfDay"`
}

// resolveTime uses the time zone of seededAt.
func (r relativeTime) resolveTime(seededAt time.Time) time.Time {
	year, month, day := seededAt.Date()
	return time.Date(year, month, day-r.DaysAgo, 0, 0, int(r.TimeOfDay.Seconds()), 0, seededAt.Location())
}

// duration decodes the format of time.ParseDuration.
type duration struct {
	time.Duration
}

func (d *duration) UnmarshalText(text []byte) (err error) {
	d.Duration, err = time.ParseDuration(string(text))
	return err
}

// LoadData reads the sample data file at path.
func LoadData(path string) (*Data, error) {
	content, err := os.ReadFile(filepath.Clean(path))
	if err != nil {
		return nil, fmt.Errorf("read sample data: %w", err)
	}
	data := &Data{directory: filepath.Dir(path)}
	if err := json.Unmarshal(content, data); err != nil {
		return nil, fmt.Errorf("decode %s: %w", path, err)
	}
	return data, nil
}
