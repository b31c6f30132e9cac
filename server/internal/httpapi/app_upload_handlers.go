package httpapi

import (
	"context"
	"io"
	"mime/multipart"

	"dozen/server/internal/apperror"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/imagestore"
)

const iconField = "icon"

func (h *handler) CreateApp(
	ctx context.Context, request contract.CreateAppRequestObject,
) (contract.CreateAppResponseObject, error) {
	batch := h.Images.NewBatch()
	defer batch.Discard(ctx)
	form, iconKey, err := readFormWithIcon(ctx, request.Body, batch)
	if err != nil {
		return nil, err
	}
	registration := exchange.Registration{
		ClientID:       form.getOptionalUUID("id"),
		Name:           form.getText("name"),
		PackageID:      form.getText("packageId"),
		Description:    form.getText("description"),
		GroupConfirmed: form.getBool("groupConfirmed"),
		IconKey:        iconKey,
	}
	if err := form.getError(); err != nil {
		return nil, err
	}
	view, err := h.Exchange.RegisterApp(ctx, getMemberID(ctx), registration)
	if err != nil {
		batch.KeepIfCommitIsPossible(err)
		return nil, err
	}
	// A replay returns the app with the icon of the first request.
	if getValueOrZero(view.App.IconKey) == getValueOrZero(iconKey) {
		batch.Keep()
	}
	return contract.CreateApp201JSONResponse(newDetailedApp(view)), nil
}

func (h *handler) ReplaceAppIcon(
	ctx context.Context, request contract.ReplaceAppIconRequestObject,
) (contract.ReplaceAppIconResponseObject, error) {
	batch := h.Images.NewBatch()
	defer batch.Discard(ctx)
	_, iconKey, err := readFormWithIcon(ctx, request.Body, batch)
	if err != nil {
		return nil, err
	}
	if iconKey == nil {
		return nil, apperror.InvalidField(iconField, apperror.FieldRequired)
	}
	view, err := h.Exchange.ReplaceAppIcon(ctx, getMemberID(ctx), request.ID, iconKey)
	batch.KeepIfCommitIsPossible(err)
	if err != nil {
		return nil, err
	}
	return contract.ReplaceAppIcon200JSONResponse(newDetailedApp(view)), nil
}

// readFormWithIcon saves the form's icon in batch. iconKey is nil if the form has none.
func readFormWithIcon(
	ctx context.Context, body *multipart.Reader, batch *imagestore.Batch,
) (form *multipartForm, iconKey *string, err error) {
	form, err = readMultipartForm(body, filePart{
		field:    iconField,
		maxCount: 1,
		maxBytes: imagestore.MaxFileBytes,
		consume: func(file io.Reader) error {
			key, err := batch.SaveIcon(ctx, file)
			iconKey = &key
			return err
		},
	})
	return form, iconKey, err
}
