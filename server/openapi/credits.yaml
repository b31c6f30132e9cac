paths:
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
              schema: { $ref: '#/components/schemas/CreditTxPage' }
        default: { $ref: '#/components/responses/Problem' }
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
              schema: { $ref: '#/components/schemas/CreditCatalog' }
        default: { $ref: '#/components/responses/Problem' }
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
            schema: { $ref: '#/components/schemas/PurchaseReceipt' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PurchaseResult' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    CreditReason:
      type: string
      enum: [test_day, completion, purchase, drop_penalty, spend, penalty_refund, purchase_refund]
    CreditTx:
      type: object
      required: [id, memberId, delta, reason, createdAt]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        delta: { type: integer }
        reason: { $ref: '#/components/schemas/CreditReason' }
        appName: { type: string }
        createdAt: { type: string, format: date-time }
    CreditTxPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CreditTx' } }
        nextCursor: { type: string, nullable: true }
    CreditPack:
      type: object
      required: [id, credits]
      properties:
        id:
          type: string
          description: The store's product id.
        credits: { type: integer }
    CreditCatalog:
      type: object
      required: [packs, accountId, confirmingCount, boostCost]
      properties:
        packs: { type: array, items: { $ref: '#/components/schemas/CreditPack' } }
        accountId:
          type: string
          description: Passed to the store to bind a purchase to this member.
        confirmingCount:
          type: integer
          description: Purchases that the server is still verifying.
        boostCost: { type: integer }
        sessionCredits: { type: integer, description: What a counted Session earns. }
        completionCredits: { type: integer, description: What a completed assignment earns. }
    PurchaseReceipt:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1, maxLength: 4096 }
    PurchaseState:
      description: The state `pending` waits for the payment, `confirming` for the store to answer the server.
      type: string
      enum: [credited, pending, confirming]
    PurchaseResult:
      type: object
      required: [state, balance]
      properties:
        state: { $ref: '#/components/schemas/PurchaseState' }
        balance: { type: integer }
        credits:
          type: integer
          description: The amount of a credited purchase.
