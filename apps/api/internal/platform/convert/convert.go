// Package convert holds the generic conversions between models and generated API types.
package convert

// MapSlice applies transform to every item. The result is never nil, so it encodes as a JSON array.
func MapSlice[From, To any](items []From, transform func(From) To) []To {
	results := make([]To, len(items))
	for index, item := range items {
		results[index] = transform(item)
	}
	return results
}

// GetOrDefault returns the value of an optional field, or defaultValue when it is absent.
func GetOrDefault[T any](optional *T, defaultValue T) T {
	if optional == nil {
		return defaultValue
	}
	return *optional
}
