package httpapi

import (
	"bytes"

	"github.com/oapi-codegen/runtime"
)

// bufferedJSON has no streaming methods, so the generated handlers read a body before decoding it.
// The streaming decoder allocates 2 KiB for a device message of 200 bytes.
type bufferedJSON struct {
	runtime.StdJSONCodec
}

// Unmarshal ignores trailing NUL bytes, which firmware sends when it posts a C string with its terminator.
func (c bufferedJSON) Unmarshal(data []byte, target any) error {
	return c.StdJSONCodec.Unmarshal(bytes.TrimRight(data, "\x00"), target)
}

func init() {
	runtime.SetJSONCodec(bufferedJSON{})
}
