paths:
  /icons/{key}:
    get:
      operationId: getIcon
      summary: An app's icon, by the random key in its `iconUrl`
      tags: [icons]
      security: []
      parameters:
        - { name: key, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: Success. The image of a key never changes.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content:
            image/png:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
