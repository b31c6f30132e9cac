package database

// NullIfZero returns the value of a nullable parameter: nil for the zero value, otherwise a pointer to value.
func NullIfZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}
