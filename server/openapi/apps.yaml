paths:
  /apps:
    get:
      operationId: listApps
      summary: Discovery, ranked
      tags: [apps]
      parameters:
        - { name: needsTesters, in: query, schema: { type: boolean } }
        - { name: query, in: query, schema: { type: string, maxLength: 200 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createApp
      summary: Register an app
      description: >-
        Deletes the draft. `packageId` may be a Play listing or opt-in link. 409
        `package_id_taken`, `live_app_limit_reached`, `profile_incomplete`. Field codes of
        `packageId` are `required`, `too_long`, `internal_test_link`, `too_few_segments`,
        `empty_segment`, `invalid_segment_start` and `invalid_character`.
      tags: [apps]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/AppRegistration' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/App' }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}:
    get:
      operationId: getApp
      summary: One app, with its testers and what the viewer can do
      tags: [apps]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/App' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateApp
      summary: Change the given fields of the member's own app
      description: >-
        409 `package_id_taken`, `package_id_locked`, `app_archived`.
      tags: [apps]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/App' }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/icon:
    put:
      operationId: replaceAppIcon
      summary: Replace the icon
      tags: [apps]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/AppIconUpload' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/App' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAppIcon
      summary: Remove the icon
      tags: [apps]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/App' }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/requirements:
    put:
      operationId: replaceAppRequirements
      summary: Say who can test the app
      tags: [apps]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppRequirements' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/App' }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/archive:
    post:
      operationId: archiveApp
      summary: Archive the app and end its assignments without penalty
      tags: [apps]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/App' }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/boosts:
    post:
      operationId: boostApp
      summary: Spend credits on 24 hours at the top of Discovery
      description: >-
        409 `insufficient_credits`, `app_not_live`.
      tags: [apps]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BoostRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/App' }
        default: { $ref: '#/components/responses/Problem' }
  /draft:
    get:
      operationId: getDraft
      summary: The unfinished registration
      description: >-
        404 when there is none.
      tags: [apps]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Draft' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveDraft
      x-verbatim-text: true
      summary: Store the draft unless a later edit exists
      description: >-
        Returns the later of the two drafts. 409 `draft_closed` when a submit or a discard came
        at or after `updatedAt`. Blank fields leave no draft.
      tags: [apps]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DraftUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Draft' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: discardDraft
      summary: Discard the draft
      tags: [apps]
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /members/{id}:
    get:
      operationId: getMemberProfile
      summary: Another member's public profile
      tags: [apps]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberProfile' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    AppStatus:
      type: string
      enum: [draft, recruiting, testing, completed, archived]
    SetupStep:
      type: string
      enum: [release_published, opt_in_link_checked, countries_set]
    AppSummary:
      type: object
      required: [id, name, packageId, status]
      properties:
        id: { type: string, format: uuid }
        name:
          type: string
          description: Empty when the owner deleted their account.
        packageId: { type: string }
        iconUrl:
          type: string
          description: Relative to the server's address.
        status: { $ref: '#/components/schemas/AppStatus' }
        price:
          type: string
          description: Absent for a free app.
    App:
      type: object
      required:
        [
          id,
          ownerId,
          owner,
          name,
          packageId,
          groupConfirmed,
          status,
          testerCount,
          dayNumber,
          isOwn,
          isBoosted,
          isAtCapacity,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        owner: { $ref: '#/components/schemas/MemberSummary' }
        name: { type: string }
        packageId: { type: string }
        iconUrl:
          type: string
          description: Relative to the server's address.
        description: { type: string }
        groupConfirmed: { type: boolean }
        status: { $ref: '#/components/schemas/AppStatus' }
        testerCount: { type: integer }
        dayNumber:
          type: integer
          description: 0 while recruiting, then 1 to 14.
        testStartAt: { type: string, format: date-time }
        isOwn: { type: boolean }
        isBoosted: { type: boolean }
        isAtCapacity: { type: boolean }
        price:
          type: string
          description: Absent for a free app.
        createdAt: { type: string, format: date-time }
        eligibleAt:
          type: string
          format: date-time
          description: For the owner. An estimate of when Google's rule is met.
        detail: { $ref: '#/components/schemas/AppDetail' }
        settings: { $ref: '#/components/schemas/AppSettings' }
    AppDetail:
      description: Present when one app is requested, absent in Discovery.
      type: object
      required: [testers, countries]
      properties:
        testers:
          type: array
          items: { $ref: '#/components/schemas/MemberSummary' }
          maxItems: 20
        countries:
          type: array
          items: { $ref: '#/components/schemas/CountryCode' }
          description: Empty means every country.
        minApiLevel: { type: integer }
        assignmentId:
          type: string
          format: uuid
          description: The viewer's open assignment on this app.
        handshakeId:
          type: string
          format: uuid
          description: The unanswered proposal between this app and one of the viewer's.
        offerRefusalCode:
          type: string
          description: >-
            The 409 code of `POST /handshakes` that applies whichever app is offered. Never
            `consent_required`, which the viewer can remedy on the way.
    AppSettings:
      description: Present for the owner, except in Discovery.
      type: object
      required: [round, optInUrl, boostCost, isPackageIdLocked, completedSetupSteps, requirements]
      properties:
        round: { type: integer }
        optInUrl: { type: string }
        boostCost: { type: integer }
        boostedUntil: { type: string, format: date-time }
        isPackageIdLocked: { type: boolean }
        completedSetupSteps: { type: array, items: { $ref: '#/components/schemas/SetupStep' } }
        requirements: { $ref: '#/components/schemas/AppRequirements' }
    AppRequirements:
      type: object
      required: [countries]
      properties:
        countries:
          type: array
          items: { $ref: '#/components/schemas/CountryCode' }
          maxItems: 250
          description: Empty means every country.
        minApiLevel: { type: integer, minimum: 1, maximum: 100 }
        price:
          type: string
          maxLength: 20
          description: Such as 2.99 USD. Absent for a free app.
        accessNotes:
          type: string
          maxLength: 1000
          description: Shown to assigned testers only.
    AppPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/App' } }
        nextCursor: { type: string, nullable: true }
    AppRegistration:
      type: object
      required: [name, packageId, groupConfirmed]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client. A replay returns the stored app.
        name: { type: string, minLength: 1, maxLength: 50 }
        packageId: { type: string }
        description: { type: string, maxLength: 1000 }
        groupConfirmed: { type: boolean }
        icon: { type: string, format: binary }
    AppUpdate:
      type: object
      properties:
        name:
          type: string
          description: 1 to 50 characters.
        packageId: { type: string }
        description:
          type: string
          description: Up to 1,000 characters. Empty removes it.
        completedSetupSteps:
          type: array
          items: { $ref: '#/components/schemas/SetupStep' }
          maxItems: 3
    AppIconUpload:
      type: object
      required: [icon]
      properties:
        icon: { type: string, format: binary }
    BoostRequest:
      type: object
      required: [id]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client. A replay charges once.
    DraftFields:
      description: Half-typed values are allowed. The picked icon stays on the phone.
      type: object
      properties:
        name: { type: string, maxLength: 2000 }
        packageId: { type: string, maxLength: 2000 }
        description: { type: string, maxLength: 10000 }
        groupConfirmed: { type: boolean }
    DraftUpdate:
      type: object
      required: [fields, lastStep, updatedAt]
      properties:
        fields: { $ref: '#/components/schemas/DraftFields' }
        lastStep: { type: integer, minimum: 0, maximum: 3 }
        updatedAt: { type: string, format: date-time }
    Draft:
      type: object
      required: [memberId, fields, lastStep, updatedAt, reminderSent]
      properties:
        memberId: { type: string, format: uuid }
        fields: { $ref: '#/components/schemas/DraftFields' }
        lastStep: { type: integer }
        updatedAt: { type: string, format: date-time }
        reminderSent: { type: boolean }
    MemberProfile:
      type: object
      required: [member, activityScore, openAssignmentCount, apps, createdAt]
      properties:
        member: { $ref: '#/components/schemas/MemberSummary' }
        activityScore: { type: integer }
        openAssignmentCount: { type: integer }
        apps:
          type: array
          items: { $ref: '#/components/schemas/App' }
          description: Live apps.
        createdAt: { type: string, format: date-time }
