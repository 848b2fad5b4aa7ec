package store

import (
	"slices"
	"strings"

	"gorm.io/gorm"

	"hereabouts/server/internal/model"
)

// filterByWordPrefixes keeps the rows whose search_text has a word that starts with each word of
// text. Text with punctuation alone matches no row.
func filterByWordPrefixes(query *gorm.DB, text string) *gorm.DB {
	if text == "" {
		return query
	}
	isPunctuation := func(term string) bool { return model.NormalizeName(term) == "" }
	terms := model.DropArticles(slices.DeleteFunc(strings.Fields(strings.ToLower(text)), isPunctuation))
	if len(terms) == 0 {
		return query.Where("false")
	}
	for _, term := range terms {
		// to_search_text adds the leading space and removes every wildcard.
		query = query.Where("search_text LIKE '%' || rtrim(to_search_text(?)) || '%'", term)
	}
	return query
}
