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

// wordMatch is the query words that a word matches. Each set includes the one before it.
type wordMatch struct {
	exact, prefix, typo wordSet
}

// nameMatcher scores names against one query. A name matches when each query word equals one of
// its words, starts one, or does so but for one typo.
type nameMatcher struct {
	allWords    wordSet
	joinedQuery string
	matches     []wordMatch // Indexed by wordID.
}

func newNameMatcher(queryWords, vocabularyWords []string) *nameMatcher {
	queryWords = queryWords[:min(len(queryWords), maxQueryWordCount)]
	matcher := &nameMatcher{joinedQuery: strings.Join(queryWords, ""), matches: make([]wordMatch, len(vocabularyWords))}
	for index, queryWord := range queryWords {
		bit := wordSet(1) << index
		matcher.allWords |= bit
		for id, word := range vocabularyWords {
			match := &matcher.matches[id]
			switch {
			case word == queryWord:
				match.exact |= bit
				fallthrough
			case strings.HasPrefix(word, queryWord):
				match.prefix |= bit
				fallthrough
			case matchesWithTypo(word, queryWord):
				match.typo |= bit
			}
		}
	}
	return matcher
}

func (matcher *nameMatcher) scoreWords(words []wordID) (score int, isMatch bool) {
	var union wordMatch
	for _, id := range words {
		match := matcher.matches[id]
		union = wordMatch{union.exact | match.exact, union.prefix | match.prefix, union.typo | match.typo}
	}
	if union.typo != matcher.allWords {
		return 0, false
	}
	score = typoCost*bits.OnesCount16(uint16(matcher.allWords&^union.prefix)) +
		prefixCost*bits.OnesCount16(uint16(union.prefix&^union.exact)) + extraWordCost*len(words)
	if startsWithFirstWord := matcher.matches[words[0]].typo&1 != 0; !startsWithFirstWord {
		score += laterStartCost
	}
	return score, true
}

// scoreName also compares the name without spaces, which forgives a missing or misplaced space and
// a typo in a short word.
func (matcher *nameMatcher) scoreName(name indexedName) (score int, isMatch bool) {
	score, isMatch = matcher.scoreWords(name.words)
	switch {
	case isMatch && score < typoCost:
		return score, true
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
