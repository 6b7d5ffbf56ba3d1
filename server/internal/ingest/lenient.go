package ingest

import (
	"encoding/json"
	"errors"
	"math"
	"strconv"
	"strings"
	"time"
	"unicode"
)

// maxTextLength bounds, in characters, the firmware version and each fault code.
const maxTextLength = 32

// optional is a JSON value that is missing if it is absent, null or of another type.
type optional[T string | bool | []json.RawMessage | commandResultPayload] struct {
	value *T
}

// UnmarshalJSON never fails.
func (o *optional[T]) UnmarshalJSON(data []byte) error {
	var decoded *T
	if json.Unmarshal(data, &decoded) == nil {
		o.value = decoded
	}
	return nil
}

// number is an optional JSON number, bare or quoted. One that overflows is infinite, hence over-range.
type number struct {
	value *float64
}

// UnmarshalJSON never fails.
func (n *number) UnmarshalJSON(data []byte) error {
	decoded, err := strconv.ParseFloat(strings.Trim(string(data), `" `), 64)
	if !errors.Is(err, strconv.ErrSyntax) && !math.IsNaN(decoded) {
		n.value = &decoded
	}
	return nil
}

// roundInRange returns the nearest integer, or nil if the number is outside [lowest, highest].
func (n *number) roundInRange(lowest, highest float64) *int {
	if n.value == nil || *n.value < lowest || *n.value > highest {
		return nil
	}
	return new(int(math.Round(*n.value)))
}

// decodeString returns the JSON string in data, or "" for any other value.
func decodeString(data json.RawMessage) string {
	var text string
	if json.Unmarshal(data, &text) != nil {
		return ""
	}
	return text
}

// decodeTime accepts RFC 3339, also with a space for the T or with the offset of strftime's %z.
func decodeTime(data json.RawMessage) (time.Time, error) {
	text := strings.Replace(strings.Trim(string(data), `"`), " ", "T", 1)
	if decoded, err := time.Parse(time.RFC3339, text); err == nil {
		return decoded, nil
	}
	return time.Parse("2006-01-02T15:04:05Z0700", text)
}

// sanitizeText removes control characters, of which PostgreSQL refuses NUL, and truncates text.
func sanitizeText(text string) string {
	characters := []rune(strings.Join(strings.FieldsFunc(text, unicode.IsControl), ""))
	return string(characters[:min(len(characters), maxTextLength)])
}
