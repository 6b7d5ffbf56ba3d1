// Package input normalizes and validates text as people type it.
package input

import (
	"fmt"
	"net/mail"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"larum.app/server/api"
	"larum.app/server/internal/apperror"
)

const (
	// MaxNameLength is the limit, in characters, for the name of a user, home, device, room or contact.
	MaxNameLength = 40
	// maxEmailLength is the longest address, in bytes, that SMTP can carry.
	maxEmailLength = 254

	zeroWidthSpace = '\u200b'
	byteOrderMark  = '\ufeff'
)

var (
	serialPattern = regexp.MustCompile(`^[A-Z0-9]{12}$`)
	e164Pattern   = regexp.MustCompile(`^\+[1-9]\d{6,14}$`)
)

// NormalizeText composes value to NFC, trims it and reduces each run of white space, line breaks
// included, to one space. The result may be empty. maxLength counts characters.
func NormalizeText(field, value string, maxLength int) (string, error) {
	text := norm.NFC.String(strings.Join(strings.Fields(removeLayoutMarks(value)), " "))
	if strings.ContainsFunc(text, unicode.IsControl) {
		return "", apperror.NewForField(api.ErrorCodeInvalidCharacters, field, "contains a control character")
	}
	if utf8.RuneCountInString(text) > maxLength {
		return "", apperror.NewForField(api.ErrorCodeTooLong, field, fmt.Sprintf("exceeds %d characters", maxLength))
	}
	return text, nil
}

// NormalizeName is NormalizeText for a required value of at most MaxNameLength characters.
func NormalizeName(field, value string) (string, error) {
	if strings.TrimFunc(value, isInvisible) == "" {
		return "", apperror.NewForField(api.ErrorCodeRequired, field, "is empty")
	}
	return NormalizeText(field, value, MaxNameLength)
}

// NormalizeOptional returns nil for a missing or blank value, and the result of normalize otherwise.
func NormalizeOptional(field string, value *string, normalize func(field, value string) (string, error)) (*string, error) {
	if value == nil || strings.TrimFunc(*value, isInvisible) == "" {
		return nil, nil
	}
	normalized, err := normalize(field, *value)
	return &normalized, err
}

// NormalizeEmail returns the bare address in lower case.
func NormalizeEmail(field, value string) (string, error) {
	email := strings.ToLower(strings.TrimFunc(value, isInvisible))
	if email == "" {
		return "", apperror.NewForField(api.ErrorCodeRequired, field, "is empty")
	}
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || len(email) > maxEmailLength || !strings.Contains(domain, ".") {
		return "", apperror.NewForField(api.ErrorCodeInvalidEmail, field, "is not an e-mail address")
	}
	return email, nil
}

// NormalizePhone returns an international number in E.164 form, without separators or brackets.
func NormalizePhone(field, value string) (string, error) {
	// "(0)" is the national trunk prefix, as in +44 (0)20, and is not dialed after a country code.
	phone := strings.NewReplacer("(0)", "", "(", "", ")", "", ".", "").Replace(NormalizeCode(value))
	if !e164Pattern.MatchString(phone) {
		return "", apperror.NewForField(api.ErrorCodeInvalidPhone, field, "is not in E.164 form")
	}
	return phone, nil
}

// NormalizeSerial returns the 12 upper-case letters and digits of a device serial.
func NormalizeSerial(field, value string) (string, error) {
	serial := NormalizeCode(value)
	if !serialPattern.MatchString(serial) {
		return "", apperror.NewForField(api.ErrorCodeInvalidSerial, field, "is not 12 letters and digits")
	}
	return serial, nil
}

// NormalizeCode converts value to upper case and full-width forms to ASCII, and removes spaces and dashes.
func NormalizeCode(value string) string {
	return strings.Map(func(character rune) rune {
		if isInvisible(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, norm.NFKC.String(value))
}

// removeLayoutMarks removes zero-width spaces and direction controls. An unclosed direction override in
// a name would reverse the rest of an alarm message. Joiners stay, because scripts and emoji need them.
func removeLayoutMarks(value string) string {
	return strings.Map(func(character rune) rune {
		if character == zeroWidthSpace || character == byteOrderMark || unicode.Is(unicode.Bidi_Control, character) {
			return -1
		}
		return character
	}, value)
}

// isInvisible also matches the direction marks and zero-width spaces that come with pasted text.
func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}
