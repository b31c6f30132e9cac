paths:
  /assignments:
    get:
      operationId: listAssignments
      summary: The member's own assignments, open ones first
      tags: [assignments]
      parameters:
        - { name: scope, in: query, schema: { $ref: '#/components/schemas/AssignmentScope' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentPage' }
        default: { $ref: '#/components/responses/Problem' }
  /assignments/{id}:
    get:
      operationId: getAssignment
      summary: One assignment, for its tester or the app's owner
      tags: [assignments]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Problem' }
  /assignments/{id}/opt-in:
    post:
      operationId: confirmOptIn
      summary: Record "I opted in"
      description: >-
        409 `assignment_ended`.
      tags: [assignments]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Problem' }
  /assignments/{id}/leave:
    post:
      operationId: leaveAssignment
      summary: Stop testing, with the result that `leaveOutcome` names
      description: >-
        409 `assignment_ended`.
      tags: [assignments]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/assignments:
    get:
      operationId: listAppAssignments
      summary: The testers of the member's own app
      tags: [assignments]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: scope, in: query, schema: { $ref: '#/components/schemas/AssignmentScope' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentPage' }
        default: { $ref: '#/components/responses/Problem' }
  /sessions:
    post:
      operationId: recordSession
      summary: Record that the member opened an app under test
      description: >-
        A replay returns the stored Session. Field codes of `openedAt` are `in_future`, `too_old`
        and `before_assignment`.
      tags: [assignments]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionReport' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /install-checks:
    post:
      operationId: recordInstallChecks
      summary: Report whether the assigned apps are installed
      description: >-
        Results for ended or unknown assignments are ignored.
      tags: [assignments]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InstallCheckReport' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    AssignmentState:
      type: string
      enum: [pending_optin, active, flagged, dropped, completed]
    AssignmentScope:
      type: string
      enum: [open, ended]
    AssignmentOrigin:
      type: string
      enum: [handshake, replacement, invite, new_round]
    DropReason:
      type: string
      enum:
        [
          uninstalled,
          inactive,
          opt_in_deadline,
          left,
          app_archived,
          tester_suspended,
          member_deleted,
        ]
    FlagReason:
      type: string
      enum: [uninstalled, inactive]
    DayState:
      description: '`paused` is a past day without a Session that a `session_failed` report excuses.'
      type: string
      enum: [counted, missed, paused, today, future]
    LeaveOutcome:
      description: What leaving does now. `completion` means that the commitment is met.
      type: string
      enum: [penalty, free, completion]
    ReinstatementRefusal:
      description: Why a Session that arrived after the drop did not reinstate the assignment.
      type: string
      enum: [not_dropped_for_inactivity, drop_not_prevented, already_reinstated, test_unavailable]
    Flag:
      type: object
      required: [id, assignmentId, reason, resolved, dropAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        assignmentId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/FlagReason' }
        resolved: { type: boolean }
        dropAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    Assignment:
      type: object
      required:
        [
          id,
          appId,
          app,
          owner,
          testerId,
          tester,
          origin,
          external,
          state,
          optedIn,
          optInUrl,
          storeUrl,
          dayNumber,
          days,
          countedDayCount,
          missedDays,
          isTodayCounted,
          todayEndsAt,
          earnedCredits,
          isPaused,
          isPenalized,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        appId: { type: string, format: uuid }
        app: { $ref: '#/components/schemas/AppSummary' }
        owner: { $ref: '#/components/schemas/MemberSummary' }
        testerId: { type: string, format: uuid }
        tester: { $ref: '#/components/schemas/MemberSummary' }
        handshakeId: { type: string, format: uuid }
        origin: { $ref: '#/components/schemas/AssignmentOrigin' }
        external: { type: boolean }
        state: { $ref: '#/components/schemas/AssignmentState' }
        optedIn: { type: boolean }
        optInUrl: { type: string }
        storeUrl: { type: string }
        joinedAt: { type: string, format: date-time }
        lastSessionAt: { type: string, format: date-time }
        dayNumber:
          type: integer
          description: 0 before activation, then 1 to 14.
        days:
          type: array
          items: { $ref: '#/components/schemas/DayState' }
          minItems: 14
          maxItems: 14
          description: The tester's first 14 calendar days, later the last 14.
        countedDayCount: { type: integer }
        missedDays: { type: integer }
        isTodayCounted: { type: boolean }
        todayEndsAt:
          type: string
          format: date-time
          description: The tester's next midnight, after which `isTodayCounted` is outdated.
        earnedCredits:
          type: integer
          description: From this app in this round.
        flag: { $ref: '#/components/schemas/Flag' }
        optInDeadlineAt: { type: string, format: date-time }
        inactiveFlagAt:
          type: string
          format: date-time
          description: When the assignment is flagged unless a Session counts first.
        pausedUntil: { type: string, format: date-time }
        isPaused:
          type: boolean
          description: Also true, without `pausedUntil`, while the owner is suspended.
        isInstalledFromPlay:
          type: boolean
          description: Absent while the installer is unknown.
        versionCode: { type: integer, format: int64 }
        accessNotes:
          type: string
          description: For the tester of an open assignment.
        leaveOutcome: { $ref: '#/components/schemas/LeaveOutcome' }
        extraDaysEndAt:
          type: string
          format: date-time
          description: When the commitment is met. Set for the tester of an open assignment between their own 14 days and then.
        dropReason: { $ref: '#/components/schemas/DropReason' }
        isPenalized: { type: boolean }
        penaltyCredits:
          type: integer
          description: What the penalty took. Set when `isPenalized`.
        reinstatementRefusal: { $ref: '#/components/schemas/ReinstatementRefusal' }
        endedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    AssignmentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Assignment' } }
        nextCursor: { type: string, nullable: true }
        roundOffers:
          type: array
          items: { $ref: '#/components/schemas/Assignment' }
          description: >-
            On the first page of `GET /assignments?scope=ended`, the assignments of all pages that
            are offered a new round.
    SessionReport:
      type: object
      required: [id, assignmentId, openedAt, timeZone, installed]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client.
        assignmentId: { type: string, format: uuid }
        openedAt: { type: string, format: date-time }
        timeZone: { type: string, maxLength: 64 }
        installed: { type: boolean }
        installerPackageName: { type: string, maxLength: 255 }
        versionCode: { type: integer, format: int64, minimum: 0 }
    Session:
      type: object
      required: [id, assignmentId, day, installed, counted, openedAt]
      properties:
        id: { type: string, format: uuid }
        assignmentId: { type: string, format: uuid }
        day: { type: string, format: date }
        installed: { type: boolean }
        counted: { type: boolean }
        openedAt: { type: string, format: date-time }
    InstallCheckReport:
      type: object
      required: [checkedAt, results]
      properties:
        checkedAt: { type: string, format: date-time }
        results:
          type: array
          items: { $ref: '#/components/schemas/InstallCheckResult' }
          maxItems: 100
    InstallCheckResult:
      type: object
      required: [assignmentId, installed]
      properties:
        assignmentId: { type: string, format: uuid }
        installed: { type: boolean }
