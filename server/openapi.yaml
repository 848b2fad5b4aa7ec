openapi: 3.0.3
info:
  title: Hereabouts API
  version: 1.0.0
  description: |
    Dates and times of day are London's. Errors are RFC 9457 problem details. HEAD answers as GET does.

    An operation needs a session token unless it sets `security`, and every `/editor/` operation needs
    the editor flag. When a token is renewed, the response carries its replacement in `X-Session-Token`.

    A create that carries an `id` is safe to retry. If a record has that id, nothing is written: the answer
    is 201 with the record when it is what the request describes, and 409 when it differs.

    `x-max-body-bytes` and `x-timeout-seconds` raise an operation's body limit and deadline.
security:
  - sessionToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is running
      security: []
      responses:
        '200':
          description: The process is running.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Problem' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the database is reachable
      security: []
      responses:
        '200':
          description: The replica can serve requests.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Problem' }

  /venues:
    get:
      operationId: listNearbyVenues
      summary: List the venues with something on within a radius, nearest first
      security: []
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lon'
        - $ref: '#/components/parameters/Radius'
        - $ref: '#/components/parameters/SearchDate'
        - $ref: '#/components/parameters/SearchKind'
        - $ref: '#/components/parameters/Free'
        - $ref: '#/components/parameters/Open'
        - $ref: '#/components/parameters/StepFree'
      responses:
        '200':
          description: Venues by distance and then by name.
          content: { application/json: { schema: { $ref: '#/components/schemas/NearbyVenueList' } } }
        default: { $ref: '#/components/responses/Problem' }
  /pins:
    get:
      operationId: listPins
      summary: List every venue with something on
      security: []
      parameters:
        - $ref: '#/components/parameters/SearchDate'
        - $ref: '#/components/parameters/SearchKind'
        - $ref: '#/components/parameters/Free'
        - $ref: '#/components/parameters/Open'
        - $ref: '#/components/parameters/StepFree'
      responses:
        '200':
          description: One pin for each venue.
          content: { application/json: { schema: { $ref: '#/components/schemas/PinList' } } }
        default: { $ref: '#/components/responses/Problem' }
  /search:
    get:
      operationId: searchCatalog
      summary: Find venues by name and events by title
      security: []
      parameters:
        - { name: q, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 150 } }
      responses:
        '200':
          description: The best matches first.
          content: { application/json: { schema: { $ref: '#/components/schemas/SearchResults' } } }
        default: { $ref: '#/components/responses/Problem' }
  /venues/{id}:
    get:
      operationId: getVenue
      summary: Get a venue with its events
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/SearchDate'
      responses:
        '200':
          description: The venue. An archived one has no events.
          content: { application/json: { schema: { $ref: '#/components/schemas/VenueDetail' } } }
        default: { $ref: '#/components/responses/Problem' }
  /venues/{id}/route:
    get:
      operationId: getWalkingRoute
      summary: Estimate the walk from a point to a venue
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lon'
      responses:
        '200':
          description: A straight line walked at 80 metres a minute.
          content: { application/json: { schema: { $ref: '#/components/schemas/WalkingRoute' } } }
        default: { $ref: '#/components/responses/Problem' }
  /listings:
    get:
      operationId: getListings
      summary: Get the first page of each section of What's on
      security: []
      parameters:
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
        - $ref: '#/components/parameters/SearchKind'
        - $ref: '#/components/parameters/OptionalLat'
        - $ref: '#/components/parameters/OptionalLon'
        - $ref: '#/components/parameters/Radius'
        - $ref: '#/components/parameters/Free'
        - $ref: '#/components/parameters/Open'
        - $ref: '#/components/parameters/StepFree'
      responses:
        '200':
          description: The sections.
          content: { application/json: { schema: { $ref: '#/components/schemas/Listings' } } }
        default: { $ref: '#/components/responses/Problem' }
  /events:
    get:
      operationId: listEvents
      summary: Page through one section of What's on
      security: []
      parameters:
        - { name: section, in: query, schema: { $ref: '#/components/schemas/ListingSection' } }
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
        - $ref: '#/components/parameters/SearchKind'
        - $ref: '#/components/parameters/OptionalLat'
        - $ref: '#/components/parameters/OptionalLon'
        - $ref: '#/components/parameters/Radius'
        - $ref: '#/components/parameters/Free'
        - $ref: '#/components/parameters/Open'
        - $ref: '#/components/parameters/StepFree'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A series appears once with its next date.
          content: { application/json: { schema: { $ref: '#/components/schemas/EventPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /events/{id}:
    get:
      operationId: getEvent
      summary: Get a published or cancelled event
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The event.
          content: { application/json: { schema: { $ref: '#/components/schemas/Event' } } }
        default: { $ref: '#/components/responses/Problem' }
  /offline-listings:
    get:
      operationId: getOfflineListings
      summary: Get a compact copy of today and the next 7 days
      security: []
      responses:
        '200':
          description: The copy.
          content: { application/json: { schema: { $ref: '#/components/schemas/OfflineListings' } } }
        '304': { description: The copy named by If-None-Match is current. }
        default: { $ref: '#/components/responses/Problem' }
  /news/active:
    get:
      operationId: listActiveNews
      summary: List the news that is showing now
      security: []
      responses:
        '200':
          description: The newest item first.
          content: { application/json: { schema: { $ref: '#/components/schemas/NewsPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /postcodes/{code}:
    get:
      operationId: getPostcode
      summary: Locate a London postcode or postcode district
      security: []
      parameters:
        - { name: code, in: path, required: true, schema: { type: string, maxLength: 150 } }
      responses:
        '200':
          description: The position. An unknown or malformed code answers 404.
          content: { application/json: { schema: { $ref: '#/components/schemas/Postcode' } } }
        default: { $ref: '#/components/responses/Problem' }
  /photos/{id}/{size}:
    get:
      operationId: getPhoto
      summary: Get one size of a photo
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: size, in: path, required: true, schema: { $ref: '#/components/schemas/PhotoSize' } }
      responses:
        '200':
          description: An image that never changes.
          headers: { Cache-Control: { required: true, schema: { type: string } } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Problem' }

  /auth/request:
    post:
      operationId: requestSignInCode
      summary: Email a six-digit code and a one-time link
      security: []
      x-timeout-seconds: 20
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInRequest' } } }
      responses:
        '200':
          description: The same answer for known and unknown addresses. One that the mail provider refuses answers 400.
          content: { application/json: { schema: { $ref: '#/components/schemas/SignInChallenge' } } }
        default: { $ref: '#/components/responses/Problem' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a code for a session
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeVerification' } } }
      responses:
        '200':
          description: The new session. A refused code answers 400.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Problem' }
  /auth/verify-link:
    post:
      operationId: verifySignInLink
      summary: Exchange the token of a one-time link for a session
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LinkVerification' } } }
      responses:
        '200':
          description: The new session. A refused token answers 400.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the session
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Problem' }
  /me:
    get:
      operationId: getProfile
      summary: Get the member's profile
      responses:
        '200':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateProfile
      summary: Change the member's profile
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfileUpdate' } } }
      responses:
        '200':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAccount
      summary: Delete the member with their sessions and saved events
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /saved:
    get:
      operationId: listSavedEvents
      summary: List the member's saved events
      responses:
        '200':
          description: Saved events by start date. An event is left out while it is a draft.
          content: { application/json: { schema: { $ref: '#/components/schemas/SavedEventList' } } }
        default: { $ref: '#/components/responses/Problem' }
  /saved/{eventId}:
    put:
      operationId: saveEvent
      summary: Save an event or change its reminder
      parameters:
        - $ref: '#/components/parameters/EventId'
      requestBody: { content: { application/json: { schema: { $ref: '#/components/schemas/SaveRequest' } } } }
      responses:
        '200':
          description: The saved event.
          content: { application/json: { schema: { $ref: '#/components/schemas/SavedEvent' } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unsaveEvent
      summary: Unsave an event
      parameters:
        - $ref: '#/components/parameters/EventId'
      responses:
        '204': { description: The event is not saved. }
        default: { $ref: '#/components/responses/Problem' }
  /feedback:
    post:
      operationId: sendFeedback
      summary: Send a suggestion as a guest or a member
      security: [{}, { sessionToken: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FeedbackCreate' } } }
      responses:
        '201':
          description: The stored feedback.
          content: { application/json: { schema: { $ref: '#/components/schemas/Feedback' } } }
        default: { $ref: '#/components/responses/Problem' }

  /pages/events/{id}:
    get:
      operationId: getEventPage
      summary: Show an event in a browser
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The event.
          content: { text/html: { schema: { type: string } } }
        '404':
          description: The event is not listed, or the id is malformed.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Problem' }
  /pages/sign-in/{token}:
    get:
      operationId: getSignInPage
      summary: Offer to open a one-time link in the app without consuming it
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string, pattern: '^[A-Za-z0-9_-]{22}$' } }
      responses:
        '200':
          description: A link to the app.
          content: { text/html: { schema: { type: string } } }
        '404':
          description: The token is malformed.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Problem' }
  /pages/unsubscribe/{token}:
    get:
      operationId: getUnsubscribePage
      summary: Ask before switching reminder emails off
      security: []
      parameters:
        - $ref: '#/components/parameters/Token'
      responses:
        '200':
          description: A confirmation form.
          content: { text/html: { schema: { type: string } } }
        '404':
          description: The token is not valid.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: unsubscribe
      summary: Switch reminder emails off (RFC 8058)
      security: []
      parameters:
        - $ref: '#/components/parameters/Token'
      responses:
        '200':
          description: Reminder emails are off.
          content: { text/html: { schema: { type: string } } }
        '404':
          description: The token is not valid.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Problem' }

  /editor/summary:
    get:
      operationId: getEditorSummary
      summary: Count the editors' work
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/EditorSummary' } } }
        default: { $ref: '#/components/responses/Problem' }
  /editor/venues:
    get:
      operationId: listEditorVenues
      summary: Page through venues by name
      parameters:
        - $ref: '#/components/parameters/TextFilter'
        - { name: state, in: query, schema: { $ref: '#/components/schemas/VenueState' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of venues.
          content: { application/json: { schema: { $ref: '#/components/schemas/VenuePage' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createVenue
      summary: Create a venue
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VenueCreate' } } }
      responses:
        '201':
          description: The venue.
          content: { application/json: { schema: { $ref: '#/components/schemas/Venue' } } }
        default: { $ref: '#/components/responses/Problem' }
  /editor/venues/{id}:
    get:
      operationId: getEditorVenue
      summary: Get a venue
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The venue.
          content: { application/json: { schema: { $ref: '#/components/schemas/Venue' } } }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateVenue
      summary: Edit, archive or restore a venue
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VenueUpdate' } } }
      responses:
        '200':
          description: The venue. A stale updatedAt answers 409.
          content: { application/json: { schema: { $ref: '#/components/schemas/Venue' } } }
        default: { $ref: '#/components/responses/Problem' }
  /editor/venues/{id}/impact:
    get:
      operationId: getVenueImpact
      summary: Count the events and members that archiving would affect
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/Impact' } } }
        default: { $ref: '#/components/responses/Problem' }
  /editor/similar-venues:
    get:
      operationId: listSimilarVenues
      summary: List venues with a similar name near a point
      parameters:
        - { name: name, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 120 } }
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lon'
      responses:
        '200':
          description: The most similar first.
          content: { application/json: { schema: { $ref: '#/components/schemas/SimilarVenueList' } } }
        default: { $ref: '#/components/responses/Problem' }
  /editor/events:
    get:
      operationId: listEditorEvents
      summary: Page through events of any status
      parameters:
        - $ref: '#/components/parameters/TextFilter'
        - $ref: '#/components/parameters/VenueFilter'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/EventStatus' } }
        - $ref: '#/components/parameters/PeriodFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of events.
          content: { application/json: { schema: { $ref: '#/components/schemas/EventPage' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createEvent
      summary: Create an event or a series
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EventCreate' } } }
      responses:
        '201':
          description: The event or the first occurrence.
          content: { application/json: { schema: { $ref: '#/components/schemas/Event' } } }
        default: { $ref: '#/components/responses/Problem' }
  /editor/events/{id}:
    get:
      operationId: getEditorEvent
      summary: Get an event of any status
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The event.
          content: { application/json: { schema: { $ref: '#/components/schemas/Event' } } }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateEvent
      summary: Edit an event or change its status
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EventUpdate' } } }
      responses:
        '200':
          description: The event. A stale updatedAt answers 409.
          content: { application/json: { schema: { $ref: '#/components/schemas/Event' } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteEvent
      summary: Delete a draft
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The draft is deleted. Any other status answers 409. }
        default: { $ref: '#/components/responses/Problem' }
  /editor/events/{id}/impact:
    get:
      operationId: getEventImpact
      summary: Count the events and members that cancelling would affect
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: scope, in: query, schema: { $ref: '#/components/schemas/SeriesScope' } }
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/Impact' } } }
        default: { $ref: '#/components/responses/Problem' }
  /editor/draft-ids:
    get:
      operationId: listDraftIDs
      summary: List the ids of all the drafts that match a filter, for a batch
      parameters:
        - $ref: '#/components/parameters/TextFilter'
        - $ref: '#/components/parameters/VenueFilter'
        - $ref: '#/components/parameters/PeriodFilter'
      responses:
        '200':
          description: The first 100,000 ids, in the order of the event list.
          content: { application/json: { schema: { $ref: '#/components/schemas/IdList' } } }
        default: { $ref: '#/components/responses/Problem' }
  /editor/event-batches:
    post:
      operationId: applyEventBatch
      summary: Publish or delete a selection of drafts in one transaction
      x-max-body-bytes: 4194304
      x-timeout-seconds: 300
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EventBatch' } } }
      responses:
        '204': { description: Every draft is changed. A selection with any other status answers 409. }
        default: { $ref: '#/components/responses/Problem' }
  /editor/photos:
    post:
      operationId: uploadPhoto
      summary: Store a JPEG, PNG or WebP of up to 20 MB, 50 megapixels and 65,535 pixels a side
      x-max-body-bytes: 20971520
      x-timeout-seconds: 120
      requestBody:
        required: true
        content: { application/octet-stream: { schema: { type: string, format: binary } } }
      responses:
        '201':
          description: The id to put in a venue or event.
          content: { application/json: { schema: { $ref: '#/components/schemas/Upload' } } }
        default: { $ref: '#/components/responses/Problem' }
  /editor/news:
    get:
      operationId: listEditorNews
      summary: Page through news, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of news.
          content: { application/json: { schema: { $ref: '#/components/schemas/NewsPage' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createNewsItem
      summary: Create a news item
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewsCreate' } } }
      responses:
        '201':
          description: The item.
          content: { application/json: { schema: { $ref: '#/components/schemas/NewsItem' } } }
        default: { $ref: '#/components/responses/Problem' }
  /editor/news/{id}:
    get:
      operationId: getNewsItem
      summary: Get a news item
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The item.
          content: { application/json: { schema: { $ref: '#/components/schemas/NewsItem' } } }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateNewsItem
      summary: Edit or end a news item
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewsUpdate' } } }
      responses:
        '200':
          description: The item. A stale updatedAt answers 409.
          content: { application/json: { schema: { $ref: '#/components/schemas/NewsItem' } } }
        default: { $ref: '#/components/responses/Problem' }
  /editor/feedback:
    get:
      operationId: listFeedback
      summary: Page through feedback, unhandled first and then newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of feedback.
          content: { application/json: { schema: { $ref: '#/components/schemas/FeedbackPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /editor/feedback/{id}:
    patch:
      operationId: updateFeedback
      summary: Mark or unmark feedback as handled
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FeedbackUpdate' } } }
      responses:
        '200':
          description: The feedback.
          content: { application/json: { schema: { $ref: '#/components/schemas/Feedback' } } }
        default: { $ref: '#/components/responses/Problem' }
  /editor/imports:
    post:
      operationId: uploadImportFile
      summary: Store a CSV, XLSX or ICS file of up to 20 MB for a day
      x-max-body-bytes: 20971520
      x-timeout-seconds: 120
      parameters:
        - { name: subject, in: query, required: true, schema: { $ref: '#/components/schemas/ImportSubject' } }
        - { name: fileName, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 255 } }
      requestBody:
        required: true
        content: { application/octet-stream: { schema: { type: string, format: binary } } }
      responses:
        '201':
          description: The id to preview and apply.
          content: { application/json: { schema: { $ref: '#/components/schemas/Upload' } } }
        default: { $ref: '#/components/responses/Problem' }
  /editor/imports/{id}:
    get:
      operationId: getImportProgress
      summary: Get the progress of applying a file
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The progress.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportProgress' } } }
        default: { $ref: '#/components/responses/Problem' }
  /editor/imports/{id}/preview:
    post:
      operationId: previewImport
      summary: Report what applying a file would do
      x-timeout-seconds: 120
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ImportOptions' } } }
      responses:
        '200':
          description: The report.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportReport' } } }
        default: { $ref: '#/components/responses/Problem' }
  /editor/imports/{id}/apply:
    post:
      operationId: applyImport
      summary: Apply a file in one transaction
      x-timeout-seconds: 300
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ImportOptions' } } }
      responses:
        '200':
          description: The report.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportReport' } } }
        default: { $ref: '#/components/responses/Problem' }
  /editor/exports/{subject}:
    get:
      operationId: exportCatalog
      summary: Export venues or events as CSV that imports back unchanged
      x-timeout-seconds: 300
      parameters:
        - { name: subject, in: path, required: true, schema: { $ref: '#/components/schemas/ImportSubject' } }
      responses:
        '200':
          description: UTF-8 with a byte order mark.
          headers:
            X-Export-Bytes:
              description: The size of the whole file. Unlike Content-Length, it is unchanged by compression.
              required: true
              schema: { type: integer, format: int64 }
          content: { text/csv: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }

  responses:
    Problem:
      description: The request failed.
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }

  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    EventId: { name: eventId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    Token: { name: token, in: path, required: true, schema: { $ref: '#/components/schemas/LinkToken' } }
    Lat: { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
    Lon: { name: lon, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
    OptionalLat:
      { name: lat, in: query, description: With lon it limits the search to the radius., schema: { $ref: '#/components/schemas/Latitude' } }
    OptionalLon: { name: lon, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
    Radius:
      name: radius
      in: query
      description: Kilometres. 1 when absent.
      schema: { type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 10 }
    SearchDate:
      { name: date, in: query, description: From today to 365 days ahead. Today when absent., schema: { $ref: '#/components/schemas/Date' } }
    RangeFrom:
      { name: from, in: query, description: From today to 365 days ahead. Today when absent., schema: { $ref: '#/components/schemas/Date' } }
    RangeTo:
      { name: to, in: query, description: At most 7 days after from. Equal to from when absent., schema: { $ref: '#/components/schemas/Date' } }
    SearchKind: { name: kind, in: query, description: All kinds when absent., schema: { $ref: '#/components/schemas/SearchKind' } }
    Free: { name: free, in: query, description: Only events known to be free., schema: { type: boolean } }
    Open:
      name: open
      in: query
      description: Only venues open now or later today, or at any time on another date.
      schema: { type: boolean }
    StepFree:
      { name: stepFree, in: query, description: Only venues known to be step-free., schema: { type: boolean } }
    TextFilter: { name: q, in: query, schema: { type: string, maxLength: 150 } }
    VenueFilter: { name: venueId, in: query, schema: { $ref: '#/components/schemas/Id' } }
    PeriodFilter: { name: period, in: query, schema: { $ref: '#/components/schemas/EventPeriod' } }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string, maxLength: 1500 }
    Limit: { name: limit, in: query, description: 25 when absent., schema: { type: integer, minimum: 1, maximum: 100 } }

  schemas:
    # Values

    Id: { type: string, format: uuid }
    Date: { type: string, format: date, x-go-type: model.Date }
    TimeOfDay: &timeOfDay { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$', x-go-type: model.TimeOfDay }
    Instant: { type: string, format: date-time }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    OptionalText: { type: string, description: Absent when empty., x-go-type-skip-optional-pointer: true }
    LinkToken: { type: string, pattern: '^[A-Za-z0-9_.-]+$', maxLength: 200 }
    VenueCategory:
      { type: string, enum: [museum, gallery, theatre, music, site, other], x-go-type: model.VenueCategory }
    EventKind: { type: string, enum: [event, exhibition, site], x-go-type: model.EventKind }
    SearchKind: { type: string, enum: [all, event, exhibition, site] }
    EventStatus: { type: string, enum: [draft, published, cancelled], x-go-type: model.EventStatus }
    PriceType: { type: string, enum: [free, paid, unknown], x-go-type: model.PriceType }
    Availability: { type: string, enum: ['yes', 'no', unknown], x-go-type: model.Availability }
    AccessFeature:
      { type: string, enum: [signed, captioned, audio_described, relaxed], x-go-type: model.AccessFeature }
    ReminderChoice: { type: string, enum: [none, start, end, both], x-go-type: model.ReminderChoice }
    ReminderState: { type: string, enum: [pending, sent, skipped, failed], x-go-type: model.ReminderState }
    FeedbackType: { type: string, enum: [improvement, missing_venue], x-go-type: model.FeedbackType }
    NewsState: { type: string, enum: [scheduled, showing, ended], x-go-type: model.NewsState }
    PhotoSize: { type: string, enum: [thumbnail, cover] }
    Weekday: { type: integer, minimum: 0, maximum: 6, description: 0 is Sunday., x-go-type: model.Weekday }
    Point:
      type: object
      required: [lat, lon]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Upload:
      type: object
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/Id' }

    # Errors

    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' }, x-go-type-skip-optional-pointer: true }
        retryAfterSeconds: { type: integer, x-go-type-skip-optional-pointer: true }
    ErrorCode:
      type: string
      x-go-type: model.ErrorCode
      enum:
        - invalid_request
        - unauthenticated
        - forbidden
        - not_found
        - method_not_allowed
        - conflict
        - too_large
        - rate_limited
        - wrong_code
        - expired_code
        - used_code
        - too_many_attempts
        - encoding_required
        - unreadable_file
        - mail_unavailable
        - unavailable
        - internal
    FieldError:
      type: object
      x-go-type: model.FieldError
      required: [field, message]
      properties:
        field: { type: string, description: A parameter name or a dotted path in the body. }
        message: { type: string }

    # Opening hours

    OpeningHours: &openingHours
      type: object
      description: A weekday without a period is closed. The exceptions of a date replace its weekly periods.
      x-go-type: model.OpeningHours
      additionalProperties: false
      required: [weekly, exceptions]
      properties:
        weekly: { type: array, maxItems: 21, items: { $ref: '#/components/schemas/WeeklyPeriod' } }
        exceptions: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/HoursException' } }
    WeeklyPeriod:
      type: object
      x-go-type: model.WeeklyPeriod
      additionalProperties: false
      required: [weekday, opens, closes]
      properties:
        weekday: { $ref: '#/components/schemas/Weekday' }
        opens: { $ref: '#/components/schemas/TimeOfDay' }
        closes: { $ref: '#/components/schemas/TimeOfDay' }
    HoursException:
      type: object
      description: Without opens and closes the venue is closed on the date.
      x-go-type: model.HoursException
      additionalProperties: false
      required: [date]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        opens: { $ref: '#/components/schemas/TimeOfDay' }
        closes: { $ref: '#/components/schemas/TimeOfDay' }
    DayHours:
      type: object
      description: A venue's hours on one date. Absent when they are unknown.
      x-go-type: model.DayHours
      required: [date, periods]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        periods: { type: array, description: In order. Empty on a closed day., items: { $ref: '#/components/schemas/OpeningPeriod' } }
        isException: { type: boolean, description: The periods come from a dated exception. }
        overnightUntil: { $ref: '#/components/schemas/TimeOfDay' } # The closing time of a period that opened the day before.
    OpeningPeriod:
      type: object
      description: A closing time that is not after the opening time is on the next day.
      x-go-type: model.OpeningPeriod
      required: [opens, closes]
      properties:
        opens: { $ref: '#/components/schemas/TimeOfDay' }
        closes: { $ref: '#/components/schemas/TimeOfDay' }

    # Venues

    Photo: &photo
      type: object
      x-go-type: model.Photo
      additionalProperties: false
      required: [id, credit, altText]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        credit: { type: string, maxLength: 200 }
        altText: { type: string, maxLength: 300 }
    VenueSummary:
      type: object
      required: [id, name, category, address, postcode, lat, lon, archived, stepFreeEntry]
      properties: &venueSummaryProperties
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        category: { $ref: '#/components/schemas/VenueCategory' }
        address: { type: string }
        postcode: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        archived: { type: boolean }
        stepFreeEntry: { $ref: '#/components/schemas/Availability' }
        photo: { $ref: '#/components/schemas/Photo' }
        hours: { $ref: '#/components/schemas/DayHours' } # Today's. In a listing they are those of the event's first date in the range.
    Venue:
      type: object
      required: [id, name, category, address, postcode, lat, lon, archived, stepFreeEntry, accessibleToilet,
          hearingLoop, otherNames, description, openingNotes, updatedAt]
      properties:
        <<: *venueSummaryProperties
        accessibleToilet: { $ref: '#/components/schemas/Availability' }
        hearingLoop: { $ref: '#/components/schemas/Availability' }
        otherNames: { type: array, items: { type: string } }
        description: { type: string }
        openingNotes: { type: string }
        openingHours: { $ref: '#/components/schemas/OpeningHours' }
        websiteUrl: { $ref: '#/components/schemas/OptionalText' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
    VenueDetail:
      allOf:
        - { $ref: '#/components/schemas/Venue' }
        - type: object
          required: [currentEvents, upcomingEvents, searchDateEvents]
          properties:
            currentEvents: { type: array, description: On today., items: { $ref: '#/components/schemas/Event' } }
            upcomingEvents: { type: array, description: Starting after today., items: { $ref: '#/components/schemas/Event' } }
            searchDateEvents: { type: array, description: On the requested date., items: { $ref: '#/components/schemas/Event' } }
            searchDateHours: { $ref: '#/components/schemas/DayHours' }
    Pin:
      type: object
      required: [id, name, category, lat, lon, eventCount]
      properties: &pinProperties
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        category: { $ref: '#/components/schemas/VenueCategory' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        eventCount: { type: integer }
    PinList:
      type: object
      required: [pins]
      properties:
        pins: { type: array, items: { $ref: '#/components/schemas/Pin' } }
    NearbyVenue:
      type: object
      required: [id, name, category, lat, lon, eventCount, distanceMeters]
      properties:
        <<: *pinProperties
        distanceMeters: { type: number, format: double }
        hours: { $ref: '#/components/schemas/DayHours' }
        firstStartTime: { $ref: '#/components/schemas/TimeOfDay' } # The earliest start among the counted events when all of them have one.
    NearbyVenueList:
      type: object
      required: [venues, insideCoverage]
      properties:
        venues: { type: array, items: { $ref: '#/components/schemas/NearbyVenue' } }
        insideCoverage: { type: boolean, description: The point is in Greater London. }
    WalkingRoute:
      type: object
      required: [path, distanceMeters, durationMinutes]
      properties:
        path: { type: array, items: { $ref: '#/components/schemas/Point' } }
        distanceMeters: { type: number, format: double }
        durationMinutes: { type: integer }
    Postcode:
      type: object
      required: [postcode, lat, lon]
      properties:
        postcode: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }

    # Events

    EventFields:
      type: object
      description: A site is always on, whatever its dates. An endTime before startTime is the next morning.
      required: [id, venueId, title, kind, startDate, endDate, priceType, accessFeatures, description, status,
          timeSpans, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        venueId: { $ref: '#/components/schemas/Id' }
        seriesId: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        kind: { $ref: '#/components/schemas/EventKind' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        endTime: { $ref: '#/components/schemas/TimeOfDay' }
        timeSpans: { type: array, description: Empty without a startTime., items: { $ref: '#/components/schemas/TimeSpan' } }
        priceType: { $ref: '#/components/schemas/PriceType' }
        priceNote: { $ref: '#/components/schemas/OptionalText' }
        bookingUrl: { $ref: '#/components/schemas/OptionalText' }
        accessFeatures: { type: array, items: { $ref: '#/components/schemas/AccessFeature' } }
        description: { type: string }
        status: { $ref: '#/components/schemas/EventStatus' }
        photo: { $ref: '#/components/schemas/Photo' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
    Event:
      allOf:
        - { $ref: '#/components/schemas/EventFields' }
        - type: object
          required: [venue]
          properties:
            venue: { $ref: '#/components/schemas/VenueSummary' }
            laterOccurrences:
              type: array
              description: In search results, the later dates of the event's series.
              items: { $ref: '#/components/schemas/Occurrence' }
              x-go-type-skip-optional-pointer: true
    TimeSpan:
      type: object
      description: |
        The instants at which an event starts and ends on a date. Each later day, up to the date of the
        next span, is exactly 24 hours after the day before.
      x-go-type: model.TimeSpan
      required: [date, startsAt, endsAt]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        startsAt: { $ref: '#/components/schemas/Instant' }
        endsAt: { $ref: '#/components/schemas/Instant' }
    Occurrence:
      type: object
      required: [id, startDate]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        startDate: { $ref: '#/components/schemas/Date' }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
    EventPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Event' } }
        nextCursor: { $ref: '#/components/schemas/OptionalText' }
    SearchResults:
      type: object
      required: [venues, events]
      properties:
        venues: { type: array, items: { $ref: '#/components/schemas/VenueSummary' } }
        events: { type: array, items: { $ref: '#/components/schemas/Event' } }
    ListingSection:
      type: string
      enum: [all, endingSoon, tonight, opening, sites]
      description: |
        - all (the default): everything on in the range.
        - endingSoon: runs of several days, on in the range, that end within 7 days of its start.
        - tonight: events in the range that start at 17:00 or later and have not finished.
        - opening: runs of several days that start within 7 days of the range's start.
        - sites: must-see sites.
    Listings:
      type: object
      required: [endingSoonEvents, tonightEvents, openingEvents, siteEvents, allEvents]
      properties:
        endingSoonEvents: { $ref: '#/components/schemas/EventPage' }
        tonightEvents: { $ref: '#/components/schemas/EventPage' }
        openingEvents: { $ref: '#/components/schemas/EventPage' }
        siteEvents: { $ref: '#/components/schemas/EventPage' }
        allEvents: { $ref: '#/components/schemas/EventPage' }

    # Offline copy

    OfflineListings:
      type: object
      description: Long descriptions are shortened.
      required: [dates, coverage, shards]
      properties:
        dates: { type: array, items: { $ref: '#/components/schemas/Date' } }
        coverage: { type: array, description: Boxes whose union approximates Greater London., items: { $ref: '#/components/schemas/Box' } }
        shards: { type: array, description: Each venue that is not archived is in one., items: { $ref: '#/components/schemas/OfflineShard' } }
    OfflineShard:
      type: object
      required: [venues, events, days]
      properties:
        venues: { type: array, items: { $ref: '#/components/schemas/Venue' } }
        events: { type: array, description: The venues' events that are on during the dates., items: { $ref: '#/components/schemas/EventFields' } }
        days: { type: array, description: 'One for each of the dates, in order.', items: { $ref: '#/components/schemas/OfflineDay' } }
    OfflineDay:
      type: object
      description: Indexes refer to the shard's events and venues.
      required: [date, eventIndexes, hoursGroups]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        eventIndexes: { type: array, description: The events that are on., items: { type: integer } }
        hoursGroups: { type: array, items: { $ref: '#/components/schemas/HoursGroup' } }
    HoursGroup:
      type: object
      description: The venues that have the same hours on a date.
      required: [hours, venueIndexes]
      properties:
        hours: { $ref: '#/components/schemas/DayHours' }
        venueIndexes: { type: array, items: { type: integer } }
    Box:
      type: object
      required: [south, north, west, east]
      properties:
        south: { $ref: '#/components/schemas/Latitude' }
        north: { $ref: '#/components/schemas/Latitude' }
        west: { $ref: '#/components/schemas/Longitude' }
        east: { $ref: '#/components/schemas/Longitude' }

    # Members

    SignInRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
    SignInChallenge:
      type: object
      required: [challengeId, resendAfterSeconds]
      properties:
        challengeId: { $ref: '#/components/schemas/Id' }
        resendAfterSeconds: { type: integer }
    CodeVerification:
      type: object
      additionalProperties: false
      required: [challengeId, code]
      properties:
        challengeId: { $ref: '#/components/schemas/Id' }
        code: { type: string, pattern: '^[0-9]{6}$' }
    LinkVerification:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token: { $ref: '#/components/schemas/LinkToken' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, email, displayName, isEditor, defaultReminder, emailRemindersOn, endingSoonEmailsOn, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: string, description: Empty until the member chooses one. }
        isEditor: { type: boolean }
        defaultReminder: { $ref: '#/components/schemas/ReminderChoice' }
        emailRemindersOn: { type: boolean }
        endingSoonEmailsOn: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Instant' }
    ProfileUpdate:
      type: object
      additionalProperties: false
      properties:
        displayName: { type: string, minLength: 1, maxLength: 40 }
        defaultReminder: { $ref: '#/components/schemas/ReminderChoice' }
        emailRemindersOn: { type: boolean }
        endingSoonEmailsOn: { type: boolean }
    SaveRequest:
      type: object
      description: Without a reminder, a new save takes the member's default and an existing one is unchanged.
      additionalProperties: false
      properties:
        reminder: { $ref: '#/components/schemas/ReminderChoice' }
    SavedEvent:
      type: object
      required: [event, reminder, startReminderState, endReminderState, createdAt]
      properties:
        event: { $ref: '#/components/schemas/Event' }
        reminder: { $ref: '#/components/schemas/ReminderChoice' }
        startReminderState: { $ref: '#/components/schemas/ReminderState' }
        endReminderState: { $ref: '#/components/schemas/ReminderState' }
        nextEmailAt: { $ref: '#/components/schemas/Instant' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    SavedEventList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SavedEvent' } }

    # Feedback and news

    FeedbackCreate:
      type: object
      description: |
        A member's reply address is their own. Requests with the same idempotencyKey and the same content
        store one message, so they are safe to retry.
      additionalProperties: false
      required: [type, message]
      properties:
        idempotencyKey: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/FeedbackType' }
        message: { type: string, minLength: 1, maxLength: 2000 }
        venueName: { type: string, nullable: true, maxLength: 120 }
        replyEmail: { type: string, nullable: true, maxLength: 254 }
    FeedbackUpdate:
      type: object
      additionalProperties: false
      required: [handled]
      properties:
        handled: { type: boolean }
    Feedback:
      type: object
      required: [id, type, message, handled, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/FeedbackType' }
        message: { type: string }
        venueName: { $ref: '#/components/schemas/OptionalText' }
        replyEmail: { $ref: '#/components/schemas/OptionalText' }
        handled: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Instant' }
    FeedbackPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Feedback' } }
        nextCursor: { $ref: '#/components/schemas/OptionalText' }
    NewsTime:
      type: string
      description: An RFC 3339 instant, or London's wall-clock time as YYYY-MM-DDTHH:MM.
      maxLength: 40
    NewsCreate:
      type: object
      additionalProperties: false
      required: [title, body, activeFrom, activeTo]
      properties:
        <<: &newsInputProperties
          title: { type: string, minLength: 1, maxLength: 100 }
          body: { type: string, maxLength: 5000 }
          activeFrom: { $ref: '#/components/schemas/NewsTime' }
          activeTo: { $ref: '#/components/schemas/NewsTime' }
        id: { $ref: '#/components/schemas/Id' }
    NewsUpdate:
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        <<: *newsInputProperties
        endNow: { type: boolean, description: Ends the window at the server's current time. }
        updatedAt: { $ref: '#/components/schemas/Instant' }
    NewsItem:
      type: object
      required: [id, title, body, activeFrom, activeTo, state, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        body: { type: string }
        activeFrom: { $ref: '#/components/schemas/Instant' }
        activeTo: { $ref: '#/components/schemas/Instant' }
        state: { $ref: '#/components/schemas/NewsState' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
    NewsPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NewsItem' } }
        nextCursor: { $ref: '#/components/schemas/OptionalText' }

    # Editing. In an update, an absent field is unchanged and null clears it.

    EditorSummary:
      type: object
      required: [venueCount, onTodayCount, draftCount, unlistedVenueCount, activeNewsCount, unhandledFeedbackCount]
      properties:
        venueCount: { type: integer }
        onTodayCount: { type: integer }
        draftCount: { type: integer }
        unlistedVenueCount: { type: integer }
        activeNewsCount: { type: integer }
        unhandledFeedbackCount: { type: integer }
    Impact:
      type: object
      description: The published events that have not ended, and the members who saved any of them.
      required: [eventCount, memberCount]
      properties:
        eventCount: { type: integer }
        memberCount: { type: integer }
    VenueState:
      type: string
      description: An unlisted venue is active and has no published event that is on or still to come.
      enum: [active, archived, unlisted]
    VenueCreate:
      type: object
      description: The position is lat and lon when both are given, and otherwise the postcode's.
      additionalProperties: false
      required: [name, category]
      properties:
        <<: &venueInputProperties
          name: { type: string, minLength: 1, maxLength: 120 }
          otherNames: { type: array, maxItems: 10, items: { type: string, minLength: 1, maxLength: 120 } }
          category: { $ref: '#/components/schemas/VenueCategory' }
          address: { type: string, maxLength: 300 }
          postcode: { type: string, maxLength: 12 }
          lat: { $ref: '#/components/schemas/Latitude' }
          lon: { $ref: '#/components/schemas/Longitude' }
          description: { type: string, maxLength: 5000 }
          openingNotes: { type: string, maxLength: 1000 }
          openingHours: { <<: *openingHours, nullable: true }
          websiteUrl: { type: string, nullable: true, maxLength: 2000 }
          stepFreeEntry: { $ref: '#/components/schemas/Availability' }
          accessibleToilet: { $ref: '#/components/schemas/Availability' }
          hearingLoop: { $ref: '#/components/schemas/Availability' }
          photo: { <<: *photo, nullable: true }
          archived: { type: boolean }
        id: { $ref: '#/components/schemas/Id' }
        publishSiteListing: { type: boolean, description: Also publishes the venue as a site. }
    VenueUpdate:
      type: object
      description: A changed postcode without lat and lon moves the venue to the postcode.
      additionalProperties: false
      required: [updatedAt]
      properties:
        <<: *venueInputProperties
        updatedAt: { $ref: '#/components/schemas/Instant' }
    VenuePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Venue' } }
        nextCursor: { $ref: '#/components/schemas/OptionalText' }
    SimilarVenue:
      type: object
      required: [id, name, address, distanceMeters]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        address: { type: string }
        distanceMeters: { type: number, format: double }
    SimilarVenueList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SimilarVenue' } }
    EventPeriod:
      type: string
      description: Current events have not ended and are ordered by last day, with sites last. Past ones are in reverse.
      enum: [current, past]
    SeriesScope:
      type: string
      description: One occurrence (the default), or that one and all later ones.
      enum: [occurrence, following]
    EventCreate:
      type: object
      description: Only a site may omit startDate. endDate defaults to startDate and status to draft.
      additionalProperties: false
      required: [venueId, title, kind]
      properties:
        <<: &eventInputProperties
          venueId: { $ref: '#/components/schemas/Id' }
          title: { type: string, minLength: 1, maxLength: 150 }
          kind: { $ref: '#/components/schemas/EventKind' }
          startDate: { $ref: '#/components/schemas/Date' }
          endDate: { $ref: '#/components/schemas/Date' }
          startTime: { <<: *timeOfDay, nullable: true }
          endTime: { <<: *timeOfDay, nullable: true }
          priceType: { $ref: '#/components/schemas/PriceType' }
          priceNote: { type: string, nullable: true, maxLength: 200 }
          bookingUrl: { type: string, nullable: true, maxLength: 2000 }
          accessFeatures: { type: array, maxItems: 4, uniqueItems: true, items: { $ref: '#/components/schemas/AccessFeature' } }
          description: { type: string, maxLength: 5000 }
          photo: { <<: *photo, nullable: true }
          status: { $ref: '#/components/schemas/EventStatus' }
        id: { $ref: '#/components/schemas/Id' } # In a series, that of the first occurrence.
        repeat: { $ref: '#/components/schemas/Repeat' }
    Repeat:
      type: object
      description: One occurrence on each of the weekdays from startDate to until, 366 at most.
      additionalProperties: false
      required: [weekdays, until]
      properties:
        weekdays: { type: array, minItems: 1, maxItems: 7, uniqueItems: true, items: { $ref: '#/components/schemas/Weekday' } }
        until: { $ref: '#/components/schemas/Date' }
    EventUpdate:
      type: object
      description: With the scope following, later occurrences take the changed fields and move by as many days.
      additionalProperties: false
      required: [updatedAt]
      properties:
        <<: *eventInputProperties
        scope: { $ref: '#/components/schemas/SeriesScope' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
    IdList:
      type: object
      required: [ids]
      properties:
        ids: { type: array, items: { $ref: '#/components/schemas/Id' } }
    EventBatch:
      type: object
      additionalProperties: false
      required: [action, eventIds]
      properties:
        action: { type: string, enum: [publish, delete] }
        eventIds: { type: array, minItems: 1, maxItems: 100000, uniqueItems: true, items: { $ref: '#/components/schemas/Id' } }

    # Importing

    ImportSubject: { type: string, enum: [venues, events] }
    ImportOptions:
      type: object
      additionalProperties: false
      properties:
        encoding: { type: string, enum: [windows-1252, macintosh], description: For text that is not Unicode. }
        category: { $ref: '#/components/schemas/VenueCategory' } # For a new venue without one.
        venue: { type: string, maxLength: 120, description: The name or id of the venue for an event without one. }
        publish: { type: boolean, description: Publishes new events. }
        siteListings: { type: boolean, description: Publishes a site listing for each venue with no event. }
        columns: { type: array, maxItems: 500, description: Corrected matches., items: { $ref: '#/components/schemas/ColumnChoice' } }
    ColumnChoice:
      type: object
      additionalProperties: false
      required: [index, field]
      properties:
        index: { type: integer, minimum: 0 }
        field: { type: string, maxLength: 40, description: One of the report's fields. Empty ignores the column. }
    ImportReport:
      type: object
      required: [format, fields, columns, counts, rows, problems, problemCount]
      properties:
        format: { type: string, enum: [csv, xlsx, ics] }
        fields: { type: array, description: The fields that a column can fill., items: { type: string } }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        counts: { $ref: '#/components/schemas/ImportCounts' }
        rows: { type: array, description: The first rows as they were read., items: { $ref: '#/components/schemas/ImportRow' } }
        problems: { type: array, description: At most 1000 with refusals first., items: { $ref: '#/components/schemas/ImportProblem' } }
        problemCount: { type: integer }
    ImportColumn:
      type: object
      required: [index, header, field, example]
      properties:
        index: { type: integer }
        header: { type: string }
        field: { type: string, description: Empty when the column is ignored. }
        example: { type: string }
    ImportCounts:
      type: object
      description: The first five counts add up to the file's rows.
      required: [created, updated, unchanged, duplicate, refused, createdVenues, siteListings, unlistedVenues]
      properties:
        created: { type: integer }
        updated: { type: integer }
        unchanged: { type: integer }
        duplicate: { type: integer }
        refused: { type: integer }
        createdVenues: { type: integer, description: Venues that an events file creates. }
        siteListings: { type: integer }
        unlistedVenues: { type: integer, description: Venues of the file that have nothing listed. }
    ImportRow:
      type: object
      required: [line, outcome, name, summary]
      properties:
        line: { type: integer }
        outcome: { type: string, enum: [created, updated, unchanged, duplicate, refused] }
        name: { type: string }
        summary: { type: string }
    ImportProblem:
      type: object
      required: [line, column, severity, message]
      properties:
        line: { type: integer }
        column: { type: string, description: The header. Empty when the problem is the whole row's. }
        severity: { type: string, enum: [error, warning], description: An error refuses the row. }
        message: { type: string }
    ImportProgress:
      type: object
      required: [state, processedRowCount, totalRowCount]
      properties:
        state: { type: string, enum: [uploaded, applying, applied, failed] }
        processedRowCount: { type: integer }
        totalRowCount: { type: integer }
        report: { $ref: '#/components/schemas/ImportReport' }
