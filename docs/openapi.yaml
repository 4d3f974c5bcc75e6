openapi: 3.1.0
info:
  title: Countalong API
  version: '1'
  description: >
    Reads and changes the counters of the device that created the API key, with
    that device's role on each. Needs Countalong Pro. Instants are epoch
    milliseconds. Each key may send 60 requests in any 60 seconds.
servers:
  - url: '{apiOrigin}'
    variables:
      apiOrigin:
        default: https://api.example.com
        description: The address that the app shows under Settings, API keys.
security:
  - apiKey: []

paths:
  /v1/counters:
    get:
      operationId: listCounters
      summary: Lists owned and joined counters, ordered by ID.
      parameters:
        - $ref: '#/components/parameters/limit'
        - $ref: '#/components/parameters/cursor'
        - $ref: '#/components/parameters/timeZone'
      responses:
        '200':
          description: One page of counters.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CounterPage'}
        default: {$ref: '#/components/responses/Error'}

  /v1/counters/{counterId}:
    get:
      operationId: getCounter
      summary: Returns one counter.
      parameters:
        - $ref: '#/components/parameters/counterId'
        - $ref: '#/components/parameters/timeZone'
      responses:
        '200':
          description: The counter.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Counter'}
        default: {$ref: '#/components/responses/Error'}

  /v1/counters/{counterId}/changes:
    post:
      operationId: changeCounter
      summary: Adds delta to an up/down counter, clamped to its min and max.
      parameters:
        - $ref: '#/components/parameters/counterId'
        - $ref: '#/components/parameters/idempotencyKey'
        - $ref: '#/components/parameters/source'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ChangeRequest'}
      responses:
        '200':
          description: The counter's state after the change.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ChangeResult'}
        default: {$ref: '#/components/responses/Error'}

  /v1/counters/{counterId}/value:
    put:
      operationId: setCounter
      summary: Sets an up/down counter, unless it changed after expectedVersion.
      parameters:
        - $ref: '#/components/parameters/counterId'
        - $ref: '#/components/parameters/idempotencyKey'
        - $ref: '#/components/parameters/source'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SetRequest'}
      responses:
        '200': {$ref: '#/components/responses/WriteResult'}
        default: {$ref: '#/components/responses/Error'}

  /v1/counters/{counterId}/reset:
    post:
      operationId: resetCounter
      summary: Returns an up/down counter to its start value, or restarts a streak.
      parameters:
        - $ref: '#/components/parameters/counterId'
        - $ref: '#/components/parameters/idempotencyKey'
        - $ref: '#/components/parameters/source'
      requestBody:
        required: false
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ResetRequest'}
      responses:
        '200': {$ref: '#/components/responses/WriteResult'}
        default: {$ref: '#/components/responses/Error'}

  /v1/counters/{counterId}/activity:
    get:
      operationId: listActivity
      summary: Lists a counter's activity, newest first.
      parameters:
        - $ref: '#/components/parameters/counterId'
        - $ref: '#/components/parameters/limit'
        - $ref: '#/components/parameters/cursor'
      responses:
        '200':
          description: One page of entries.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ActivityPage'}
        default: {$ref: '#/components/responses/Error'}

