package store

import (
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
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

// useCustomPlan is a scope that has PostgreSQL plan the query for its own parameter values, where a
// prepared statement could reuse a plan with the wrong index. pgx reads the mode from the first argument.
func useCustomPlan(query *gorm.DB) *gorm.DB {
	query.Statement.Vars = []any{pgx.QueryExecModeCacheDescribe}
	return query
}
