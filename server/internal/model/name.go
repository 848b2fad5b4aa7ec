package model

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// nameReplacer removes apostrophes and spells out the characters that Unicode does not decompose.
var nameReplacer = strings.NewReplacer(
	"'", "", "’", "", "‘", "", "ʼ", "", "`", "", "´", "", "&", " and ",
	"æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ı", "i", "ß", "ss",
)

// NormalizeName returns the form in which names and titles are compared: the words of SplitName,
// separated by single spaces. It is empty for text without letters or digits.
func NormalizeName(name string) string { return strings.Join(SplitName(name), " ") }

// SplitName returns a name's words in lower case, without accents, apostrophes or punctuation.
// "&" becomes "and", and "the" is dropped unless there is no other word.
func SplitName(name string) []string {
	folded := strings.Map(dropAccent, norm.NFKD.String(nameReplacer.Replace(strings.ToLower(name))))
	words := strings.FieldsFunc(folded, func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	if slices.ContainsFunc(words, func(word string) bool { return !isArticle(word) }) {
		return slices.DeleteFunc(words, isArticle)
	}
	return words
}

func isArticle(word string) bool { return word == "the" }

func dropAccent(character rune) rune {
	if character > unicode.MaxASCII && unicode.Is(unicode.Mn, character) {
		return -1
	}
	return unicode.ToLower(character) // Decomposition can yield capitals, as from "™".
}
