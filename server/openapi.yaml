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
    delete:
      operationId: deleteMe
      summary: Delete the member's account
      description: >-
        Revokes every auth session. It cannot be undone.
      tags: [account]
      x-allow-suspended: true
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
  /members/{id}/deletion:
    get:
      operationId: getMemberDeletion
      summary: Whether a member's account was deleted
      description: >-
        A phone that no longer has a valid token asks this before it removes the member's drafts and queue. An unknown id is not deleted.
      tags: [account]
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The answer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberDeletion'
        default:
          $ref: '#/components/responses/Problem'
  /apps:
    get:
      operationId: listApps
      summary: Discovery, ranked
      tags: [apps]
      parameters:
        - {name: needsTesters, in: query, schema: {type: boolean}}
        - {name: query, in: query, schema: {type: string, maxLength: 200}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AppPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createApp
      summary: Register an app
      description: >-
        Deletes the draft. `packageId` may be a Play listing or opt-in link. 409 `package_id_taken`, `live_app_limit_reached`, `profile_incomplete`. Field codes of `packageId` are `required`, `too_long`, `internal_test_link`, `too_few_segments`, `empty_segment`, `invalid_segment_start` and `invalid_character`.
      tags: [apps]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AppRegistration'
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/App'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/App'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/AppUpdate'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/App'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/AppIconUpload'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/App'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/App'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/AppRequirements'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/App'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/App'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/BoostRequest'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/App'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Draft'
        default:
          $ref: '#/components/responses/Problem'
    put:
      operationId: saveDraft
      x-verbatim-text: true
      summary: Store the draft unless a later edit exists
      description: >-
        Returns the later of the two drafts. 409 `draft_closed` when a submit or a discard came at or after `updatedAt`. Blank fields leave no draft.
      tags: [apps]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DraftUpdate'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Draft'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: discardDraft
      summary: Discard the draft
      tags: [apps]
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/MemberProfile'
        default:
          $ref: '#/components/responses/Problem'
  /assignments:
    get:
      operationId: listAssignments
      summary: The member's own assignments, open ones first
      tags: [assignments]
      parameters:
        - {name: scope, in: query, schema: {$ref: '#/components/schemas/AssignmentScope'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssignmentPage'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Assignment'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Assignment'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Assignment'
        default:
          $ref: '#/components/responses/Problem'
  /apps/{id}/assignments:
    get:
      operationId: listAppAssignments
      summary: The testers of the member's own app
      tags: [assignments]
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: scope, in: query, schema: {$ref: '#/components/schemas/AssignmentScope'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssignmentPage'
        default:
          $ref: '#/components/responses/Problem'
  /sessions:
    post:
      operationId: recordSession
      summary: Record that the member opened an app under test
      description: >-
        A replay returns the stored Session. Field codes of `openedAt` are `in_future`, `too_old` and `before_assignment`.
      tags: [assignments]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionReport'
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/InstallCheckReport'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
  /credits/transactions:
    get:
      operationId: listCreditTransactions
      summary: The member's ledger, newest first
      tags: [credits]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreditTxPage'
        default:
          $ref: '#/components/responses/Problem'
  /credits/packs:
    get:
      operationId: getCreditCatalog
      summary: The packs on sale and the purchases being confirmed
      tags: [credits]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreditCatalog'
        default:
          $ref: '#/components/responses/Problem'
  /purchases/verify:
    post:
      operationId: verifyPurchase
      summary: Verify a store receipt and credit it once
      description: >-
        409 `invalid_receipt`, `purchases_disabled`.
      tags: [credits]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseReceipt'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PurchaseResult'
        default:
          $ref: '#/components/responses/Problem'
  /handshakes:
    get:
      operationId: listHandshakes
      summary: The member's handshakes, newest first
      tags: [handshakes]
      parameters:
        - {name: box, in: query, schema: {$ref: '#/components/schemas/HandshakeBox'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HandshakePage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: proposeHandshake
      summary: Offer to test another member's app in return for their test
      description: >-
        409 `handshake_exists`, `recently_declined`, `own_app`, `app_not_live`, `own_app_not_live`, `app_at_capacity`, `own_app_at_capacity`, `already_testing`, `partner_already_testing`, `previously_dropped`, `partner_previously_dropped`, `proposal_limit_reached`, `assignment_limit_reached`, `partner_assignment_limit_reached`, `consent_required`, `country_mismatch`, `partner_country_mismatch`, `android_version_mismatch`, `partner_android_version_mismatch`. The app of a blocked or suspended member is 404.
      tags: [handshakes]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HandshakeProposal'
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Handshake'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/HandshakeBatch'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HandshakeBatchResult'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Handshake'
        default:
          $ref: '#/components/responses/Problem'
  /handshakes/{id}/accept:
    post:
      operationId: acceptHandshake
      summary: Accept, creating both assignments
      description: >-
        Only the recipient. A repeat returns the same result. 409 `handshake_expired`, `handshake_not_proposed`, `partner_consent_required`, and the codes of `POST /handshakes`, where `own_app` is the recipient's app and `partner` is the proposer.
      tags: [handshakes]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Handshake'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Handshake'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Handshake'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/SuggestedPartners'
        default:
          $ref: '#/components/responses/Problem'
  /icons/{key}:
    get:
      operationId: getIcon
      summary: An app's icon, by the random key in its `iconUrl`
      tags: [icons]
      security: []
      parameters:
        - {name: key, in: path, required: true, schema: {type: string}}
      responses:
        '200':
          description: Success. The image of a key never changes.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            image/png:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Invite'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: revokeInvite
      summary: Revoke the invite of the member's own app
      description: >-
        Testers who already joined stay. Succeeds also when there is no invite.
      tags: [invites]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/InvitePreview'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/InviteEligibility'
        default:
          $ref: '#/components/responses/Problem'
  /invites/{token}/accept:
    post:
      operationId: acceptInvite
      summary: Join the app as an external tester
      description: >-
        A member who already tests the app gets that assignment. 409 `own_app`, `previously_dropped`, `external_tester_limit_reached`, `assignment_limit_reached`, `profile_incomplete`, `consent_required`.
      tags: [invites]
      parameters:
        - $ref: '#/components/parameters/InviteToken'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
        default:
          $ref: '#/components/responses/Problem'
  /assignments/{id}/messages:
    get:
      operationId: listMessages
      summary: The thread between an assignment's tester and the app's owner, newest first
      tags: [messages]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: reportId
          in: query
          description: Only the messages that refer to this report.
          schema: {type: string, format: uuid}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: sendMessage
      summary: Add a message to the thread
      description: >-
        A replay returns the stored message. 409 `thread_closed` when either member blocked the other, or the recipient deleted their account.
      tags: [messages]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageSubmission'
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
        default:
          $ref: '#/components/responses/Problem'
  /assignments/{id}/messages/read:
    post:
      operationId: markMessagesRead
      summary: Mark the received messages as read, up to the newest one that was shown
      tags: [messages]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageReadReceipt'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/BlockedMemberPage'
        default:
          $ref: '#/components/responses/Problem'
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
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: unblockMember
      summary: Remove the member's own block
      description: >-
        Repeating it succeeds.
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/AbuseReport'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/CaseRequest'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
  /bugs/{id}/start-failure-review:
    post:
      operationId: requestStartFailureReview
      summary: Ask moderators to confirm the member's own `session_failed` report
      description: >-
        A confirmation makes leaving the test free. A repeat updates the open case. 409 `review_unavailable` for another type of report, and for one that was found invalid; `dispute_decided` once a moderator has decided its review.
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CaseRequest'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/ModerationQueue'
        default:
          $ref: '#/components/responses/Problem'
  /admin/cases:
    get:
      operationId: listModerationCases
      summary: The open cases, oldest first
      description: >-
        Like every part of the queue, it omits what the moderator is a party to.
      tags: [moderation]
      x-moderator-only: true
      parameters:
        - {name: kind, in: query, schema: {$ref: '#/components/schemas/CaseKind'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModerationCasePage'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/ModerationCase'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/CaseDecision'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
  /admin/flags:
    get:
      operationId: listFlagGroups
      summary: The unresolved flags by tester, oldest first
      tags: [moderation]
      x-moderator-only: true
      parameters:
        - {name: reason, in: query, schema: {$ref: '#/components/schemas/FlagReason'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlagGroupPage'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/Dismissal'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DismissalResult'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/AssignmentPage'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/SuspendedMemberPage'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/MemberReview'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/ModerationReason'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/ModerationReason'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/ModerationReason'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/ModerationReason'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/ModerationActionPage'
        default:
          $ref: '#/components/responses/Problem'
  /notifications:
    get:
      operationId: listNotifications
      summary: The inbox, newest first
      tags: [notifications]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
        default:
          $ref: '#/components/responses/Problem'
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark the given notifications as read, or all without `ids`
      tags: [notifications]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationSelection'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
  /notifications/deliveries:
    post:
      operationId: claimNotifications
      summary: Take the notifications that this phone has yet to show
      description: >-
        Returns unread notifications of enabled categories, each at most once per phone.
      tags: [notifications]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationDelivery'
        default:
          $ref: '#/components/responses/Problem'
  /notification-settings:
    get:
      operationId: getNotificationSettings
      summary: The notification settings
      tags: [notifications]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
        default:
          $ref: '#/components/responses/Problem'
    put:
      operationId: replaceNotificationSettings
      summary: Replace the notification settings
      tags: [notifications]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationSettings'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
        default:
          $ref: '#/components/responses/Problem'
  /devices:
    post:
      operationId: registerDevice
      summary: Register this phone for notifications
      tags: [notifications]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRegistration'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
  /me/apps:
    get:
      operationId: listOwnApps
      summary: The member's apps that are not archived, newest first, with all that My App shows
      tags: [overview]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AppOverviewPage'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Readiness'
        default:
          $ref: '#/components/responses/Problem'
  /me/readiness:
    get:
      operationId: getNewestAppReadiness
      summary: The readiness of the first app of `GET /me/apps`
      description: >-
        Lets a client request both in parallel, before it knows an app's id. 404 for a member without an app.
      tags: [readiness]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Readiness'
        default:
          $ref: '#/components/responses/Problem'
  /apps/{id}/console-count:
    put:
      operationId: recordConsoleCount
      summary: Record the tester count that Play Console shows
      description: >-
        A count below `testerCount` asks the testers to recheck their opt-in, at most once in 24 hours. 409 `app_archived`.
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConsoleCountUpdate'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
  /apps/{id}/outcome:
    put:
      operationId: recordOutcome
      summary: Record Google's answer to the application
      description: >-
        For a completed app, or while `isPreviousOutcomePending`. A repeat changes nothing. 409 `app_not_completed`, `already_approved`, `app_archived`.
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OutcomeUpdate'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/App'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/TestPlan'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/FeatureUpdate'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/FeatureNotePage'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/ReleasePage'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/ReleaseUpdate'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Application'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/ApplicationAnswerUpdate'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/FeatureTickUpdate'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
  /assignments/{id}/next-round:
    post:
      operationId: acceptNewRound
      summary: Accept the new round that a completed assignment is offered
      description: >-
        Returns the new assignment, also on a repeat. 409 `round_not_offered`, `app_at_capacity`, `previously_dropped`, `country_mismatch`, `android_version_mismatch`, `assignment_limit_reached`, `consent_required`.
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: declineNewRound
      summary: Decline the new round that a completed assignment is offered
      description: Changes nothing without an offer.
      tags: [readiness]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/ReplacementOfferPage'
        default:
          $ref: '#/components/responses/Problem'
  /replacement-offers/{id}/accept:
    post:
      operationId: acceptReplacementOffer
      summary: Become a replacement tester
      description: >-
        A repeat returns the same assignment. 409 `offer_closed`, `consent_required`, `already_testing`, `previously_dropped`, `assignment_limit_reached`, `country_mismatch`, `android_version_mismatch`.
      tags: [replacements]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
        default:
          $ref: '#/components/responses/Problem'
  /replacement-offers/{id}/decline:
    post:
      operationId: declineReplacementOffer
      summary: Decline an offer
      tags: [replacements]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/ReplacementRequestPage'
        default:
          $ref: '#/components/responses/Problem'
  /replacement-requests/{id}/cancel:
    post:
      operationId: cancelReplacementRequest
      summary: Stop looking for a replacement
      tags: [replacements]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
  /bugs:
    get:
      operationId: listOwnBugReports
      summary: The reports that the member filed, newest first
      tags: [reports]
      parameters:
        - {name: assignmentId, in: query, schema: {type: string, format: uuid}}
        - {name: status, in: query, schema: {$ref: '#/components/schemas/BugReportStatus'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BugReportPage'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createBugReport
      summary: File a report about an app that the member tests
      description: >-
        A replay returns the stored report. 409 `assignment_ended` when the report was written after the tester was dropped. A refused image is the field `images[N]`, counted from 0, with the code `too_many`, `image_too_large`, `image_too_many_pixels`, `image_unsupported_type` or `image_corrupt`.
      tags: [reports]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/BugReportSubmission'
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BugReport'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/BugReport'
        default:
          $ref: '#/components/responses/Problem'
  /bugs/{id}/read:
    post:
      operationId: markBugReportRead
      summary: Record that the app's owner has read the report
      tags: [reports]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Success.
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/BugReportStatusChange'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BugReport'
        default:
          $ref: '#/components/responses/Problem'
  /bugs/{id}/images/{index}:
    get:
      operationId: getBugReportImage
      summary: A screenshot, for the reporter, the app's owner or a moderator
      tags: [reports]
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: index, in: path, required: true, schema: {type: integer, format: int32}}
        - {name: thumbnail, in: query, schema: {type: boolean}}
      responses:
        '200':
          description: Success.
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Problem'
  /apps/{id}/bugs:
    get:
      operationId: listAppBugReports
      summary: The reports about the member's own app, newest first
      tags: [reports]
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: type, in: query, schema: {$ref: '#/components/schemas/BugReportType'}}
        - {name: status, in: query, schema: {$ref: '#/components/schemas/BugReportStatus'}}
        - {name: unreadOnly, in: query, schema: {type: boolean}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BugReportPage'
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
    MemberDeletion:
      type: object
      required: [isDeleted]
      properties:
        isDeleted:
          type: boolean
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
          maxLength: 40
          description: Not empty.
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
        id:
          type: string
          format: uuid
        name:
          type: string
          description: Empty when the owner deleted their account.
        packageId:
          type: string
        iconUrl:
          type: string
          description: Relative to the server's address.
        status:
          $ref: '#/components/schemas/AppStatus'
        price:
          type: string
          description: Absent for a free app.
    App:
      type: object
      required: [id, ownerId, owner, name, packageId, groupConfirmed, status, testerCount, dayNumber, isOwn, isBoosted, isAtCapacity, createdAt]
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        owner:
          $ref: '#/components/schemas/MemberSummary'
        name:
          type: string
        packageId:
          type: string
        iconUrl:
          type: string
          description: Relative to the server's address.
        description:
          type: string
        groupConfirmed:
          type: boolean
        status:
          $ref: '#/components/schemas/AppStatus'
        testerCount:
          type: integer
        dayNumber:
          type: integer
          description: 0 while recruiting, then 1 to 14.
        testStartAt:
          type: string
          format: date-time
        isOwn:
          type: boolean
        isBoosted:
          type: boolean
        isAtCapacity:
          type: boolean
        price:
          type: string
          description: Absent for a free app.
        createdAt:
          type: string
          format: date-time
        eligibleAt:
          type: string
          format: date-time
          description: For the owner. An estimate of when Google's rule is met.
        detail:
          $ref: '#/components/schemas/AppDetail'
        settings:
          $ref: '#/components/schemas/AppSettings'
        estimate:
          $ref: '#/components/schemas/EligibilityEstimate'
    AppDetail:
      description: Present when one app is requested, absent in Discovery.
      type: object
      required: [testers, countries]
      properties:
        testers:
          type: array
          items:
            $ref: '#/components/schemas/MemberSummary'
          maxItems: 20
        countries:
          type: array
          items:
            $ref: '#/components/schemas/CountryCode'
          description: Empty means every country.
        minApiLevel:
          type: integer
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
            The 409 code of `POST /handshakes` that applies whichever app is offered. Never `consent_required`, which the viewer can remedy on the way.
    AppSettings:
      description: Present for the owner, except in Discovery.
      type: object
      required: [round, optInUrl, boostCost, isPackageIdLocked, completedSetupSteps, requirements]
      properties:
        round:
          type: integer
        optInUrl:
          type: string
        boostCost:
          type: integer
        boostedUntil:
          type: string
          format: date-time
        isPackageIdLocked:
          type: boolean
        completedSetupSteps:
          type: array
          items:
            $ref: '#/components/schemas/SetupStep'
        requirements:
          $ref: '#/components/schemas/AppRequirements'
    AppRequirements:
      type: object
      required: [countries]
      properties:
        countries:
          type: array
          items:
            $ref: '#/components/schemas/CountryCode'
          maxItems: 250
          description: Empty means every country.
        minApiLevel:
          type: integer
          minimum: 1
          maximum: 100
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
        items:
          type: array
          items:
            $ref: '#/components/schemas/App'
        nextCursor:
          type: string
          nullable: true
    AppRegistration:
      type: object
      required: [name, packageId, groupConfirmed]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client. A replay returns the stored app.
        name:
          type: string
          minLength: 1
          maxLength: 50
        packageId:
          type: string
        description:
          type: string
          maxLength: 1000
        groupConfirmed:
          type: boolean
        icon:
          type: string
          format: binary
    AppUpdate:
      type: object
      properties:
        name:
          type: string
          description: 1 to 50 characters.
        packageId:
          type: string
        description:
          type: string
          description: Up to 1,000 characters. Empty removes it.
        completedSetupSteps:
          type: array
          items:
            $ref: '#/components/schemas/SetupStep'
          maxItems: 3
    AppIconUpload:
      type: object
      required: [icon]
      properties:
        icon:
          type: string
          format: binary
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
        name:
          type: string
          maxLength: 2000
        packageId:
          type: string
          maxLength: 2000
        description:
          type: string
          maxLength: 10000
        groupConfirmed:
          type: boolean
    DraftUpdate:
      type: object
      required: [fields, lastStep, updatedAt]
      properties:
        fields:
          $ref: '#/components/schemas/DraftFields'
        lastStep:
          type: integer
          minimum: 0
          maximum: 3
        updatedAt:
          type: string
          format: date-time
    Draft:
      type: object
      required: [memberId, fields, lastStep, updatedAt, reminderSent]
      properties:
        memberId:
          type: string
          format: uuid
        fields:
          $ref: '#/components/schemas/DraftFields'
        lastStep:
          type: integer
        updatedAt:
          type: string
          format: date-time
        reminderSent:
          type: boolean
    MemberProfile:
      type: object
      required: [member, activityScore, openAssignmentCount, apps, createdAt]
      properties:
        member:
          $ref: '#/components/schemas/MemberSummary'
        activityScore:
          type: integer
        openAssignmentCount:
          type: integer
        apps:
          type: array
          items:
            $ref: '#/components/schemas/App'
          description: Live apps.
        createdAt:
          type: string
          format: date-time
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
      enum: [uninstalled, inactive, opt_in_deadline, left, app_archived, tester_suspended, member_deleted]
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
        id:
          type: string
          format: uuid
        assignmentId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/FlagReason'
        resolved:
          type: boolean
        dropAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
    Assignment:
      type: object
      required: [id, appId, app, owner, testerId, tester, origin, external, state, optedIn, optInUrl, storeUrl, dayNumber, days, countedDayCount, missedDays, isTodayCounted, todayEndsAt, earnedCredits, isPaused, isPenalized, createdAt]
      properties:
        id:
          type: string
          format: uuid
        appId:
          type: string
          format: uuid
        app:
          $ref: '#/components/schemas/AppSummary'
        owner:
          $ref: '#/components/schemas/MemberSummary'
        testerId:
          type: string
          format: uuid
        tester:
          $ref: '#/components/schemas/MemberSummary'
        handshakeId:
          type: string
          format: uuid
        origin:
          $ref: '#/components/schemas/AssignmentOrigin'
        external:
          type: boolean
        state:
          $ref: '#/components/schemas/AssignmentState'
        optedIn:
          type: boolean
        optInUrl:
          type: string
        storeUrl:
          type: string
        joinedAt:
          type: string
          format: date-time
        lastSessionAt:
          type: string
          format: date-time
        dayNumber:
          type: integer
          description: 0 before activation, then 1 to 14.
        days:
          type: array
          items:
            $ref: '#/components/schemas/DayState'
          minItems: 14
          maxItems: 14
          description: The tester's first 14 calendar days, later the last 14.
        countedDayCount:
          type: integer
        missedDays:
          type: integer
        isTodayCounted:
          type: boolean
        todayEndsAt:
          type: string
          format: date-time
          description: The tester's next midnight, after which `isTodayCounted` is outdated.
        earnedCredits:
          type: integer
          description: From this app in this round.
        flag:
          $ref: '#/components/schemas/Flag'
        optInDeadlineAt:
          type: string
          format: date-time
        inactiveFlagAt:
          type: string
          format: date-time
          description: When the assignment is flagged unless a Session counts first.
        pausedUntil:
          type: string
          format: date-time
        isPaused:
          type: boolean
          description: Also true, without `pausedUntil`, while the owner is suspended.
        isInstalledFromPlay:
          type: boolean
          description: Absent while the installer is unknown.
        versionCode:
          type: integer
          format: int64
        accessNotes:
          type: string
          description: For the tester of an open assignment.
        leaveOutcome:
          $ref: '#/components/schemas/LeaveOutcome'
        extraDaysEndAt:
          type: string
          format: date-time
          description: When the commitment is met. Set for the tester of an open assignment between their own 14 days and then.
        dropReason:
          $ref: '#/components/schemas/DropReason'
        isPenalized:
          type: boolean
        penaltyCredits:
          type: integer
          description: What the penalty took. Set when `isPenalized`.
        reinstatementRefusal:
          $ref: '#/components/schemas/ReinstatementRefusal'
        endedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        unreadMessageCount:
          type: integer
          description: The viewer's unread messages in this assignment's thread.
        guidance:
          $ref: '#/components/schemas/TesterGuidance'
    AssignmentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
        nextCursor:
          type: string
          nullable: true
        roundOffers:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
          description: >-
            On the first page of `GET /assignments?scope=ended`, the assignments of all pages that are offered a new round.
    SessionReport:
      type: object
      required: [id, assignmentId, openedAt, timeZone, installed]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client.
        assignmentId:
          type: string
          format: uuid
        openedAt:
          type: string
          format: date-time
        timeZone:
          type: string
          maxLength: 64
        installed:
          type: boolean
        installerPackageName:
          type: string
          maxLength: 255
        versionCode:
          type: integer
          format: int64
          minimum: 0
    Session:
      type: object
      required: [id, assignmentId, day, installed, counted, openedAt]
      properties:
        id:
          type: string
          format: uuid
        assignmentId:
          type: string
          format: uuid
        day:
          type: string
          format: date
        installed:
          type: boolean
        counted:
          type: boolean
        openedAt:
          type: string
          format: date-time
    InstallCheckReport:
      type: object
      required: [checkedAt, results]
      properties:
        checkedAt:
          type: string
          format: date-time
        results:
          type: array
          items:
            $ref: '#/components/schemas/InstallCheckResult'
          maxItems: 100
    InstallCheckResult:
      type: object
      required: [assignmentId, installed]
      properties:
        assignmentId:
          type: string
          format: uuid
        installed:
          type: boolean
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
    CreditReason:
      type: string
      enum: [test_day, completion, purchase, drop_penalty, spend, penalty_refund, purchase_refund]
    CreditTx:
      type: object
      required: [id, memberId, delta, reason, createdAt]
      properties:
        id:
          type: string
          format: uuid
        memberId:
          type: string
          format: uuid
        delta:
          type: integer
        reason:
          $ref: '#/components/schemas/CreditReason'
        appName:
          type: string
        createdAt:
          type: string
          format: date-time
    CreditTxPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/CreditTx'
        nextCursor:
          type: string
          nullable: true
    CreditPack:
      type: object
      required: [id, credits]
      properties:
        id:
          type: string
          description: The store's product id.
        credits:
          type: integer
    CreditCatalog:
      type: object
      required: [packs, accountId, confirmingCount, boostCost]
      properties:
        packs:
          type: array
          items:
            $ref: '#/components/schemas/CreditPack'
        accountId:
          type: string
          description: Passed to the store to bind a purchase to this member.
        confirmingCount:
          type: integer
          description: Purchases that the server is still verifying.
        boostCost:
          type: integer
        sessionCredits:
          type: integer
          description: What a counted Session earns.
        completionCredits:
          type: integer
          description: What a completed assignment earns.
    PurchaseReceipt:
      type: object
      required: [receipt]
      properties:
        receipt:
          type: string
          minLength: 1
          maxLength: 4096
    PurchaseState:
      description: The state `pending` waits for the payment, `confirming` for the store to answer the server.
      type: string
      enum: [credited, pending, confirming]
    PurchaseResult:
      type: object
      required: [state, balance]
      properties:
        state:
          $ref: '#/components/schemas/PurchaseState'
        balance:
          type: integer
        credits:
          type: integer
          description: The amount of a credited purchase.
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
        id:
          type: string
          format: uuid
        fromMemberId:
          type: string
          format: uuid
        toMemberId:
          type: string
          format: uuid
        fromAppId:
          type: string
          format: uuid
        toAppId:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/HandshakeState'
        isIncoming:
          type: boolean
        partner:
          $ref: '#/components/schemas/MemberSummary'
        ownApp:
          $ref: '#/components/schemas/AppSummary'
        partnerApp:
          $ref: '#/components/schemas/AppSummary'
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
        expiresAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
    HandshakePage:
      type: object
      required: [items, nextCursor, incomingCount]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Handshake'
        nextCursor:
          type: string
          nullable: true
        incomingCount:
          type: integer
          description: Unanswered incoming proposals, whichever box is listed.
    HandshakeProposal:
      type: object
      required: [fromAppId, toAppId]
      properties:
        fromAppId:
          type: string
          format: uuid
        toAppId:
          type: string
          format: uuid
    HandshakeBatch:
      type: object
      required: [fromAppId, toAppIds]
      properties:
        fromAppId:
          type: string
          format: uuid
        toAppIds:
          type: array
          items:
            type: string
            format: uuid
          minItems: 1
          maxItems: 20
    HandshakeBatchResult:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/HandshakeBatchItem'
    HandshakeBatchItem:
      type: object
      required: [toAppId]
      properties:
        toAppId:
          type: string
          format: uuid
        handshakeId:
          type: string
          format: uuid
        refusalCode:
          type: string
    SuggestedPartners:
      type: object
      required: [items, missingTesterCount, proposalAllowance, openAssignmentCount, pendingProposalCount]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/App'
          maxItems: 20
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
    Invite:
      type: object
      required: [token, url, appId, uses, expiresAt]
      properties:
        token:
          type: string
        url:
          type: string
        appId:
          type: string
          format: uuid
        uses:
          type: integer
          description: The members who joined through it, once each.
        expiresAt:
          type: string
          format: date-time
    InvitePreview:
      type: object
      required: [app, ownerName, expiresAt]
      properties:
        app:
          $ref: '#/components/schemas/AppSummary'
        description:
          type: string
        ownerName:
          type: string
        expiresAt:
          type: string
          format: date-time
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
            The 409 code that accepting would get. Never `profile_incomplete` or `consent_required`, which the member can remedy on the way.
        mismatches:
          type: array
          items:
            $ref: '#/components/schemas/InviteMismatch'
          description: The requirements that the member does not meet. They do not prevent joining.
    AppOverview:
      properties:
        invite:
          $ref: '#/components/schemas/Invite'
        app:
          $ref: '#/components/schemas/App'
        openAssignmentCount:
          type: integer
        targetTesterCount:
          type: integer
          description: The number of open assignments to aim for, so that a dropout costs no days.
        pendingOptInCount:
          type: integer
        flaggedCount:
          type: integer
        activeCount:
          type: integer
        openedTodayCount:
          type: integer
          description: Active testers with a counted Session on their own current day.
        pendingProposalCount:
          type: integer
        testers:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
          maxItems: 5
          description: Flagged ones first.
        replacementRequests:
          type: array
          items:
            $ref: '#/components/schemas/ReplacementRequest'
          description: Open ones, and those filled in the last 72 hours.
        reportCount:
          type: integer
        unreadReportCount:
          type: integer
      type: object
      required: [app, openAssignmentCount, pendingOptInCount, flaggedCount, activeCount, openedTodayCount, pendingProposalCount, testers, replacementRequests]
    MessageSubmission:
      type: object
      required: [id, text]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, and returned as `clientId`.
        text:
          type: string
          minLength: 1
          maxLength: 2000
        reportId:
          type: string
          format: uuid
          description: A report of the same assignment.
    MessageReadReceipt:
      type: object
      required: [lastMessageId]
      properties:
        lastMessageId:
          type: string
          format: uuid
        reportId:
          type: string
          format: uuid
          description: Only the messages that refer to this report.
    MessageReport:
      type: object
      required: [id, title]
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
    Message:
      type: object
      required: [id, clientId, assignmentId, senderId, isOwn, text, isUnread, createdAt]
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        assignmentId:
          type: string
          format: uuid
        senderId:
          type: string
          format: uuid
        isOwn:
          type: boolean
        text:
          type: string
        report:
          $ref: '#/components/schemas/MessageReport'
        isUnread:
          type: boolean
          description: Always false for the sender.
        createdAt:
          type: string
          format: date-time
    MessageThread:
      type: object
      required: [app, counterpart, isClosed]
      properties:
        app:
          $ref: '#/components/schemas/AppSummary'
        counterpart:
          $ref: '#/components/schemas/MemberSummary'
        isClosed:
          type: boolean
          description: A new message would be refused with `thread_closed`.
    MessagePage:
      type: object
      required: [thread, items, nextCursor]
      properties:
        thread:
          $ref: '#/components/schemas/MessageThread'
        items:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        nextCursor:
          type: string
          nullable: true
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
    ReasonText:
      type: string
      minLength: 1
      maxLength: 300
    MemberReference:
      type: object
      required: [id, displayName]
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
          description: Empty for a deleted member.
    BlockedMember:
      type: object
      required: [id, displayName, blockedAt]
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        blockedAt:
          type: string
          format: date-time
    BlockedMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/BlockedMember'
        nextCursor:
          type: string
          nullable: true
    AbuseReport:
      type: object
      required: [subjectType, subjectId, category]
      properties:
        subjectType:
          $ref: '#/components/schemas/CaseSubjectType'
        subjectId:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/AbuseCategory'
        note:
          type: string
          maxLength: 1000
    CaseRequest:
      type: object
      required: [note]
      properties:
        note:
          type: string
          minLength: 1
          maxLength: 1000
    ModerationQueue:
      description: Counting stops at 100.
      type: object
      required: [caseCount, flagCount]
      properties:
        caseCount:
          type: integer
        flagCount:
          type: integer
    ModerationCase:
      type: object
      required: [id, kind, subjectType, subjectId, reporter, accused, note, excerpt, allowedActions, createdAt]
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/CaseKind'
        subjectType:
          $ref: '#/components/schemas/CaseSubjectType'
        subjectId:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/AbuseCategory'
        reporter:
          $ref: '#/components/schemas/MemberReference'
        accused:
          $ref: '#/components/schemas/MemberReference'
        app:
          $ref: '#/components/schemas/AppSummary'
        note:
          type: string
          description: What the reporter wrote.
        excerpt:
          type: string
          description: The subject's text when the case was opened.
        allowedActions:
          type: array
          items:
            $ref: '#/components/schemas/ModerationActionType'
        decision:
          $ref: '#/components/schemas/ModerationAction'
        createdAt:
          type: string
          format: date-time
    ModerationCasePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ModerationCase'
        nextCursor:
          type: string
          nullable: true
    CaseDecision:
      type: object
      required: [action, reason]
      properties:
        action:
          $ref: '#/components/schemas/ModerationActionType'
        reason:
          $ref: '#/components/schemas/ReasonText'
    ModerationReason:
      type: object
      required: [reason]
      properties:
        reason:
          $ref: '#/components/schemas/ReasonText'
    FlagGroup:
      type: object
      required: [id, tester, assignments]
      properties:
        id:
          type: string
          format: uuid
          description: The tester's id.
        tester:
          $ref: '#/components/schemas/MemberSummary'
        assignments:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
    FlagGroupPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/FlagGroup'
        nextCursor:
          type: string
          nullable: true
    Dismissal:
      type: object
      required: [reason]
      properties:
        caseIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        flagIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        reason:
          $ref: '#/components/schemas/ReasonText'
    DismissalResult:
      type: object
      required: [dismissedCount]
      properties:
        dismissedCount:
          type: integer
    SuspendedMember:
      type: object
      required: [id, displayName]
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        reason:
          type: string
          description: Absent if the suspension was carried over from a deleted account.
    SuspendedMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/SuspendedMember'
        nextCursor:
          type: string
          nullable: true
    MemberReview:
      type: object
      required: [member, isSuspended, apps, assignments, createdAt]
      properties:
        member:
          $ref: '#/components/schemas/MemberSummary'
        isSuspended:
          type: boolean
        suspensionReason:
          type: string
        apps:
          type: array
          items:
            $ref: '#/components/schemas/AppSummary'
        assignments:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
        createdAt:
          type: string
          format: date-time
    ModerationAction:
      type: object
      required: [id, type, moderator, member, createdAt]
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/ModerationActionType'
        moderator:
          $ref: '#/components/schemas/MemberReference'
        member:
          $ref: '#/components/schemas/MemberReference'
        appName:
          type: string
        reason:
          type: string
          description: Absent once a member whom it may name is deleted.
        createdAt:
          type: string
          format: date-time
    ModerationActionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ModerationAction'
        nextCursor:
          type: string
          nullable: true
    NotificationType:
      description: The comment beside a value names what `targetId` identifies.
      type: string
      enum:
        - handshake_received # handshake
        - handshake_accepted # handshake
        - handshake_declined # handshake
        - handshake_expired # handshake
        - app_registered
        - tester_joined # assignment
        - test_started
        - test_completed
        - estimate_reached
        - assignment_completed # assignment
        - opt_in_reminder # assignment
        - assignment_flagged # assignment
        - tester_flagged # assignment
        - tester_recovered # assignment
        - assignment_dropped # assignment
        - assignment_ended # assignment
        - tester_dropped # assignment
        - assignment_reinstated # assignment
        - reinstatement_refused # assignment
        - tester_count_low
        - installer_not_play # assignment
        - tester_installer_not_play # assignment
        - opt_in_recheck # assignment
        - stay_opted_in # assignment
        - app_approved # assignment
        - new_round_offered # assignment
        - replacement_offered # offer
        - replacement_requested # request
        - replacement_filled # request
        - report_received # report
        - report_fixed # report
        - report_verified # report
        - report_reopened # report
        - retest_requested # report
        - track_misconfigured
        - message_received # assignment
        - dispute_decided # report
        - start_failure_confirmed # assignment
        - content_removed # no longer sent, but stored inboxes hold it
        - name_removed
        - app_content_removed
        - report_removed # assignment
        - message_removed # assignment
        - app_archived_by_moderator
        - draft_reminder
        - purchase_credited
        - purchase_refunded
        - moderation_case_opened # case
    NotificationCategory:
      type: string
      enum: [handshakes, daily_reminder, deadlines, reports, offers, drafts, moderation]
    Notification:
      type: object
      required: [id, type, category, isRead, createdAt]
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/NotificationType'
        category:
          $ref: '#/components/schemas/NotificationCategory'
        actorName:
          type: string
        appId:
          type: string
          format: uuid
        appName:
          type: string
        targetId:
          type: string
          format: uuid
        deadlineAt:
          type: string
          format: date-time
        amount:
          type: integer
          description: Credits, or a tester count.
        isRead:
          type: boolean
        createdAt:
          type: string
          format: date-time
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type: string
          nullable: true
    NotificationSelection:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
    NotificationDelivery:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
    NotificationSettings:
      type: object
      required: [disabledCategories, dailyReminderHour]
      properties:
        disabledCategories:
          type: array
          items:
            $ref: '#/components/schemas/NotificationCategory'
          maxItems: 7
        dailyReminderHour:
          type: integer
          minimum: 0
          maximum: 23
    DeviceRegistration:
      type: object
      required: [token]
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 256
    LiveTopic:
      description: The data to refetch. `resync` means all of it.
      type: string
      enum: [resync, me, apps, handshakes, assignments, offers, credits, notifications, reports, messages, moderation]
    LiveEvent:
      description: A message of the WebSocket at `/live`.
      type: object
      required: [topic]
      properties:
        topic:
          $ref: '#/components/schemas/LiveTopic'
    AppOverviewPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/AppOverview'
        nextCursor:
          type: string
          nullable: true
    EligibilityEstimate:
      description: For the owner, except in Discovery. Play Console decides.
      type: object
      required: [outlook, testerCount, spareTesterCount, flaggedTesterCount]
      properties:
        outlook:
          $ref: '#/components/schemas/Outlook'
        testerCount:
          type: integer
          description: Active, flagged and completed testers whose copy is not from another store.
        spareTesterCount:
          type: integer
        flaggedTesterCount:
          type: integer
        eligibleAt:
          type: string
          format: date-time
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
        outcome:
          $ref: '#/components/schemas/Outcome'
    Readiness:
      type: object
      required: [app, round, dayNumber, estimate, checks, facts, testers]
      properties:
        app:
          $ref: '#/components/schemas/AppSummary'
        round:
          type: integer
        dayNumber:
          type: integer
        estimate:
          $ref: '#/components/schemas/EligibilityEstimate'
        checks:
          type: array
          items:
            $ref: '#/components/schemas/ReadinessCheck'
        facts:
          $ref: '#/components/schemas/ReadinessFacts'
        testers:
          type: array
          items:
            $ref: '#/components/schemas/TesterEngagement'
          description: The testers of `estimate.testerCount`, in the order that they joined.
        consoleCount:
          $ref: '#/components/schemas/ConsoleCount'
        outcome:
          $ref: '#/components/schemas/Outcome'
        outcomeAt:
          type: string
          format: date-time
        isPreviousOutcomePending:
          type: boolean
          description: >-
            The round began before Google answered the previous one. A rejection then only moves the estimate, and an approval becomes `outcome`.
    ReadinessCheck:
      type: object
      required: [kind, status]
      properties:
        kind:
          $ref: '#/components/schemas/ReadinessCheckKind'
        status:
          $ref: '#/components/schemas/ReadinessCheckStatus'
        gap:
          $ref: '#/components/schemas/ReadinessGap'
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
        fullTermTesterCount:
          type: integer
          description: Joined at least 14 days ago.
        engagedTesterCount:
          type: integer
          description: More counted than missed days.
        nonPlayTesterCount:
          type: integer
        featureCount:
          type: integer
        untriedFeatures:
          type: array
          items:
            type: string
        reportCount:
          type: integer
          description: Bugs and feedback that were not found invalid.
        openReportCount:
          type: integer
          description: Including those of earlier rounds.
        noteCount:
          type: integer
        updateCount:
          type: integer
        fixCount:
          type: integer
          description: Verified or in a version that a tester has.
        verifiedFixCount:
          type: integer
        latestVersionCode:
          type: integer
          format: int64
        undeliveredVersionCode:
          type: integer
          format: int64
          description: The version of a fix that no tester has after 48 hours.
    TesterEngagement:
      type: object
      required: [assignmentId, displayName, days, countedDayCount]
      properties:
        assignmentId:
          type: string
          format: uuid
        displayName:
          type: string
        days:
          type: array
          items:
            $ref: '#/components/schemas/DayState'
        countedDayCount:
          type: integer
          description: Of `days`.
    ConsoleCount:
      type: object
      required: [testerCount, ownTesterCount, recordedAt]
      properties:
        testerCount:
          type: integer
        ownTesterCount:
          type: integer
          description: The app's `testerCount` at `recordedAt`.
        recordedAt:
          type: string
          format: date-time
    ConsoleCountUpdate:
      type: object
      required: [testerCount]
      properties:
        testerCount:
          type: integer
          minimum: 0
          maximum: 99999
    TestPlan:
      type: object
      required: [features]
      properties:
        features:
          type: array
          items:
            $ref: '#/components/schemas/Feature'
          maxItems: 20
    Feature:
      type: object
      required: [id, title, testerCount]
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        testerCount:
          type: integer
          description: The testers who ticked it in this round.
    FeatureUpdate:
      type: object
      required: [title]
      properties:
        title:
          type: string
          maxLength: 80
    FeatureTickUpdate:
      type: object
      properties:
        note:
          type: string
          maxLength: 500
    FeatureNote:
      type: object
      required: [id, featureTitle, testerName, text, createdAt]
      properties:
        id:
          type: string
          format: uuid
        featureTitle:
          type: string
        testerName:
          type: string
        text:
          type: string
        createdAt:
          type: string
          format: date-time
    FeatureNotePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/FeatureNote'
        nextCursor:
          type: string
          nullable: true
    Release:
      type: object
      required: [versionCode, isUpdate, testerCount, fixCount, firstSeenAt]
      properties:
        versionCode:
          type: integer
          format: int64
        notes:
          type: string
        isUpdate:
          type: boolean
          description: Newer than every version seen before it.
        testerCount:
          type: integer
          description: Current testers who last opened this version.
        fixCount:
          type: integer
        firstSeenAt:
          type: string
          format: date-time
    ReleasePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Release'
        nextCursor:
          type: string
          nullable: true
    ReleaseUpdate:
      type: object
      required: [notes]
      properties:
        notes:
          type: string
          maxLength: 500
          description: Empty removes them.
    Application:
      type: object
      required: [round, currentRound, isSnapshot, drafts, summary]
      properties:
        round:
          type: integer
        currentRound:
          type: integer
        isSnapshot:
          type: boolean
          description: The round has an outcome or has ended, so its drafts no longer change.
        drafts:
          type: array
          items:
            $ref: '#/components/schemas/ApplicationDraft'
        summary:
          type: string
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
        question:
          $ref: '#/components/schemas/ApplicationQuestion'
        text:
          type: string
          maxLength: 300
          description: From recorded facts only. Absent when there is none.
        gaps:
          type: array
          items:
            $ref: '#/components/schemas/ApplicationGap'
        answer:
          type: string
          maxLength: 300
          description: The owner's own text.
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
        answer:
          type: string
          maxLength: 300
          description: Empty removes it.
    TesterGuidance:
      description: For the tester, in `GET /assignments` and `GET /assignments/{id}`.
      type: object
      properties:
        suggestion:
          $ref: '#/components/schemas/FeatureSuggestion'
        newerRelease:
          $ref: '#/components/schemas/NewerRelease'
        isOptInRecheckRequested:
          type: boolean
        followUp:
          $ref: '#/components/schemas/FollowUp'
        stayOptedInUntil:
          type: string
          format: date-time
          description: Set with the follow-up `stay_opted_in`.
    FeatureSuggestion:
      description: The feature for the tester's current calendar day.
      type: object
      required: [featureId, title, isTicked]
      properties:
        featureId:
          type: string
          format: uuid
        title:
          type: string
        isTicked:
          type: boolean
        note:
          type: string
    NewerRelease:
      type: object
      required: [versionCode]
      properties:
        versionCode:
          type: integer
          format: int64
        notes:
          type: string
    FollowUp:
      description: What a completed assignment asks of its tester, or why it asks nothing more.
      type: string
      enum: [stay_opted_in, approved, rejected, new_round_offered, released]
    ReplacementRequestState:
      type: string
      enum: [open, filled, closed]
    ReplacementProgress:
      description: What an open request is waiting for.
      type: string
      enum: [asking, nobody_available, allowance_reached]
    ReplacementRequest:
      type: object
      required: [id, appId, assignmentId, state, replacedTesterName, askedCount, askedNames, createdAt]
      properties:
        id:
          type: string
          format: uuid
        appId:
          type: string
          format: uuid
        assignmentId:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/ReplacementRequestState'
        progress:
          $ref: '#/components/schemas/ReplacementProgress'
        replacedTesterName:
          type: string
          description: Empty for a deleted member.
        askedCount:
          type: integer
          description: Pending offers.
        askedNames:
          type: array
          items:
            type: string
          maxItems: 3
        acceptedByName:
          type: string
        nextOfferAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
    ReplacementRequestPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ReplacementRequest'
        nextCursor:
          type: string
          nullable: true
    ReplacementOffer:
      type: object
      required: [id, appId, app, owner, testerCount, createdAt]
      properties:
        id:
          type: string
          format: uuid
        appId:
          type: string
          format: uuid
        app:
          $ref: '#/components/schemas/AppSummary'
        owner:
          $ref: '#/components/schemas/MemberSummary'
        testerCount:
          type: integer
        createdAt:
          type: string
          format: date-time
    ReplacementOfferPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ReplacementOffer'
        nextCursor:
          type: string
          nullable: true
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
        assignmentId:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/BugReportType'
        title:
          type: string
          minLength: 1
          maxLength: 80
        steps:
          type: string
          maxLength: 2000
        createdAt:
          type: string
          format: date-time
          description: When it was written. Limited to the time from the assignment's creation to now.
        timeZone:
          type: string
          maxLength: 64
          description: Decides the report's day. The default is the member's time zone.
        deviceModel:
          type: string
          maxLength: 100
        androidVersion:
          type: string
          maxLength: 40
        versionCode:
          type: integer
          format: int64
          minimum: 0
        images:
          type: array
          items:
            type: string
            format: binary
          maxItems: 3
    BugReportStatusChange:
      type: object
      required: [status]
      properties:
        status:
          $ref: '#/components/schemas/BugReportStatus'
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
        url:
          type: string
        thumbnailUrl:
          type: string
        width:
          type: integer
        height:
          type: integer
    BugReportFix:
      description: >-
        Present while the status is `fixed` or `verified`, except for a reporter who blocked the owner or is blocked by them.
      type: object
      required: [versionCode, fixedAt, isInstalledByReporter]
      properties:
        versionCode:
          type: integer
          format: int64
        note:
          type: string
        fixedAt:
          type: string
          format: date-time
        isInstalledByReporter:
          type: boolean
          description: A Session of the reporter had this version code or a later one.
    BugReport:
      type: object
      required: [id, clientId, assignmentId, appId, app, ownerId, reporter, round, type, title, steps, imageUrls, images, status, allowedStatuses, isUnread, unreadMessageCount, day, createdAt]
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        assignmentId:
          type: string
          format: uuid
        appId:
          type: string
          format: uuid
        app:
          $ref: '#/components/schemas/AppSummary'
        ownerId:
          type: string
          format: uuid
        reporter:
          $ref: '#/components/schemas/MemberSummary'
        round:
          type: integer
        type:
          $ref: '#/components/schemas/BugReportType'
        title:
          type: string
        steps:
          type: string
        imageUrls:
          type: array
          items:
            type: string
          maxItems: 3
          description: Relative to the server's address. They need the Bearer header.
        images:
          type: array
          items:
            $ref: '#/components/schemas/BugReportImage'
          maxItems: 3
        deviceModel:
          type: string
        androidVersion:
          type: string
        versionCode:
          type: integer
          format: int64
        status:
          $ref: '#/components/schemas/BugReportStatus'
        allowedStatuses:
          type: array
          items:
            $ref: '#/components/schemas/BugReportStatus'
          description: The statuses that the viewer can set.
        fix:
          $ref: '#/components/schemas/BugReportFix'
        reopenedAt:
          type: string
          format: date-time
        disputeState:
          $ref: '#/components/schemas/DisputeState'
        isUnread:
          type: boolean
          description: For the owner, until it is read, and again after the reporter reopens it.
        unreadMessageCount:
          type: integer
          description: The viewer's unread messages that refer to this report.
        day:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
    BugReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/BugReport'
        nextCursor:
          type: string
          nullable: true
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
    InviteToken:
      name: token
      in: path
      required: true
      schema:
        type: string
    FeatureId:
      name: featureId
      in: path
      required: true
      description: Generated by the owner's client.
      schema:
        type: string
        format: uuid
    TickChangedAt:
      name: changedAt
      in: query
      description: >-
        When the tester made the change, which decides its day. The default is now. A time in the future counts as now.
      schema:
        type: string
        format: date-time
    VersionCode:
      name: versionCode
      in: path
      required: true
      schema:
        type: integer
        format: int64
        minimum: 0
    Round:
      name: round
      in: query
      description: The default is the current round.
      schema:
        type: integer
        minimum: 1
        maximum: 10000
    Question:
      name: question
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/ApplicationQuestion'
  responses:
    Problem:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
