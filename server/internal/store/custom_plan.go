package store

import (
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

// useCustomPlan is a scope that has PostgreSQL plan the query for its own parameter values. A prepared
// statement can reuse a plan with the wrong index, or one that assumes an array of 10 elements and
// takes quadratic time for a long one. pgx reads the mode from the first argument.
func useCustomPlan(query *gorm.DB) *gorm.DB {
	query.Statement.Vars = []any{pgx.QueryExecModeCacheDescribe}
	return query
}
