package editing

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

// VenueEdit is what an editor entered for one venue.
type VenueEdit struct {
	Apply    func(*model.Venue) // Sets the entered fields other than the position.
	Position *geo.Point         // Nil takes the position of a new or changed postcode.
}

// CreateVenue stores a new venue and, when publishSiteListing is true, its site listing. It is safe
// to retry with the same id.
func CreateVenue(
	ctx context.Context, db *store.Store, now time.Time, id uuid.UUID, edit VenueEdit, publishSiteListing bool,
) (*model.Venue, error) {
	venue := model.NewVenue()
	venue.ID = id
	venue, err := applyVenueEdit(ctx, db, venue, edit)
	if err != nil {
		return nil, err
	}
	venues := []model.Venue{venue}
	err = db.EditCatalog(ctx, func(tx *store.Store) error {
		stored, err := tx.GetVenue(ctx, id)
		if err == nil {
			venues[0] = *stored
			return checkVenueRetry(ctx, tx, stored, venue, publishSiteListing)
		}
		if !model.HasErrorCode(err, model.CodeNotFound) {
			return err
		}
		if err := WriteVenues(ctx, tx, now, venues, nil); err != nil || !publishSiteListing {
			return err
		}
		return WriteEvents(ctx, tx, now, []model.Event{NewSiteListing(&venue, model.ToLondonDate(now))}, nil)
	})
	return &venues[0], err
}

// UpdateVenue applies edit to the venue with id, provided that its UpdatedAt is still updatedAt.
func UpdateVenue(
	ctx context.Context, db *store.Store, now time.Time, id uuid.UUID, updatedAt time.Time, edit VenueEdit,
) (*model.Venue, error) {
	changes := make([]model.VenueChange, 1)
	err := db.EditCatalog(ctx, func(tx *store.Store) error {
		before, err := tx.GetVenue(ctx, id)
		if err != nil {
			return err
		}
		if err := checkUpdatedAt(before.UpdatedAt, updatedAt); err != nil {
			return err
		}
		after, err := applyVenueEdit(ctx, tx, *before, edit)
		if err != nil {
			return err
		}
		changes[0] = model.VenueChange{Before: *before, After: after}
		return WriteVenues(ctx, tx, now, nil, changes)
	})
	return &changes[0].After, err
}

func applyVenueEdit(ctx context.Context, db *store.Store, before model.Venue, edit VenueEdit) (model.Venue, error) {
	venue := before
	edit.Apply(&venue)
	position, err := resolvePosition(ctx, db, &before, venue.Postcode, edit.Position)
	if err != nil {
		return model.Venue{}, err
	}
	venue.Lat, venue.Lon = position.Lat, position.Lon
	if err := PrepareVenue(&venue); err != nil {
		return model.Venue{}, err
	}
	return venue, checkPhotoExists(ctx, db, venue.Photo)
}

// resolvePosition prefers the entered position, then a changed postcode's, then the stored one.
func resolvePosition(ctx context.Context, db *store.Store, before *model.Venue, postcode string, entered *geo.Point) (geo.Point, error) {
	if entered != nil {
		return *entered, nil
	}
	code, isValid := geo.NormalizePostcode(postcode)
	isStored := !before.UpdatedAt.IsZero()
	switch {
	case isStored && (!isValid || code == before.Postcode):
		return geo.Point{Lat: before.Lat, Lon: before.Lon}, nil
	case !isValid:
		return geo.Point{}, model.NewFieldError("postcode", "must be a full UK postcode when no position is given")
	}
	located, err := db.FindPostcode(ctx, code)
	if model.HasErrorCode(err, model.CodeNotFound) {
		return geo.Point{}, model.NewFieldError("postcode", "must be a London postcode when no position is given")
	}
	return located.Point, err
}
