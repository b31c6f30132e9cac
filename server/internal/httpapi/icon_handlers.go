package httpapi

import (
	"context"

	"dozen/server/internal/apperror"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/imagestore"
)

// iconCacheControl allows caching for a year, because a replaced icon gets a new key.
const iconCacheControl = "public, max-age=31536000, immutable"

func (h *handler) GetIcon(ctx context.Context, request contract.GetIconRequestObject) (contract.GetIconResponseObject, error) {
	if !imagestore.IsIconKey(request.Key) {
		return nil, apperror.NotFound()
	}
	icon, err := imagestore.OpenImage(ctx, h.Images.Store(), request.Key)
	if err != nil {
		return nil, err
	}
	return contract.GetIcon200ImagePngResponse{
		Body:          icon.Body,
		ContentLength: icon.Size,
		Headers:       contract.GetIcon200ResponseHeaders{CacheControl: iconCacheControl},
	}, nil
}
