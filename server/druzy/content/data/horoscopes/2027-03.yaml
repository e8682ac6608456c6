- sign: aries
  crystal: bloodstone
  text: >-
    Spend your courage on someone else. A person near you has a fair point and can't get it
    heard. Back them up, then hand the floor straight back. Bloodstone, a traditional birthstone
    for March, has an old reputation as a warrior's charm. This is the sort of battle that it
    suits best.

- sign: taurus
  crystal: green-aventurine
  text: >-
    Say yes before you feel quite ready. An invitation will arrive at short notice and threaten
    a perfectly good evening at home. The sofa will still be there afterwards. Green aventurine
    takes its name from the Italian for chance, so put a piece in your pocket and give chance a
    couple of hours.

- sign: gemini
  crystal: howlite
  text: >-
    Try an hour with nothing playing. Between the podcasts and the group chats, your own
    thoughts have been struggling to get a word in. Walk or wash up in silence and hear what
    they wanted. White howlite is associated with stillness. Put it on top of your headphones
    now and then.

- sign: cancer
  crystal: carnelian
  text: >-
    Come out of your shell by an inch. You have been making something, or thinking something,
    that deserves a wider audience than the cat. Show one person this week and another the next.
    Carnelian was a favourite for ancient signet rings, which makes it a fitting stone for
    putting your name to things.

- sign: leo
  crystal: citrine
  text: >-
    Enjoy the rehearsal as much as the show. This is a month of drafts, scales and practice
    runs, with nobody clapping yet. Find the part that you would do even in an empty room.
    Citrine is traditionally linked with optimism, and adds a little gold to the corner where
    the real work happens.

- sign: virgo
  crystal: moss-agate
  text: >-
    Let one thing grow a little wild. You have supervised a plan so closely that it has had no
    chance to surprise you. Hand a piece of it to someone else and don't ask for updates. Nobody
    arranged the green threads in moss agate, and people have been admiring the result for
    centuries.

- sign: libra
  crystal: chrysoprase
  text: >-
    A little disagreement will clear the air. You have been smoothing over the same wrinkle for
    weeks, and it keeps coming back. Raise it on a walk, side by side, before it grows.
    Apple-green chrysoprase is associated with fresh starts, including the sort that begin with
    "Can I mention something?"

- sign: scorpio
  crystal: black-tourmaline
  text: >-
    You can leave that mystery unsolved. A short reply or an odd look has set your inner
    detective to work, but the likeliest explanation is that somebody was hungry. Save your
    attention for a worthier case. Black tourmaline is traditionally kept by the door, a good
    place to leave other people's moods.

- sign: sagittarius
  crystal: amazonite
  text: >-
    Keep the promise you made in high spirits. You meant it at the time, and someone has quietly
    been counting on it ever since. Turning up will be more fun than you now expect. Amazonite
    is linked with being true to your word, and its lagoon colour may satisfy some of your wish
    to be elsewhere.

- sign: capricorn
  crystal: petrified-wood
  text: >-
    Ask someone who has done it before. You are prepared to work the whole thing out alone, but
    an older hand could save you a month and would love to be consulted. Take biscuits.
    Petrified wood can keep its growth rings for millions of years, a handsome argument for the
    value of experience.

- sign: aquarius
  crystal: fluorite
  text: >-
    Build the rough version. Your design has reached the stage where more thinking only adds
    more features. Get out the cardboard, the spreadsheet or the borrowed room, and find out
    what happens. Fluorite gave its name to fluorescence, and like a good idea, some pieces
    reveal their best only when put to the test.

- sign: pisces
  crystal: larimar
  text: >-
    Decide where your shoreline is. You have been so ready to help that it is hard to tell where
    your week ends and everyone else's begins. Choose one evening that belongs to you. Larimar,
    patterned like shallow Caribbean water, is associated with serenity. Even the gentlest sea
    has an edge.
