openapi: 3.0.3
info:
  title: Druzy API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: getAccount
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: updateAccount
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: deleteAccount
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /account/password:
    put:
      operationId: setPassword
      description: Sets or changes the password, and signs out the user's other devices.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SetPasswordRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /articles:
    get:
      operationId: listArticles
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: excludeKind
        schema:
          type: string
          enum:
          - industry
          - news
          - tip
      - in: query
        name: includeScheduled
        schema:
          type: boolean
          default: false
        description: Adds content that is not due yet. Ignored except for editors.
      - in: query
        name: kind
        schema:
          type: string
          enum:
          - industry
          - news
          - tip
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - articles
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedArticleList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: createArticle
      tags:
      - articles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ArticleRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Article'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /articles/{id}:
    get:
      operationId: getArticle
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this article.
        required: true
      tags:
      - articles
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Article'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    put:
      operationId: replaceArticle
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this article.
        required: true
      tags:
      - articles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ArticleRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Article'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: updateArticle
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this article.
        required: true
      tags:
      - articles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedArticleRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Article'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: deleteArticle
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this article.
        required: true
      tags:
      - articles
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /articles/daily-tip:
    get:
      operationId: getDailyTip
      description: The tip of the day, which is the same for everyone and changes
        at midnight UTC.
      tags:
      - articles
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DailyTip'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/magic:
    post:
      operationId: sendMagicCode
      description: Emails a sign-in code and link, whether or not the address has
        an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      security:
      - {}
      responses:
        '202':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/magic/verify:
    post:
      operationId: verifyMagicCode
      description: Redeems an emailed code. A new address gets an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MagicCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MagicSession'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/signin:
    post:
      operationId: signIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/signout:
    post:
      operationId: signOut
      description: Revokes this device's token.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/signup:
    post:
      operationId: signUp
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /authors/{id}/block:
    post:
      operationId: blockAuthor
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this user.
        required: true
      tags:
      - authors
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: unblockAuthor
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this user.
        required: true
      tags:
      - authors
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /authors/{id}/suspension:
    post:
      operationId: suspendAuthor
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this user.
        required: true
      tags:
      - authors
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: liftSuspension
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this user.
        required: true
      tags:
      - authors
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /authors/blocked:
    get:
      operationId: listBlockedAuthors
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - authors
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAuthorList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /authors/suspended:
    get:
      operationId: listSuspendedAuthors
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - authors
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAuthorList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /categories:
    get:
      operationId: listCategories
      tags:
      - categories
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Category'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: createCategory
      tags:
      - categories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CategoryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Category'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /categories/{id}:
    get:
      operationId: getCategory
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this category.
        required: true
      tags:
      - categories
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Category'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    put:
      operationId: replaceCategory
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this category.
        required: true
      tags:
      - categories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CategoryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Category'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: updateCategory
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this category.
        required: true
      tags:
      - categories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCategoryRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Category'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: deleteCategory
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this category.
        required: true
      tags:
      - categories
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /cities:
    get:
      operationId: listCities
      parameters:
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 100
        description: A name or its start. A region or country may follow a comma.
        required: true
      tags:
      - cities
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/City'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /crystals:
    get:
      operationId: listCrystals
      description: The whole guide from A to Z, which the app keeps for offline use.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      tags:
      - crystals
      security:
      - tokenAuth: []
      responses:
        '200':
          headers:
            ETag:
              schema:
                type: string
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Crystal'
          description: ''
        '304':
          headers:
            ETag:
              schema:
                type: string
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: createCrystal
      tags:
      - crystals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CrystalRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Crystal'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /crystals/{id}:
    get:
      operationId: getCrystal
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this crystal.
        required: true
      tags:
      - crystals
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Crystal'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    put:
      operationId: replaceCrystal
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this crystal.
        required: true
      tags:
      - crystals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CrystalRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Crystal'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: updateCrystal
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this crystal.
        required: true
      tags:
      - crystals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCrystalRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Crystal'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: deleteCrystal
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this crystal.
        required: true
      tags:
      - crystals
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /health:
    get:
      operationId: checkHealth
      description: Answers "ok", "degraded" while Redis is down, and 503 while PostgreSQL
        is down.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /horoscopes:
    get:
      operationId: listHoroscopes
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: includeScheduled
        schema:
          type: boolean
          default: false
        description: Adds content that is not due yet. Ignored except for editors.
      - in: query
        name: month
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: sign
        schema:
          type: string
          enum:
          - aquarius
          - aries
          - cancer
          - capricorn
          - gemini
          - leo
          - libra
          - pisces
          - sagittarius
          - scorpio
          - taurus
          - virgo
      tags:
      - horoscopes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedHoroscopeList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: createHoroscope
      tags:
      - horoscopes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HoroscopeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Horoscope'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /horoscopes/{id}:
    get:
      operationId: getHoroscope
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this horoscope.
        required: true
      tags:
      - horoscopes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Horoscope'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    put:
      operationId: replaceHoroscope
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this horoscope.
        required: true
      tags:
      - horoscopes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HoroscopeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Horoscope'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: updateHoroscope
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this horoscope.
        required: true
      tags:
      - horoscopes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedHoroscopeRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Horoscope'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: deleteHoroscope
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this horoscope.
        required: true
      tags:
      - horoscopes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /horoscopes/latest:
    get:
      operationId: listLatestHoroscopes
      description: The current month's horoscopes or, if it has none, the latest earlier
        month's.
      tags:
      - horoscopes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Horoscope'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /horoscopes/months:
    get:
      operationId: listHoroscopeMonths
      description: |-
        The months that have horoscopes, newest first, each with the signs that it lacks.

        With `includeScheduled`, the current month and the next are listed even when empty.
      parameters:
      - in: query
        name: includeScheduled
        schema:
          type: boolean
          default: false
        description: Adds content that is not due yet. Ignored except for editors.
      tags:
      - horoscopes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/HoroscopeMonth'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /identification-statistics:
    get:
      operationId: getIdentificationStatistics
      tags:
      - identification-statistics
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IdentificationStatistics'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /identifications:
    get:
      operationId: listIdentifications
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: status
        schema:
          type: string
          enum:
          - done
          - failed
          - pending
      tags:
      - identifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedIdentificationSummaryList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: createIdentification
      tags:
      - identifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewIdentificationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Identification'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /identifications/{id}:
    get:
      operationId: getIdentification
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this identification.
        required: true
      tags:
      - identifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Identification'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /identifications/{id}/angles:
    post:
      operationId: addIdentificationAngle
      description: Add another photo of the stone, at no credit.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this identification.
        required: true
      tags:
      - identifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AngleRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Identification'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /identifications/{id}/answers:
    put:
      operationId: replaceIdentificationAnswers
      description: Re-rank the result by the user's observations, at no credit.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this identification.
        required: true
      tags:
      - identifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnswerSetRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Identification'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /items:
    get:
      operationId: listItems
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCollectionItemList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: createItem
      tags:
      - items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CollectionItemRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CollectionItem'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /items/{id}:
    get:
      operationId: getItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this collection item.
        required: true
      tags:
      - items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CollectionItem'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    put:
      operationId: replaceItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this collection item.
        required: true
      tags:
      - items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CollectionItemRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CollectionItem'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: updateItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this collection item.
        required: true
      tags:
      - items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCollectionItemRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CollectionItem'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: deleteItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this collection item.
        required: true
      tags:
      - items
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /items/export:
    get:
      operationId: exportItems
      description: A ZIP of `collection.csv` and every photo.
      tags:
      - items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /items/import:
    post:
      operationId: importItems
      description: Adds every row that is not yet in the collection, or none if any
        row is invalid.
      tags:
      - items
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ItemImportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /items/labels:
    post:
      operationId: createLabelSheet
      description: A PDF with one label for each item, in catalogue order.
      tags:
      - items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LabelSheetRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /listings:
    get:
      operationId: listListings
      description: Active listings within `radiusKm` of `lat` and `lng`, nearest first.
        Editors may omit the coordinates to get every listing, newest first.
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: radiusKm
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 25
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: type
        schema:
          type: string
          enum:
          - healer
          - other
          - reader
          - shop
      tags:
      - listings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDirectoryListingList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: createListing
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DirectoryListingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DirectoryListing'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /listings/{id}:
    get:
      operationId: getListing
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this directory listing.
        required: true
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      tags:
      - listings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DirectoryListing'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    put:
      operationId: replaceListing
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this directory listing.
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DirectoryListingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DirectoryListing'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: updateListing
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this directory listing.
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDirectoryListingRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DirectoryListing'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: deleteListing
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this directory listing.
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /photos:
    post:
      operationId: createPhoto
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoUpload'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /photos/{id}:
    get:
      operationId: getPhoto
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this photo.
        required: true
      - in: query
        name: signature
        schema:
          type: string
        description: Grants access to a private photo.
      tags:
      - photos
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: deletePhoto
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this photo.
        required: true
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /photos/{id}/thumbnail:
    get:
      operationId: getPhotoThumbnail
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this photo.
        required: true
      - in: query
        name: signature
        schema:
          type: string
        description: Grants access to a private photo.
      tags:
      - photos
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /plan/refresh:
    post:
      operationId: refreshPlan
      description: Reloads the user's plan from the store. The request's body is ignored.
      tags:
      - plan
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /posts:
    get:
      operationId: listPosts
      parameters:
      - in: query
        name: crystalId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: mine
        schema:
          type: boolean
          default: false
        description: Only the user's own posts, including hidden ones.
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - posts
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPostList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: createPost
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /posts/{id}:
    get:
      operationId: getPost
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this post.
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: deletePost
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this post.
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /posts/{id}/hide:
    post:
      operationId: hidePost
      description: Keeps the post in the moderation queue, out of the feed.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this post.
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /posts/{id}/like:
    post:
      operationId: likePost
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this post.
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: unlikePost
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this post.
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /posts/{id}/report:
    post:
      operationId: reportPost
      description: Hides the post from the reporter, and from everyone once three
        users have reported it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this post.
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /posts/{id}/restore:
    post:
      operationId: restorePost
      description: Makes the post visible and resolves its reports.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this post.
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /queued-posts:
    get:
      operationId: listQueuedPosts
      description: 'The moderation queue: hidden posts, and visible ones with an open
        report.'
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - queued-posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedQueuedPostList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /queued-posts/count:
    get:
      operationId: countQueuedPosts
      description: 'The moderation queue: hidden posts, and visible ones with an open
        report.'
      tags:
      - queued-posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QueuedPostCount'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /reference-photos:
    get:
      operationId: listReferencePhotos
      parameters:
      - in: query
        name: crystalId
        schema:
          type: string
          format: uuid
      tags:
      - reference-photos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ReferencePhoto'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: createReferencePhoto
      tags:
      - reference-photos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReferencePhotoRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReferencePhoto'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /reference-photos/{id}:
    delete:
      operationId: deleteReferencePhoto
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this reference photo.
        required: true
      tags:
      - reference-photos
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /vendors:
    get:
      operationId: listVendors
      parameters:
      - in: query
        name: crystalId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: ethicalSourcing
        schema:
          type: boolean
      - in: query
        name: isReviewDue
        schema:
          type: boolean
        description: Whether any claim has gone a year without review.
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
        description: Words from the name, summary, description or a linked crystal's
          name.
      - in: query
        name: sustainability
        schema:
          type: boolean
      - in: query
        name: transparency
        schema:
          type: boolean
      tags:
      - vendors
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVendorList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: createVendor
      tags:
      - vendors
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VendorRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vendor'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /vendors/{id}:
    get:
      operationId: getVendor
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this vendor.
        required: true
      tags:
      - vendors
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vendor'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    put:
      operationId: replaceVendor
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this vendor.
        required: true
      tags:
      - vendors
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VendorRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vendor'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: updateVendor
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this vendor.
        required: true
      tags:
      - vendors
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedVendorRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vendor'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: deleteVendor
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this vendor.
        required: true
      tags:
      - vendors
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
components:
  schemas:
    Angle:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/JobStatus'
          readOnly: true
        photo:
          allOf:
          - $ref: '#/components/schemas/Photo'
          readOnly: true
          nullable: true
      required:
      - id
      - photo
      - status
    AngleRequest:
      type: object
      properties:
        photoId:
          type: string
          format: uuid
          writeOnly: true
      required:
      - photoId
    Answer:
      type: object
      properties:
        test:
          $ref: '#/components/schemas/PhysicalTest'
        observation:
          $ref: '#/components/schemas/Observation'
      required:
      - observation
      - test
    AnswerRequest:
      type: object
      properties:
        test:
          $ref: '#/components/schemas/PhysicalTest'
        observation:
          $ref: '#/components/schemas/Observation'
      required:
      - observation
      - test
    AnswerSetRequest:
      type: object
      properties:
        answers:
          type: array
          items:
            $ref: '#/components/schemas/AnswerRequest'
      required:
      - answers
    Article:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 120
        body:
          type: string
          description: Markdown.
          maxLength: 20000
        kind:
          $ref: '#/components/schemas/ArticleKind'
        sourceOrg:
          type: string
          nullable: true
          maxLength: 100
        sourceUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 500
          - type: string
            maxLength: 0
        coverPhoto:
          allOf:
          - $ref: '#/components/schemas/PublicPhoto'
          readOnly: true
          nullable: true
        coverUrl:
          type: string
          readOnly: true
          nullable: true
        coverCrystalId:
          type: string
          format: uuid
          nullable: true
          description: The crystal whose picture is the cover when there is no cover
            photo.
        readingMinutes:
          type: integer
          readOnly: true
        isPublished:
          type: boolean
          readOnly: true
        publishedAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
          description: An update must send back the value that it was based on.
      required:
      - body
      - coverCrystalId
      - coverPhoto
      - coverUrl
      - id
      - isPublished
      - kind
      - publishedAt
      - readingMinutes
      - sourceOrg
      - sourceUrl
      - title
      - updatedAt
    ArticleKind:
      enum:
      - news
      - industry
      - tip
      type: string
    ArticleRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          minLength: 1
          description: Markdown.
          maxLength: 20000
        kind:
          $ref: '#/components/schemas/ArticleKind'
        sourceOrg:
          type: string
          nullable: true
          maxLength: 100
        sourceUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 500
          - type: string
            maxLength: 0
        coverPhotoId:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
        coverCrystalId:
          type: string
          format: uuid
          nullable: true
          description: The crystal whose picture is the cover when there is no cover
            photo.
        publishedAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
          description: An update must send back the value that it was based on.
      required:
      - body
      - kind
      - title
    Artwork:
      type: object
      properties:
        shape:
          $ref: '#/components/schemas/ArtworkShape'
        pattern:
          $ref: '#/components/schemas/ArtworkPattern'
        colours:
          type: array
          items:
            type: string
            pattern: ^#[0-9A-Fa-f]{6}$
          maxItems: 2
          minItems: 2
      required:
      - colours
      - pattern
      - shape
    ArtworkPattern:
      enum:
      - plain
      - cloudy
      - striped
      - speckled
      - veined
      type: string
    ArtworkRequest:
      type: object
      properties:
        shape:
          $ref: '#/components/schemas/ArtworkShape'
        pattern:
          $ref: '#/components/schemas/ArtworkPattern'
        colours:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^#[0-9A-Fa-f]{6}$
          maxItems: 2
          minItems: 2
      required:
      - colours
      - pattern
      - shape
    ArtworkShape:
      enum:
      - cluster
      - point
      - column
      - blade
      - cubes
      - tumbled
      - slice
      - geode
      - botryoidal
      type: string
    Author:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          maxLength: 30
          minLength: 3
      required:
      - displayName
      - id
    Candidate:
      type: object
      properties:
        crystalId:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
          maxLength: 100
        confidence:
          type: number
          format: double
      required:
      - confidence
      - crystalId
      - name
    CareRating:
      enum:
      - safe
      - caution
      - avoid
      - unknown
      type: string
    Category:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 30
      required:
      - id
      - name
      - userId
    CategoryRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 30
      required:
      - name
    Chakra:
      enum:
      - root
      - sacral
      - solar_plexus
      - heart
      - throat
      - third_eye
      - crown
      type: string
    City:
      type: object
      properties:
        id:
          type: integer
          description: The GeoNames ID.
        name:
          type: string
        region:
          type: string
        country:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - country
      - id
      - lat
      - lng
      - name
      - region
    CollectionItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          readOnly: true
        catalogueNumber:
          type: integer
          readOnly: true
        crystalId:
          type: string
          format: uuid
          nullable: true
        customCrystalName:
          type: string
          description: Free text, for a crystal that the guide lacks.
          maxLength: 100
        customName:
          type: string
          maxLength: 100
        categoryId:
          type: string
          format: uuid
          nullable: true
        identificationId:
          type: string
          format: uuid
          nullable: true
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          description: The cover comes first.
          maxItems: 5
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
          readOnly: true
        notes:
          type: string
          maxLength: 2000
        intention:
          type: string
          maxLength: 280
        storageLocation:
          type: string
          maxLength: 100
        acquiredOn:
          type: string
          format: date
          nullable: true
        source:
          type: string
          nullable: true
          description: Who sold or gave the stone.
          maxLength: 200
        locality:
          type: string
          description: Where it was found.
          maxLength: 200
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        currency:
          description: ISO 4217.
          oneOf:
          - type: string
            pattern: ^[A-Z]{3}$
            maxLength: 3
          - type: string
            maxLength: 0
        weightGrams:
          type: string
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,3})?$
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - acquiredOn
      - catalogueNumber
      - categoryId
      - createdAt
      - crystalId
      - currency
      - customCrystalName
      - customName
      - id
      - identificationId
      - intention
      - locality
      - notes
      - photoIds
      - photos
      - price
      - source
      - storageLocation
      - updatedAt
      - userId
      - weightGrams
    CollectionItemRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        crystalId:
          type: string
          format: uuid
          nullable: true
        customCrystalName:
          type: string
          description: Free text, for a crystal that the guide lacks.
          maxLength: 100
        customName:
          type: string
          maxLength: 100
        categoryId:
          type: string
          format: uuid
          nullable: true
        identificationId:
          type: string
          format: uuid
          nullable: true
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          description: The cover comes first.
          maxItems: 5
        notes:
          type: string
          maxLength: 2000
        intention:
          type: string
          maxLength: 280
        storageLocation:
          type: string
          maxLength: 100
        acquiredOn:
          type: string
          format: date
          nullable: true
        source:
          type: string
          nullable: true
          description: Who sold or gave the stone.
          maxLength: 200
        locality:
          type: string
          description: Where it was found.
          maxLength: 200
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        currency:
          description: ISO 4217.
          oneOf:
          - type: string
            pattern: ^[A-Z]{3}$
            maxLength: 3
          - type: string
            maxLength: 0
        weightGrams:
          type: string
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,3})?$
          nullable: true
    Colour:
      enum:
      - red
      - orange
      - yellow
      - green
      - blue
      - purple
      - pink
      - brown
      - black
      - white
      - grey
      - colourless
      - gold
      - silver
      - multicolour
      type: string
    CorrectedCrystal:
      type: object
      properties:
        crystalId:
          type: string
          format: uuid
        choiceCount:
          type: integer
          description: Saved results that listed it first.
        correctionCount:
          type: integer
          description: Of those, the ones saved otherwise.
      required:
      - choiceCount
      - correctionCount
      - crystalId
    Crystal:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          description: An update must send back the value that it was based on.
        artwork:
          $ref: '#/components/schemas/Artwork'
        ethicalSources:
          type: array
          items:
            $ref: '#/components/schemas/EthicalSource'
        similarCrystals:
          type: array
          items:
            $ref: '#/components/schemas/SimilarCrystal'
        photos:
          type: array
          items:
            $ref: '#/components/schemas/CrystalPhoto'
        imageUrls:
          type: array
          items:
            type: string
            readOnly: true
          readOnly: true
        slug:
          type: string
          readOnly: true
          pattern: ^[-a-zA-Z0-9_]+$
        name:
          type: string
          maxLength: 60
        aliases:
          type: array
          items:
            type: string
            maxLength: 60
        summary:
          type: string
          maxLength: 60
        description:
          type: string
          maxLength: 1000
        colours:
          type: array
          items:
            $ref: '#/components/schemas/Colour'
        varietyOf:
          type: string
          maxLength: 60
        isManMade:
          type: boolean
        identifiable:
          type: boolean
          readOnly: true
        hardnessMin:
          type: number
          format: double
          maximum: 10
          minimum: 1
        hardnessMax:
          type: number
          format: double
          maximum: 10
          minimum: 1
        specificGravityMin:
          type: number
          format: double
          maximum: 23
          minimum: 0.1
        specificGravityMax:
          type: number
          format: double
          maximum: 23
          minimum: 0.1
        composition:
          type: string
          maxLength: 100
        streak:
          $ref: '#/components/schemas/Streak'
        lustres:
          type: array
          items:
            $ref: '#/components/schemas/Lustre'
        transparencies:
          type: array
          items:
            $ref: '#/components/schemas/Transparency'
        crystalSystem:
          $ref: '#/components/schemas/CrystalSystem'
        magnetism:
          $ref: '#/components/schemas/Magnetism'
        waterRating:
          $ref: '#/components/schemas/CareRating'
        sunlightRating:
          $ref: '#/components/schemas/CareRating'
        toxicityRating:
          $ref: '#/components/schemas/ToxicityRating'
        toxicityNote:
          type: string
          maxLength: 500
        careTips:
          type: string
          maxLength: 500
        properties:
          type: string
          description: What tradition says of the stone.
          maxLength: 1000
        chakraTags:
          type: array
          items:
            $ref: '#/components/schemas/Chakra'
        intentionTags:
          type: array
          items:
            $ref: '#/components/schemas/Intention'
        zodiacSigns:
          type: array
          items:
            $ref: '#/components/schemas/ZodiacSign'
        origins:
          type: array
          items:
            type: string
            maxLength: 60
        ethicalNotes:
          type: string
          maxLength: 1000
        treatments:
          type: array
          items:
            type: string
            maxLength: 200
        imitations:
          type: array
          items:
            type: string
            maxLength: 200
      required:
      - aliases
      - artwork
      - careTips
      - chakraTags
      - colours
      - composition
      - crystalSystem
      - description
      - ethicalNotes
      - ethicalSources
      - hardnessMax
      - hardnessMin
      - id
      - identifiable
      - imageUrls
      - imitations
      - intentionTags
      - isManMade
      - lustres
      - magnetism
      - name
      - origins
      - photos
      - properties
      - similarCrystals
      - slug
      - specificGravityMax
      - specificGravityMin
      - streak
      - summary
      - sunlightRating
      - toxicityNote
      - toxicityRating
      - transparencies
      - treatments
      - updatedAt
      - varietyOf
      - waterRating
      - zodiacSigns
    CrystalPhoto:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          readOnly: true
        width:
          type: integer
          readOnly: true
        height:
          type: integer
          readOnly: true
        author:
          type: string
          maxLength: 200
        licence:
          type: string
          maxLength: 60
        licenceUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 200
          - type: string
            maxLength: 0
        sourceUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 500
          - type: string
            maxLength: 0
        commonsFileName:
          type: string
          maxLength: 255
      required:
      - author
      - commonsFileName
      - height
      - id
      - licence
      - licenceUrl
      - sourceUrl
      - thumbnailUrl
      - url
      - width
    CrystalPhotoRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        author:
          type: string
          minLength: 1
          maxLength: 200
        licence:
          type: string
          minLength: 1
          maxLength: 60
        licenceUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 200
          - type: string
            maxLength: 0
        sourceUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 500
          - type: string
            maxLength: 0
        commonsFileName:
          type: string
          maxLength: 255
      required:
      - author
      - id
      - licence
    CrystalRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          description: An update must send back the value that it was based on.
        artwork:
          $ref: '#/components/schemas/ArtworkRequest'
        ethicalSources:
          type: array
          items:
            $ref: '#/components/schemas/EthicalSourceRequest'
        similarCrystals:
          type: array
          items:
            $ref: '#/components/schemas/SimilarCrystalRequest'
        photos:
          type: array
          items:
            $ref: '#/components/schemas/CrystalPhotoRequest'
        name:
          type: string
          minLength: 1
          maxLength: 60
        aliases:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60
        summary:
          type: string
          minLength: 1
          maxLength: 60
        description:
          type: string
          minLength: 1
          maxLength: 1000
        colours:
          type: array
          items:
            $ref: '#/components/schemas/Colour'
        varietyOf:
          type: string
          maxLength: 60
        isManMade:
          type: boolean
        hardnessMin:
          type: number
          format: double
          maximum: 10
          minimum: 1
        hardnessMax:
          type: number
          format: double
          maximum: 10
          minimum: 1
        specificGravityMin:
          type: number
          format: double
          maximum: 23
          minimum: 0.1
        specificGravityMax:
          type: number
          format: double
          maximum: 23
          minimum: 0.1
        composition:
          type: string
          minLength: 1
          maxLength: 100
        streak:
          $ref: '#/components/schemas/Streak'
        lustres:
          type: array
          items:
            $ref: '#/components/schemas/Lustre'
        transparencies:
          type: array
          items:
            $ref: '#/components/schemas/Transparency'
        crystalSystem:
          $ref: '#/components/schemas/CrystalSystem'
        magnetism:
          $ref: '#/components/schemas/Magnetism'
        waterRating:
          $ref: '#/components/schemas/CareRating'
        sunlightRating:
          $ref: '#/components/schemas/CareRating'
        toxicityRating:
          $ref: '#/components/schemas/ToxicityRating'
        toxicityNote:
          type: string
          maxLength: 500
        careTips:
          type: string
          minLength: 1
          maxLength: 500
        properties:
          type: string
          minLength: 1
          description: What tradition says of the stone.
          maxLength: 1000
        chakraTags:
          type: array
          items:
            $ref: '#/components/schemas/Chakra'
        intentionTags:
          type: array
          items:
            $ref: '#/components/schemas/Intention'
        zodiacSigns:
          type: array
          items:
            $ref: '#/components/schemas/ZodiacSign'
        origins:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60
        ethicalNotes:
          type: string
          maxLength: 1000
        treatments:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
        imitations:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
      required:
      - artwork
      - careTips
      - colours
      - composition
      - crystalSystem
      - description
      - hardnessMax
      - hardnessMin
      - lustres
      - magnetism
      - name
      - properties
      - specificGravityMax
      - specificGravityMin
      - streak
      - summary
      - sunlightRating
      - toxicityRating
      - transparencies
      - waterRating
    CrystalSystem:
      enum:
      - cubic
      - tetragonal
      - hexagonal
      - trigonal
      - orthorhombic
      - monoclinic
      - triclinic
      - amorphous
      - mixed
      type: string
    DailyTip:
      type: object
      properties:
        tip:
          allOf:
          - $ref: '#/components/schemas/Article'
          nullable: true
      required:
      - tip
    DateOrder:
      enum:
      - day_first
      - month_first
      type: string
    DecimalMark:
      enum:
      - point
      - comma
      type: string
    DirectoryListing:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          description: An update must send back the value that it was based on.
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        distanceKm:
          type: number
          format: double
          readOnly: true
          nullable: true
          description: Null unless the request gave `lat` and `lng`.
        name:
          type: string
          maxLength: 120
        type:
          $ref: '#/components/schemas/ListingType'
        description:
          type: string
          maxLength: 1000
        addressText:
          type: string
          maxLength: 200
        hours:
          type: string
          maxLength: 300
        websiteUrl:
          nullable: true
          oneOf:
          - type: string
            format: uri
            maxLength: 500
          - type: string
            maxLength: 0
        active:
          type: boolean
        attribution:
          type: string
          readOnly: true
          description: The credit that an imported listing's licence requires.
      required:
      - active
      - addressText
      - attribution
      - description
      - distanceKm
      - hours
      - id
      - lat
      - lng
      - name
      - type
      - updatedAt
      - websiteUrl
    DirectoryListingRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          description: An update must send back the value that it was based on.
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        name:
          type: string
          minLength: 1
          maxLength: 120
        type:
          $ref: '#/components/schemas/ListingType'
        description:
          type: string
          maxLength: 1000
        addressText:
          type: string
          maxLength: 200
        hours:
          type: string
          maxLength: 300
        websiteUrl:
          nullable: true
          oneOf:
          - type: string
            format: uri
            maxLength: 500
          - type: string
            maxLength: 0
        active:
          type: boolean
      required:
      - lat
      - lng
      - name
      - type
    EmailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    ErrorEnvelope:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - fields
      - message
    EthicalSource:
      type: object
      properties:
        title:
          type: string
          maxLength: 200
        url:
          type: string
          format: uri
          maxLength: 500
      required:
      - title
      - url
    EthicalSourceRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        url:
          type: string
          format: uri
          minLength: 1
          maxLength: 500
      required:
      - title
      - url
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Horoscope:
      type: object
      properties:
        id:
          type: string
          format: uuid
        month:
          type: string
          pattern: ^[0-9]{4}-(0[1-9]|1[0-2])$
          maxLength: 7
        sign:
          $ref: '#/components/schemas/ZodiacSign'
        text:
          type: string
          maxLength: 1000
        crystalId:
          type: string
          format: uuid
          nullable: true
        updatedAt:
          type: string
          format: date-time
          description: An update must send back the value that it was based on.
      required:
      - crystalId
      - id
      - month
      - sign
      - text
      - updatedAt
    HoroscopeMonth:
      type: object
      properties:
        month:
          type: string
        missingSigns:
          type: array
          items:
            $ref: '#/components/schemas/ZodiacSign'
      required:
      - missingSigns
      - month
    HoroscopeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        month:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-(0[1-9]|1[0-2])$
          maxLength: 7
        sign:
          $ref: '#/components/schemas/ZodiacSign'
        text:
          type: string
          minLength: 1
          maxLength: 1000
        crystalId:
          type: string
          format: uuid
          nullable: true
        updatedAt:
          type: string
          format: date-time
          description: An update must send back the value that it was based on.
      required:
      - month
      - sign
      - text
    Identification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        photoId:
          type: string
          format: uuid
          nullable: true
          description: Null once the photo has been deleted with a collection item.
        photo:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
        status:
          $ref: '#/components/schemas/JobStatus'
        candidates:
          type: array
          items:
            $ref: '#/components/schemas/Candidate'
        tip:
          type: string
        chosenCrystalId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        angles:
          type: array
          items:
            $ref: '#/components/schemas/Angle'
        remainingAngleCount:
          type: integer
          description: How many more photos of the stone can be added now.
          readOnly: true
        questions:
          type: array
          items:
            $ref: '#/components/schemas/Question'
          description: In the order to ask them.
        answers:
          type: array
          items:
            $ref: '#/components/schemas/Answer'
      required:
      - angles
      - answers
      - candidates
      - chosenCrystalId
      - createdAt
      - id
      - photo
      - photoId
      - questions
      - remainingAngleCount
      - status
      - tip
      - userId
    IdentificationStatistics:
      type: object
      properties:
        choiceCount:
          type: integer
          description: Results with a candidate that were saved.
        firstCandidateRate:
          type: number
          format: double
          nullable: true
          description: The fraction saved as the first candidate.
        mostCorrectedCrystals:
          type: array
          items:
            $ref: '#/components/schemas/CorrectedCrystal'
      required:
      - choiceCount
      - firstCandidateRate
      - mostCorrectedCrystals
    IdentificationSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        photoId:
          type: string
          format: uuid
          nullable: true
          description: Null once the photo has been deleted with a collection item.
        photo:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
        status:
          $ref: '#/components/schemas/JobStatus'
        candidates:
          type: array
          items:
            $ref: '#/components/schemas/Candidate'
        tip:
          type: string
        chosenCrystalId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - candidates
      - chosenCrystalId
      - createdAt
      - id
      - photo
      - photoId
      - status
      - tip
      - userId
    ImportColumn:
      type: object
      properties:
        header:
          type: string
        field:
          $ref: '#/components/schemas/ImportField'
        samples:
          type: array
          items:
            type: string
      required:
      - field
      - header
      - samples
    ImportField:
      enum:
      - catalogue_number
      - custom_name
      - crystal
      - custom_crystal_name
      - category
      - locality
      - storage_location
      - acquired_on
      - source
      - price
      - currency
      - weight_grams
      - weight_unit
      - intention
      - notes
      - created_at
      - druzy_id
      - ignored
      type: string
    ImportReport:
      type: object
      properties:
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
          description: At most 50 rows, invalid ones first.
        newCount:
          type: integer
          readOnly: true
        duplicateCount:
          type: integer
          readOnly: true
        invalidCount:
          type: integer
          readOnly: true
        needsDateOrder:
          type: boolean
        needsDecimalMark:
          type: boolean
        remainingCapacity:
          type: integer
          nullable: true
          description: 'Items that the plan allowed before this import. Null: no limit.'
      required:
      - columns
      - duplicateCount
      - invalidCount
      - needsDateOrder
      - needsDecimalMark
      - newCount
      - remainingCapacity
      - rows
    ImportRow:
      type: object
      properties:
        rowNumber:
          type: integer
        status:
          $ref: '#/components/schemas/ImportRowStatus'
        messages:
          type: array
          items:
            type: string
          description: An invalid row's errors, or a new row's warnings.
        catalogueNumber:
          type: integer
          nullable: true
          description: 'Null: the next number.'
        categoryName:
          type: string
        item:
          $ref: '#/components/schemas/ImportedValues'
      required:
      - catalogueNumber
      - categoryName
      - item
      - messages
      - rowNumber
      - status
    ImportRowStatus:
      enum:
      - invalid
      - new
      - duplicate
      type: string
    ImportedValues:
      type: object
      properties:
        crystalId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        customCrystalName:
          type: string
          readOnly: true
          description: Free text, for a crystal that the guide lacks.
        customName:
          type: string
          readOnly: true
        locality:
          type: string
          readOnly: true
          description: Where it was found.
        storageLocation:
          type: string
          readOnly: true
        acquiredOn:
          type: string
          format: date
          readOnly: true
          nullable: true
        source:
          type: string
          readOnly: true
          description: Who sold or gave the stone.
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        currency:
          type: string
          readOnly: true
          description: ISO 4217.
        weightGrams:
          type: string
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,3})?$
          readOnly: true
          nullable: true
        intention:
          type: string
          readOnly: true
        notes:
          type: string
          readOnly: true
      required:
      - acquiredOn
      - crystalId
      - currency
      - customCrystalName
      - customName
      - intention
      - locality
      - notes
      - price
      - source
      - storageLocation
      - weightGrams
    Intention:
      enum:
      - calm
      - sleep
      - protection
      - love
      - abundance
      - confidence
      - clarity
      - creativity
      - grounding
      - intuition
      - energy
      - communication
      - change
      - joy
      type: string
    ItemImportRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: CSV in UTF-8.
        dryRun:
          type: boolean
          default: false
          description: Report without writing.
        columnFields:
          type: array
          items:
            $ref: '#/components/schemas/ImportField'
          description: One part per column, in order. By default the headers decide.
        dateOrder:
          allOf:
          - $ref: '#/components/schemas/DateOrder'
          description: For dates that their column does not settle.
        decimalMark:
          allOf:
          - $ref: '#/components/schemas/DecimalMark'
          description: For numbers that their column does not settle.
      required:
      - file
    JobStatus:
      enum:
      - pending
      - done
      - failed
      type: string
    LabelSheetRequest:
      type: object
      properties:
        itemIds:
          type: array
          items:
            type: string
            format: uuid
          description: At most 1000.
          minItems: 1
        paperSize:
          allOf:
          - $ref: '#/components/schemas/PaperSize'
          default: a4
      required:
      - itemIds
    ListingType:
      enum:
      - shop
      - reader
      - healer
      - other
      type: string
    Lustre:
      enum:
      - vitreous
      - metallic
      - pearly
      - silky
      - waxy
      - resinous
      - greasy
      - adamantine
      - dull
      type: string
    MagicCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
      required:
      - code
      - email
    MagicSession:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
        needsDisplayName:
          type: boolean
          description: The account was just created.
        needsPassword:
          type: boolean
          description: The account has no password.
      required:
      - needsDisplayName
      - needsPassword
      - token
      - user
    Magnetism:
      enum:
      - none
      - weak
      - strong
      type: string
    NewIdentificationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        photoId:
          type: string
          format: uuid
      required:
      - photoId
    Observation:
      enum:
      - transparent
      - translucent
      - opaque
      - glassy
      - metallic
      - pearly
      - waxy
      - dull
      - light
      - average_weight
      - heavy
      - magnetic
      - not_magnetic
      - scratched_by_fingernail
      - scratched_by_steel
      - harder_than_steel
      - white_streak
      - dark_streak
      - red_streak
      - yellow_streak
      - green_or_blue_streak
      - not_sure
      type: string
    PaginatedArticleList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Article'
      required:
      - next
      - results
    PaginatedAuthorList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Author'
      required:
      - next
      - results
    PaginatedCollectionItemList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/CollectionItem'
      required:
      - next
      - results
    PaginatedDirectoryListingList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/DirectoryListing'
      required:
      - next
      - results
    PaginatedHoroscopeList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Horoscope'
      required:
      - next
      - results
    PaginatedIdentificationSummaryList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/IdentificationSummary'
      required:
      - next
      - results
    PaginatedPostList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Post'
      required:
      - next
      - results
    PaginatedQueuedPostList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/QueuedPost'
      required:
      - next
      - results
    PaginatedVendorList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Vendor'
      required:
      - next
      - results
    PaperSize:
      enum:
      - a4
      - letter
      type: string
    PatchedArticleRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          minLength: 1
          description: Markdown.
          maxLength: 20000
        kind:
          $ref: '#/components/schemas/ArticleKind'
        sourceOrg:
          type: string
          nullable: true
          maxLength: 100
        sourceUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 500
          - type: string
            maxLength: 0
        coverPhotoId:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
        coverCrystalId:
          type: string
          format: uuid
          nullable: true
          description: The crystal whose picture is the cover when there is no cover
            photo.
        publishedAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
          description: An update must send back the value that it was based on.
    PatchedCategoryRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 30
    PatchedCollectionItemRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        crystalId:
          type: string
          format: uuid
          nullable: true
        customCrystalName:
          type: string
          description: Free text, for a crystal that the guide lacks.
          maxLength: 100
        customName:
          type: string
          maxLength: 100
        categoryId:
          type: string
          format: uuid
          nullable: true
        identificationId:
          type: string
          format: uuid
          nullable: true
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          description: The cover comes first.
          maxItems: 5
        notes:
          type: string
          maxLength: 2000
        intention:
          type: string
          maxLength: 280
        storageLocation:
          type: string
          maxLength: 100
        acquiredOn:
          type: string
          format: date
          nullable: true
        source:
          type: string
          nullable: true
          description: Who sold or gave the stone.
          maxLength: 200
        locality:
          type: string
          description: Where it was found.
          maxLength: 200
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        currency:
          description: ISO 4217.
          oneOf:
          - type: string
            pattern: ^[A-Z]{3}$
            maxLength: 3
          - type: string
            maxLength: 0
        weightGrams:
          type: string
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,3})?$
          nullable: true
    PatchedCrystalRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          description: An update must send back the value that it was based on.
        artwork:
          $ref: '#/components/schemas/ArtworkRequest'
        ethicalSources:
          type: array
          items:
            $ref: '#/components/schemas/EthicalSourceRequest'
        similarCrystals:
          type: array
          items:
            $ref: '#/components/schemas/SimilarCrystalRequest'
        photos:
          type: array
          items:
            $ref: '#/components/schemas/CrystalPhotoRequest'
        name:
          type: string
          minLength: 1
          maxLength: 60
        aliases:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60
        summary:
          type: string
          minLength: 1
          maxLength: 60
        description:
          type: string
          minLength: 1
          maxLength: 1000
        colours:
          type: array
          items:
            $ref: '#/components/schemas/Colour'
        varietyOf:
          type: string
          maxLength: 60
        isManMade:
          type: boolean
        hardnessMin:
          type: number
          format: double
          maximum: 10
          minimum: 1
        hardnessMax:
          type: number
          format: double
          maximum: 10
          minimum: 1
        specificGravityMin:
          type: number
          format: double
          maximum: 23
          minimum: 0.1
        specificGravityMax:
          type: number
          format: double
          maximum: 23
          minimum: 0.1
        composition:
          type: string
          minLength: 1
          maxLength: 100
        streak:
          $ref: '#/components/schemas/Streak'
        lustres:
          type: array
          items:
            $ref: '#/components/schemas/Lustre'
        transparencies:
          type: array
          items:
            $ref: '#/components/schemas/Transparency'
        crystalSystem:
          $ref: '#/components/schemas/CrystalSystem'
        magnetism:
          $ref: '#/components/schemas/Magnetism'
        waterRating:
          $ref: '#/components/schemas/CareRating'
        sunlightRating:
          $ref: '#/components/schemas/CareRating'
        toxicityRating:
          $ref: '#/components/schemas/ToxicityRating'
        toxicityNote:
          type: string
          maxLength: 500
        careTips:
          type: string
          minLength: 1
          maxLength: 500
        properties:
          type: string
          minLength: 1
          description: What tradition says of the stone.
          maxLength: 1000
        chakraTags:
          type: array
          items:
            $ref: '#/components/schemas/Chakra'
        intentionTags:
          type: array
          items:
            $ref: '#/components/schemas/Intention'
        zodiacSigns:
          type: array
          items:
            $ref: '#/components/schemas/ZodiacSign'
        origins:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60
        ethicalNotes:
          type: string
          maxLength: 1000
        treatments:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
        imitations:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
    PatchedDirectoryListingRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          description: An update must send back the value that it was based on.
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        name:
          type: string
          minLength: 1
          maxLength: 120
        type:
          $ref: '#/components/schemas/ListingType'
        description:
          type: string
          maxLength: 1000
        addressText:
          type: string
          maxLength: 200
        hours:
          type: string
          maxLength: 300
        websiteUrl:
          nullable: true
          oneOf:
          - type: string
            format: uri
            maxLength: 500
          - type: string
            maxLength: 0
        active:
          type: boolean
    PatchedHoroscopeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        month:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-(0[1-9]|1[0-2])$
          maxLength: 7
        sign:
          $ref: '#/components/schemas/ZodiacSign'
        text:
          type: string
          minLength: 1
          maxLength: 1000
        crystalId:
          type: string
          format: uuid
          nullable: true
        updatedAt:
          type: string
          format: date-time
          description: An update must send back the value that it was based on.
    PatchedUserRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 3
          maxLength: 30
        hasAcceptedGuidelines:
          type: boolean
    PatchedVendorRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        kind:
          $ref: '#/components/schemas/VendorKind'
        summary:
          type: string
          maxLength: 60
        description:
          type: string
          minLength: 1
          maxLength: 1000
        websiteUrl:
          type: string
          format: uri
          minLength: 1
          maxLength: 500
        claims:
          type: array
          items:
            $ref: '#/components/schemas/VendorClaimRequest'
        crystalIds:
          type: array
          items:
            type: string
            format: uuid
        updatedAt:
          type: string
          format: date-time
          description: An update must send back the value that it was based on.
    Photo:
      type: object
      description: A photo with signed URLs, which work for a day for whoever holds
        them.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        url:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          readOnly: true
        width:
          type: integer
          readOnly: true
        height:
          type: integer
          readOnly: true
      required:
      - height
      - id
      - thumbnailUrl
      - url
      - width
    PhotoUpload:
      type: object
      description: A JPEG or PNG of at most 1.5 MB and 1024 px on its long edge.
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          readOnly: true
        width:
          type: integer
          readOnly: true
        height:
          type: integer
          readOnly: true
        storageRef:
          type: string
          readOnly: true
      required:
      - height
      - id
      - storageRef
      - thumbnailUrl
      - url
      - width
    PhotoUploadRequest:
      type: object
      description: A JPEG or PNG of at most 1.5 MB and 1024 px on its long edge.
      properties:
        id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
          writeOnly: true
      required:
      - file
    PhysicalTest:
      enum:
      - transparency
      - lustre
      - heft
      - magnet
      - scratch
      - streak
      type: string
    Plan:
      enum:
      - free
      - monthly
      - yearly
      type: string
    PlanStatus:
      enum:
      - none
      - active
      - past_due
      - canceled
      type: string
    Post:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          readOnly: true
        authorName:
          type: string
          readOnly: true
        photoId:
          type: string
          format: uuid
        photo:
          allOf:
          - $ref: '#/components/schemas/PublicPhoto'
          readOnly: true
        caption:
          type: string
          maxLength: 500
        crystalId:
          type: string
          format: uuid
          nullable: true
        likeCount:
          type: integer
          readOnly: true
        isLiked:
          type: boolean
          readOnly: true
        reportCount:
          type: integer
          readOnly: true
          description: Reports that no editor has resolved.
        status:
          allOf:
          - $ref: '#/components/schemas/PostStatus'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - authorName
      - caption
      - createdAt
      - crystalId
      - id
      - isLiked
      - likeCount
      - photo
      - photoId
      - reportCount
      - status
      - userId
    PostRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        photoId:
          type: string
          format: uuid
        caption:
          type: string
          maxLength: 500
        crystalId:
          type: string
          format: uuid
          nullable: true
      required:
      - photoId
    PostStatus:
      enum:
      - visible
      - hidden
      - deleted
      type: string
    Practice:
      enum:
      - ethical_sourcing
      - sustainability
      - transparency
      type: string
    PublicPhoto:
      type: object
      description: A photo with stable URLs, which work while public content uses
        it.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        url:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          readOnly: true
        width:
          type: integer
          readOnly: true
        height:
          type: integer
          readOnly: true
      required:
      - height
      - id
      - thumbnailUrl
      - url
      - width
    Question:
      type: object
      properties:
        test:
          $ref: '#/components/schemas/PhysicalTest'
        observations:
          type: array
          items:
            $ref: '#/components/schemas/Observation'
        canMarkStone:
          type: boolean
      required:
      - canMarkStone
      - observations
      - test
    QueuedPost:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          readOnly: true
        authorName:
          type: string
          readOnly: true
        photoId:
          type: string
          format: uuid
        photo:
          allOf:
          - $ref: '#/components/schemas/PublicPhoto'
          readOnly: true
        caption:
          type: string
          maxLength: 500
        crystalId:
          type: string
          format: uuid
          nullable: true
        likeCount:
          type: integer
          readOnly: true
        isLiked:
          type: boolean
          readOnly: true
        reportCount:
          type: integer
          readOnly: true
          description: Reports that no editor has resolved.
        status:
          allOf:
          - $ref: '#/components/schemas/PostStatus'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        isAuthorSuspended:
          type: boolean
          readOnly: true
        reasonCounts:
          type: array
          items:
            $ref: '#/components/schemas/ReasonCount'
          readOnly: true
      required:
      - authorName
      - caption
      - createdAt
      - crystalId
      - id
      - isAuthorSuspended
      - isLiked
      - likeCount
      - photo
      - photoId
      - reasonCounts
      - reportCount
      - status
      - userId
    QueuedPostCount:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
    ReasonCount:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/ReportReason'
        count:
          type: integer
      required:
      - count
      - reason
    ReferencePhoto:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        crystalId:
          type: string
          format: uuid
        photo:
          allOf:
          - $ref: '#/components/schemas/Photo'
          readOnly: true
        isEmbedded:
          type: boolean
          description: False until a worker has processed the photo with the current
            model.
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - crystalId
      - id
      - isEmbedded
      - photo
    ReferencePhotoRequest:
      type: object
      properties:
        crystalId:
          type: string
          format: uuid
        photoId:
          type: string
          format: uuid
          writeOnly: true
      required:
      - crystalId
      - photoId
    ReportReason:
      enum:
      - spam
      - offensive
      - other
      type: string
    ReportRequest:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/ReportReason'
      required:
      - reason
    Role:
      enum:
      - collector
      - editor
      type: string
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SetPasswordRequest:
      type: object
      properties:
        currentPassword:
          type: string
          description: Not needed without a password, or within 15 minutes of using
            a magic code.
          maxLength: 128
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - newPassword
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        displayName:
          type: string
          minLength: 3
          maxLength: 30
      required:
      - email
      - password
    SimilarCrystal:
      type: object
      properties:
        crystalId:
          type: string
          format: uuid
        distinction:
          type: string
          maxLength: 200
      required:
      - crystalId
      - distinction
    SimilarCrystalRequest:
      type: object
      properties:
        crystalId:
          type: string
          format: uuid
        distinction:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - crystalId
      - distinction
    Streak:
      enum:
      - white
      - grey
      - black
      - brown
      - red
      - orange
      - yellow
      - green
      - blue
      - pink
      - purple
      - unknown
      type: string
    ToxicityRating:
      enum:
      - safe
      - caution
      - toxic
      - unknown
      type: string
    Transparency:
      enum:
      - transparent
      - translucent
      - opaque
      type: string
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        hasPassword:
          type: boolean
          readOnly: true
        isSuspended:
          type: boolean
          readOnly: true
          description: Suspended from posting.
        plan:
          allOf:
          - $ref: '#/components/schemas/Plan'
          readOnly: true
        planStatus:
          allOf:
          - $ref: '#/components/schemas/PlanStatus'
          readOnly: true
        planRenewsAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        creditsUsed:
          type: integer
          readOnly: true
        creditsPeriodStart:
          type: string
          format: date
          readOnly: true
        creditsRemaining:
          type: integer
          nullable: true
          description: Null on an unlimited plan.
          readOnly: true
        creditsResetOn:
          type: string
          format: date
          readOnly: true
        itemLimit:
          type: integer
          nullable: true
          description: Null on an unlimited plan.
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        displayName:
          type: string
          maxLength: 30
          minLength: 3
        hasAcceptedGuidelines:
          type: boolean
      required:
      - createdAt
      - creditsPeriodStart
      - creditsRemaining
      - creditsResetOn
      - creditsUsed
      - displayName
      - email
      - hasAcceptedGuidelines
      - hasPassword
      - id
      - isSuspended
      - itemLimit
      - plan
      - planRenewsAt
      - planStatus
      - role
    Vendor:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        kind:
          $ref: '#/components/schemas/VendorKind'
        summary:
          type: string
          maxLength: 60
        description:
          type: string
          maxLength: 1000
        websiteUrl:
          type: string
          format: uri
          maxLength: 500
        ethicalSourcing:
          type: boolean
          readOnly: true
        sustainability:
          type: boolean
          readOnly: true
        transparency:
          type: boolean
          readOnly: true
        claims:
          type: array
          items:
            $ref: '#/components/schemas/VendorClaim'
        crystalIds:
          type: array
          items:
            type: string
            format: uuid
        updatedAt:
          type: string
          format: date-time
          description: An update must send back the value that it was based on.
      required:
      - claims
      - crystalIds
      - description
      - ethicalSourcing
      - id
      - kind
      - name
      - summary
      - sustainability
      - transparency
      - updatedAt
      - websiteUrl
    VendorClaim:
      type: object
      properties:
        practice:
          $ref: '#/components/schemas/Practice'
        statement:
          type: string
          description: The seller's claim, in our words.
          maxLength: 500
        sourceUrl:
          type: string
          format: uri
          maxLength: 500
        verification:
          $ref: '#/components/schemas/Verification'
        reviewedOn:
          type: string
          format: date
        isReviewDue:
          type: boolean
          readOnly: true
      required:
      - isReviewDue
      - practice
      - reviewedOn
      - sourceUrl
      - statement
      - verification
    VendorClaimRequest:
      type: object
      properties:
        practice:
          $ref: '#/components/schemas/Practice'
        statement:
          type: string
          minLength: 1
          description: The seller's claim, in our words.
          maxLength: 500
        sourceUrl:
          type: string
          format: uri
          minLength: 1
          maxLength: 500
        verification:
          $ref: '#/components/schemas/Verification'
        reviewedOn:
          type: string
          format: date
      required:
      - practice
      - reviewedOn
      - sourceUrl
      - statement
      - verification
    VendorKind:
      enum:
      - shop
      - mine
      - creator
      type: string
    VendorRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        kind:
          $ref: '#/components/schemas/VendorKind'
        summary:
          type: string
          maxLength: 60
        description:
          type: string
          minLength: 1
          maxLength: 1000
        websiteUrl:
          type: string
          format: uri
          minLength: 1
          maxLength: 500
        claims:
          type: array
          items:
            $ref: '#/components/schemas/VendorClaimRequest'
        crystalIds:
          type: array
          items:
            type: string
            format: uuid
        updatedAt:
          type: string
          format: date-time
          description: An update must send back the value that it was based on.
      required:
      - description
      - kind
      - name
      - websiteUrl
    Verification:
      enum:
      - self_declared
      - independently_checked
      type: string
    ZodiacSign:
      enum:
      - aries
      - taurus
      - gemini
      - cancer
      - leo
      - virgo
      - libra
      - scorpio
      - sagittarius
      - capricorn
      - aquarius
      - pisces
      type: string
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
