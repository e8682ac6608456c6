- sign: aries
  crystal: sodalite
  text: >-
    Read the instructions, just this once. Your instinct for getting stuck in is usually an
    asset, but this month's task has a step four that depends on step two. Ten minutes of
    preparation will feel like an age and save a weekend. Sodalite, associated with method, can
    hold the page open.

- sign: taurus
  crystal: sapphire
  text: >-
    Renew a promise on purpose. Something you chose long ago has become part of the furniture,
    and it deserves to be chosen again. Tell the person, or remind yourself, why you would still
    say yes. Sapphire, September's birthstone, is a traditional pledge of faithfulness, and even
    it looks better for an occasional polish.

- sign: gemini
  crystal: apatite
  text: >-
    Write down the thing you keep explaining. You have told it so well, to so many people, that
    it is practically a finished piece. Get it on paper before you grow bored with it. Apatite
    was so often mistaken for other gems that it was named for deceiving people. Make sure your
    work carries your name.

- sign: cancer
  crystal: black-tourmaline
  text: >-
    Not every worry is yours to house. Someone has left a problem with you and gone off feeling
    much better. You can love them and still hand it back, perhaps with a question about what
    they plan to do. Black tourmaline is the traditional stone of boundaries, and even the
    warmest home has a door.

- sign: leo
  crystal: garnet
  text: >-
    Turn up for the unglamorous part. A friend needs someone to carry boxes, stack chairs or
    wait in a corridor, and your company will turn it into a story. There will be no
    photographs. Garnet is an old symbol of loyalty, and its deep red is seen best by those who
    are standing close.

- sign: virgo
  crystal: clear-quartz
  text: >-
    It is ready, so send it. The changes you are making now are ones that you will reverse
    tomorrow, which is how you can tell. Choose a morning, press the button and go out for
    lunch. Clear quartz is associated with clarity, and collectors often love it most for the
    wisps left inside.

- sign: libra
  crystal: jade
  text: >-
    Fairness includes your own share. You have divided the work, the time or the last of the
    cake so graciously that you keep ending up with the crumbs. Do the sum again with yourself
    in it. Jade has long been linked with justice as well as grace, and is far tougher than its
    polish suggests.

- sign: scorpio
  crystal: lapis-lazuli
  text: >-
    Use what you have noticed kindly. You can see what someone is struggling to hide, and they
    don't need to know that you can. Make the thing a little easier for them and say nothing.
    Lapis lazuli is traditionally associated with wisdom, and wears its flecks of gold scattered
    quietly through the dark.

- sign: sagittarius
  crystal: red-jasper
  text: >-
    The middle is where it gets interesting. The novelty has worn off a project, and a fresh one
    is waving from across the road. Give the first another three weeks, because you are about to
    get good at it. Red jasper, linked with staying power, is a sturdy pebble for the flat part
    of the walk.

- sign: capricorn
  crystal: fluorite
  text: >-
    Question the ladder before the next rung. You are so capable that people keep handing you
    more of what you did last time. Think about what you would like to be asked for, and mention
    it to someone who does the asking. Fluorite, associated with clear choices, often changes
    colour partway through growing.

- sign: aquarius
  crystal: amazonite
  text: >-
    Your group needs you in the room. Sending a brilliant suggestion from a distance is not
    quite the same as staying to wash the mugs. Go to the meeting and learn two names. Amazonite
    is linked with good fellowship in modern crystal lore, and ideas travel further among people
    who have shared a tea towel.

- sign: pisces
  crystal: moss-agate
  text: >-
    Tend one small thing every day. A plant, a sketchbook or a few bars of music will give your
    drifting weeks something to tie up to. Keep it to five minutes, at the same time if you can.
    Moss agate, a traditional charm for good harvests, looks like a tiny pond that someone has
    cared for.
