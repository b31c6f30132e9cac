paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: The inbox, newest first
      tags: [notifications]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark the given notifications as read, or all without `ids`
      tags: [notifications]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationSelection' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/deliveries:
    post:
      operationId: claimNotifications
      summary: Take the notifications that this phone has yet to show
      description: >-
        Returns unread notifications of enabled categories, each at most once per phone.
      tags: [notifications]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationDelivery' }
        default: { $ref: '#/components/responses/Problem' }
  /notification-settings:
    get:
      operationId: getNotificationSettings
      summary: The notification settings
      tags: [notifications]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationSettings' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: replaceNotificationSettings
      summary: Replace the notification settings
      tags: [notifications]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationSettings' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationSettings' }
        default: { $ref: '#/components/responses/Problem' }
  /devices:
    post:
      operationId: registerDevice
      summary: Register this phone for notifications
      tags: [notifications]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceRegistration' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    NotificationType:
      description: The comment beside a value names what `targetId` identifies.
      type: string
      enum:
        - handshake_received # handshake
        - handshake_accepted # handshake
        - handshake_declined # handshake
        - handshake_expired # handshake
        - app_registered
        - tester_joined # assignment
        - test_started
        - test_completed
        - estimate_reached
        - assignment_completed # assignment
        - opt_in_reminder # assignment
        - assignment_flagged # assignment
        - tester_flagged # assignment
        - tester_recovered # assignment
        - assignment_dropped # assignment
        - assignment_ended # assignment
        - tester_dropped # assignment
        - assignment_reinstated # assignment
        - reinstatement_refused # assignment
        - tester_count_low
        - installer_not_play # assignment
        - tester_installer_not_play # assignment
        - opt_in_recheck # assignment
        - stay_opted_in # assignment
        - app_approved # assignment
        - new_round_offered # assignment
        - replacement_offered # offer
        - replacement_requested # request
        - replacement_filled # request
        - report_received # report
        - report_fixed # report
        - report_verified # report
        - report_reopened # report
        - retest_requested # report
        - track_misconfigured
        - message_received # assignment
        - dispute_decided # report
        - start_failure_confirmed # assignment
        - content_removed # no longer sent, but stored inboxes hold it
        - name_removed
        - app_content_removed
        - report_removed # assignment
        - message_removed # assignment
        - app_archived_by_moderator
        - draft_reminder
        - purchase_credited
        - purchase_refunded
        - moderation_case_opened # case
    NotificationCategory:
      type: string
      enum: [handshakes, daily_reminder, deadlines, reports, offers, drafts, moderation]
    Notification:
      type: object
      required: [id, type, category, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NotificationType' }
        category: { $ref: '#/components/schemas/NotificationCategory' }
        actorName: { type: string }
        appId: { type: string, format: uuid }
        appName: { type: string }
        targetId: { type: string, format: uuid }
        deadlineAt: { type: string, format: date-time }
        amount:
          type: integer
          description: Credits, or a tester count.
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
    NotificationSelection:
      type: object
      properties:
        ids: { type: array, items: { type: string, format: uuid }, maxItems: 100 }
    NotificationDelivery:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
    NotificationSettings:
      type: object
      required: [disabledCategories, dailyReminderHour]
      properties:
        disabledCategories:
          type: array
          items: { $ref: '#/components/schemas/NotificationCategory' }
          maxItems: 7
        dailyReminderHour: { type: integer, minimum: 0, maximum: 23 }
    DeviceRegistration:
      type: object
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 256 }
    LiveTopic:
      description: The data to refetch. `resync` means all of it.
      type: string
      enum:
        [
          resync,
          me,
          apps,
          handshakes,
          assignments,
          offers,
          credits,
          notifications,
          reports,
          messages,
          moderation,
        ]
    LiveEvent:
      description: A message of the WebSocket at `/live`.
      type: object
      required: [topic]
      properties:
        topic: { $ref: '#/components/schemas/LiveTopic' }