components:
  securitySchemes:
    apiKey: {type: http, scheme: bearer}

  parameters:
    counterId:
      name: counterId
      in: path
      required: true
      schema: {type: string, pattern: '^[A-Za-z0-9-]{1,128}$'}
    limit:
      name: limit
      in: query
      schema: {type: integer, minimum: 1, maximum: 100, default: 50}
    cursor:
      name: cursor
      in: query
      description: The previous page's nextCursor.
      schema: {type: string}
    timeZone:
      name: timeZone
      in: query
      description: IANA zone in which streak days are counted. Defaults to the counter's zone.
      schema: {type: string, examples: [Europe/Lisbon]}
    idempotencyKey:
      name: Idempotency-Key
      in: header
      description: >
        A later write to the same counter with the same API key and
        Idempotency-Key changes nothing and returns the current state.
      schema: {type: string, pattern: '^[ -~]{1,255}$'}
    source:
      name: X-Countalong-Source
      in: header
      description: >
        The source shown in Activity. Only the keys that the app creates for
        its widgets and shortcuts can set it; other keys always write "api".
      schema: {enum: [widget, shortcut]}

  responses:
    WriteResult:
      description: The counter's state after the write.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/WriteResult'}
    Error:
      description: >
        400 invalid_argument; 401 invalid_api_key; 403 https_required,
        pro_required, insufficient_role; 404 counter_removed, route_not_found;
        405 method_not_allowed; 409 version_conflict, wrong_counter_type;
        413 request_too_large; 429 rate_limit_exceeded; 500 internal;
        503 contention. Retry only 429 and 5xx, with the same Idempotency-Key.
      headers:
        Retry-After:
          description: Seconds to wait. Sent with 429.
          schema: {type: integer, minimum: 1}
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}

  schemas:
    Value: {type: integer, minimum: -999999999999, maximum: 999999999999}
    Version:
      type: integer
      minimum: 0
      description: Increments with every change of the value.

    ChangeRequest:
      type: object
      required: [delta]
      additionalProperties: false
      properties:
        delta: {$ref: '#/components/schemas/Value', not: {const: 0}}
    SetRequest:
      type: object
      required: [value, expectedVersion]
      additionalProperties: false
      properties:
        value: {$ref: '#/components/schemas/Value'}
        expectedVersion: {$ref: '#/components/schemas/Version'}
    ResetRequest:
      type: object
      additionalProperties: false
      properties:
        expectedVersion:
          $ref: '#/components/schemas/Version'
          description: Up/down only. Without it the reset always applies.
        localDate:
          type: string
          pattern: '^\d{4}-\d{2}-\d{2}$'
          description: Days-since only. The new start date; defaults to today in the counter's zone.

    WriteResult:
      type: object
      required: [value, version]
      additionalProperties: false
      properties:
        value:
          $ref: '#/components/schemas/Value'
          description: 0 for a days-since counter.
        version: {$ref: '#/components/schemas/Version'}
    ChangeResult:
      type: object
      required: [value, version, isClamped]
      additionalProperties: false
      properties:
        value: {$ref: '#/components/schemas/Value'}
        version: {$ref: '#/components/schemas/Version'}
        isClamped:
          type: boolean
          description: Whether min or max cut the change short.

    Counter:
      type: object
      required: [id, name, type, colour, icon, role, value, version, updatedAt]
      unevaluatedProperties: false
      properties:
        id: {type: string}
        name: {type: string}
        type: {enum: [up_down, countdown, days_since]}
        colour: {enum: [navy, rose, orange, amber, green, teal, violet, slate]}
        icon: {type: string, description: A FontAwesome solid icon name.}
        role: {enum: [owner, editor, viewer]}
        value:
          $ref: '#/components/schemas/Value'
          description: The count, the whole days left of a countdown, or the days of a streak.
        version: {$ref: '#/components/schemas/Version'}
        updatedAt: {type: integer}
      oneOf:
        - $ref: '#/components/schemas/UpDownFields'
        - $ref: '#/components/schemas/CountdownFields'
        - $ref: '#/components/schemas/DaysSinceFields'
    UpDownFields:
      type: object
      required: [startValue, step, min, max, target]
      properties:
        type: {const: up_down}
        startValue: {type: integer}
        step: {type: integer}
        min: {type: [integer, 'null']}
        max: {type: [integer, 'null']}
        target: {type: [integer, 'null']}
    CountdownFields:
      type: object
      required:
        - status
        - targetAt
        - targetLocalDateTime
        - timeZone
        - isAllDay
        - recurrence
        - remainingMs
        - remaining
      properties:
        type: {const: countdown}
        status:
          enum: [upcoming, today, passed]
          description: '"today" applies to all-day events.'
        targetAt:
          type: integer
          description: For a repeating event, the occurrence that the app shows.
        targetLocalDateTime: {type: string, examples: ['2027-06-12T15:00']}
        timeZone: {type: string}
        isAllDay: {type: boolean}
        recurrence: {enum: [weekly, monthly, yearly, null]}
        remainingMs: {type: integer, minimum: 0}
        remaining:
          type: [object, 'null']
          description: Null unless status is "upcoming".
          required: [days, hours, minutes, seconds]
          additionalProperties: false
          properties:
            days: {type: integer}
            hours: {type: integer}
            minutes: {type: integer}
            seconds: {type: integer}
    DaysSinceFields:
      type: object
      required: [startAt, timeZone, days, bestStreak, nextMilestone]
      properties:
        type: {const: days_since}
        startAt: {type: string, examples: ['2026-10-16']}
        timeZone:
          {type: string, description: The zone in which days was counted.}
        days: {type: integer, minimum: 0}
        bestStreak: {type: integer, minimum: 0}
        nextMilestone:
          type: object
          required: [date, days]
          additionalProperties: false
          properties:
            date: {type: string}
            days: {type: integer}
    CounterPage:
      type: object
      required: [counters, nextCursor]
      additionalProperties: false
      properties:
        counters: {type: array, items: {$ref: '#/components/schemas/Counter'}}
        nextCursor: {type: [string, 'null']}

    ActivityEntry:
      type: object
      required:
        [id, action, displayName, oldValue, newValue, source, version, at]
      additionalProperties: false
      properties:
        id: {type: string}
        action:
          enum:
            [
              create,
              increment,
              decrement,
              set,
              reset,
              undo,
              rename,
              settings,
              join,
              leave,
            ]
        displayName:
          type: [string, 'null']
          description: Null once that member has deleted their data.
        oldValue: {type: [integer, 'null']}
        newValue: {type: [integer, 'null']}
        source: {enum: [app, widget, shortcut, api]}
        version: {$ref: '#/components/schemas/Version'}
        at: {type: integer}
    ActivityPage:
      type: object
      required: [entries, nextCursor]
      additionalProperties: false
      properties:
        entries:
          {type: array, items: {$ref: '#/components/schemas/ActivityEntry'}}
        nextCursor: {type: [string, 'null']}

    Error:
      type: object
      required: [error]
      additionalProperties: false
      properties:
        error:
          type: object
          required: [reason, message]
          additionalProperties: false
          properties:
            reason:
              enum:
                - invalid_argument
                - invalid_api_key
                - https_required
                - pro_required
                - insufficient_role
                - counter_removed
                - route_not_found
                - method_not_allowed
                - version_conflict
                - wrong_counter_type
                - request_too_large
                - rate_limit_exceeded
                - contention
                - internal
            message: {type: string}
            field: {type: string, description: Sent with invalid_argument.}
            value:
              {
                type: integer,
                description: The current value. Sent with version_conflict.,
              }
            version:
              {
                type: integer,
                description: The current version. Sent with version_conflict.,
              }
