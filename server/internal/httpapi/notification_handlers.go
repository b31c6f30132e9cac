package httpapi

import (
	"context"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
	"dozen/server/internal/pagination"
)

func (h *handler) ListNotifications(
	ctx context.Context, request contract.ListNotificationsRequestObject,
) (contract.ListNotificationsResponseObject, error) {
	page, err := h.Notification.ListNotifications(ctx, getMemberID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListNotifications200JSONResponse{
		Items:      pagination.MapItems(page.Items, newNotification),
		NextCursor: page.NextCursor,
	}, nil
}

func (h *handler) MarkNotificationsRead(
	ctx context.Context, request contract.MarkNotificationsReadRequestObject,
) (contract.MarkNotificationsReadResponseObject, error) {
	var err error
	if request.Body.Ids == nil {
		err = h.Notification.MarkAllRead(ctx, getMemberID(ctx))
	} else {
		err = h.Notification.MarkRead(ctx, getMemberID(ctx), *request.Body.Ids)
	}
	if err != nil {
		return nil, err
	}
	return contract.MarkNotificationsRead204Response{}, nil
}

func (h *handler) ClaimNotifications(
	ctx context.Context, _ contract.ClaimNotificationsRequestObject,
) (contract.ClaimNotificationsResponseObject, error) {
	caller := getCaller(ctx)
	rows, err := h.Notification.ClaimNotifications(ctx, caller.MemberID, caller.AuthSessionID)
	if err != nil {
		return nil, err
	}
	return contract.ClaimNotifications200JSONResponse{Items: pagination.MapItems(rows, newNotification)}, nil
}

func (h *handler) GetNotificationSettings(
	ctx context.Context, _ contract.GetNotificationSettingsRequestObject,
) (contract.GetNotificationSettingsResponseObject, error) {
	settings, err := h.Notification.GetSettings(ctx, getMemberID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetNotificationSettings200JSONResponse(newNotificationSettings(settings)), nil
}

func (h *handler) ReplaceNotificationSettings(
	ctx context.Context, request contract.ReplaceNotificationSettingsRequestObject,
) (contract.ReplaceNotificationSettingsResponseObject, error) {
	settings, err := h.Notification.ReplaceSettings(ctx, getMemberID(ctx), notification.Settings{
		DisabledCategories: convertEnums[notification.Category](request.Body.DisabledCategories),
		DailyReminderHour:  int32(request.Body.DailyReminderHour),
	})
	if err != nil {
		return nil, err
	}
	return contract.ReplaceNotificationSettings200JSONResponse(newNotificationSettings(settings)), nil
}

func (h *handler) RegisterDevice(
	ctx context.Context, request contract.RegisterDeviceRequestObject,
) (contract.RegisterDeviceResponseObject, error) {
	if err := h.Notification.RegisterDevice(ctx, getCaller(ctx).AuthSessionID, request.Body.Token); err != nil {
		return nil, err
	}
	return contract.RegisterDevice204Response{}, nil
}

func newNotification(row db.NotificationDetail) contract.Notification {
	return contract.Notification{
		ID:         row.ID,
		Type:       contract.NotificationType(row.Type),
		Category:   contract.NotificationCategory(notification.Type(row.Type).Category()),
		ActorName:  database.NullIfZero(row.ActorName),
		AppID:      row.AppID,
		AppName:    database.NullIfZero(row.AppName),
		TargetID:   row.TargetID,
		DeadlineAt: row.DeadlineAt,
		Amount:     convertOptionalInteger[int](row.Amount),
		IsRead:     row.ReadAt != nil,
		CreatedAt:  row.CreatedAt,
	}
}

func newNotificationSettings(settings notification.Settings) contract.NotificationSettings {
	return contract.NotificationSettings{
		DisabledCategories: convertEnums[contract.NotificationCategory](settings.DisabledCategories),
		DailyReminderHour:  int(settings.DailyReminderHour),
	}
}
