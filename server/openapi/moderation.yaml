paths:
  /me:
    delete:
      operationId: deleteMe
      summary: Delete the member's account
      description: >-
        Revokes every auth session. It cannot be undone.
      tags: [account]
      x-allow-suspended: true
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /blocks:
    get:
      operationId: listBlockedMembers
      summary: The members whom the member blocked, latest first
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockedMemberPage' }
        default: { $ref: '#/components/responses/Problem' }
  /blocks/{id}:
    put:
      operationId: blockMember
      summary: Hide two members from each other, and stop their proposals and messages
      description: >-
        Repeating it succeeds. 409 `cannot_block_self`.
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unblockMember
      summary: Remove the member's own block
      description: >-
        Repeating it succeeds.
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /abuse-reports:
    post:
      operationId: reportAbuse
      summary: Report a member, an app, a bug report or a message to moderators
      description: >-
        A repeat updates the open case. 409 `cannot_report_self`, `too_many_open_cases`.
      tags: [moderation]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbuseReport' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /bugs/{id}/dispute:
    post:
      operationId: disputeBugReport
      summary: Ask moderators to find a report about the member's own app invalid
      description: >-
        A repeat updates the open case. 409 `dispute_decided`.
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CaseRequest' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /bugs/{id}/start-failure-review:
    post:
      operationId: requestStartFailureReview
      summary: Ask moderators to confirm the member's own `session_failed` report
      description: >-
        A confirmation makes leaving the test free. A repeat updates the open case. 409
        `review_unavailable` for another type of report, and for one that was found invalid;
        `dispute_decided` once a moderator has decided its review.
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CaseRequest' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /admin/queue:
    get:
      operationId: getModerationQueue
      summary: The size of the queue
      tags: [moderation]
      x-moderator-only: true
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationQueue' }
        default: { $ref: '#/components/responses/Problem' }
  /admin/cases:
    get:
      operationId: listModerationCases
      summary: The open cases, oldest first
      description: >-
        Like every part of the queue, it omits what the moderator is a party to.
      tags: [moderation]
      x-moderator-only: true
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/CaseKind' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationCasePage' }
        default: { $ref: '#/components/responses/Problem' }
  /admin/cases/{id}:
    get:
      operationId: getModerationCase
      summary: One open or decided case
      description: >-
        409 `own_case`.
      tags: [moderation]
      x-moderator-only: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationCase' }
        default: { $ref: '#/components/responses/Problem' }
  /admin/cases/{id}/decision:
    post:
      operationId: decideModerationCase
      summary: Close a case with one of its `allowedActions`
      description: >-
        409 `own_case`, `case_closed`, `action_not_allowed`.
      tags: [moderation]
      x-moderator-only: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CaseDecision' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /admin/flags:
    get:
      operationId: listFlagGroups
      summary: The unresolved flags by tester, oldest first
      tags: [moderation]
      x-moderator-only: true
      parameters:
        - { name: reason, in: query, schema: { $ref: '#/components/schemas/FlagReason' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FlagGroupPage' }
        default: { $ref: '#/components/responses/Problem' }
  /admin/dismissals:
    post:
      operationId: dismissQueueItems
      summary: Dismiss cases and flags with one reason
      description: >-
        Skips disputes, and items that are already decided or gone. 409 `own_case`.
      tags: [moderation]
      x-moderator-only: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Dismissal' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DismissalResult' }
        default: { $ref: '#/components/responses/Problem' }
  /admin/drops:
    get:
      operationId: listAutomaticDrops
      summary: The assignments that a deadline dropped, latest first
      tags: [moderation]
      x-moderator-only: true
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentPage' }
        default: { $ref: '#/components/responses/Problem' }
  /admin/suspensions:
    get:
      operationId: listSuspendedMembers
      summary: The suspended members, by name
      tags: [moderation]
      x-moderator-only: true
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SuspendedMemberPage' }
        default: { $ref: '#/components/responses/Problem' }
  /admin/members/{id}:
    get:
      operationId: getMemberReview
      summary: A member's status, live apps and latest assignments
      tags: [moderation]
      x-moderator-only: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberReview' }
        default: { $ref: '#/components/responses/Problem' }
  /admin/members/{id}/suspend:
    post:
      operationId: suspendMember
      summary: Suspend a member, who is shown the reason
      description: >-
        409 `own_case`, `already_suspended`.
      tags: [moderation]
      x-moderator-only: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ModerationReason' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /admin/members/{id}/unsuspend:
    post:
      operationId: unsuspendMember
      summary: Lift a suspension and refund its penalties
      description: >-
        409 `not_suspended`.
      tags: [moderation]
      x-moderator-only: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ModerationReason' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /admin/assignments/{id}/reinstate:
    post:
      operationId: reinstateAssignment
      summary: Reverse a drop and refund its penalty
      description: >-
        409 `own_case`, `assignment_not_dropped`, `reinstatement_unavailable`.
      tags: [moderation]
      x-moderator-only: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ModerationReason' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /admin/apps/{id}/archive:
    post:
      operationId: archiveAppAsModerator
      summary: Archive another member's app
      description: >-
        409 `own_case`, `app_archived`.
      tags: [moderation]
      x-moderator-only: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ModerationReason' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /admin/actions:
    get:
      operationId: listModerationActions
      summary: The audit log, latest first
      tags: [moderation]
      x-moderator-only: true
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationActionPage' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    CaseKind:
      type: string
      enum: [abuse, dispute, start_failure]
    CaseSubjectType:
      type: string
      enum: [member, app, report, message]
    AbuseCategory:
      description: '`package_id_claim` means that the reporter owns the package id of the reported app.'
      type: string
      enum: [spam, harassment, inappropriate, malware, fake_testing, package_id_claim, other]
    ModerationActionType:
      type: string
      enum:
        - dismiss_case
        - dismiss_flag
        - suspend
        - unsuspend
        - reinstate
        - uphold_dispute
        - reject_dispute
        - confirm_start_failure
        - remove_content
        - archive_app
    ReasonText: { type: string, minLength: 1, maxLength: 300 }
    MemberReference:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string, description: Empty for a deleted member. }
    BlockedMember:
      type: object
      required: [id, displayName, blockedAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        blockedAt: { type: string, format: date-time }
    BlockedMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockedMember' } }
        nextCursor: { type: string, nullable: true }
    AbuseReport:
      type: object
      required: [subjectType, subjectId, category]
      properties:
        subjectType: { $ref: '#/components/schemas/CaseSubjectType' }
        subjectId: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/AbuseCategory' }
        note: { type: string, maxLength: 1000 }
    CaseRequest:
      type: object
      required: [note]
      properties:
        note: { type: string, minLength: 1, maxLength: 1000 }
    ModerationQueue:
      description: Counting stops at 100.
      type: object
      required: [caseCount, flagCount]
      properties:
        caseCount: { type: integer }
        flagCount: { type: integer }
    ModerationCase:
      type: object
      required:
        [id, kind, subjectType, subjectId, reporter, accused, note, excerpt, allowedActions, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/CaseKind' }
        subjectType: { $ref: '#/components/schemas/CaseSubjectType' }
        subjectId: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/AbuseCategory' }
        reporter: { $ref: '#/components/schemas/MemberReference' }
        accused: { $ref: '#/components/schemas/MemberReference' }
        app: { $ref: '#/components/schemas/AppSummary' }
        note: { type: string, description: What the reporter wrote. }
        excerpt: { type: string, description: The subject's text when the case was opened. }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/ModerationActionType' } }
        decision: { $ref: '#/components/schemas/ModerationAction' }
        createdAt: { type: string, format: date-time }
    ModerationCasePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModerationCase' } }
        nextCursor: { type: string, nullable: true }
    CaseDecision:
      type: object
      required: [action, reason]
      properties:
        action: { $ref: '#/components/schemas/ModerationActionType' }
        reason: { $ref: '#/components/schemas/ReasonText' }
    ModerationReason:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/ReasonText' }
    FlagGroup:
      type: object
      required: [id, tester, assignments]
      properties:
        id: { type: string, format: uuid, description: The tester's id. }
        tester: { $ref: '#/components/schemas/MemberSummary' }
        assignments: { type: array, items: { $ref: '#/components/schemas/Assignment' } }
    FlagGroupPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FlagGroup' } }
        nextCursor: { type: string, nullable: true }
    Dismissal:
      type: object
      required: [reason]
      properties:
        caseIds: { type: array, items: { type: string, format: uuid }, maxItems: 100 }
        flagIds: { type: array, items: { type: string, format: uuid }, maxItems: 100 }
        reason: { $ref: '#/components/schemas/ReasonText' }
    DismissalResult:
      type: object
      required: [dismissedCount]
      properties:
        dismissedCount: { type: integer }
    SuspendedMember:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        reason:
          type: string
          description: Absent if the suspension was carried over from a deleted account.
    SuspendedMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SuspendedMember' } }
        nextCursor: { type: string, nullable: true }
    MemberReview:
      type: object
      required: [member, isSuspended, apps, assignments, createdAt]
      properties:
        member: { $ref: '#/components/schemas/MemberSummary' }
        isSuspended: { type: boolean }
        suspensionReason: { type: string }
        apps: { type: array, items: { $ref: '#/components/schemas/AppSummary' } }
        assignments: { type: array, items: { $ref: '#/components/schemas/Assignment' } }
        createdAt: { type: string, format: date-time }
    ModerationAction:
      type: object
      required: [id, type, moderator, member, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ModerationActionType' }
        moderator: { $ref: '#/components/schemas/MemberReference' }
        member: { $ref: '#/components/schemas/MemberReference' }
        appName: { type: string }
        reason: { type: string, description: Absent once a member whom it may name is deleted. }
        createdAt: { type: string, format: date-time }
    ModerationActionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModerationAction' } }
        nextCursor: { type: string, nullable: true }
