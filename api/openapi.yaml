openapi: 3.0.3
info:
  title: Pilcrow API
  version: 1.0.0
  description: |
    Accounts, the media quota, purchases and sync for the Pilcrow browser.

    Every timestamp is an integer count of Unix milliseconds. Every failure has the `Error` shape. Clients branch on
    its `code`; its `message` is for programmers. Unknown request properties are ignored.
security:
  - sessionToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether this replica can reach PostgreSQL
      security: []
      responses:
        '200':
          description: The replica is ready.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        '503': { $ref: '#/components/responses/ServerError' }

  /auth/code:
    post:
      operationId: sendSignInCode
      summary: Mail a six-digit sign-in code
      description: |
        Known and unknown addresses get the same answer. A new code replaces the address's previous one.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SendCodeRequest' }
      responses:
        '200':
          description: The mail server accepted the mail.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SendCodeResponse' }
        '400':
          description: '`invalid_email` or `invalid_request`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429':
          description: '`rate_limited`: too many sends for the address or the IP, or too many wrong codes in a day.'
          headers:
            Retry-After: { $ref: '#/components/headers/RetryAfter' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '502':
          description: '`mail_failed`: no mail was sent, no send was used up, and the previous code still works.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a code for a session, creating the account if it is new
      description: A code works once, for 10 minutes, with five attempts. A session lasts 365 days.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyCodeRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400':
          description: |
            - `code_incorrect`: the code is wrong, and one attempt was used.
            - `code_expired`: the address has no pending code. It expired, was used or was never sent.
            - `invalid_email`, or `invalid_request` when `code` is not six digits. No attempt was used.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429':
          description: |
            - `too_many_attempts`: the code's five attempts are used. Request a new code after `Retry-After`.
            - `rate_limited`: the address had too many wrong codes in a day.
          headers:
            Retry-After: { $ref: '#/components/headers/RetryAfter' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /auth/signout:
    post:
      operationId: signOut
      summary: End this session and close its WebSockets
      responses:
        '204': { description: The session has ended. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account, its sessions and all its personal data
      description: Purchase transaction ids stay, without an owner.
      responses:
        '204': { description: The account is deleted. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /quota:
    get:
      operationId: getQuota
      summary: Read the media quota
      responses:
        '200':
          description: The current period.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quota' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /quota/consume:
    post:
      operationId: consumeMediaView
      summary: Charge one media view, atomically
      description: There is no request body, so the server never learns the media URL. Subscribers are not charged.
      parameters:
        - name: Idempotency-Key
          in: header
          description: |
            An opaque value of 1 to 128 visible ASCII characters, such as a UUID. Never derive it from the media URL.
            Repeating the key of any of the account's last 30 charged views succeeds without a charge, even at the
            limit.
          schema: { type: string, pattern: '^[!-~]{1,128}$' }
      responses:
        '200':
          description: The view is granted. The body is the quota after the charge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quota' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '402':
          description: '`quota_exceeded`: no view is left in this period.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /entitlement:
    get:
      operationId: getEntitlement
      summary: Read the subscription and the MCP balance
      responses:
        '200':
          description: The current entitlement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /entitlement/restore:
    post:
      operationId: restoreSubscription
      summary: Apply a subscription receipt, after a purchase, a renewal or Restore Purchases
      description: |
        Repeating a receipt succeeds and changes nothing. An older or expired receipt succeeds too and never shortens
        the subscription, so read `plusActive` from the answer. An unexpired subscription whose account was deleted is
        bound to the first account that sends it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptRequest' }
      responses:
        '200':
          description: The receipt is acknowledged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        '400': { $ref: '#/components/responses/InvalidReceipt' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/ReceiptAccountMismatch' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '503': { $ref: '#/components/responses/BillingUnavailable' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /mcp/packs/verify:
    post:
      operationId: verifyMcpPack
      summary: Credit 1,000 MCP calls for a pack receipt
      description: |
        A transaction is credited once, ever. Repeating it succeeds without credit, also from a new account after the
        credited one was deleted.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptRequest' }
      responses:
        '200':
          description: The receipt is acknowledged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        '400': { $ref: '#/components/responses/InvalidReceipt' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403':
          description: |
            `subscription_required`: no subscription receipt of this account covers the pack's `purchasedAt`. Nothing
            is recorded, so the pack can be sent again. Send pending subscription receipts first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '409': { $ref: '#/components/responses/ReceiptAccountMismatch' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '503': { $ref: '#/components/responses/BillingUnavailable' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /sync:
    get:
      operationId: pullChanges
      summary: Read one page of the rows that changed after a cursor
      description: |
        Every stored change gets the account's next `version`, assigned under a lock, so a reader that follows `cursor`
        misses no row. A row appears in its latest state only.

        To apply a page:
        - A bookmark replaces the local one, **whatever its `updatedAt`**, unless the local one has an unsent change.
          The server moves rows and lowers future times without raising `updatedAt`. Keep an unsent change queued: its
          push returns the winner.
        - A history tombstone removes the entry. A Clear removes every local entry in its range, sent or not.
        - If replies can arrive late or twice, ignore a row whose `version` is lower than the one last applied for its
          id, and a page whose `since` is no longer the stored cursor.
        - A child can arrive on an earlier page than its parent. When `hasMore` is false, the pulled bookmarks form a
          tree: no cycle, and every live row's parent is a live folder or null.
        - A folder's tombstone does not delete its local children. They have tombstones of their own or get moved.
      parameters:
        - name: since
          in: query
          description: The `cursor` of the last applied page, or 0 for everything. Never a version from a push.
          schema: { type: integer, format: int64, minimum: 0, default: 0 }
        - name: limit
          in: query
          description: The maximum row count of the page, over all three arrays.
          schema: { type: integer, minimum: 1, maximum: 1000, default: 500 }
        - name: collection
          in: query
          description: |
            Limits the page to bookmarks, or to history entries and Clears. A client that uses it keeps one cursor for
            each collection.
          schema: { type: string, enum: [bookmarks, history] }
      responses:
        '200':
          description: The page. Each array is in version order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403':
          description: '`subscription_required`: the account has no active subscription.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        5XX: { $ref: '#/components/responses/ServerError' }
    post:
      operationId: pushChanges
      summary: Store changed rows and return each row's winner
      description: |
        A push holds at most 500 rows over all three arrays, in at most 8 MiB, and is one transaction. Each row gets
        its own result, so an invalid row never fails the request. Repeating a push changes nothing. Pull before a
        device's first push, to learn `serverTime`.

        **Bookmarks**
        - The greater `updatedAt` wins, and a tie keeps the stored row. Tombstones follow the same rule, so a later
          edit revives a deleted row.
        - An `updatedAt` more than 60 seconds after `serverTime` wins once. It is stored as `serverTime`, or as the
          stored value plus 1 if that is greater, and pushing the same value again counts as a tie.
        - The order within a push does not matter. A row whose parent the server does not have is stored at the root,
          and moves into that parent if it arrives before the row's next edit. Across pushes, send parents first.
        - Deleting a folder takes a tombstone for each descendant that the device knows. A live row whose parent is
          deleted moves to the nearest live ancestor, or the root.
        - A row that the server moves gets a new `version` and keeps its `updatedAt`, so the move never beats an edit
          or a deletion that is still queued on a device.
        - A move that would close a cycle is refused with `folder_cycle`. The folder keeps its stored `parentId` and
          `position`, and takes the pushed `title` and `updatedAt`, so a rename is not lost with the move.

        **History**
        - An entry never changes, and its tombstone wins in either order of arrival.
        - A Clear deletes the entries in its range, and entries pushed into that range later come back as tombstones.
          Other devices pull the Clear itself, with no tombstone for each entry.
        - `visitedAt`, `startAt` and `endAt` are lowered to `serverTime` when first stored.

        **Without a subscription** only tombstones and Clears are applied, and no result carries a `row`. Live rows,
        and bookmark tombstones that lose to a live row, are rejected with `subscription_required`: keep them queued.

        **Text.** NUL and unpaired surrogates in a title become U+FFFD, and a long title is truncated.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: One result for each pushed row, at the same index of the array with the same name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/TooLarge' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /events:
    get:
      operationId: streamEvents
      summary: Open a WebSocket that reports changes made by the account's other sessions
      description: |
        Any account can connect, with the `Authorization` header on the upgrade request. The server sends `Event`
        objects as JSON text messages, and pings every 30 seconds. The client sends no message.

        Close code 4401 means that the session has ended. After any other close, reconnect with backoff.
      responses:
        '101':
          description: The WebSocket is open. The schema describes each message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        5XX: { $ref: '#/components/responses/ServerError' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }

  headers:
    RetryAfter:
      description: Seconds until the request can succeed.
      required: true
      schema: { type: integer, minimum: 1 }

  responses:
    InvalidRequest:
      description: '`invalid_request`: the body, a parameter or a header is malformed.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unauthorized:
      description: '`unauthorized`: the token is missing or invalid, or its session has ended. Sign out locally.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    TooLarge:
      description: '`request_too_large`: over 64 KiB, or for a push over 8 MiB or 500 rows.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    InvalidReceipt:
      description: |
        `receipt_invalid`: a bad signature, a missing claim or a product of the other endpoint. Or `invalid_request`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    ReceiptAccountMismatch:
      description: '`receipt_account_mismatch`: the purchase belongs to another account that still exists.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    BillingUnavailable:
      description: '`billing_unavailable` (receipts cannot be verified) or `service_unavailable`. Keep the receipt.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    ServerError:
      description: '500 `internal_error` or 503 `service_unavailable`. Retry with backoff, after `Retry-After` if set.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            - invalid_request
            - request_too_large
            - not_found
            - method_not_allowed
            - unauthorized
            - invalid_email
            - code_incorrect
            - code_expired
            - too_many_attempts
            - rate_limited
            - mail_failed
            - quota_exceeded
            - subscription_required
            - receipt_invalid
            - receipt_account_mismatch
            - billing_unavailable
            - service_unavailable
            - internal_error
        message: { type: string }

    Timestamp:
      description: Unix milliseconds.
      type: integer
      format: int64
      minimum: 0
      maximum: 9007199254740991

    Version:
      description: The row's index in the account's sequence of changes. In every reply, and ignored in a push.
      type: integer
      format: int64
      minimum: 1

    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    SendCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, description: Trimmed and compared without case. At most 254 bytes. }
        language:
          type: string
          description: |
            A BCP 47 tag, matched to en, es, de, fr, it, pt, ja, zh-Hans or zh-Hant. The fallback is the
            `Accept-Language` header, then English.

    SendCodeResponse:
      type: object
      additionalProperties: false
      required: [expiresInSeconds, resendAfterSeconds]
      properties:
        expiresInSeconds: { type: integer, example: 600 }
        resendAfterSeconds: { type: integer, example: 60 }

    VerifyCodeRequest:
      type: object
      required: [email, code]
      properties:
        email: { type: string }
        code:
          {
            type: string,
            description: Six digits. White space is ignored and full-width digits are accepted.,
          }

    Session:
      type: object
      additionalProperties: false
      required: [userId, email, sessionToken]
      properties:
        userId: { type: string, format: uuid }
        email: { type: string, description: The normalized address. }
        sessionToken: { type: string }

    Quota:
      description: Periods of 30 days follow each other from the account's creation.
      type: object
      additionalProperties: false
      required: [unlimited, used, limit, remaining, periodStart, resetsAt]
      properties:
        unlimited:
          type: boolean
          description: True for a subscriber. The other properties then describe what applies after a lapse.
        used: { type: integer, minimum: 0 }
        limit: { type: integer, example: 30 }
        remaining: { type: integer, minimum: 0 }
        periodStart: { $ref: '#/components/schemas/Timestamp' }
        resetsAt: { $ref: '#/components/schemas/Timestamp' }

    ReceiptRequest:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, description: A compact JWS. README.md gives its claims. }

    Entitlement:
      type: object
      additionalProperties: false
      required: [plusActive, plan, expiresAt, mcpBalance, serverTime]
      properties:
        plusActive: { type: boolean, description: Whether `expiresAt` is after `serverTime`. }
        plan:
          description: Null unless `plusActive`.
          type: string
          nullable: true
          enum: [monthly, quarterly, null]
        expiresAt:
          description: The latest expiry in Unix milliseconds, also after a lapse. Null if there never was one.
          type: integer
          format: int64
          nullable: true
        mcpBalance: { type: integer, minimum: 0, description: The count of unused MCP calls. }
        serverTime: { $ref: '#/components/schemas/Timestamp' }

    Bookmark:
      description: |
        A bookmark, a folder or a tombstone. A pushed tombstone needs only `id`, `updatedAt` and `deleted`. A stored one
        has an empty `title` and a null `url`, and keeps the `parentId` and `isFolder` that the server had (the pushed
        ones for a new id), so that a late child finds its nearest live ancestor.
      type: object
      required: [id, parentId, isFolder, title, url, position, updatedAt, deleted]
      properties:
        id: { type: string, format: uuid }
        parentId:
          { type: string, format: uuid, nullable: true, description: Another folder. Null is the root. }
        isFolder: { type: boolean, description: A live row cannot change it. }
        title: { type: string, description: Truncated to 200 code points. }
        url:
          description: Null for a folder. Otherwise http or https, at most 8,192 bytes, with no control character.
          type: string
          nullable: true
        position:
          description: |
            The sort key among siblings. Leave gaps, so that a reorder changes one row. The server never renumbers, so
            siblings can share a value: break ties by `id`.
          type: integer
          format: int64
          minimum: -9007199254740991
          maximum: 9007199254740991
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
        version: { $ref: '#/components/schemas/Version' }

    HistoryEntry:
      description: |
        A visit or its tombstone. A pushed tombstone needs only `id` and `deleted`. A stored one has an empty `url` and
        `title`, and a `visitedAt` of 0.
      type: object
      required: [id, url, title, visitedAt, deleted]
      properties:
        id: { type: string, format: uuid }
        url: { type: string, description: 'http or https, at most 8,192 bytes, with no control character.' }
        title: { type: string, description: Can be empty. Truncated to 500 code points. }
        visitedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
        version: { $ref: '#/components/schemas/Version' }

    HistoryClear:
      description: |
        Deletes the entries with `startAt <= visitedAt <= endAt`, for good. "All" has a `startAt` of 0. Set `endAt` to
        the corrected clock or the newest `visitedAt` removed locally, whichever is greater. The device creates `id`
        once, so a repeated push never widens the range.
      type: object
      required: [id, startAt, endAt]
      properties:
        id: { type: string, format: uuid }
        startAt: { $ref: '#/components/schemas/Timestamp' }
        endAt: { $ref: '#/components/schemas/Timestamp' }
        version: { $ref: '#/components/schemas/Version' }

    PullResponse:
      type: object
      additionalProperties: false
      required: [bookmarks, historyEntries, historyClears, cursor, hasMore, serverTime]
      properties:
        bookmarks: { type: array, items: { $ref: '#/components/schemas/Bookmark' } }
        historyEntries: { type: array, items: { $ref: '#/components/schemas/HistoryEntry' } }
        historyClears: { type: array, items: { $ref: '#/components/schemas/HistoryClear' } }
        cursor:
          description: The next `since`. Store it after the page's rows.
          type: integer
          format: int64
          minimum: 0
        hasMore: { type: boolean }
        serverTime: { $ref: '#/components/schemas/Timestamp' }

    PushRequest:
      type: object
      properties:
        bookmarks: { type: array, items: { $ref: '#/components/schemas/Bookmark' } }
        historyEntries: { type: array, items: { $ref: '#/components/schemas/HistoryEntry' } }
        historyClears: { type: array, items: { $ref: '#/components/schemas/HistoryClear' } }

    PushResponse:
      type: object
      additionalProperties: false
      required: [bookmarks, historyEntries, historyClears, serverTime]
      properties:
        bookmarks: { type: array, items: { $ref: '#/components/schemas/BookmarkResult' } }
        historyEntries: { type: array, items: { $ref: '#/components/schemas/HistoryEntryResult' } }
        historyClears: { type: array, items: { $ref: '#/components/schemas/HistoryClearResult' } }
        serverTime: { $ref: '#/components/schemas/Timestamp' }

    RowResult:
      description: |
        `row` is the winner: what the server holds after the whole push. Whatever the `status`, it replaces the local
        row, unless that changed during the request. It is absent when the server holds no such row, and for an account
        without a subscription.
      type: object
      required: [id, status]
      properties:
        id: { type: string, description: 'The pushed `id`, or an empty string if that was not a string.' }
        status:
          description: |
            - `accepted`: the change was applied, possibly adjusted.
            - `superseded`: the server's state won. A repeated push gets this too.
            - `rejected`: see `reason`.
          type: string
          enum: [accepted, superseded, rejected]
        reason:
          description: |
            Present when `status` is `rejected`.
            - `invalid_row`: the row breaks its schema, or its parent is not a folder. Do not send it again unchanged.
            - `folder_cycle`: the move was refused. Take `row`.
            - `subscription_required`: keep the row queued until there is a subscription.
          type: string
          enum: [invalid_row, folder_cycle, subscription_required]
        message: { type: string, description: 'For `invalid_row`, names the property.' }

    BookmarkResult:
      allOf:
        - $ref: '#/components/schemas/RowResult'
        - type: object
          properties:
            row: { $ref: '#/components/schemas/Bookmark' }

    HistoryEntryResult:
      allOf:
        - $ref: '#/components/schemas/RowResult'
        - type: object
          properties:
            row: { $ref: '#/components/schemas/HistoryEntry' }

    HistoryClearResult:
      allOf:
        - $ref: '#/components/schemas/RowResult'
        - type: object
          properties:
            row: { $ref: '#/components/schemas/HistoryClear' }

    Event:
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type:
          description: |
            - `ready`: the first message. Every later change is reported, so pull now to cover the time before it.
            - `sync`: another session changed bookmarks or history.
            - `entitlement`: another session changed the subscription or the MCP balance.
          type: string
          enum: [ready, sync, entitlement]
