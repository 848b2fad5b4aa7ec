package catalog

import (
	"math/bits"
	"strings"
)

const (
	maxQueryWordCount = 16 // The width of a wordSet.

	// A shorter word is one edit away from too many others.
	minTypoWordLength   = 4
	minTypoPrefixLength = 5
)

// The costs that add up to a match's score, where lower is better. Each outweighs all later ones.
const (
	typoCost       = 1 << 16
	prefixCost     = 1 << 10
	laterStartCost = 1 << 8
	extraWordCost  = 1
)

// wordSet has one bit for each word of a query.
type wordSet uint16

// nameMatcher scores names against one query. A name matches when each query word equals one of
// its words, starts one, or does so but for one typo.
type nameMatcher struct {
	allWords    wordSet
	joinedQuery string

	// The query words that each wordID matches. Each set includes the one before it.
	exactSets, prefixSets, typoSets []wordSet
}

func newNameMatcher(queryWords, vocabularyWords []string) *nameMatcher {
	queryWords = queryWords[:min(len(queryWords), maxQueryWordCount)]
	matcher := &nameMatcher{
		allWords:    wordSet(uint(1)<<len(queryWords) - 1),
		joinedQuery: strings.Join(queryWords, ""),
		exactSets:   make([]wordSet, len(vocabularyWords)),
		prefixSets:  make([]wordSet, len(vocabularyWords)),
		typoSets:    make([]wordSet, len(vocabularyWords)),
	}
	for id, word := range vocabularyWords {
		for index, queryWord := range queryWords {
			if !canMatch(word, queryWord) {
				continue
			}
			bit := wordSet(1) << index
			switch {
			case word == queryWord:
				matcher.exactSets[id] |= bit
				fallthrough
			case strings.HasPrefix(word, queryWord):
				matcher.prefixSets[id] |= bit
				fallthrough
			case matchesWithTypo(word, queryWord):
				matcher.typoSets[id] |= bit
			}
		}
	}
	return matcher
}

// canMatch rejects most words cheaply: after one edit, one of the query's first two bytes is still
// among the word's first two. query must not be empty.
func canMatch(word, query string) bool {
	if len(word) < 2 || len(query) < 2 {
		return word != "" && word[0] == query[0]
	}
	return word[0] == query[0] || word[1] == query[1] || word[0] == query[1] || word[1] == query[0]
}

func uniteSets(sets []wordSet, words []wordID) (union wordSet) {
	for _, id := range words {
		union |= sets[id]
	}
	return union
}

func (matcher *nameMatcher) matchesWords(words []wordID) bool {
	return uniteSets(matcher.typoSets, words) == matcher.allWords
}

func (matcher *nameMatcher) scoreWords(words []wordID) (score int, isMatch bool) {
	if !matcher.matchesWords(words) {
		return 0, false
	}
	exactSet, prefixSet := uniteSets(matcher.exactSets, words), uniteSets(matcher.prefixSets, words)
	score = typoCost*bits.OnesCount16(uint16(matcher.allWords&^prefixSet)) +
		prefixCost*bits.OnesCount16(uint16(prefixSet&^exactSet)) + extraWordCost*len(words)
	if startsWithFirstWord := matcher.typoSets[words[0]]&1 != 0; !startsWithFirstWord {
		score += laterStartCost
	}
	return score, true
}

// scoreName also compares the name without spaces, which forgives a missing or misplaced space and
// a typo in a short word.
func (matcher *nameMatcher) scoreName(name indexedName) (score int, isMatch bool) {
	score, isMatch = matcher.scoreWords(name.words)
	switch {
	case isMatch && score < typoCost, !canMatch(name.joined, matcher.joinedQuery):
		return score, isMatch
	case strings.HasPrefix(name.joined, matcher.joinedQuery):
		return typoCost - prefixCost + extraWordCost*len(name.words), true
	case !isMatch && matchesWithTypo(name.joined, matcher.joinedQuery):
		return typoCost + prefixCost + extraWordCost*len(name.words), true
	default:
		return score, isMatch
	}
}

// matchesWithTypo reports whether query is word with one typo, or the start of it when query is long enough.
func matchesWithTypo(word, query string) bool {
	return len(query) >= minTypoWordLength && len(word) >= len(query)-1 &&
		isWithinOneEdit(word, query, len(query) >= minTypoPrefixLength)
}

// isWithinOneEdit reports whether query is word, or a prefix of it when isPrefixAllowed, with at
// most one byte replaced, added or omitted, or two neighbours swapped.
func isWithinOneEdit(word, query string, isPrefixAllowed bool) bool {
	matchesRest := func(wordRest, queryRest string) bool {
		return wordRest == queryRest || (isPrefixAllowed && strings.HasPrefix(wordRest, queryRest))
	}

	for word != "" && query != "" && word[0] == query[0] {
		word, query = word[1:], query[1:]
	}
	if word == "" || query == "" {
		return len(query) <= 1 && (isPrefixAllowed || len(word) <= 1)
	}
	isSwapped := len(word) > 1 && len(query) > 1 && word[0] == query[1] && word[1] == query[0]
	return matchesRest(word[1:], query[1:]) || matchesRest(word, query[1:]) || matchesRest(word[1:], query) ||
		(isSwapped && matchesRest(word[2:], query[2:]))
}
