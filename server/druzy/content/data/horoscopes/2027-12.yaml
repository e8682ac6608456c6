- sign: aries
  crystal: garnet
  text: >-
    Look back before you charge ahead. You are already halfway into next year, but this one
    contained a brave moment that you never stopped to enjoy. Find the person who was there and
    relive it properly. In legend a garnet lit Noah's ark, and a lamp is just as useful for
    seeing how far you have come.

- sign: taurus
  crystal: amber
  text: >-
    Set the pace for everyone else. While others dash about with lists, your refusal to be
    hurried will be the most welcome thing in the house. Put something slow in the oven and get
    out the cards. Amber, traditionally associated with warmth and home, took millions of years
    and is none the worse for it.

- sign: gemini
  crystal: amazonite
  text: >-
    Be the one who tells the year's story. You remember the mishaps, the catchphrases and who
    said what in the car, and your people would love to have it all gathered up. Make sure that
    everyone gets a good line. Amazonite, associated with finding the right words, belongs
    beside the draft.

- sign: cancer
  crystal: blue-lace-agate
  text: >-
    Set one extra place. Somebody you know has vaguer plans than they are letting on, and you
    are the one most likely to notice. Ask lightly, and give them a job when they arrive so that
    they feel at home. Blue lace agate is associated with tact, the secret ingredient in all
    your hospitality.

- sign: leo
  crystal: carnelian
  text: >-
    Get the dancing started. There will be a gathering where everybody wants to enjoy themselves
    and nobody wants to go first. You were made for that moment, so be gloriously unembarrassed
    and take a shy person with you. Carnelian, long linked with high spirits, has the glow of a
    party seen from the street.

- sign: virgo
  crystal: amethyst
  text: >-
    Leave the last page untidy. A few things will be unfinished when the year ends, and the date
    is only a line that someone drew. Carry them over without a note of apology. Amethyst is
    traditionally associated with peace of mind, and its colour is almost never even from one
    end to the other.

- sign: libra
  crystal: moonstone
  text: >-
    Choose the gift that says "I know you". You could spend days hunting for something flawless,
    when the right thing is a little odd and refers to a joke from March. Trust that instinct,
    and wrap it as beautifully as you like. Moonstone, a traditional keepsake, is loved for a
    glow that takes a moment to find.

- sign: scorpio
  crystal: tanzanite
  text: >-
    You have changed more than you let on. People who see you once a year may greet someone you
    no longer are. Instead of slipping back into the part, tell them one new thing. Tanzanite,
    associated with transformation, was unknown to jewellers until the 1960s, and they made room
    for it quickly enough.

- sign: sagittarius
  crystal: zircon
  text: >-
    Spread out the map, and invite opinions. Dreaming up next year is your favourite part of
    this one, and it will be better with another finger tracing the route. Leave a stretch
    unplanned. Zircon includes the oldest known crystals on Earth, a reassuring sign that the
    places you can't fit in will wait.

- sign: capricorn
  crystal: turquoise
  text: >-
    Accept the kindness without keeping score. Someone will give you more than you gave them,
    and you will immediately start planning how to draw level. Try simply being pleased.
    Folklore says that turquoise brings the most luck when it comes as a gift, which requires
    somebody to be good at receiving it.

- sign: aquarius
  crystal: celestite
  text: >-
    Go outside and look up. After a month of rooms and chatter, you need ten minutes with
    something enormous. Take along one person who can be quiet, and tell them a hope that you
    have for next year. Celestite is named for its sky-blue colour, and crystal lore links it
    with taking the long view.

- sign: pisces
  crystal: selenite
  text: >-
    Give the year a gentle goodbye. You feel endings more than most, so make a small occasion of
    this one. Write down what you are keeping and what can stay behind, then read it by a single
    lamp. Selenite is traditionally associated with clearing the way, and lets that light pass
    softly through.
