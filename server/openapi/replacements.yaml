paths:
  /replacement-offers:
    get:
      operationId: listReplacementOffers
      summary: Offers that the member can accept now
      tags: [replacements]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReplacementOfferPage' }
        default: { $ref: '#/components/responses/Problem' }
  /replacement-offers/{id}/accept:
    post:
      operationId: acceptReplacementOffer
      summary: Become a replacement tester
      description: >-
        A repeat returns the same assignment. 409 `offer_closed`, `consent_required`,
        `already_testing`, `previously_dropped`, `assignment_limit_reached`, `country_mismatch`,
        `android_version_mismatch`.
      tags: [replacements]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Problem' }
  /replacement-offers/{id}/decline:
    post:
      operationId: declineReplacementOffer
      summary: Decline an offer
      tags: [replacements]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/replacement-requests:
    get:
      operationId: listReplacementRequests
      summary: The replacement requests of the member's own app, newest first
      tags: [replacements]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReplacementRequestPage' }
        default: { $ref: '#/components/responses/Problem' }
  /replacement-requests/{id}/cancel:
    post:
      operationId: cancelReplacementRequest
      summary: Stop looking for a replacement
      tags: [replacements]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ReplacementRequestState:
      type: string
      enum: [open, filled, closed]
    ReplacementProgress:
      description: What an open request is waiting for.
      type: string
      enum: [asking, nobody_available, allowance_reached]
    ReplacementRequest:
      type: object
      required:
        [id, appId, assignmentId, state, replacedTesterName, askedCount, askedNames, createdAt]
      properties:
        id: { type: string, format: uuid }
        appId: { type: string, format: uuid }
        assignmentId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/ReplacementRequestState' }
        progress: { $ref: '#/components/schemas/ReplacementProgress' }
        replacedTesterName:
          type: string
          description: Empty for a deleted member.
        askedCount:
          type: integer
          description: Pending offers.
        askedNames: { type: array, items: { type: string }, maxItems: 3 }
        acceptedByName: { type: string }
        nextOfferAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    ReplacementRequestPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReplacementRequest' } }
        nextCursor: { type: string, nullable: true }
    ReplacementOffer:
      type: object
      required: [id, appId, app, owner, testerCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        appId: { type: string, format: uuid }
        app: { $ref: '#/components/schemas/AppSummary' }
        owner: { $ref: '#/components/schemas/MemberSummary' }
        testerCount: { type: integer }
        createdAt: { type: string, format: date-time }
    ReplacementOfferPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReplacementOffer' } }
        nextCursor: { type: string, nullable: true }
