package model

import "github.com/google/uuid"

// Photo attaches a stored image to a venue or an event.
type Photo struct {
	ID      uuid.UUID `json:"id"`
	Credit  string    `json:"credit"`
	AltText string    `json:"altText"`
}

// PhotoSizes holds the JPEG data of a stored image.
type PhotoSizes struct {
	Thumbnail []byte
	Cover     []byte
}

func (v *validator) checkPhoto(photo *Photo) {
	if photo != nil {
		v.checkText("photo.credit", photo.Credit, 200)
		v.checkText("photo.altText", photo.AltText, 300)
	}
}
