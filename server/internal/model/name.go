package model

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// nameReplacer removes apostrophes and spells out the letters that Unicode does not decompose.
var nameReplacer = strings.NewReplacer(
	"'", "", "’", "", "‘", "", "‛", "", "ʼ", "", "′", "", "`", "", "&", " and ",
	"æ", "ae", "œ", "oe", "ß", "ss", "þ", "th", "ø", "o", "ł", "l", "đ", "d", "ð", "d", "ħ", "h", "ı", "i", "ŋ", "n", "ŧ", "t",
)

// NormalizeName returns the form in which names and titles are compared: the words of SplitName,
// separated by single spaces. It is empty for text without letters or digits.
func NormalizeName(name string) string { return strings.Join(SplitName(name), " ") }

// SplitName returns a name's words in lower case, without accents, apostrophes or punctuation.
// "&" becomes "and", and "the" is dropped unless there is no other word. The SQL function
// to_search_text applies the same rule for the editor's lists.
func SplitName(name string) []string {
	decomposed := norm.NFKD.String(strings.ReplaceAll(name, "´", "")) // "´" would decompose to a space.
	folded := nameReplacer.Replace(strings.Map(foldCharacter, decomposed))
	return DropArticles(strings.FieldsFunc(folded, func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	}))
}

// DropArticles removes "the" from lower-case words, in place, unless there is no other word.
func DropArticles(words []string) []string {
	if slices.ContainsFunc(words, func(word string) bool { return !isArticle(word) }) {
		return slices.DeleteFunc(words, isArticle)
	}
	return words
}

func isArticle(word string) bool { return word == "the" }

// foldCharacter returns character in lower case, or -1, which strings.Map drops, for a combining accent.
func foldCharacter(character rune) rune {
	if character > unicode.MaxASCII && unicode.Is(unicode.Mn, character) {
		return -1
	}
	return unicode.ToLower(character)
}
