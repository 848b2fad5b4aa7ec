package photo

import (
	"image"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta"
	"github.com/kovidgoyal/imaging/prism/meta/icc"
)

// transformsByOrientation maps each EXIF orientation to the transform that makes the image upright.
var transformsByOrientation = map[int]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// applyOrientation returns picture unchanged when metadata has no readable orientation.
func applyOrientation(picture image.Image, metadata *meta.Data) image.Image {
	tags, _ := metadata.Exif() // A damaged subdirectory returns an error beside the readable tags.
	if tags == nil {
		return picture
	}
	tag, err := tags.Get("Orientation")
	if err != nil || tag.Count == 0 {
		return picture
	}
	orientation, err := tag.Int(0)
	if transform := transformsByOrientation[orientation]; err == nil && transform != nil {
		return transform(picture)
	}
	return picture
}

// convertToSRGB returns picture unchanged when metadata has no usable RGB colour profile.
func convertToSRGB(picture image.Image, metadata *meta.Data) image.Image {
	profile, err := metadata.ICCProfile()
	if err != nil || profile == nil || profile.Header.DataColorSpace != icc.ColorSpaceRGB {
		return picture
	}
	converted, err := imaging.ConvertToSRGB(profile, imaging.Relative, true, picture)
	if err != nil {
		return picture
	}
	return converted
}
