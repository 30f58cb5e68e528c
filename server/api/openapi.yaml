openapi: 3.0.3
info:
  title: Twofold API
  version: 1.0.0
  description: >-
    Relays speech to the provider, charges prepaid time and credits store purchases.
    The X-Install-Id header, a UUID, is an account's only credential. The first call with
    a new value creates the account.
security:
  - installId: []
paths:
  /account:
    get:
      operationId: getAccount
      summary: Returns the balance and the support ID.
      responses:
        '200': { $ref: '#/components/responses/AccountResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /account/recovery-code:
    post:
      operationId: createRecoveryCode
      summary: Creates a recovery code. Earlier codes stay valid.
      requestBody:
        required: false
        description: A stored code. If it still belongs to the caller, it is returned and none is created.
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecoveryCode' }
      responses:
        '200':
          description: The code. The server stores only its hash.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecoveryCode' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /account/restore:
    post:
      operationId: restoreAccount
      summary: Moves the balance, purchases, turns and codes of the code's account to the caller.
      description: Idempotent. Letter case, spaces and dashes are ignored; O reads as 0, I and L as 1.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecoveryCode' }
      responses:
        '200': { $ref: '#/components/responses/AccountResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /turn:
    post:
      operationId: createTurn
      summary: Charges, transcribes and translates one recording. Responds before synthesis ends.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/TurnUpload' }
      responses:
        '200':
          description: The settled turn.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TurnResult' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /turns/{id}:
    get:
      operationId: getTurn
      summary: Returns a turn's state and its charge after refunds.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: The turn.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TurnStatus' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /turns/{id}/audio:
    get:
      operationId: getTurnAudio
      summary: Waits for synthesis and returns the audio, or 410 audio_unavailable.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: The spoken translation.
          content:
            audio/mpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /turns/{id}/cancel:
    post:
      operationId: cancelTurn
      summary: Refunds a turn in full. Idempotent; a cancel that arrives first blocks the upload.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: The balance after the refund.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Balance' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /packs:
    get:
      operationId: listPacks
      summary: Lists the time packs, smallest first, with their fallback prices.
      responses:
        '200':
          description: The packs.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Pack' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /purchases:
    get:
      operationId: listPurchases
      summary: Lists the account's purchases, newest first.
      responses:
        '200':
          description: The purchases.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Purchase' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createPurchase
      summary: Verifies a receipt with its store and credits it once.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PurchaseRequest' }
      responses:
        '200':
          description: The purchase and the balance after it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PurchaseResult' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /purchases/{id}:
    get:
      operationId: getPurchase
      summary: Returns one purchase.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: The purchase.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Purchase' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /events:
    get:
      operationId: streamEvents
      summary: Upgrades to a WebSocket on which each text message is one Event.
      responses:
        '101':
          description: The socket is open.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /healthz:
    get:
      operationId: getHealth
      summary: Responds while the process runs.
      security: []
      responses:
        '200': { $ref: '#/components/responses/HealthResponse' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Responds with 200 while PostgreSQL is reachable.
      security: []
      responses:
        '200': { $ref: '#/components/responses/HealthResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  securitySchemes:
    installId:
      type: apiKey
      in: header
      name: X-Install-Id
  parameters:
    ResourceId:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
  responses:
    AccountResponse:
      description: The caller's account.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Account' }
    HealthResponse:
      description: The check passed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Health' }
    ErrorResponse:
      description: A failure. A 429 carries Retry-After.
      headers:
        Retry-After:
          description: Seconds until the call may be repeated.
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, example: ok }
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English that names the field at fault. }
    ErrorCode:
      type: string
      description: >-
        400 invalid_request, invalid_audio, audio_too_long; 401 invalid_install_id;
        402 insufficient_balance; 403 sandbox_limit_reached; 404 not_found; 408 upload_timeout;
        409 duplicate_turn, turn_cancelled, receipt_already_used; 410 audio_unavailable;
        413 request_too_large; 422 no_speech, provider_refused, invalid_receipt,
        store_not_configured, invalid_recovery_code; 429 rate_limited, refund_limit_reached;
        500 internal_error; 503 provider_unavailable, service_unavailable; 504 provider_timeout.
      enum:
        - invalid_request
        - invalid_audio
        - audio_too_long
        - invalid_install_id
        - insufficient_balance
        - sandbox_limit_reached
        - not_found
        - upload_timeout
        - duplicate_turn
        - turn_cancelled
        - receipt_already_used
        - audio_unavailable
        - request_too_large
        - no_speech
        - provider_refused
        - invalid_receipt
        - store_not_configured
        - invalid_recovery_code
        - rate_limited
        - refund_limit_reached
        - internal_error
        - provider_unavailable
        - service_unavailable
        - provider_timeout
    Balance:
      type: object
      required: [balanceSec, balanceVersion]
      properties:
        balanceSec: { type: integer, minimum: 0 }
        balanceVersion:
          type: integer
          format: int64
          description: Increases with each change, so that a client can drop an older balance.
    Account:
      allOf:
        - $ref: '#/components/schemas/Balance'
        - type: object
          required: [updatedAt, supportId]
          properties:
            updatedAt: { type: string, format: date-time }
            supportId:
              type: string
              description: Identifies the account to the operator. Not a credential.
              example: 4H8R-T2WC
    RecoveryCode:
      type: object
      required: [recoveryCode]
      properties:
        recoveryCode:
          type: string
          description: 20 characters of Crockford's Base32, in dash-separated groups of four.
    OutputMode:
      type: string
      enum: [voice_text, text]
    TurnUpload:
      type: object
      required: [audio, turnId, sourceLang, targetLang, outputMode, speechSec]
      properties:
        audio:
          type: string
          format: binary
          description: MP4 or WAV, at most 4 MiB and 61 s.
        turnId: { type: string, format: uuid, description: New for each attempt. }
        sourceLang: { type: string, example: en }
        targetLang: { type: string, example: ja }
        outputMode: { $ref: '#/components/schemas/OutputMode' }
        speechSec:
          type: number
          format: double
          minimum: 0
          description: From the first to the last speech. Clamped to the audio's duration minus 0 to 8 s.
        recentTurns:
          type: string
          description: >-
            A JSON array of at most four {sourceLang, sourceText, translatedText} objects, oldest
            first, whose texts total at most 2,000 characters. Context for the translation only.
    TurnResult:
      allOf:
        - $ref: '#/components/schemas/Balance'
        - type: object
          required: [sourceText, translatedText, chargedSec, audioUrl]
          properties:
            sourceText: { type: string }
            translatedText: { type: string }
            chargedSec: { type: integer, minimum: 1 }
            audioUrl: { type: string, nullable: true, description: A relative path. }
    TurnStatus:
      type: object
      required: [state, audioState, chargedSec]
      properties:
        state:
          type: string
          enum: [reserved, settled, refunded]
        audioState:
          type: string
          enum: [none, pending, ready, delivered, failed]
        chargedSec: { type: integer, minimum: 0 }
    Pack:
      type: object
      required: [id, seconds, priceMinor, currency]
      properties:
        id: { type: string, description: Also the product id in both stores. }
        seconds: { type: integer }
        priceMinor: { type: integer, description: In the currency's ISO 4217 minor unit. }
        currency: { type: string, example: USD }
    BillingPlatform:
      type: string
      enum: [app_store, play_store]
    PurchaseRequest:
      type: object
      required: [packId, receipt, billingPlatform]
      properties:
        packId: { type: string, description: The store's answer decides what is credited. }
        receipt: { type: string, description: A StoreKit 2 JWS or a Google Play purchase token. }
        billingPlatform: { $ref: '#/components/schemas/BillingPlatform' }
    PurchaseState:
      type: string
      enum: [pending, paid, credited, failed]
    Purchase:
      type: object
      required: [id, packId, seconds, amountMinor, currency, state, createdAt]
      properties:
        id: { type: string, format: uuid }
        packId: { type: string }
        seconds: { type: integer }
        amountMinor: { type: integer, description: In the currency's ISO 4217 minor unit. }
        currency: { type: string }
        state: { $ref: '#/components/schemas/PurchaseState' }
        createdAt: { type: string, format: date-time }
    PurchaseResult:
      allOf:
        - $ref: '#/components/schemas/Purchase'
        - $ref: '#/components/schemas/Balance'
    Event:
      type: object
      description: Carries the property that its type names. A reservation sends no event.
      required: [type]
      properties:
        type:
          type: string
          enum: [balance, purchase]
        balance: { $ref: '#/components/schemas/Balance' }
        purchase: { $ref: '#/components/schemas/Purchase' }
