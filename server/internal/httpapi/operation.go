package httpapi

import (
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"dozen/server/internal/httpapi/contract"
)

// operation holds what the contract declares about one route.
type operation struct {
	// route has its security requirement cleared, because authentication precedes validation.
	route *routers.Route

	isPublic        bool // security: []
	allowsSuspended bool // x-allow-suspended
	isModeratorOnly bool // x-moderator-only
	// keepsTextVerbatim (x-verbatim-text) exempts half-typed values from normalization.
	keepsTextVerbatim bool
	isUpload          bool
	isDownload        bool
}

// loadOperations returns the operations by route name, such as "GET /apps/{id}".
var loadOperations = sync.OnceValues(func() (map[string]operation, error) {
	spec, err := contract.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load the embedded contract: %w", err)
	}
	operations := map[string]operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, declared := range pathItem.Operations() {
			withoutSecurity := *declared
			withoutSecurity.Security = openapi3.NewSecurityRequirements()
			operations[method+" "+path] = operation{
				route: &routers.Route{
					Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: &withoutSecurity,
				},
				isPublic:          declared.Security != nil && len(*declared.Security) == 0,
				allowsSuspended:   hasExtension(declared, "x-allow-suspended"),
				isModeratorOnly:   hasExtension(declared, "x-moderator-only"),
				keepsTextVerbatim: hasExtension(declared, "x-verbatim-text"),
				isUpload:          declared.RequestBody != nil && isOtherThanJSON(declared.RequestBody.Value.Content),
				isDownload:        hasNonJSONResponse(declared),
			}
		}
	}
	return operations, nil
})

func hasExtension(declared *openapi3.Operation, name string) bool {
	isSet, _ := declared.Extensions[name].(bool)
	return isSet
}

func hasNonJSONResponse(declared *openapi3.Operation) bool {
	response := declared.Responses.Value("200")
	return response != nil && isOtherThanJSON(response.Value.Content)
}

func isOtherThanJSON(content openapi3.Content) bool {
	return len(content) > 0 && content["application/json"] == nil
}
