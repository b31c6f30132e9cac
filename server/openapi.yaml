# Code generated from openapi/*.yaml by go generate. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Dozen API
  version: 1.0.0
  description: |
    Times are RFC 3339. Lengths count Unicode code points after trimming. Errors are RFC 9457
    problems with a stable `code`. Every response carries `X-Server-Time`. A request counts as the
    member being seen unless it carries `X-Background: true`.
security:
  - bearer: []
paths:
  /config:
    get:
      operationId: getConfig
      summary: The tester group and the optional features of this server
      tags: [account]
      security: []
      responses:
        '200':
          description: The configuration.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerConfig'
        default:
          $ref: '#/components/responses/Problem'
  /auth/email/request:
    post:
      operationId: requestEmailCode
      summary: Email a sign-in code
      description: The response is the same for known and unknown addresses.
      tags: [account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeRequest'
      responses:
        '204':
          description: The code was sent.
        default:
          $ref: '#/components/responses/Problem'
  /auth/email/verify:
    post:
      operationId: verifyEmailCode
      summary: Exchange an emailed code for a token
      description: 400 `invalid_code` for a wrong, used or expired code.
      tags: [account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeVerification'
      responses:
        '200':
          description: The new auth session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
        default:
          $ref: '#/components/responses/Problem'
  /auth/google:
    post:
      operationId: signInWithGoogle
      summary: Exchange a Google ID token for a token
      description: >-
        409 `email_confirmation_required` with `email` when Google is not authoritative for the address. The client then requests an email code and sends it to `/auth/email/verify` together with `googleIdToken`.
      tags: [account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleSignInRequest'
      responses:
        '200':
          description: The new auth session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
        default:
          $ref: '#/components/responses/Problem'
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke this auth session
      tags: [account]
      x-allow-suspended: true
      responses:
        '204':
          description: The token no longer works.
        default:
          $ref: '#/components/responses/Problem'
  /me:
    get:
      operationId: getMe
      summary: The signed-in member
      tags: [account]
      x-allow-suspended: true
      responses:
        '200':
          description: The member.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updateMe
      summary: Change the given profile fields
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberUpdate'
      responses:
        '200':
          description: The member.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
        default:
          $ref: '#/components/responses/Problem'
components:
  schemas:
    Problem:
      properties:
        email:
          type: string
          description: Set with `email_confirmation_required`.
        status:
          type: integer
        title:
          type: string
        code:
          type: string
          description: 'Stable identifier, such as `package_id_taken`.'
        detail:
          type: string
        errors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
        handshakeId:
          type: string
          format: uuid
          description: Set with `handshake_exists`.
        appId:
          type: string
          format: uuid
          description: Set with `package_id_taken`.
      type: object
      required: [status, title, code]
    ServerConfig:
      type: object
      required: [groupAddress, groupUrl, supportEmail, googleSignInEnabled, purchasesEnabled]
      properties:
        groupAddress:
          type: string
        groupUrl:
          type: string
        supportEmail:
          type: string
        googleSignInEnabled:
          type: boolean
        purchasesEnabled:
          type: boolean
    EmailCodeRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          maxLength: 320
    EmailCodeVerification:
      type: object
      required: [email, code]
      properties:
        email:
          type: string
          maxLength: 320
        code:
          type: string
          maxLength: 32
          description: Six digits. Spaces are ignored.
        googleIdToken:
          type: string
          maxLength: 8192
          description: Links this Google account to the member when the code is right.
    GoogleSignInRequest:
      type: object
      required: [idToken]
      properties:
        idToken:
          type: string
          minLength: 1
          maxLength: 8192
    SignInResult:
      type: object
      required: [token, member]
      properties:
        token:
          type: string
        member:
          $ref: '#/components/schemas/Member'
    MemberStatus:
      type: string
      enum: [active, suspended]
    Member:
      description: The signed-in member's own view. No other member receives these addresses.
      type: object
      required:
        - id
        - email
        - displayName
        - testerEmail
        - status
        - credits
        - activityScore
        - rank
        - completedTestCount
        - endedTestCount
        - timeZone
        - termsAccepted
        - installCheckConsent
        - groupJoined
        - replacementOffersEnabled
        - isProfileComplete
        - isModerator
        - isExternalOnly
        - unreadNotificationCount
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
          description: Empty until the profile is set up.
        testerEmail:
          type: string
        status:
          $ref: '#/components/schemas/MemberStatus'
        suspensionReason:
          type: string
        credits:
          type: integer
        activityScore:
          type: integer
        rank:
          type: integer
        completedTestCount:
          type: integer
        endedTestCount:
          type: integer
        timeZone:
          type: string
        country:
          $ref: '#/components/schemas/CountryCode'
        androidApiLevel:
          type: integer
        termsAccepted:
          type: boolean
        installCheckConsent:
          type: boolean
        groupJoined:
          type: boolean
        replacementOffersEnabled:
          type: boolean
        isProfileComplete:
          type: boolean
          description: Has a display name and accepted the terms.
        isModerator:
          type: boolean
        isExternalOnly:
          type: boolean
          description: Has no app, and at least one assignment, all of them external.
        unreadNotificationCount:
          type: integer
        createdAt:
          type: string
          format: date-time
    MemberUpdate:
      type: object
      properties:
        displayName:
          type: string
          description: 1 to 40 characters.
        testerEmail:
          type: string
          maxLength: 320
        timeZone:
          type: string
          maxLength: 64
          description: An IANA name.
        country:
          $ref: '#/components/schemas/CountryCode'
        androidApiLevel:
          type: integer
          minimum: 1
          maximum: 100
        termsAccepted:
          type: boolean
        installCheckConsent:
          type: boolean
        groupJoined:
          type: boolean
        replacementOffersEnabled:
          type: boolean
    MemberSummary:
      description: What other members see beside a name.
      type: object
      required: [id, displayName, rank, completedTestCount, endedTestCount]
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
          description: Empty for a deleted member.
        rank:
          type: integer
        completedTestCount:
          type: integer
        endedTestCount:
          type: integer
          description: The denominator of the completion rate. 0 means a new member.
    FieldError:
      type: object
      required: [field, code]
      properties:
        field:
          type: string
        code:
          type: string
    CountryCode:
      type: string
      pattern: '^[A-Z]{2}$'
      description: ISO 3166-1 alpha-2.
  securitySchemes:
    bearer:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      schema:
        type: string
        maxLength: 512
    Limit:
      name: limit
      in: query
      schema:
        type: integer
        minimum: 1
        maximum: 100
        default: 20
  responses:
    Problem:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
