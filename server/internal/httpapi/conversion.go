package httpapi

import "dozen/server/internal/pagination"

type integer interface{ ~int | ~int32 | ~int64 }

// convertOptionalInteger converts between the integer types of the contract and
// the database. The contract's bounds must keep a request's value within To.
func convertOptionalInteger[To, From integer](value *From) *To {
	if value == nil {
		return nil
	}
	return new(To(*value))
}

// convertEnums converts between the string enums of the contract, the services and the database.
func convertEnums[To, From ~string](values []From) []To {
	return pagination.MapItems(values, func(value From) To { return To(value) })
}

// getValueOrZero returns the zero value for an omitted optional value.
func getValueOrZero[Value any](optional *Value) Value {
	var value Value
	if optional != nil {
		value = *optional
	}
	return value
}
