// Package convert holds the generic conversions between models and generated API types.
package convert

import "github.com/oapi-codegen/nullable"

// MapSlice applies transform to every item. The result is never nil, so it encodes as a JSON array.
func MapSlice[From, To any](items []From, transform func(From) To) []To {
	results := make([]To, len(items))
	for index, item := range items {
		results[index] = transform(item)
	}
	return results
}

// MapPointer applies transform to an optional value and keeps nil.
func MapPointer[From, To any](optional *From, transform func(From) To) *To {
	if optional == nil {
		return nil
	}
	return new(transform(*optional))
}

// GetOrDefault returns the value of an optional field, or defaultValue when it is absent.
func GetOrDefault[T any](optional *T, defaultValue T) T {
	if optional == nil {
		return defaultValue
	}
	return *optional
}

// GetNullableOrDefault returns the value of a PATCH field: nil when it is null, defaultValue when it is absent.
func GetNullableOrDefault[T any](field nullable.Nullable[T], defaultValue *T) *T {
	if !field.IsSpecified() {
		return defaultValue
	}
	if field.IsNull() {
		return nil
	}
	return new(field.MustGet())
}
