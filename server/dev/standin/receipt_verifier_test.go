package standin_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/dev/standin"
)

func TestSandboxReceiptIsActiveUntilItsExpiry(t *testing.T) {
	verifier := standin.ReceiptVerifier{Clock: clockwork.NewFakeClockAt(time.Unix(1000, 0))}
	for receipt, expected := range map[string]bool{
		"sandbox.purchase.1001": true,
		"sandbox.purchase.1000": false,
		"sandbox.purchase.text": false,
		"store.purchase.1001":   false,
	} {
		t.Run(receipt, func(t *testing.T) {
			actual, err := verifier.VerifyReceipt(t.Context(), uuid.New(), receipt)

			require.NoError(t, err)
			assert.Equal(t, expected, actual.Active)
		})
	}
}
