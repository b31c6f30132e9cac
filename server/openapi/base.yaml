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
components:
  securitySchemes:
    bearer: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 512 } }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 20 }
  responses:
    Problem:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      required: [status, title, code]
      properties:
        status: { type: integer }
        title: { type: string }
        code: { type: string, description: 'Stable identifier, such as `package_id_taken`.' }
        detail: { type: string }
        errors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
        handshakeId: { type: string, format: uuid, description: Set with `handshake_exists`. }
        appId: { type: string, format: uuid, description: Set with `package_id_taken`. }
    FieldError:
      type: object
      required: [field, code]
      properties:
        field: { type: string }
        code: { type: string }
    CountryCode: { type: string, pattern: '^[A-Z]{2}$', description: ISO 3166-1 alpha-2. }
