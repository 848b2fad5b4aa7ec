package store

import "github.com/jackc/pgx/v5/pgtype"

// toArrayParameter passes a slice as one PostgreSQL array, as in "id = ANY(?)". GORM would expand a
// plain slice to one parameter for each element, and a statement takes at most 65,535.
func toArrayParameter[T any](elements []T) pgtype.Array[T] {
	dimensions := []pgtype.ArrayDimension{{Length: int32(len(elements)), LowerBound: 1}}
	return pgtype.Array[T]{Elements: elements, Dims: dimensions, Valid: true}
}
