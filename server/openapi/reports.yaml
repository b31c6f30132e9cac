paths:
  /bugs:
    get:
      operationId: listOwnBugReports
      summary: The reports that the member filed, newest first
      tags: [reports]
      parameters:
        - { name: assignmentId, in: query, schema: { type: string, format: uuid } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/BugReportStatus' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BugReportPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createBugReport
      summary: File a report about an app that the member tests
      description: >-
        A replay returns the stored report. 409 `assignment_ended` when the report was written after
        the tester was dropped. A refused image is the field `images[N]`, counted from 0, with the
        code `too_many`, `image_too_large`, `image_too_many_pixels`, `image_unsupported_type` or
        `image_corrupt`.
      tags: [reports]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/BugReportSubmission' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BugReport' }
        default: { $ref: '#/components/responses/Problem' }
  /bugs/{id}:
    get:
      operationId: getBugReport
      summary: One report, for its reporter, the app's owner or a moderator
      tags: [reports]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BugReport' }
        default: { $ref: '#/components/responses/Problem' }
  /bugs/{id}/read:
    post:
      operationId: markBugReportRead
      summary: Record that the app's owner has read the report
      tags: [reports]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /bugs/{id}/status:
    put:
      operationId: changeBugReportStatus
      summary: Move the report to one of its `allowedStatuses`
      description: >-
        Repeating a change succeeds. 409 `report_status_not_allowed`.
      tags: [reports]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BugReportStatusChange' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BugReport' }
        default: { $ref: '#/components/responses/Problem' }
  /bugs/{id}/images/{index}:
    get:
      operationId: getBugReportImage
      summary: A screenshot, for the reporter, the app's owner or a moderator
      tags: [reports]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: index, in: path, required: true, schema: { type: integer, format: int32 } }
        - { name: thumbnail, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: Success.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/bugs:
    get:
      operationId: listAppBugReports
      summary: The reports about the member's own app, newest first
      tags: [reports]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: type, in: query, schema: { $ref: '#/components/schemas/BugReportType' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/BugReportStatus' } }
        - { name: unreadOnly, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BugReportPage' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    AppOverview:
      properties:
        reportCount: { type: integer }
        unreadReportCount: { type: integer }
    BugReportType:
      type: string
      enum: [bug, session_failed, feedback]
    BugReportStatus:
      type: string
      enum: [open, fixed, verified, closed]
    DisputeState:
      description: '`upheld` means that a moderator found the report invalid.'
      type: string
      enum: [pending, upheld, rejected]
    BugReportSubmission:
      type: object
      required: [id, assignmentId, type, title, steps, createdAt]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, and returned as `clientId`.
        assignmentId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/BugReportType' }
        title: { type: string, minLength: 1, maxLength: 80 }
        steps: { type: string, maxLength: 2000 }
        createdAt:
          type: string
          format: date-time
          description: When it was written. Limited to the time from the assignment's creation to now.
        timeZone:
          type: string
          maxLength: 64
          description: Decides the report's day. The default is the member's time zone.
        deviceModel: { type: string, maxLength: 100 }
        androidVersion: { type: string, maxLength: 40 }
        versionCode: { type: integer, format: int64, minimum: 0 }
        images:
          type: array
          items: { type: string, format: binary }
          maxItems: 3
    BugReportStatusChange:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/BugReportStatus' }
        fixedVersionCode:
          type: integer
          format: int64
          minimum: 1
          maximum: 2100000000
          description: Required with `fixed`.
        fixNote:
          type: string
          maxLength: 200
          description: With `fixed`, what changed.
    BugReportImage:
      type: object
      required: [url, thumbnailUrl, width, height]
      properties:
        url: { type: string }
        thumbnailUrl: { type: string }
        width: { type: integer }
        height: { type: integer }
    BugReportFix:
      description: >-
        Present while the status is `fixed` or `verified`, except for a reporter who blocked the
        owner or is blocked by them.
      type: object
      required: [versionCode, fixedAt, isInstalledByReporter]
      properties:
        versionCode: { type: integer, format: int64 }
        note: { type: string }
        fixedAt: { type: string, format: date-time }
        isInstalledByReporter:
          type: boolean
          description: A Session of the reporter had this version code or a later one.
    BugReport:
      type: object
      required:
        [
          id,
          clientId,
          assignmentId,
          appId,
          app,
          ownerId,
          reporter,
          round,
          type,
          title,
          steps,
          imageUrls,
          images,
          status,
          allowedStatuses,
          isUnread,
          unreadMessageCount,
          day,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        assignmentId: { type: string, format: uuid }
        appId: { type: string, format: uuid }
        app: { $ref: '#/components/schemas/AppSummary' }
        ownerId: { type: string, format: uuid }
        reporter: { $ref: '#/components/schemas/MemberSummary' }
        round: { type: integer }
        type: { $ref: '#/components/schemas/BugReportType' }
        title: { type: string }
        steps: { type: string }
        imageUrls:
          type: array
          items: { type: string }
          maxItems: 3
          description: Relative to the server's address. They need the Bearer header.
        images:
          type: array
          items: { $ref: '#/components/schemas/BugReportImage' }
          maxItems: 3
        deviceModel: { type: string }
        androidVersion: { type: string }
        versionCode: { type: integer, format: int64 }
        status: { $ref: '#/components/schemas/BugReportStatus' }
        allowedStatuses:
          type: array
          items: { $ref: '#/components/schemas/BugReportStatus' }
          description: The statuses that the viewer can set.
        fix: { $ref: '#/components/schemas/BugReportFix' }
        reopenedAt: { type: string, format: date-time }
        disputeState: { $ref: '#/components/schemas/DisputeState' }
        isUnread:
          type: boolean
          description: For the owner, until it is read, and again after the reporter reopens it.
        unreadMessageCount:
          type: integer
          description: The viewer's unread messages that refer to this report.
        day: { type: string, format: date }
        createdAt: { type: string, format: date-time }
    BugReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BugReport' } }
        nextCursor: { type: string, nullable: true }
