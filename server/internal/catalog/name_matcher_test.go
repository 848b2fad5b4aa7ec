package catalog

import (
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

const testAlphabet = "abc"

func generateWord(random *rand.Rand) string {
	word := make([]byte, 1+random.IntN(7))
	for index := range word {
		word[index] = testAlphabet[random.IntN(len(testAlphabet))]
	}
	return string(word)
}

// listEdits returns query and every string that is one edit away from it.
func listEdits(query string) []string {
	edits := []string{query}
	for index := range len(query) + 1 {
		prefix, suffix := query[:index], query[index:]
		for _, letter := range strings.Split(testAlphabet, "") {
			edits = append(edits, prefix+letter+suffix)
			if suffix != "" {
				edits = append(edits, prefix+letter+suffix[1:], prefix+suffix[1:])
			}
		}
		if len(suffix) > 1 {
			edits = append(edits, prefix+suffix[1:2]+suffix[:1]+suffix[2:])
		}
	}
	return edits
}

func TestWordMatchingEqualsEnumerationOfEdits(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(3, 4))
	for range 20_000 {
		word, query := generateWord(random), generateWord(random)
		expected := strings.HasPrefix(word, query) || slices.ContainsFunc(listEdits(query), func(edit string) bool {
			return (len(query) >= minTypoWordLength && word == edit) || (len(query) >= minTypoPrefixLength && strings.HasPrefix(word, edit))
		})

		isMatch := newNameMatcher([]string{query}, []string{word}).matchesWords([]wordID{0})

		assert.Equal(t, expected, isMatch, "word %q, query %q", word, query)
	}
}

func TestMatcherIgnoresWordsBeyondItsLimit(t *testing.T) {
	t.Parallel()
	queryWords := append(slices.Repeat([]string{"hall"}, maxQueryWordCount), "other")

	assert.True(t, newNameMatcher(queryWords, []string{"hall"}).matchesWords([]wordID{0}))
}
