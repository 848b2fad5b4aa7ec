package api

// convertEach returns the converted values. The result is never nil, so it encodes as a JSON array.
func convertEach[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}
