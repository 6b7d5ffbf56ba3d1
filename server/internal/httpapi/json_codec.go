package httpapi

import "github.com/oapi-codegen/runtime"

// bufferedJSON has no streaming methods, so the generated handlers read a body before decoding it.
// The streaming decoder allocates 2 KiB for a device message of 200 bytes.
type bufferedJSON struct {
	runtime.StdJSONCodec
}

func init() {
	runtime.SetJSONCodec(bufferedJSON{})
}
