package httpapi

import (
	"context"

	"github.com/google/uuid"

	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/message"
	"dozen/server/internal/pagination"
)

func (h *handler) ListMessages(
	ctx context.Context, request contract.ListMessagesRequestObject,
) (contract.ListMessagesResponseObject, error) {
	viewerID, params := getMemberID(ctx), request.Params
	thread, page, err := h.Messages.ListMessages(ctx, viewerID, request.ID, params.ReportID, pagination.NewRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListMessages200JSONResponse{
		Thread: contract.MessageThread{
			App: newAppSummary(thread.App), Counterpart: newMemberSummary(thread.Counterpart), IsClosed: thread.IsClosed,
		},
		Items:      pagination.MapItems(page.Items, func(row message.Message) contract.Message { return newMessage(row, viewerID) }),
		NextCursor: page.NextCursor,
	}, nil
}

func (h *handler) SendMessage(
	ctx context.Context, request contract.SendMessageRequestObject,
) (contract.SendMessageResponseObject, error) {
	senderID := getMemberID(ctx)
	sent, err := h.Messages.SendMessage(ctx, senderID, message.Submission{
		ClientID: request.Body.ID, AssignmentID: request.ID, ReportID: request.Body.ReportID, Text: request.Body.Text,
	})
	if err != nil {
		return nil, err
	}
	return contract.SendMessage201JSONResponse(newMessage(sent, senderID)), nil
}

func (h *handler) MarkMessagesRead(
	ctx context.Context, request contract.MarkMessagesReadRequestObject,
) (contract.MarkMessagesReadResponseObject, error) {
	if err := h.Messages.MarkRead(ctx, getMemberID(ctx), request.ID, request.Body.LastMessageID, request.Body.ReportID); err != nil {
		return nil, err
	}
	return contract.MarkMessagesRead204Response{}, nil
}

func newMessage(row message.Message, viewerID uuid.UUID) contract.Message {
	stored := row.Message
	isOwn := stored.SenderID == viewerID
	converted := contract.Message{
		ID:           stored.ID,
		ClientID:     stored.ClientID,
		AssignmentID: stored.AssignmentID,
		SenderID:     stored.SenderID,
		IsOwn:        isOwn,
		Text:         stored.Text,
		IsUnread:     !isOwn && !stored.IsRead,
		CreatedAt:    stored.CreatedAt,
	}
	if stored.ReportID != nil {
		converted.Report = &contract.MessageReport{ID: *stored.ReportID, Title: *row.ReportTitle}
	}
	return converted
}
