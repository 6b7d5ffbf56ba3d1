package input_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/input"
)

type normalizer func(field, value string) (string, error)

func assertNormalized(t *testing.T, normalize normalizer, expectedByTyped map[string]string) {
	t.Helper()
	for typed, expected := range expectedByTyped {
		actual, err := normalize("field", typed)
		require.NoError(t, err, "%q", typed)
		assert.Equal(t, expected, actual)
	}
}

func assertRefused(t *testing.T, normalize normalizer, expected api.ErrorCode, typedValues ...string) {
	t.Helper()
	for _, typed := range typedValues {
		_, err := normalize("field", typed)
		assert.Equal(t, expected, apperror.GetCode(err), "%q", typed)
	}
}

func TestNameIsTrimmedComposedAndKeptOnOneLine(t *testing.T) {
	assertNormalized(t, input.NormalizeName, map[string]string{
		"  Maple \u00a0 House ": "Maple House",
		"Ann\r\nBcc: someone":   "Ann Bcc: someone",
		"Rene\u0301e":           "Ren\u00e9e",
		"👩\u200d👧 Home":         "👩\u200d👧 Home",
	})
}

func TestPastedNameLosesDirectionControlsAndZeroWidthSpaces(t *testing.T) {
	assertNormalized(t, input.NormalizeName, map[string]string{
		"\u202aRosa\u202c":  "Rosa",
		"Kitchen\u202e":     "Kitchen",
		"\ufeffHall \u200b": "Hall",
	})
}

func TestNameLengthCountsCharacters(t *testing.T) {
	longestName := strings.Repeat("家", 40)

	assertNormalized(t, input.NormalizeName, map[string]string{" " + longestName + " ": longestName})
	assertRefused(t, input.NormalizeName, api.ErrorCodeTooLong, longestName+"家")
}

func TestBlankNameIsRefused(t *testing.T) {
	assertRefused(t, input.NormalizeName, api.ErrorCodeRequired, "", " \t\n", "\u200b")
}

func TestNameWithControlCharacterIsRefused(t *testing.T) {
	assertRefused(t, input.NormalizeName, api.ErrorCodeInvalidCharacters, "Hall\x00", "\x1b[31mHall")
}

func TestEmailIsTrimmedAndLowerCased(t *testing.T) {
	assertNormalized(t, input.NormalizeEmail, map[string]string{
		"  Ann.Lee+Home@Example.COM  ": "ann.lee+home@example.com",
		"\u202aann@example.com\u202c":  "ann@example.com",
		"O'Neil@example.co.uk":         "o'neil@example.co.uk",
	})
}

func TestMalformedEmailIsRefused(t *testing.T) {
	assertRefused(t, input.NormalizeEmail, api.ErrorCodeInvalidEmail,
		"ann", "ann@example", "ann@example.com.", "ann lee@example.com", "Ann <ann@example.com>",
		"ann@example.com, bob@example.com", "ann@example.com\r\nBcc: bob@example.com",
		strings.Repeat("a", 250)+"@example.com")
}

func TestPhoneLosesItsSeparators(t *testing.T) {
	assertNormalized(t, input.NormalizePhone, map[string]string{
		"+1 (415) 555-0100":                 "+14155550100",
		"+44 (0)20 7946 0958":               "+442079460958",
		"\u202a+1.415.555\u20110100\u202c ": "+14155550100",
	})
}

func TestPhoneOutsideE164IsRefused(t *testing.T) {
	assertRefused(t, input.NormalizePhone, api.ErrorCodeInvalidPhone,
		"4155550100", "+0155550100", "+1415", "+1234567890123456", "+1415555CALL")
}

func TestSerialIgnoresCaseSpacesAndHyphens(t *testing.T) {
	assertNormalized(t, input.NormalizeSerial, map[string]string{
		"ab12-cd34 ef56\n": "AB12CD34EF56",
		"ＡＢ１２–cd34–ef56":   "AB12CD34EF56",
	})
}

func TestSerialNeedsTwelveLettersAndDigits(t *testing.T) {
	assertRefused(t, input.NormalizeSerial, api.ErrorCodeInvalidSerial,
		"", "AB12CD34EF5", "AB12CD34EF567", "AB12CD34EF5!", "AB12CD34EF5Ж")
}
