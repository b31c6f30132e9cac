paths:
  /handshakes:
    get:
      operationId: listHandshakes
      summary: The member's handshakes, newest first
      tags: [handshakes]
      parameters:
        - { name: box, in: query, schema: { $ref: '#/components/schemas/HandshakeBox' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HandshakePage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: proposeHandshake
      summary: Offer to test another member's app in return for their test
      description: >-
        409 `handshake_exists`, `recently_declined`, `own_app`, `app_not_live`,
        `own_app_not_live`, `app_at_capacity`, `own_app_at_capacity`, `already_testing`,
        `partner_already_testing`, `previously_dropped`, `partner_previously_dropped`,
        `proposal_limit_reached`, `assignment_limit_reached`, `partner_assignment_limit_reached`,
        `consent_required`, `country_mismatch`, `partner_country_mismatch`,
        `android_version_mismatch`, `partner_android_version_mismatch`. The app of a blocked or
        suspended member is 404.
      tags: [handshakes]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HandshakeProposal' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Handshake' }
        default: { $ref: '#/components/responses/Problem' }
  /handshakes/batch:
    post:
      operationId: proposeHandshakes
      summary: Propose to several apps in one step
      description: >-
        Each proposal succeeds or is refused by itself.
      tags: [handshakes]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HandshakeBatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HandshakeBatchResult' }
        default: { $ref: '#/components/responses/Problem' }
  /handshakes/{id}:
    get:
      operationId: getHandshake
      summary: One handshake
      tags: [handshakes]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Handshake' }
        default: { $ref: '#/components/responses/Problem' }
  /handshakes/{id}/accept:
    post:
      operationId: acceptHandshake
      summary: Accept, creating both assignments
      description: >-
        Only the recipient. A repeat returns the same result. 409 `handshake_expired`,
        `handshake_not_proposed`, `partner_consent_required`, and the codes of `POST /handshakes`,
        where `own_app` is the recipient's app and `partner` is the proposer.
      tags: [handshakes]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Handshake' }
        default: { $ref: '#/components/responses/Problem' }
  /handshakes/{id}/decline:
    post:
      operationId: declineHandshake
      summary: Decline, as the recipient
      description: >-
        409 `handshake_expired`, `handshake_not_proposed`.
      tags: [handshakes]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Handshake' }
        default: { $ref: '#/components/responses/Problem' }
  /handshakes/{id}/cancel:
    post:
      operationId: cancelHandshake
      summary: Withdraw, as the proposer
      description: >-
        409 `handshake_expired`, `handshake_not_proposed`.
      tags: [handshakes]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Handshake' }
        default: { $ref: '#/components/responses/Problem' }
  /apps/{id}/suggested-partners:
    get:
      operationId: listSuggestedPartners
      summary: Compatible apps that also lack testers, for the member's own app
      tags: [handshakes]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SuggestedPartners' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    HandshakeState:
      type: string
      enum: [proposed, accepted, declined, expired, cancelled]
    HandshakeBox:
      description: The boxes `incoming` and `outgoing` hold unanswered proposals. Without a box, all are listed.
      type: string
      enum: [incoming, outgoing, past]
    Handshake:
      type: object
      required: [id, fromMemberId, toMemberId, fromAppId, toAppId, state, isIncoming, partner, ownApp, partnerApp, expiresAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        fromMemberId: { type: string, format: uuid }
        toMemberId: { type: string, format: uuid }
        fromAppId: { type: string, format: uuid }
        toAppId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/HandshakeState' }
        isIncoming: { type: boolean }
        partner: { $ref: '#/components/schemas/MemberSummary' }
        ownApp: { $ref: '#/components/schemas/AppSummary' }
        partnerApp: { $ref: '#/components/schemas/AppSummary' }
        ownAppOptInUrl:
          type: string
          description: Once accepted.
        partnerAppOptInUrl:
          type: string
          description: Once accepted.
        assignmentId:
          type: string
          format: uuid
          description: The viewer's assignment on the partner's app, once accepted.
        expiresAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    HandshakePage:
      type: object
      required: [items, nextCursor, incomingCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Handshake' } }
        nextCursor: { type: string, nullable: true }
        incomingCount:
          type: integer
          description: Unanswered incoming proposals, whichever box is listed.
    HandshakeProposal:
      type: object
      required: [fromAppId, toAppId]
      properties:
        fromAppId: { type: string, format: uuid }
        toAppId: { type: string, format: uuid }
    HandshakeBatch:
      type: object
      required: [fromAppId, toAppIds]
      properties:
        fromAppId: { type: string, format: uuid }
        toAppIds: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 20 }
    HandshakeBatchResult:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HandshakeBatchItem' } }
    HandshakeBatchItem:
      type: object
      required: [toAppId]
      properties:
        toAppId: { type: string, format: uuid }
        handshakeId: { type: string, format: uuid }
        refusalCode: { type: string }
    SuggestedPartners:
      type: object
      required: [items, missingTesterCount, proposalAllowance, openAssignmentCount, pendingProposalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/App' }, maxItems: 20 }
        missingTesterCount:
          type: integer
          description: 16 minus the app's open assignments, at least 0.
        proposalAllowance:
          type: integer
          description: How many more proposals the member can send for this app.
        openAssignmentCount:
          type: integer
          description: The apps that the member already opens each day.
        pendingProposalCount:
          type: integer
          description: The member's unanswered outgoing proposals.
