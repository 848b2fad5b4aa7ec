package catalog

import (
	"strings"

	"hereabouts/server/internal/model"
)

// wordID is an index into a vocabulary's words.
type wordID int32

// vocabulary numbers the distinct words of names and titles, so that a search compares its words
// with each of them once. It only appends, so an earlier copy of words stays valid.
type vocabulary struct {
	words     []string
	idsByWord map[string]wordID
}

// indexedName is a venue's name or one of its other names.
type indexedName struct {
	words  []wordID
	joined string // The words without spaces.
}

func newVocabulary() *vocabulary { return &vocabulary{idsByWord: map[string]wordID{}} }

func (v *vocabulary) indexName(name string) indexedName {
	words := model.SplitName(name)
	return indexedName{words: v.appendWordIDs(nil, words), joined: strings.Join(words, "")}
}

func (v *vocabulary) appendWordIDs(ids []wordID, words []string) []wordID {
	for _, word := range words {
		id, isKnown := v.idsByWord[word]
		if !isKnown {
			id, word = wordID(len(v.words)), strings.Clone(word) // A substring would retain the whole title.
			v.words, v.idsByWord[word] = append(v.words, word), id
		}
		ids = append(ids, id)
	}
	return ids
}
