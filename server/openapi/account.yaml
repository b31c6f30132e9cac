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
          content: { application/json: { schema: { $ref: '#/components/schemas/ServerConfig' } } }
        default: { $ref: '#/components/responses/Problem' }
  /auth/email/request:
    post:
      operationId: requestEmailCode
      summary: Email a sign-in code
      description: The response is the same for known and unknown addresses.
      tags: [account]
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailCodeRequest' } } }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Problem' }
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
          application/json: { schema: { $ref: '#/components/schemas/EmailCodeVerification' } }
      responses:
        '200':
          description: The new auth session.
          content: { application/json: { schema: { $ref: '#/components/schemas/SignInResult' } } }
        default: { $ref: '#/components/responses/Problem' }
  /auth/google:
    post:
      operationId: signInWithGoogle
      summary: Exchange a Google ID token for a token
      description: >-
        409 `email_confirmation_required` with `email` when Google is not authoritative for the
        address. The client then requests an email code and sends it to `/auth/email/verify`
        together with `googleIdToken`.
      tags: [account]
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GoogleSignInRequest' } } }
      responses:
        '200':
          description: The new auth session.
          content: { application/json: { schema: { $ref: '#/components/schemas/SignInResult' } } }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke this auth session
      tags: [account]
      x-allow-suspended: true
      responses:
        '204': { description: The token no longer works. }
        default: { $ref: '#/components/responses/Problem' }
  /me:
    get:
      operationId: getMe
      summary: The signed-in member
      tags: [account]
      x-allow-suspended: true
      responses:
        '200':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateMe
      summary: Change the given profile fields
      tags: [account]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberUpdate' } } }
      responses:
        '200':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Problem' }
  /members/{id}/deletion:
    get:
      operationId: getMemberDeletion
      summary: Whether a member's account was deleted
      description: >-
        A phone that no longer has a valid token asks this before it removes the member's drafts
        and queue. An unknown id is not deleted.
      tags: [account]
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The answer.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberDeletion' } } }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Problem:
      properties:
        email: { type: string, description: Set with `email_confirmation_required`. }
    ServerConfig:
      type: object
      required: [groupAddress, groupUrl, supportEmail, googleSignInEnabled, purchasesEnabled]
      properties:
        groupAddress: { type: string }
        groupUrl: { type: string }
        supportEmail: { type: string }
        googleSignInEnabled: { type: boolean }
        purchasesEnabled: { type: boolean }
    EmailCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
    EmailCodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 32, description: Six digits. Spaces are ignored. }
        googleIdToken:
          type: string
          maxLength: 8192
          description: Links this Google account to the member when the code is right.
    GoogleSignInRequest:
      type: object
      required: [idToken]
      properties:
        idToken: { type: string, minLength: 1, maxLength: 8192 }
    SignInResult:
      type: object
      required: [token, member]
      properties:
        token: { type: string }
        member: { $ref: '#/components/schemas/Member' }
    MemberDeletion:
      type: object
      required: [isDeleted]
      properties:
        isDeleted: { type: boolean }
    MemberStatus: { type: string, enum: [active, suspended] }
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
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string, description: Empty until the profile is set up. }
        testerEmail: { type: string }
        status: { $ref: '#/components/schemas/MemberStatus' }
        suspensionReason: { type: string }
        credits: { type: integer }
        activityScore: { type: integer }
        rank: { type: integer }
        completedTestCount: { type: integer }
        endedTestCount: { type: integer }
        timeZone: { type: string }
        country: { $ref: '#/components/schemas/CountryCode' }
        androidApiLevel: { type: integer }
        termsAccepted: { type: boolean }
        installCheckConsent: { type: boolean }
        groupJoined: { type: boolean }
        replacementOffersEnabled: { type: boolean }
        isProfileComplete: { type: boolean, description: Has a display name and accepted the terms. }
        isModerator: { type: boolean }
        isExternalOnly:
          type: boolean
          description: Has no app, and at least one assignment, all of them external.
        unreadNotificationCount: { type: integer }
        createdAt: { type: string, format: date-time }
    MemberUpdate:
      type: object
      properties:
        displayName: { type: string, maxLength: 40, description: Not empty. }
        testerEmail: { type: string, maxLength: 320 }
        timeZone: { type: string, maxLength: 64, description: An IANA name. }
        country: { $ref: '#/components/schemas/CountryCode' }
        androidApiLevel: { type: integer, minimum: 1, maximum: 100 }
        termsAccepted: { type: boolean }
        installCheckConsent: { type: boolean }
        groupJoined: { type: boolean }
        replacementOffersEnabled: { type: boolean }
    MemberSummary:
      description: What other members see beside a name.
      type: object
      required: [id, displayName, rank, completedTestCount, endedTestCount]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string, description: Empty for a deleted member. }
        rank: { type: integer }
        completedTestCount: { type: integer }
        endedTestCount:
          type: integer
          description: The denominator of the completion rate. 0 means a new member.
