paths:
  /apps/{id}/readiness:
    get:
      operationId: getReadiness
      summary: How the current round of the member's own app compares with what Google looks for
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Readiness' }
        default: { $ref: '#/components/responses/Problem' }
  /me/readiness:
    get:
      operationId: getNewestAppReadiness
      summary: The readiness of the first app of `GET /me/apps`
      description: >-
        Lets a client request both in parallel, before it knows an app's id. 404 for a member
        without an app.
      tags: [readiness]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Readiness' }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/console-count:
    put:
      operationId: recordConsoleCount
      summary: Record the tester count that Play Console shows
      description: >-
        A count below `testerCount` asks the testers to recheck their opt-in, at most once in 24
        hours. 409 `app_archived`.
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConsoleCountUpdate' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/outcome:
    put:
      operationId: recordOutcome
      summary: Record Google's answer to the application
      description: >-
        For a completed app, or while `isPreviousOutcomePending`. A repeat changes nothing.
        409 `app_not_completed`, `already_approved`, `app_archived`.
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OutcomeUpdate' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/rounds:
    post:
      operationId: startRound
      summary: Return a completed app to recruiting
      description: >-
        409 `app_not_completed`, `live_app_limit_reached`, `app_archived`.
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/App' }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/test-plan:
    get:
      operationId: getTestPlan
      summary: The features that the owner asks testers to try
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TestPlan' }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/test-plan/features/{featureId}:
    put:
      operationId: saveFeature
      summary: Add or rename a feature
      description: >-
        409 `test_plan_full`, `app_archived`.
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/FeatureId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FeatureUpdate' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteFeature
      summary: Remove a feature with its ticks and notes
      description: >-
        A repeat changes nothing. 409 `app_archived`.
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/FeatureId'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/test-plan/notes:
    get:
      operationId: listFeatureNotes
      summary: Testers' notes on the features, newest first
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeatureNotePage' }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/releases:
    get:
      operationId: listReleases
      summary: The version codes seen in testers' Sessions, highest first
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReleasePage' }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/releases/{versionCode}:
    put:
      operationId: saveReleaseNotes
      summary: Replace the notes of a release
      description: >-
        404 for a version code that no Session reported. 409 `app_archived`.
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/VersionCode'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReleaseUpdate' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/application:
    get:
      operationId: getApplication
      summary: Drafts for Google's production form, and a summary of the test
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Round'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/application/answers/{question}:
    put:
      operationId: saveApplicationAnswer
      summary: Replace the owner's own answer in the current round
      description: >-
        409 `app_archived`.
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Question'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplicationAnswerUpdate' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /assignments/{id}/feature-ticks/{featureId}:
    put:
      operationId: tickFeature
      summary: Record that the tester tried a feature
      description: >-
        A repeat on the same day replaces the note. 409 `assignment_not_active`.
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/FeatureId'
        - $ref: '#/components/parameters/TickChangedAt'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FeatureTickUpdate' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: untickFeature
      summary: Remove a day's tick and its note
      description: >-
        409 `assignment_not_active`.
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/FeatureId'
        - $ref: '#/components/parameters/TickChangedAt'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /assignments/{id}/next-round:
    post:
      operationId: acceptNewRound
      summary: Accept the new round that a completed assignment is offered
      description: >-
        Returns the new assignment, also on a repeat. 409 `round_not_offered`, `app_at_capacity`,
        `previously_dropped`, `country_mismatch`, `android_version_mismatch`,
        `assignment_limit_reached`, `consent_required`.
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: declineNewRound
      summary: Decline the new round that a completed assignment is offered
      description: Changes nothing without an offer.
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    FeatureId:
      name: featureId
      in: path
      required: true
      description: Generated by the owner's client.
      schema: { type: string, format: uuid }
    TickChangedAt:
      name: changedAt
      in: query
      description: >-
        When the tester made the change, which decides its day. The default is now. A time in the
        future counts as now.
      schema: { type: string, format: date-time }
    VersionCode:
      name: versionCode
      in: path
      required: true
      schema: { type: integer, format: int64, minimum: 0 }
    Round:
      name: round
      in: query
      description: The default is the current round.
      schema: { type: integer, minimum: 1, maximum: 10000 }
    Question:
      name: question
      in: path
      required: true
      schema: { $ref: '#/components/schemas/ApplicationQuestion' }
  schemas:
    App:
      properties:
        estimate: { $ref: '#/components/schemas/EligibilityEstimate' }
    Assignment:
      properties:
        guidance: { $ref: '#/components/schemas/TesterGuidance' }
    EligibilityEstimate:
      description: For the owner, except in Discovery. Play Console decides.
      type: object
      required: [outlook, testerCount, spareTesterCount, flaggedTesterCount]
      properties:
        outlook: { $ref: '#/components/schemas/Outlook' }
        testerCount:
          type: integer
          description: Active, flagged and completed testers whose copy is not from another store.
        spareTesterCount: { type: integer }
        flaggedTesterCount: { type: integer }
        eligibleAt: { type: string, format: date-time }
        eligibleAfterDropoutAt:
          type: string
          format: date-time
          description: The latest `eligibleAt` after one dropout. Absent without a spare tester.
    Outlook:
      description: '`at_risk` means that no spare tester is left if the flagged ones are dropped.'
      type: string
      enum: [too_few_testers, at_risk, on_track, reached, approved, rejected]
    Outcome:
      type: string
      enum: [approved, rejected]
    OutcomeUpdate:
      type: object
      required: [outcome]
      properties:
        outcome: { $ref: '#/components/schemas/Outcome' }
    Readiness:
      type: object
      required: [app, round, dayNumber, estimate, checks, facts, testers]
      properties:
        app: { $ref: '#/components/schemas/AppSummary' }
        round: { type: integer }
        dayNumber: { type: integer }
        estimate: { $ref: '#/components/schemas/EligibilityEstimate' }
        checks: { type: array, items: { $ref: '#/components/schemas/ReadinessCheck' } }
        facts: { $ref: '#/components/schemas/ReadinessFacts' }
        testers:
          type: array
          items: { $ref: '#/components/schemas/TesterEngagement' }
          description: The testers of `estimate.testerCount`, in the order that they joined.
        consoleCount: { $ref: '#/components/schemas/ConsoleCount' }
        outcome: { $ref: '#/components/schemas/Outcome' }
        outcomeAt: { type: string, format: date-time }
        isPreviousOutcomePending:
          type: boolean
          description: >-
            The round began before Google answered the previous one. A rejection then only moves the
            estimate, and an approval becomes `outcome`.
    ReadinessCheck:
      type: object
      required: [kind, status]
      properties:
        kind: { $ref: '#/components/schemas/ReadinessCheckKind' }
        status: { $ref: '#/components/schemas/ReadinessCheckStatus' }
        gap: { $ref: '#/components/schemas/ReadinessGap' }
    ReadinessCheckKind:
      type: string
      enum: [testers, engagement, features, feedback, updates, fixes]
    ReadinessCheckStatus:
      description: '`pending` needs time, and `gap` needs the owner.'
      type: string
      enum: [met, pending, gap]
    ReadinessGap:
      type: string
      enum:
        - console_count_low
        - installer_not_play
        - too_few_testers
        - no_spare_testers
        - low_engagement
        - no_test_plan
        - untried_features
        - little_feedback
        - fix_not_delivered
        - update_due
        - open_reports
        - unverified_fixes
    ReadinessFacts:
      type: object
      required:
        - fullTermTesterCount
        - engagedTesterCount
        - nonPlayTesterCount
        - featureCount
        - untriedFeatures
        - reportCount
        - openReportCount
        - noteCount
        - updateCount
        - fixCount
        - verifiedFixCount
      properties:
        fullTermTesterCount: { type: integer, description: Joined at least 14 days ago. }
        engagedTesterCount: { type: integer, description: More counted than missed days. }
        nonPlayTesterCount: { type: integer }
        featureCount: { type: integer }
        untriedFeatures: { type: array, items: { type: string } }
        reportCount: { type: integer, description: Bugs and feedback that were not found invalid. }
        openReportCount: { type: integer, description: Including those of earlier rounds. }
        noteCount: { type: integer }
        updateCount: { type: integer }
        fixCount: { type: integer, description: Verified or in a version that a tester has. }
        verifiedFixCount: { type: integer }
        latestVersionCode: { type: integer, format: int64 }
        undeliveredVersionCode:
          type: integer
          format: int64
          description: The version of a fix that no tester has after 48 hours.
    TesterEngagement:
      type: object
      required: [assignmentId, displayName, days, countedDayCount]
      properties:
        assignmentId: { type: string, format: uuid }
        displayName: { type: string }
        days: { type: array, items: { $ref: '#/components/schemas/DayState' } }
        countedDayCount: { type: integer, description: Of `days`. }
    ConsoleCount:
      type: object
      required: [testerCount, ownTesterCount, recordedAt]
      properties:
        testerCount: { type: integer }
        ownTesterCount: { type: integer, description: The app's `testerCount` at `recordedAt`. }
        recordedAt: { type: string, format: date-time }
    ConsoleCountUpdate:
      type: object
      required: [testerCount]
      properties:
        testerCount: { type: integer, minimum: 0, maximum: 99999 }
    TestPlan:
      type: object
      required: [features]
      properties:
        features: { type: array, items: { $ref: '#/components/schemas/Feature' }, maxItems: 20 }
    Feature:
      type: object
      required: [id, title, testerCount]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        testerCount: { type: integer, description: The testers who ticked it in this round. }
    FeatureUpdate:
      type: object
      required: [title]
      properties:
        title: { type: string, maxLength: 80 }
    FeatureTickUpdate:
      type: object
      properties:
        note: { type: string, maxLength: 500 }
    FeatureNote:
      type: object
      required: [id, featureTitle, testerName, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        featureTitle: { type: string }
        testerName: { type: string }
        text: { type: string }
        createdAt: { type: string, format: date-time }
    FeatureNotePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FeatureNote' } }
        nextCursor: { type: string, nullable: true }
    Release:
      type: object
      required: [versionCode, isUpdate, testerCount, fixCount, firstSeenAt]
      properties:
        versionCode: { type: integer, format: int64 }
        notes: { type: string }
        isUpdate: { type: boolean, description: Newer than every version seen before it. }
        testerCount: { type: integer, description: Current testers who last opened this version. }
        fixCount: { type: integer }
        firstSeenAt: { type: string, format: date-time }
    ReleasePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Release' } }
        nextCursor: { type: string, nullable: true }
    ReleaseUpdate:
      type: object
      required: [notes]
      properties:
        notes: { type: string, maxLength: 500, description: Empty removes them. }
    Application:
      type: object
      required: [round, currentRound, isSnapshot, drafts, summary]
      properties:
        round: { type: integer }
        currentRound: { type: integer }
        isSnapshot:
          type: boolean
          description: The round has an outcome or has ended, so its drafts no longer change.
        drafts: { type: array, items: { $ref: '#/components/schemas/ApplicationDraft' } }
        summary: { type: string }
    ApplicationQuestion:
      type: string
      enum:
        - recruitment
        - recruitment_ease
        - engagement
        - feedback
        - audience
        - value
        - expected_installs
        - changes
        - readiness
        - differences
    ApplicationDraft:
      type: object
      required: [question, gaps]
      properties:
        question: { $ref: '#/components/schemas/ApplicationQuestion' }
        text:
          type: string
          maxLength: 300
          description: From recorded facts only. Absent when there is none.
        gaps: { type: array, items: { $ref: '#/components/schemas/ApplicationGap' } }
        answer: { type: string, maxLength: 300, description: The owner's own text. }
    ApplicationGap:
      description: A fact that the answer needs and that is not recorded.
      type: string
      enum:
        - no_testers
        - test_not_started
        - too_few_full_term_testers
        - no_features_tried
        - no_feedback
        - no_updates
        - no_fixes
        - owner_knowledge
    ApplicationAnswerUpdate:
      type: object
      required: [answer]
      properties:
        answer: { type: string, maxLength: 300, description: Empty removes it. }
    TesterGuidance:
      description: For the tester, in `GET /assignments` and `GET /assignments/{id}`.
      type: object
      properties:
        suggestion: { $ref: '#/components/schemas/FeatureSuggestion' }
        newerRelease: { $ref: '#/components/schemas/NewerRelease' }
        isOptInRecheckRequested: { type: boolean }
        followUp: { $ref: '#/components/schemas/FollowUp' }
        stayOptedInUntil:
          type: string
          format: date-time
          description: Set with the follow-up `stay_opted_in`.
    FeatureSuggestion:
      description: The feature for the tester's current calendar day.
      type: object
      required: [featureId, title, isTicked]
      properties:
        featureId: { type: string, format: uuid }
        title: { type: string }
        isTicked: { type: boolean }
        note: { type: string }
    NewerRelease:
      type: object
      required: [versionCode]
      properties:
        versionCode: { type: integer, format: int64 }
        notes: { type: string }
    FollowUp:
      description: What a completed assignment asks of its tester, or why it asks nothing more.
      type: string
      enum: [stay_opted_in, approved, rejected, new_round_offered, released]
