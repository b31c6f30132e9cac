// Package server holds the code generation steps of the Dozen server.
package server

// openapi.yaml is the deep merge of the fragments in openapi/, one per area.
//go:generate sh -c "go tool -modfile=tools/go.mod yq eval-all --from-file openapi/merge.yq openapi/*.yaml > openapi.yaml"
//go:generate go tool -modfile=tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
//go:generate go tool -modfile=tools/go.mod sqlc generate
