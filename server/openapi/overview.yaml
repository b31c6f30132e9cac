paths:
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
              schema: { $ref: '#/components/schemas/AppOverviewPage' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    AppOverview:
      type: object
      required:
        [
          app,
          openAssignmentCount,
          pendingOptInCount,
          flaggedCount,
          activeCount,
          openedTodayCount,
          pendingProposalCount,
          testers,
          replacementRequests,
        ]
      properties:
        app: { $ref: '#/components/schemas/App' }
        openAssignmentCount: { type: integer }
        targetTesterCount:
          type: integer
          description: The number of open assignments to aim for, so that a dropout costs no days.
        pendingOptInCount: { type: integer }
        flaggedCount: { type: integer }
        activeCount: { type: integer }
        openedTodayCount:
          type: integer
          description: Active testers with a counted Session on their own current day.
        pendingProposalCount: { type: integer }
        testers:
          type: array
          items: { $ref: '#/components/schemas/Assignment' }
          maxItems: 5
          description: Flagged ones first.
        replacementRequests:
          type: array
          items: { $ref: '#/components/schemas/ReplacementRequest' }
          description: Open ones, and those filled in the last 72 hours.
    AppOverviewPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AppOverview' } }
        nextCursor: { type: string, nullable: true }
