paths:
  /apps/{id}/invites:
    post:
      operationId: createInvite
      summary: The valid invite of the member's own app, created if there is none
      description: >-
        409 `app_not_live`.
      tags: [invites]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invite' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: revokeInvite
      summary: Revoke the invite of the member's own app
      description: >-
        Testers who already joined stay. Succeeds also when there is no invite.
      tags: [invites]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /invites/{token}:
    get:
      operationId: getInvite
      summary: The app that an invite leads to
      description: >-
        404 when the token is expired, revoked or unknown, or the app is no longer live.
      tags: [invites]
      security: []
      parameters:
        - $ref: '#/components/parameters/InviteToken'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitePreview' }
        default: { $ref: '#/components/responses/Problem' }
  /invites/{token}/eligibility:
    get:
      operationId: getInviteEligibility
      summary: What accepting the invite would mean for the member
      description: >-
        404 as for the invite, and when the member or the owner blocked the other.
      tags: [invites]
      parameters:
        - $ref: '#/components/parameters/InviteToken'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InviteEligibility' }
        default: { $ref: '#/components/responses/Problem' }
  /invites/{token}/accept:
    post:
      operationId: acceptInvite
      summary: Join the app as an external tester
      description: >-
        A member who already tests the app gets that assignment. 409 `own_app`,
        `previously_dropped`, `external_tester_limit_reached`, `assignment_limit_reached`,
        `profile_incomplete`, `consent_required`.
      tags: [invites]
      parameters:
        - $ref: '#/components/parameters/InviteToken'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    InviteToken:
      name: token
      in: path
      required: true
      schema: { type: string }
  schemas:
    Invite:
      type: object
      required: [token, url, appId, uses, expiresAt]
      properties:
        token: { type: string }
        url: { type: string }
        appId: { type: string, format: uuid }
        uses:
          type: integer
          description: The members who joined through it, once each.
        expiresAt: { type: string, format: date-time }
    InvitePreview:
      type: object
      required: [app, ownerName, expiresAt]
      properties:
        app: { $ref: '#/components/schemas/AppSummary' }
        description: { type: string }
        ownerName: { type: string }
        expiresAt: { type: string, format: date-time }
    InviteMismatch:
      type: string
      enum: [country_mismatch, android_version_mismatch]
    InviteEligibility:
      type: object
      required: [mismatches]
      properties:
        assignmentId:
          type: string
          format: uuid
          description: The member's open assignment on this app.
        refusalCode:
          type: string
          description: >-
            The 409 code that accepting would get. Never `profile_incomplete` or
            `consent_required`, which the member can remedy on the way.
        mismatches:
          type: array
          items: { $ref: '#/components/schemas/InviteMismatch' }
          description: The requirements that the member does not meet. They do not prevent joining.
    AppOverview:
      properties:
        invite: { $ref: '#/components/schemas/Invite' }
