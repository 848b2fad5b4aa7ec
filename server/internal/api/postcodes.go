package api

import "context"

// GetPostcode implements StrictServerInterface.
func (s *Server) GetPostcode(ctx context.Context, request GetPostcodeRequestObject) (GetPostcodeResponseObject, error) {
	postcode, err := s.store.FindPostcode(ctx, request.Code)
	if err != nil {
		return nil, err
	}
	return GetPostcode200JSONResponse{Postcode: postcode.Code, Lat: postcode.Lat, Lon: postcode.Lon}, nil
}
