package store

import (
	"context"
	"slices"

	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/model"
)

const postcodeBatchSize = 20_000

// ImportPostcodes adds or moves postcodes in one transaction. Their codes must be normalised.
func (s *Store) ImportPostcodes(ctx context.Context, postcodes []geo.Postcode) error {
	return s.Transaction(ctx, func(tx *Store) error {
		for batch := range slices.Chunk(postcodes, postcodeBatchSize) {
			codes, lats, lons := make([]string, len(batch)), make([]float64, len(batch)), make([]float64, len(batch))
			for index, postcode := range batch {
				codes[index], lats[index], lons[index] = postcode.Code, postcode.Lat, postcode.Lon
			}
			err := tx.db.WithContext(ctx).Exec(`
				INSERT INTO imported_postcodes (code, lat, lon)
				SELECT DISTINCT ON (code) * FROM unnest(?::text[], ?::float8[], ?::float8[]) AS batch (code, lat, lon)
				ON CONFLICT (code) DO UPDATE SET lat = excluded.lat, lon = excluded.lon`,
				toArrayParameter(codes), toArrayParameter(lats), toArrayParameter(lons)).Error
			if err != nil {
				return translateError(err)
			}
		}
		return nil
	})
}

// LocatePostcodes returns the positions of normalised full postcodes in one query. It leaves out
// the codes that are neither imported nor bundled.
func (s *Store) LocatePostcodes(ctx context.Context, codes []string) (map[string]geo.Point, error) {
	var importedPostcodes []geo.Postcode
	err := s.db.WithContext(ctx).Table("imported_postcodes").
		Where("code = ANY(?)", toArrayParameter(codes)).Find(&importedPostcodes).Error
	if err != nil {
		return nil, translateError(err)
	}

	points := make(map[string]geo.Point, len(codes))
	for _, code := range codes {
		if point, isFound := geo.LocateBundledPostcode(code); isFound {
			points[code] = point
		}
	}
	for _, postcode := range importedPostcodes {
		points[postcode.Code] = postcode.Point
	}
	return points, nil
}

// FindPostcode locates a London postcode or district as a person types it, such as "sw72dd" or
// "SW7". Any other text is not_found.
func (s *Store) FindPostcode(ctx context.Context, text string) (geo.Postcode, error) {
	if district, isDistrict := geo.NormalizeDistrict(text); isDistrict {
		return s.findDistrict(ctx, district)
	}
	code, isValid := geo.NormalizePostcode(text)
	if !isValid {
		return geo.Postcode{}, newPostcodeNotFoundError()
	}
	points, err := s.LocatePostcodes(ctx, []string{code})
	if err != nil {
		return geo.Postcode{}, err
	}
	point, isFound := points[code]
	if !isFound {
		return geo.Postcode{}, newPostcodeNotFoundError()
	}
	return geo.Postcode{Code: code, Point: point}, nil
}

// findDistrict prefers the bundled table, since an imported file may hold only part of a district.
func (s *Store) findDistrict(ctx context.Context, district string) (geo.Postcode, error) {
	if point, isFound := geo.LocateBundledDistrict(district); isFound {
		return geo.Postcode{Code: district, Point: point}, nil
	}
	var centers []geo.Point
	err := s.db.WithContext(ctx).Raw(`
		SELECT avg(lat) AS lat, avg(lon) AS lon FROM imported_postcodes
		WHERE code >= ? AND code < ? HAVING count(*) > 0`, district+" ", district+"!").Scan(&centers).Error
	if err != nil {
		return geo.Postcode{}, translateError(err)
	}
	if len(centers) == 0 {
		return geo.Postcode{}, newPostcodeNotFoundError()
	}
	return geo.Postcode{Code: district, Point: centers[0]}, nil
}

func newPostcodeNotFoundError() error {
	return model.NewError(model.CodeNotFound, "the code is not a London postcode or postcode district")
}
