package secretcode_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"larum.app/server/internal/secretcode"
)

func TestCodeHasThreeGroupsOfFour(t *testing.T) {
	assert.Regexp(t, `^[A-Z2-7]{4}-[A-Z2-7]{4}-[A-Z2-7]{4}$`, secretcode.Generate())
}

func TestHashIgnoresCaseSeparatorsAndMisreadLetters(t *testing.T) {
	assert.Equal(t, secretcode.Hash("OIBD-EFGH-2345"), secretcode.Hash(" 018d efgh2345 "))
}

func TestHashDependsOnLastCharacter(t *testing.T) {
	assert.NotEqual(t, secretcode.Hash("ABCD-EFGH-2345"), secretcode.Hash("ABCD-EFGH-2346"))
}
