<!doctype html>
<html lang="en">
  <body style="font-family: system-ui, sans-serif; line-height: 1.5">
    <p>Your Druzy sign-in code is</p>
    <p style="font-size: 32px; font-weight: 600; letter-spacing: 4px">{{ code }}</p>
    <p>Type it into the app, or <a href="{{ link }}">open Druzy on this phone</a>.</p>
    <p>
      It works once, for the next {{ lifetime_minutes }} minutes. If you didn't ask for it, you can
      ignore this email.
    </p>
  </body>
</html>
